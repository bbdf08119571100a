import { newRecord } from '@pfs/dev-server/demo/timeline';
import { expect, type Page } from '@playwright/test';
import { DOG } from '../../packages/core/test/sample-plans';
import { samplePet } from '../../packages/core/test/sample-records';

/** Loading the OCR engine and reading a photo, on a busy machine. */
export const OCR = { timeout: 60_000 };

export const biscuit = (...sensitivities: string[]) => newRecord('pet', { ...DOG, sensitivities });
export const miso = (...sensitivities: string[]) => newRecord('pet', samplePet({ sensitivities }));

/** A pet's row on Scan Result. Its name is the pet, the verdict and the reasons. */
export function verdictOf(page: Page, petName: string) {
  return page.getByRole('group', { name: new RegExp(`^${petName}, `) });
}

export function openScanTab(page: Page) {
  return page.getByRole('tab', { name: 'Scan', exact: true }).click();
}

export async function pickFromGallery(page: Page, ...pictures: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery', exact: true }).click();
  await (
    await chooser
  ).setFiles(
    pictures.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer })),
  );
}

export async function typeBarcode(page: Page, digits: string) {
  await page.getByRole('tab', { name: 'Barcode' }).click();
  await page.getByRole('button', { name: 'Type barcode' }).click();
  await page.getByRole('textbox', { name: 'Barcode number' }).fill(digits);
  await page.getByRole('button', { name: 'Look up' }).click();
}

export async function typeLabel(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Label' }).click();
  await page.getByRole('button', { name: 'Type label' }).click();
  await page.getByRole('textbox', { name: 'Label text' }).fill(text);
  await page.getByRole('button', { name: 'Check this food' }).click();
}

/** Saves a catalogue food. Starts on any tab and ends on Scan. */
export async function saveScan(page: Page, { barcode }: { barcode: string }) {
  await openScanTab(page);
  await typeBarcode(page, barcode);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Saved, open saved scans' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
}
