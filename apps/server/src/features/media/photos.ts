import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import { cleanJpeg } from './clean-jpeg';

export interface PhotoKey {
  householdId: string;
  id: string;
}

export function mediaKeyOf({ householdId, id }: PhotoKey): string {
  return `households/${householdId}/${id}.jpg`;
}

export const noSuchPhoto = () => new Refused('not-found', 'There is no such photo.');

type Uuid = string | Expression<string>;

export function isNamedByRecord(householdId: Uuid, photoId: Uuid) {
  return sql<boolean>`exists (
    select from records
    where records.household_id = ${householdId} and photo_ids @> array[${photoId}::uuid])`;
}

/** A photo exists only for as long as a record of its household names it. */
async function checkNamed(db: Db, { householdId, id }: PhotoKey): Promise<void> {
  const { named } = await db
    .selectNoFrom(isNamedByRecord(householdId, id).as('named'))
    .executeTakeFirstOrThrow();
  if (!named) throw noSuchPhoto();
}

async function register(db: Db, photo: PhotoKey, userId: string): Promise<void> {
  const uploaderId = db.selectFrom('users').select('id').where('id', '=', userId);
  await db
    .insertInto('media')
    .values({ ...photo, uploaderId })
    .onConflict((conflict) => conflict.doNothing())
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
  const jpeg = await cleanJpeg(bytes);
  await register(db, photo, userId);
  if (await mediaStore.read(key).catch(refuseAsUnavailable)) return;
  await mediaStore.write(key, jpeg).catch(refuseAsUnavailable);
  // A sweep may have taken the row meanwhile, and a file without one would never be removed.
  await register(db, photo, userId);
}

export async function readPhoto({ db, mediaStore }: Context, photo: PhotoKey): Promise<Buffer> {
  await checkNamed(db, photo);
  const bytes = await mediaStore.read(mediaKeyOf(photo)).catch(refuseAsUnavailable);
  if (!bytes) throw noSuchPhoto();
  return bytes;
}
