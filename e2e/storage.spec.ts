import { signIn, signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { press, refresh } from './support/household';
import { addPet, fillPetForm, petCard } from './support/pets';

test('full storage refuses a save and loses nothing', async ({ page, context, baseURL }) => {
  await signUp(page);
  await addPet(page);
  await refresh(page);
  await press(page, 'Add pet');
  await fillPetForm(page, { name: 'Pepper' });

  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await press(page, 'Save');
  await expect(page.getByText(/may be out of space/)).toBeVisible();
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await press(page, 'Save');
  await expect(petCard(page, 'Pepper')).toBeVisible();

  const leaveHanging = () => {};
  await page.route('**/api/**', leaveHanging);
  await page.reload();
  await expect(petCard(page, 'Biscuit')).toBeVisible();
  await expect(petCard(page, 'Pepper')).toBeVisible();
});

test('a browser keeps the records of more accounts than SQLite has files for', async ({ page }) => {
  test.slow();
  await page.route('**/api/sync', (route) => route.abort());
  const emails = [];
  for (let count = 0; count < 6; count++) {
    emails.push(await signUp(page));
    if (count === 0 || count === 5) await addPet(page, { name: `Pet ${count}` });
    await press(page, 'Settings');
    await press(page, /^Sign out/);
    await press(page, 'Keep and sign out');
    await page.getByRole('textbox', { name: 'Email' }).waitFor();
  }
  await signIn(page, emails[0]);
  await addPet(page, { name: 'Pepper' });
  await page.reload();
  await expect(petCard(page, 'Pet 0')).toBeVisible();
  await expect(petCard(page, 'Pepper')).toBeVisible();
});
