import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../../services/coreServices';

/** The first segment of every key. A change to a stored shape needs a new version and a migration. */
const FORMAT_VERSION = 'v1';

/** At most 1.8 MB in UTF-8. Android stores a value above 2 MB, and then fails every read that includes it. */
const MAX_VALUE_LENGTH = 600_000;

/** Returns undefined when `text` is not the JSON of a valid record. */
function parseRecord<Value>(text: string | null, isValid: (value: Partial<Value>) => boolean): Value | undefined {
  try {
    const value = JSON.parse(text ?? '');
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** One user's part of the device storage. Calls run in order, and none starts after `close`. */
export class ScopedStorage {
  private readonly prefix: string;
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `${FORMAT_VERSION}/${userId}/`;
  }

  async listKeys(keyPrefix = ''): Promise<string[]> {
    const keys = await this.runExclusive(() => this.storage.getAllKeys());
    return keys.filter((key) => key.startsWith(this.prefix + keyPrefix)).map((key) => key.slice(this.prefix.length));
  }

  /** Returns the values in the order of `keys`, with null for a missing key. */
  async readValues(keys: string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const fullKeys = keys.map((key) => this.prefix + key);
    const valuesByKey = new Map(await this.runExclusive(() => this.storage.multiGet(fullKeys)));
    return fullKeys.map((key) => valuesByKey.get(key) ?? null);
  }

  /** Returns the parsed values of `keys`. A missing or corrupt value is omitted; a failed read rejects. */
  async readRecords<Value>(keys: string[], isValid: (value: Partial<Value>) => boolean): Promise<Value[]> {
    const values = await this.readValues(keys);
    return values.map((text) => parseRecord(text, isValid)).filter((value) => value !== undefined);
  }

  async writeValues(pairs: [key: string, value: string][]): Promise<void> {
    if (pairs.length === 0) return;
    for (const [key, { length }] of pairs) {
      if (length > MAX_VALUE_LENGTH) {
        throw new Error(`value length ${length} of key ${key} exceeds MAX_VALUE_LENGTH ${MAX_VALUE_LENGTH}`);
      }
    }
    await this.runExclusive(() => this.storage.multiSet(pairs.map(([key, value]) => [this.prefix + key, value])));
  }

  async removeValues(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.runExclusive(() => this.storage.multiRemove(keys.map((key) => this.prefix + key)));
  }

  async removeByPrefix(keyPrefix: string): Promise<void> {
    await this.removeValues(await this.listKeys(keyPrefix));
  }

  /** Resolves when the calls that were made earlier have ended. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.runExclusive(() => {});
  }

  private async runExclusive<Result>(call: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) throw new Error(`storage ${this.prefix} is closed`);
    return this.mutex.runExclusive(call);
  }
}
