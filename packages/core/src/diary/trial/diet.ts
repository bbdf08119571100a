import type { Food } from '../../food/food';
import { foodName } from '../../food/food-name';
import { isAmong } from '../../food/same-food';
import { addDays, dayOf, daysBetween } from '../../values/days';
import type { Kept } from '../../values/kept';
import { loggedDay, type Moment } from '../../values/moment';
import type { Day } from '../../values/schemas';
import { CHALLENGE_DAYS, TRIAL_DAYS, type Challenge, type Trial } from './records';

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
      foodName: foodName(watched.food.product),
    };
  }
  return dayNumber <= trial.lengthDays
    ? { kind: 'elimination', dayNumber, lengthDays: trial.lengthDays }
    : { kind: 'between-challenges' };
}

export function trialCovers(trial: Trial, moment: Moment, timeZone: string): boolean {
  return moment.at < (trial.endedAt ?? Infinity) && loggedDay(moment, timeZone) >= trial.startDay;
}

export function allowedFoods(diet: Diet, moment: Moment, timeZone: string): Food[] {
  const day = loggedDay(moment, timeZone);
  const broughtBack = diet.challenges.filter((challenge) => {
    if (day < challenge.startDay || moment.at > (challenge.stoppedAt ?? Infinity)) return false;
    return challenge.kept || dayNumberOf(challenge, day) <= CHALLENGE_DAYS;
  });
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

/** A pet has one trial at a time. Of two that members started apart, the later ends the earlier. */
export function endOfTrial(trial: Kept<Trial>, petsTrials: readonly Kept<Trial>[]): number | null {
  const isLater = ({ createdAt, id }: Kept<Trial>) =>
    createdAt > trial.createdAt || (createdAt === trial.createdAt && id > trial.id);
  const ends = petsTrials.filter(isLater).map(({ createdAt }) => createdAt);
  return ends.length > 0 ? Math.min(trial.endedAt ?? Infinity, ...ends) : trial.endedAt;
}

/** A new trial comes after the pet's others, however slow this device's clock is. */
export function nextTrialAt(petsTrials: readonly Trial[], now: number): number {
  return Math.max(
    now,
    ...petsTrials.map(({ createdAt, endedAt }) => Math.max(createdAt + 1, endedAt ?? 0)),
  );
}

/** Within a year of `usualDay`, which catches a mistyped year, and not during an earlier trial. */
export function possibleStartDays(
  usualDay: Day,
  trials: readonly Trial[],
  timeZone: string,
): [Day, Day] {
  const lastEnd = dayOf(Math.max(0, ...trials.map(({ endedAt }) => endedAt ?? 0)), timeZone);
  const yearBefore = addDays(usualDay, -TRIAL_DAYS.max);
  return [lastEnd > yearBefore ? lastEnd : yearBefore, addDays(usualDay, TRIAL_DAYS.max)];
}
