import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../types';

const TOKEN_KEY = 'session-token';
const UNREVOKED_TOKENS_KEY = 'unrevoked-tokens';
// A call notification can start the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A signed-in installation always has its saved session in AsyncStorage. */
async function isNewInstallation(): Promise<boolean> {
  return (await AsyncStorage.getAllKeys()).length === 0;
}

export const secureTokenStorage: TokenStorage = {
  async getToken() {
    const token = await SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
    if (!token || !(await isNewInstallation())) return token;
    // The iOS keychain outlives the app, but deleting the app must end its session.
    await this.setUnrevokedTokens([...(await this.listUnrevokedTokens()), token]);
    await this.deleteToken();
    return null;
  },
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  listUnrevokedTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(UNREVOKED_TOKENS_KEY, OPTIONS)) ?? '[]'),
  setUnrevokedTokens: (tokens) =>
    SecureStore.setItemAsync(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
};
