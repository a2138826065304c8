import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../../src/services/device/tokenStore';
import { PREVIEW_STORAGE_KEYS } from '../storageKeys';

export const fakeTokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(PREVIEW_STORAGE_KEYS.authToken),
  writeToken: (token) => AsyncStorage.setItem(PREVIEW_STORAGE_KEYS.authToken, token),
  deleteToken: () => AsyncStorage.removeItem(PREVIEW_STORAGE_KEYS.authToken),
  readPendingTokens: async () =>
    JSON.parse(
      (await AsyncStorage.getItem(PREVIEW_STORAGE_KEYS.pendingTokens)) ?? '[]',
    ) as string[],
  writePendingTokens: (tokens) =>
    AsyncStorage.setItem(PREVIEW_STORAGE_KEYS.pendingTokens, JSON.stringify(tokens)),
};
