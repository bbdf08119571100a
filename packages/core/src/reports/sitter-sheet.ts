import { isProperMeal, type MealDay } from '../diary/feeding/intake';
import type { Meal, MealFood } from '../diary/feeding/meal';
import type { ResolvedPlan } from '../diary/feeding/portions';
import type { Medicine } from '../diary/medicine/records';
import type { Food } from '../food/food';
import type { Pet } from '../pets/pet';
import type { Vet } from '../pets/vet';
import { MINUTE_MS, timeOf } from '../values/days';
import { loggedZone } from '../values/moment';
import type { Day } from '../values/schemas';

const FEWEST_DAYS_FOR_A_HABIT = 3;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** What the owner adds for the sitter. */
export interface SitterNotes {
  mealTimes: string[];
  note: string;
}

export interface SitterSheet extends SitterNotes {
  pet: Pet;
  today: Day;
  plan: ResolvedPlan;
  /** The journal's usual meal, which stands in where the plan can't give one. */
  usual: MealFood[] | null;
  trial: { startDay: Day; foods: Food[] } | null;
  medicines: (Medicine & { nextDueAt: number | null })[];
  vets: Vet[];
}

/** The owner's times hold for as long as the pet has that many meals a day. */
export function withNotes(sheet: SitterSheet, { mealTimes, note }: SitterNotes): SitterSheet {
  return { ...sheet, note, ...(mealTimes.length === sheet.pet.mealsPerDay && { mealTimes }) };
}

/** The median time of each meal, to the quarter hour. Null without a few days of every meal logged. */
export function loggedMealTimes(
  days: MealDay<Meal>[],
  pet: Pet,
  timeZone: string,
): string[] | null {
  const roughTimeOf = (meal: Meal) =>
    timeOf(Math.round(meal.at / QUARTER_HOUR_MS) * QUARTER_HOUR_MS, loggedZone(meal, timeZone));
  const wholeDays = days
    .map(({ meals }) => meals.filter((meal) => isProperMeal(meal, pet)).map(roughTimeOf))
    .filter(({ length }) => length === pet.mealsPerDay);
  if (wholeDays.length < FEWEST_DAYS_FOR_A_HABIT) return null;

  return Array.from({ length: pet.mealsPerDay }).flatMap(
    (_, meal) =>
      wholeDays.map((times) => times[meal]).sort()[Math.floor(wholeDays.length / 2)] ?? [],
  );
}
