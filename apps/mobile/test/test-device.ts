import type { TestMember, TestServer } from '@pfs/server/test/test-server';
import { createApi } from '../src/data/api-client';
import type { HouseholdDataOptions } from '../src/data/open-household-data';
import { memoryStorage } from './memory-storage';
import { openTestData } from './test-data';

/** Stands between a device and the server. It may call `send` late, twice or not at all. */
export type Network = (
  send: () => Promise<Response>,
  request: RequestInit & { url: string },
) => Promise<Response>;

export const NETWORKS = {
  working: (send) => send(),
  down: () => Promise.reject(new Error('No connection')),
  async losesReplies(send) {
    await (await send()).arrayBuffer();
    throw new Error('The reply was lost');
  },
  async doublesRequests(send) {
    const [reply, other] = await Promise.all([send(), send()]);
    await other.arrayBuffer();
    return reply;
  },
} satisfies Record<string, Network>;

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;

/** A member's real data layer, on the real server. It syncs only when told to, unless `online`. */
export async function openDevice(
  server: TestServer,
  member: TestMember,
  { storage = memoryStorage(), ...overrides }: Partial<HouseholdDataOptions> = {},
) {
  const conditions = { network: NETWORKS.working as Network, clockErrorMs: 0 };
  const data = await openTestData({
    storage,
    serverUrl: server.url,
    userId: member.id,
    householdId: member.householdId,
    clock: { now: () => server.clock.now() + conditions.clockErrorMs, timeZone: () => 'UTC' },
    api: createApi({
      serverUrl: server.url,
      token: () => member.token,
      fetch: (url, request) => conditions.network(() => fetch(url, request), { ...request, url }),
    }),
    ...overrides,
  });
  return { ...data, storage, conditions, status: data.sync.status.getState };
}

export async function syncInTurn(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.records.settleDeletes();
    await device.sync.run();
    const { failure } = device.status();
    if (failure) throw new Error(`The sync failed: ${failure}`);
  }
}
