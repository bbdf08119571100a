import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../values/days';
import { unique, uniqueBy } from '../../values/lists';
import { keyOfName } from '../care/names';
import { wasGiven, type Dose, type Schedule } from './records';

const FEWEST_DAYS_IN = { day: 1, week: 7, month: 28 };
/** For a medicine that is given as needed, when the vet named no gap. */
const SAME_OCCASION_MS = 30 * MINUTE_MS;
const RECENTLY_MS = 4 * HOUR_MS;
const STILL_URGENT_MS = 2 * DAY_MS;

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
  return keyOfName(first.name) === keyOfName(second.name);
}

function areWithin(gapMs: number, dose: Dose, other: Dose): boolean {
  const apart = Math.abs(dose.at - other.at);
  if (dose.medicineId !== other.medicineId) {
    // Two entries of one name may be one medicine added twice, or two amounts given in turn.
    const couldAlternate = gapMs < 2 * DAY_MS && apart >= RECENTLY_MS;
    return apart < gapMs && !couldAlternate && isSameName(dose, other);
  }
  const isForOneTurn =
    dose.schedule.kind === 'daily' && dose.dueAt !== null && dose.dueAt === other.dueAt;
  return isForOneTurn || apart < gapMs;
}

/** The shorter of their schedules' gaps, so that a step down in a taper raises no alarm. */
function gapBetween(dose: Dose, other: Dose): number | null {
  const gap = shortestGapMs(dose.schedule);
  return gap && Math.min(gap, shortestGapMs(other.schedule) ?? gap);
}

/** For the same turn, or under half the gap from the other. */
export function doubles(dose: Dose, other: Dose): boolean {
  const gap = gapBetween(dose, other);
  return areWithin(gap === null ? SAME_OCCASION_MS : gap / 2, dose, other);
}

/** Near enough to ask first. A gap that the vet named has no leeway. */
export function crowds(dose: Dose, other: Dose): boolean {
  const gap = gapBetween(dose, other) ?? RECENTLY_MS;
  return areWithin(dose.schedule.kind === 'as-needed' ? gap : 0.75 * gap, dose, other);
}

/** Each dose that was given on top of an earlier one, with that one. The earliest come first. */
export function doubledDoses<Logged extends Dose>(
  doses: readonly Logged[],
): [earlier: Logged, later: Logged][] {
  const given = doses.filter(wasGiven).sort((first, second) => first.at - second.at);
  return given.flatMap((dose, index): [Logged, Logged][] => {
    const since = dose.at - Math.max(shortestGapMs(dose.schedule) ?? 0, DAY_MS);
    for (let back = index - 1; back >= 0; back -= 1) {
      const earlier = given[back];
      if (!earlier || earlier.at < since) break;
      if (doubles(dose, earlier)) return [[earlier, dose]];
    }
    return [];
  });
}

/** The latest such pair of each medicine, while a vet could still act on it. */
export function recentlyDoubled<Logged extends Dose>(doses: readonly Logged[], now: number) {
  const recent = doubledDoses(doses).filter(([, later]) => now - later.at < STILL_URGENT_MS);
  return uniqueBy(recent.reverse(), ([, later]) => keyOfName(later.name));
}
