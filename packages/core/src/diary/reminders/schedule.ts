import { dayOf } from '../../values/days';
import { MAX_PENDING_NOTIFICATIONS, REMINDER_RULES } from './kinds';
import type { Agenda, Reminder, ReminderKind } from './reminders';

const KINDS = Object.keys(REMINDER_RULES) as ReminderKind[];

/** One notification: the reminders of one kind that fall together, or the word that they ran out. */
export type Alert =
  { kind: ReminderKind; at: number; reminders: Reminder[] } | { kind: 'paused'; at: number };

function soonestFirst(first: { at: number }, second: { at: number }): number {
  return first.at - second.at;
}

function remindersOf<Kind extends ReminderKind>(
  kind: Kind,
  which: 'ahead' | 'due',
  { settings, pets, now, timeZone }: Agenda & { now: number; timeZone: string },
): Reminder<Kind>[] {
  const { setting, [which]: find } = REMINDER_RULES[kind];
  if (!settings[setting] || !find) return [];
  const today = dayOf(now, timeZone);
  return pets
    .flatMap((pet) =>
      find({ pet, settings, now, today, timeZone }).map((timed) => ({ ...timed, kind, pet })),
    )
    .sort(soonestFirst);
}

function alertsOf(kind: ReminderKind, agenda: Agenda, now: number, timeZone: string): Alert[] {
  const byTime = new Map<number, Reminder[]>();
  for (const reminder of remindersOf(kind, 'ahead', { ...agenda, now, timeZone })) {
    if (reminder.at > now) byTime.set(reminder.at, [...(byTime.get(reminder.at) ?? []), reminder]);
  }
  return [...byTime].map(([at, reminders]) => ({ kind, at, reminders }));
}

/**
 * The notifications to have pending. Each kind gets its reserved places first, or meals would crowd
 * out next week's insulin and next month's flea chew. The soonest of the rest fill what is left.
 */
export function scheduleAlerts(agenda: Agenda, now: number, timeZone: string): Alert[] {
  const [kept, rest]: [Alert[], Alert[]] = [[], []];
  for (const kind of KINDS) {
    const alerts = alertsOf(kind, agenda, now, timeZone);
    kept.push(...alerts.splice(0, REMINDER_RULES[kind].reserved));
    rest.push(...alerts);
  }
  kept.push(...rest.sort(soonestFirst).splice(0, MAX_PENDING_NOTIFICATIONS - kept.length - 1));
  const [firstLeftOut] = rest;
  if (firstLeftOut) kept.push({ kind: 'paused', at: firstLeftOut.at });
  return kept.sort(soonestFirst);
}

/** What has come due and hasn't been done, for showing in the app. */
export function dueReminders(agenda: Agenda, now: number, timeZone: string): Reminder[] {
  return KINDS.flatMap((kind) => remindersOf(kind, 'due', { ...agenda, now, timeZone }));
}
