import { amountOf, kcalOf, type Amount } from '@pfs/core/diary/feeding/amount';
import type { CalorieEstimate, EnergyStage } from '@pfs/core/diary/feeding/calories';
import type { MainFood } from '@pfs/core/diary/feeding/plan';
import { TREAT_SHARE, type Portion, type ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import type { Pet } from '@pfs/core/pets/pet';
import { amountText, SIZE_PLURALS } from '../../text/amounts';
import { kcalText } from '../../text/feeding';
import type { Formats } from '../../text/formats';
import { capitalised, countOf } from '../../text/grammar';

export const WHICH_SIZE = 'Which size do you serve?';

export const TREAT_PERCENT = `${TREAT_SHARE * 100}%`;

export function amountLabel(
  per: 'day' | 'meal',
  amount: Amount | null,
  { unitSystem }: Formats,
): string {
  if (amount && 'size' in amount)
    return `${capitalised(SIZE_PLURALS[amount.size.unit])} per ${per}`;
  return `${unitSystem === 'us' ? 'Ounces' : 'Grams'} per ${per}`;
}

export function ownAmountText(amount: NonNullable<MainFood['amount']>, formats: Formats): string {
  return `${amountText(amount, formats)} a ${amount.per}`;
}

const STAGE_NAMES: Record<EnergyStage, (pet: Pet) => string> = {
  'young-puppy': () => 'A puppy under 4 months',
  puppy: () => 'A puppy of 4 to 12 months',
  'part-grown': ({ weightKg, adultWeightKg }) =>
    `A puppy at ${Math.round((weightKg / (adultWeightKg ?? weightKg)) * 100)}% of its adult weight`,
  kitten: () => 'A kitten under 12 months',
  neutered: ({ species }) => `A neutered adult ${species}`,
  intact: ({ species }) => `An intact adult ${species}`,
  slimming: ({ species }) => `A ${species} that is losing weight`,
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
      what: estimate.basisKg === pet.weightKg ? 'At rest' : 'At rest, at the goal weight',
      sum: `70 × ${number(estimate.basisKg, 2)} kg to the power ¾ = ${number(restingKcal, 1)} kcal`,
    },
    { what: STAGE_NAMES[stage](pet), sum: `Factor ${number(stageFactor, 3)}` },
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
  const product = [number(restingKcal, 1), ...factors.map((value) => number(value, 3))].join(' × ');
  return [...steps, { what: 'Estimate for a day', sum: `${product} = ${kcalText(kcalPerDay)}` }];
}

/** The calories that the day is divided by, and the exact amount that this gives. */
function division(kcal: number, { perMeal, kcalPerKg }: Portion, { number }: Formats) {
  if (perMeal === null) return null;
  if (!('size' in perMeal)) {
    if (kcalPerKg === null) return null;
    return { by: `${number(kcalPerKg)} kcal/kg`, day: `${number((kcal / kcalPerKg) * 1000, 1)} g` };
  }
  const { unit } = perMeal.size;
  const each = kcalOf({ amount: amountOf(1, perMeal.size), kcalPerKg });
  if (each === null) return null;
  return {
    by: `${number(each, 1)} kcal a ${unit}`,
    day: `${number(kcal / each, 2)} ${SIZE_PLURALS[unit]}`,
  };
}

function portionSteps(plan: ResolvedPlan, { mealsPerDay }: Pet, formats: Formats): Step[] {
  const { kcalTarget, treatKcal, fixedKcal, mainKcal, calculated } = plan;
  if (fixedKcal === null || mainKcal === null || !calculated?.perMeal) return [];
  const divided = division(mainKcal, calculated, formats);
  if (divided === null) return [];

  const { number } = formats;
  const kcalLeft = `${number(mainKcal, 1)} kcal`;
  const meal = `${'size' in calculated.perMeal ? '≈' : '='} ${amountText(calculated.perMeal, formats)}`;
  const food = plan.switching ? 'New food alone,' : 'Food';
  const setAside = [
    treatKcal > 0 ? ` − ${number(treatKcal, 1)} in treats` : '',
    fixedKcal > 0 ? ` − ${number(fixedKcal, 1)} in fixed foods` : '',
  ].join('');
  return [
    ...(setAside
      ? [{ what: 'Left for the main food', sum: `${kcalTarget}${setAside} leaves ${kcalLeft}` }]
      : []),
    {
      what: `${food} for a day`,
      sum: `${kcalLeft} ÷ ${divided.by} = ${divided.day}`,
    },
    {
      what: `${food} for a meal`,
      sum: `${divided.day} ÷ ${countOf(mealsPerDay, 'meal')} ${meal}`,
    },
  ];
}

function mixSteps({ switching, mainKcal }: ResolvedPlan, formats: Formats): Step[] {
  if (switching === null || mainKcal === null || switching.portions.length < 2) return [];
  return switching.portions.flatMap((portion, index) => {
    const share = index > 0 ? switching.newShare : 1 - switching.newShare;
    const divided = division(mainKcal * share, portion, formats);
    if (divided === null) return [];
    return {
      what: `${portion.name}, in today’s mix`,
      sum: `${share * 100}% of ${kcalText(mainKcal)} ÷ ${divided.by} = ${divided.day}`,
    };
  });
}

export function estimateSteps(plan: ResolvedPlan, pet: Pet, formats: Formats): Step[] {
  const ownTarget = plan.choices.kcalTarget;
  return [
    ...(plan.estimate ? calorieSteps(plan.estimate, pet, formats) : []),
    ...(ownTarget === null
      ? []
      : [{ what: 'Your own target, used below', sum: kcalText(ownTarget) }]),
    ...portionSteps(plan, pet, formats),
    ...mixSteps(plan, formats),
  ];
}
