import type { Entitlement } from '@pfs/core/api/account';
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../../db/database';

const NO_END = Number.MAX_SAFE_INTEGER;

type EntitlementRow = Selectable<Tables['entitlements']>;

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

/** A purchase stays with the account that recorded it first. */
export async function saveEntitlement(
  db: Db,
  entitlement: EntitlementRow,
  now: number,
): Promise<'saved' | 'held-by-another'> {
  const { userId, expiresAt, nextCheckAt } = entitlement;
  return db.transaction().execute(async (transaction) => {
    const saved = await transaction
      .insertInto('entitlements')
      .values(entitlement)
      .onConflict((conflict) =>
        conflict
          .columns(['source', 'reference'])
          .doUpdateSet({ expiresAt, nextCheckAt })
          .where('entitlements.userId', '=', userId),
      )
      .returning('userId')
      .executeTakeFirst();
    if (!saved) return 'held-by-another';

    if (expiresAt > now) await turnBackupOnUnlessChosen(transaction, userId);
    return 'saved';
  });
}

async function turnBackupOnUnlessChosen(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ backupOn: true })
    .where('id', '=', userId)
    .where('backupOn', 'is', null)
    .execute();
}

export async function grantPro(
  db: Db,
  { userId, until = NO_END }: { userId: string; until?: number },
  now: number,
): Promise<void> {
  const grant = { reference: userId, userId, expiresAt: until, nextCheckAt: null };
  await saveEntitlement(db, { source: 'operator', ...grant }, now);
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
