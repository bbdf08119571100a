import { ADULT_FROM_MONTHS, isBreeding } from '../../pets/life-stage';
import type { Pet } from '../../pets/pet';
import { wholeMonthsBetween } from '../../values/days';
import type { Day } from '../../values/schemas';

export type EnergyStage = 'young-puppy' | 'puppy' | 'kitten' | 'neutered' | 'intact';

/** `kcalPerDay` = resting × (stage + activity) × body score, rounded. */
export interface CalorieEstimate {
  restingKcal: number;
  stage: EnergyStage;
  stageFactor: number;
  activityAdjustment: number;
  bodyScoreFactor: number;
  kcalPerDay: number;
}

type Factors = Omit<CalorieEstimate, 'restingKcal' | 'kcalPerDay'>;

const FASTEST_GROWTH_MONTHS = 4;
const OVERWEIGHT_FROM_SCORE = 7;
const OVERWEIGHT_FACTOR = 0.8;
const ADULT_FACTORS = { dog: { neutered: 1.6, intact: 1.8 }, cat: { neutered: 1.2, intact: 1.4 } };
const GROWTH_FACTORS = { 'young-puppy': 3, puppy: 2, kitten: 2.5 };
const DOG_ACTIVITY_ADJUSTMENTS = { low: -0.2, normal: 0, high: 0.4 };

export function restingKcalOf(weightKg: number): number {
  return 70 * weightKg ** 0.75;
}

function growthFactors({ species }: Pet, ageMonths: number): Factors {
  const puppyStage = ageMonths < FASTEST_GROWTH_MONTHS ? 'young-puppy' : 'puppy';
  const stage = species === 'cat' ? 'kitten' : puppyStage;
  return { stage, stageFactor: GROWTH_FACTORS[stage], activityAdjustment: 0, bodyScoreFactor: 1 };
}

function adultFactors({ species, neutered, activity, bodyScore }: Pet): Factors {
  const stage = neutered ? 'neutered' : 'intact';
  return {
    stage,
    stageFactor: ADULT_FACTORS[species][stage],
    activityAdjustment: species === 'dog' ? DOG_ACTIVITY_ADJUSTMENTS[activity] : 0,
    bodyScoreFactor: bodyScore >= OVERWEIGHT_FROM_SCORE ? OVERWEIGHT_FACTOR : 1,
  };
}

/** Null for a pregnant or nursing pet, whose needs vary several times over with her litter. */
export function estimateCalories(pet: Pet, today: Day): CalorieEstimate | null {
  if (isBreeding(pet)) return null;

  const ageMonths = wholeMonthsBetween(pet.birthDate, today);
  const factors = ageMonths < ADULT_FROM_MONTHS ? growthFactors(pet, ageMonths) : adultFactors(pet);
  const restingKcal = restingKcalOf(pet.weightKg);
  const factor = (factors.stageFactor + factors.activityAdjustment) * factors.bodyScoreFactor;
  return { ...factors, restingKcal, kcalPerDay: Math.round(restingKcal * factor) };
}
