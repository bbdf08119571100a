import type { Page } from '@playwright/test';
import { createHousehold, emailedCode, newEmail } from './support/account';
import { expect, test } from './support/fixtures';

async function goToProvider(page: Page, provider: 'Google' | 'Apple') {
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  await expect(page.getByRole('heading', { name: `Local ${provider} sign-in` })).toBeVisible();
}

async function continueAs(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('social sign-in: Google makes an account, which Apple reaches only with an emailed code', async ({
  page,
  newDevice,
}) => {
  const email = newEmail().replace('example.com', 'gmail.com');

  await page.goto('/');
  await goToProvider(page, 'Google');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await goToProvider(page, 'Google');
  await continueAs(page, email);
  await createHousehold(page);
  expect(page.url()).not.toContain('social');

  const tablet = await newDevice();
  await tablet.goto('/');
  await goToProvider(tablet, 'Apple');
  await continueAs(tablet, email);
  await expect(tablet.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await tablet.getByRole('textbox', { name: 'Code' }).fill(await emailedCode(tablet, email));
  await tablet.getByRole('button', { name: 'Sign in' }).click();
  await expect(tablet.getByRole('heading', { name: 'Pets' })).toBeVisible();
});
