import type { Reminder } from '@pfs/core/diary/reminders/reminders';
import type { Alert } from '@pfs/core/diary/reminders/schedule';
import type { Formats } from './formats';
import { countOf, listOf } from './grammar';

function dueText(daysLeft: number): string {
  if (daysLeft === 0) return 'due today';
  return daysLeft > 0
    ? `due in ${countOf(daysLeft, 'day')}`
    : `${countOf(-daysLeft, 'day')} overdue`;
}

export function reminderText(reminder: Reminder, formats: Formats): string {
  const { name } = reminder.pet;
  switch (reminder.kind) {
    case 'meal':
      return `${name}’s ${formats.time(reminder.at)} meal isn’t logged`;
    case 'itch-score':
      return `${name} has no itch score today`;
    case 'vaccination':
      return `${name}’s ${reminder.vaccine} is ${dueText(reminder.daysLeft)}`;
  }
}

export function alertText(alert: Alert, formats: Formats): { title: string; body: string } {
  if (alert.kind === 'paused') {
    return { title: 'Reminders have paused', body: 'Open the app to keep them coming.' };
  }
  if (alert.kind === 'meal') {
    const names = listOf(alert.reminders.map(({ pet }) => pet.name));
    // A closed app doesn't sync, so it can't know whether another member has fed them.
    return {
      title: `Meal time for ${names}`,
      body: 'Open the app to see the last meal and log this one.',
    };
  }
  return {
    title: alert.kind === 'vaccination' ? 'Vaccination' : 'Food trial',
    body: alert.reminders.map((reminder) => `${reminderText(reminder, formats)}.`).join(' '),
  };
}
