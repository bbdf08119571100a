import type { Locator } from '@playwright/test';
import { productOf, SAMPLE_PRODUCTS } from '../dev/samples/products';
import { expect, test } from './support/fixtures';
import { savedScan, signInWith } from './support/household-seed';
import { biscuit, verdictOf } from './support/scans';

const MOST_STOPS = 40;

/** Every stop on the way must be in sight, with a focus ring. */
async function tabTo(control: Locator) {
  const page = control.page();
  for (let stop = 0; stop < MOST_STOPS; stop += 1) {
    if (await control.evaluate((element) => element.matches(':focus'))) break;
    await page.keyboard.press('Tab');
    const unseen = await page
      .locator(':focus')
      .evaluateAll((focused) =>
        focused
          .filter(
            (element) =>
              element.closest('[aria-hidden=true]') ??
              getComputedStyle(element).outlineStyle === 'none',
          )
          .map((element) => element.outerHTML),
      );
    expect(unseen).toEqual([]);
  }
  await expect(control).toBeFocused();
}

test('accessibility: a food is checked, planned and logged by keyboard', async ({
  page,
  server,
}) => {
  const { chickenKibble, lambKibble } = SAMPLE_PRODUCTS;
  const { keyboard } = page;
  async function choose(role, name, key = 'Enter') {
    await tabTo(page.getByRole(role, { name }).last());
    await keyboard.press(key);
  }
  await signInWith(page, server, [biscuit('chicken'), savedScan(productOf(lambKibble))]);

  await choose('tab', 'Scan', 'Space');
  await choose('button', 'Type barcode');
  await expect(page.getByRole('textbox', { name: 'Barcode number' })).toBeFocused();
  await keyboard.type(`${chickenKibble.barcode}\n`);
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid');
  await choose('button', 'Back');
  await choose('tab', 'Pets');

  await choose('button', 'Biscuit, Dog');
  await expect(page.getByRole('heading', { name: 'Biscuit' })).toBeFocused();
  await choose('tab', 'Plan');
  await choose('button', 'Daily target');
  await choose('button', 'Cancel');
  await expect(page.getByRole('button', { name: 'Daily target' })).toBeFocused();
  await choose('button', 'Choose food');
  await expect(page.getByRole('dialog', { name: 'Main food' })).toBeVisible();
  await choose('button', lambKibble.name);
  await choose('button', 'Save');
  await expect(page.getByRole('group', { name: 'Portions' })).toContainText('151 g');

  await choose('button', 'Back');
  await expect(page.getByRole('button', { name: 'Biscuit, Dog' })).toBeFocused();
  await choose('button', 'Log 151 g', 'Space');
  await expect(page.getByText('Logged 151 g')).toBeVisible();
});
