import {
  intakeOf,
  mealsByDay,
  SAME_FEED_MS,
  type Intake,
  type MealDay,
} from '@pfs/core/diary/feeding/intake';
import type { Meal, MealFood } from '@pfs/core/diary/feeding/meal';
import type { ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import { distinctFoods, usualMeal, type FeedingHabits } from '@pfs/core/diary/feeding/usual-meal';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import { loadDays } from '../day-pages';
import type { Records } from '../household-data';
import { loadPlan } from './plans';

export interface FeedingToday {
  plan: ResolvedPlan;
  intake: Intake;
  lastMeal: Stored<'meal'> | null;
  usual: MealFood[] | null;
}

/** Served again, a food has its newest recipe and calories. */
async function atPresent(records: Records, eaten: MealFood[]): Promise<MealFood[]> {
  return (await records.currentFoods(eaten)).map((food) =>
    food.scanId === null ? food : { ...food, kcalPerKg: food.product.kcalPerKg ?? food.kcalPerKg },
  );
}

async function servedAgain(records: Records, meal: Meal | null): Promise<Meal | null> {
  return meal && { ...meal, foods: await atPresent(records, meal.foods) };
}

export async function loadFeedingToday(
  records: Records,
  pet: Stored<'pet'>,
  today: Day,
  timeZone: string,
): Promise<FeedingToday> {
  const [plan, meals, [lastMeal = null]] = await Promise.all([
    loadPlan(records, pet, today),
    loadDays(records, 'meal', { petId: pet.id, days: [today, today], timeZone }),
    records.list('meal', { petId: pet.id, limit: 1 }),
  ]);
  const usual = usualMeal(plan, await servedAgain(records, lastMeal));
  return { plan, intake: intakeOf(meals), lastMeal, usual };
}

export async function loadMealDays(
  records: Records,
  petId: string,
  days: [Day, Day],
  timeZone: string,
): Promise<MealDay<Stored<'meal'>>[]> {
  const newestFirst = await loadDays(records, 'meal', { petId, days, timeZone });
  return mealsByDay(newestFirst.reverse(), timeZone);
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
    recentFoods: await atPresent(records, distinctFoods(meals)),
    lastMeal: await servedAgain(records, meals[0] ?? null),
  };
}
