import {
  intakeOf,
  mealsByDay,
  SAME_FEED_MS,
  spanOfDays,
  type Intake,
  type MealDay,
} from '@pfs/core/diary/feeding/intake';
import type { Meal, MealFood } from '@pfs/core/diary/feeding/meal';
import type { ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import {
  copyOfFood,
  distinctFoods,
  usualMeal,
  type FeedingHabits,
} from '@pfs/core/diary/feeding/usual-meal';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import type { Records } from '../household-data';
import { loadCurrentLabels } from './current-labels';
import { loadPlan } from './plans';

export interface FeedingToday {
  plan: ResolvedPlan;
  intake: Intake;
  lastMeal: Stored<'meal'> | null;
  usual: MealFood[] | null;
}

/** A meal's own copies are history. Repeating them would carry a misread label on for ever. */
async function withCurrentLabels(records: Records, meal: Meal | null): Promise<Meal | null> {
  if (meal === null) return null;
  const labels = await loadCurrentLabels(records, meal.foods);
  const foods = meal.foods.map((food) => {
    const label = food.scanId === null ? undefined : labels.get(food.scanId);
    if (!label) return food;
    return { ...food, ...copyOfFood(label, food.scanId, label.kcalPerKg ?? food.kcalPerKg) };
  });
  return { ...meal, foods };
}

export async function loadFeedingToday(
  records: Records,
  pet: Stored<'pet'>,
  today: Day,
  timeZone: string,
): Promise<FeedingToday> {
  const [plan, meals, [lastMeal = null]] = await Promise.all([
    loadPlan(records, pet, today),
    records.list('meal', { petId: pet.id, ...spanOfDays(today, today, timeZone) }),
    records.list('meal', { petId: pet.id, limit: 1 }),
  ]);
  const usual = usualMeal(plan, await withCurrentLabels(records, lastMeal));
  return { plan, intake: intakeOf(meals), lastMeal, usual };
}

export async function loadMealDays(
  records: Records,
  petId: string,
  [first, last]: [Day, Day],
  timeZone: string,
): Promise<MealDay<Stored<'meal'>>[]> {
  const span = spanOfDays(first, last, timeZone);
  return mealsByDay(await records.list('meal', { petId, ...span, oldestFirst: true }), timeZone);
}

/** Looks ahead as well, since another member's clock may run fast. */
export async function findRecentMeal(
  records: Records,
  petId: string,
  now: number,
): Promise<Stored<'meal'> | null> {
  const span = { from: now - SAME_FEED_MS, to: now + SAME_FEED_MS };
  const [meal = null] = await records.list('meal', { petId, ...span, limit: 1 });
  return meal;
}

const MEALS_FOR_HABITS = 60;

export async function loadFeedingHabits(
  records: Records,
  pet: Stored<'pet'>,
  today: Day,
): Promise<FeedingHabits> {
  const [plan, meals] = await Promise.all([
    loadPlan(records, pet, today),
    records.list('meal', { petId: pet.id, limit: MEALS_FOR_HABITS }),
  ]);
  return {
    plan,
    mealsPerDay: pet.mealsPerDay,
    recentFoods: distinctFoods(meals),
    lastMeal: await withCurrentLabels(records, meals[0] ?? null),
  };
}
