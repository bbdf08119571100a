import type { VetReport } from '@pfs/core/reports/vet-report';
import { addDays, daysBetween } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { toShown } from '@pfs/core/values/units';
import type { Formats } from '../../../text/formats';
import type { ChartMarkers, Plot } from '../../../ui/chart/plot';

const MOST_FOOD_LANES = 6;

/** Null with fewer than two weighings. */
export function weightPlot({ weighings }: VetReport, formats: Formats): Plot | null {
  const [first, ...later] = weighings;
  const latest = later.at(-1);
  if (!first || !latest) return null;
  return {
    xRange: [first.at, latest.at],
    xTicks: [first, latest].map((end) => ({ x: end.at, label: formats.loggedDate(end) })),
    line: weighings.map(({ at, weightKg }) => ({
      x: at,
      y: toShown(weightKg, formats.units.bodyWeight),
    })),
  };
}

/** When there are too many foods, the least eaten share a lane. */
function foodLanes({ foods }: VetReport): { name: string; days: Iterable<Day> }[] {
  if (foods.length <= MOST_FOOD_LANES) return foods;
  const rare = new Set(
    [...foods]
      .sort((first, second) => second.mealCount - first.mealCount || second.last.at - first.last.at)
      .slice(MOST_FOOD_LANES - 1),
  );
  const days = [...rare].flatMap((food) => [...food.days]).sort();
  return [...foods.filter((food) => !rare.has(food)), { name: `${rare.size} other foods`, days }];
}

/** The days on which each food was eaten, above the days with a reaction. */
export function foodsAndReactionsPlot(report: VetReport, formats: Formats): Plot {
  const { firstDay, lastDay, reactions, daysWithNothing } = report;
  const offsetsOf = (days: Iterable<Day>) => [...days].map((day) => daysBetween(firstDay, day));
  const lastOffset = daysBetween(firstDay, lastDay);
  const ticks = new Set([0, Math.floor(lastOffset / 2), lastOffset]);

  const markers: ChartMarkers[] = [
    ...foodLanes(report).map(({ name, days }): ChartMarkers => ({
      label: name,
      shape: 'square',
      tone: 'accent',
      at: offsetsOf(days),
    })),
    {
      label: 'Reaction',
      shape: 'circle',
      tone: 'danger',
      at: offsetsOf(reactions.map(({ day }) => day)),
    },
    { label: 'Nothing logged', shape: 'square', tone: 'textMuted', at: offsetsOf(daysWithNothing) },
  ];
  return {
    xRange: [0, lastOffset],
    xTicks: [...ticks].map((x) => ({ x, label: formats.date(addDays(firstDay, x)) })),
    markers,
  };
}
