import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import { isNamedByRecord, mediaKeyOf, type PhotoKey } from './photo-key';

const BATCH_SIZE = 200;

function lockUnused(transaction: Db, householdIds?: string[]): Promise<PhotoKey[]> {
  const unused = transaction
    .selectFrom('media')
    .select(['householdId', 'id'])
    .where((where) =>
      where.or([
        where('uploaderId', 'is', null),
        where.not(isNamedByRecord(where.ref('media.householdId'), where.ref('media.id'))),
      ]),
    )
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  return (householdIds ? unused.where('householdId', 'in', householdIds) : unused).execute();
}

/**
 * Removes the photos that no record names and those of deleted accounts, in the given households
 * or in all. It is safe to repeat, and on several servers at once.
 */
export async function removeUnusedMedia(
  { db, mediaStore }: Pick<Context, 'db' | 'mediaStore'>,
  householdIds?: string[],
): Promise<void> {
  let mayBeMore = householdIds?.length !== 0;
  while (mayBeMore) {
    mayBeMore = await db.transaction().execute(async (transaction) => {
      const photos = await lockUnused(transaction, householdIds);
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
}
