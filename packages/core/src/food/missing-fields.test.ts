import { expect, test } from 'vitest';
import { missingFields } from './missing-fields';
import { BLANK_PRODUCT } from './product';

test('a blank product misses its list first, then its calories and analysis', () => {
  expect(missingFields(BLANK_PRODUCT)).toEqual([
    'ingredients',
    'kcalPerKg',
    'proteinPct',
    'fatPct',
    'fibrePct',
    'moisturePct',
    'name',
  ]);
});

test('a printed zero is not missing', () => {
  const product = {
    ...BLANK_PRODUCT,
    name: 'Flakes',
    ingredients: ['tuna'],
    proteinPct: 14,
    fatPct: 0.5,
    fibrePct: 0,
    moisturePct: 84,
  };
  expect(missingFields(product)).toEqual(['kcalPerKg']);
});
