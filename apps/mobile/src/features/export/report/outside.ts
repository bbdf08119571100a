import type { Period } from '@pfs/core/reports/period';
import { unique } from '@pfs/core/values/lists';
import { loggedDay } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';
import type { Formats } from '../../../text/formats';

export const BEFORE = 'before this period';

/** Empty for a day of the period. */
function outsideText(day: Day, { firstDay, lastDay }: Period): string {
  if (day < firstDay) return ` (${BEFORE})`;
  return day > lastDay ? ' (after this period)' : '';
}

/** All that is said of the period uses these formats, so no date outside it can go unlabelled. */
export function labellingOutside(period: Period, formats: Formats): Formats {
  const date = (day: Day) => formats.date(day) + outsideText(day, period);
  return {
    ...formats,
    date,
    shortDate: date,
    loggedDate: (moment) => date(loggedDay(moment, formats.timeZone)),
  };
}

export function daysText({ firstDay, lastDay }: Period, formats: Formats): string {
  return unique([firstDay, lastDay]).map(formats.date).join(' to ');
}
