import { safeRangeAt, type GoalProgress, type SafeBand } from '@pfs/core/diary/care/goal-progress';
import type { Weighing } from '@pfs/core/diary/care/weight-trend';
import { DAY_MS } from '@pfs/core/values/days';
import { loggedDay, momentAt } from '@pfs/core/values/moment';
import type { Formats } from '../../text/formats';
import { safePaceText } from '../../text/weight-goal';
import type { Plot } from './plot';

/** Far enough to show where the next weighings should fall. */
const LOOK_AHEAD_MS = 28 * DAY_MS;
const BAND_STEPS = 40;

const heightOf = (kg: number, { units }: Formats) => kg / units.bodyWeight.storedPerUnit;

function bandOver([start, end]: Plot['xRange'], band: SafeBand, formats: Formats): Plot['band'] {
  const from = Math.max(start, band.start.at);
  const edge = (side: 'min' | 'max') =>
    Array.from({ length: BAND_STEPS + 1 }, (_, step) => {
      const x = from + ((end - from) * step) / BAND_STEPS;
      return { x, y: heightOf(safeRangeAt(band, x)[side], formats) };
    });
  return {
    label: `Safe band, ${safePaceText(band, formats)}`,
    upper: edge('max'),
    lower: edge('min'),
  };
}

/** Null while there is nothing to compare a weight with. */
export function weightPlot(
  weighings: Weighing[],
  progress: GoalProgress | null,
  formats: Formats,
  { looksAhead } = { looksAhead: true },
): Plot | null {
  const [first, latest] = [weighings[0], weighings.at(-1)];
  if (!first || !latest || (first === latest && !progress)) return null;

  const { goal, band } = progress ?? {};
  const end =
    looksAhead && goal && goal.aim !== 'keep'
      ? momentAt(Math.max(latest.at, band?.start.at ?? 0) + LOOK_AHEAD_MS, formats.timeZone)
      : latest;
  return {
    xRange: [first.at, end.at],
    xTicks: [...new Set([first, end])].map((moment) => ({
      x: moment.at,
      label: formats.shortDate(loggedDay(moment, formats.timeZone)),
    })),
    line: weighings.map(({ at, weightKg }) => ({ x: at, y: heightOf(weightKg, formats) })),
    target: goal && {
      y: heightOf(goal.weightKg, formats),
      label: `Goal, ${formats.bodyWeight(goal.weightKg)}`,
    },
    band: band ? bandOver([first.at, end.at], band, formats) : undefined,
  };
}
