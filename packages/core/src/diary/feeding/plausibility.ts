import { estimateKcalPerKg } from '../../food/food-energy';
import type { Product } from '../../food/product';
import { isBreeding } from '../../pets/life-stage';
import { isUnusualWeight, type Pet } from '../../pets/pet';
import type { Range } from '../../values/typed-number';
import { restingKcalOf } from './calories';
import { totalKcal } from './intake';
import type { MealFood } from './meal';

// Values outside these ranges are allowed, but are more often slips, so the forms ask first.
const USUAL_KCAL_PER_KG = { min: 600, max: 6000 };
const USUAL_RATIO_TO_ANALYSIS = { min: 0.6, max: 1.6 };
const USUAL_RATIO_TO_LAST_WEIGHT = { min: 0.6, max: 1.6 };
const USUAL_TIMES_RESTING = { min: 0.5, max: 4 };
const BREEDING_TIMES_RESTING = { min: 1, max: 8 };
const LARGEST_USUAL_MEAL = { timesResting: 3, gramsPerKg: 100 };

function isOutside(value: number, { min, max }: Range): boolean {
  return value < min || value > max;
}

export type EnergyDoubt = 'low' | 'high' | 'unlike-analysis';

/** Catches a figure per cup or per 100 g, or one in kJ, that was typed as kcal/kg. */
export function energyDoubt(
  kcalPerKg: number,
  product: Product,
  pet: Pick<Pet, 'species'>,
): EnergyDoubt | null {
  const estimate = estimateKcalPerKg(product, pet.species);
  if (estimate !== null && !isOutside(kcalPerKg / estimate, USUAL_RATIO_TO_ANALYSIS)) return null;
  if (kcalPerKg < USUAL_KCAL_PER_KG.min) return 'low';
  if (kcalPerKg > USUAL_KCAL_PER_KG.max) return 'high';
  return estimate === null ? null : 'unlike-analysis';
}

export function isUnusualTarget(kcalPerDay: number, pet: Pet): boolean {
  const usual = isBreeding(pet) ? BREEDING_TIMES_RESTING : USUAL_TIMES_RESTING;
  return isOutside(kcalPerDay / restingKcalOf(pet.weightKg), usual);
}

export function isUnusualMeal(
  foods: Pick<MealFood, 'grams' | 'kcalPerKg'>[],
  { weightKg }: Pet,
): boolean {
  const grams = foods.reduce((total, food) => total + food.grams, 0);
  const mostKcal = restingKcalOf(weightKg) * LARGEST_USUAL_MEAL.timesResting;
  return grams > weightKg * LARGEST_USUAL_MEAL.gramsPerKg || (totalKcal(foods) ?? 0) > mostKcal;
}

/** A pet already known to be very heavy isn't queried at every weighing. */
export function isUnusualWeighing(weightKg: number, pet: Pet): boolean {
  const isNewlyHeavy =
    isUnusualWeight(pet.species, weightKg) && !isUnusualWeight(pet.species, pet.weightKg);
  return isNewlyHeavy || isOutside(weightKg / pet.weightKg, USUAL_RATIO_TO_LAST_WEIGHT);
}
