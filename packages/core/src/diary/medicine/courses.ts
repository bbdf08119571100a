import { dayOf, daysBetween, DAY_MS } from '../../values/days';
import { loggedDay } from '../../values/moment';
import type { Day } from '../../values/schemas';
import type { Dose, Medicine, Schedule } from './records';
import { shortestGapMs } from './spacing';

/** Days with no dose, beyond what the schedule leaves, that make a break worth showing. */
const BREAK_DAYS = 7;

/** Null while it has no end. */
export function endDayOf({ lastDay, stoppedAt, timeZone }: Medicine): Day | null {
  if (stoppedAt === null) return lastDay;
  const stoppedOn = dayOf(stoppedAt, timeZone);
  return lastDay !== null && lastDay < stoppedOn ? lastDay : stoppedOn;
}

/** Neither stopped nor finished. It may be yet to start. */
export function isCurrent({ lastDay, stoppedAt }: Medicine, today: Day): boolean {
  return stoppedAt === null && (lastDay === null || lastDay >= today);
}

/** Whether or not any dose was logged. */
export function wasPrescribedDuring(medicine: Medicine, [first, last]: [Day, Day]): boolean {
  const endDay = endDayOf(medicine) ?? last;
  return medicine.startDay <= last && endDay >= first && endDay >= medicine.startDay;
}

/** A run of logged doses of one medicine, at one amount and frequency. */
export interface Course extends Pick<Dose, 'medicineId' | 'name' | 'amount' | 'schedule'> {
  firstDay: Day;
  lastDay: Day;
  given: number;
  skipped: number;
}

function frequencyOf(schedule: Schedule): string {
  if (schedule.kind === 'interval') return `${schedule.count} ${schedule.unit}`;
  return schedule.kind === 'daily' ? String(schedule.times.length) : schedule.kind;
}

function continues(course: Course, { name, amount, schedule }: Dose, day: Day): boolean {
  const usualDays = (shortestGapMs(schedule) ?? 0) / DAY_MS;
  return (
    course.name === name &&
    course.amount === amount &&
    frequencyOf(course.schedule) === frequencyOf(schedule) &&
    daysBetween(course.lastDay, day) <= 1.5 * usualDays + BREAK_DAYS
  );
}

/** What these doses add up to, the earliest first. */
export function coursesOf(doses: readonly Dose[], timeZone: string): Course[] {
  const courses: Course[] = [];
  const latest = new Map<string, Course>();
  for (const dose of [...doses].sort((first, second) => first.at - second.at)) {
    const { medicineId, name, amount, schedule } = dose;
    const day = loggedDay(dose, timeZone);
    let course = latest.get(medicineId);
    if (!course || !continues(course, dose, day)) {
      const prescribed = { medicineId, name, amount, schedule };
      course = { ...prescribed, firstDay: day, lastDay: day, given: 0, skipped: 0 };
      courses.push(course);
      latest.set(medicineId, course);
    }
    if (day > course.lastDay) course.lastDay = day;
    course[dose.outcome] += 1;
  }
  return courses;
}
