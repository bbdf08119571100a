import type { RecordKey } from '@pfs/core/sync/synced-record';
import type { Rows } from '../database/household-copy';

export async function queueUploads(
  { query, household }: Rows,
  uploads: (RecordKey & { photoId: string })[],
): Promise<void> {
  if (uploads.length === 0) return;
  await query(
    `insert or ignore into uploads
     select ?, value ->> 'photoId', value ->> 'type', value ->> 'id' from json_each(?)`,
    [household, JSON.stringify(uploads)],
  );
}

const QUEUE_NAMED_PHOTOS = `insert or ignore into uploads
  select household, photo.value, records.type, records.id
  from records, json_each(photo_ids) as photo where household = ? and photo_ids is not null`;

/** For records that are offered to a server, or a household, that may not have their photos. */
export async function queueEveryPhoto({ query, household }: Rows): Promise<void> {
  await query(`${QUEUE_NAMED_PHOTOS} and state = 'waiting'`, [household]);
}

export async function queueWantedPhotos(
  { query, household }: Rows,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await query(`${QUEUE_NAMED_PHOTOS} and photo.value in (select value from json_each(?))`, [
    household,
    JSON.stringify(photoIds),
  ]);
}

/** The server takes a photo only once it has the record that names it. */
export async function readyUploads({ query, household }: Rows): Promise<string[]> {
  await query(
    `delete from uploads where household = ? and not exists (
       select 1 from records
       where (household, type, id) = (uploads.household, uploads.type, uploads.id)
         and instr(photo_ids, photo_id))`,
    [household],
  );
  const ready = await query<{ photoId: string }>(
    `select distinct photo_id as photoId from uploads cross join records using (household, type, id)
     where household = ? and state = 'synced'`,
    [household],
  );
  return ready.map(({ photoId }) => photoId);
}

export async function finishUpload({ query, household }: Rows, photoId: string): Promise<void> {
  await query('delete from uploads where household = ? and photo_id = ?', [household, photoId]);
}
