import { sql } from 'kysely';
import type { Db } from '../../db/database';

const MAX_KEYS = 20_000;
const KEPT_DEPARTURES = 5;

/** The user's other devices may not have synced yet, and the household is about to close to them. */
export async function keepDeletesFor(
  transaction: Db,
  userId: string,
  householdId: string,
): Promise<void> {
  await sql`
    insert into earlier_deletes (user_id, household_id, keys)
    select ${userId}::uuid, ${householdId}::uuid, array_agg(type || '/' || id) from (
      select type, id from records
      where household_id = ${householdId} and cells is null and (not private or author_id = ${userId})
      order by version desc limit ${MAX_KEYS}
    ) as deleted having count(*) > 0`.execute(transaction);
  await sql`
    delete from earlier_deletes where user_id = ${userId} and number in (
      select number from earlier_deletes where user_id = ${userId}
      order by number desc offset ${KEPT_DEPARTURES})`.execute(transaction);
}

export async function readEarlierDeletes(
  db: Db,
  userId: string,
  householdId: string,
): Promise<string[]> {
  const row = await db
    .selectFrom('earlierDeletes')
    .select('keys')
    .where((where) => where.and({ userId, householdId }))
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.keys ?? [];
}
