import type { SessionVault } from '../../ports/device';

const TOKEN_KEY = 'session.token';
const CACHE_KEY = 'session.cache';

/** localStorage throws when it is full or blocked, and callers expect a rejection. */
function settle<Value>(use: () => Value): Promise<Value> {
  return new Promise((resolve) => resolve(use()));
}

export const sessionVault: SessionVault = {
  load: () =>
    settle(() => {
      const token = localStorage.getItem(TOKEN_KEY);
      const cache = localStorage.getItem(CACHE_KEY);
      return token !== null && cache !== null ? { token, cache } : null;
    }),
  save: ({ token, cache }) =>
    settle(() => {
      localStorage.setItem(TOKEN_KEY, token);
      localStorage.setItem(CACHE_KEY, cache);
    }),
  clear: () =>
    settle(() => {
      localStorage.removeItem(TOKEN_KEY);
      localStorage.removeItem(CACHE_KEY);
    }),
};
