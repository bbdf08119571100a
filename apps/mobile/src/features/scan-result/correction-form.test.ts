import { randomUUID } from 'node:crypto';
import { labelOf } from '@pfs/core/reading/scan/label';
import { withChange } from '@pfs/core/sync/record-fields';
import { expect, test } from 'vitest';
import { scanWith } from '../../../../../packages/core/test/sample-foods';
import { adding, confirming } from '../../../../../packages/core/test/scan-steps';
import { createFormats } from '../../text/formats';
import {
  applyCorrection,
  correctionSchema,
  typedCorrectionOf,
  type TypedCorrection,
} from './correction-form';

const scan = confirming()(
  scanWith({
    ingredients: ['larnb', 'cereals (rice, oats)'],
    proteinPct: 7.9,
    kcalPerKg: 3704.6,
    doubts: ['cut-off'],
  }),
);
const opened = typedCorrectionOf(
  labelOf(scan),
  createFormats({ locale: 'de-DE', timeZone: 'UTC', unitSystem: 'metric' }),
);

function save(edits: Partial<TypedCorrection>, current = scan) {
  const typed = { ...opened, ...edits };
  const form = { opened, typed, correction: correctionSchema.parse(typed) };
  const after = applyCorrection(scan, form, () => ({ id: randomUUID(), at: Date.now() }));
  return labelOf(withChange('scan', current, { before: scan, after }));
}

test('an untouched form changes nothing', () => {
  expect(save({})).toEqual({ ...labelOf(scan), confirmed: true });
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
  const { product } = save({ ingredients: 'lamb', wholeList: true }, adding('chicken')(scan));
  expect(product).toMatchObject({ ingredients: ['lamb', 'chicken'], doubts: ['cut-off'] });
});

test('an added barcode takes its canonical form and needs confirming', () => {
  expect(save({ barcode: '0 42100 00526 4' })).toMatchObject({
    barcode: '0042100005264',
    confirmed: false,
  });
});

test.each([
  [{ proteinPct: '260' }, 'Must be between 0 and 100'],
  [{ proteinPct: '73', moisturePct: '78' }, 'add up to 151%'],
  [{ phosphorusPct: '9', ashPct: '2' }, 'more than the ash'],
  [{ barcode: '042563008124' }, 'check digit'],
  [{ ingredients: 'a'.repeat(20_001) }, 'at most 20000 characters'],
])('bad input is refused with its cause (%#)', (edits, message) => {
  expect(correctionSchema.safeParse({ ...opened, ...edits }).error?.issues[0]?.message).toContain(
    message,
  );
});
