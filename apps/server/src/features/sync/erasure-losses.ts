import type { Losses } from '@pfs/core/api/account';
import { RECORD_TYPES } from '@pfs/core/sync/record-types';
import { sql } from 'kysely';
import type { Db } from '../../db/database';

export const TYPES_THAT_STAY = Object.entries(RECORD_TYPES)
  .filter(([, { belongsTo }]) => belongsTo === 'household')
  .map(([type]) => type);

/** Of `records`: the user's own, which others can see. */
export function isSharedBy(userId: string) {
  return sql`author_id = ${userId} and cells is not null and not private and type <> all(${TYPES_THAT_STAY})`;
}

/**
 * A pet's weight is its newest weighing, so that one stays whoever logged it. The cells are matched
 * as text: PostgreSQL's JSON refuses a NUL, with which one member could block another's deletion.
 */
export function isNewestWeighingIn(householdIds: string[]) {
  return sql`(household_id, type, id) in (
    select distinct on (household_id, pet_id) household_id, type, id from records
    where household_id = any(${householdIds}) and type = 'care' and cells like '%"kind":"weight"%'
    order by household_id, pet_id,
      substring(cells from '"at":\\[\\d+,(\\d{1,16})\\]')::bigint desc nulls last, id desc)`;
}

function othersCanSee(userId: string) {
  return sql<boolean>`household_id in (select household_id from memberships where user_id <> ${userId})`;
}

export async function countDosesKept(db: Db, userId: string): Promise<number> {
  const { doses } = await db
    .selectFrom('records')
    .select(({ fn }) => fn.count<number>('id').distinct().as('doses'))
    .where('authorId', '=', userId)
    .where('type', '=', 'dose')
    .where('cells', 'is not', null)
    .where(othersCanSee(userId))
    .executeTakeFirstOrThrow();
  return doses;
}

/** A record that has been brought into several households counts once. */
export async function countLosses(db: Db, userId: string): Promise<Losses> {
  const othersSeeIt = othersCanSee(userId);
  // Read first: as a subquery, PostgreSQL may run it again for each weighing.
  const households = await db
    .selectFrom('records')
    .select('householdId')
    .distinct()
    .where('authorId', '=', userId)
    .execute();
  const writtenIn = households.map(({ householdId }) => householdId);
  const counts = sql<Losses>`(
    select count(*) filter (where type = 'meal') as meals,
           count(*) filter (where type <> 'meal' and pet_id is not null) as entries,
           count(*) filter (where pet_id is null) as scans,
           (select count(distinct id) from media where uploader_id = ${userId} and ${othersSeeIt}) as photos
    from (
      select distinct type, id, pet_id from records
      where ${isSharedBy(userId)} and ${othersSeeIt} and not ${isNewestWeighingIn(writtenIn)}
    ) as lost)`;
  return db.selectFrom(counts.as('counts')).selectAll().executeTakeFirstOrThrow();
}
