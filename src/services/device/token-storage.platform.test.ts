import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStorage } from './token-storage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await secureTokenStorage.setToken('token-1');
});

test("restores the token beside the installation's saved data", async () => {
  await AsyncStorage.setItem('deskbell.offline-cache', '{}');

  await expect(secureTokenStorage.getToken()).resolves.toBe('token-1');
});

test("does not restore a previous installation's token", async () => {
  await expect(secureTokenStorage.getToken()).resolves.toBeNull();
});

test("lists a previous installation's token for revocation once", async () => {
  await secureTokenStorage.getToken();
  await secureTokenStorage.getToken();

  await expect(secureTokenStorage.listUnrevokedTokens()).resolves.toEqual(['token-1']);
});
