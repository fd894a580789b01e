import type { KeyValueStorage } from '@smidgen/mobile/src/services/device/storage';

/** The part of localStorage whose keys start with `prefix`. */
export function createBrowserStorage(prefix: string): KeyValueStorage {
  const ownKeys = (): string[] =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));

  return {
    keys: () => later(ownKeys),
    read: (key) => later(() => localStorage.getItem(prefix + key)),
    write: (key, value) => later(() => localStorage.setItem(prefix + key, value)),
    remove: (keys) => later(() => keys.forEach((key) => localStorage.removeItem(prefix + key))),
  };
}

/** A full localStorage throws, where a phone's storage rejects. */
function later<Result>(work: () => Result): Promise<Result> {
  return Promise.resolve().then(work);
}
