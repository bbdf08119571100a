import type { Medicine, Schedule } from '@pfs/core/diary/medicine/records';
import type { Formats } from './formats';
import { countOf, listOf } from './grammar';

const TIMES_A_DAY: Partial<Record<number, string>> = { 1: 'Once', 2: 'Twice' };

/** "Twice a day", "Every 12 weeks" or "As needed". */
export function frequencyText(schedule: Schedule): string {
  switch (schedule.kind) {
    case 'daily':
      return `${TIMES_A_DAY[schedule.times.length] ?? `${schedule.times.length} times`} a day`;
    case 'interval':
      return `Every ${schedule.count === 1 ? schedule.unit : countOf(schedule.count, schedule.unit)}`;
    case 'as-needed':
      return 'As needed';
  }
}

/** "New York time" for America/New_York. */
export function clockName(timeZone: string): string {
  return `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}

/** The frequency with its times or limits. */
export function scheduleText(
  { schedule, timeZone }: Pick<Medicine, 'schedule' | 'timeZone'>,
  formats: Formats,
): string {
  const frequency = frequencyText(schedule);
  switch (schedule.kind) {
    case 'daily': {
      const clock = timeZone === formats.timeZone ? '' : `, ${clockName(timeZone)}`;
      return `${frequency}, at ${listOf(schedule.times.map(formats.timeOfDay))}${clock}`;
    }
    case 'interval':
      return frequency;
    case 'as-needed': {
      const { gapHours, mostADay } = schedule;
      return [
        frequency,
        ...(gapHours === null ? [] : [`at least ${countOf(gapHours, 'hour')} apart`]),
        ...(mostADay === null ? [] : [`at most ${mostADay} in 24 hours`]),
      ].join(', ');
    }
  }
}
