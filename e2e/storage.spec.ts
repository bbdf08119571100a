import { signUp } from './support/account';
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
