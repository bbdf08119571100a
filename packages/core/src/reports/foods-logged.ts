import { addedTo, type Amount } from '../diary/feeding/amount';
import type { MealDay } from '../diary/feeding/intake';
import { eatenFoods, type Meal } from '../diary/feeding/meal';
import { addCounts, oneMeal, type MealCount } from '../diary/history/menus';
import type { Food } from '../food/food';
import { foodName } from '../food/food-name';
import { allListed } from '../food/product';
import type { Day } from '../values/schemas';

export interface LoggedFood extends MealCount {
  name: string;
  food: Food;
  /** All that was eaten, with one amount for each measure that it was served in. */
  total: Amount[];
  days: Set<Day>;
}

/** In the order of their first meal. A recipe that changed under one name is another food. */
export function foodsLogged(journal: MealDay<Meal>[]): LoggedFood[] {
  const logged = new Map<string, LoggedFood>();
  for (const { day, meals } of journal) {
    for (const meal of meals) {
      const counted = new Set<string>();
      for (const { amount, ...food } of eatenFoods(meal)) {
        const [name, ingredients] = [foodName(food.product), allListed(food.product)];
        const key = JSON.stringify([name.toLowerCase(), ingredients]);
        const soFar = logged.get(key);
        logged.set(key, {
          name,
          food,
          total: addedTo(soFar?.total ?? [], amount),
          days: (soFar?.days ?? new Set<Day>()).add(day),
          ...addCounts(soFar, { ...oneMeal(meal), mealCount: counted.has(key) ? 0 : 1 }),
        });
        counted.add(key);
      }
    }
  }
  return [...logged.values()];
}
