import { expect, test } from 'vitest';
import { DOG } from '../../../test/sample-plans';
import { BLANK_PRODUCT } from '../../food/product';
import { energyDoubt, isUnusualMeal, isUnusualTarget } from './plausibility';

const dry = { proteinPct: 26, fatPct: 14, moisturePct: 10 };

test.each([
  ['kibble', 3500, {}, null],
  ['a pouch', 850, {}, null],
  ['kcal per cup', 380, {}, 'low'],
  ['kJ per kg', 9000, {}, 'high'],
  ['kJ per 100 g', 1550, dry, 'unlike-analysis'],
  ['a thin broth', 380, { proteinPct: 7, fatPct: 0.5, moisturePct: 90 }, null],
])('%s typed as %i kcal/kg', (_name, kcalPerKg, analysis, doubt) => {
  expect(energyDoubt(kcalPerKg, { ...BLANK_PRODUCT, ...analysis }, DOG)).toBe(doubt);
});

test('a target with a digit too many or too few is queried, and a nursing dog’s is not', () => {
  expect([90, 900, 3300, 9000].map((kcal) => isUnusualTarget(kcal, DOG))).toEqual([
    true,
    false,
    true,
    true,
  ]);
  expect(
    isUnusualTarget(3300, { ...DOG, sex: 'female', neutered: false, breeding: 'nursing' }),
  ).toBe(false);
});

test.each([
  [303, 3500, false],
  [1510, 3500, true],
  [1100, 950, false],
  [4000, null, true],
])('a dog’s meal of %i g at %s kcal/kg is unusual: %s', (grams, kcalPerKg, unusual) => {
  expect(isUnusualMeal([{ amount: { grams }, kcalPerKg }], DOG)).toBe(unusual);
});
