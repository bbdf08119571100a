import { emailedCode, signUp } from './support/account';
import { expect, test } from './support/fixtures';

test('the web address for deleting an account leads there through sign-in', async ({
  page,
  newDevice,
}) => {
  const email = await signUp(page, { pro: false });
  const browser = await newDevice();
  await browser.goto('/settings/delete-account');
  await browser.getByRole('textbox', { name: 'Email' }).fill(email);
  await browser.getByRole('button', { name: 'Send code' }).click();
  const code = browser.getByRole('textbox', { name: 'Code' });
  await code.waitFor();
  await code.fill(await emailedCode(browser, email));
  await browser.getByRole('button', { name: 'Sign in' }).click();
  await expect(browser.getByRole('heading', { level: 1, name: /^Delete account/ })).toBeVisible();
});
