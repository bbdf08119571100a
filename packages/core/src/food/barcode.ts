import { z } from 'zod';

/** Where a pack has several, the earlier is likelier to be that of the product itself. */
export const SYMBOLOGIES = [
  'ean-13',
  'upc-a',
  'ean-8',
  'upc-e',
  'qr-code',
  'data-matrix',
  'itf',
  'code-128',
] as const;
export type Symbology = (typeof SYMBOLOGIES)[number];
export type BarcodeFault = 'empty' | 'not-digits' | 'wrong-length' | 'wrong-check-digit';
export type BarcodeReading = { ok: true; barcode: string } | { ok: false; fault: BarcodeFault };

const MAX_TYPED_LENGTH = 64;
const GTIN_LENGTHS = [8, 12, 13, 14];
const SEPARATORS = /[\s.\-\u00ad\u200b-\u2015\u2060\u2212]/g;

function hasValidCheckDigit(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (place % 2 ? 3 : 1));
  return weighted.reduce((sum, value) => sum + value) % 10 === 0;
}

/** A UPC-E is a UPC-A with a run of zeros left out. Its seventh digit says where they were. */
function expandUpcE(digits: string): string {
  const mode = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  if (mode <= '2') return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/** Only a scanner can tell for certain. Typed, a leading zero is nearly always a UPC-E. */
function isUpcE(digits: string, symbology: Symbology | undefined): boolean {
  if (digits.length !== 8) return false;
  if (symbology) return symbology === 'upc-e';
  return digits.startsWith('0') && hasValidCheckDigit(expandUpcE(digits));
}

/** A canonical code of 8 digits never starts with zero, so it can't be taken for a UPC-E later. */
function canonical(gtin: string): string {
  const significant = gtin.replace(/^0+/, '');
  return significant.length === 8 ? significant : significant.padStart(13, '0');
}

/** Gives every form of one product's number (UPC-E, EAN-8, GTIN-12, -13 and -14) the same code. */
export function readBarcode(typed: string, symbology?: Symbology): BarcodeReading {
  if (typed.length > MAX_TYPED_LENGTH) return { ok: false, fault: 'wrong-length' };

  const digits = typed.normalize('NFKC').replace(SEPARATORS, '');
  if (digits === '') return { ok: false, fault: 'empty' };
  if (!/^\d+$/.test(digits)) return { ok: false, fault: 'not-digits' };
  if (!GTIN_LENGTHS.includes(digits.length)) return { ok: false, fault: 'wrong-length' };

  const gtin = isUpcE(digits, symbology) ? expandUpcE(digits) : digits;
  if (!hasValidCheckDigit(gtin)) return { ok: false, fault: 'wrong-check-digit' };
  return { ok: true, barcode: canonical(gtin) };
}

/** GS1's restricted circulation numbers, by how their last 13 digits start. */
const IN_STORE_PREFIXES = [
  /^(2|02|04)/,
  // Codes of 8 digits that start with 0 or 2.
  /^00000[02]/,
  // UPC's locally assigned codes.
  /^000[1-7]/,
];

/** Whether shops assign this canonical code themselves, so that elsewhere it means another product. */
export function isInStoreBarcode(barcode: string): boolean {
  const number = barcode.padStart(13, '0').slice(-13);
  return IN_STORE_PREFIXES.some((prefix) => prefix.test(number));
}

export const BARCODE_FAULT_MESSAGES: Record<BarcodeFault, string> = {
  empty: 'Type the digits under the barcode.',
  'not-digits': 'A barcode has only digits.',
  'wrong-length': 'A barcode has 8, 12, 13 or 14 digits. Include the small ones at each end.',
  'wrong-check-digit': "The check digit doesn't match the others. Look for a mistyped digit.",
};

/** Takes a barcode in any of its forms and gives the canonical one. */
export const barcodeSchema = z.string().transform((typed, context) => {
  const reading = readBarcode(typed);
  if (reading.ok) return reading.barcode;
  context.addIssue(BARCODE_FAULT_MESSAGES[reading.fault]);
  return z.NEVER;
});
