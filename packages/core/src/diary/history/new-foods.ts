import type { Food } from '../../food/food';
import { foodName } from '../../food/food-name';
import { isAmong, isSameFood } from '../../food/same-food';
import { addDays, DAY_MS, dayOf, startOfDay } from '../../values/days';
import { uniqueWith } from '../../values/lists';
import type { Moment } from '../../values/moment';
import { addCounts, type MealCount, type Menu } from './menus';

/** Nine flares in ten come within this many days of the food, and few on the day itself. */
export const FLARE_WINDOW_DAYS = 14;
const LONG_BREAK_MS = 28 * DAY_MS;

export interface NewFood extends MealCount {
  name: string;
  /** Set for a food that came back after four weeks or more, as it does after a trial. */
  previously: Moment | null;
}

export function flareWindowStart(reactionAt: number, timeZone: string): number {
  return startOfDay(addDays(dayOf(reactionAt, timeZone), -FLARE_WINDOW_DAYS), timeZone);
}

function countMealsOf(food: Food, menus: readonly Menu[]): MealCount | undefined {
  return menus
    .filter(({ foods }) => isAmong(foods, food))
    .reduce<MealCount | undefined>(addCounts, undefined);
}

/** The foods of `recent` meals that `earlier` ones lacked, the newest first. */
export function newFoods(recent: readonly Menu[], earlier: readonly Menu[]): NewFood[] {
  return uniqueWith(
    recent.flatMap(({ foods }) => foods),
    isSameFood,
  )
    .flatMap((food) => {
      const count = countMealsOf(food, recent);
      const previously = countMealsOf(food, earlier)?.last ?? null;
      const isNew = count && count.first.at - (previously?.at ?? -Infinity) >= LONG_BREAK_MS;
      return isNew ? [{ name: foodName(food.product), previously, ...count }] : [];
    })
    .sort((one, other) => other.first.at - one.first.at);
}
