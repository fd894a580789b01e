import type { KeyValueStorage } from '@smidgen/mobile/src/services/device/storage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Reading a key that matches fails. */
  failReads: RegExp | null;
  /** Writing or removing a key that matches fails, as on a full disk. */
  failWrites: RegExp | null;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();

  const storage: MemoryStorage = {
    values,
    failReads: null,
    failWrites: null,
    keys: () => Promise.resolve([...values.keys()]),
    async read(key) {
      await access([key], storage.failReads);
      return values.get(key) ?? null;
    },
    async write(key, value) {
      await access([key], storage.failWrites);
      values.set(key, value);
    },
    async remove(keys) {
      await access(keys, storage.failWrites);
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}

function access(keys: readonly string[], failing: RegExp | null): Promise<void> {
  const failed = keys.find((key) => failing?.test(key));
  return failed ? Promise.reject(new Error(`Storage failed on ${failed}`)) : Promise.resolve();
}
