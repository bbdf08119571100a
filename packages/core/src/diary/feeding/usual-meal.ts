import { foodName } from '../../food/food-name';
import type { Product } from '../../food/product';
import { toShown, toStored, type Unit } from '../../values/units';
import { chosenFoodOf, type ChosenFood } from './entries';
import { MEAL_GRAMS, type Meal, type MealFood } from './meal';
import type { ResolvedPlan } from './portions';

type FoodCopy = Omit<MealFood, 'grams'>;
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
  for (const { product, scanId, kcalPerKg, gramsPerMeal: grams } of portions) {
    if (grams === null || grams > MEAL_GRAMS.max) return null;
    if (grams >= MEAL_GRAMS.min) foods.push({ ...copyOfFood(product, scanId, kcalPerKg), grams });
  }
  return foods.length > 0 ? foods : null;
}

/** What one tap logs: the plan's portions, or else the last meal again, unless the plan has other foods. */
export function usualMeal(plan: ResolvedPlan, lastMeal: Meal | null): MealFood[] | null {
  const isRepeatable =
    lastMeal !== null &&
    (plan.portions.length === 0 || areSameFoods(plan.portions, lastMeal.foods));
  return plannedMeal(plan) ?? (isRepeatable ? lastMeal.foods : null);
}

/** Rounds as the owner's unit is shown: whole grams would turn a planned 1 oz into 0.99 oz. */
export function weighedOut(foods: MealFood[], unit: Unit): MealFood[] {
  return foods.map((food) => ({
    ...food,
    grams: Math.min(MEAL_GRAMS.max, toStored(toShown(food.grams, unit), unit)),
  }));
}

export interface FeedingHabits {
  plan: ResolvedPlan;
  mealsPerDay: number;
  lastMeal: Meal | null;
  recentFoods: MealFood[];
}

/** What a new entry opens with: the usual foods, in the amounts last logged if it was of those. */
export function startingFoods({ plan, lastMeal }: FeedingHabits): MealFood[] {
  const usual = usualMeal(plan, lastMeal) ?? [];
  if (!lastMeal || !areSameFoods(usual, lastMeal.foods)) return usual;
  return usual.map((food) => ({
    ...food,
    grams: lastMeal.foods.find((last) => isSameFood(last, food))?.grams ?? food.grams,
  }));
}

/** Each food once, as it was last eaten. Takes meals newest first. */
export function distinctFoods(meals: Meal[]): MealFood[] {
  const foods = meals.flatMap((meal) => meal.foods);
  return foods.filter(
    (food, index) => foods.findIndex((other) => isSameFood(other, food)) === index,
  );
}

/** A trial's foods come first until they have been logged: retyped differently, one would be a slip. */
export function familiarFoods(
  { recentFoods }: FeedingHabits,
  trialFoods: Omit<FoodCopy, 'kcalPerKg'>[],
): ChosenFood[] {
  const notYetEaten = trialFoods
    .filter((food) => !recentFoods.some((eaten) => isSameFood(eaten, food)))
    .map((food) => ({ ...food, kcalPerKg: null }));
  return [...notYetEaten, ...recentFoods].map(chosenFoodOf);
}

function wholeMealGrams(
  { kcalPerKg, completeness }: Product,
  { plan, mealsPerDay }: FeedingHabits,
): number | null {
  if (kcalPerKg === null || plan.kcalTarget === null || completeness === 'complementary')
    return null;
  return ((plan.kcalTarget - plan.treatKcal) / mealsPerDay / kcalPerKg) * 1000;
}

/**
 * Fills in what the owner has already said about a food, in the plan or the journal. A new food is
 * given a whole meal's calories if it is `alone` in the bowl.
 */
export function suggestServing(
  { scanId, product }: ChosenFood,
  habits: FeedingHabits,
  { alone }: { alone: boolean },
): { food: ChosenFood; grams: number | null } {
  const isThisFood = (food: NamedFood) => isSameFood(food, { scanId, name: foodName(product) });
  const planned = habits.plan.portions.find(isThisFood);
  const eaten = habits.recentFoods.find(isThisFood);

  const kcalPerKg = planned?.kcalPerKg ?? product.kcalPerKg ?? eaten?.kcalPerKg ?? null;
  const grams =
    planned?.gramsPerMeal ?? eaten?.grams ?? (alone ? wholeMealGrams(product, habits) : null);
  return { food: { scanId, product: { ...product, kcalPerKg } }, grams };
}
