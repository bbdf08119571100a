import { z } from 'zod';
import type { Range } from '../values/typed-number';
import { LIMITED_NUTRIENTS, type LimitedNutrient } from '../vocabulary/terms/health-words';

export const LIMIT_UNITS = [
  'pct-dry',
  'mg-per-100-kcal',
  'g-per-100-kcal',
  'mg-per-1000-kcal',
  'g-per-1000-kcal',
  'pct-of-kcal',
] as const;
export type LimitUnit = (typeof LIMIT_UNITS)[number];

/** As the vet gave it. The app never sets or suggests one. */
export const limitSchema = z.object({
  nutrient: z.enum(LIMITED_NUTRIENTS.map(([nutrient]) => nutrient)),
  side: z.enum(['ceiling', 'floor']),
  value: z.number().positive(),
  unit: z.enum(LIMIT_UNITS),
});
export type Limit = z.infer<typeof limitSchema>;

/** A pet has one ceiling and one floor for each nutrient. */
export function keyOfLimit({ nutrient, side }: Limit): string {
  return `${nutrient} ${side}`;
}

export const KCAL_PER_GRAM: Partial<Record<string, number>> = {
  protein: 3.5,
  fat: 8.5,
  carbohydrate: 3.5,
};

export function unitsFor(nutrient: LimitedNutrient): LimitUnit[] {
  const givesEnergy = nutrient in KCAL_PER_GRAM;
  return LIMIT_UNITS.filter((unit) =>
    givesEnergy ? !unit.startsWith('mg') : unit !== 'pct-of-kcal',
  );
}

/** Wide enough for any diet, and narrow enough to catch mg typed as g. */
export function limitRange(nutrient: LimitedNutrient, unit: LimitUnit): Range {
  const pctDry = nutrient in KCAL_PER_GRAM ? { min: 1, max: 80 } : { min: 0.02, max: 6 };
  const perPctDry = {
    'pct-dry': 1,
    'mg-per-100-kcal': 250,
    'g-per-100-kcal': 0.25,
    'mg-per-1000-kcal': 2500,
    'g-per-1000-kcal': 2.5,
    'pct-of-kcal': 1,
  }[unit];
  return { min: pctDry.min * perPctDry, max: pctDry.max * perPctDry };
}

/** "My vet prescribed this", for one ingredient list and the warnings that were on the screen. */
export const prescriptionSchema = z.object({
  list: z.string().max(40),
  warnings: z.array(z.string().max(200)),
});
export type Prescription = z.infer<typeof prescriptionSchema>;
