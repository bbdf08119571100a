import { mergeCells } from '@pfs/core/sync/cells';
import { keyOf } from '@pfs/core/sync/synced-record';
import { z } from 'zod';
import type { HouseholdCopy, Rows } from '../database/household-copy';
import type { LocalStore } from '../household-data';
import { queueEveryPhoto } from '../photos/upload-queue';
import { listHeldDeletes, makeDeletesFinal } from './deletes';
import { listRecords } from './read-records';
import { findRecords, saveRecords, selectRecords, type LocalRecord } from './record-rows';

const BATCH_SIZE = 1000;

const KEY = 'household';
const broughtAlong = { name: 'brought-along', schema: z.int() };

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
  await queueEveryPhoto(to);
}

async function drop({ query, household }: Rows): Promise<void> {
  await query('delete from records where household = ?', [household]);
  await query('delete from uploads where household = ?', [household]);
  await query('delete from households where key = ?', [household]);
}

/** What this device still holds of households that the user has left. It is never sent unasked. */
export interface EarlierCopies {
  petNames: () => Promise<string[]>;
  carryIn: () => Promise<void>;
  discard: () => Promise<void>;
  /** Set before joining another household: whether this one's copy goes in when that one opens. */
  bringAlong: (wanted: boolean) => Promise<void>;
}

interface EarlierCopiesOptions {
  copy: HouseholdCopy;
  local: LocalStore;
  onChange: () => Promise<void>;
}

export async function openEarlierCopies(options: EarlierCopiesOptions): Promise<EarlierCopies> {
  const { copy, local, onChange } = options;

  async function release({ carried, only }: { carried: boolean; only?: number }): Promise<void> {
    await copy.transaction(async (rows) => {
      for (const earlier of await earlierThan(rows)) {
        if (only !== undefined && earlier.household !== only) continue;
        if (carried) await carry(earlier, rows);
        await drop(earlier);
      }
    });
    await onChange();
  }

  const bringAlong = (wanted: boolean) =>
    wanted ? local.put(broughtAlong, KEY, copy.household) : local.remove(broughtAlong, KEY);

  const only = await local.get(broughtAlong, KEY);
  if (only !== null) {
    // With the disk full the copy stays where it is, and on offer.
    await release({ carried: true, only })
      .then(() => bringAlong(false))
      .catch(() => undefined);
  }

  return {
    async petNames() {
      const copies = await earlierThan(copy);
      const pets = await Promise.all(copies.map((rows) => listRecords(rows, 'pet')));
      return pets.flat().map(({ name }) => name);
    },
    carryIn: () => release({ carried: true }),
    discard: () => release({ carried: false }),
    bringAlong,
  };
}
