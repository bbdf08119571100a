import type { Fields, RecordType } from '@pfs/core/sync/record-types';
import { addDays, dayOf, MINUTE_MS, startOfDay } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { randomUUID } from 'node:crypto';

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
  around: (hour: number) => number;
}

export function pastDay(daysAgo: number, now: number, timeZone: string): PastDay {
  const day = addDays(dayOf(now, timeZone), -daysAgo);
  const midnight = startOfDay(day, timeZone);
  const around = (hour: number) =>
    midnight + (hour * 60 + ((daysAgo * 17 + hour * 7) % 45)) * MINUTE_MS;
  return { daysAgo, day, around };
}
