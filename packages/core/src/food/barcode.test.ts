import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInStoreBarcode, readBarcode } from './barcode';

test.each([
  ['050000463916', undefined, '0050000463916'],
  ['0050000463916', 'ean-13', '0050000463916'],
  ['00050000463916', undefined, '0050000463916'],
  [' 0 50000\u00a046391–6\n', undefined, '0050000463916'],
  ['０５００００４６３９１６', undefined, '0050000463916'],
  ['10050000463913', undefined, '10050000463913'],
  ['04252614', 'upc-e', '0042100005264'],
  ['04252614', undefined, '0042100005264'],
  ['0042100005264', 'upc-e', '0042100005264'],
  ['01234531', 'upc-e', '0012300000451'],
  ['01234543', 'upc-e', '0012340000053'],
  ['01234565', 'upc-e', '0012345000065'],
  ['01234565', 'ean-8', '0000001234565'],
  ['12345670', 'ean-8', '12345670'],
  ['12345670', undefined, '12345670'],
  ['0000012345670', undefined, '12345670'],
] as const)('%j read as %s is %s', (typed, symbology, barcode) => {
  expect(readBarcode(typed, symbology)).toEqual({ ok: true, barcode });
});

test.each([
  ['  ', 'empty'],
  ['04256300812X', 'not-digits'],
  ['4256300812', 'wrong-length'],
  ['1'.repeat(100), 'wrong-length'],
  ['042563008124', 'wrong-check-digit'],
  ['12345671', 'wrong-check-digit'],
])('%j is refused as %s', (typed, fault) => {
  expect(readBarcode(typed)).toEqual({ ok: false, fault });
});

test.each([
  ['2001234567893', true],
  ['0212345678909', true],
  ['0412345678903', true],
  ['20123451', true],
  ['0000001234565', true],
  ['0001234000057', true],
  ['12001234567890', true],
  ['0050000463916', false],
  ['0023100012346', false],
  ['0042100005264', false],
  ['4008429012345', false],
  ['40123455', false],
  ['24008429012349', false],
])('whether shops assign %s themselves: %s', (barcode, isInStore) => {
  expect(isInStoreBarcode(barcode)).toBe(isInStore);
});

const completions = (body: string, symbology?: 'ean-8') =>
  [...'0123456789'].map((digit) => readBarcode(body + digit, symbology)).filter((code) => code.ok);

test('exactly one check digit completes a number, and every padding of it is the same product', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(\d{7}|\d{11,13})$/), (body) => {
      const codes = completions(body, 'ean-8');
      expect(codes).toHaveLength(1);
      expect(completions(body.padStart(13, '0'))).toEqual(codes);
    }),
  );
});

test('a canonical code reads as itself, without its symbology', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(0\d{6}|\d{7}|\d{11,13})$/), (body) => {
      for (const code of [...completions(body), ...completions(body, 'ean-8')]) {
        expect(readBarcode(code.barcode)).toEqual(code);
      }
    }),
  );
});
