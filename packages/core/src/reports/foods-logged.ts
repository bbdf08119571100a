import { addedTo, gramsOf, quantityOf, type Amount } from '../diary/feeding/amount';
import type { MealDay } from '../diary/feeding/intake';
import { eatenFoods, type Meal, type MealFood } from '../diary/feeding/meal';
import type { MealCount } from '../diary/history/menus';
import { menuKey } from '../food/food';
import { foodName } from '../food/food-name';
import { allListed } from '../food/product';
import type { Day } from '../values/schemas';

export interface LoggedFood extends MealCount {
  /** No other food of the journal has it: a namesake is numbered. */
  name: string;
  food: MealFood;
  /** What was eaten on each day, with one amount for each measure that it was served in. */
  days: Map<Day, Amount[]>;
}

/** In the order of their first meal. A recipe that changed under one name is another food. */
export function foodsLogged(journal: MealDay<Meal>[]): LoggedFood[] {
  const foods: LoggedFood[] = [];
  const byName = new Map<string, LoggedFood[]>();
  const byCopy = new Map<string, LoggedFood>();

  function findOrAdd(food: MealFood, meal: Meal): LoggedFood {
    const [name, list] = [foodName(food.product), allListed(food.product).join()];
    const namesakes = byName.get(name.toLowerCase()) ?? [];
    const same = namesakes.find((other) => allListed(other.food.product).join() === list);
    if (same) return same;

    const logged: LoggedFood = {
      name: namesakes.length === 0 ? name : `${name} (recipe ${namesakes.length + 1})`,
      food,
      days: new Map(),
      mealCount: 1,
      first: meal,
      last: meal,
    };
    byName.set(name.toLowerCase(), [...namesakes, logged]);
    foods.push(logged);
    return logged;
  }

  for (const { day, meals } of journal) {
    for (const meal of meals) {
      for (const food of eatenFoods(meal)) {
        const key = menuKey([food]);
        const logged = byCopy.get(key) ?? findOrAdd(food, meal);
        byCopy.set(key, logged);
        logged.days.set(day, addedTo(logged.days.get(day) ?? [], food.amount));
        if (logged.last !== meal) logged.mealCount += 1;
        logged.last = meal;
      }
    }
  }
  return foods;
}

/** The median of the days on which it was eaten, which a half-logged day doesn't drag down. */
export function typicalDay({ days, food: { kcalPerKg } }: LoggedFood): Amount[] {
  const sizeOf = (amounts: Amount[]) =>
    amounts.reduce(
      (sum, amount) => sum + (gramsOf({ amount, kcalPerKg }) ?? quantityOf(amount)),
      0,
    );
  const bySize = [...days.values()]
    .map((amounts) => ({ amounts, size: sizeOf(amounts) }))
    .sort((first, second) => first.size - second.size);
  return bySize[Math.floor(bySize.length / 2)]?.amounts ?? [];
}
