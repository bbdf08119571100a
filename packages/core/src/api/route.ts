import { z } from 'zod';

/** Each level includes the ones before it. */
export type Access = 'public' | 'user' | 'member' | 'pro';

/**
 * One JSON route, declared once for the server and the app. The fields of `input` fill the path's
 * `:names`; the rest travel in the query of a GET, and otherwise in the body.
 */
export interface Route {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: `/api/${string}`;
  access: Access;
  input: z.ZodType<object>;
  output: z.ZodType;
  maxBodyBytes?: number;
}

export const DEFAULT_MAX_BODY_BYTES = 16_384;

export type RouteInput<R extends Route> = z.input<R['input']>;
export type RouteOutput<R extends Route> = z.output<R['output']>;

export const emptySchema = z.object({});

export const refusalSchema = z.object({
  code: z.enum([
    'invalid',
    'too-large',
    'signed-out',
    'account-deleted',
    'not-a-member',
    'pro-needed',
    'forbidden',
    'not-found',
    'conflict',
    'rate-limited',
    'unavailable',
    'server-error',
  ]),
  /** A sentence for the user that names the cause. */
  message: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;
