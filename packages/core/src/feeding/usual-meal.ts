import { foodName } from '../food/food-name';
import type { Product } from '../food/product';
import { MEAL_GRAMS, type Meal, type MealFood } from './meal';
import type { ResolvedPlan } from './portions';

export type FoodCopy = Omit<MealFood, 'grams'>;
type NamedFood = Pick<MealFood, 'name' | 'scanId'>;

export function copyOfFood(
  product: Product,
  scanId: string | null,
  kcalPerKg = product.kcalPerKg,
): FoodCopy {
  const ingredients = [...product.ingredients, ...product.alsoListed];
  return { name: foodName(product), scanId, kcalPerKg, ingredients };
}

export function isSameFood(first: NamedFood, second: NamedFood): boolean {
  if (first.scanId !== null || second.scanId !== null) return first.scanId === second.scanId;
  return first.name.toLowerCase() === second.name.toLowerCase();
}

export function areSameFoods(first: NamedFood[], second: NamedFood[]): boolean {
  const isIn = (foods: NamedFood[]) => (food: NamedFood) =>
    foods.some((other) => isSameFood(food, other));
  return first.every(isIn(second)) && second.every(isIn(first));
}

/** Null unless every amount is known: part of a meal must not be logged as the whole. */
function plannedMeal({ portions }: ResolvedPlan): MealFood[] | null {
  const foods: MealFood[] = [];
  for (const { product, scanId, kcalPerKg, gramsPerMeal } of portions) {
    if (gramsPerMeal === null || gramsPerMeal > MEAL_GRAMS.max) return null;
    const grams = Math.round(gramsPerMeal);
    if (grams >= MEAL_GRAMS.min) foods.push({ ...copyOfFood(product, scanId, kcalPerKg), grams });
  }
  return foods.length > 0 ? foods : null;
}

/** What one tap logs: the plan's portions, or else the last meal again. */
export function usualMeal(plan: ResolvedPlan, lastMeal: Meal | null): MealFood[] | null {
  return plannedMeal(plan) ?? lastMeal?.foods ?? null;
}
