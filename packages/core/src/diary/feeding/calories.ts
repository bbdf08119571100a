import { isBreeding, isGrowing } from '../../pets/life-stage';
import type { Pet } from '../../pets/pet';
import { activeGoal, type ActiveGoal } from '../../pets/weight-goal';
import { daysBetween, wholeMonthsBetween } from '../../values/days';
import type { Day } from '../../values/schemas';

export type EnergyStage =
  'young-puppy' | 'puppy' | 'part-grown' | 'kitten' | 'neutered' | 'intact' | 'slimming';

/** `kcalPerDay` = resting × (stage + activity) × body score, rounded. */
export interface CalorieEstimate {
  /** The weight that the resting need is for: the goal, if there is one. */
  basisKg: number;
  restingKcal: number;
  stage: EnergyStage;
  stageFactor: number;
  activityAdjustment: number;
  bodyScoreFactor: number;
  kcalPerDay: number;
}

type Factors = Omit<CalorieEstimate, 'basisKg' | 'restingKcal' | 'kcalPerDay'>;

const FASTEST_GROWTH_MONTHS = 4;
const GROWTH_EQUATION_FROM_DAYS = 56;
const OVERWEIGHT_FROM_SCORE = 7;
const OVERWEIGHT_FACTOR = 0.8;
const ADULT_FACTORS = { dog: { neutered: 1.6, intact: 1.8 }, cat: { neutered: 1.2, intact: 1.4 } };
const GROWTH_FACTORS = { 'young-puppy': 3, puppy: 2, kitten: 2.5 };
const SLIMMING_FACTORS = { dog: 1, cat: 0.8 };
const UNADJUSTED = { activityAdjustment: 0, bodyScoreFactor: 1 };
const DOG_ACTIVITY_ADJUSTMENTS = { low: -0.2, normal: 0, high: 0.4 };

export function restingKcalOf(weightKg: number): number {
  return 70 * weightKg ** 0.75;
}

/** FEDIAF's equation for puppies, as a multiple of the resting need. */
function partGrownFactor(weightKg: number, adultWeightKg: number): number {
  return (254.1 - 135 * Math.min(1, weightKg / adultWeightKg)) / restingKcalOf(1);
}

function growthFactors({ species, birthDate, weightKg, adultWeightKg }: Pet, today: Day): Factors {
  const isWeaned = daysBetween(birthDate, today) >= GROWTH_EQUATION_FROM_DAYS;
  if (species === 'dog' && adultWeightKg !== null && isWeaned) {
    return {
      ...UNADJUSTED,
      stage: 'part-grown',
      stageFactor: partGrownFactor(weightKg, adultWeightKg),
    };
  }
  const puppyStage =
    wholeMonthsBetween(birthDate, today) < FASTEST_GROWTH_MONTHS ? 'young-puppy' : 'puppy';
  const stage = species === 'cat' ? 'kitten' : puppyStage;
  return { ...UNADJUSTED, stage, stageFactor: GROWTH_FACTORS[stage] };
}

function adultFactors(
  { species, neutered, activity, bodyScore }: Pet,
  goal: ActiveGoal | null,
): Factors {
  if (goal?.aim === 'lose')
    return { ...UNADJUSTED, stage: 'slimming', stageFactor: SLIMMING_FACTORS[species] };
  const stage = neutered ? 'neutered' : 'intact';
  return {
    stage,
    stageFactor: ADULT_FACTORS[species][stage],
    activityAdjustment: species === 'dog' ? DOG_ACTIVITY_ADJUSTMENTS[activity] : 0,
    // A goal weight has no excess to allow for.
    bodyScoreFactor: goal === null && bodyScore >= OVERWEIGHT_FROM_SCORE ? OVERWEIGHT_FACTOR : 1,
  };
}

/** Null for a pregnant or nursing pet, whose needs vary several times over with her litter. */
export function estimateCalories(pet: Pet, today: Day): CalorieEstimate | null {
  if (isBreeding(pet)) return null;

  const goal = activeGoal(pet, today);
  const factors = isGrowing(pet, today) ? growthFactors(pet, today) : adultFactors(pet, goal);
  const basisKg = goal?.weightKg ?? pet.weightKg;
  const restingKcal = restingKcalOf(basisKg);
  const factor = (factors.stageFactor + factors.activityAdjustment) * factors.bodyScoreFactor;
  return { ...factors, basisKg, restingKcal, kcalPerDay: Math.round(restingKcal * factor) };
}
