import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foodWith } from '../../test/sample-foods';
import { factsOf, solidsOf } from './glance';
import { BLANK_PRODUCT } from './product';

test.each([
  [['Chicken meal', 'Rice', 'Natural flavor'], ['named-meat']],
  [
    ['Meat and animal derivatives (4% lamb)', 'Various sugars'],
    ['unnamed-meat', 'sugar'],
  ],
  [['Lamb', 'Poultry fat'], ['unnamed-meat']],
  [['Lamb', 'Broth'], []],
  [
    ['Beef', 'Caramel color'],
    ['named-meat', 'colours'],
  ],
  [['Beef', 'Dried sugar beet pulp', 'No added sugar'], ['named-meat']],
  [['Oats', 'Peas'], []],
])('%s has the facts %s', (ingredients, facts) => {
  expect(factsOf(foodWith({ ingredients, completeness: null, lifeStage: null }))).toEqual(facts);
});

test('meat is not called named in a list that is cut off', () => {
  expect(factsOf(foodWith({ ingredients: ['Lamb'], doubts: ['cut-off'] }))).not.toContain(
    'named-meat',
  );
});

test('a wet food has more protein than kibble once the water is gone', () => {
  const proteinOf = (figures) => solidsOf({ ...BLANK_PRODUCT, fatPct: 5, ...figures })?.protein;
  expect(proteinOf({ proteinPct: 10, moisturePct: 78 })).toBeCloseTo(45.5, 1);
  expect(proteinOf({ proteinPct: 26, moisturePct: 10 })).toBeCloseTo(28.9, 1);
  expect(proteinOf({ proteinPct: 10 })).toBeUndefined();
});

test('the solids always fill the bar exactly', () => {
  const percent = (max) => fc.integer({ min: 1, max });
  const figures = fc.record({
    proteinPct: percent(20),
    fatPct: percent(10),
    moisturePct: percent(70),
  });
  fc.assert(
    fc.property(figures, (printed) => {
      const shares = Object.values(solidsOf({ ...BLANK_PRODUCT, ...printed }));
      expect(shares.reduce((sum, share) => sum + share)).toBeCloseTo(100);
    }),
  );
});
