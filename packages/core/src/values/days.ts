import { DateTime } from 'luxon';
import type { Day } from './schemas';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function toDay(date: DateTime): Day {
  const day = date.toISODate();
  if (day === null) throw new RangeError(`Not a date: ${date.invalidExplanation}`);
  return day;
}

function onCalendar(day: Day): DateTime {
  return DateTime.fromISO(day, { zone: 'utc' });
}

export function dayOf(instant: number, timeZone: string): Day {
  return toDay(DateTime.fromMillis(instant, { zone: timeZone }));
}

/** The wall-clock time, `HH:mm`. */
export function timeOf(instant: number, timeZone: string): string {
  return DateTime.fromMillis(instant, { zone: timeZone, locale: 'en' }).toFormat('HH:mm');
}

/** A time that daylight saving skips moves forward with the clocks. */
export function instantOf(day: Day, time: string, timeZone: string): number {
  return DateTime.fromISO(`${day}T${time}`, { zone: timeZone }).toMillis();
}

export function startOfDay(day: Day, timeZone: string): number {
  return instantOf(day, '00:00', timeZone);
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addMonths(day: Day, months: number): Day {
  return toDay(onCalendar(day).plus({ months }));
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function wholeMonthsBetween(from: Day, to: Day): number {
  return Math.floor(onCalendar(to).diff(onCalendar(from), 'months').months);
}
