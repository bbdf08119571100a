import { dayOf, instantOf, MINUTE_MS, timeOf } from '@pfs/core/values/days';
import { z } from 'zod';

const EARLIEST_DAY = '1990-01-01';
/** People round the time up. */
const GRACE_MS = 5 * MINUTE_MS;

export interface When {
  day: string;
  time: string;
  openedAt: number;
}

export function whenOf(at: number, timeZone: string): When {
  return { day: dayOf(at, timeZone), time: timeOf(at, timeZone), openedAt: at };
}

export function dayField(missing: string) {
  return z.iso.date(missing).refine((day) => day >= EARLIEST_DAY, 'Check the year');
}

/** An untouched time keeps its seconds, and so its place among records of the same minute. */
export function whenField(timeZone: string, now: () => number) {
  return z
    .object({
      day: dayField('Choose a date'),
      time: z.iso.time('Choose a time'),
      openedAt: z.number(),
    })
    .transform(({ day, time, openedAt }, context) => {
      const opened = whenOf(openedAt, timeZone);
      if (day === opened.day && time === opened.time) return openedAt;

      const at = instantOf(day, time, timeZone);
      if (at > now() + GRACE_MS) {
        const field = day > dayOf(now(), timeZone) ? 'day' : 'time';
        context.addIssue({ code: 'custom', path: [field], message: 'This is in the future' });
      }
      return Math.min(at, now());
    });
}
