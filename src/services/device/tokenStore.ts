import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

const TOKEN_KEY = 'quindi.authToken';

// Keeps the token out of backups, so that a restored phone signs in on its own.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
