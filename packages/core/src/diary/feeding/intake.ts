import type { Pet } from '../../pets/pet';
import { MINUTE_MS } from '../../values/days';
import { groupByDay } from '../../values/group-by-day';
import { loggedDay } from '../../values/moment';
import type { Day } from '../../values/schemas';
import { gramsOf, kcalOf, type Helping } from './amount';
import { restingKcalOf } from './calories';
import { eatenFoods, wasRefused, type Meal, type MealFood } from './meal';

/** Calories are not rounded until they are shown. */
export interface Intake {
  kcal: number;
  /** Meals with a food whose calories are unknown. Their other foods still count. */
  uncountedMeals: number;
}

export interface MealDay<Logged extends Meal> {
  day: Day;
  meals: Logged[];
  intake: Intake;
}

export function knownKcal(foods: readonly Helping[]): number {
  return foods.reduce((total, food) => total + (kcalOf(food) ?? 0), 0);
}

/** Null if any food's calories are unknown. */
export function totalKcal(foods: readonly Helping[]): number | null {
  return foods.some((food) => kcalOf(food) === null) ? null : knownKcal(foods);
}

export function intakeOf(meals: Meal[]): Intake {
  const eaten = meals.map(eatenFoods);
  return {
    kcal: knownKcal(eaten.flat()),
    uncountedMeals: eaten.filter((foods) => totalKcal(foods) === null).length,
  };
}

/** Of one meal's part of the resting need. Even a strict diet gives twice as much. */
const LEAST_SHARE_OF_A_MEAL = 1 / 3;
const ROUGH_KCAL_PER_GRAM = 3;

/** With neither calories nor a weight, a piece is taken for a treat, and a can or cup for a meal. */
function roughKcal({ amount, product, kcalPerKg }: MealFood): number {
  // The label comes first, since the logged calories may be a misreading that has been mended.
  const food = { amount, kcalPerKg: product.kcalPerKg ?? kcalPerKg };
  const grams = gramsOf(food);
  const isPiece = 'size' in amount && amount.size.unit === 'piece';
  return kcalOf(food) ?? (grams ?? (isPiece ? 0 : Infinity)) * ROUGH_KCAL_PER_GRAM;
}

/** Whether it leaves the pet fed: it wasn't refused, and is more than a treat. */
export function isProperMeal(
  meal: Pick<Meal, 'foods' | 'reaction'>,
  { weightKg, mealsPerDay }: Pick<Pet, 'weightKg' | 'mealsPerDay'>,
): boolean {
  const servedKcal = meal.foods.reduce((total, food) => total + roughKcal(food), 0);
  const leastKcal = (restingKcalOf(weightKg) / mealsPerDay) * LEAST_SHARE_OF_A_MEAL;
  return !wasRefused(meal) && servedKcal >= leastKcal;
}

/** Keeps the order of `meals`. Days without a meal are left out. */
export function mealsByDay<Logged extends Meal>(
  meals: Logged[],
  timeZone: string,
): MealDay<Logged>[] {
  return groupByDay(meals, (meal) => loggedDay(meal, timeZone)).map(([day, eaten]) => ({
    day,
    meals: eaten,
    intake: intakeOf(eaten),
  }));
}

/** Leaves out today, which isn't over, and days with unknown calories, which would read low. */
export function averageKcal(
  days: MealDay<Meal>[],
  today: Day,
): { kcal: number; days: number } | null {
  const whole = days.filter(({ day, intake }) => day < today && intake.uncountedMeals === 0);
  if (whole.length === 0) return null;
  const total = whole.reduce((sum, { intake }) => sum + intake.kcal, 0);
  return { kcal: total / whole.length, days: whole.length };
}

/** Rounded portions can add up to a shade over the target, which isn't worth a remark. */
const ROUNDING_SHARE = 0.02;

export function kcalOverTarget({ kcal }: Intake, kcalTarget: number): number | null {
  return kcal > kcalTarget * (1 + ROUNDING_SHARE) ? kcal - kcalTarget : null;
}

export const SAME_FEED_MS = 30 * MINUTE_MS;

/** Meals that different members logged within half an hour: fed twice, or logged twice. */
export function doubleFedIds(
  meals: { id: string; at: number; authorId: string | null }[],
): Set<string> {
  const ids = new Set<string>();
  let recent: typeof meals = [];
  for (const meal of [...meals].sort((first, second) => first.at - second.at)) {
    recent = recent.filter(({ at }) => meal.at - at <= SAME_FEED_MS);
    for (const earlier of recent) {
      if (earlier.authorId !== meal.authorId) ids.add(earlier.id).add(meal.id);
    }
    recent.push(meal);
  }
  return ids;
}
