import { lastEliminationDay, type TrialStage } from '@pfs/core/diary/trial/diet';
import { CHALLENGE_DAYS, MAX_ITCH_SCORE, type Trial } from '@pfs/core/diary/trial/records';
import type { ChallengeResult, TrialTimeline } from '@pfs/core/diary/trial/timeline';
import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import { dayOf } from '@pfs/core/values/days';
import type { Formats } from './formats';
import { countOf, listOf } from './grammar';

export const NOT_IN_TRIAL = 'Not in the trial';

export const TRIAL_DISCLAIMER =
  'Counts and dates only. They don’t show a cause or give a diagnosis: go through them with your vet.';

export function foodListText(foods: readonly Food[]): string {
  return listOf(foods.map(({ product }) => foodName(product))) || 'no food';
}

export function stageText(stage: TrialStage): string {
  switch (stage.kind) {
    case 'upcoming':
      return stage.daysToGo === 1 ? 'Starts tomorrow' : `Starts in ${stage.daysToGo} days`;
    case 'elimination':
      return `Day ${stage.dayNumber} of ${stage.lengthDays}`;
    case 'between-challenges':
      return 'Ready to bring a food back';
    case 'challenge':
      return `${stage.foodName}: day ${stage.dayNumber} of ${CHALLENGE_DAYS}`;
    case 'ended':
      return 'Ended';
  }
}

export function trialDatesText(trial: Trial, formats: Formats): string {
  const lastDay =
    trial.endedAt === null ? lastEliminationDay(trial) : dayOf(trial.endedAt, formats.timeZone);
  return `${formats.date(trial.startDay)} to ${formats.date(lastDay)}`;
}

function scoresText({ scores }: TrialTimeline): string {
  const ends = scores.filter((_, index) => index === 0 || index === scores.length - 1);
  if (ends.length === 0) return 'No itch scores.';
  const readings = ends.map(({ score, dayNumber }) => `${score} on day ${dayNumber}`);
  return `Itch score ${listOf(readings)}, out of ${MAX_ITCH_SCORE}.`;
}

export function trialSummaryText(timeline: TrialTimeline): string {
  const { slips, reactions, challenges } = timeline;
  const counts = [countOf(slips.length, 'slip'), countOf(reactions.length, 'reaction')];
  if (challenges.length > 0) counts.push(`${countOf(challenges.length, 'food')} brought back`);
  return `${scoresText(timeline)} ${listOf(counts)}.`;
}

function watchText(
  { status, day, lastDay, dayNumber, lastDayNumber }: ChallengeResult,
  formats: Formats,
) {
  const dates = `${formats.shortDate(day)} to ${formats.shortDate(lastDay)}`;
  if (status === 'stopped') return `${dates}, stopped on day ${lastDayNumber - dayNumber + 1}`;
  return `${status === 'watching' ? 'Being watched' : 'Watched'} ${dates}`;
}

export function challengeText(result: ChallengeResult, formats: Formats): string {
  const { scoreBefore, scores, reactions } = result;
  const highest = Math.max(...scores.map(({ score }) => score));
  const before = scoreBefore === null ? '' : `${scoreBefore} before, `;
  const itch = scores.length === 0 ? 'No itch scores' : `Itch ${before}${highest} at most`;
  return `${watchText(result, formats)}. ${itch}. ${countOf(reactions.length, 'reaction')}.`;
}
