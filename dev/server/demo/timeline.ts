import { randomUUID } from 'node:crypto';
import type { Fields, RecordType } from '@pfs/core/sync/record-types';
import { addDays, dayOf, MINUTE_MS, startOfDay } from '@pfs/core/values/days';
import { momentAt, type Moment } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';

export type NewRecord<T extends RecordType = RecordType> = {
  [Type in T]: { type: Type; id: string; fields: Fields<Type> };
}[T];

export function newRecord<T extends RecordType>(
  type: T,
  fields: Fields<T>,
  id: string = randomUUID(),
): NewRecord<T> {
  return { type, id, fields };
}

export interface PastDay {
  daysAgo: number;
  day: Day;
  /** A few minutes after the hour, and not the same few every day. */
  around: (hour: number) => Moment;
}

export function pastDay(daysAgo: number, now: number, timeZone: string): PastDay {
  const day = addDays(dayOf(now, timeZone), -daysAgo);
  const midnight = startOfDay(day, timeZone);
  const around = (hour: number) =>
    momentAt(midnight + (hour * 60 + ((daysAgo * 17 + hour * 7) % 45)) * MINUTE_MS, timeZone);
  return { daysAgo, day, around };
}
