import { DAY_MS } from '@pfs/core/values/days';
import { sql } from 'kysely';
import type { Context } from '../../http/context';
import { lockHouseholds } from '../households/households';
import { commitUnderLock } from '../sync/commit';
import { mediaKeyOf, mediaPrefixOf } from './photo-key';
import { householdsWithPhotos } from './sweep';

/** A photo that no device has sent by then is probably on none. */
const RECOVERY_MS = 7 * DAY_MS;

/** Marks the household's photos whose files are gone, which its devices then send again. */
export async function askForLostPhotos(
  { db, clock, log, mediaStore }: Context,
  householdId: string,
): Promise<void> {
  const expected = await db
    .selectFrom('media')
    .select(['householdId', 'id'])
    .where('householdId', '=', householdId)
    .where('missingSince', 'is', null)
    .execute();
  const keys = new Set(await mediaStore.list(mediaPrefixOf(householdId)));
  const lostIds = expected.filter((photo) => !keys.has(mediaKeyOf(photo))).map(({ id }) => id);
  if (lostIds.length === 0) return;

  log.error({ count: lostIds.length }, 'photos are missing from MEDIA_DIR');
  await db.transaction().execute(async (transaction) => {
    const [household] = await lockHouseholds(transaction, [householdId]);
    if (!household) return;
    await transaction
      .updateTable('media')
      .set({ missingSince: clock.now() })
      .where('householdId', '=', householdId)
      .where('id', '=', sql<string>`any(${lostIds})`)
      .execute();
    await commitUnderLock(transaction, householdId, []);
  });
}

export async function askForAllLostPhotos(context: Context, stopped?: AbortSignal): Promise<void> {
  for (const householdId of await householdsWithPhotos(context.db)) {
    if (stopped?.aborted) return;
    await askForLostPhotos(context, householdId);
  }
}

/** Whether the store is away, or has lately lost photos that devices have yet to send again. */
export async function arePhotosMissing({ db, clock, mediaStore }: Context): Promise<boolean> {
  const lost = await db
    .selectFrom('media')
    .select('id')
    .where('missingSince', '>', clock.now() - RECOVERY_MS)
    .limit(1)
    .execute();
  return mediaStore.check().then(
    () => lost.length > 0,
    () => true,
  );
}
