import { newRecord } from '@pfs/dev-server/demo/timeline';
import sharp from 'sharp';
import { renderBarcode, renderLabel } from '../dev/samples/pictures';
import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { DOG } from '../packages/core/test/sample-plans';
import { expect, test } from './support/fixtures';
import { signInWith } from './support/household-seed';
import { addSensitivity, openPet } from './support/pets';
import {
  biscuit,
  miso,
  OCR,
  openScanTab,
  pickFromGallery,
  typeBarcode,
  typeLabel,
  verdictOf,
} from './support/scans';

const { chickenKibble, chickenPate, lambKibble, turkeyStew } = SAMPLE_PRODUCTS;
const DRAFT = "Saved as a draft. It will run when you're back online";

test('acceptance 04: chicken is Avoid for the pet that reacts to it, as the pets are now', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await signInWith(page, server, [newRecord('pet', { ...DOG, name: 'Alfie' }), biscuit('chicken')]);
  await openScanTab(page);
  await typeBarcode(page, chickenKibble.barcode);

  await expect(verdictOf(page, 'Biscuit')).toHaveAccessibleName(
    /^Biscuit, Avoid, Lists .*chicken/i,
  );
  await expect(verdictOf(page, 'Alfie')).toContainText('Suitable by data');
  await expect(verdictOf(page, 'Alfie')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('group')).toContainText(['Biscuit', 'Alfie']);
  await expect(
    page.getByRole('button', { name: 'Chicken meal, Lists chicken · Biscuit' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Pets' }).click();
  await openPet(page, 'Alfie', 'Scans');
  await expect(page.getByRole('button', { name: 'Alfie: Suitable by data' })).toBeVisible();
  await page.getByRole('button', { name: 'Edit' }).click();
  await addSensitivity(page, 'wheat');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toBeHidden();
  await page.goto('/scans');
  await expect(page.getByRole('button', { name: 'Alfie: Avoid' })).toBeVisible();
});

test('label photo: a gallery picture is read in any mode, and corrected beside the photo', async ({
  page,
  server,
}) => {
  await signInWith(page, server, [miso('chicken')]);
  await openScanTab(page);
  const [list, analysis] = chickenPate.label.split(/(?=Guaranteed)|Calorie/);
  await pickFromGallery(page, await renderLabel(list!));

  await expect(verdictOf(page, 'Miso')).toHaveAccessibleName(/Avoid, Lists .*chicken/i, OCR);
  const ingredients = page.getByRole('list', { name: 'Ingredients' }).getByRole('listitem');
  await expect(ingredients).toHaveCount(8);
  await expect(ingredients.nth(3)).toHaveText('4Carrots');
  const figures = page.getByRole('list', { name: 'Analysis' });
  await expect(page.getByText('Missing data: calories, protein')).toBeVisible();

  await page.getByRole('button', { name: 'Add another photo' }).click();
  await pickFromGallery(page, await renderLabel(`\n${analysis}`));
  await expect(figures).toContainText('Proteinat least 10%', OCR);

  await page.getByRole('button', { name: 'Add missing data' }).click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Calories' })).toBeFocused();
  await page.keyboard.type('105');
  await page.getByRole('button', { name: 'Save corrections' }).click();
  await expect(page.getByText('105 kcal/kg is very low')).toBeVisible();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('radio', { name: 'kcal/100 g' }).click();
  await page.getByRole('button', { name: 'Save corrections' }).click();
  await expect(figures).toContainText('1050 kcal/kg');
  await expect(ingredients).toHaveCount(8);
});

test('acceptance 08: offline drafts wait for the OCR engine, show provisional verdicts and survive a restart', async ({
  page,
  server,
  context,
}) => {
  await signInWith(page, server, [biscuit('chicken')]);
  await context.setOffline(true);
  await openScanTab(page);
  await pickFromGallery(page, await renderLabel(lambKibble.label));
  const draftNotice = page.getByRole('status').filter({ hasText: DRAFT });
  await expect(draftNotice).toContainText('1 scan waiting');

  const provisional = page.getByText('Provisional', { exact: true });
  await context.setOffline(false);
  await expect(verdictOf(page, 'Biscuit')).toContainText('Suitable by data', { timeout: 60_000 });
  await expect(provisional).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(true);
  await pickFromGallery(page, await renderLabel(chickenKibble.label));
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid', OCR);
  await expect(provisional).toBeVisible();
  await expect(draftNotice).toBeVisible();

  const resultUrl = page.url();
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto(resultUrl);
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid');
  await expect(provisional).toBeHidden();
  await page.getByRole('button', { name: 'Check against photo' }).click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a confirmed label is found again by another form of its barcode', async ({
  page,
  server,
  context,
}) => {
  await signInWith(page, server, [biscuit()]);
  await openScanTab(page);
  await typeBarcode(page, '0 42100 00526 4');
  await expect(page.getByText("We don't have this one yet")).toBeVisible();
  await typeLabel(page, turkeyStew.label.replace('Complete food for adult dogs', ''));
  await page.getByRole('button', { name: 'Dog food' }).click();
  await expect(page.getByText('Dog or cat food?')).toBeHidden();
  await page.getByRole('button', { name: 'Matches the pack' }).click();
  await expect(page.getByText('Confirmed against the pack')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(true);
  await typeBarcode(page, '00042100005264');
  await expect(verdictOf(page, 'Biscuit')).toContainText('Suitable by data');
  await page.getByRole('button', { name: 'Delete scan' }).click();

  await context.setOffline(false);
  await typeBarcode(page, '04252614');
  await expect(page.getByText('Catalogue entry by your household')).toBeVisible();
  await expect(page.getByText('980 kcal/kg')).toBeVisible();
});

test('bad input gets a message that names the cause, and nothing is lost', async ({
  page,
  server,
}) => {
  await signInWith(page, server, [biscuit()]);
  await openScanTab(page);
  const alert = page.getByRole('alert');

  await typeBarcode(page, '042563008124');
  await expect(alert).toContainText('check digit');
  await expect(page.getByRole('textbox', { name: 'Barcode number' })).toHaveValue('042563008124');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await pickFromGallery(page, Buffer.from('This is no picture.'));
  await expect(alert).toContainText('isn’t an image');

  const blank = await sharp({ create: { width: 320, height: 240, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  await pickFromGallery(page, blank);
  await expect(alert).toContainText('No barcode or text found', OCR);
  await expect(page.getByRole('button', { name: 'Type it instead' })).toBeVisible();
  await page.getByRole('button', { name: 'Photograph the label' }).click();
  await pickFromGallery(page, blank);
  await expect(alert).toContainText('No text found in that photo', OCR);
  await page.getByRole('button', { name: 'Saved scans' }).click();
  await expect(page.getByRole('button', { name: /^Label photo.*Failed/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Food' }).click();
  await pickFromGallery(page, blank);
  await expect(verdictOf(page, 'Biscuit')).toContainText('Unknown', OCR);
  await page.getByRole('button', { name: 'Photograph the label' }).click();
  await pickFromGallery(page, await renderBarcode(lambKibble.barcode));
  await expect(verdictOf(page, 'Biscuit')).toContainText('Suitable by data', OCR);
});
