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
}

export function addCounts(first: MealCount | undefined, second: MealCount): MealCount {
  return {
    mealCount: (first?.mealCount ?? 0) + second.mealCount,
    firstAt: Math.min(first?.firstAt ?? Infinity, second.firstAt),
    lastAt: Math.max(first?.lastAt ?? 0, second.lastAt),
  };
}

export function menusOf(meals: readonly Pick<Meal, 'at' | 'foods'>[]): Menu[] {
  const menus = new Map<string, Menu>();
  for (const { at, foods } of meals) {
    const key = JSON.stringify(foods, ['name', 'scanId', 'ingredients']);
    const count = addCounts(menus.get(key), { mealCount: 1, firstAt: at, lastAt: at });
    menus.set(key, { foods, ...count });
  }
  return [...menus.values()];
}

/** A typed food has no list, but a name such as "boiled chicken" still says what it was. */
export function knownContents({ name, ingredients }: TrialFood): string[] {
  return ingredients.length > 0 ? ingredients : [name];
}
