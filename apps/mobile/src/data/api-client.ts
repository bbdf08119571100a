import { refusalSchema, type Refusal, type Route, type RouteOutput } from '@pfs/core/api/route';
import type { Api, ApiFailure, ApiResult, CallOptions } from '../ports/api';

const DEFAULT_TIMEOUT_MS = 15_000;
/** A photo's deadline grows by the time that it takes at this speed. */
const SLOWEST_BYTES_PER_MS = 8;

const UNREACHABLE: ApiFailure = {
  code: 'unreachable',
  message: 'Can’t reach the server. Check your connection and try again.',
};
const TIMED_OUT: ApiFailure = {
  code: 'timeout',
  message: 'The server took too long to answer. Try again.',
};
const CANCELLED: ApiFailure = { code: 'cancelled', message: 'Cancelled.' };

interface ApiOptions {
  serverUrl: string;
  token: () => string | null;
  fetch: (url: string, request: RequestInit) => Promise<Response>;
  onRefusal?: (refusal: Refusal) => void;
}

interface Outgoing {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: RequestInit['body'];
}

function outgoingOf({ method, path: pattern }: Route, input: unknown): Outgoing {
  const fields = new Map(Object.entries(input ?? {}).filter(([, value]) => value !== undefined));
  const path = pattern.replace(/:(\w+)/g, (_match, name: string) => {
    const segment = encodeURIComponent(String(fields.get(name)));
    fields.delete(name);
    return segment;
  });
  if (method !== 'GET') {
    const body = JSON.stringify(Object.fromEntries(fields));
    return { method, path, body, headers: { 'Content-Type': 'application/json' } };
  }
  const query = new URLSearchParams([...fields].map(([name, value]) => [name, String(value)]));
  return { method, path: fields.size > 0 ? `${path}?${query.toString()}` : path };
}

export function createApi({ serverUrl, token, fetch, onRefusal }: ApiOptions): Api {
  /** The deadline covers the reply's body too. A reply that isn't ours, say a hotel's, is unreachable. */
  async function send<Value>(
    { path, headers, ...request }: Outgoing,
    read: (response: Response, allowFor: (bytes: number) => void) => Promise<Value> | Value,
    { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: CallOptions = {},
  ): Promise<ApiResult<Value>> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let deadline: ReturnType<typeof setTimeout> | undefined;
    function allowFor(bytes: number): void {
      clearTimeout(deadline);
      deadline = setTimeout(abort, timeoutMs + bytes / SLOWEST_BYTES_PER_MS);
    }
    allowFor(request.body instanceof Uint8Array ? request.body.length : 0);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    const bearer = token();

    try {
      const response = await fetch(serverUrl + path, {
        ...request,
        headers: { ...headers, ...(bearer && { Authorization: `Bearer ${bearer}` }) },
        signal: controller.signal,
      });
      if (response.ok) return { ok: true, value: await read(response, allowFor) };
      const refusal = refusalSchema.parse(await response.json());
      onRefusal?.(refusal);
      return { ok: false, ...refusal };
    } catch {
      if (signal?.aborted) return { ok: false, ...CANCELLED };
      return { ok: false, ...(controller.signal.aborted ? TIMED_OUT : UNREACHABLE) };
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', abort);
    }
  }

  return {
    call: (route, input, options) =>
      send(
        outgoingOf(route, input),
        async (response) => route.output.parse(await response.json()) as RouteOutput<typeof route>,
        options,
      ),
    putJpeg: (path, body, options) =>
      send(
        { method: 'PUT', path, body, headers: { 'Content-Type': 'image/jpeg' } },
        () => null,
        options,
      ),
    getBytes: (path, options) =>
      send(
        { method: 'GET', path },
        async (response, allowFor) => {
          allowFor(Number(response.headers.get('Content-Length')));
          return new Uint8Array(await response.arrayBuffer());
        },
        options,
      ),
  };
}
