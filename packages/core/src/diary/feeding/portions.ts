import type { Food } from '../../food/food';
import { estimateKcalPerKg } from '../../food/food-energy';
import { foodName } from '../../food/food-name';
import type { Product } from '../../food/product';
import type { Pet } from '../../pets/pet';
import type { Day } from '../../values/schemas';
import { estimateCalories, type CalorieEstimate } from './calories';
import { totalKcal } from './intake';
import type { MainFood, Plan, PlanFood } from './plan';

export const TREAT_SHARE = 0.1;

interface ResolvedFood extends Food {
  name: string;
  kcalPerKg: number | null;
  energySource: 'owner' | 'label' | 'estimate' | 'unknown';
}

/** Grams are not rounded: halving an already rounded 303 g would give 152 g instead of 151 g. */
export interface Portion extends ResolvedFood {
  gramsPerDay: number | null;
  gramsPerMeal: number | null;
}

export interface ResolvedPlan {
  choices: Plan;
  estimate: CalorieEstimate | null;
  kcalTarget: number | null;
  treatKcal: number;
  /** Null while a fixed food's calories are unknown. */
  fixedKcal: number | null;
  /** What the main food would come to without the owner's own amount. */
  calculatedGramsPerDay: number | null;
  main: Portion | null;
  fixed: Portion[];
  /** The main food, then the fixed ones. */
  portions: Portion[];
}

interface PlanInputs {
  plan: Plan;
  pet: Pet;
  today: Day;
}

function resolveFood(food: PlanFood, inputs: PlanInputs): ResolvedFood {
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
  const kcalPerKg = food.acceptsEstimate ? estimateKcalPerKg(product, inputs.pet.species) : null;
  return { ...named, kcalPerKg, energySource: kcalPerKg === null ? 'unknown' : 'estimate' };
}

function portionOf(food: ResolvedFood, gramsPerDay: number | null, { mealsPerDay }: Pet): Portion {
  return {
    ...food,
    gramsPerDay,
    gramsPerMeal: gramsPerDay === null ? null : gramsPerDay / mealsPerDay,
  };
}

function ownGramsPerDay({ amount }: MainFood, { mealsPerDay }: Pet): number | null {
  if (amount === null) return null;
  return amount.per === 'day' ? amount.grams : amount.grams * mealsPerDay;
}

/** Null if any portion's amount or calories are unknown. */
export function dailyKcal(portions: Portion[]): number | null {
  return totalKcal(
    portions.map(({ gramsPerDay, kcalPerKg }) => ({ grams: gramsPerDay, kcalPerKg })),
  );
}

function resolveMain(inputs: PlanInputs, kcalLeft: number | null) {
  const { mainFood } = inputs.plan;
  if (mainFood === null) return { main: null, calculatedGramsPerDay: null };

  const food = resolveFood(mainFood, inputs);
  const calculatedGramsPerDay =
    kcalLeft === null || food.kcalPerKg === null ? null : (kcalLeft / food.kcalPerKg) * 1000;
  const gramsPerDay = ownGramsPerDay(mainFood, inputs.pet) ?? calculatedGramsPerDay;
  return { main: portionOf(food, gramsPerDay, inputs.pet), calculatedGramsPerDay };
}

export function resolvePlan(inputs: PlanInputs): ResolvedPlan {
  const { plan, pet, today } = inputs;
  const estimate = estimateCalories(pet, today);
  const kcalTarget = plan.kcalTarget ?? estimate?.kcalPerDay ?? null;
  const treatKcal = plan.treats && kcalTarget !== null ? kcalTarget * TREAT_SHARE : 0;

  const fixed = plan.fixedFoods.map((food) =>
    portionOf(resolveFood(food, inputs), food.servingsPerDay * food.servingGrams, pet),
  );
  const fixedKcal = dailyKcal(fixed);
  const kcalLeft =
    kcalTarget === null || fixedKcal === null
      ? null
      : Math.max(0, kcalTarget - treatKcal - fixedKcal);
  const { main, calculatedGramsPerDay } = resolveMain(inputs, kcalLeft);

  return {
    choices: plan,
    estimate,
    kcalTarget,
    treatKcal,
    fixedKcal,
    calculatedGramsPerDay,
    main,
    fixed,
    portions: main ? [main, ...fixed] : fixed,
  };
}

/** The weight of the label's cup, can or pouch. */
export function servingGramsOf(product: Product, kcalPerKg: number | null): number | null {
  const density = product.kcalPerKg ?? kcalPerKg;
  const [{ grams = null, kcal = null } = {}] = product.servings;
  return grams ?? (kcal !== null && density !== null ? (kcal / density) * 1000 : null);
}

const ON_TARGET_WITHIN = 0.05;

/** How far the amounts and treats run over (+) or under (−) the target. Null when close or unknown. */
export function kcalOffTarget({ portions, treatKcal, kcalTarget }: ResolvedPlan): number | null {
  const foodKcal = dailyKcal(portions);
  if (portions.length === 0 || foodKcal === null || kcalTarget === null) return null;
  const gap = foodKcal + treatKcal - kcalTarget;
  return Math.abs(gap) > kcalTarget * ON_TARGET_WITHIN ? gap : null;
}
