import { mergeCells } from '@pfs/core/sync/cells';
import { keyOf } from '@pfs/core/sync/synced-record';
import type { HouseholdCopy, Rows } from '../database/household-copy';
import type { EarlierCopies } from '../household-data';
import { queueEveryPhoto } from '../photos/upload-queue';
import { listHeldDeletes, makeDeletesFinal } from './deletes';
import { listRecords } from './read-records';
import { findRecords, saveRecords, selectRecords, type LocalRecord } from './record-rows';

const BATCH_SIZE = 1000;

async function earlierThan({ query, household }: Rows): Promise<Rows[]> {
  const others = await query<{ key: number }>('select key from households where key <> ?', [
    household,
  ]);
  return others.map(({ key }) => ({ query, household: key }));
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
async function carry(from: Rows, to: Rows): Promise<void> {
  await makeDeletesFinal(from, await listHeldDeletes(from));
  let last: LocalRecord | undefined;
  do {
    const batch = await selectRecords(
      from,
      'cells is not null and (type, id) > (?, ?) order by type, id limit ?',
      [last?.type ?? '', last?.id ?? '', BATCH_SIZE],
    );
    await offer(to, batch);
    last = batch.at(-1);
  } while (last);
}

async function dropEarlier({ query, household }: Rows): Promise<void> {
  await query('delete from records where household <> ?', [household]);
  await query('delete from uploads where household <> ?', [household]);
  await query('delete from households where key <> ?', [household]);
}

export function createEarlierCopies(
  copy: HouseholdCopy,
  onChange: () => Promise<void>,
): EarlierCopies {
  return {
    async petNames() {
      const copies = await earlierThan(copy);
      const pets = await Promise.all(copies.map((rows) => listRecords(rows, 'pet')));
      return pets.flat().map(({ name }) => name);
    },
    async carryIn() {
      await copy.transaction(async (rows) => {
        for (const earlier of await earlierThan(rows)) await carry(earlier, rows);
        await queueEveryPhoto(rows);
        await dropEarlier(rows);
      });
      await onChange();
    },
    async discard() {
      await copy.transaction(dropEarlier);
      await onChange();
    },
  };
}
