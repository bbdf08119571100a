import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimateKcalPerKg } from './food-energy';
import { BLANK_PRODUCT, productSchema } from './product';

function analysed([
  proteinPct = null,
  fatPct = null,
  fibrePct = null,
  ashPct = null,
  moisturePct = null,
]: readonly (number | null)[]) {
  return { ...BLANK_PRODUCT, proteinPct, fatPct, fibrePct, ashPct, moisturePct };
}

test.each([
  ['dog', [26, 14, 4, 7, 10], 3599],
  ['dog', [10.5, 6.5, 0.7, 2.3, 76], 1111],
  ['cat', [9, 7, 1, 2, 75], 1161],
  ['cat', [7.9, 4.4, 0.3, 1.4, 84], 766],
  ['dog', [26, 14, 4, 7, null], 3599],
  ['dog', [26, 14, 4, null, 10], 3592],
] as const)(
  '%s food with protein, fat, fibre, ash and water of %j has %i kcal/kg',
  (species, analysis, kcalPerKg) => {
    expect(estimateKcalPerKg(analysed(analysis), species)).toBe(kcalPerKg);
  },
);

test.each([
  ['no fat', [26, null, 4, 7, 10]],
  ['a wet food whose moisture was not read', [9, 5, 1, 2, null]],
  ['a lost decimal mark', [79, 4.4, 0.3, 1.4, 84]],
  ['only water', [0, 0, 0, 0, 100]],
])('there is no estimate for %s', (_name, analysis) => {
  expect(estimateKcalPerKg(analysed(analysis), 'cat')).toBeNull();
});

test('any analysis gives a figure that can be stored, or none', () => {
  const percent = fc.option(fc.integer({ min: 0, max: 100 }));
  fc.assert(
    fc.property(fc.array(percent, { minLength: 5, maxLength: 5 }), (analysis) => {
      expect(
        productSchema.shape.kcalPerKg.safeParse(estimateKcalPerKg(analysed(analysis), 'dog'))
          .success,
      ).toBe(true);
    }),
  );
});
