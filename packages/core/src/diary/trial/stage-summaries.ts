import type { Moment } from '../../values/moment';
import { dayNumberOf } from './diet';
import { isWatchedAt, startOf } from './spans';
import type { ChallengeResult, TrialScore, TrialTimeline } from './timeline';

type Observations = Pick<TrialTimeline, 'scores' | 'reactions' | 'slips'>;

/** The diet, a food brought back, or the return to the diet after one. */
export interface StageSummary extends Observations {
  /** Null while the pet is on the diet. */
  result: ChallengeResult | null;
  firstDayNumber: number;
  lastDayNumber: number;
}

/** The earliest, if several tie. */
export function highestOf(scores: readonly TrialScore[]): TrialScore | undefined {
  const highest = Math.max(...scores.map(({ score }) => score));
  return scores.find(({ score }) => score === highest);
}

/** The diet comes first. Every score, reaction and slip of the trial is in a stage. */
export function stageSummaries(timeline: TrialTimeline, timeZone: string): StageSummary[] {
  const { trial, reachedDay, challenges, scores, reactions, slips } = timeline;
  const reached = dayNumberOf(trial, reachedDay);
  const isDuring = ({ challenge }: ChallengeResult, moment: Moment) =>
    isWatchedAt(challenge, moment, timeZone);

  function dietAfter(count: number): StageSummary[] {
    const isOnDiet = (moment: Moment) =>
      !challenges.some((result) => isDuring(result, moment)) &&
      challenges.filter(({ challenge }) => startOf(challenge, timeZone) <= moment.at).length ===
        count;
    const seen = {
      scores: scores.filter(
        (score) =>
          !challenges.some((result) => result.scores.includes(score)) &&
          challenges.filter(({ day }) => day < score.day).length === count,
      ),
      reactions: reactions.filter(isOnDiet),
      slips: slips.filter(({ meal }) => isOnDiet(meal)),
    };
    const days = [...seen.scores, ...seen.reactions, ...seen.slips].map((each) => each.dayNumber);
    if (count > 0 && days.length === 0) return [];

    const firstDayNumber = Math.min((challenges[count - 1]?.lastDayNumber ?? 0) + 1, ...days);
    const lastDayNumber = Math.max((challenges[count]?.dayNumber ?? reached + 1) - 1, ...days);
    return [{ ...seen, result: null, firstDayNumber, lastDayNumber }];
  }

  return [
    ...dietAfter(0),
    ...challenges.flatMap((result, index) => [
      {
        result,
        firstDayNumber: result.dayNumber,
        lastDayNumber: Math.min(result.lastDayNumber, reached),
        scores: result.scores,
        reactions: result.reactions,
        slips: slips.filter(({ meal }) => isDuring(result, meal)),
      },
      ...dietAfter(index + 1),
    ]),
  ];
}
