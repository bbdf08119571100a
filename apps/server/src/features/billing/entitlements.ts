import type { Entitlement } from '@pfs/core/api/account';
import type { Db } from '../../db/database';

const NO_END = Number.MAX_SAFE_INTEGER;

/** The user's own Pro while it is active, and otherwise whichever Pro covers them the longest. */
export async function readEntitlement(db: Db, userId: string, now: number): Promise<Entitlement> {
  const ownerId = db
    .selectFrom('memberships')
    .innerJoin('households', 'households.id', 'memberships.householdId')
    .select('households.ownerId')
    .where('memberships.userId', '=', userId);
  const covering = await db
    .selectFrom('entitlements')
    .select(['userId', 'source', 'expiresAt'])
    .where((where) => where('userId', '=', userId).or('userId', '=', ownerId))
    .orderBy('expiresAt', 'desc')
    .execute();

  const shown = covering.find((row) => row.userId === userId && row.expiresAt > now) ?? covering[0];
  if (!shown) return { active: false, expiresAt: null, source: 'none' };
  return {
    active: shown.expiresAt > now,
    expiresAt: shown.expiresAt === NO_END ? null : shown.expiresAt,
    source: shown.userId === userId ? shown.source : 'household-owner',
  };
}

export async function grantPro(db: Db, userId: string, expiresAt = NO_END): Promise<void> {
  await db
    .insertInto('entitlements')
    .values({ source: 'operator', reference: userId, userId, expiresAt })
    .onConflict((conflict) => conflict.columns(['source', 'reference']).doUpdateSet({ expiresAt }))
    .execute();
}

/** Ends what `grantPro` gave. Only its store can end a subscription. */
export async function endGrantedPro(db: Db, userId: string, now: number): Promise<void> {
  await db
    .updateTable('entitlements')
    .set({ expiresAt: now })
    .where('source', '=', 'operator')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .execute();
}
