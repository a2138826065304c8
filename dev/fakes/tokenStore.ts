import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../../src/services/device/tokenStore';
import { STORAGE_KEYS } from '../storageKeys';

export const fakeTokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(STORAGE_KEYS.authToken),
  writeToken: (token) => AsyncStorage.setItem(STORAGE_KEYS.authToken, token),
  deleteToken: () => AsyncStorage.removeItem(STORAGE_KEYS.authToken),
  readPendingTokens: async () =>
    JSON.parse((await AsyncStorage.getItem(STORAGE_KEYS.pendingTokens)) ?? '[]') as string[],
  writePendingTokens: (tokens) =>
    AsyncStorage.setItem(STORAGE_KEYS.pendingTokens, JSON.stringify(tokens)),
};
