import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { AsyncStorage } from 'expo-sqlite/kv-store';
import type { SessionVault } from '../../ports/device';

const KEY = 'session';

/** The iOS keychain outlives a reinstall and the cache doesn't, so a token without its cache is dropped. */
export const sessionVault: SessionVault = {
  async load() {
    const [token, cache] = await Promise.all([getItemAsync(KEY), AsyncStorage.getItem(KEY)]);
    if (token !== null && cache !== null) return { token, cache };
    await sessionVault.clear();
    return null;
  },
  async save({ token, cache }) {
    await Promise.all([
      setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
      AsyncStorage.setItem(KEY, cache),
    ]);
  },
  async clear() {
    await Promise.all([deleteItemAsync(KEY), AsyncStorage.removeItem(KEY)]);
  },
};
