import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import { markOf, selectErasure } from '../revocations/subjects';
import { cleanJpeg } from './clean-jpeg';
import { askForLostPhotos } from './lost-photos';
import { isNamedByRecord, mediaKeyOf, type PhotoKey } from './photo-key';

export const MAX_HOUSEHOLD_PHOTO_GIGABYTES = 5;

export const noSuchPhoto = () => new Refused('not-found', 'There is no such photo.');

/** A photo exists only for as long as a record of its household names it. */
async function checkNamed(db: Db, { householdId, id }: PhotoKey): Promise<void> {
  const { named } = await db
    .selectNoFrom(isNamedByRecord(householdId, id).as('named'))
    .executeTakeFirstOrThrow();
  if (!named) throw noSuchPhoto();
}

async function checkRoom(db: Db, { householdId, id }: PhotoKey): Promise<void> {
  const { used } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.sum<number | null>('bytes').as('used'))
    .where('householdId', '=', householdId)
    .where('id', '<>', id)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) < MAX_HOUSEHOLD_PHOTO_GIGABYTES * 1e9) return;
  throw new Refused(
    'conflict',
    `Your household’s photos fill its ${MAX_HOUSEHOLD_PHOTO_GIGABYTES} GB of backup. Delete some scans to make room.`,
  );
}

/**
 * The taker whom the id names. Failing that, whoever owns the photo in another household, and then
 * the sender. A photo whose taker deleted their account is refused.
 */
async function ownerOf(db: Db, photoId: string, senderId: string): Promise<string> {
  const { rows } = await sql<{ ownerId: string }>`
    select coalesce(
      (select id from users where ${sql.raw(`${markOf('users.id')} = ${markOf('photo.id')}`)} limit 1),
      (select uploader_id from media where media.id = photo.id and uploader_id is not null limit 1),
      ${senderId}) as owner_id
    from (select ${photoId}::uuid as id) as photo
    where ${sql.raw(selectErasure('photo.id'))} is null`.execute(db);
  if (!rows[0]) throw noSuchPhoto();
  return rows[0].ownerId;
}

async function register(db: Db, photo: PhotoKey, ownerId: string, bytes: number): Promise<void> {
  const uploaderId = db.selectFrom('users').select('id').where('id', '=', ownerId);
  await db
    .insertInto('media')
    .values({ ...photo, uploaderId, bytes })
    .onConflict((conflict) =>
      conflict.columns(['householdId', 'id']).doUpdateSet({ bytes, missingSince: null }),
    )
    .execute();
}

function refuseAsUnavailable(cause: unknown): never {
  throw new Refused('unavailable', 'The server cannot reach its photos just now.', { cause });
}

/** The first upload under an id stands: a repeat succeeds and changes nothing. */
export async function storePhoto(
  { db, mediaStore }: Context,
  photo: PhotoKey,
  { userId, bytes }: { userId: string; bytes: Buffer },
): Promise<void> {
  const key = mediaKeyOf(photo);
  await checkNamed(db, photo);
  const ownerId = await ownerOf(db, photo.id, userId);
  const stored = await mediaStore.read(key).catch(refuseAsUnavailable);
  if (stored) return register(db, photo, ownerId, stored.length);

  await checkRoom(db, photo);
  const jpeg = await cleanJpeg(bytes);
  await register(db, photo, ownerId, jpeg.length);
  await mediaStore.write(key, jpeg).catch(refuseAsUnavailable);
  // A sweep may have taken the row meanwhile, and a file without one would never be removed.
  await register(db, photo, ownerId, jpeg.length);
}

export async function readPhoto(context: Context, photo: PhotoKey): Promise<Buffer> {
  await checkNamed(context.db, photo);
  const bytes = await context.mediaStore.read(mediaKeyOf(photo)).catch(refuseAsUnavailable);
  if (bytes) return bytes;
  await askForLostPhotos(context, photo.householdId).catch(refuseAsUnavailable);
  throw noSuchPhoto();
}
