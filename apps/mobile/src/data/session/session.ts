import { getProfile, profileSchema, type Profile } from '@pfs/core/api/account';
import { refreshSession, type SignedIn } from '@pfs/core/api/auth';
import { reportEvent, type MonitoringEvent } from '@pfs/core/api/monitoring';
import type { Refusal } from '@pfs/core/api/route';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../../ports/api';
import type { Signal } from '../../ports/device';
import type { Platform } from '../../ports/platform';
import { createApi } from '../api-client';
import { createAwaitedCode } from './awaited-code';
import { isEntitled } from './cached-entitlement';
import { createKeptStores } from './kept-stores';
import { createSignOuts } from './sign-outs';

const cacheSchema = z.object({ profile: profileSchema, fetchedAt: z.number() });

export interface Account extends z.infer<typeof cacheSchema> {
  token: string;
  /** Bound to this sign-in, so that work still under way can never act as the next user. */
  api: Api;
}

interface SessionState {
  account: Account | null;
  isPro: boolean;
  /** The server ended the session. The records stay on the device for the next sign-in. */
  expired: boolean;
}

export function createSession(
  platform: Pick<
    Platform,
    'serverUrl' | 'fetch' | 'clock' | 'sessionVault' | 'deviceNotes' | 'storage'
  >,
) {
  const { serverUrl, fetch, clock, sessionVault, deviceNotes } = platform;
  const publicApi = createApi({ serverUrl, fetch, token: () => null });
  const keptStores = createKeptStores(platform);
  const signOuts = createSignOuts(deviceNotes, publicApi);
  const awaitedCode = createAwaitedCode(platform);
  const store = createStore<SessionState>(() => ({ account: null, isPro: false, expired: false }));
  const current = () => store.getState().account;

  function show(account: Account | null) {
    const isPro =
      account !== null && isEntitled(account.profile.entitlement, account.fetchedAt, clock.now());
    if (account) keptStores.remember(account.profile);
    store.setState({ account, isPro });
  }

  function keep(account: Account) {
    show(account);
    const { token, profile, fetchedAt } = account;
    // With the device's storage full, the session still lasts for this run.
    sessionVault
      .save({ token, cache: JSON.stringify({ profile, fetchedAt }) })
      .catch(() => undefined);
  }

  async function end({ expired }: { expired: boolean }) {
    store.setState({ account: null, isPro: false, expired });
    await sessionVault.clear();
  }

  /** The account was deleted on another device. */
  async function eraseDeletedAccount() {
    const user = current()?.profile.user;
    await end({ expired: false });
    if (user) await keptStores.erase(user);
  }

  function apiFor(token: string): Api {
    const isCurrent = () => current()?.api === api;
    function onRefusal({ code }: Refusal) {
      if (!isCurrent()) return;
      if (code === 'signed-out') void end({ expired: true });
      if (code === 'account-deleted') void eraseDeletedAccount();
      if (code === 'pro-needed' || code === 'not-a-member' || code === 'conflict') void refresh();
    }
    const api = createApi({
      serverUrl,
      fetch,
      onRefusal,
      token: () => (isCurrent() && current()?.token) || token,
    });
    return api;
  }

  /** A reply is dropped if the account changed while it travelled, since it would be older news. */
  async function refresh() {
    const account = current();
    const reply = await account?.api.call(getProfile, {});
    if (reply?.ok && current() === account) setProfile(reply.value);
  }

  async function extend(account: Account) {
    const reply = await account.api.call(refreshSession, {});
    if (reply.ok && current() === account)
      keep({ ...account, ...reply.value, fetchedAt: clock.now() });
  }

  function setProfile(profile: Profile) {
    const account = current();
    if (account?.profile.user.id === profile.user.id)
      keep({ ...account, profile, fetchedAt: clock.now() });
  }

  const pro: Signal = {
    get: () => store.getState().isPro,
    subscribe: (onChange) =>
      store.subscribe((state, before) => {
        if (state.isPro !== before.isPro) onChange();
      }),
  };

  return {
    store,
    pro,
    refresh,
    setProfile,
    publicApi,
    keptStores,
    awaitedCode,
    retrySignOuts: signOuts.retry,

    /** Opens the cached session without waiting for the network. */
    restore: async () => {
      const saved = await sessionVault.load();
      if (!saved) return;
      const account = {
        ...cacheSchema.parse(JSON.parse(saved.cache)),
        token: saved.token,
        api: apiFor(saved.token),
      };
      show(account);
      void extend(account);
    },

    start: ({ token, profile }: SignedIn) => {
      awaitedCode.set(null);
      keep({ token, profile, fetchedAt: clock.now(), api: apiFor(token) });
    },

    /** Lets the cached entitlement run out. */
    recheckPro: () => show(current()),

    signOut: async () => {
      const account = current();
      if (account) void signOuts.send(account);
      await end({ expired: false });
    },

    /** For a session that the server has already ended. */
    forget: () => end({ expired: false }),

    report: (event: MonitoringEvent) => {
      const account = current();
      if (account?.profile.services.monitoring) void account.api.call(reportEvent, event);
    },
  };
}

export type Session = ReturnType<typeof createSession>;
