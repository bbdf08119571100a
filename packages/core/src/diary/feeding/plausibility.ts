import { estimateKcalPerKg } from '../../food/food-energy';
import type { Product } from '../../food/product';
import { isBreeding } from '../../pets/life-stage';
import type { Pet } from '../../pets/pet';
import type { Range } from '../../values/typed-number';
import { gramsOf, type Helping, type Size } from './amount';
import { restingKcalOf } from './calories';
import { knownKcal } from './intake';

// Values outside these ranges are allowed, but are more often slips, so the forms ask first.
const USUAL_KCAL_PER_KG = { min: 600, max: 6000 };
const USUAL_RATIO_TO_ANALYSIS = { min: 0.6, max: 1.6 };
const USUAL_TIMES_RESTING = { min: 0.5, max: 4 };
const BREEDING_TIMES_RESTING = { min: 1, max: 8 };
const LARGEST_USUAL_MEAL = { timesResting: 3, gramsPerKg: 100, packs: 10 };
const HEAVIEST_USUAL_GRAMS: Record<Size['unit'], number> = {
  cup: 300,
  can: 1300,
  pouch: 600,
  tray: 1000,
  piece: 500,
  serving: 1000,
};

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

export function isUnusualMeal(foods: readonly Helping[], { weightKg }: Pet): boolean {
  const { timesResting, gramsPerKg, packs } = LARGEST_USUAL_MEAL;
  const grams = foods.reduce((total, food) => total + (gramsOf(food) ?? 0), 0);
  return (
    grams > weightKg * gramsPerKg ||
    knownKcal(foods) > restingKcalOf(weightKg) * timesResting ||
    foods.some(
      ({ amount }) => 'size' in amount && amount.size.unit !== 'piece' && amount.count > packs,
    )
  );
}

/** Catches grams that were typed as ounces, and kcal/kg as the calories in one can. */
export function sizeDoubt({ unit, grams, kcal }: Size): 'heavy' | 'rich' | null {
  const heaviest = HEAVIEST_USUAL_GRAMS[unit];
  if (grams !== null && grams > heaviest) return 'heavy';
  return kcal !== null && (kcal / (grams ?? heaviest)) * 1000 > USUAL_KCAL_PER_KG.max
    ? 'rich'
    : null;
}
