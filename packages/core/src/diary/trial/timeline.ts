import { foodName } from '../../food/food-name';
import { addDays, dayOf } from '../../values/days';
import type { Kept } from '../../values/kept';
import { loggedDay } from '../../values/moment';
import type { Day } from '../../values/schemas';
import { wasRefused, type Meal, type Reaction } from '../feeding/meal';
import {
  dayNumberOf,
  foodsOutsideDiet,
  isWatchedOn,
  stageOf,
  trialCovers,
  type Diet,
  type TrialStage,
} from './diet';
import { CHALLENGE_DAYS, type Challenge, type ItchScore, type Trial } from './records';

export type StoredDiet = Diet<Kept<Trial>, Kept<Challenge>>;

export interface TrialRecords extends StoredDiet {
  scores: readonly Kept<ItchScore>[];
  meals: readonly Kept<Meal>[];
}

interface OnDay {
  day: Day;
  /** Counted from the trial's first day, which is 1. */
  dayNumber: number;
}

export interface ChallengeResult extends OnDay {
  challenge: Kept<Challenge>;
  status: 'watching' | 'watched' | 'stopped';
  lastDay: Day;
  lastDayNumber: number;
  /** The last itch score in the week before the food came back. */
  scoreBefore: number | null;
  highestScore: number | null;
  reactionCount: number;
}

/** Everything that happened in one trial, oldest first. It counts and dates; it names no cause. */
export interface TrialTimeline {
  trial: Kept<Trial>;
  stage: TrialStage;
  /** Today, or the day the trial ended. */
  reachedDay: Day;
  /** The day the trial ended, or else the last one that has been planned or reached. */
  lastDayNumber: number;
  scores: (OnDay & { score: number })[];
  reactions: (OnDay & { meal: Kept<Meal>; reaction: Reaction })[];
  slips: (OnDay & { meal: Kept<Meal>; foodNames: string[] })[];
  challenges: ChallengeResult[];
}

type Observations = Pick<TrialTimeline, 'trial' | 'scores' | 'reactions'>;

/** The id settles a tie, so that every device shows the same score. */
export function latestScoreByDay(scores: readonly Kept<ItchScore>[]): Map<Day, Kept<ItchScore>> {
  const oldestFirst = [...scores].sort(
    (first, second) => first.updatedAt - second.updatedAt || (first.id < second.id ? -1 : 1),
  );
  return new Map(oldestFirst.map((score) => [score.day, score]));
}

function challengeResult(
  challenge: Kept<Challenge>,
  { trial, scores, reactions }: Observations,
  today: Day,
  timeZone: string,
): ChallengeResult {
  const plannedLastDay = addDays(challenge.startDay, CHALLENGE_DAYS - 1);
  const stoppedAt = challenge.stoppedAt ?? trial.endedAt;
  const stopDay = stoppedAt === null ? null : dayOf(stoppedAt, timeZone);
  const wasCutShort = stopDay !== null && stopDay <= plannedLastDay;
  const lastDay = wasCutShort ? stopDay : plannedLastDay;
  const progress = isWatchedOn(challenge, today) ? 'watching' : 'watched';

  const weekBefore = addDays(challenge.startDay, -7);
  const isJustBefore = ({ day }: OnDay) => day >= weekBefore && day < challenge.startDay;
  const isDuring = ({ day }: OnDay) => day >= challenge.startDay && day <= lastDay;
  const scoresDuring = scores.filter(isDuring).map(({ score }) => score);
  return {
    challenge,
    status: wasCutShort ? 'stopped' : progress,
    day: challenge.startDay,
    dayNumber: dayNumberOf(trial, challenge.startDay),
    lastDay,
    lastDayNumber: dayNumberOf(trial, lastDay),
    scoreBefore: scores.findLast(isJustBefore)?.score ?? null,
    highestScore: scoresDuring.length > 0 ? Math.max(...scoresDuring) : null,
    reactionCount: reactions.filter(isDuring).length,
  };
}

export function trialTimeline(records: TrialRecords, today: Day, timeZone: string): TrialTimeline {
  const { trial } = records;
  const onDay = (day: Day): OnDay => ({ day, dayNumber: dayNumberOf(trial, day) });
  const reached = onDay(trial.endedAt === null ? today : dayOf(trial.endedAt, timeZone));

  const scores = [...latestScoreByDay(records.scores).values()]
    .filter(({ day }) => day >= trial.startDay && day <= reached.day)
    .map(({ day, score }) => ({ ...onDay(day), score }))
    .sort((first, second) => first.dayNumber - second.dayNumber);
  const meals = records.meals
    .filter((meal) => trialCovers(trial, meal, timeZone))
    .sort((first, second) => first.at - second.at)
    .map((meal) => ({ ...onDay(loggedDay(meal, timeZone)), meal }));
  const reactions = meals.flatMap((entry) =>
    entry.meal.reaction ? [{ ...entry, reaction: entry.meal.reaction }] : [],
  );
  const slips = meals.flatMap((entry) => {
    const foodNames = foodsOutsideDiet(records, entry.meal, timeZone).map(({ product }) =>
      foodName(product),
    );
    return foodNames.length > 0 && !wasRefused(entry.meal) ? [{ ...entry, foodNames }] : [];
  });
  const challenges = records.challenges.map((challenge) =>
    challengeResult(challenge, { trial, scores, reactions }, today, timeZone),
  );

  const planned = [trial.lengthDays, ...challenges.map(({ lastDayNumber }) => lastDayNumber)];
  const lastDayNumber = Math.max(1, reached.dayNumber, ...(trial.endedAt === null ? planned : []));
  const stage = stageOf(records, today);
  return {
    trial,
    stage,
    reachedDay: reached.day,
    lastDayNumber,
    scores,
    reactions,
    slips,
    challenges,
  };
}

/** The earliest day on which another food can come back: one at a time, and after the diet. */
export function firstFreeDay({ trial, challenges }: TrialTimeline): Day {
  const freeDayNumbers = challenges.map(({ status, lastDayNumber }) =>
    status === 'stopped' ? lastDayNumber : lastDayNumber + 1,
  );
  return addDays(trial.startDay, Math.max(trial.lengthDays + 1, ...freeDayNumbers) - 1);
}
