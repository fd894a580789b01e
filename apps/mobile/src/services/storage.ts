import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key, kept on the phone. Each call rejects when the phone cannot do it. */
export interface KeyValueStorage {
  keys: () => Promise<readonly string[]>;
  /** A key with no value is left out. One unreadable value fails the whole call. */
  readMany: (keys: readonly string[]) => Promise<Map<string, string>>;
  /** One key at a time, since iOS cannot write several as one. */
  write: (key: string, value: string) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
}

export const deviceStorage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  async readMany(keys) {
    // `multiGet` joins calls made together, so one bad key would fail other callers' reads too.
    const values = new Map<string, string>();
    await Promise.all(
      keys.map(async (key) => {
        const value = await AsyncStorage.getItem(key);
        if (value !== null) values.set(key, value);
      }),
    );
    return values;
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
