import { addDays, dayOf, daysBetween, startOfDay } from '../../values/days';
import type { Kept } from '../../values/kept';
import { loggedDay, widestSpanOf, type Moment } from '../../values/moment';
import type { Day } from '../../values/schemas';
import {
  CHALLENGE_DAYS,
  TRIAL_DAYS,
  type Challenge,
  type ItchScore,
  type Start,
  type Trial,
} from './records';

function isOnDay(at: number | null, day: Day): at is number {
  const { from, to } = widestSpanOf(day, day);
  return at !== null && at >= from && at < to;
}

/** One member can change the time while another moves the day. The day then holds alone. */
function timedStart({ startDay, startedAt }: Start): number | null {
  return isOnDay(startedAt, startDay) ? startedAt : null;
}

export function startOf(start: Start, timeZone: string): number {
  return Math.max(timedStart(start) ?? 0, startOfDay(start.startDay, timeZone));
}

function hasBegun(start: Start, day: Day, at: number | null): boolean {
  return day >= start.startDay && (at ?? Infinity) >= (timedStart(start) ?? 0);
}

/** Like every span here, it holds its start and not its end, so that no two share an instant. */
export function trialCovers(trial: Trial, moment: Moment, timeZone: string): boolean {
  const { at } = moment;
  return at < (trial.endedAt ?? Infinity) && hasBegun(trial, loggedDay(moment, timeZone), at);
}

/** From its start until it is stopped, which for a kept food may be long after its watch. */
export function isBackAt(challenge: Challenge, moment: Moment, timeZone: string): boolean {
  const { at } = moment;
  return (
    at < (challenge.stoppedAt ?? Infinity) && hasBegun(challenge, loggedDay(moment, timeZone), at)
  );
}

export function isWatchedAt(challenge: Challenge, moment: Moment, timeZone: string): boolean {
  return (
    isBackAt(challenge, moment, timeZone) &&
    daysBetween(challenge.startDay, loggedDay(moment, timeZone)) < CHALLENGE_DAYS
  );
}

export function isScoreOf(trial: Trial, { day, at }: ItchScore, timeZone: string): boolean {
  const { endedAt } = trial;
  if (!hasBegun(trial, day, at)) return false;
  return endedAt === null || (at === null ? day <= dayOf(endedAt, timeZone) : at < endedAt);
}

/** Now, or for a score that is filled in later, the last instant of its day within the trial. */
export function timeOfScore(trial: Trial, day: Day, now: number, timeZone: string): number {
  const first = Math.max(startOfDay(day, timeZone), startOf(trial, timeZone));
  const end = Math.min(startOfDay(addDays(day, 1), timeZone), trial.endedAt ?? Infinity);
  return Math.min(Math.max(now, first), end - 1);
}

/**
 * A score looks back over its day. So on a day when one food made way for another, it goes with
 * the one that was stopped: an evening's 9 after a morning's flare says nothing of the new food.
 */
export function challengesScoredBy<C extends Challenge>(
  { day, at }: Pick<ItchScore, 'day' | 'at'>,
  challenges: readonly C[],
  timeZone: string,
): C[] {
  const watched = challenges.filter(
    (challenge) =>
      hasBegun(challenge, day, at) &&
      daysBetween(challenge.startDay, day) < CHALLENGE_DAYS &&
      (challenge.stoppedAt === null || day <= dayOf(challenge.stoppedAt, timeZone)),
  );
  const firstStop = watched[0]?.stoppedAt ?? Infinity;
  return watched.filter(
    (challenge, index) => index === 0 || startOf(challenge, timeZone) < firstStop,
  );
}

/** A start that is only a day still comes after whatever ended on that day to make way for it. */
export function startAfter(start: Start, earlierEnds: readonly (number | null)[]): number | null {
  const ends = earlierEnds.filter((end) => isOnDay(end, start.startDay));
  return timedStart(start) ?? (ends.length > 0 ? Math.max(...ends) : null);
}

function isLater(one: Kept<Trial>, other: Kept<Trial>): boolean {
  return one.createdAt === other.createdAt ? one.id > other.id : one.createdAt > other.createdAt;
}

/** A pet has one trial at a time. Of two that members started apart, the later ends the earlier. */
export function spanOfTrial(
  trial: Kept<Trial>,
  petsTrials: readonly Kept<Trial>[],
): Pick<Trial, 'startedAt' | 'endedAt'> {
  const ownStart = timedStart(trial) ?? Date.parse(trial.startDay);
  const takeovers = petsTrials
    .filter((other) => isLater(other, trial))
    .map((later) => Math.min(later.createdAt, Math.max(ownStart, timedStart(later) ?? Infinity)));
  const earlierEnds = petsTrials
    .filter((other) => isLater(trial, other))
    .map(({ endedAt }) => endedAt);
  return {
    startedAt: startAfter(trial, earlierEnds),
    endedAt:
      takeovers.length > 0 ? Math.min(trial.endedAt ?? Infinity, ...takeovers) : trial.endedAt,
  };
}

/** A new trial comes after the pet's others, however slow this device's clock is. */
export function nextTrialAt(petsTrials: readonly Trial[], now: number): number {
  return Math.max(
    now,
    ...petsTrials.map(({ createdAt, endedAt }) => Math.max(createdAt + 1, endedAt ?? 0)),
  );
}

export interface PossibleStarts {
  earliest: number;
  lastDay: Day;
}

/** Within a year of `usualDay`, which catches a mistyped year, and not during an earlier trial. */
export function possibleTrialStarts(
  usualDay: Day,
  trials: readonly Trial[],
  timeZone: string,
): PossibleStarts {
  const yearBefore = startOfDay(addDays(usualDay, -TRIAL_DAYS.max), timeZone);
  return {
    earliest: Math.max(yearBefore, ...trials.map(({ endedAt }) => endedAt ?? 0)),
    lastDay: addDays(usualDay, TRIAL_DAYS.max),
  };
}

/** Foods come back one at a time, and after the diet. */
export function possibleChallengeStarts(
  trial: Trial,
  challenges: readonly Challenge[],
  today: Day,
  timeZone: string,
): PossibleStarts {
  const endAfter = ({ startDay }: Start, days: number) =>
    startOfDay(addDays(startDay, days), timeZone);
  const watchEnds = challenges.map((challenge) =>
    Math.min(challenge.stoppedAt ?? Infinity, endAfter(challenge, CHALLENGE_DAYS)),
  );
  return { earliest: Math.max(endAfter(trial, trial.lengthDays), ...watchEnds), lastDay: today };
}
