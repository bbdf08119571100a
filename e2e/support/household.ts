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
  const button = page.getByRole('button', { name: 'Refresh', exact: true });
  await button.click();
  // The line beside it, since after a failed sync a pet's card has the same words.
  await expect(button.locator('..')).toHaveText(/^Last synced/);
}
