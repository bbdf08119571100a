import { addDays, daysBetween } from '../values/days';
import type { Day } from '../values/schemas';
import { runsOf } from './runs';

export interface Period {
  firstDay: Day;
  lastDay: Day;
}

export type Dated<Entry> = Entry & { day: Day };

export function lengthOf({ firstDay, lastDay }: Period): number {
  return daysBetween(firstDay, lastDay) + 1;
}

export function within<Entry extends { day: Day }>(
  { firstDay, lastDay }: Period,
  entries: readonly Entry[],
): Entry[] {
  return entries.filter(({ day }) => day >= firstDay && day <= lastDay);
}

/** The stretches of the period that lie between these of its days. */
export function gapsBetween(days: Iterable<Day>, period: Period): Period[] {
  const { firstDay } = period;
  const offsets = [...days].sort().map((day) => daysBetween(firstDay, day));
  const runs = runsOf([-1, ...offsets, lengthOf(period)]);
  return runs.flatMap(({ last }, index) => {
    const next = runs[index + 1];
    return next
      ? [{ firstDay: addDays(firstDay, last + 1), lastDay: addDays(firstDay, next.first - 1) }]
      : [];
  });
}
