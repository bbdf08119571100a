import type { Pet } from '../../pets/pet';
import { HOUR_MS } from '../../values/days';
import { isProperMeal } from '../feeding/intake';
import { wasRefused, type Meal } from '../feeding/meal';
import type { Symptom } from '../symptoms/symptom';

/** Half the time between two doses of insulin, so a refusal belongs to the nearer one. */
export const REFUSAL_COUNTS_FOR_MS = 6 * HOUR_MS;

/** When food was last refused, or null if a meal has been eaten since. A treat isn't one. */
export function standingRefusal(
  meals: readonly Meal[],
  symptoms: readonly Symptom[],
  pet: Pet,
): number | null {
  const latest = (entries: { at: number }[]) => Math.max(...entries.map(({ at }) => at));
  const refusedAt = latest([
    ...meals.filter(wasRefused),
    ...symptoms.filter(({ signs }) => signs.includes('refused')),
  ]);
  return refusedAt > latest(meals.filter((meal) => isProperMeal(meal, pet))) ? refusedAt : null;
}
