import { addDays, DAY_MS, dayOf, startOfDay } from '../../values/days';
import type { TrialFood } from '../trial/records';
import { isSameFood } from '../trial/same-food';
import { addCounts, type MealCount, type Menu } from './menus';

/** Nine flares in ten come within this many days of the food, and few on the day itself. */
export const FLARE_WINDOW_DAYS = 14;
const LONG_BREAK_MS = 28 * DAY_MS;

export interface NewFood extends MealCount {
  name: string;
  /** Set for a food that came back after four weeks or more, as it does after a trial. */
  previouslyAt: number | null;
}

export function flareWindowStart(reactionAt: number, timeZone: string): number {
  return startOfDay(addDays(dayOf(reactionAt, timeZone), -FLARE_WINDOW_DAYS), timeZone);
}

function countMealsOf(food: TrialFood, menus: readonly Menu[]): MealCount | undefined {
  return menus
    .filter(({ foods }) => foods.some((other) => isSameFood(food, other)))
    .reduce<MealCount | undefined>(addCounts, undefined);
}

/** The foods of `recent` meals that `earlier` ones lacked, the newest first. */
export function newFoods(recent: readonly Menu[], earlier: readonly Menu[]): NewFood[] {
  return recent
    .flatMap(({ foods }) => foods)
    .filter((food, index, foods) => foods.findIndex((other) => isSameFood(food, other)) === index)
    .flatMap((food) => {
      const count = countMealsOf(food, recent);
      const previouslyAt = countMealsOf(food, earlier)?.lastAt ?? null;
      const isNew = count && count.firstAt - (previouslyAt ?? -Infinity) >= LONG_BREAK_MS;
      return isNew ? [{ name: food.name, previouslyAt, ...count }] : [];
    })
    .sort((first, second) => second.firstAt - first.firstAt);
}
