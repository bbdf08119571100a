import { DEFAULT_MAX_BODY_BYTES, type Access, type Route } from '@pfs/core/api/route';
import { Semaphore } from 'async-mutex';
import type { IRouter, Request, Response } from 'express';
import type { z } from 'zod';
import {
  admit,
  readCallerRow,
  signedOut,
  whySessionEnded,
  type CallerByAccess,
  type CallerRow,
  type SignedInAccess,
} from './access';
import { clientNetwork } from './client-network';
import type { Context } from './context';
import { createHeavyLane, type HandOver } from './heavy-lane';
import { createFloodLimit } from './rate-limit';
import { bodyBytesOf, inputOf, readBody } from './read-input';
import { sendJson } from './send-json';
import { createTokenReader } from './session-token';

const SLOW_MS = 1000;
/** Enough for a sync of a few meals. */
const LIGHT_BODY_BYTES = 8192;
const HEAVY_READS_AT_ONCE = 3;
const VERBS = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const;

export interface Endpoint {
  method: keyof typeof VERBS;
  path: `/api/${string}`;
  access: Access;
  /** A signed-in route that states a limit of its own is served in the heavy lane. */
  maxBodyBytes?: number;
}

/** Sends a route to the heavy lane for the work that it does, though its body is small. */
export function heavy<R extends Route>(route: R): R {
  return { maxBodyBytes: DEFAULT_MAX_BODY_BYTES, ...route };
}

export type Lane = 'light' | 'heavy';

type Input<R extends Route> = z.output<R['input']>;
type Reply<R extends Route> = z.input<R['output']>;

interface Call<R extends Route> {
  input: Input<R>;
  caller: CallerByAccess[R['access']];
  request: Request;
}

type Handler<R extends Route, Extra = unknown> = (
  call: Call<R> & Extra,
) => Reply<R> | Promise<Reply<R>>;

/** The only ways to serve a route. Each checks access before its handler runs. */
export interface Api {
  mount: <R extends Route>(route: R, handler: Handler<R>) => void;
  /**
   * For a hot route. `read` selects `CALLER_COLUMNS` from `callers` together with the route's own
   * data, in one query that changes nothing. `answer` gets the row only if the caller is admitted.
   * A request moves to the heavy lane, and is read again, only if its body is large or `isHeavy`.
   */
  mountWithRead: <R extends Route & { access: SignedInAccess }, Row extends CallerRow>(
    route: R,
    read: (sessionId: string, input: Input<R>, lane: Lane) => Promise<Row | undefined>,
    answer: Handler<R, { row: Row }>,
    options?: {
      isHeavy?: (input: Input<R>, row: Row) => Promise<boolean>;
      /** Tried first on a small request. Its own query checks access, and null leaves all as it was. */
      shortcut?: (sessionId: string, input: Input<R>) => Promise<Reply<R> | null>;
    },
  ) => void;
  /** For a route that is not JSON. The handler reads the request and sends the response. */
  mountRaw: <Level extends Access>(
    endpoint: Endpoint & { access: Level },
    handler: (call: {
      caller: CallerByAccess[Level];
      request: Request;
      response: Response;
    }) => Promise<void>,
  ) => void;
  endpoints: readonly Endpoint[];
}

export function createApi(
  router: IRouter,
  context: Context,
  requestsPerMinute: number,
  handOver?: HandOver,
): Api {
  const { clock, keys, log, pool } = context;
  const limitFlood = createFloodLimit(requestsPerMinute);
  const sessionIdIn = createTokenReader(keys);
  const heavyLane = createHeavyLane(handOver);
  const heavyReads = new Semaphore(HEAVY_READS_AT_ONCE);
  const endpoints: Endpoint[] = [];

  function serve(
    { method, path, access }: Endpoint,
    handle: (request: Request, response: Response) => Promise<void>,
  ) {
    const route = `${method} ${path}`;
    endpoints.push({ method, path, access });
    router[VERBS[method]](path, async (request, response) => {
      const startedAt = performance.now();
      response.locals.route = route;
      await handle(request, response);
      const ms = Math.round(performance.now() - startedAt);
      log[ms < SLOW_MS ? 'debug' : 'info']({ route, ms }, 'request answered');
    });
  }

  async function sessionIdOf(request: Request): Promise<string> {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const sessionId = sessionIdIn(token, clock.now());
    await limitFlood(sessionId ?? clientNetwork(request));
    if (sessionId === null) throw signedOut();
    return sessionId;
  }

  async function admitSession(sessionId: string, access: SignedInAccess) {
    const row = await readCallerRow(pool, sessionId);
    if (!row) throw await whySessionEnded(pool, sessionId);
    return admit(row, access, clock.now());
  }

  function callerOf<Level extends Access>(
    request: Request,
    access: Level,
  ): Promise<CallerByAccess[Level]>;
  async function callerOf(request: Request, access: Access) {
    if (access === 'public') return limitFlood(clientNetwork(request)).then(() => null);
    return admitSession(await sessionIdOf(request), access);
  }

  const mountRaw: Api['mountRaw'] = (endpoint, handler) => {
    const { access, maxBodyBytes } = endpoint;
    serve(endpoint, async (request, response) => {
      const caller = await callerOf(request, access);
      const answer = () => handler({ caller, request, response });
      if (!caller || !maxBodyBytes) return answer();
      return heavyLane({ userId: caller.userId, maxBodyBytes, request, response }, answer);
    });
  };

  return {
    endpoints,
    mountRaw,

    mount(route, handler) {
      mountRaw<(typeof route)['access']>(route, async ({ caller, request, response }) => {
        const input = inputOf(route, request, await readBody(route, request, response));
        sendJson(response, 200, await handler({ input, caller, request }));
      });
    },

    mountWithRead(route, read, answer, { isHeavy, shortcut } = {}) {
      serve(route, async (request, response) => {
        const sessionId = await sessionIdOf(request);

        async function checked(body: Buffer | null): Promise<Input<typeof route>> {
          try {
            return inputOf(route, request, body);
          } catch (refusal) {
            // As on every route, a caller without access learns nothing about their input.
            await admitSession(sessionId, route.access);
            throw refusal;
          }
        }

        async function readCall(input: Input<typeof route>, lane: Lane) {
          const row = await read(sessionId, input, lane);
          if (!row) throw await whySessionEnded(pool, sessionId);
          const caller = admit<(typeof route)['access']>(row, route.access, clock.now());
          return { input, caller, request, row };
        }

        if (bodyBytesOf(request) <= LIGHT_BODY_BYTES) {
          const input = await checked(await readBody(route, request, response));
          const reply = await shortcut?.(sessionId, input);
          if (reply) return sendJson(response, 200, reply);
          const call = await readCall(input, 'light');
          const isLight = !(await isHeavy?.(call.input, call.row));
          if (isLight) return sendJson(response, 200, await answer(call));
        }

        const { userId } = await admitSession(sessionId, route.access);
        const { maxBodyBytes = 0 } = route;
        await heavyLane({ userId, maxBodyBytes, request, response }, async () => {
          const body = await readBody(route, request, response);
          await heavyReads.runExclusive(async () =>
            sendJson(response, 200, await answer(await readCall(await checked(body), 'heavy'))),
          );
        });
      });
    },
  };
}
