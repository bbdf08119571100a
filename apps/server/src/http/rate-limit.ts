import { HOUR_MS, MINUTE_MS } from '@pfs/core/values/days';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Context } from './context';
import { digest } from './keys';
import { Refused } from './refusal';

export interface RateLimit {
  name: string;
  uses: number;
  perMs: number;
  /** A sentence that names the cause. How long to wait is added to it. */
  message: string;
}

type LimitContext = Pick<Context, 'pool' | 'keys'>;

const relativeTime = new Intl.RelativeTimeFormat('en-GB');

function waitInWords(waitMs: number): string {
  return waitMs > HOUR_MS
    ? relativeTime.format(Math.ceil(waitMs / HOUR_MS), 'hour')
    : relativeTime.format(Math.max(1, Math.ceil(waitMs / MINUTE_MS)), 'minute');
}

async function consume(limiter: RateLimiterAbstract, key: string, message: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    throw new Refused(
      'rate-limited',
      `${message} Try again ${waitInWords(outcome.msBeforeNext)}.`,
      {
        retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000),
      },
    );
  }
}

function sharedLimiter({ pool }: LimitContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.uses,
    duration: limit.perMs / 1000,
  });
}

/**
 * Counts one use by `who` in PostgreSQL, so that all servers agree, and refuses past the limit.
 * Call it outside any transaction: it takes a connection of its own.
 */
export function spend(context: LimitContext, limit: RateLimit, who: string): Promise<void> {
  return consume(sharedLimiter(context, limit), digest(context.keys, who), limit.message);
}

/** A limit on failures is spent first and refunded on success, or parallel tries would all pass. */
export async function refund(context: LimitContext, limit: RateLimit, who: string): Promise<void> {
  await sharedLimiter(context, limit).reward(digest(context.keys, who));
}

/** The limit on every request. Each process counts alone, which costs the hot routes no query. */
export function createFloodLimit(requestsPerMinute: number): (who: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return (who) => consume(limiter, who, 'Too many requests.');
}
