import { againstLimit, type LimitCheck } from '../../food/limits';
import { amountInMix } from '../../food/nutrient-amounts';
import type { Pet } from '../../pets/pet';
import { withKnownEnergy } from './entries';
import type { ResolvedPlan } from './portions';

/** The plan's foods together, against each of the pet's limits. Null until every amount is known. */
export function checkDayLimits({ portions }: ResolvedPlan, { limits }: Pet): LimitCheck[] | null {
  if (portions.some(({ gramsPerDay }) => gramsPerDay === null)) return null;
  const day = portions
    .map((portion) => ({
      ...withKnownEnergy(portion),
      isEnergyEstimated: portion.energySource === 'estimate',
      grams: portion.gramsPerDay ?? 0,
    }))
    .filter(({ grams }) => grams > 0);
  if (day.length === 0) return null;
  return limits.map((limit) => againstLimit(amountInMix(day, limit.nutrient, limit.unit), limit));
}
