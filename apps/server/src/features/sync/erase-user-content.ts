import { indexOf } from '@pfs/core/sync/record-fields';
import { RECORD_TYPES } from '@pfs/core/sync/record-types';
import { stampEdit } from '@pfs/core/sync/stamps';
import type { Db } from '../../db/database';
import { lockHouseholds } from '../households/households';
import { deletesWhere } from './cascade';
import { commitUnderLock, type Revision } from './commit';
import { bytesOf, fromRow } from './record-rows';
import { within } from './statements';

const TYPES_THAT_STAY = Object.entries(RECORD_TYPES)
  .filter(([, { belongsTo }]) => belongsTo === 'household')
  .map(([type]) => type);

const OF_AUTHOR = {
  name: 'read-records-of-author',
  condition: 'author_id = $2 and type <> all($3)',
};

async function householdsTouchedBy(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('householdId')
    .where('userId', '=', userId)
    .union(db.selectFrom('records').select('householdId').where('authorId', '=', userId))
    .union(db.selectFrom('media').select('householdId').where('uploaderId', '=', userId))
    .execute();
  return rows.map(({ householdId }) => householdId);
}

/** Pets and plans stay, without the user's name on them or a portrait that the user took. */
async function disownings(
  db: Db,
  { householdId, userId }: { householdId: string; userId: string },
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

/**
 * Deletes what the user wrote, in households that they have left too. Gives those households' ids,
 * for `removeUnusedMedia` once the transaction has committed.
 */
export async function eraseUserContent(
  transaction: Db,
  userId: string,
  now: number,
): Promise<string[]> {
  const householdIds = await householdsTouchedBy(transaction, userId);
  if (householdIds.length === 0) return [];

  for (const { id: householdId } of await lockHouseholds(transaction, householdIds)) {
    await commitUnderLock(transaction, householdId, [
      ...(await deletesWhere(within(transaction), OF_AUTHOR, [
        householdId,
        userId,
        TYPES_THAT_STAY,
      ])),
      ...(await disownings(transaction, { householdId, userId }, now)),
    ]);
  }
  return householdIds;
}
