import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
  /** The signed-out tokens that the server has yet to revoke. Call it after `readToken`. */
  readPendingTokens: () => Promise<string[]>;
  writePendingTokens: (tokens: string[]) => Promise<void>;
}

const TOKEN_KEY = 'quindi.authToken';
const PENDING_TOKENS_KEY = 'quindi.pendingTokens';
const HAS_LAUNCHED_KEY = 'quindi.hasLaunched';

// Keeps the token out of backups, so that a restored phone signs in on its own.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain survives an uninstall and AsyncStorage does not. A reinstall must not sign in. */
async function readToken(): Promise<string | null> {
  const token = await SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
  if ((await AsyncStorage.getItem(HAS_LAUNCHED_KEY)) !== null) return token;

  if (token !== null) {
    await tokenStore.writePendingTokens([...(await tokenStore.readPendingTokens()), token]);
    await tokenStore.deleteToken();
  }
  await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  return null;
}

export const tokenStore: TokenStore = {
  readToken,
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  readPendingTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(PENDING_TOKENS_KEY, OPTIONS)) ?? '[]') as string[],
  writePendingTokens: (tokens) =>
    SecureStore.setItemAsync(PENDING_TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
};
