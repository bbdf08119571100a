import { foodName } from '../../food/food-name';
import { addDays, dayOf } from '../../values/days';
import type { Kept } from '../../values/kept';
import { loggedDay, type Moment } from '../../values/moment';
import type { Day } from '../../values/schemas';
import { wasRefused, type Meal } from '../feeding/meal';
import { episodesOf, type Episode, type EpisodeRecords } from '../symptoms/episodes';
import {
  dayNumberOf,
  foodsOutsideDiet,
  isWatchedOn,
  stageOf,
  type Diet,
  type TrialStage,
} from './diet';
import { CHALLENGE_DAYS, type Challenge, type ItchScore, type Trial } from './records';
import { challengesScoredBy, isScoreOf, isWatchedAt, trialCovers } from './spans';

export type StoredDiet = Diet<Kept<Trial>, Kept<Challenge>>;

export interface TrialRecords extends StoredDiet, EpisodeRecords {
  scores: readonly Kept<ItchScore>[];
}

interface OnDay {
  day: Day;
  /** Counted from the trial's first day, which is 1. */
  dayNumber: number;
}

export type TrialScore = OnDay & Pick<ItchScore, 'score' | 'at'>;
export type TrialReaction = OnDay & Episode;

export interface ChallengeResult extends OnDay {
  challenge: Kept<Challenge>;
  status: 'watching' | 'watched' | 'stopped';
  lastDay: Day;
  lastDayNumber: number;
  /** The last itch score in the week before the food came back. */
  scoreBefore: number | null;
  /** Those of the trial's that came while it was watched. */
  scores: TrialScore[];
  reactions: TrialReaction[];
}

/** Everything that happened in one trial, oldest first. It counts and dates; it names no cause. */
export interface TrialTimeline {
  trial: Kept<Trial>;
  stage: TrialStage;
  /** Today, or the day the trial ended. */
  reachedDay: Day;
  /** The day the trial ended, or else the last one that has been planned or reached. */
  lastDayNumber: number;
  scores: TrialScore[];
  reactions: TrialReaction[];
  slips: (OnDay & { meal: Kept<Meal>; foodNames: string[] })[];
  challenges: ChallengeResult[];
}

type Observations = StoredDiet & Pick<TrialTimeline, 'scores' | 'reactions'>;

/** The id settles a tie, so that every device shows the same score. */
export function latestScoreByDay(
  trial: Trial,
  scores: readonly Kept<ItchScore>[],
  timeZone: string,
): Map<Day, Kept<ItchScore>> {
  const oldestFirst = scores
    .filter((score) => isScoreOf(trial, score, timeZone))
    .sort((first, second) => first.updatedAt - second.updatedAt || (first.id < second.id ? -1 : 1));
  return new Map(oldestFirst.map((score) => [score.day, score]));
}

function challengeResult(
  challenge: Kept<Challenge>,
  { trial, challenges, scores, reactions }: Observations,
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
  const scoresDuring = scores.filter((score) =>
    challengesScoredBy(score, challenges, timeZone).includes(challenge),
  );
  const isJustBefore = (score: TrialScore) =>
    score.day >= weekBefore && score.day <= challenge.startDay && !scoresDuring.includes(score);
  return {
    challenge,
    status: wasCutShort ? 'stopped' : progress,
    day: challenge.startDay,
    dayNumber: dayNumberOf(trial, challenge.startDay),
    lastDay,
    lastDayNumber: dayNumberOf(trial, lastDay),
    scoreBefore: scores.findLast(isJustBefore)?.score ?? null,
    scores: scoresDuring,
    reactions: reactions.filter((reaction) => isWatchedAt(challenge, reaction, timeZone)),
  };
}

export function trialTimeline(records: TrialRecords, today: Day, timeZone: string): TrialTimeline {
  const { trial } = records;
  const onDay = (day: Day): OnDay => ({ day, dayNumber: dayNumberOf(trial, day) });
  const reached = onDay(trial.endedAt === null ? today : dayOf(trial.endedAt, timeZone));
  const isCovered = (moment: Moment) => trialCovers(trial, moment, timeZone);

  const scores = [...latestScoreByDay(trial, records.scores, timeZone).values()]
    .filter(({ day }) => day <= reached.day)
    .map(({ day, score, at }) => ({ ...onDay(day), score, at }))
    .sort((first, second) => first.dayNumber - second.dayNumber);
  const meals = records.meals
    .filter(isCovered)
    .sort((first, second) => first.at - second.at)
    .map((meal) => ({ ...onDay(loggedDay(meal, timeZone)), meal }));
  const reactions = episodesOf(records)
    .filter(isCovered)
    .map((episode) => ({ ...onDay(loggedDay(episode, timeZone)), ...episode }));
  const slips = meals.flatMap((entry) => {
    const foodNames = foodsOutsideDiet(records, entry.meal, timeZone).map(({ product }) =>
      foodName(product),
    );
    return foodNames.length > 0 && !wasRefused(entry.meal) ? [{ ...entry, foodNames }] : [];
  });
  const challenges = records.challenges.map((challenge) =>
    challengeResult(challenge, { ...records, scores, reactions }, today, timeZone),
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
