import { addDays, dayOf, daysBetween } from '../../values/days';
import type { Day } from '../../values/schemas';
import {
  itchScoreRemindersOn,
  mealRemindersOn,
  VACCINATION_NOTICE_DAYS,
  vaccinationReminders,
  type Agenda,
  type Reminder,
} from './reminders';

/** iOS keeps this many for an app, and drops the rest without a word. */
export const MAX_PENDING_NOTIFICATIONS = 64;
const MAX_VACCINATION_ALERTS = 24;

/** One notification: the reminders of one kind that fall together, or the word that they ran out. */
export type Alert =
  { kind: Reminder['kind']; at: number; reminders: Reminder[] } | { kind: 'paused'; at: number };

function soonestFirst(first: { at: number }, second: { at: number }): number {
  return first.at - second.at;
}

function alertsAfter(now: number, reminders: readonly Reminder[]): Alert[] {
  const alerts = new Map<string, Alert & { reminders: Reminder[] }>();
  for (const reminder of reminders.filter(({ at }) => at > now)) {
    const { kind, at } = reminder;
    const others = alerts.get(`${kind} ${at}`)?.reminders ?? [];
    alerts.set(`${kind} ${at}`, { kind, at, reminders: [...others, reminder] });
  }
  return [...alerts.values()].sort(soonestFirst);
}

function dailyAlerts(room: number, agenda: Agenda, now: number, timeZone: string): Alert[] {
  const today = dayOf(now, timeZone);
  const alerts: Alert[] = [];
  for (let ahead = 0; ahead <= 2 * room && alerts.length <= room; ahead += 1) {
    const day = addDays(today, ahead);
    alerts.push(
      ...alertsAfter(now, [
        ...mealRemindersOn(day, agenda, timeZone),
        ...itchScoreRemindersOn(day, agenda, timeZone),
      ]),
    );
  }
  const firstLeftOut = alerts[room - 1];
  if (!firstLeftOut) return alerts;
  return [...alerts.slice(0, room - 1), { kind: 'paused', at: firstLeftOut.at }];
}

/**
 * The notifications to have pending. Vaccinations get their places first: months away, they would
 * otherwise be crowded out by meals, and missed by an owner who doesn't open the app in between.
 */
export function scheduleAlerts(agenda: Agenda, now: number, timeZone: string): Alert[] {
  const noticeDays = (dueOn: Day) => [addDays(dueOn, -VACCINATION_NOTICE_DAYS), dueOn];
  const vaccinations = alertsAfter(now, vaccinationReminders(noticeDays, agenda, timeZone));
  const reserved = vaccinations.slice(0, MAX_VACCINATION_ALERTS);
  const daily = dailyAlerts(MAX_PENDING_NOTIFICATIONS - reserved.length, agenda, now, timeZone);
  return [...reserved, ...daily].sort(soonestFirst);
}

/** What has come due and hasn't been done, for showing in the app. */
export function dueReminders(agenda: Agenda, now: number, timeZone: string): Reminder[] {
  const today = dayOf(now, timeZone);
  const meals = [addDays(today, -1), today]
    .flatMap((day) => mealRemindersOn(day, agenda, timeZone))
    .filter(({ until }) => now < until);
  const daily = [...meals, ...itchScoreRemindersOn(today, agenda, timeZone)];
  const todayIfNear = (dueOn: Day) =>
    daysBetween(today, dueOn) <= VACCINATION_NOTICE_DAYS ? [today] : [];
  return [
    ...daily.filter(({ at }) => at <= now).sort(soonestFirst),
    ...vaccinationReminders(todayIfNear, agenda, timeZone),
  ];
}
