import { DAY_MS, HOUR_MS } from '@pfs/core/values/days';
import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import { unseal } from './sealing';
import { identityProvider } from './social-flow';

const KEEP_TRYING_MS = 30 * DAY_MS;

/** Queued with the deletion itself, so that neither a crash nor an outage leaves a grant alive. */
export async function queueRevocations(
  transaction: Db,
  userId: string,
  now: number,
): Promise<void> {
  const grants = await transaction
    .selectFrom('socialIdentities')
    .select(['provider', 'sealedRefreshToken'])
    .where('userId', '=', userId)
    .execute();

  for (const { provider, sealedRefreshToken } of grants) {
    if (sealedRefreshToken === null) continue;
    const job = { provider, sealedRefreshToken, runAt: now, expiresAt: now + KEEP_TRYING_MS };
    await transaction.insertInto('revocationJobs').values(job).execute();
  }
}

export async function revokeGrants(context: Context, stopped?: AbortSignal): Promise<void> {
  const { db, clock, keys, log } = context;
  const jobs = await db
    .updateTable('revocationJobs')
    .set({ runAt: clock.now() + HOUR_MS })
    .where('runAt', '<=', clock.now())
    .returning(['provider', 'sealedRefreshToken as sealed'])
    .execute();

  for (const { provider, sealed } of jobs) {
    if (stopped?.aborted) return;
    try {
      await identityProvider(context, provider).revoke(unseal(keys, sealed));
      await db.deleteFrom('revocationJobs').where('sealedRefreshToken', '=', sealed).execute();
    } catch (error) {
      log.warn({ provider, err: error }, 'revocation failed');
    }
  }
}
