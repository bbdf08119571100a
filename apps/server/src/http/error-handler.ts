import type { Refusal } from '@pfs/core/api/route';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isOutage } from '../db/failures';
import { discardRest } from './pace';
import { Refused } from './refusal';
import { sendJson } from './send-json';

const STATUSES: Record<Refusal['code'], number> = {
  invalid: 400,
  'signed-out': 401,
  'account-deleted': 401,
  'pro-needed': 402,
  'not-a-member': 403,
  forbidden: 403,
  'not-found': 404,
  conflict: 409,
  'too-large': 413,
  'rate-limited': 429,
  'server-error': 500,
  unavailable: 503,
};

/** Express marks what it finds wrong with a request, such as a bad escape or range. */
function isClientFault(error: unknown): boolean {
  return (
    error instanceof Error && 'status' in error && Math.trunc(Number(error.status) / 100) === 4
  );
}

function toRefusal(error: unknown): Refused {
  if (error instanceof Refused) return error;
  if (isClientFault(error)) return new Refused('invalid', 'The address or a header is malformed.');
  return isOutage(error)
    ? new Refused('unavailable', 'The server cannot reach its database. Try again in a moment.')
    : new Refused('server-error', 'Something went wrong on our side. Try again in a moment.');
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, details } = toRefusal(error);
    const status = STATUSES[code];
    // The declared path, never the requested one, which may hold a barcode or a code.
    const route: unknown = response.locals.route;
    if (status >= 500) log.error({ route, status, code, err: error }, 'request failed');
    else log.info({ route, status, code }, 'request refused');

    if (response.headersSent) {
      response.destroy();
      return;
    }
    discardRest(request);
    if (details.retryAfterSeconds) response.setHeader('Retry-After', details.retryAfterSeconds);
    sendJson(response, status, { code, message } satisfies Refusal);
  };
}
