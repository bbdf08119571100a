import { foodSchema, keyOfFood, type Food } from '../../food/food';
import type { Product } from '../../food/product';
import { areSameFoods, isAmong, isSameFood } from '../../food/same-food';
import type { Pet } from '../../pets/pet';
import { uniqueBy, uniqueWith } from '../../values/lists';
import { toShown, toStored, type Unit } from '../../values/units';
import {
  amountOf,
  amountWith,
  COUNT,
  currentMeasure,
  handy,
  MEAL_GRAMS,
  measureOf,
  quantityOf,
  usualMeasure,
  type Amount,
} from './amount';
import { withKnownEnergy } from './entries';
import { isProperMeal } from './intake';
import type { Meal, MealFood } from './meal';
import type { ResolvedPlan } from './portions';

/** Null unless every amount is known: part of a meal must not be logged as the whole. */
function plannedMeal({ portions }: ResolvedPlan): MealFood[] | null {
  const foods: MealFood[] = [];
  for (const { kcalPerKg, perMeal: amount, ...portion } of portions) {
    if (amount === null) return null;
    const { min, max } = 'size' in amount ? COUNT : MEAL_GRAMS;
    if (quantityOf(amount) > max) return null;
    if (quantityOf(amount) >= min)
      foods.push({ ...foodSchema.parse(portion), amount, kcalPerKg, usualKcalPerKg: null });
  }
  return foods.length > 0 ? foods : null;
}

/** Foods that come back within this many meals have become the habit. */
const HABIT_WITHIN_MEALS = 2;

/**
 * The last meal of what the pet is in the habit of eating, which no treat, refused meal or one-off
 * changes. Takes meals newest first.
 */
export function habitualMeal<Logged extends Meal>(meals: Logged[], pet: Pet): Logged | null {
  const proper = meals.filter((meal) => isProperMeal(meal, pet));
  const repeatedWithin = (reach: number) =>
    proper.find(({ foods }, index) =>
      proper
        .slice(index + 1, index + 1 + reach)
        .some((earlier) => areSameFoods(foods, earlier.foods)),
    );
  const habit = repeatedWithin(HABIT_WITHIN_MEALS) ?? repeatedWithin(Infinity) ?? proper.at(-1);
  return proper.find(({ foods }) => habit && areSameFoods(foods, habit.foods)) ?? null;
}

/** Served again, a food has its label's newest calories, and none that were for one meal only. */
export function servedAgain(food: MealFood): MealFood {
  const { scanId, product, amount, usualKcalPerKg, kcalPerKg } = food;
  return {
    ...food,
    amount: amountOf(quantityOf(amount), currentMeasure(measureOf(amount), product)),
    kcalPerKg: (scanId === null ? null : product.kcalPerKg) ?? usualKcalPerKg ?? kcalPerKg,
    usualKcalPerKg: null,
  };
}

/** What one tap logs: the plan's portions, or else the habit, unless the plan has other foods. */
export function usualMeal(plan: ResolvedPlan, habit: MealFood[]): MealFood[] | null {
  const isRepeatable =
    habit.length > 0 && (plan.portions.length === 0 || areSameFoods(plan.portions, habit));
  return plannedMeal(plan) ?? (isRepeatable ? habit : null);
}

/** Rounds as the owner's unit is shown: whole grams would turn a planned 1 oz into 0.99 oz. */
export function weighedOut(foods: MealFood[], unit: Unit): MealFood[] {
  return foods.map((food) => {
    if ('size' in food.amount) return food;
    const grams = Math.min(MEAL_GRAMS.max, toStored(toShown(food.amount.grams, unit), unit));
    return { ...food, amount: { grams } };
  });
}

export interface FeedingHabits {
  plan: ResolvedPlan;
  mealsPerDay: number;
  /** The foods of the habitual meal, if there is one. */
  habit: MealFood[];
  recentFoods: MealFood[];
}

/** What a new entry opens with: the usual foods, in the amounts last logged if they are the habit. */
export function startingFoods({ plan, habit }: FeedingHabits): MealFood[] {
  const usual = usualMeal(plan, habit) ?? [];
  if (plan.switching || !areSameFoods(usual, habit)) return usual;
  return usual.map((food) => ({
    ...food,
    amount: habit.find((last) => isSameFood(last, food))?.amount ?? food.amount,
  }));
}

/** Each food once, as it was last served. Takes meals newest first. */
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

function firstAmount(
  product: Product,
  { plan, mealsPerDay }: FeedingHabits,
  alone: boolean,
): Amount | null {
  const measure = usualMeasure(product);
  const isTreat =
    product.completeness === 'complementary' || (measure !== 'weight' && measure.unit === 'piece');
  const wholeMeal =
    alone && plan.kcalTarget !== null && !isTreat
      ? amountWith((plan.kcalTarget - plan.treatKcal) / mealsPerDay, measure, product.kcalPerKg)
      : null;
  if (wholeMeal) return handy(wholeMeal);
  return measure === 'weight' ? null : amountOf(1, measure);
}

/**
 * Fills in what the owner has already said about a food, in the plan or the journal. A new food is
 * given a whole meal's calories if it is `alone` in the bowl.
 */
export function suggestServing(
  food: Food,
  habits: FeedingHabits,
  { alone }: { alone: boolean },
): { food: Food; amount: Amount | null } {
  const { product } = food;
  const isThisFood = (other: Food) => isSameFood(other, food);
  const planned = habits.plan.portions.find(isThisFood);
  const eaten = habits.recentFoods.find(isThisFood);

  const kcalPerKg = planned?.kcalPerKg ?? product.kcalPerKg ?? eaten?.kcalPerKg ?? null;
  const amount = planned?.perMeal ?? eaten?.amount ?? firstAmount(product, habits, alone);
  return { food: withKnownEnergy({ ...food, kcalPerKg }), amount };
}
