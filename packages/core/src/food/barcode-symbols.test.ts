import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBarcode, SYMBOLOGIES } from './barcode';
import { productCodeAmong } from './barcode-symbols';

const BARCODE = '0050000463916';

function barcodeOf(...symbols) {
  const code = productCodeAmong(symbols.map(([symbology, content]) => ({ symbology, content })));
  return code && readBarcode(code.digits, code.symbology).barcode;
}

test.each([
  ['upc-a', '050000463916'],
  ['code-128', '050000463916'],
  ['code-128', ']C1010005000046391610L42'],
  ['code-128', '(01)00050000463916(15)280131'],
  ['itf', '00050000463916'],
  ['qr-code', 'https://id.gs1.org/01/00050000463916'],
  ['qr-code', 'https://example.com/en/dog/01/00050000463916/10/L42?17=280131'],
  ['qr-code', 'HTTPS://EXAMPLE.COM/01/050000463916?17=280131'],
  ['qr-code', 'http://example.com/gtin/0050000463916'],
  ['data-matrix', 'https://example.com/01/00050000463916/21/7'],
  ['data-matrix', '\u001d01000500004639161728013110L42'],
  ['data-matrix', ']d2172801310100050000463916'],
  ['data-matrix', '10L42\u001d0100050000463916'],
  ['data-matrix', '(10)L42(01)00050000463916'],
])('a %s that holds %j names the product', (symbology, content) => {
  expect(barcodeOf([symbology, content])).toBe(BARCODE);
});

test.each([
  ['qr-code', 'https://example.com/win'],
  ['qr-code', 'https://example.com/?next=/01/00050000463916'],
  ['qr-code', 'https://example.com/01/00050000463917'],
  ['qr-code', 'https://example.com/01/000500004639160'],
  ['data-matrix', '050000463916'],
  ['data-matrix', '100100050000463916'],
  ['code-128', '12345670'],
  ['code-128', 'X001ABC123'],
  ['code-128', '(02)00050000463916(37)12'],
  ['itf', '050000463916'],
  ['upc-e', '0119000000412'],
])('a %s that holds %j names none', (symbology, content) => {
  expect(barcodeOf([symbology, content])).toBeNull();
});

test('the till’s code wins over a link and a carton’s code, wherever it stands', () => {
  const others = [
    ['qr-code', 'https://example.com/win'],
    ['itf', '10050000463913'],
  ];
  expect(barcodeOf(...others, ['ean-13', BARCODE])).toBe(BARCODE);
  expect(barcodeOf(...others)).toBe('10050000463913');
});

test('whatever a symbol holds, a code that comes of it is a valid one', () => {
  const content = fc.stringMatching(/^(\]C1|\(01\)|01|https:\/\/a\/01\/)?\d{8,15}(\/|\(10\)A)?$/);
  fc.assert(
    fc.property(fc.constantFrom(...SYMBOLOGIES), content, (...symbol) => {
      expect(barcodeOf(symbol)).not.toBeUndefined();
    }),
  );
});
