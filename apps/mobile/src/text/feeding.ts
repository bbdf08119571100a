import type { Helping } from '@pfs/core/diary/feeding/amount';
import { knownKcal, totalKcal, type Intake } from '@pfs/core/diary/feeding/intake';
import { wasRefused, type Meal, type Reaction } from '@pfs/core/diary/feeding/meal';
import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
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

export function foodsKcalText(foods: readonly Helping[]): string {
  const kcal = totalKcal(foods);
  if (kcal !== null) return kcalText(kcal);
  return knownKcal(foods) > 0 ? 'partly counted' : 'not counted';
}

export const EATEN_SHARES = [
  { value: 1, label: 'Ate all' },
  { value: 0.5, label: 'Ate half' },
  { value: 0.25, label: 'Ate a little' },
  { value: 0, label: REACTION_NAMES.refused },
];

/** Null for a meal that was finished, and for a refused one, whose reaction says so. */
export function partEatenText(meal: Pick<Meal, 'eatenShare' | 'reaction'>): string | null {
  const { eatenShare } = meal;
  if (eatenShare === 1 || wasRefused(meal)) return null;
  const named = EATEN_SHARES.find(({ value }) => value === eatenShare);
  return named?.label ?? `Ate ${Math.round(eatenShare * 100)}%`;
}

export function foodNamesText(foods: Food[]): string {
  return foods.map(({ product }) => foodName(product)).join(' + ') || 'No food';
}
