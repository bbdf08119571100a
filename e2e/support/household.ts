import { expect, type Page } from '@playwright/test';

export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Starts on the Pets tab. */
export async function openHousehold(page: Page) {
  await press(page, 'Settings');
  await press(page, /^Household/);
}

/** Starts and ends on the Pets tab. */
export async function createInviteCode(page: Page) {
  await openHousehold(page);
  await press(page, 'Create invite code');
  const code = await page.getByRole('group', { name: 'Invite code' }).innerText();
  await press(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await press(page, 'Back');
  return code;
}

/** On the Pets tab: syncs, and waits until nothing is left to send. */
export async function refresh(page: Page) {
  await press(page, 'Refresh');
  await expect(page.getByText(/^Last synced/).filter({ visible: true })).toBeVisible();
}
