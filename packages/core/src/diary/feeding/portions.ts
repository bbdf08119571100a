import type { Food } from '../../food/food';
import { estimateKcalPerKg } from '../../food/food-energy';
import { foodName } from '../../food/food-name';
import type { Pet } from '../../pets/pet';
import { addDays } from '../../values/days';
import type { Day } from '../../values/schemas';
import {
  amountOf,
  amountSchema,
  amountWith,
  atOwnEnergy,
  currentMeasure,
  handy,
  measuredIn,
  measureOf,
  quantityOf,
  scaled,
  usualMeasure,
  type Amount,
  type Measure,
} from './amount';
import { estimateCalories, type CalorieEstimate } from './calories';
import { switchDays, switchOf } from './food-switch';
import { totalKcal } from './intake';
import { KCAL_TARGET, type MainFood, type Plan, type PlanFood } from './plan';

export const TREAT_SHARE = 0.1;

interface ResolvedFood extends Food {
  name: string;
  kcalPerKg: number | null;
  energySource: 'owner' | 'label' | 'estimate' | 'unknown';
}

/** Grams are not rounded: halving an already rounded 303 g would give 152 g instead of 151 g. */
export interface Portion extends ResolvedFood {
  perDay: Amount | null;
  perMeal: Amount | null;
}

/** The old and the new food, when the new one gives `newShare` of their calories. */
export interface Mix {
  newShare: number;
  old: Portion;
  next: Portion;
  /** Those of the two that are in the bowl. */
  portions: Portion[];
}

export interface SwitchStep extends Mix {
  firstDay: Day;
  lastDay: Day;
}

/** A switch as it stands today, with today's mix. */
export interface Switching extends Mix {
  startDay: Day;
  /** The first day of the new food alone. */
  endDay: Day;
  /** 0 before the first day. */
  dayNumber: number;
  lengthDays: number;
  /** Today's step has been given further days, which are still to come. */
  isHeld: boolean;
  steps: SwitchStep[];
}

export interface ResolvedPlan {
  choices: Plan;
  estimate: CalorieEstimate | null;
  kcalTarget: number | null;
  treatKcal: number;
  /** Null while a fixed food's calories are unknown. */
  fixedKcal: number | null;
  /** What the fixed foods and treats leave of the target. */
  mainKcal: number | null;
  /** What the main food would come to without the owner's own amount. */
  calculated: Portion | null;
  main: Portion | null;
  fixed: Portion[];
  /** Null from the day after it ends. */
  switching: Switching | null;
  /** Today's foods: the one being switched from, the main food, then the fixed ones. */
  portions: Portion[];
}

interface PlanInputs {
  plan: Plan;
  pet: Pet;
  today: Day;
}

function resolveFood(food: PlanFood, { species }: Pet): ResolvedFood {
  const { product } = food;
  const named = { ...food, name: foodName(product) };
  if (food.kcalPerKg !== null)
    return { ...named, kcalPerKg: food.kcalPerKg, energySource: 'owner' };
  if (product.kcalPerKg !== null) {
    return {
      ...named,
      kcalPerKg: product.kcalPerKg,
      energySource: food.isEnergyEstimated ? 'estimate' : 'label',
    };
  }
  const kcalPerKg = food.acceptsEstimate ? estimateKcalPerKg(product, species) : null;
  return { ...named, kcalPerKg, energySource: kcalPerKg === null ? 'unknown' : 'estimate' };
}

function resolveMeasure(measure: Measure, { product, energySource }: ResolvedFood): Measure {
  const current = currentMeasure(measure, product);
  return energySource === 'owner' ? atOwnEnergy(current, product) : current;
}

function portionOf(food: ResolvedFood, amount: Amount | null, { mealsPerDay }: Pet): Portion {
  if (amount === null) return { ...food, perDay: null, perMeal: null };
  const [quantity, measure] = [quantityOf(amount), resolveMeasure(measureOf(amount), food)];
  return {
    ...food,
    perDay: amountOf(quantity, measure),
    perMeal: amountOf(quantity / mealsPerDay, measure),
  };
}

/** A day of cans or cups is what its rounded meals add up to. */
function inHandyMeals(perDay: Amount | null, { mealsPerDay }: Pet): Amount | null {
  const isCounted = perDay !== null && 'size' in perDay;
  return isCounted ? scaled(handy(scaled(perDay, 1 / mealsPerDay)), mealsPerDay) : perDay;
}

/** The portion of a food that gives `kcal` a day. */
function portionWith(kcal: number | null, food: ResolvedFood, measure: Measure, pet: Pet): Portion {
  const exact =
    kcal === null ? null : amountWith(kcal, resolveMeasure(measure, food), food.kcalPerKg);
  return portionOf(food, inHandyMeals(exact, pet), pet);
}

export function mainMeasure({ amount, measure, product }: MainFood): Measure {
  return currentMeasure(amount ? measureOf(amount) : (measure ?? usualMeasure(product)), product);
}

export function withoutOwnAmount(mainFood: MainFood): MainFood {
  return { ...mainFood, amount: null, measure: mainMeasure(mainFood) };
}

