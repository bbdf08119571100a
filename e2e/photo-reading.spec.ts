import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { renderBarcode, renderLabel } from '../dev/samples/pictures';
import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { signUp } from './support/account';
import { expect, test } from './support/fixtures';
import { signInWith } from './support/household-seed';
import { addPet } from './support/pets';
import {
  biscuit,
  OCR,
  openScanTab,
  pickFromGallery,
  typeBarcode,
  verdictOf,
} from './support/scans';

const INGREDIENTS = ['Lamb', 'Brown rice', 'Dried egg', 'Salmon oil', 'Peas', 'Minerals'];
const LABEL = 'Dog food\nIngredients: Lamb,\nBrown rice, Dried\negg, Salmon oil,\nPeas, Minerals.';
const ADVICE =
  'Feeding\nGive two meals a day\nand always keep fresh\nwater within reach of\nyour dog.';
/** How a camera's sensor lay, in degrees, for each EXIF orientation. */
const SENSOR_TURNS = { 1: 0, 3: 180, 6: 270, 8: 90 };

async function renderColumn(text: string) {
  const picture = sharp(await renderLabel(text));
  return picture.resize(440, 360, { position: 'left top', withoutReduction: true }).toBuffer();
}

async function expectList(page: Page, picture: sharp.Sharp) {
  await pickFromGallery(page, await picture.jpeg().toBuffer());
  const items = page.getByRole('list', { name: 'Ingredients' }).getByRole('listitem');
  await items.first().waitFor(OCR);
  await expect(items).toHaveText(INGREDIENTS.map((name, index) => `${index + 1}${name}`));
  await page.getByRole('button', { name: 'Back' }).click();
}

test('a pack is read however it was photographed', async ({ page }) => {
  test.slow();
  await signUp(page);
  await addPet(page);
  await openScanTab(page);
  await page.getByRole('tab', { name: 'Label' }).click();
  const label = await renderColumn(LABEL);

  for (const [orientation, degrees] of Object.entries(SENSOR_TURNS)) {
    const photo = sharp(label)
      .rotate(degrees)
      .withMetadata({ orientation: Number(orientation) });
    await test.step(`EXIF orientation ${orientation}`, () => expectList(page, photo));
  }

  await test.step('sideways without EXIF', () => expectList(page, sharp(label).rotate(90)));

  await test.step('12 MP, light on dark, tilted and upside down', async () => {
    const turned = await sharp(label).rotate(200, { background: 'white' }).toBuffer();
    await expectList(page, sharp(turned).resize(3700).negate({ alpha: false }));
  });

  await test.step('two columns', async () => {
    const columns = sharp([label, await renderColumn(ADVICE)], { join: { across: 2 } });
    await expectList(page, columns);
  });

  await test.step('a tilted barcode', async () => {
    const { barcode, name } = SAMPLE_PRODUCTS.lambKibble;
    const tilted = sharp(await renderBarcode(barcode)).rotate(45, { background: 'white' });
    await page.getByRole('tab', { name: 'Barcode' }).click();
    await pickFromGallery(page, await tilted.toBuffer());
    await expect(page.getByRole('heading', { name })).toBeVisible();
  });
});

test('a thumb on the list is shown, a second photo completes it, and the food gets its name', async ({
  page,
  server,
}) => {
  test.slow();
  await signInWith(page, server, [biscuit('egg')]);
  await openScanTab(page);
  await typeBarcode(page, '4006381333931');
  await expect(page.getByText("We don't have this one yet")).toBeVisible();
  const label = await renderLabel(
    'LAMB SUPPER\nIngredients: Lamb, Brown rice, Oats,\nCarrots, Dried egg, Sunflower oil,\nLinseed, Peas, Minerals.\nComplete food for adult dogs.',
  );
  const thumb = { create: { width: 165, height: 44, channels: 3, background: '#cf9878' } } as const;
  await pickFromGallery(
    page,
    await sharp(label)
      .composite([{ input: thumb, left: 184, top: 160 }])
      .toBuffer(),
  );

  await expect(verdictOf(page, 'Biscuit')).toContainText('missing from the photo', OCR);
  const markedPhoto = page.getByRole('img', { name: 'Your photo, with the unread part marked' });
  await expect(markedPhoto).toBeVisible();
  await page.getByRole('button', { name: 'Photograph that part' }).click();
  await pickFromGallery(page, label);
  await expect(verdictOf(page, 'Biscuit')).toContainText('“Dried egg” (5th ingredient)', OCR);
  await expect(markedPhoto).toBeHidden();

  const name = page.getByRole('textbox', { name: 'Name' });
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(name).toHaveValue('Lamb Supper');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Matches the pack' }).click();
  await page.getByRole('textbox', { name: 'Brand' }).fill('Mossy Hollow');
  await page.getByRole('button', { name: 'Confirm and share' }).click();
  await expect(page.getByText('Confirmed against the pack')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Lamb SupperMossy Hollow');
});
