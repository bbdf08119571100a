import { lastEliminationDay, type TrialStage } from '@pfs/core/diary/trial/diet';
import { CHALLENGE_DAYS, MAX_ITCH_SCORE, type Trial } from '@pfs/core/diary/trial/records';
import { highestOf } from '@pfs/core/diary/trial/stage-summaries';
import type { ChallengeResult, TrialScore, TrialTimeline } from '@pfs/core/diary/trial/timeline';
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
  // One that ended at once can seem, from another time zone, to have ended the day before.
  if (lastDay < trial.startDay) return formats.date(trial.startDay);
  return `${formats.date(trial.startDay)} to ${formats.date(lastDay)}`;
}

/** A score this near an end of the diet stands for that end. */
const NEAR_DAYS = 7;

/** Stage by stage, since the first and last scores alone would hide both recovery and flare. */
export function itchText(
  { trial, scores, challenges }: TrialTimeline,
  remarkOn: (score: TrialScore) => string = () => '',
): string {
  const latest = scores.at(-1);
  if (!latest) return 'No itch scores.';

  const withFood = new Set(challenges.flatMap((result) => result.scores));
  const dietEnd = challenges[0]?.dayNumber ?? Infinity;
  const onDiet = scores.filter((score) => score.dayNumber <= dietEnd && !withFood.has(score));
  const [first, last] = [onDiet[0], onDiet.at(-1)];
  const isAtEnd = ({ dayNumber }: TrialScore) =>
    dayNumber === trial.lengthDays || dietEnd - dayNumber <= NEAR_DAYS;

  const readings: [stage: string, TrialScore][] = [];
  if (first) readings.push([first.dayNumber <= NEAR_DAYS ? 'start' : 'first scored', first]);
  if (last && last !== first) readings.push([isAtEnd(last) ? 'end of diet' : 'on the diet', last]);
  for (const result of challenges) {
    const peak = highestOf(result.scores);
    if (peak) readings.push([`${foodName(result.challenge.food.product)} up to`, peak]);
  }
  if (latest !== last && !withFood.has(latest)) readings.push(['back on the diet', latest]);

  const texts = readings.map(([stage, reading]) => {
    const when = [`day ${reading.dayNumber}`, remarkOn(reading)].filter(Boolean).join(', ');
    return `${stage} ${reading.score} (${when})`;
  });
  return `Itch out of ${MAX_ITCH_SCORE}: ${texts.join(' · ')}.`;
}

export function trialSummaryText(timeline: TrialTimeline): string {
  const { slips, reactions, challenges } = timeline;
  const counts = [countOf(slips.length, 'slip'), countOf(reactions.length, 'reaction')];
  if (challenges.length > 0) counts.push(`${countOf(challenges.length, 'food')} brought back`);
  return `${itchText(timeline)} ${listOf(counts)}.`;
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
