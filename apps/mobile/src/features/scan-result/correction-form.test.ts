import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { newScan, type Scan } from '@pfs/core/reading/scan/scan';
import { expect, test } from 'vitest';
import { createFormats } from '../../text/formats';
import {
  applyCorrection,
  correctionSchema,
  typedCorrectionOf,
  type TypedCorrection,
} from './correction-form';

const scan = newScan({
  createdAt: 0,
  petIds: [],
  confirmed: true,
  product: {
    ...BLANK_PRODUCT,
    ingredients: ['larnb', 'cereals (rice, oats)'],
    proteinPct: 7.9,
    kcalPerKg: 3704.6,
    doubts: ['cut-off'],
  },
});
const opened = typedCorrectionOf(
  scan,
  createFormats({ locale: 'de-DE', timeZone: 'UTC', unitSystem: 'metric' }),
);

function save(edits: Partial<TypedCorrection>, current: Scan = scan) {
  const typed = { ...opened, ...edits };
  return applyCorrection(current, { opened, typed, correction: correctionSchema.parse(typed) });
}

test('an untouched form changes nothing', () => {
  expect(save({})).toEqual(scan);
});

test('figures are read as people type them, and an emptied one is not listed', () => {
  const { product } = save({
    fatPct: ' 4,4 %',
    proteinPct: '',
    kcalPerKg: { typed: '1.550', unit: 'kJ/100 g' },
  });
  expect(product).toMatchObject({ fatPct: 4.4, proteinPct: null, kcalPerKg: 3705 });
});

test('fixing one word leaves a cut-off list in doubt, until the owner says it is whole', () => {
  const ingredients = 'lamb\ncereals (rice, oats)';
  expect(save({ ingredients }).product).toMatchObject({
    ingredients: ['lamb', 'cereals (rice, oats)'],
    doubts: ['cut-off'],
  });
  expect(save({ ingredients, wholeList: true }).product.doubts).toEqual([]);
});

test('a form left open does not undo another member’s correction', () => {
  const current = { ...scan, product: { ...scan.product, ingredients: ['lamb', 'chicken'] } };
  expect(save({ name: 'Supper' }, current).product).toMatchObject({
    name: 'Supper',
    ingredients: ['lamb', 'chicken'],
  });
});

test('an added barcode takes its canonical form and needs confirming', () => {
  expect(save({ barcode: '0 42100 00526 4' })).toMatchObject({
    barcode: '0042100005264',
    confirmed: false,
  });
});

test.each([
  [{ proteinPct: '260' }, 'Must be between 0 and 100'],
  [{ barcode: '042563008124' }, 'check digit'],
  [{ ingredients: 'a'.repeat(20_001) }, 'at most 20000 characters'],
])('bad input is refused with its cause (%#)', (edits, message) => {
  expect(correctionSchema.safeParse({ ...opened, ...edits }).error?.issues[0]?.message).toContain(
    message,
  );
});
