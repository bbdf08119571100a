import { getEarlierDeletes } from '@pfs/core/api/households';
import { mergeCells } from '@pfs/core/sync/cells';
import { keyOf } from '@pfs/core/sync/synced-record';
import { z } from 'zod';
import type { Api, ApiResult } from '../../ports/api';
import type { HouseholdCopy, Rows } from '../database/household-copy';
import type { LocalStore } from '../household-data';
import { queueEveryPhoto } from '../photos/upload-queue';
import { STORAGE_FAILURE } from '../sync/server-link';
import { listHeldDeletes, makeDeletesFinal } from './deletes';
import { listRecords } from './read-records';
import { findRecords, saveRecords, recordsInBatches, type LocalRecord } from './record-rows';

const KEY = 'household';
const broughtAlong = { name: 'brought-along', schema: z.int() };

async function earlierThan({ query, household }: Rows): Promise<(Rows & { id: string })[]> {
  const others = await query<{ key: number; id: string }>(
    'select key, id from households where key <> ?',
    [household],
  );
  return others.map(({ key, id }) => ({ query, household: key, id }));
}

/** What a user would miss of a copy. Every other record belongs to a pet, or is a passing scan. */
export interface Belongings {
  petNames: string[];
  savedScans: number;
}

async function belongingsIn(copies: Rows[]): Promise<Belongings> {
  const pets = await Promise.all(copies.map((rows) => listRecords(rows, 'pet')));
  const scans = await Promise.all(
    copies.map((rows) => listRecords(rows, 'scan', { kind: 'saved' })),
  );
  return { petNames: pets.flat().map(({ name }) => name), savedScans: scans.flat().length };
}

/** This device may not have heard of them before the household closed to it. */
async function dropDeleted({ query, household }: Rows, keys: string[]): Promise<void> {
  await query(
    `delete from records where household = ?1 and (
       type || '/' || id in (select value from json_each(?2))
       or 'pet/' || pet_id in (select value from json_each(?2)))`,
    [household, JSON.stringify(keys)],
  );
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
  await recordsInBatches(from, { where: 'cells is not null' }, (batch) => offer(to, batch));
  await queueEveryPhoto(to);
}

async function drop({ query, household }: Rows): Promise<void> {
  await query('delete from records where household = ?', [household]);
  await query('delete from uploads where household = ?', [household]);
  await query('delete from households where key = ?', [household]);
}

/** What this device still holds of households that the user has left. It is never sent unasked. */
export interface EarlierCopies {
  held: () => Promise<Belongings>;
  /** First asks the server what had been deleted there, so it needs a connection. */
  carryIn: () => Promise<ApiResult<true>>;
  discard: () => Promise<void>;
  /** What this household's copy would bring to another. */
  toBring: () => Promise<Belongings>;
  /** Set before joining another household: whether this one's copy goes in when that one opens. */
  bringAlong: (wanted: boolean) => Promise<void>;
}

interface EarlierCopiesOptions {
  copy: HouseholdCopy;
  local: LocalStore;
  api: Api;
  onChange: () => Promise<void>;
}

export async function openEarlierCopies(options: EarlierCopiesOptions): Promise<EarlierCopies> {
  const { copy, local, api, onChange } = options;

  async function moveIn(household: number, deletedKeys: string[]): Promise<void> {
    await copy.transaction(async (rows) => {
      const earlier = { ...rows, household };
      await dropDeleted(earlier, deletedKeys);
      await carry(earlier, rows);
      await drop(earlier);
    });
    await onChange();
  }

  async function carryIn(): Promise<ApiResult<true>> {
    for (const { id, household } of await earlierThan(copy)) {
      const deletes = await api.call(getEarlierDeletes, { householdId: id });
      if (!deletes.ok) return deletes;
      await moveIn(household, deletes.value.keys);
    }
    return { ok: true, value: true };
  }

  const bringAlong = (wanted: boolean) =>
    wanted ? local.put(broughtAlong, KEY, copy.household) : local.remove(broughtAlong, KEY);

  const brought = await local.get(broughtAlong, KEY);
  if (brought !== null) {
    // It was synced just before leaving. With the disk full it stays where it is, and on offer.
    const moving = brought === copy.household ? Promise.resolve() : moveIn(brought, []);
    await moving.then(() => bringAlong(false)).catch(() => undefined);
  }

  return {
    held: async () => belongingsIn(await earlierThan(copy)),
    carryIn: () => carryIn().catch(() => ({ ...STORAGE_FAILURE, ok: false })),
    async discard() {
      await copy.transaction(async (rows) => {
        for (const earlier of await earlierThan(rows)) await drop(earlier);
      });
      await onChange();
    },
    toBring: () => belongingsIn([copy]),
    bringAlong,
  };
}
