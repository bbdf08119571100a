import { menusOf, type Menu } from '@pfs/core/history/menus';
import { flareWindowStart, newFoods, type NewFood } from '@pfs/core/history/new-foods';
import type { Records } from '../household-data';

export async function loadMenus(
  records: Records,
  query: { petId: string; from?: number; to?: number },
): Promise<Menu[]> {
  return menusOf(await records.list('meal', query));
}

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
    loadMenus(records, { petId, from, to: at + 1 }),
    loadMenus(records, { petId, to: from }),
  ]);
  return { foods: newFoods(recent, earlier), journalIsNew: earlier.length === 0 };
}
