import type { KeyValueStorage } from '@smidgen/mobile/src/services/storage';

/** The part of localStorage whose keys start with `prefix`. */
export function createBrowserStorage(prefix: string): KeyValueStorage {
  function readMany(keys: readonly string[]): Map<string, string> {
    const values = new Map<string, string>();
    for (const key of keys) {
      const value = localStorage.getItem(prefix + key);
      if (value !== null) values.set(key, value);
    }
    return values;
  }

  const ownKeys = (): string[] =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));

  return {
    keys: () => later(ownKeys),
    readMany: (keys) => later(() => readMany(keys)),
    write: (key, value) => later(() => localStorage.setItem(prefix + key, value)),
    remove: (keys) => later(() => keys.forEach((key) => localStorage.removeItem(prefix + key))),
  };
}

/** A full localStorage throws, where a phone's storage rejects. */
function later<Result>(work: () => Result): Promise<Result> {
  return Promise.resolve().then(work);
}
