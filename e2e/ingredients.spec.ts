import { setPro } from './support/account';
import { expect, test } from './support/fixtures';
import { press } from './support/household';
import { signInWith } from './support/household-seed';
import { biscuit, miso, openScanTab, typeLabel, verdictOf } from './support/scans';

const LABEL = `Complete food for adult dogs. Ingredients: meat and animal derivatives (4% lamb), pea protein,
natural flavour, zorblax, salt, zinc sulphate, biotin, vitamin E supplement. Crude protein 24%.`;

test('ingredient explained: offline, for the pet, with its source, and added as a sensitivity', async ({
  page,
  server,
  context,
}) => {
  const email = await signInWith(page, server, [biscuit('chicken'), miso()]);
  await openScanTab(page);
  await typeLabel(page, LABEL);
  await expect(verdictOf(page, 'Biscuit')).toHaveAccessibleName(/Caution/);
  await context.setOffline(true);
  const sheet = page.getByRole('dialog');

  await press(page, /^Meat and animal derivatives.*May hide chicken · Biscuit$/);
  await expect(sheet.getByRole('heading')).toHaveText([
    'Meat and animal derivatives',
    'For Biscuit',
    'Lamb',
  ]);
  await expect(sheet).toContainText(/name only a part.*It may include chicken/);
  await press(page, 'Close');

  await press(page, /^Natural flavour/);
  await expect(sheet).toContainText('It may hold a trace of chicken');
  await press(page, 'Close');

  await press(page, 'Zorblax');
  await expect(sheet).toContainText('The app doesn’t know “zorblax”');
  await press(page, 'Close');

  await expect(page.getByRole('button', { name: 'Zinc sulphate' })).toBeHidden();
  await press(page, '3 vitamins and minerals');
  await press(page, 'Zinc sulphate');
  await expect(sheet).toContainText('added to supply zinc');
  await expect(sheet.getByRole('button')).toHaveText([/^Source: /, 'Close']);
  await press(page, 'Close');

  await context.setOffline(false);
  await setPro(page, email, false);
  await page.reload();
  await press(page, 'Pea protein');
  const lock = page.getByRole('button', { name: 'Add as a sensitivity' }).locator('svg');
  await lock.click();
  await press(page, /^Subscribe/);
  await page.getByRole('radio', { name: 'pulses' }).click();
  await page.getByRole('radio', { name: 'Biscuit' }).click();
  await press(page, 'Add for Biscuit');
  await expect(verdictOf(page, 'Biscuit')).toHaveAccessibleName(/Avoid, Lists pulses/);
});

test('the example explains its ingredients before sign-in', async ({ page }) => {
  await page.goto('/');
  await press(page, /example/i);
  await press(page, /^Chicken fat/);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Fat melted out of chicken.*For Biscuit/);
  await expect(sheet.getByRole('button')).toHaveText([/^Source: /, 'Close']);
});
