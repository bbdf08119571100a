import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../values/days';
import { unique } from '../../values/lists';
import { wasGiven, type Dose, type Schedule } from './records';

const FEWEST_DAYS_IN = { day: 1, week: 7, month: 28 };
/** For a medicine that is given as needed, when the vet named no gap. */
const SAME_OCCASION_MS = 30 * MINUTE_MS;
/** Two entries of one name may be a morning and an evening amount, or one medicine added twice. */
const NAMESAKE_MS = 4 * HOUR_MS;

/** The least time that the schedule leaves between doses, if it says. */
export function shortestGapMs(schedule: Schedule): number | null {
  switch (schedule.kind) {
    case 'daily': {
      const times = unique(schedule.times)
        .sort()
        .map((time) => Date.parse(`1970-01-01T${time}Z`));
      const firstTomorrow = Math.min(...times) + DAY_MS;
      return Math.min(...times.map((time, index) => (times[index + 1] ?? firstTomorrow) - time));
    }
    case 'interval':
      return schedule.count * FEWEST_DAYS_IN[schedule.unit] * DAY_MS;
    case 'as-needed':
      return schedule.gapHours === null ? null : schedule.gapHours * HOUR_MS;
  }
}

export function isSameName(first: { name: string }, second: { name: string }): boolean {
  const keyOf = (name: string) =>
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f\s.-]/g, '');
  return first.name === second.name || keyOf(first.name) === keyOf(second.name);
}

/** Whether two doses are of one medicine, and answer one time or are under `gapMs` apart. */
export function areWithin(gapMs: number, first: Dose, second: Dose): boolean {
  const apart = Math.abs(first.at - second.at);
  if (first.medicineId !== second.medicineId)
    return apart < Math.min(gapMs, NAMESAKE_MS) && isSameName(first, second);
  return apart < gapMs || (first.dueAt !== null && first.dueAt === second.dueAt && apart < DAY_MS);
}

/** Each dose that was given on top of an earlier one, with that one. The earliest come first. */
export function doubledDoses<Logged extends Dose>(
  doses: readonly Logged[],
): [earlier: Logged, later: Logged][] {
  const pairs: [Logged, Logged][] = [];
  const latest = new Map<string, Logged>();
  for (const dose of doses.filter(wasGiven).sort((first, second) => first.at - second.at)) {
    const gap = shortestGapMs(dose.schedule);
    const earlier = [...latest.values()].find((other) =>
      areWithin(gap === null ? SAME_OCCASION_MS : gap / 2, other, dose),
    );
    if (earlier) pairs.push([earlier, dose]);
    latest.set(dose.medicineId, dose);
  }
  return pairs;
}
