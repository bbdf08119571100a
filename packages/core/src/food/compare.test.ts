import fc from 'fast-check';
import { expect, test } from 'vitest';
import { basesFor, compareFoods, type Basis } from './compare';
import { BLANK_PRODUCT, type Product } from './product';

const asFood = (figures) => ({
  product: { ...BLANK_PRODUCT, ...figures },
  isEnergyEstimated: false,
});

function row(title: string, basis: Basis, foods: Partial<Product>[]) {
  const found = compareFoods(foods.map(asFood), basis).find((compared) => compared.title === title);
  return found && { ...found, amounts: found.amounts.map((amount) => amount.value ?? amount) };
}

const wet = { proteinPct: 10, moisturePct: 80, kcalPerKg: 850 };
const dry = { proteinPct: 30, moisturePct: 10, kcalPerKg: 3600 };

test('dry matter reverses the printed ranking of a wet and a dry food', () => {
  expect(row('Protein', 'as-fed', [wet, dry])).toMatchObject({ amounts: [10, 30], highest: 30 });
  expect(row('Protein', 'dry-matter', [wet, dry])).toMatchObject({
    amounts: [50, 33.3],
    highest: 50,
  });
  expect(row('Calories', 'dry-matter', [wet, dry])?.amounts).toEqual([4250, 4000]);
});

test('moisture stays as printed on either basis', () => {
  expect(row('Moisture', 'dry-matter', [wet, dry])?.amounts).toEqual([80, 10]);
});

test('a gap is neither zero nor a difference', () => {
  expect(row('Protein', 'as-fed', [dry, {}])).toMatchObject({
    amounts: [30, 'figure'],
    highest: null,
  });
});

test('dry matter is not guessed without a usable moisture', () => {
  const foods = [{ proteinPct: 26 }, { proteinPct: 1, moisturePct: 100 }, dry];
  expect(row('Protein', 'dry-matter', foods)?.amounts).toEqual(['moisture', 'moisture', 33.3]);
});

test('per 100 kcal, protein is in grams and a mineral in milligrams', () => {
  const foods = [{ ...wet, phosphorusPct: 0.17 }, dry];
  expect(row('Protein', 'per-100-kcal', foods)).toMatchObject({
    unit: 'g-per-100-kcal',
    amounts: [11.8, 8.3],
  });
  expect(row('Phosphorus', 'per-100-kcal', foods)).toMatchObject({
    unit: 'mg-per-100-kcal',
    amounts: [200, 'figure'],
  });
});

test('a row or a basis that no food has a figure for is left out', () => {
  expect(row('Fat', 'as-fed', [wet, dry])).toBeUndefined();
  expect(basesFor([asFood({ proteinPct: 9 })])).toEqual(['as-fed']);
  expect(basesFor([asFood({ proteinPct: 9, kcalPerKg: 900 })])).toEqual(['as-fed', 'per-100-kcal']);
});

test('figures that are shown as equal do not differ', () => {
  const foods = [dry, { proteinPct: 6.66, moisturePct: 80 }];
  expect(row('Protein', 'dry-matter', foods)).toMatchObject({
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
        expect(row('Protein', 'dry-matter', [watered])?.amounts).toEqual([dryPct]);
      },
    ),
  );
});
