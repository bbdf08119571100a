import { mealKcal, type Intake } from '@pfs/core/diary/feeding/intake';
import type { Meal, MealFood, Reaction } from '@pfs/core/diary/feeding/meal';
import { servingGramsOf, type Portion } from '@pfs/core/diary/feeding/portions';
import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import type { Formats } from './formats';
import { countOf } from './grammar';

export const JOURNAL_DISCLAIMER =
  'Journal notes don’t diagnose an allergy or prove that a food caused a reaction.';

export const REACTION_NAMES: Record<Reaction['kind'], string> = {
  vomiting: 'Vomiting',
  diarrhoea: 'Diarrhoea',
  itching: 'Itching',
  refused: 'Refused',
  other: 'Other',
};

export const SEVERITY_NAMES: Record<Reaction['severity'], string> = {
  1: 'mild',
  2: 'moderate',
  3: 'severe',
};

export function reactionText({ kind, severity }: Reaction): string {
  return `${REACTION_NAMES[kind]} · ${SEVERITY_NAMES[severity]}`;
}

export function kcalText(kcal: number): string {
  return `${Math.round(kcal)} kcal`;
}

export function kcalPerKgText(kcalPerKg: number): string {
  return `${kcalText(kcalPerKg)}/kg`;
}

export function uncountedText(meals: number): string {
  return `${countOf(meals, 'meal')} not counted`;
}

/** Unknown calories are never shown as 0. */
export function intakeText({ kcal, uncountedMeals }: Intake): string {
  if (uncountedMeals === 0) return kcalText(kcal);
  return kcal === 0
    ? uncountedText(uncountedMeals)
    : `${kcalText(kcal)} + ${uncountedText(uncountedMeals)}`;
}

export function mealKcalText(meal: Pick<Meal, 'foods'>): string {
  const kcal = mealKcal(meal);
  if (kcal !== null) return kcalText(kcal);
  return meal.foods.some(({ kcalPerKg }) => kcalPerKg !== null) ? 'partly counted' : 'not counted';
}

export function foodNamesText(foods: Food[]): string {
  return foods.map(({ product }) => foodName(product)).join(' + ') || 'No food';
}

export function amountsText(foods: Pick<MealFood, 'grams'>[], formats: Formats): string {
  return foods.map(({ grams }) => formats.food(grams)).join(' + ');
}

const SERVING_PLURALS = {
  cup: 'cups',
  can: 'cans',
  pouch: 'pouches',
  tray: 'trays',
  piece: 'pieces',
};

/** An amount in the label's own cups, cans or pouches. Null if it names none. */
export function servingsText(
  { product, kcalPerKg }: Portion,
  grams: number,
  formats: Formats,
): string | null {
  const servingGrams = servingGramsOf(product, kcalPerKg);
  const [serving] = product.servings;
  if (!serving || servingGrams === null) return null;
  const servings = grams / servingGrams;
  const count = formats.number(servings, servings < 1 ? 2 : 1);
  return `about ${count} ${count === '1' ? serving.unit : SERVING_PLURALS[serving.unit]}`;
}
