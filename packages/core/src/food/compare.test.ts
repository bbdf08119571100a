import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareFoods, type Basis } from './compare';
import { BLANK_PRODUCT, type Product } from './product';

function row(nutrient: string, basis: Basis, foods: Partial<Product>[]) {
  const products = foods.map((food) => ({ ...BLANK_PRODUCT, ...food }));
  return compareFoods(products, basis).find((compared) => compared.nutrient === nutrient);
}

const wet = { proteinPct: 10, moisturePct: 80, kcalPerKg: 850 };
const dry = { proteinPct: 30, moisturePct: 10, kcalPerKg: 3600 };

test('dry matter reverses the printed ranking of a wet and a dry food', () => {
  expect(row('proteinPct', 'as-fed', [wet, dry])).toMatchObject({ amounts: [10, 30], highest: 30 });
  expect(row('proteinPct', 'dry-matter', [wet, dry])).toMatchObject({
    amounts: [50, 33.3],
    highest: 50,
  });
  expect(row('kcalPerKg', 'dry-matter', [wet, dry])?.amounts).toEqual([4250, 4000]);
});

test('moisture stays as printed on either basis', () => {
  expect(row('moisturePct', 'dry-matter', [wet, dry])?.amounts).toEqual([80, 10]);
});

test('a gap is neither zero nor a difference', () => {
  expect(row('proteinPct', 'as-fed', [dry, {}])).toMatchObject({
    amounts: [30, 'not-listed'],
    highest: null,
  });
});

test('dry matter is not guessed without a usable moisture', () => {
  const foods = [{ proteinPct: 26 }, { proteinPct: 1, moisturePct: 100 }];
  expect(row('proteinPct', 'dry-matter', foods)?.amounts).toEqual([
    'needs-moisture',
    'needs-moisture',
  ]);
});

test('figures that are shown as equal do not differ', () => {
  const foods = [dry, { proteinPct: 6.66, moisturePct: 80 }];
  expect(row('proteinPct', 'dry-matter', foods)).toMatchObject({
    amounts: [33.3, 33.3],
    highest: null,
  });
});

test('adding water to a food leaves its dry matter as it was', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 90 }),
      fc.integer({ min: 0, max: 95 }),
      (dryPct, moisturePct) => {
        const watered = { proteinPct: (dryPct * (100 - moisturePct)) / 100, moisturePct };
        expect(row('proteinPct', 'dry-matter', [watered])?.amounts).toEqual([dryPct]);
      },
    ),
  );
});
