import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { renderLabel } from '../dev/samples/pictures';
import { signUp } from './support/account';
import { addMeal } from './support/feeding';
import { expect, test } from './support/fixtures';
import { press } from './support/household';
import { signInWith } from './support/household-seed';
import { petCard } from './support/pets';
import { biscuit, OCR, openScanTab, pickFromGallery, verdictOf } from './support/scans';

async function choose(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Choose a(nother)? file/);
  await (await chooser).setFiles({ name: 'records.zip', mimeType: 'application/zip', buffer });
}

test('new phone from a file: records and photos arrive once, without Pro', async ({
  page,
  server,
  newDevice,
}) => {
  await signInWith(page, server, [biscuit('chicken')]);
  await addMeal(page, 'Biscuit', { food: 'Cheese', amount: '15' });
  await openScanTab(page);
  await pickFromGallery(page, await renderLabel('Ingredients: chicken, brown rice, peas, salt.'));
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid', OCR);
  await expect(page.getByText('Provisional')).toBeHidden();
  await page.goto('/export/data');
  const download = page.waitForEvent('download');
  await press(page, /^Everything, with photos/);
  const archive = await readFile(await (await download).path());

  const newPhone = await newDevice();
  await signUp(newPhone, { pro: false });
  await press(newPhone, 'Import from a file');
  await choose(newPhone, archive.subarray(0, 2000));
  await expect(newPhone.getByText(/damaged or cut short.*Nothing was changed/)).toBeVisible();
  await choose(newPhone, archive);
  await expect(newPhone.getByRole('status').filter({ hasText: 'would add' })).toContainText(
    'Biscuit1 meal1 scan1 photo',
  );
  await press(newPhone, 'Import');
  await expect(petCard(newPhone, 'Biscuit')).toContainText('by you · Cheese');

  await press(newPhone, 'Settings');
  await press(newPhone, 'Import from a file');
  await choose(newPhone, archive);
  await expect(newPhone.getByText('Nothing new in this file')).toBeVisible();

  await newPhone.goto('/scans');
  await press(newPhone, /Biscuit: Avoid/);
  await expect(newPhone.getByRole('img', { name: 'The scanned photo' })).toBeVisible();
});
