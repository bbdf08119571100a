import type { Request } from 'express';

/** Who is counted by the limits on callers without an account. */
export function clientNetwork(request: Request): string {
  return request.ip ?? 'unknown';
}
