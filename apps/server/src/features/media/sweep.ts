import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import { isNamedByRecord, mediaKeyOf, type PhotoKey } from './photo-key';

const BATCH_SIZE = 200;

type SweepContext = Pick<Context, 'db' | 'mediaStore'>;

function lockUnused(transaction: Db, householdId: string): Promise<PhotoKey[]> {
  return transaction
    .selectFrom('media')
    .select(['householdId', 'id'])
    .where('householdId', '=', householdId)
    .where((where) =>
      where.or([
        where('uploaderId', 'is', null),
        where.not(isNamedByRecord(where.ref('media.householdId'), where.ref('media.id'))),
      ]),
    )
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
}

/** Says whether there may be more. */
function removeBatch({ db, mediaStore }: SweepContext, householdId: string): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const photos = await lockUnused(transaction, householdId);
    for (const photo of photos) {
      await mediaStore.remove(mediaKeyOf(photo));
      await transaction
        .deleteFrom('media')
        .where((where) => where.and(photo))
        .execute();
    }
    return photos.length === BATCH_SIZE;
  });
}

export async function householdsWithPhotos(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('media').select('householdId').distinct().execute();
  return rows.map(({ householdId }) => householdId);
}

/**
 * Removes the photos that no record names and those of deleted accounts, in the given households
 * or in all. It is safe to repeat, and on several servers at once.
 */
export async function removeUnusedMedia(
  context: SweepContext,
  householdIds?: string[],
): Promise<void> {
  for (const householdId of householdIds ?? (await householdsWithPhotos(context.db))) {
    let mayBeMore = true;
    while (mayBeMore) mayBeMore = await removeBatch(context, householdId);
  }
}
