import {
  intakeOf,
  isProperMeal,
  mealsByDay,
  SAME_FEED_MS,
  type Intake,
  type MealDay,
} from '@pfs/core/diary/feeding/intake';
import { wasRefused, type MealFood } from '@pfs/core/diary/feeding/meal';
import type { ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import {
  distinctFoods,
  habitualMeal,
  servedAgain,
  usualMeal,
  type FeedingHabits,
} from '@pfs/core/diary/feeding/usual-meal';
import { areSameFoods } from '@pfs/core/food/same-food';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import { loadDays } from '../day-pages';
import type { Records } from '../household-data';
import { loadPlan } from './plans';

export interface FeedingToday {
  plan: ResolvedPlan;
  intake: Intake;
  /** The last that was eaten. */
  lastMeal: Stored<'meal'> | null;
  /** The newest meal, if it was refused. */
  refusedMeal: Stored<'meal'> | null;
  /** The foods of the habitual meal. */
  habit: MealFood[];
  usual: MealFood[] | null;
}

/** Served again, a food has its newest recipe and calories. */
async function atPresent(records: Records, served: MealFood[] = []): Promise<MealFood[]> {
  return (await records.currentFoods(served)).map(servedAgain);
}

const MEALS_FOR_HABITS = 60;

/** Newest first. Two alike settle the habit, which spares most cards from reading any more. */
async function loadLatestMeals(records: Records, pet: Stored<'pet'>): Promise<Stored<'meal'>[]> {
  const latest = await records.list('meal', { petId: pet.id, limit: 2 });
  const [last, previous] = latest.filter((meal) => isProperMeal(meal, pet));
  const isSettled = last && previous && areSameFoods(last.foods, previous.foods);
  return isSettled ? latest : records.list('meal', { petId: pet.id, limit: MEALS_FOR_HABITS });
}

export async function loadFeedingToday(
  records: Records,
  pet: Stored<'pet'>,
  today: Day,
  timeZone: string,
): Promise<FeedingToday> {
  const [plan, meals, latest] = await Promise.all([
    loadPlan(records, pet, today),
    loadDays(records, 'meal', { petId: pet.id, days: [today, today], timeZone }),
    loadLatestMeals(records, pet),
  ]);
  const [newest] = latest;
  const habit = await atPresent(records, habitualMeal(latest, pet)?.foods);
  return {
    plan,
    intake: intakeOf(meals),
    lastMeal: latest.find((meal) => !wasRefused(meal)) ?? null,
    refusedMeal: newest && wasRefused(newest) ? newest : null,
    habit,
    usual: usualMeal(plan, habit),
  };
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

/** A treat or a refused meal isn't one. Looks ahead too, since another member's clock may run fast. */
export async function findRecentMeal(
  records: Records,
  pet: Stored<'pet'>,
  now: number,
): Promise<Stored<'meal'> | null> {
  const span = { from: now - SAME_FEED_MS, to: now + SAME_FEED_MS };
  const meals = await records.list('meal', { petId: pet.id, ...span });
  return meals.find((meal) => isProperMeal(meal, pet)) ?? null;
}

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
    habit: await atPresent(records, habitualMeal(meals, pet)?.foods),
  };
}
