import type { Turn } from '@pfs/core/diary/daily-turns';
import { endDayOf } from '@pfs/core/diary/medicine/courses';
import type { Dose, Medicine } from '@pfs/core/diary/medicine/records';
import { DAY_MS, dayOf, HOUR_MS, MINUTE_MS } from '@pfs/core/values/days';
import type { Kept } from '@pfs/core/values/kept';
import type { Day } from '@pfs/core/values/schemas';
import type { Formats } from '../../text/formats';
import { countOf } from '../../text/grammar';

export interface Telling {
  now: number;
  formats: Formats;
  authorName: (authorId: string | null) => string;
}

function dayText(at: number, { now, formats }: Telling): string {
  const day = formats.relativeDay(dayOf(at, formats.timeZone), dayOf(now, formats.timeZone));
  return /\p{N}/u.test(day) ? `on ${day}` : day.toLowerCase();
}

/** By this phone's clock, whichever one it was logged on, so that it can be compared with now. */
export function whenText(at: number, telling: Telling): string {
  return `${dayText(at, telling)} at ${telling.formats.time(at)}`.replace(/^today /, '');
}

export function spanText(ms: number): string {
  if (ms < MINUTE_MS) return 'under a minute';
  if (ms < 2 * HOUR_MS) return countOf(Math.floor(ms / MINUTE_MS), 'minute');
  return ms < 2 * DAY_MS
    ? countOf(Math.round(ms / HOUR_MS), 'hour')
    : countOf(Math.round(ms / DAY_MS), 'day');
}

/** "given at 8:02 by you". */
export function doseText({ outcome, at, authorId }: Kept<Dose>, telling: Telling): string {
  return `${outcome} ${whenText(at, telling)} by ${telling.authorName(authorId)}`;
}

/** A treatment is due on a day. Its time is only when the reminder rings. */
export function turnText(
  { at }: Pick<Turn, 'at'>,
  { schedule }: Pick<Medicine, 'schedule'>,
  telling: Telling,
): string {
  return (schedule.kind === 'interval' ? dayText : whenText)(at, telling);
}

export function courseText(medicine: Medicine, today: Day, { date }: Formats): string {
  const { startDay } = medicine;
  const endDay = endDayOf(medicine);
  if (endDay === null) return `${startDay > today ? 'From' : 'Since'} ${date(startDay)}`;
  return endDay <= startDay ? date(endDay) : `${date(startDay)} to ${date(endDay)}`;
}
