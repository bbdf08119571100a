import { addDays, dayOf, instantOf } from '@pfs/core/values/days';
import type { Page } from '@playwright/test';
import { PHONE } from './chromium';

const today = dayOf(Date.now(), PHONE.timezoneId);

export function daysFromToday(days: number) {
  return addDays(today, days);
}

/** Restarts the app, on the Pets tab, with the phone's clock moved. The server's stays as it is. */
export async function reopenAt(page: Page, day: string, time: string) {
  await page.clock.setSystemTime(instantOf(day, time, PHONE.timezoneId));
  await page.goto('/');
}
