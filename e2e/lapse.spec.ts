import type { Page } from '@playwright/test';
import { setPro } from './support/account';
import { fillMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { press } from './support/household';
import { signInWith } from './support/household-seed';
import { openPet } from './support/pets';
import { biscuit } from './support/scans';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const row = (page: Page, name: RegExp) => page.getByRole('button', { name });

/** Reconnecting makes the app ask about Pro. The lock on the covered Pets tab shows that it knows. */
async function endPro(page: Page, email: string) {
  await setPro(page, email, false);
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeAttached();
  await page.context().setOffline(false);
  await expect(page.getByLabel('Other entry').locator('svg')).toBeAttached();
}

test('lapse: Pro ending under an open form or sheet loses nothing', async ({ page, server }) => {
  const email = await signInWith(page, server, [biscuit()]);
  await openPet(page, 'Biscuit');

  await test.step('Save and Subscribe saves a meal', async () => {
    await press(page, 'Add meal');
    await fillMeal(page, { food: 'Lamb stew', amount: '150' });
    await endPro(page, email);
    await expect(page.getByText('Changes not saved — Pro needed')).toBeVisible();
    await press(page, 'Save');
    await press(page, /^Subscribe/);
    await expect(row(page, /^Lamb stew/)).toBeVisible();
    await expect(page).toHaveURL(/\/pets\//);
  });

  await test.step('a sheet makes way for the paywall, and keeps what was typed', async () => {
    await page.getByRole('tab', { name: 'Plan' }).click();
    await press(page, /^Daily target/);
    await field(page, 'Calories a day').fill('900');
    await endPro(page, email);
    const save = page.getByRole('dialog').getByRole('button', { name: 'Save' });
    await save.click();
    await press(page, 'Back');
    await expect(field(page, 'Calories a day')).toHaveValue('900');
    await save.click();
    await press(page, /^Subscribe/);
    await expect(row(page, /^Daily target, 900 kcal/)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('a save that was waiting on a question goes through after a purchase', async () => {
    await page.getByRole('tab', { name: 'Journal' }).click();
    await press(page, 'Add meal');
    await page.getByRole('tab', { name: 'Weight' }).click();
    await field(page, 'Weight').fill('41');
    await press(page, 'Save');
    await endPro(page, email);
    await press(page, 'Yes, save it');
    await press(page, /^Subscribe/);
    await expect(page.getByText('Weight saved')).toBeVisible();
    await expect(row(page, /^Lamb stew/)).toBeVisible();
  });

  await test.step('a draft can be read and discarded without Pro', async () => {
    await press(page, 'Add meal');
    await field(page, 'Note').fill('Left the peas');
    await endPro(page, email);
    await press(page, 'Back');
    await press(page, /^Resume draft/);
    await expect(field(page, 'Note')).toHaveValue('Left the peas');
    await press(page, 'Discard draft');
    await expect(row(page, /^Lamb stew/)).toBeVisible();
    await expect(row(page, /^Resume draft/)).toBeHidden();
  });
});
