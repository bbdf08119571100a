import { foodSchema, keyOfFood, type Food } from '../../food/food';
import type { Product } from '../../food/product';
import { areSameFoods, isAmong, isSameFood } from '../../food/same-food';
import { uniqueBy, uniqueWith } from '../../values/lists';
import { toShown, toStored, type Unit } from '../../values/units';
import { withKnownEnergy } from './entries';
import { MEAL_GRAMS, type Meal, type MealFood } from './meal';
import type { ResolvedPlan } from './portions';

/** Null unless every amount is known: part of a meal must not be logged as the whole. */
function plannedMeal({ portions }: ResolvedPlan): MealFood[] | null {
  const foods: MealFood[] = [];
  for (const { kcalPerKg, gramsPerMeal: grams, ...portion } of portions) {
    if (grams === null || grams > MEAL_GRAMS.max) return null;
    if (grams >= MEAL_GRAMS.min) foods.push({ ...foodSchema.parse(portion), kcalPerKg, grams });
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
  return uniqueWith(
    meals.flatMap((meal) => meal.foods),
    isSameFood,
  );
}

/** A trial's foods come first until they have been logged: retyped differently, one would be a slip. */
export function foodsToOffer(
  { recentFoods, plan }: FeedingHabits,
  trialFoods: Food[],
  saved: Food[],
): Food[] {
  const fed = [...plan.portions, ...recentFoods].map(withKnownEnergy);
  const foods = [...trialFoods.filter((food) => !isAmong(fed, food)), ...fed, ...saved];
  return uniqueBy(foods, keyOfFood);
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
  food: Food,
  habits: FeedingHabits,
  { alone }: { alone: boolean },
): { food: Food; grams: number | null } {
  const { product } = food;
  const isThisFood = (other: Food) => isSameFood(other, food);
  const planned = habits.plan.portions.find(isThisFood);
  const eaten = habits.recentFoods.find(isThisFood);

  const kcalPerKg = planned?.kcalPerKg ?? product.kcalPerKg ?? eaten?.kcalPerKg ?? null;
  const grams =
    planned?.gramsPerMeal ?? eaten?.grams ?? (alone ? wholeMealGrams(product, habits) : null);
  return { food: withKnownEnergy({ ...food, kcalPerKg }), grams };
}
