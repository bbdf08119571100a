import { newRecord } from '@pfs/dev-server/demo/timeline';
import type { Page } from '@playwright/test';
import { renderLabel } from '../dev/samples/pictures';
import { scanWith } from '../packages/core/test/sample-foods';
import { signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { press, refresh } from './support/household';
import { savedScan, signInWith } from './support/household-seed';
import { petCard } from './support/pets';
import {
  biscuit,
  OCR,
  openScanTab,
  pickFromGallery,
  typeBarcode,
  typeLabel,
  verdictOf,
} from './support/scans';

const ingredientsOn = (page: Page) =>
  page.getByRole('list', { name: 'Ingredients' }).getByRole('listitem');

async function correctList(page: Page, change: (list: string) => string, { isWhole = false } = {}) {
  await press(page, 'Correct this scan');
  const list = page.getByRole('textbox', { name: 'Ingredients' });
  await list.fill(change(await list.inputValue()));
  if (isWhole) await page.getByRole('checkbox', { name: 'This is the whole list' }).click();
  await press(page, 'Save corrections');
}

test('allergen stays through more photos, typing, corrections and deleting the scan', async ({
  page,
  server,
}) => {
  await signInWith(page, server, [biscuit('chicken')]);
  await openScanTab(page);
  await typeBarcode(page, '12345670');
  await press(page, 'Photograph the label');
  await press(page, 'Cancel');

  await pickFromGallery(
    page,
    await renderLabel(
      'Complete food for adult dogs\nIngredients: lamb, brown rice, barley, sweet potato, beef pulp,',
    ),
  );
  await expect(verdictOf(page, 'Biscuit')).toContainText('Caution', OCR);
  await expect(page.getByRole('button', { name: 'Matches the pack' })).toBeHidden();
  await correctList(page, (list) => list.replace('beef', 'beet'));

  await press(page, 'Add another photo');
  await typeLabel(page, 'chicken fat, linseed, salt');
  await expect(verdictOf(page, 'Biscuit')).toContainText('Lists chicken');
  await correctList(page, (list) => list, { isWhole: true });

  await press(page, 'Add another photo');
  await pickFromGallery(
    page,
    await renderLabel('Guaranteed Analysis: Crude Protein 25%, Crude Fat 14%, Moisture 10%.'),
  );
  await expect(page.getByText('25%')).toBeVisible(OCR);
  await expect(ingredientsOn(page)).toContainText([
    'Lamb',
    'Brown rice',
    'Barley',
    'Sweet potato',
    'Beet pulp',
    'Chicken fat',
    'Linseed',
    'Salt',
  ]);

  await correctList(page, (list) => list.replace('chicken fat\n', ''));
  await expect(page.getByRole('dialog')).toContainText('Biscuit · Lists chicken');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, /^Discard/);

  await press(page, 'Log as meal');
  await page.getByRole('textbox', { name: 'Amount' }).fill('100');
  await press(page, 'Save');
  await press(page, 'Delete scan');
  await page.getByRole('tab', { name: 'Pets' }).click();
  await expect(petCard(page, 'Biscuit')).toContainText('Avoid for Biscuit');
});

test('allergen stays on another scan of the barcode, unless the owner agrees to lose it', async ({
  page,
  server,
}) => {
  const [plain, fuller] = [['lamb'], ['lamb', 'chicken fat']].map((ingredients) =>
    newRecord('scan', scanWith({ ingredients }, { barcode: '12345670' })),
  );
  await signInWith(page, server, [biscuit('chicken'), plain, fuller]);
  const question = page.getByRole('dialog', { name: /will lose a reason to avoid it/ });

  await page.goto(`/scans/${fuller.id}`);
  await press(page, 'Delete scan');
  await expect(question).toContainText(/Biscuit.*chicken fat/);
  await press(page, 'Cancel');

  await press(page, 'Correct this scan');
  await page.getByRole('textbox', { name: 'Barcode' }).clear();
  await press(page, 'Save corrections');
  await expect(question).toContainText(/Biscuit.*chicken fat/);
  await press(page, 'Change the barcode');
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid');
  await page.goto(`/scans/${plain.id}`);
  await expect(verdictOf(page, 'Biscuit')).toContainText('No chicken listed');
});

test('corrections merge when two members edit one scan apart', async ({
  page,
  server,
  newDevice,
}) => {
  const scan = savedScan({
    name: 'Supper',
    ingredients: ['lamb', 'rice'],
    proteinPct: 25,
    fatPct: 41,
    kcalPerKg: 3500,
  });
  const other = await newDevice();
  await signIn(other, await signInWith(page, server, [biscuit('chicken'), scan]));
  for (const device of [page, other]) {
    await openScanTab(device);
    await press(device, /^Saved/);
    await press(device, /^Supper/);
    await expect(verdictOf(device, 'Biscuit')).toContainText('Suitable by data');
  }

  await other.context().setOffline(true);
  await correctList(page, (list) => `${list}\nchicken fat`);
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid');
  await expect(page.getByText('Waiting to sync').filter({ visible: true })).toBeHidden();
  await press(other, 'Dog food');
  await press(other, 'Correct this scan');
  await other.getByRole('textbox', { name: /^Fat/ }).fill('14');
  await press(other, 'Save corrections');

  await other.context().setOffline(false);
  await expect(verdictOf(other, 'Biscuit')).toContainText('Lists chicken');
  const result = page.url();
  await page.goto('/');
  await refresh(page);
  await page.goto(result);
  for (const device of [page, other]) {
    await expect(verdictOf(device, 'Biscuit')).toContainText('Lists chicken');
    await expect(device.getByText('14%')).toBeVisible();
  }
});
