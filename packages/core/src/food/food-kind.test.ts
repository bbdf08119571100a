import { expect, test } from 'vitest';
import { foodKind } from './food-kind';
import { BLANK_PRODUCT } from './product';

const soldBy = (unit) => ({ servings: [{ unit, kcal: 90, grams: null }] });

test.each([
  [{}, null],
  [{ moisturePct: 78 }, 'wet'],
  [{ moisturePct: 10, name: 'Beef stew flavour' }, 'dry'],
  [{ proteinPct: 26 }, 'dry'],
  [{ kcalPerKg: 900 }, 'wet'],
  [{ name: 'Émincés en gelée' }, 'wet'],
  [{ name: 'Croquettes au saumon' }, 'dry'],
  [{ proteinPct: 14, ingredients: ['Tuna', 'broth', 'rice'] }, 'treat'],
  [{ proteinPct: 26, ingredients: ['Tuna', 'rice'], doubts: ['cut-off'] }, 'dry'],
  [soldBy('can'), 'wet'],
  [{ ...soldBy('piece'), moisturePct: 18 }, 'treat'],
  [{ name: 'Dental Sticks', proteinPct: 8 }, 'treat'],
  [{ moisturePct: 85, completeness: 'complementary' }, 'treat'],
  [{ moisturePct: 14, proteinPct: 80 }, 'treat'],
  [{ moisturePct: 9, proteinPct: 40, ingredients: ['Lamb lung'] }, 'treat'],
  [{ name: 'Jerky bites', moisturePct: 14, proteinPct: 38, completeness: 'complete' }, 'dry'],
])('a food with %j is %s', (fields, kind) => {
  const ingredients = ['Lamb', 'rice', 'peas', 'lamb fat', 'minerals'];
  expect(foodKind({ ...BLANK_PRODUCT, ingredients, ...fields })).toBe(kind);
});
