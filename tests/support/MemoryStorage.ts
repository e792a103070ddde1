import type { KeyValueStorage } from '../../services/coreServices';

/** The size of Android's CursorWindow. A larger value can be written, but never read. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

type StorageOperation = 'read' | 'write' | 'remove';

/** The worst case of AsyncStorage: values pass through UTF-8, and a call can fail between any two keys. */
export class MemoryStorage implements KeyValueStorage {
  /** Called for each key of each call. When it returns true, the call rejects and its earlier keys stay changed. */
  shouldFail: (operation: StorageOperation, key: string) => boolean = () => false;

  constructor(readonly values = new Map<string, string>()) {}

  /** Fails the next `operation` on a key that contains `keyPart`. */
  failOnce(operation: StorageOperation, keyPart = ''): void {
    this.shouldFail = (currentOperation, key) => {
      const isMatch = currentOperation === operation && key.includes(keyPart);
      if (isMatch) this.shouldFail = () => false;
      return isMatch;
    };
  }

  listKeys(keyPart = ''): string[] {
    return Array.from(this.values.keys()).filter((key) => key.includes(keyPart));
  }

  async getAllKeys() {
    return this.listKeys();
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => {
      this.checkFailure('read', key);
      const value = this.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return [key, value] as const;
    });
  }

  async multiSet(pairs: [string, string][]) {
    for (const [key, value] of pairs) {
      this.checkFailure('write', key);
      this.values.set(key, Buffer.from(value).toString());
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.checkFailure('remove', key);
      this.values.delete(key);
    }
  }

  private checkFailure(operation: StorageOperation, key: string): void {
    if (this.shouldFail(operation, key)) throw new Error(`injected ${operation} failure for key ${key}`);
  }
}
