import type { EpisodeRecords } from '../diary/symptoms/episodes';
import { dayNumberOf, dietOf, stageOf } from '../diary/trial/diet';
import type { Challenge, ItchScore, Trial } from '../diary/trial/records';
import { trialTimeline, type ChallengeResult, type TrialTimeline } from '../diary/trial/timeline';
import { dayOf } from '../values/days';
import type { Kept } from '../values/kept';
import type { Day } from '../values/schemas';
import type { Period } from './period';

export interface TrialsRecords extends EpisodeRecords {
  trials: readonly Kept<Trial>[];
  challenges: readonly Kept<Challenge>[];
  scores: readonly Kept<ItchScore>[];
}

export function ranDuring({ startDay, endedAt }: Trial, period: Period, timeZone: string): boolean {
  const endDay = endedAt === null ? period.lastDay : dayOf(endedAt, timeZone);
  return startDay <= period.lastDay && endDay >= period.firstDay && endDay >= startDay;
}

/** Forgets that the trial or a food was stopped, where that came after `day`. */
function asItStoodOn(day: Day, timeline: TrialTimeline, timeZone: string): TrialTimeline {
  const unlessLater = (at: number | null) =>
    at !== null && dayOf(at, timeZone) <= day ? at : null;
  const trial = { ...timeline.trial, endedAt: unlessLater(timeline.trial.endedAt) };
  const reachedDay = trial.endedAt === null ? day : timeline.reachedDay;
  const lastDayNumber = dayNumberOf(trial, reachedDay);

  const challenges = timeline.challenges.map((result): ChallengeResult => ({
    ...result,
    challenge: { ...result.challenge, stoppedAt: unlessLater(result.challenge.stoppedAt) },
    ...(result.lastDay > reachedDay && {
      status: trial.endedAt === null ? 'watching' : 'stopped',
      lastDay: reachedDay,
      lastDayNumber,
    }),
  }));
  const stage = stageOf({ trial, challenges: challenges.map(({ challenge }) => challenge) }, day);
  return { ...timeline, trial, stage, reachedDay, lastDayNumber, challenges };
}

/** Each trial that ran in the period, from its own start. Takes no meal or symptom from after it. */
export function reportedTrials(
  period: Period,
  records: TrialsRecords,
  timeZone: string,
): TrialTimeline[] {
  const { lastDay } = period;
  const challenges = records.challenges.filter(({ startDay }) => startDay <= lastDay);
  const scores = records.scores.filter(({ day }) => day <= lastDay);
  return records.trials
    .filter((trial) => ranDuring(trial, period, timeZone))
    .map((trial) => {
      const soFar = { ...records, ...dietOf(trial, challenges, timeZone), scores };
      return asItStoodOn(lastDay, trialTimeline(soFar, lastDay, timeZone), timeZone);
    });
}
