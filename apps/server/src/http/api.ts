import type { Access, Route } from '@pfs/core/api/route';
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
import { createFloodLimit } from './rate-limit';
import { inputReader } from './read-input';
import { sendJson, type JsonText } from './send-json';
import { sessionIdIn } from './session-token';

const SLOW_MS = 1000;
const VERBS = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const;

export interface Endpoint {
  method: keyof typeof VERBS;
  path: `/api/${string}`;
  access: Access;
}

type Input<R extends Route> = z.output<R['input']>;
type Reply<R extends Route> = z.input<R['output']> | JsonText;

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
   */
  mountWithRead: <R extends Route & { access: SignedInAccess }, Row extends CallerRow>(
    route: R,
    read: (sessionId: string, input: Input<R>) => Promise<Row | undefined>,
    answer: Handler<R, { row: Row }>,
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

export function createApi(router: IRouter, context: Context, requestsPerMinute: number): Api {
  const { clock, keys, log, pool } = context;
  const limitFlood = createFloodLimit(requestsPerMinute);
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
    const sessionId = sessionIdIn(keys, token, clock.now());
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

  return {
    endpoints,

    mount(route, handler) {
      const readInput = inputReader(route);
      serve(route, async (request, response) => {
        const caller = await callerOf<(typeof route)['access']>(request, route.access);
        const input = await readInput(request, response);
        sendJson(response, 200, await handler({ input, caller, request }));
      });
    },

    mountWithRead(route, read, answer) {
      const readInput = inputReader(route);
      serve(route, async (request, response) => {
        const sessionId = await sessionIdOf(request);
        const input = await readInput(request, response).catch(async (refusal: unknown) => {
          // As on every route, a caller without access learns nothing about their input.
          await admitSession(sessionId, route.access);
          throw refusal;
        });
        const row = await read(sessionId, input);
        if (!row) throw await whySessionEnded(pool, sessionId);
        const caller = admit<(typeof route)['access']>(row, route.access, clock.now());
        sendJson(response, 200, await answer({ input, caller, request, row }));
      });
    },

    mountRaw(endpoint, handler) {
      serve(endpoint, async (request, response) => {
        await handler({ caller: await callerOf(request, endpoint.access), request, response });
      });
    },
  };
}
