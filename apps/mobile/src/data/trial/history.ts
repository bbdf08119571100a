import { plannedFoods } from '@pfs/core/diary/feeding/portions';
import { flareWindowStart, newFoods, type NewFood } from '@pfs/core/diary/history/new-foods';
import { recheck, type Recheck } from '@pfs/core/diary/history/recheck';
import { isCurrent } from '@pfs/core/diary/medicine/courses';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import { loadPlan } from '../feeding/plans';
import type { Records } from '../household-data';
import { loadFoodsInTrial } from './trials';

export interface FoodsBeforeReaction {
  foods: NewFood[];
  /** With no meal logged before these days, every food counts as new. */
  journalIsNew: boolean;
}

export async function loadFoodsBeforeReaction(
  records: Records,
  { petId, at }: { petId: string; at: number },
  timeZone: string,
): Promise<FoodsBeforeReaction> {
  const from = flareWindowStart(at, timeZone);
  const [recent, earlier] = await Promise.all([
    records.menus({ petId, from, to: at + 1 }),
    records.menus({ petId, to: from }),
  ]);
  return { foods: newFoods(recent, earlier), journalIsNew: earlier.length === 0 };
}

export async function loadRechecks(
  records: Records,
  pet: Stored<'pet'>,
  tags: readonly string[],
  today: Day,
  timeZone: string,
): Promise<Recheck[]> {
  const [plan, inTrial, saved, menus, medicines] = await Promise.all([
    loadPlan(records, pet, today),
    loadFoodsInTrial(records, pet.id, today, timeZone),
    records.foods({ kind: 'saved' }),
    records.menus({ petId: pet.id }),
    records.list('medicine', { petId: pet.id }),
  ]);
  const known = {
    planned: plannedFoods(plan),
    inTrial,
    saved,
    menus,
    medicines: medicines.filter((medicine) => isCurrent(medicine, today)),
  };
  return tags.map((tag) => recheck(tag, pet.species, known));
}
