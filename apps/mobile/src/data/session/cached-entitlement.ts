import type { Entitlement } from '@pfs/core/api/account';
import { DAY_MS, MINUTE_MS } from '@pfs/core/values/days';

/** Phones nudge their clocks. More than this would let a clock set back stretch the cache. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

/** The server's last word on Pro holds for 24 hours. */
export function isEntitled(entitlement: Entitlement, fetchedAt: number, now: number): boolean {
  const ageMs = now - fetchedAt;
  return entitlement.active && ageMs > -CLOCK_SLACK_MS && ageMs < DAY_MS;
}
