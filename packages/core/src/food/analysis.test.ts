import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forEachNutrient, NUTRIENT_FIELDS } from '../vocabulary/pack/nutrients';
import { whyImpossible, withoutImpossible } from './analysis';

const NONE = forEachNutrient(() => null);

test.each([
  [{}, null],
  [{ proteinPct: 12, fatPct: 6, fibrePct: 1.5, moisturePct: 82, ashPct: 3 }, null],
  [{ phosphorusPct: 1.2, omega3Pct: 30 }, null],
  [{ sodiumPct: 35 }, { code: 'more-than-any-food', nutrients: ['sodiumPct'], mostPct: 10 }],
  [
    { proteinPct: 73, moisturePct: 78 },
    { code: 'parts-over-whole', nutrients: ['proteinPct', 'moisturePct'], totalPct: 151 },
  ],
  [
    { ashPct: 2, calciumPct: 0.3, phosphorusPct: 2.1 },
    { code: 'more-than-its-whole', nutrients: ['phosphorusPct'], whole: 'ashPct' },
  ],
  [
    { fatPct: 2, omega3Pct: 3, omega6Pct: 4 },
    { code: 'more-than-its-whole', nutrients: ['omega3Pct', 'omega6Pct'], whole: 'fatPct' },
  ],
])('%j is impossible because of %j', (figures, reason) => {
  expect(whyImpossible({ ...NONE, ...figures })).toEqual(reason);
});

test('what is left without the impossible is possible, and no figure is changed', () => {
  const percent = fc.option(
    fc.nat(1000).map((tenths) => tenths / 10),
    { freq: 2 },
  );
  fc.assert(
    fc.property(fc.record(forEachNutrient(() => percent)), (figures) => {
      const left = withoutImpossible(figures);
      expect(whyImpossible(left)).toBeNull();
      for (const key of NUTRIENT_FIELDS) expect([figures[key], null]).toContain(left[key]);
    }),
  );
});
