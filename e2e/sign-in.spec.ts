import { emailedCode, newEmail, signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { addPet, petCard } from './support/pets';

test('sign-in offers a retry when the server is unreachable, and takes a code as typed', async ({
  page,
}) => {
  const email = newEmail();
  const code = page.getByRole('textbox', { name: 'Code' });
  await page.goto('/');
  await page.route('**/api/auth/codes', (route) => route.abort(), { times: 1 });
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await page.getByRole('button', { name: 'Retry' }).click();

  await code.waitFor();
  const right = await emailedCode(page, email);
  await code.fill(right === '000000' ? '000001' : '000000');
  await code.press('Enter');
  await expect(page.getByRole('alert')).toContainText('code');
  await code.fill(`${right.slice(0, 3)} ${right.slice(3)}`);
  await code.press('Enter');
  await expect(page.getByRole('heading', { name: 'Your household' })).toBeVisible();
});

test('a cached session opens and saves while every request hangs', async ({ page }) => {
  await signUp(page);
  await page.route('**/api/**', () => undefined);
  await page.reload();
  await addPet(page);
  await page.reload();
  await expect(petCard(page, 'Biscuit')).toBeVisible();
});

test('a second tab waits, and takes over when the first closes', async ({ page, context }) => {
  await signUp(page);
  await addPet(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await expect(petCard(second, 'Biscuit')).toBeVisible();
});
