import { addDays, dayOf, daysBetween } from '../../values/days';
import type { Day } from '../../values/schemas';
import { CHALLENGE_DAYS, type Challenge, type Trial, type TrialFood } from './records';
import { isSameFood } from './same-food';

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
  const endDay = trial.endedAt === null ? null : dayOf(trial.endedAt, timeZone);
  const challenges = petsChallenges
    .filter(({ startDay }) => startDay > trial.startDay && (endDay === null || startDay <= endDay))
    .sort(
      (first, second) =>
        daysBetween(second.startDay, first.startDay) ||
        (first.stoppedAt ?? Number.MAX_VALUE) - (second.stoppedAt ?? Number.MAX_VALUE),
    );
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
      foodName: watched.food.name,
    };
  }
  return dayNumber <= trial.lengthDays
    ? { kind: 'elimination', dayNumber, lengthDays: trial.lengthDays }
    : { kind: 'between-challenges' };
}

export function trialCovers(trial: Trial, at: number, timeZone: string): boolean {
  return at < (trial.endedAt ?? Infinity) && dayOf(at, timeZone) >= trial.startDay;
}

export function allowedFoods(diet: Diet, at: number, timeZone: string): TrialFood[] {
  const day = dayOf(at, timeZone);
  const broughtBack = diet.challenges.filter((challenge) => {
    if (day < challenge.startDay || at > (challenge.stoppedAt ?? Infinity)) return false;
    return challenge.kept || dayNumberOf(challenge, day) <= CHALLENGE_DAYS;
  });
  return [...diet.trial.foods, ...broughtBack.map(({ food }) => food)];
}

/** The foods that make a meal a slip. */
export function foodsOutsideDiet(
  diet: Diet,
  meal: { at: number; foods: readonly TrialFood[] },
  timeZone: string,
): TrialFood[] {
  if (!trialCovers(diet.trial, meal.at, timeZone)) return [];
  const allowed = allowedFoods(diet, meal.at, timeZone);
  return meal.foods.filter((food) => !allowed.some((other) => isSameFood(food, other)));
}
