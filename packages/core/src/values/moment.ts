import { DateTime, FixedOffsetZone } from 'luxon';
import { z } from 'zod';
import { DAY_MS, dayOf, MINUTE_MS } from './days';
import { instantSchema, type Day } from './schemas';

const FURTHEST_OFFSET_MINUTES = 14 * 60;

/** An instant and the clock that it was logged by, so that travel moves no entry to another day. */
export const momentSchema = z.object({
  at: instantSchema,
  /** Null where it isn't known. The device's time zone then stands in. */
  utcOffsetMinutes: z
    .int()
    .min(-FURTHEST_OFFSET_MINUTES)
    .max(FURTHEST_OFFSET_MINUTES)
    .nullable()
    .default(null),
});
export type Moment = z.infer<typeof momentSchema>;

export function momentAt(at: number, timeZone: string): Moment {
  return { at, utcOffsetMinutes: DateTime.fromMillis(at, { zone: timeZone }).offset };
}

export function momentOf({ at, utcOffsetMinutes }: Moment): Moment {
  return { at, utcOffsetMinutes };
}

export function loggedZone({ utcOffsetMinutes }: Moment, deviceZone: string): string {
  return utcOffsetMinutes === null ? deviceZone : FixedOffsetZone.instance(utcOffsetMinutes).name;
}

export function loggedDay({ at, utcOffsetMinutes }: Moment, deviceZone: string): Day {
  if (utcOffsetMinutes === null) return dayOf(at, deviceZone);
  return new Date(at + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Every instant that falls on these days somewhere in the world. `to` is exclusive. */
export function widestSpanOf(first: Day, last: Day): { from: number; to: number } {
  const margin = FURTHEST_OFFSET_MINUTES * MINUTE_MS;
  return { from: Date.parse(first) - margin, to: Date.parse(last) + DAY_MS + margin };
}
