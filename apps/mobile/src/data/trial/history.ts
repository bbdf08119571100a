import { mergeMenus, withCurrentLabels, type Menu } from '@pfs/core/diary/history/menus';
import { flareWindowStart, newFoods, type NewFood } from '@pfs/core/diary/history/new-foods';
import { recheck, type Recheck } from '@pfs/core/diary/history/recheck';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import { loadCurrentLabels } from '../feeding/current-labels';
import { loadPlan } from '../feeding/plans';
import type { Records } from '../household-data';
import { loadOpenTrial } from './trials';

async function loadMenus(
  records: Records,
  query: { petId: string; from?: number; to?: number },
): Promise<Menu[]> {
  const tallies = await records.tally('meal', 'foods', query);
  return mergeMenus(
    tallies.map(({ record: { foods }, count, ...dates }) => ({
      foods,
      mealCount: count,
      ...dates,
    })),
  );
}

export async function loadAllMenus(records: Records, petId: string): Promise<Menu[]> {
  const menus = await loadMenus(records, { petId });
  const eaten = menus.flatMap(({ foods }) => foods);
  return withCurrentLabels(menus, await loadCurrentLabels(records, eaten));
}

interface FoodsBeforeReaction {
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
    loadMenus(records, { petId, from, to: at + 1 }),
    loadMenus(records, { petId, to: from }),
  ]);
  return { foods: newFoods(recent, earlier), journalIsNew: earlier.length === 0 };
}

export async function loadRechecks(
  records: Records,
  pet: Stored<'pet'>,
  tags: readonly string[],
  today: Day,
): Promise<Recheck[]> {
  const [plan, trial, saved, menus] = await Promise.all([
    loadPlan(records, pet, today),
    loadOpenTrial(records, pet.id),
    records.list('scan', { kind: 'saved' }),
    loadAllMenus(records, pet.id),
  ]);
  const known = { planned: plan.portions, inTrial: trial?.foods ?? [], saved, menus };
  return tags.map((tag) => recheck(tag, pet.species, known));
}
