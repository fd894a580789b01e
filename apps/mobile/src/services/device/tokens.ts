import { tokensSchema, type Tokens } from '@smidgen/core';
import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  /** Null when there are none. It rejects when they cannot be read now, which is no sign-out. */
  read: () => Promise<Tokens | null>;
  write: (tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
}

const KEY = 'smidgen.tokens';

// Readable while the phone is locked, and never carried to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokens: TokenStore = {
  async read() {
    const stored = await SecureStore.getItemAsync(KEY, OPTIONS);
    return stored === null ? null : tokensSchema.parse(JSON.parse(stored));
  },
  write: ({ accessToken, refreshToken }) =>
    SecureStore.setItemAsync(KEY, JSON.stringify({ accessToken, refreshToken }), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
