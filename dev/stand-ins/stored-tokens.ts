import { tokensSchema } from '@smidgen/core';
import type { KeyValueStorage } from '@smidgen/mobile/src/services/device/storage';
import type { TokenStore } from '@smidgen/mobile/src/services/device/tokens';

const KEY = 'tokens';

/** Keeps the tokens in a plain storage that plays the phone's keychain. */
export function createStoredTokens(keychain: KeyValueStorage): TokenStore {
  return {
    async read() {
      const stored = await keychain.read(KEY);
      return stored === null ? null : tokensSchema.parse(JSON.parse(stored));
    },
    write: (tokens) => keychain.write(KEY, JSON.stringify(tokens)),
    clear: () => keychain.remove([KEY]),
  };
}
