import { MAX_ITCH_SCORE } from '@pfs/core/diary/trial/records';
import type { TrialTimeline } from '@pfs/core/diary/trial/timeline';
import type { Plot } from './plot';

const daysOf = (events: { dayNumber: number }[]) => events.map(({ dayNumber }) => dayNumber);

export function trialPlot({
  lastDayNumber,
  scores,
  reactions,
  slips,
  challenges,
}: TrialTimeline): Plot {
  const lastX = Math.max(2, lastDayNumber);
  const ticks = new Set([1, Math.floor((1 + lastX) / 2), lastX]);
  const watchedDays = challenges.flatMap(({ dayNumber, lastDayNumber: lastWatched }) =>
    Array.from({ length: lastWatched - dayNumber + 1 }, (_, offset) => dayNumber + offset),
  );
  return {
    xRange: [1, lastX],
    xTicks: [...ticks].map((x) => ({ x, label: `Day ${x}` })),
    yRange: [0, MAX_ITCH_SCORE],
    line: scores.map(({ dayNumber, score }) => ({ x: dayNumber, y: score })),
    markers: [
      { label: 'Food brought back', shape: 'square', tone: 'textMuted', at: watchedDays },
      { label: 'Slip', shape: 'triangle', tone: 'warning', at: daysOf(slips) },
      { label: 'Reaction', shape: 'circle', tone: 'danger', at: daysOf(reactions) },
    ],
  };
}
