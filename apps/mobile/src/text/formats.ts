import { daysBetween, MINUTE_MS } from '@pfs/core/values/days';
import { loggedDay, type Moment } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';
import { toShown, UNITS, type Unit, type UnitSystem } from '@pfs/core/values/units';

interface FormatOptions {
  locale: string;
  timeZone: string;
  unitSystem: UnitSystem;
}

const NEAR_DAYS: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function createFormats({ locale, timeZone, unitSystem }: FormatOptions) {
  const units = UNITS[unitSystem];
  const decimalMark = (0.5).toLocaleString(locale).includes(',') ? ',' : '.';
  const clockTime = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });

  const wallClock = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });

  function dayFormat(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (day: Day) => format.format(Date.parse(day));
  }

  const date = dayFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const dateThisYear = dayFormat({ weekday: 'short', day: 'numeric', month: 'short' });

  /** Never grouped, so that whatever is shown can be typed back unambiguously. */
  const number = (value: number, decimals = 0) =>
    String(Number(value.toFixed(decimals))).replace('.', decimalMark);
  const inUnit = (stored: number, unit: Unit) => number(toShown(stored, unit), unit.decimals);
  const amount = (stored: number, unit: Unit) => `${inUnit(stored, unit)} ${unit.symbol}`;

  return {
    locale,
    timeZone,
    unitSystem,
    units,
    number,
    /** The text that a number field opens with. */
    typed: (stored: number | null, unit: Unit) => (stored === null ? '' : inUnit(stored, unit)),
    bodyWeight: (kg: number) => amount(kg, units.bodyWeight),
    food: (grams: number) => amount(grams, units.food),
    distance: (km: number) => amount(km, units.distance),
    time: (instant: number) => clockTime.format(instant),
    /** An `HH:mm`, as people here write it. */
    timeOfDay: (time: string) => wallClock.format(Date.parse(`1970-01-01T${time}Z`)),
    /** By the clock that it was logged on. */
    loggedTime: ({ at, utcOffsetMinutes }: Moment) =>
      utcOffsetMinutes === null
        ? clockTime.format(at)
        : wallClock.format(at + utcOffsetMinutes * MINUTE_MS),
    loggedDate: (moment: Moment) => date(loggedDay(moment, timeZone)),
    date,
    shortDate: dayFormat({ day: 'numeric', month: 'short' }),
    weekday: dayFormat({ weekday: 'short' }),
    relativeDay: (day: Day, today: Day) => {
      const sameYear = day.slice(0, 4) === today.slice(0, 4);
      return NEAR_DAYS[daysBetween(today, day)] ?? (sameYear ? dateThisYear(day) : date(day));
    },
  };
}

export type Formats = ReturnType<typeof createFormats>;
