import { wasGiven, type Dose } from '@pfs/core/diary/medicine/records';
import { MAX_ITCH_SCORE } from '@pfs/core/diary/trial/records';
import { foodName } from '@pfs/core/food/food-name';
import { lengthOf, type Dated, type Period } from '@pfs/core/reports/period';
import { runsOf } from '@pfs/core/reports/runs';
import type { PeriodReport, ReportedTrial } from '@pfs/core/reports/vet-report';
import { addDays } from '@pfs/core/values/days';
import { unique } from '@pfs/core/values/lists';
import { loggedDay } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';
import type { VetReport } from '../../../data/vet-report';
import type { Formats } from '../../../text/formats';
import { capitalised } from '../../../text/grammar';
import { weightPlot } from '../../../ui/chart/weight-plot';
import type { Chart, Lane, Span } from '../pdf/content';
import { BEFORE } from './outside';

const MOST_LANES = { foods: 6, medicines: 5 };
const MOST_TICKS = 8;
const HEIGHTS = { glance: 36, full: 90 };

/** Lanes on an axis that counts days from `firstDay`, which is 1. */
function lanesFrom(firstDay: Day) {
  const numberOf = (lastDay: Day) => lengthOf({ firstDay, lastDay });
  const spansOf = (days: Day[]): Span[] => runsOf(unique(days).sort().map(numberOf));

  /** When there are too many, those on the fewest days share a lane. */
  function bars(kind: keyof typeof MOST_LANES, tone: Lane['tone'], all: [string, Day[]][]): Lane[] {
    const most = MOST_LANES[kind];
    const byDays = [...all].reverse().sort(([, first], [, second]) => second.length - first.length);
    const rare = all.length > most ? byDays.slice(most - 1) : [];
    const shown = all.filter((each) => !rare.includes(each));
    shown.push([`${rare.length} other ${kind}`, rare.flatMap(([, days]) => days)]);
    return shown.map(([label, days]) => ({ label, shape: 'square', tone, spans: spansOf(days) }));
  }

  return {
    bars,
    marks: (
      label: string,
      shape: Lane['shape'],
      tone: Lane['tone'],
      entries: { day: Day }[],
    ): Lane => ({ label, shape, tone, spans: entries.flatMap(({ day }) => spansOf([day])) }),
    stretches: (label: string, tone: Lane['tone'], periods: Period[]): Lane => ({
      label,
      shape: 'square',
      tone,
      spans: periods.map((each) => ({
        first: numberOf(each.firstDay),
        last: numberOf(each.lastDay),
      })),
    }),
    medicines(doses: Dated<Dose>[]): Lane[] {
      const byLabel = new Map<string, Set<Day>>();
      for (const { name, amount, day } of doses.filter(wasGiven)) {
        const label = `${name}, ${amount}`;
        byLabel.set(label, (byLabel.get(label) ?? new Set<Day>()).add(day));
      }
      return bars(
        'medicines',
        'text',
        [...byLabel].map(([label, days]) => [label, [...days]]),
      );
    },
  };
}

export function weightChart(
  { period: { weighings, weighingBefore }, present: { goal: progress } }: VetReport,
  formats: Formats,
  size: keyof typeof HEIGHTS,
): Chart[] {
  const known = weighingBefore ? [weighingBefore, ...weighings] : weighings;
  const [first, latest] = [known[0], known.at(-1)];
  if (!first || !latest || first === latest) return [];

  const hadGoal = progress && progress.goal.startDay < loggedDay(latest, formats.timeZone);
  const plot = weightPlot(known, hadGoal ? progress : null, formats, { looksAhead: false });
  if (!plot) return [];
  const { decimals, symbol } = formats.units.bodyWeight;
  const key = [
    plot.target && `Dashed: ${plot.target.label}`,
    plot.band && `Shaded: ${plot.band.label}`,
  ];
  return [
    {
      plot: {
        ...plot,
        xTicks: [first, latest].map((end) => ({ x: end.at, label: formats.loggedDate(end) })),
      },
      yAxis: { height: HEIGHTS[size], format: (y) => `${formats.number(y, decimals)} ${symbol}` },
      key: key.filter(Boolean).join(' · '),
      ifRoom: size === 'glance',
    },
  ];
}

/** The days on which each food was eaten and each medicine given, around those with a reaction. */
export function eventsChart(period: PeriodReport, formats: Formats): Chart[] {
  const { firstDay, foods, reactions, doses, gaps } = period;
  if (foods.length + reactions.length + doses.length === 0) return [];
  const lanes = lanesFrom(firstDay);
  const length = lengthOf(period);
  const ticks = unique([0, 0.25, 0.5, 0.75, 1].map((share) => Math.round(share * (length - 1))));
  return [
    {
      plot: {
        xRange: [0.5, length + 0.5],
        xTicks: ticks.map((offset) => ({
          x: offset + 1,
          label: formats.date(addDays(firstDay, offset)),
        })),
      },
      lanesBelow: [
        lanes.marks('Reaction', 'circle', 'danger', reactions),
        ...lanes.bars(
          'foods',
          'accent',
          foods.map(({ name, days }) => [name, [...days.keys()]]),
        ),
        ...lanes.medicines(doses),
        lanes.stretches('Nothing logged', 'outline', gaps),
      ],
    },
  ];
}

export function trialChart(timeline: ReportedTrial, period: Period): Chart {
  const { trial, lastDayNumber, scores, challenges, slips, reactions, doses } = timeline;
  const lanes = lanesFrom(trial.startDay);
  const before = { firstDay: trial.startDay, lastDay: addDays(period.firstDay, -1) };
  const step = 7 * Math.ceil(lastDayNumber / 7 / MOST_TICKS);
  const ticks = Array.from(
    { length: Math.ceil(lastDayNumber / step) },
    (_, index) => 1 + index * step,
  );
  return {
    plot: {
      xRange: [0.5, lastDayNumber + 0.5],
      xTicks: ticks.map((x) => ({ x, label: `Day ${x}` })),
      yRange: [0, MAX_ITCH_SCORE],
      line: scores.map(({ dayNumber, score }) => ({ x: dayNumber, y: score })),
    },
    yAxis:
      scores.length > 0 ? { height: HEIGHTS.full, format: (score) => `Itch ${score}` } : undefined,
    lanesAbove: [
      lanes.stretches(
        capitalised(BEFORE),
        'outline',
        trial.startDay < period.firstDay ? [before] : [],
      ),
      ...challenges.map(({ challenge, day, lastDay }) =>
        lanes.stretches(`${foodName(challenge.food.product)} brought back`, 'accent', [
          { firstDay: day, lastDay },
        ]),
      ),
    ],
    lanesBelow: [
      lanes.marks('Reaction', 'circle', 'danger', reactions),
      lanes.marks('Slip', 'triangle', 'warning', slips),
      ...lanes.medicines(doses),
    ],
  };
}