/** The main food served in another measure. An amount of the owner's own is converted, if it can be. */
export function withMeasure(mainFood: MainFood, measure: Measure, main: Portion): MainFood {
  const { amount: own } = mainFood;
  const served = own?.per === 'day' ? main.perDay : main.perMeal;
  if (own === null || served === null) return { ...mainFood, measure };
  const same = measuredIn(resolveMeasure(measure, main), { ...main, amount: served });
  const amount = same && amountSchema.safeParse(handy(amountOf(quantityOf(same), measure))).data;
  return { ...mainFood, measure, amount: amount ? { ...amount, per: own.per } : own };
}

/** Null if any portion's amount or calories are unknown. */
export function dailyKcal(portions: Portion[]): number | null {
  const helpings = portions.flatMap(({ perDay: amount, kcalPerKg }) =>
    amount ? [{ amount, kcalPerKg }] : [],
  );
  return helpings.length === portions.length ? totalKcal(helpings) : null;
}

function calculatedPortion(food: MainFood, kcal: number | null, pet: Pet): Portion {
  return portionWith(kcal, resolveFood(food, pet), mainMeasure(food), pet);
}

function wholePortion(food: MainFood, kcal: number | null, pet: Pet): Portion {
  const { amount } = food;
  if (amount === null) return calculatedPortion(food, kcal, pet);
  const perDay = scaled(amount, amount.per === 'day' ? 1 : pet.mealsPerDay);
  return portionOf(resolveFood(food, pet), perDay, pet);
}

/** A mix goes by calories, whatever the owner's own amount. A cup of unknown size can't, so it is weighed. */
function shareOf(food: MainFood, share: number, kcal: number | null, pet: Pet): Portion {
  if (share === 1) return wholePortion(food, kcal, pet);
  const ownKcal = kcal === null ? null : kcal * share;
  const portion = calculatedPortion(food, ownKcal, pet);
  return portion.perDay ? portion : portionWith(ownKcal, portion, 'weight', pet);
}

export function canBeMixed(food: MainFood, pet: Pet): boolean {
  return shareOf(food, 0.5, KCAL_TARGET.min, pet).perDay !== null;
}

function resolveSwitch(inputs: PlanInputs, kcal: number | null): Switching | null {
  const { plan, pet, today } = inputs;
  const { mainFood, heldDays } = plan;
  const foodSwitch = switchOf(plan);
  if (foodSwitch === null || mainFood === null) return null;
  const days = switchDays(foodSwitch, heldDays);
  const endDay = days.at(-1)?.day;
  if (endDay === undefined || today > endDay) return null;

  const { from, startDay, lengthDays } = foodSwitch;
  const mixOf = (newShare: number): Mix => {
    const old = shareOf(from, 1 - newShare, kcal, pet);
    const next = shareOf(mainFood, newShare, kcal, pet);
    return {
      newShare,
      old,
      next,
      portions: [...(newShare < 1 ? [old] : []), ...(newShare > 0 ? [next] : [])],
    };
  };
  const steps: SwitchStep[] = [];
  for (const { day, newShare } of days) {
    const step = steps.at(-1);
    if (step?.newShare === newShare) step.lastDay = day;
    else steps.push({ ...mixOf(newShare), firstDay: day, lastDay: day });
  }
  const { dayNumber = 0, newShare = 0 } = days.find(({ day }) => day === today) ?? {};
  const isHeld = newShare > 0 && newShare < 1 && heldDays.includes(addDays(today, 1));
  return { ...mixOf(newShare), startDay, endDay, dayNumber, lengthDays, isHeld, steps };
}

export function resolvePlan(inputs: PlanInputs): ResolvedPlan {
  const { plan, pet, today } = inputs;
  const estimate = estimateCalories(pet, today);
  const kcalTarget = plan.kcalTarget ?? estimate?.kcalPerDay ?? null;
  const treatKcal = plan.treats && kcalTarget !== null ? kcalTarget * TREAT_SHARE : 0;

  const fixed = plan.fixedFoods.map((food) => portionOf(resolveFood(food, pet), food.perDay, pet));
  const fixedKcal = dailyKcal(fixed);
  const mainKcal =
    kcalTarget === null || fixedKcal === null
      ? null
      : Math.max(0, kcalTarget - treatKcal - fixedKcal);
  const { mainFood } = plan;
  const switching = resolveSwitch(inputs, mainKcal);
  const main = switching?.next ?? (mainFood && wholePortion(mainFood, mainKcal, pet));

  return {
    choices: plan,
    estimate,
    kcalTarget,
    treatKcal,
    fixedKcal,
    mainKcal,
    calculated: mainFood && calculatedPortion(mainFood, mainKcal, pet),
    main,
    fixed,
    switching,
    portions: [...(switching?.portions ?? (main ? [main] : [])), ...fixed],
  };
}

/** Today's foods, and the new food of a switch that hasn't begun. */
export function plannedFoods({ portions, switching }: ResolvedPlan): Portion[] {
  return switching?.newShare === 0 ? [...portions, switching.next] : portions;
}

const ON_TARGET_WITHIN = 0.05;

/** How far the amounts and treats run over (+) or under (−) the target. Null when close or unknown. */
export function kcalOffTarget({ portions, treatKcal, kcalTarget }: ResolvedPlan): number | null {
  const foodKcal = dailyKcal(portions);
  if (portions.length === 0 || foodKcal === null || kcalTarget === null) return null;
  const gap = foodKcal + treatKcal - kcalTarget;
  return Math.abs(gap) > kcalTarget * ON_TARGET_WITHIN ? gap : null;
}
