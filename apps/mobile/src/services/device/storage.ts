import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key, kept on the phone. Each call rejects when the phone cannot do it. */
export interface KeyValueStorage {
  keys: () => Promise<readonly string[]>;
  /** Null for no value. One key at a time, since one bad value fails a read of several. */
  read: (key: string) => Promise<string | null>;
  /** One key at a time, since iOS cannot write several as one. */
  write: (key: string, value: string) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
}

export const deviceStorage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
