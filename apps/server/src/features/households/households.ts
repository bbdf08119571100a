import type { Household } from '@pfs/core/api/account';
import { sql, type Updateable } from 'kysely';
import type { Db, Tables } from '../../db/database';
import { notAMember, type Member } from '../../http/access';
import { recordRevocation } from '../revocations/record';

export async function householdIdOf(db: Db, userId: string): Promise<string | null> {
  const membership = await db
    .selectFrom('memberships')
    .select('householdId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return membership?.householdId ?? null;
}

/** The longest-standing member comes first. */
export function membersOf(db: Db, householdId: string): Promise<Household['members']> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'users.displayName', 'memberships.joinedAt'])
    .where('householdId', '=', householdId)
    .orderBy('seniority')
    .execute();
}

/** A pet's records go with the pet, so it is enough to look among the others, which are indexed. */
const HAS_CLOUD_COPY = sql<boolean>`exists (
  select from records
  where records.household_id = households.id and cells is not null and pet_id is null)`;

export async function readHouseholdOf(
  db: Db,
  userId: string,
  now: number,
): Promise<Household | null> {
  const row = await db
    .selectFrom('households')
    .innerJoin('memberships', 'memberships.householdId', 'households.id')
    .select(['id', 'name', 'ownerId', 'inviteCode as code', 'inviteExpiresAt as expiresAt'])
    .select(['erasedRecords', HAS_CLOUD_COPY.as('hasCloudCopy')])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return null;

  const { code, expiresAt, ...household } = row;
  const inviteIsLive = code !== null && expiresAt !== null && expiresAt > now;
  return {
    ...household,
    members: await membersOf(db, household.id),
    invite: inviteIsLive ? { code, expiresAt } : null,
  };
}

/** Every change to a household holds this lock. Taking several in id order avoids deadlock. */
export function lockHouseholds(transaction: Db, ids: string[]) {
  return transaction
    .selectFrom('households')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Runs `change` under the household's lock, unless the member was removed while waiting for it. */
export function changeHousehold(
  db: Db,
  { userId, householdId }: Pick<Member, 'userId' | 'householdId'>,
  change: (transaction: Db, role: 'owner' | 'member') => Promise<unknown>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const [household] = await lockHouseholds(transaction, [householdId]);
    if (!household || (await householdIdOf(transaction, userId)) !== householdId)
      throw notAMember();
    await change(transaction, household.ownerId === userId ? 'owner' : 'member');
  });
}

export async function updateHousehold(
  transaction: Db,
  householdId: string,
  changes: Updateable<Tables['households']>,
): Promise<void> {
  if ('inviteCode' in changes) await recordRevocation(transaction, 'invite', householdId);
  await transaction.updateTable('households').set(changes).where('id', '=', householdId).execute();
}
