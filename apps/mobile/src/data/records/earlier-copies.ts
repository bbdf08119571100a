import { getEarlierDeletes } from '@pfs/core/api/households';
import { z } from 'zod';
import type { Api, ApiResult } from '../../ports/api';
import type { HouseholdCopy, Rows } from '../database/household-copy';
import type { LocalStore, Sync } from '../household-data';
import { STORAGE_FAILURE } from '../sync/server-link';
import { carryExcept, carryRenewing, dropCopy } from './carry-records';
import { loadReturningPets } from './deletes';
import { listRecords } from './read-records';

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

/** Whether pets that this household has deleted should come in all the same. */
type WantsBack = (petNames: string[]) => Promise<boolean>;

/** What this device still holds of households that the user has left. It is never sent unasked. */
export interface EarlierCopies {
  held: () => Promise<Belongings>;
  /**
   * First asks the server what has been deleted there and here, so it needs a connection. A pet
   * that was deleted here stays on offer, unless it is wanted back.
   */
  carryIn: (wantsBack?: WantsBack) => Promise<ApiResult<true>>;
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
  sync: Sync;
  onChange: () => Promise<void>;
}

export async function openEarlierCopies(options: EarlierCopiesOptions): Promise<EarlierCopies> {
  const { copy, local, api, sync, onChange } = options;

  async function moveIn(household: number, wantsBack?: WantsBack): Promise<ApiResult<unknown>> {
    const synced = await sync.check();
    if (!synced.ok) return synced;
    const { isGone } = await loadReturningPets(copy);
    const pets = await listRecords({ query: copy.query, household }, 'pet');
    const gone = pets.filter(({ id }) => isGone(id));
    const goneIds = gone.map(({ id }) => id);
    const takesAll = gone.length === 0 || (await wantsBack?.(gone.map(({ name }) => name)));

    await copy.transaction((rows) =>
      takesAll
        ? carryRenewing({ ...rows, household }, rows)
        : carryExcept({ ...rows, household }, rows, goneIds),
    );
    await onChange();
    return synced;
  }

  async function carryIn(wantsBack?: WantsBack): Promise<ApiResult<true>> {
    for (const earlier of await earlierThan(copy)) {
      const deletes = await api.call(getEarlierDeletes, { householdId: earlier.id });
      if (!deletes.ok) return deletes;
      await dropDeleted(earlier, deletes.value.keys);
      const moved = await moveIn(earlier.household, wantsBack);
      if (!moved.ok) return moved;
    }
    return { ok: true, value: true };
  }

  const bringAlong = (wanted: boolean) =>
    wanted ? local.put(broughtAlong, KEY, copy.household) : local.remove(broughtAlong, KEY);

  const brought = await local.get(broughtAlong, KEY);
  if (brought !== null) {
    // It was synced just before leaving. If it can't be moved now, it stays on offer.
    const moving = brought === copy.household ? Promise.resolve() : moveIn(brought);
    await moving.then(() => bringAlong(false)).catch(() => undefined);
  }

  return {
    held: async () => belongingsIn(await earlierThan(copy)),
    carryIn: (wantsBack) => carryIn(wantsBack).catch(() => ({ ...STORAGE_FAILURE, ok: false })),
    async discard() {
      await copy.transaction(async (rows) => {
        for (const earlier of await earlierThan(rows)) await dropCopy(earlier);
      });
      await onChange();
    },
    toBring: () => belongingsIn([copy]),
    bringAlong,
  };
}
