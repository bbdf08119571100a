import type { Reminder, ReminderKind } from '@pfs/core/diary/reminders/reminders';
import type { Alert } from '@pfs/core/diary/reminders/schedule';
import { unique } from '@pfs/core/values/lists';
import type { Formats } from './formats';
import { countOf, listOf } from './grammar';

function dueText(daysLeft: number): string {
  if (daysLeft === 0) return 'due today';
  return daysLeft > 0
    ? `due in ${countOf(daysLeft, 'day')}`
    : `${countOf(-daysLeft, 'day')} overdue`;
}

interface Wording<Kind extends ReminderKind> {
  title: (petNames: string) => string;
  line: (reminder: Reminder<Kind>, formats: Formats) => string;
  /** A closed app doesn't sync, so it can't know whether another member has seen to it. */
  body?: (lines: string) => string;
}

const MEDICINE = {
  title: (petNames: string) => `Medicine for ${petNames}`,
  body: (lines: string) => `${lines} Open the app first, in case it has been given.`,
};

const WORDINGS: { [Kind in ReminderKind]: Wording<Kind> } = {
  meal: {
    title: (petNames) => `Meal time for ${petNames}`,
    line: ({ pet, at }, formats) => `${pet.name}’s ${formats.time(at)} meal isn’t logged`,
    body: () => 'Open the app to see the last meal and log this one.',
  },
  'itch-score': {
    title: () => 'Food trial',
    line: ({ pet }) => `${pet.name} has no itch score today`,
  },
  dose: { ...MEDICINE, line: ({ pet, medicine }) => `${pet.name}’s ${medicine} is due` },
  treatment: {
    ...MEDICINE,
    line: ({ pet, medicine, daysLeft }) => `${pet.name}’s ${medicine} is ${dueText(daysLeft)}`,
  },
  vaccination: {
    title: () => 'Vaccination',
    line: ({ pet, vaccine, daysLeft }) => `${pet.name}’s ${vaccine} is ${dueText(daysLeft)}`,
  },
};

export function reminderText<Kind extends ReminderKind>(
  reminder: Reminder<Kind>,
  formats: Formats,
): string {
  const { line }: Wording<Kind> = WORDINGS[reminder.kind];
  return line(reminder, formats);
}

export function alertText(alert: Alert, formats: Formats): { title: string; body: string } {
  if (alert.kind === 'paused') {
    return { title: 'Reminders have paused', body: 'Open the app to keep them coming.' };
  }
  const { title, body } = WORDINGS[alert.kind];
  const lines = alert.reminders.map((reminder) => `${reminderText(reminder, formats)}.`).join(' ');
  return {
    title: title(listOf(unique(alert.reminders.map(({ pet }) => pet.name)))),
    body: body?.(lines) ?? lines,
  };
}
