import { emailedCode, mailTo, newEmail, signUp } from './support/account';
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
  await page.reload();
  const right = await emailedCode(page, email);
  await code.fill(right === '000000' ? '000001' : '000000');
  await code.press('Enter');
  await expect(page.getByRole('alert')).toContainText('code');
  await code.fill(`${right.slice(0, 3)} ${right.slice(3)}`);
  await code.press('Enter');
  await expect(page.getByRole('heading', { name: 'Your household' })).toBeVisible();
});

test('when a stranger’s guesses have blocked codes, the emailed link signs in', async ({
  page,
  newDevice,
}) => {
  const email = newEmail();
  const newestLink = async () => /^http.*/m.exec((await mailTo(page, email))[0].text)[0];
  for (let codes = 0; codes < 2; codes++) {
    const sent = await page.request.post('/api/auth/codes', { data: { email } });
    const code = (await emailedCode(page, email)) === '000000' ? '000001' : '000000';
    const data = { ...(await sent.json()), code };
    for (let tries = 0; tries < 5; tries++) await page.request.post('/api/auth/session', { data });
  }
  const other = await newDevice();
  await other.goto(await newestLink());
  await other.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(other.getByRole('heading', { name: 'Your household' })).toBeVisible();

  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).dblclick();
  await page.getByRole('button', { name: 'Send a new code' }).dblclick({ delay: 100 });
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(await emailedCode(page, email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Link' }).fill(await newestLink());
  await page.getByRole('button', { name: 'Use the link' }).click();
  await expect(page.getByRole('heading', { name: 'Your household' })).toBeVisible();
  expect(await mailTo(page, email)).toHaveLength(4);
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
