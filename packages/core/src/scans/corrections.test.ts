import { expect, test } from 'vitest';
import { BLANK_PRODUCT } from '../food/product';
import { correctScan, isOwnKnowledge } from './corrections';
import { newScan } from './scan';

const product = { ...BLANK_PRODUCT, ingredients: ['lamb', 'rice'], kcalPerKg: 3500 };
const copy = newScan({ createdAt: 0, petIds: [], origin: 'catalogue', product });

test('a correction is remembered by field, and needs confirming again', () => {
  const once = correctScan({ ...copy, confirmed: true }, { kcalPerKg: 3600 });
  expect(correctScan(once, { kcalPerKg: null, species: 'dog' })).toMatchObject({
    product: { ...product, kcalPerKg: null, species: 'dog' },
    corrected: ['kcalPerKg', 'species'],
    confirmed: false,
  });
});

test('saving the form unchanged keeps a confirmation', () => {
  expect(correctScan({ ...copy, confirmed: true }, {}).confirmed).toBe(true);
});

test.each([
  ['a plain catalogue copy', copy, false],
  ['a corrected copy', correctScan(copy, { kcalPerKg: 3600 }), true],
  ['a confirmed copy', { ...copy, confirmed: true }, true],
  ['a photographed label', { ...copy, origin: 'label-photo' as const }, true],
  [
    'a label with no list',
    { ...copy, origin: 'label-photo' as const, product: BLANK_PRODUCT },
    false,
  ],
  ['what a model saw in a bowl', { ...copy, origin: 'food-photo' as const }, false],
])('whether %s outranks the catalogue', (_name, scan, outranks) => {
  expect(isOwnKnowledge(scan)).toBe(outranks);
});
