import { dayOf, instantOf, MINUTE_MS, timeOf } from '@pfs/core/values/days';
import { loggedZone, momentAt, type Moment } from '@pfs/core/values/moment';
import { z } from 'zod';

const EARLIEST_DAY = '1990-01-01';
/** People round the time up. */
const GRACE_MS = 5 * MINUTE_MS;

export interface When {
  day: string;
  time: string;
  openedAt: number;
  utcOffsetMinutes: number | null;
}

export function whenOf(moment: Moment, deviceZone: string): When {
  const { at, utcOffsetMinutes } = moment;
  const zone = loggedZone(moment, deviceZone);
  return { day: dayOf(at, zone), time: timeOf(at, zone), openedAt: at, utcOffsetMinutes };
}

export function dayField(missing: string) {
  return z.iso.date(missing).refine((day) => day >= EARLIEST_DAY, 'Check the year');
}

/** An untouched time keeps its seconds, and so its place among records of the same minute. */
export function whenField(deviceZone: string, now: () => number) {
  return z
    .object({
      day: dayField('Choose a date'),
      time: z.iso.time('Choose a time'),
      openedAt: z.number(),
      utcOffsetMinutes: z.number().nullable(),
    })
    .transform(({ day, time, openedAt, utcOffsetMinutes }, context): Moment => {
      const moment = { at: openedAt, utcOffsetMinutes };
      const opened = whenOf(moment, deviceZone);
      if (day === opened.day && time === opened.time) return moment;

      // An entry made abroad is edited by that place's clock.
      const isFromHere = utcOffsetMinutes === momentAt(openedAt, deviceZone).utcOffsetMinutes;
      const timeZone = isFromHere ? deviceZone : loggedZone(moment, deviceZone);
      const at = instantOf(day, time, timeZone);
      if (at > now() + GRACE_MS) {
        const field = day > dayOf(now(), timeZone) ? 'day' : 'time';
        context.addIssue({ code: 'custom', path: [field], message: 'This is in the future' });
      }
      return momentAt(Math.min(at, now()), timeZone);
    });
}
