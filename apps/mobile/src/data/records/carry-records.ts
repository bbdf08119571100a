import { mergeCells } from '@pfs/core/sync/cells';
import { keyOf } from '@pfs/core/sync/synced-record';
import type { Rows } from '../database/household-copy';
import { queueEveryPhoto } from '../photos/upload-queue';
import { saveCursor } from '../sync/progress';
import { listHeldDeletes, loadReturningPets, makeDeletesFinal } from './deletes';
import { findRecords, recordsInBatches, saveRecords, type LocalRecord } from './record-rows';

const IS_OF_LISTED_PET = 'coalesce(pet_id, id) in (select value from json_each(?))';

async function idsOfPetsRecords({ query, household }: Rows, petIds: string[]): Promise<string[]> {
  const records = await query<{ id: string }>(
    `select id from records where household = ? and ${IS_OF_LISTED_PET}`,
    [household, JSON.stringify(petIds)],
  );
  return records.map(({ id }) => id);
}

async function offer(rows: Rows, records: LocalRecord[]): Promise<void> {
  const stored = await findRecords(rows, records);
  const offered = records.flatMap((record): LocalRecord[] => {
    const known = stored.get(keyOf(record));
    const cells = known ? mergeCells(known.cells, record.cells) : record.cells;
    return cells === known?.cells ? [] : [{ ...record, cells, state: 'waiting' }];
  });
  await saveRecords(rows, offered);
}

/** Deletes stay behind: the new household may hold the same pet, brought by someone else. */
async function copyLive(from: Rows, to: Rows, staying: ReadonlySet<string> = new Set()) {
  const { movedRecord } = await loadReturningPets(to);
  await makeDeletesFinal(from, await listHeldDeletes(from));
  await recordsInBatches(from, { where: 'cells is not null' }, (batch) =>
    offer(to, batch.filter(({ id }) => !staying.has(id)).map(movedRecord)),
  );
  await queueEveryPhoto(to);
}

export async function dropCopy({ query, household }: Rows): Promise<void> {
  await query('delete from records where household = ?', [household]);
  await query('delete from uploads where household = ?', [household]);
  await query('delete from households where key = ?', [household]);
}

/** Moves a whole copy. A delete is final, so pets that `to` has deleted come under new ids. */
export async function carryRenewing(from: Rows, to: Rows) {
  await copyLive(from, to);
  await dropCopy(from);
}

/** Moves a copy, but for these pets and their records, which stay in it. */
export async function carryExcept(from: Rows, to: Rows, petIds: string[]) {
  const staying = new Set(await idsOfPetsRecords(from, petIds));
  await copyLive(from, to, staying);
  await from.query(`delete from records where household = ? and not ${IS_OF_LISTED_PET}`, [
    from.household,
    JSON.stringify(petIds),
  ]);
  // If the user goes back there, all that has moved must be pulled again.
  await saveCursor(from, null);
}
