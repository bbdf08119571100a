import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { renderBarcode, renderLabel } from '../dev/samples/pictures';
import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { FAKE_CAMERA, holdUpToCamera, removeCameraVideo } from './support/fake-camera';
import { expect, test } from './support/fixtures';
import { signInWith } from './support/household-seed';
import { biscuit, OCR, openScanTab, verdictOf } from './support/scans';

const { chickenKibble, turkeyStew } = SAMPLE_PRODUCTS;

test.use({ launchOptions: FAKE_CAMERA });
test.afterAll(removeCameraVideo);

/** Gives a function that counts the camera streams that are still running. */
async function watchCamera(page: Page) {
  const streams = await page.evaluateHandle(() => {
    const opened: MediaStream[] = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      opened.push(stream);
      return stream;
    };
    return opened;
  });
  return () => streams.evaluate((opened) => opened.filter(({ active }) => active).length);
}

test('live barcode: a known pack gives its verdict in one tap, and the camera stops', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await holdUpToCamera(await renderBarcode(chickenKibble.barcode));
  await signInWith(page, server, [biscuit('chicken')]);
  const runningStreams = await watchCamera(page);

  await openScanTab(page);
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid', OCR);
  await expect(page.getByRole('heading', { name: chickenKibble.name })).toBeVisible();
  await expect.poll(runningStreams).toBe(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(runningStreams).toBe(1);
  await page.getByRole('tab', { name: 'Pets' }).click();
  await expect.poll(runningStreams).toBe(0);
});

test('an unknown barcode reaches a verdict in three taps, and so does a label offline', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['camera']);
  const pack = [await renderLabel(turkeyStew.label), await renderBarcode(turkeyStew.barcode)];
  await holdUpToCamera(
    await sharp(pack, { join: { across: 1, background: 'white', halign: 'centre' } })
      .png()
      .toBuffer(),
  );
  await signInWith(page, server, [biscuit('turkey')]);
  const shutter = page.getByRole('button', { name: 'Take photo' });

  await openScanTab(page);
  await page.getByRole('button', { name: 'Photograph the label' }).click();
  await shutter.click();
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid', OCR);
  await expect(page.getByText(`for barcode ${turkeyStew.barcode} with everyone`)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Pets' }).click();
  await holdUpToCamera(await renderLabel(chickenKibble.label));
  await context.setOffline(true);

  await openScanTab(page);
  await expect(page.getByRole('tab', { name: 'Barcode', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Label' }).click();
  // A tap to focus must get through the aiming frame.
  await page.locator('video').click({ trial: true });
  await shutter.click();
  await expect(verdictOf(page, 'Biscuit')).toContainText('Suitable by data', OCR);
  await expect(page.getByText('Provisional', { exact: true })).toBeVisible();
});

test('acceptance 09: a denied camera is explained, and the gallery is offered', async ({
  page,
  server,
}) => {
  await holdUpToCamera(await renderBarcode(chickenKibble.barcode));
  await signInWith(page, server, [biscuit()]);
  await openScanTab(page);

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(
    page.getByText('The camera is needed to read barcodes and photograph labels'),
  ).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  expect((await chooser).isMultiple()).toBe(true);
});
