import pg from 'pg';

/** Connection trouble, deadlock, no resources, not ready, and shutdown. */
const PASSING_SQL_STATES = /^(08|40|53|55|57)/;

/** pg gives its own connection errors no code. */
const CONNECTION_TROUBLE = /connect|not queryable|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN/i;

/** Whether the same request may well succeed in a moment. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return PASSING_SQL_STATES.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  return error instanceof Error && CONNECTION_TROUBLE.test(error.message);
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}
