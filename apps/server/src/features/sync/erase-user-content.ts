import { indexOf } from '@pfs/core/sync/record-fields';
import { stampEdit } from '@pfs/core/sync/stamps';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { lockHouseholds } from '../households/households';
import { deletesWhere } from './cascade';
import { commitUnderLock, type Revision } from './commit';
import { isNewestWeighingIn, isSharedBy, TYPES_THAT_STAY } from './erasure-losses';
import { bytesOf, fromRow, isPrivate } from './record-rows';
import { within, type Run } from './statements';

interface Erasure {
  householdId: string;
  userId: string;
  leaveRecords: boolean;
}

const OF_AUTHOR = {
  name: 'read-records-of-author',
  condition: 'author_id = $2 and type <> all($3)',
};

/** Those that the user has left, or that others have brought their records into, too. */
export async function lockHouseholdsTouchedBy(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('householdId')
    .where('userId', '=', userId)
    .union(db.selectFrom('records').select('householdId').where('authorId', '=', userId))
    .union(db.selectFrom('media').select('householdId').where('uploaderId', '=', userId))
    .execute();
  if (rows.length === 0) return [];
  const ids = rows.map(({ householdId }) => householdId);
  return (await lockHouseholds(db, ids)).map(({ id }) => id);
}

/** Pets and plans stay, without the user's name on them or a portrait that the user took. */
async function disownings(
  db: Db,
  { householdId, userId }: Erasure,
  now: number,
): Promise<Revision[]> {
  const photos = await db
    .selectFrom('media')
    .select('id')
    .where('householdId', '=', householdId)
    .where('uploaderId', '=', userId)
    .execute();
  const rows = await db
    .selectFrom('records')
    .select(['type', 'id', 'authorId', 'cells'])
    .where('householdId', '=', householdId)
    .where('type', 'in', TYPES_THAT_STAY)
    .execute();

  return rows.flatMap((row) => {
    const record = fromRow(row);
    const shown = indexOf(record.type, record.cells)?.photoIds ?? [];
    const showsTheirPhoto = photos.some(({ id }) => shown.includes(id));
    if (record.authorId !== userId && !showsTheirPhoto) return [];

    if (record.authorId === userId) record.authorId = null;
    if (showsTheirPhoto) record.cells &&= stampEdit(record.cells, { photoId: null }, now);
    return [{ record, replacedBytes: bytesOf(row.cells) }];
  });
}

/** In the database, since a life's meals are too many to read. New versions tell the devices. */
async function leaveUnderNoName(
  transaction: Db,
  { householdId, userId, leaveRecords }: Erasure,
): Promise<void> {
  const stays = leaveRecords ? sql`pet_id is not null` : isNewestWeighingIn(householdId);
  const { number, lastVersion } = await commitUnderLock(transaction, householdId, []);
  await sql`
    with staying as (
      select type, id, row_number() over () as place from records
      where household_id = ${householdId} and ${isSharedBy(userId)} and ${stays}
    ), unnamed as (
      update records set author_id = null, version = ${lastVersion} + place from staying
      where (household_id, records.type, records.id) = (${householdId}, staying.type, staying.id)
    )
    update sync_commits set last_version = last_version + (select count(*) from staying)
    where household_id = ${householdId} and number = ${number}`.execute(transaction);
}

const COUNT_ERASED = {
  name: 'count-erased-records',
  text: 'update households set erased_records = erased_records + $2 where id = $1',
};

/** So that the members are told why records went. */
export async function countErased(run: Run, householdId: string, count: number): Promise<void> {
  if (count > 0) await run(COUNT_ERASED, [householdId, count]);
}

/** Under the household's lock. Photos are removed once the transaction has committed. */
export async function eraseUserContent(
  transaction: Db,
  erasure: Erasure,
  now: number,
): Promise<void> {
  const { householdId, userId } = erasure;
  const run = within(transaction);
  await leaveUnderNoName(transaction, erasure);
  const deletes = await deletesWhere(run, OF_AUTHOR, [householdId, userId, TYPES_THAT_STAY]);
  const revisions = [...deletes, ...(await disownings(transaction, erasure, now))];
  await commitUnderLock(transaction, householdId, revisions);
  const shared = deletes.filter(({ record }) => !isPrivate(record.type));
  await countErased(run, householdId, shared.length);
}
