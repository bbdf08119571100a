import type { Refusal, Route, RouteInput, RouteOutput } from '@pfs/core/api/route';

export type ApiFailure =
  Refusal | { code: 'unreachable' | 'timeout' | 'cancelled'; message: string };

export type ApiResult<Value> = { ok: true; value: Value } | ({ ok: false } & ApiFailure);

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** The server, as the signed-in user. Calls never reject: a failure is a value. */
export interface Api {
  call: <R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: CallOptions,
  ) => Promise<ApiResult<RouteOutput<R>>>;
  putJpeg: (
    path: string,
    bytes: Uint8Array<ArrayBuffer>,
    options?: CallOptions,
  ) => Promise<ApiResult<null>>;
  getBytes: (path: string, options?: CallOptions) => Promise<ApiResult<Uint8Array<ArrayBuffer>>>;
}
