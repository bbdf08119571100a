import type { CalorieEstimate, EnergyStage } from '@pfs/core/diary/feeding/calories';
import { TREAT_SHARE, type ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import type { Pet } from '@pfs/core/pets/pet';
import { kcalText } from '../../text/feeding';
import type { Formats } from '../../text/formats';
import { countOf } from '../../text/grammar';

export const TREAT_PERCENT = `${TREAT_SHARE * 100}%`;

export function amountLabel(per: 'day' | 'meal', { unitSystem }: Formats): string {
  return `${unitSystem === 'us' ? 'Ounces' : 'Grams'} per ${per}`;
}

const STAGE_NAMES: Record<EnergyStage, (species: string) => string> = {
  'young-puppy': () => 'A puppy under 4 months',
  puppy: () => 'A puppy of 4 to 12 months',
  kitten: () => 'A kitten under 12 months',
  neutered: (species) => `A neutered adult ${species}`,
  intact: (species) => `An intact adult ${species}`,
};

interface Step {
  what: string;
  sum: string;
}

function calorieSteps(estimate: CalorieEstimate, pet: Pet, { number }: Formats): Step[] {
  const { restingKcal, stage, stageFactor, activityAdjustment, bodyScoreFactor, kcalPerDay } =
    estimate;
  const factors = [stageFactor + activityAdjustment];
  const steps = [
    {
      what: 'At rest',
      sum: `70 × ${number(pet.weightKg, 2)} kg to the power ¾ = ${number(restingKcal, 1)} kcal`,
    },
    { what: STAGE_NAMES[stage](pet.species), sum: `Factor ${number(stageFactor, 1)}` },
  ];
  if (activityAdjustment !== 0) {
    const sign = activityAdjustment > 0 ? '+' : '−';
    steps.push({
      what: `Activity is ${pet.activity}`,
      sum: `Factor ${sign} ${number(Math.abs(activityAdjustment), 1)}`,
    });
  }
  if (bodyScoreFactor !== 1) {
    factors.push(bodyScoreFactor);
    steps.push({
      what: `Body score ${pet.bodyScore} of 9`,
      sum: `× ${number(bodyScoreFactor, 1)}`,
    });
  }
  const product = [restingKcal, ...factors].map((value) => number(value, 1)).join(' × ');
  return [...steps, { what: 'Estimate for a day', sum: `${product} = ${kcalText(kcalPerDay)}` }];
}

function portionSteps(plan: ResolvedPlan, { mealsPerDay }: Pet, { number, food }: Formats): Step[] {
  const { kcalTarget, treatKcal, fixedKcal, calculatedGramsPerDay: grams, main } = plan;
  if (kcalTarget === null || fixedKcal === null || grams === null || !main?.kcalPerKg) return [];

  const kcalLeft = `${number((grams * main.kcalPerKg) / 1000, 1)} kcal`;
  const setAside = [
    treatKcal > 0 ? ` − ${number(treatKcal, 1)} in treats` : '',
    fixedKcal > 0 ? ` − ${number(fixedKcal, 1)} in fixed foods` : '',
  ].join('');
  return [
    ...(setAside
      ? [{ what: 'Left for the main food', sum: `${kcalTarget}${setAside} leaves ${kcalLeft}` }]
      : []),
    {
      what: 'Food for a day',
      sum: `${kcalLeft} ÷ ${number(main.kcalPerKg)} kcal/kg = ${number(grams, 1)} g`,
    },
    {
      what: 'Food for a meal',
      sum: `${number(grams, 1)} g ÷ ${countOf(mealsPerDay, 'meal')} = ${food(grams / mealsPerDay)}`,
    },
  ];
}

export function estimateSteps(plan: ResolvedPlan, pet: Pet, formats: Formats): Step[] {
  const ownTarget = plan.choices.kcalTarget;
  return [
    ...(plan.estimate ? calorieSteps(plan.estimate, pet, formats) : []),
    ...(ownTarget === null
      ? []
      : [{ what: 'Your own target, used below', sum: kcalText(ownTarget) }]),
    ...portionSteps(plan, pet, formats),
  ];
}
