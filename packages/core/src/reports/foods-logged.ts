import type { MealDay } from '../diary/feeding/intake';
import type { Meal } from '../diary/feeding/meal';
import { addCounts, type MealCount } from '../diary/history/menus';
import type { Day } from '../values/schemas';

export interface LoggedFood extends MealCount {
  name: string;
  ingredients: string[];
  totalGrams: number;
  days: Set<Day>;
}

/** In the order of their first meal. A recipe that changed under one name is another food. */
export function foodsLogged(journal: MealDay<Meal>[]): LoggedFood[] {
  const logged = new Map<string, LoggedFood>();
  for (const { day, meals } of journal) {
    for (const { at, foods } of meals) {
      const counted = new Set<string>();
      for (const { name, ingredients, grams } of foods) {
        const key = JSON.stringify([name.toLowerCase(), ingredients]);
        const soFar = logged.get(key);
        logged.set(key, {
          name,
          ingredients,
          totalGrams: (soFar?.totalGrams ?? 0) + grams,
          days: (soFar?.days ?? new Set<Day>()).add(day),
          ...addCounts(soFar, { mealCount: counted.has(key) ? 0 : 1, firstAt: at, lastAt: at }),
        });
        counted.add(key);
      }
    }
  }
  return [...logged.values()];
}
