import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStore } from './tokenStore';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: (key: string) => Promise.resolve(mockKeychain.get(key) ?? null),
  setItemAsync: (key: string, value: string) => Promise.resolve(mockKeychain.set(key, value)),
  deleteItemAsync: (key: string) => Promise.resolve(mockKeychain.delete(key)),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
  await tokenStore.readToken();
  await tokenStore.writeToken('saved-token');
});

it('returns the saved token at a later launch', async () => {
  expect(await tokenStore.readToken()).toBe('saved-token');
});

it('marks a token that survived a reinstall for revocation instead of returning it', async () => {
  await AsyncStorage.clear();

  const tokensAtTwoLaunches = [await tokenStore.readToken(), await tokenStore.readToken()];

  expect(tokensAtTwoLaunches).toEqual([null, null]);
  expect(await tokenStore.readPendingTokens()).toEqual(['saved-token']);
});
