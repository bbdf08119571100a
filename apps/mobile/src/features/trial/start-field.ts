import type { Start } from '@pfs/core/diary/trial/records';
import { startOf, type PossibleStarts } from '@pfs/core/diary/trial/spans';
import { dayOf, instantOf, MINUTE_MS, startOfDay, timeOf } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { z } from 'zod';
import type { Formats } from '../../text/formats';

export const typedStartSchema = z.object({
  startDay: z.iso.date('Choose a day'),
  /** Null until the owner sets one, so that it can follow the day. */
  startTime: z.iso.time('Choose a time').nullable(),
});

export interface StartRules extends PossibleStarts {
  /** Null for a new trial or food. */
  saved: Start | null;
  now: () => number;
  formats: Formats;
}

/** What starts today starts now, so that this morning stays in the stage before. */
function usualStart(day: Day, { saved, now, formats: { timeZone } }: StartRules): number {
  const at = saved?.startDay === day ? startOf(saved, timeZone) : now();
  return dayOf(at, timeZone) === day ? at : startOfDay(day, timeZone);
}

/** What the time field shows until the owner sets it. */
export function usualStartTime(day: Day, rules: StartRules): string {
  const {
    earliest,
    formats: { timeZone },
  } = rules;
  const at = Math.max(usualStart(day, rules), earliest);
  return day < dayOf(earliest, timeZone) ? '00:00' : timeOf(at, timeZone);
}

export function parseStart(
  { startDay, startTime }: z.infer<typeof typedStartSchema>,
  rules: StartRules,
  context: z.RefinementCtx,
): Start {
  const { earliest, lastDay, saved, formats } = rules;
  if (startDay === saved?.startDay && startTime === null)
    return { startDay, startedAt: saved.startedAt };

  const refuse = (field: string, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const firstDay = dayOf(earliest, formats.timeZone);
  const at =
    startTime === null
      ? usualStart(startDay, rules)
      : instantOf(startDay, startTime, formats.timeZone);
  if (startDay < firstDay || startDay > lastDay)
    refuse('startDay', `Choose a day from ${formats.date(firstDay)} to ${formats.date(lastDay)}`);
  else if (startTime !== null && at + MINUTE_MS <= earliest)
    refuse('startTime', `The one before ran until ${formats.time(earliest)}`);
  return { startDay, startedAt: Math.max(at, earliest) };
}
