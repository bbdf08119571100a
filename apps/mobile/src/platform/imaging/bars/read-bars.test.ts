import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { readBarcode } from '@pfs/core/food/barcode';
import bwipjs from 'bwip-js/node';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { prepareZXingModule } from 'zxing-wasm/reader';
import { readProductCode } from './read-bars';

const wasmFile = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmFile) } });

const BARCODE = '0050000463916';
const WHITE = { background: 'white' };

function draw(bcid, text, options = {}) {
  return bwipjs.toBuffer({
    bcid,
    text,
    scale: 3,
    padding: 30,
    backgroundcolor: 'FFFFFF',
    ...options,
  });
}

function stack(symbols) {
  return sharp(symbols, { join: { across: 1, ...WHITE } });
}

async function barcodeIn(picture) {
  const { data, info } = await picture.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const code = await readProductCode({ ...info, data });
  return code && readBarcode(code.digits, code.symbology).barcode;
}

test.each([
  ['ean13', BARCODE, BARCODE],
  ['ean8', '40123455', '40123455'],
  ['upce', '04252614', '0042100005264'],
  ['code128', '050000463916', BARCODE],
  ['gs1-128', '(01)00050000463916(10)L42', BARCODE],
  ['itf14', '10050000463913', '10050000463913'],
  ['qrcode', 'https://example.com/01/00050000463916/10/L42', BARCODE],
  ['gs1qrcode', '(01)00050000463916(17)280131', BARCODE],
  ['gs1datamatrix', '(01)00050000463916(10)L42(21)7', BARCODE],
  ['qrcode', 'https://example.com/win', null],
  ['code128', 'LOT 280131', null],
])('%s of %s gives %s level or tilted', async (symbology, text, barcode) => {
  const symbol = await draw(symbology, text);
  for (const degrees of [0, 127]) {
    expect(await barcodeIn(sharp(symbol).rotate(degrees, WHITE)), `${degrees}°`).toBe(barcode);
  }
});

test.each([1, 2, 4, 8])('bars %i pixels wide are read, close up and far off', async (scale) => {
  const symbol = await draw('ean13', BARCODE, { scale });
  const margins = { top: 900, left: 500, ...WHITE };
  expect(await barcodeIn(sharp(symbol))).toBe(BARCODE);
  expect(await barcodeIn(sharp(symbol).extend(margins))).toBe(BARCODE);
});

test('a larger batch code and a link don’t hide the product’s code', async () => {
  const symbols = await Promise.all([
    draw('code128', '280131000007', { scale: 5 }),
    draw('qrcode', 'https://example.com/win'),
    draw('ean13', BARCODE),
  ]);
  expect(await barcodeIn(stack(symbols))).toBe(BARCODE);
});

test('bars of which a part reads as another code give none', async () => {
  const parts = await Promise.all([
    draw('ean13', BARCODE, { paddingbottom: 0, height: 12 }),
    draw('ean13', '0050000463961', { paddingtop: 0, height: 8 }),
  ]);
  expect(await barcodeIn(stack(parts))).toBeNull();
});
