import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApi } from '@pfs/mobile/src/data/api-client';
import type { Api, ApiResult } from '@pfs/mobile/src/ports/api';
import { diskJournal } from '../src/adapters/disk-journal';
import { diskMediaStore } from '../src/adapters/disk-media-store';
import { createServer, type ServerSettings } from '../src/create-server';
import { findOrCreateUser } from '../src/features/account/users';
import { startSession } from '../src/features/auth/sessions';
import { endGrantedPro, grantPro } from '../src/features/billing/entitlements';
import { foundHousehold } from '../src/features/households/membership';
import type { Ports } from '../src/http/context';
import { listen } from '../src/http/listen';
import { createLog } from '../src/log';
import type { Mail } from '../src/ports/mailer';
import { NO_MODELS } from '../src/ports/models';
import { createScratchDatabase } from './scratch-database';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** The app's own client, signed in as this user. */
  api: Api;
}

export interface TestMember extends TestUser {
  householdId: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The value of a call that the test expects to succeed. */
export async function ok<Value>(call: Promise<ApiResult<Value>>): Promise<Value> {
  const result = await call;
  if (!result.ok) throw new Error(`Refused with ${result.code}: ${result.message}`);
  return result.value;
}

/** The real server on a database and folder of its own. Its clock moves only when told to. */
export async function startTestServer(
  ports: Partial<Ports> = {},
  settings: Partial<ServerSettings> = {},
) {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'pfs-media-'));
  const listener = await listen('127.0.0.1', 0);
  const url = `http://127.0.0.1:${listener.port}`;
  const mail: Mail[] = [];
  const logLines: string[] = [];
  let now = Date.now();
  let clientCount = 0;

  const server = await createServer(
    {
      databaseUrl: database.url,
      poolSize: 4,
      secret: randomUUID(),
      publicUrl: url,
      proxyHops: 1,
      requestsPerMinute: Number.MAX_SAFE_INTEGER,
      webDir: null,
      ...settings,
    },
    {
      clock: { now: () => now },
      mailer: { send: (message) => Promise.resolve(void mail.unshift(message)) },
      mediaStore: diskMediaStore(mediaDir),
      journals: [diskJournal(join(mediaDir, 'journal'))],
      identityProviders: {},
      purchaseVerifiers: {},
      models: NO_MODELS,
      monitor: null,
      ...ports,
    },
    createLog('debug', { write: (line) => void logLines.push(line) }),
  );
  listener.http.on('request', server.app);
  const { app, context, endpoints } = server;
  const { db, pool, clock } = context;

  /** Each client has an address of its own unless given one, so that limits do not leak between tests. */
  function client(token: string | null = null, address?: string): Api {
    clientCount += 1;
    const proxied = {
      'X-Forwarded-For': address ?? `10.0.${(clientCount >> 8) % 256}.${clientCount % 256}`,
    };
    return createApi({
      serverUrl: url,
      token: () => token,
      fetch: (target, init) => fetch(target, { ...init, headers: { ...init.headers, ...proxied } }),
    });
  }

  async function signUp(email = `user-${randomUUID()}@example.com`): Promise<TestUser> {
    const id = await findOrCreateUser(db, email, clock.now());
    const { token } = await startSession(context, id);
    return { id, email, token, api: client(token) };
  }

  function setPro({ id }: TestUser, active: boolean): Promise<void> {
    return active ? grantPro(db, id) : endGrantedPro(db, id, clock.now());
  }

  return {
    url,
    databaseUrl: database.url,
    mediaDir,
    app,
    context,
    endpoints,
    db,
    clock,
    /** Newest first. */
    mail,
    logLines,
    client,
    signUp,
    setPro,

    /** The owner of a new household, with Pro unless told otherwise. */
    async signUpOwner({
      pro = true,
      email,
    }: { pro?: boolean; email?: string } = {}): Promise<TestMember> {
      const user = await signUp(email);
      if (pro) await setPro(user, true);
      const householdId = await foundHousehold(db, { userId: user.id, name: 'Home' }, clock.now());
      return { ...user, householdId };
    },

    /** A new user in the same household, with no Pro of their own. */
    async signUpMember({ householdId }: TestMember): Promise<TestMember> {
      const user = await signUp();
      const membership = { userId: user.id, householdId, joinedAt: clock.now() };
      await db.insertInto('memberships').values(membership).execute();
      return { ...user, householdId };
    },

    /** The rate limiter reads the system clock, so its windows are moved back instead. */
    async advanceClock(ms: number): Promise<void> {
      now += ms;
      await pool.query('update rate_limits set expire = expire - $1', [ms]);
    },

    async close(): Promise<void> {
      await listener.close(0);
      await server.close();
      await database.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}
