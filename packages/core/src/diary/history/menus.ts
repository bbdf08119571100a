import type { Product } from '../../food/product';
import type { Meal } from '../feeding/meal';
import type { TrialFood } from '../trial/records';

export interface MealCount {
  mealCount: number;
  firstAt: number;
  lastAt: number;
}

/** All the meals that held the same foods. Years of meals come down to a few of these. */
export interface Menu extends MealCount {
  foods: readonly TrialFood[];
  /** What their scans list now. A meal's own copy may have been made from a misread label. */
  listedNow?: string[];
}

export function addCounts(first: MealCount | undefined, second: MealCount): MealCount {
  return {
    mealCount: (first?.mealCount ?? 0) + second.mealCount,
    firstAt: Math.min(first?.firstAt ?? Infinity, second.firstAt),
    lastAt: Math.max(first?.lastAt ?? 0, second.lastAt),
  };
}

/** Joins menus that differ only in their amounts. */
export function mergeMenus(menus: readonly Menu[]): Menu[] {
  const merged = new Map<string, Menu>();
  for (const menu of menus) {
    const key = JSON.stringify(menu.foods, ['name', 'scanId', 'ingredients']);
    merged.set(key, { foods: menu.foods, ...addCounts(merged.get(key), menu) });
  }
  return [...merged.values()];
}

export function menusOf(meals: readonly Pick<Meal, 'at' | 'foods'>[]): Menu[] {
  return mergeMenus(
    meals.map(({ at, foods }) => ({ foods, mealCount: 1, firstAt: at, lastAt: at })),
  );
}

export function withCurrentLabels(
  menus: Menu[],
  productsByScanId: ReadonlyMap<string | null, Product>,
): Menu[] {
  function listedNowIn({ scanId }: TrialFood): string[] {
    const product = productsByScanId.get(scanId);
    return product ? [...product.ingredients, ...product.alsoListed] : [];
  }
  return menus.map((menu) => ({ ...menu, listedNow: menu.foods.flatMap(listedNowIn) }));
}

/** A typed food has no list, but a name such as "boiled chicken" still says what it was. */
export function knownContents({ name, ingredients }: TrialFood): string[] {
  return ingredients.length > 0 ? ingredients : [name];
}
