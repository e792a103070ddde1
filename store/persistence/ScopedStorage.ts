import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../../services/coreServices';

/** The first segment of every key. A change to a stored shape needs a new version and a migration. */
const FORMAT_VERSION = 'v1';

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

  /** Returns the parsed JSON value of every key that starts with `keyPrefix`. */
  async readRecords<Value>(keyPrefix: string): Promise<Value[]> {
    const values = await this.readValues(await this.listKeys(keyPrefix));
    return values.filter((value) => value !== null).map((value) => JSON.parse(value));
  }

  async writeValues(pairs: [key: string, value: string][]): Promise<void> {
    if (pairs.length === 0) return;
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
