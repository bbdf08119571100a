import { menuKey, type Food } from '../../food/food';
import { momentOf, type Moment } from '../../values/moment';
import { wasRefused, type Meal } from '../feeding/meal';

export interface MealCount {
  mealCount: number;
  first: Moment;
  last: Moment;
}

/** All the meals at which the same foods were eaten. Years of meals come down to a few of these. */
export interface Menu extends MealCount {
  foods: readonly Food[];
}

export function oneMeal(meal: Moment): MealCount {
  return { mealCount: 1, first: momentOf(meal), last: momentOf(meal) };
}

export function addCounts(
  soFar: MealCount | undefined,
  { mealCount, first, last }: MealCount,
): MealCount {
  return {
    mealCount: (soFar?.mealCount ?? 0) + mealCount,
    first: soFar && soFar.first.at <= first.at ? soFar.first : first,
    last: soFar && soFar.last.at >= last.at ? soFar.last : last,
  };
}

export function mealsIn(menus: readonly Menu[]): number {
  return menus.reduce((total, { mealCount }) => total + mealCount, 0);
}

export function menusOf(meals: readonly (Moment & Pick<Meal, 'foods' | 'reaction'>)[]): Menu[] {
  const menus = new Map<string, Menu>();
  for (const meal of meals) {
    if (wasRefused(meal)) continue;
    const key = menuKey(meal.foods);
    menus.set(key, { foods: meal.foods, ...addCounts(menus.get(key), oneMeal(meal)) });
  }
  return [...menus.values()];
}
