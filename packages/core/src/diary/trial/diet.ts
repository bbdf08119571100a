import type { Food } from '../../food/food';
import { foodName } from '../../food/food-name';
import { isAmong } from '../../food/same-food';
import { addDays, daysBetween } from '../../values/days';
import type { Moment } from '../../values/moment';
import type { Day } from '../../values/schemas';
import { CHALLENGE_DAYS, type Challenge, type Trial } from './records';
import { isBackAt, isWatchedAt, startAfter, startOf, trialCovers } from './spans';

/** A trial with its challenges, oldest first: all that decides what the pet may eat. */
export interface Diet<T extends Trial = Trial, C extends Challenge = Challenge> {
  trial: T;
  challenges: C[];
}

export type TrialStage =
  | { kind: 'upcoming'; daysToGo: number }
  | { kind: 'elimination'; dayNumber: number; lengthDays: number }
  | { kind: 'between-challenges' }
  | { kind: 'challenge'; dayNumber: number; foodName: string }
  | { kind: 'ended' };

/** The first day is day 1. */
export function dayNumberOf({ startDay }: Trial | Challenge, day: Day): number {
  return daysBetween(startDay, day) + 1;
}

export function lastEliminationDay(trial: Pick<Trial, 'startDay' | 'lengthDays'>): Day {
  return addDays(trial.startDay, trial.lengthDays - 1);
}

export function dietOf<T extends Trial, C extends Challenge>(
  trial: T,
  petsChallenges: readonly C[],
  timeZone: string,
): Diet<T, C> {
  const isInTrial = (challenge: C) =>
    challenge.startDay > trial.startDay &&
    startOf(challenge, timeZone) <= (trial.endedAt ?? Infinity);
  const inOrder = petsChallenges
    .filter(isInTrial)
    .sort(
      (first, second) =>
        daysBetween(second.startDay, first.startDay) ||
        (first.stoppedAt ?? Number.MAX_VALUE) - (second.stoppedAt ?? Number.MAX_VALUE),
    );
  const stops = inOrder.map(({ stoppedAt }) => stoppedAt);
  const challenges = inOrder.map((challenge, index) => ({
    ...challenge,
    startedAt: startAfter(challenge, stops.slice(0, index)),
  }));
  return { trial, challenges };
}

export function isWatchedOn(challenge: Challenge, day: Day): boolean {
  const dayNumber = dayNumberOf(challenge, day);
  return challenge.stoppedAt === null && dayNumber >= 1 && dayNumber <= CHALLENGE_DAYS;
}

export function stageOf({ trial, challenges }: Diet, today: Day): TrialStage {
  if (trial.endedAt !== null) return { kind: 'ended' };

  const dayNumber = dayNumberOf(trial, today);
  if (dayNumber < 1) return { kind: 'upcoming', daysToGo: 1 - dayNumber };

  const watched = challenges.find((challenge) => isWatchedOn(challenge, today));
  if (watched) {
    return {
      kind: 'challenge',
      dayNumber: dayNumberOf(watched, today),
      foodName: foodName(watched.food.product),
    };
  }
  return dayNumber <= trial.lengthDays
    ? { kind: 'elimination', dayNumber, lengthDays: trial.lengthDays }
    : { kind: 'between-challenges' };
}

export function allowedFoods(diet: Diet, moment: Moment, timeZone: string): Food[] {
  const broughtBack = diet.challenges.filter((challenge) =>
    (challenge.kept ? isBackAt : isWatchedAt)(challenge, moment, timeZone),
  );
  return [...diet.trial.foods, ...broughtBack.map(({ food }) => food)];
}

export function foodsInDiet({ trial, challenges }: Diet, today: Day): Food[] {
  const isFed = (challenge: Challenge) =>
    isWatchedOn(challenge, today) || (challenge.kept && challenge.stoppedAt === null);
  return [...trial.foods, ...challenges.filter(isFed).map(({ food }) => food)];
}

/** The foods that make a meal a slip. */
export function foodsOutsideDiet(
  diet: Diet,
  meal: Moment & { foods: readonly Food[] },
  timeZone: string,
): Food[] {
  if (!trialCovers(diet.trial, meal, timeZone)) return [];
  const allowed = allowedFoods(diet, meal, timeZone);
  return meal.foods.filter((food) => !isAmong(allowed, food));
}
