import {
  addDays,
  addMonths,
  dayOf,
  HOUR_MS,
  instantOf,
  startOfDay,
  wholeMonthsBetween,
} from '../../values/days';
import type { Day } from '../../values/schemas';
import { instantsAround, turnsOn, type Turn } from '../daily-turns';
import { wasGiven, type Dose, type Medicine, type ScheduleOf } from './records';

const EARLY_SHARE = 1 / 4;
/** A schedule that is set just after one of its times still asks for that dose. */
const SETTING_UP_MS = HOUR_MS;
/** A bedtime dose that slips past midnight doesn't move the days that follow. */
const SAME_TURN_MS = 12 * HOUR_MS;

/** A medicine with its own latest doses: all that decides what is due. */
export interface Regimen<M extends Medicine = Medicine, D extends Dose = Dose> {
  medicine: M;
  doses: readonly D[];
}

function nearest(instants: readonly number[], to: number): number {
  const distance = Math.min(...instants.map((at) => Math.abs(at - to)));
  return instants.includes(to - distance) ? to - distance : to + distance;
}

/** A day's turns for which nothing is logged, earliest first. Only a daily schedule has any. */
export function unloggedTurnsOn(day: Day, { medicine, doses }: Regimen): Turn[] {
  const { schedule, timeZone, scheduledAt, startDay, lastDay, stoppedAt } = medicine;
  const isInCourse = stoppedAt === null && day >= startDay && day <= (lastDay ?? day);
  if (schedule.kind !== 'daily' || !isInCourse) return [];

  // By the nearest, so that moving 8:00 to 9:00 doesn't ask again for a dose that was given.
  const around = instantsAround(day, schedule.times, timeZone).flat();
  const logged = doses.map((dose) =>
    nearest(around, (dose.schedule.kind === 'daily' ? dose.dueAt : null) ?? dose.at),
  );
  return turnsOn(day, schedule.times, timeZone, EARLY_SHARE).filter(
    ({ at }) => at >= scheduledAt - SETTING_UP_MS && !logged.includes(at),
  );
}

function intervalAfter(day: Day, { count, unit, firstDueOn }: ScheduleOf<'interval'>): Day {
  if (unit !== 'month') return addDays(day, unit === 'week' ? 7 * count : count);
  // Counted from the first while it keeps to its date, so that the 31st returns after February.
  const months = wholeMonthsBetween(firstDueOn, day);
  return addMonths(firstDueOn, months) === day
    ? addMonths(firstDueOn, months + count)
    : addMonths(day, count);
}

function countsFrom(dose: Dose): number {
  const { at, dueAt } = dose;
  if (dueAt === null) return at;
  if (Math.abs(at - dueAt) < SAME_TURN_MS) return dueAt;
  return wasGiven(dose) ? at : Math.max(at, dueAt);
}

/** A late or early dose moves the next one, so that a whole interval lies between them. */
export function nextDueOn({ medicine, doses }: Regimen, schedule: ScheduleOf<'interval'>): Day {
  const { firstDueOn } = schedule;
  const from = startOfDay(firstDueOn, medicine.timeZone);
  const isUnderIt = (dose: Dose) =>
    dose.schedule.kind === 'interval' && dose.schedule.firstDueOn === firstDueOn;
  const counted = doses.filter((dose) => isUnderIt(dose) || countsFrom(dose) >= from);
  if (counted.length === 0) return firstDueOn;
  const next = intervalAfter(
    dayOf(Math.max(...counted.map(countsFrom)), medicine.timeZone),
    schedule,
  );
  return next > firstDueOn ? next : firstDueOn;
}

function intervalTurn(regimen: Regimen, schedule: ScheduleOf<'interval'>): Turn | null {
  const { timeZone, lastDay } = regimen.medicine;
  const dueOn = nextDueOn(regimen, schedule);
  if (lastDay !== null && dueOn > lastDay) return null;
  return {
    at: instantOf(dueOn, schedule.time, timeZone),
    opensAt: startOfDay(dueOn, timeZone),
    closesAt: lastDay === null ? Infinity : startOfDay(addDays(lastDay, 1), timeZone),
  };
}

function turnsNear(now: number, regimen: Regimen, daysAhead: number): Turn[] {
  const { startDay, timeZone } = regimen.medicine;
  const today = dayOf(now, timeZone);
  return unloggedTurnsOn(addDays(startDay > today ? startDay : today, daysAhead), regimen);
}

/** The turn that is waiting, or else the one to come. Null if none will. */
export function nextTurn(regimen: Regimen, now: number): Turn | null {
  const { schedule, stoppedAt } = regimen.medicine;
  if (stoppedAt !== null || schedule.kind === 'as-needed') return null;
  if (schedule.kind === 'interval') {
    const turn = intervalTurn(regimen, schedule);
    return turn && now < turn.closesAt ? turn : null;
  }
  for (const daysAhead of [-1, 0, 1, 2]) {
    const turn = turnsNear(now, regimen, daysAhead).find(({ closesAt }) => now < closesAt);
    if (turn) return turn;
  }
  return null;
}

/** The last turn to have closed with nothing logged, if nothing has been logged since. */
export function passedTurn(regimen: Regimen, now: number): Turn | null {
  const passed = [-1, 0]
    .flatMap((daysAhead) => turnsNear(now, regimen, daysAhead))
    .findLast(({ closesAt }) => closesAt <= now);
  return passed && regimen.doses.every(({ at }) => at < passed.at) ? passed : null;
}

/** The scheduled time that a dose at `at` answers. A repeat answers the same one again. */
export function dueAtOf(regimen: Regimen, at: number): number | null {
  const { schedule, timeZone } = regimen.medicine;
  const turn = nextTurn(regimen, at);
  if (schedule.kind !== 'daily' || (turn && turn.opensAt <= at)) return turn?.at ?? null;
  return nearest(instantsAround(dayOf(at, timeZone), schedule.times, timeZone).flat(), at);
}
