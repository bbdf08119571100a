import { expect, test } from 'vitest';
import { BLANK_PRODUCT } from '../../food/product';
import { confirmScan, correctScan, isOwnKnowledge } from './corrections';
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

test('a list typed for a photo of loose food counts as a typed label', () => {
  const bowl = { ...copy, origin: 'food-photo' as const, product: BLANK_PRODUCT };
  expect(correctScan(bowl, { ingredients: ['lamb'] }).origin).toBe('label-text');
});

test('a confirmed copy keeps its credit, and learns of entries that disagree', () => {
  const imported = {
    source: 'open-pet-food-facts' as const,
    enteredOn: null,
    agreeingSources: 1,
    disagreeing: [],
  };
  const ownEntry = { ...imported, source: 'own-household' as const, disagreeing: [product] };
  expect(confirmScan({ ...copy, listing: imported }, ownEntry)).toMatchObject({
    confirmed: true,
    listing: { source: 'open-pet-food-facts', disagreeing: [product] },
  });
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
