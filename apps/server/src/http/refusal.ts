import type { Refusal } from '@pfs/core/api/route';

/** Thrown anywhere under a handler, it rolls back any transaction and becomes the reply. */
export class Refused extends Error implements Refusal {
  constructor(
    readonly code: Refusal['code'],
    message: string,
    readonly details: { cause?: unknown; retryAfterSeconds?: number } = {},
  ) {
    super(message, { cause: details.cause });
  }
}
