import type { Page } from '@playwright/test';
import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { signIn } from './support/account';
import { addMeal, fillMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { press, refresh } from './support/household';
import { signInWith } from './support/household-seed';
import { openPet, petCard } from './support/pets';
import { biscuit, openScanTab, typeBarcode } from './support/scans';

const STEW = { food: 'Stew', amount: '200', kcalPerKg: '1000' };
const leaveHanging = () => undefined;

/** The page gets no chance to finish what it is doing. */
async function closeAndReopen(page: Page) {
  await page.close();
  const reopened = await page.context().newPage();
  await reopened.goto('/');
  return reopened;
}

test('closed mid-save and then mid-sync, the app keeps each meal once', async ({
  page: first,
  server,
  newDevice,
}) => {
  const email = await signInWith(first, server, [biscuit()]);
  await openPet(first, 'Biscuit');
  await press(first, 'Add meal');
  await fillMeal(first, STEW);
  await press(first, 'Back');
  await press(first, /^Resume draft/);
  await press(first, 'Save');

  const second = await closeAndReopen(first);
  await openPet(second, 'Biscuit');
  const mealOrDraft = second.getByRole('button', { name: STEW.food });
  await mealOrDraft.click();
  await press(second, 'Save');
  await expect(mealOrDraft).toHaveText([/200 kcal/]);
  await press(second, 'Back');
  await refresh(second);

  let serverHasMeal = false;
  await second.route('**/api/sync', async (route) => {
    if (!route.request().postData()?.includes('Broth')) return route.continue();
    serverHasMeal = (await route.fetch()).ok();
  });
  await addMeal(second, 'Biscuit', { ...STEW, food: 'Broth', amount: '50' });
  await expect.poll(() => serverHasMeal).toBe(true);

  const third = await closeAndReopen(second);
  await refresh(third);
  const otherPhone = await newDevice();
  await signIn(otherPhone, email);
  for (const device of [third, otherPhone])
    await expect(petCard(device, 'Biscuit')).toContainText('250 of 1059 kcal');
});

test('closed mid-scan, a hanging look-up resumes, times out in sight, and can be retried', async ({
  page: first,
  context,
  server,
}) => {
  await context.clock.install();
  await signInWith(first, server, [biscuit('chicken')]);
  await context.route('**/api/**', leaveHanging);
  await openScanTab(first);
  await typeBarcode(first, SAMPLE_PRODUCTS.chickenKibble.barcode);
  await expect(first.getByText('Looking up the barcode…')).toBeVisible();

  const page = await closeAndReopen(first);
  await openScanTab(page);
  await expect(page.getByText('Looking up the barcode…')).toBeVisible();
  await page.clock.fastForward('00:31');
  await press(page, '1 scan didn’t finish');
  await press(page, /didn’t answer within 30 seconds/);
  await context.unroute('**/api/**');
  await press(page, 'Retry');
  await expect(page.getByRole('group', { name: 'Biscuit, Avoid' })).toBeVisible();
});

test('a double click stays on its screen, and the browser’s Back respects sheets and questions', async ({
  page,
  server,
}) => {
  await signInWith(page, server, [biscuit()]);
  await addMeal(page, 'Biscuit', STEW);
  await openPet(page, 'Biscuit');
  await press(page, 'Add meal');
  await page.getByRole('button', { name: 'Save' }).hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await press(page, 'Back');

  await page.getByRole('tab', { name: 'Plan' }).click();
  await press(page, 'Choose food');
  const food = page.getByRole('dialog').getByRole('textbox', { name: 'Food' });
  await food.fill('Vet diet');
  await page.goBack();
  await press(page, 'Keep editing');
  await expect(food).toHaveValue('Vet diet');
  await food.press('Escape');
  await press(page, 'Discard');

  await press(page, 'Edit Biscuit');
  await press(page, 'Delete Biscuit');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Plan' })).toBeVisible();
  await press(page, 'Back');
  await expect(petCard(page, 'Biscuit')).toContainText('200 of 1059 kcal');
  await expect(page.getByRole('dialog')).toBeHidden();
});
