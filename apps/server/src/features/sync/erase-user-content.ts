import type { Cells } from '@pfs/core/sync/cells';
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

/** A record names a photo under `photoId`, at any depth. What was read from the photo stays. */
function withoutPhotos(cells: Cells, photoIds: ReadonlySet<unknown>, now: number): Cells {
  const unnamed = (key: string, value: unknown) =>
    key === 'photoId' && photoIds.has(value) ? null : value;
  return Object.entries(cells).reduce((edited, [name, [, value]]) => {
    const before = JSON.stringify({ [name]: value });
    const after = JSON.parse(before, unnamed) as Record<string, unknown>;
    return JSON.stringify(after) === before ? edited : stampEdit(edited, after, now);
  }, cells);
}

/** What stays loses the user's name, and any photo that the user took. */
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
  const photoIds = new Set(photos.map(({ id }) => id));
  const rows = await db
    .selectFrom('records')
    .select(['type', 'id', 'authorId', 'cells'])
    .where('householdId', '=', householdId)
    .where('cells', 'is not', null)
    .where(sql<boolean>`(author_id = ${userId} or photo_ids && ${[...photoIds]}::uuid[])`)
    .execute();

  return rows.map((row) => {
    const record = fromRow(row);
    if (record.authorId === userId) record.authorId = null;
    record.cells &&= withoutPhotos(record.cells, photoIds, now);
    return { record, replacedBytes: bytesOf(row.cells) };
  });
}

/** In the database, since a life's meals are too many to read. New versions tell the devices. */
async function leaveUnderNoName(
  transaction: Db,
  { householdId, userId, leaveRecords }: Erasure,
): Promise<void> {
  const stays = leaveRecords ? sql`pet_id is not null` : isNewestWeighingIn([householdId]);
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
  await commitUnderLock(transaction, householdId, deletes);
  await commitUnderLock(transaction, householdId, await disownings(transaction, erasure, now));
  const shared = deletes.filter(({ record }) => !isPrivate(record.type));
  await countErased(run, householdId, shared.length);
}
