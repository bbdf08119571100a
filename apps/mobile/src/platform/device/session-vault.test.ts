import { expect, test, vi } from 'vitest';
import { sessionVault } from './session-vault';

const { keychain, appData } = vi.hoisted(() => ({ keychain: new Map(), appData: new Map() }));

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
}));
vi.mock('expo-sqlite/kv-store', () => ({
  AsyncStorage: {
    getItem: async (key) => appData.get(key) ?? null,
    setItem: async (key, value) => void appData.set(key, value),
    removeItem: async (key) => void appData.delete(key),
  },
}));

const session = { token: 'the token', cache: 'the profile' };

test('the token is kept only in the keychain, and signing out leaves nothing', async () => {
  await sessionVault.save(session);
  expect(await sessionVault.load()).toEqual(session);
  expect([...appData.values()]).toEqual(['the profile']);

  await sessionVault.clear();
  expect([...keychain, ...appData]).toEqual([]);
});

test('a token that outlived a reinstall is removed', async () => {
  await sessionVault.save(session);
  appData.clear();
  expect(await sessionVault.load()).toBeNull();
  expect(keychain.size).toBe(0);
});
