import { againstLimit, checkLimit, type LimitCheck } from '../../food/limits';
import { amountInMix } from '../../food/nutrient-amounts';
import type { Pet } from '../../pets/pet';
import { gramsOf } from './amount';
import { withKnownEnergy } from './entries';
import type { Portion, ResolvedPlan } from './portions';

function dailyGrams({ perDay: amount, kcalPerKg }: Portion): number | null {
  return amount && gramsOf({ amount, kcalPerKg });
}

/** The plan's foods together, against each of the pet's limits. Null until every weight is known. */
export function checkDayLimits({ portions }: ResolvedPlan, { limits }: Pet): LimitCheck[] | null {
  if (portions.some((portion) => dailyGrams(portion) === null)) return null;
  const day = portions
    .map((portion) => ({
      ...withKnownEnergy(portion),
      isEnergyEstimated: portion.energySource === 'estimate',
      grams: dailyGrams(portion) ?? 0,
    }))
    .filter(({ grams }) => grams > 0);
  if (day.length === 0) return null;
  return limits.map((limit) => againstLimit(amountInMix(day, limit.nutrient, limit.unit), limit));
}

/** The foods that lack a figure which one of the limits needs. */
export function foodsLackingFigures({ portions }: ResolvedPlan, { limits }: Pet): Portion[] {
  return portions.filter((portion) =>
    limits.some((limit) => typeof checkLimit(withKnownEnergy(portion), limit).figure === 'string'),
  );
}
