import { renderLabel } from '../dev/samples/pictures';
import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { expect, test } from './support/fixtures';
import { signInWith } from './support/household-seed';
import { biscuit, OCR, openScanTab, pickFromGallery, verdictOf } from './support/scans';

test('a photo is saved and read without createWritable or relaxed SIMD, as in older Safari', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    Reflect.deleteProperty(FileSystemFileHandle.prototype, 'createWritable');
    // LiteRT asks by starting a tiny module.
    const { instantiate } = WebAssembly;
    WebAssembly.instantiate = (code, imports) =>
      code.byteLength < 100 ? Promise.reject(new Error('Unknown')) : instantiate(code, imports);
  });
  await signInWith(page, server, [biscuit('chicken')]);
  const plainEngine = page.waitForRequest(/litert_wasm_compat.*wasm/);
  await openScanTab(page);
  await pickFromGallery(page, await renderLabel(SAMPLE_PRODUCTS.chickenKibble.label));
  await plainEngine;
  await expect(verdictOf(page, 'Biscuit')).toContainText('Avoid', OCR);
});

test('a private window that refuses the file system is named as the cause', async ({
  page,
  server,
}) => {
  await signInWith(page, server, [biscuit()]);
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await page.reload();
  await expect(page.getByText('as happens in a private window')).toBeVisible();
});
