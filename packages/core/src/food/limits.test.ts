import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foodWith } from '../../test/sample-foods';
import { samplePet } from '../../test/sample-records';
import { LIMIT_UNITS } from '../pets/vet-orders';
import { checkLimit } from './limits';
import { amountInMix, amountOf } from './nutrient-amounts';
import { judgeFood } from './verdict';

const CAN = {
  species: 'cat',
  ingredients: ['Turkey', 'Taurine'],
  proteinPct: 10,
  fatPct: 5,
  fibrePct: 1,
  ashPct: 3,
  moisturePct: 78,
  phosphorusPct: 0.15,
  kcalPerKg: 1100,
};
const KIBBLE = { proteinPct: 26, fatPct: 8, moisturePct: 10, kcalPerKg: 3400 };

test.each([
  [CAN, 'phosphorus', 'mg-per-100-kcal', 136.36],
  [CAN, 'phosphorus', 'mg-per-1000-kcal', 1363.64],
  [CAN, 'phosphorus', 'pct-dry', 0.68],
  [CAN, 'carbohydrate', 'g-per-100-kcal', 2.73],
  [KIBBLE, 'fat', 'g-per-1000-kcal', 23.53],
  [KIBBLE, 'fat', 'pct-dry', 8.89],
  [KIBBLE, 'fat', 'pct-of-kcal', 20],
])('converts a printed figure (%#)', (product, nutrient, unit, value) => {
  expect(amountOf(foodWith(product), nutrient, unit).value).toBeCloseTo(value);
});

const phosphorus = (value, side = 'ceiling') => ({
  nutrient: 'phosphorus',
  side,
  value,
  unit: 'mg-per-100-kcal',
});
const carbohydrate = (value) => ({
  nutrient: 'carbohydrate',
  side: 'ceiling',
  value,
  unit: 'pct-of-kcal',
});
const [LEAST, MOST] = ['min', 'max'].map((bound) => ({ bounds: { phosphorusPct: bound } }));

test.each([
  [{}, phosphorus(135), 'avoid'],
  [{}, phosphorus(140), 'suitable'],
  [{ phosphorusPct: 0.154 }, phosphorus(140), 'suitable'],
  [LEAST, phosphorus(135), 'avoid'],
  [LEAST, phosphorus(500), 'caution'],
  [LEAST, phosphorus(100, 'floor'), 'suitable'],
  [LEAST, phosphorus(200, 'floor'), 'caution'],
  [MOST, phosphorus(140), 'suitable'],
  [MOST, phosphorus(135), 'caution'],
  [MOST, phosphorus(200, 'floor'), 'avoid'],
  [{ phosphorusPct: null }, phosphorus(500), 'caution'],
  [{}, carbohydrate(12), 'caution'],
  [{}, carbohydrate(25), 'suitable'],
  [{ moisturePct: 70 }, carbohydrate(12), 'avoid'],
])('a can with %j, against %j, is %s', (changes, limit, level) => {
  expect(
    judgeFood(foodWith({ ...CAN, ...changes }), samplePet({ limits: [limit] }), '2027-01-07').level,
  ).toBe(level);
});

test.each([
  [170, 'cannot-tell'],
  [200, 'within'],
  [135, 'past'],
])('with estimated calories, a ceiling of %i mg is %s', (value, outcome) => {
  expect(checkLimit(foodWith({ ...CAN, kcalPerKg: null }), phosphorus(value))).toMatchObject({
    outcome,
    figure: { isEstimate: true },
  });
});

test('a mix lies between its foods, in any unit', () => {
  const served = fc
    .record({
      fatPct: fc.integer({ min: 1, max: 15 }),
      moisturePct: fc.integer({ min: 5, max: 80 }),
      kcalPerKg: fc.integer({ min: 600, max: 5000 }),
      grams: fc.integer({ min: 1, max: 500 }),
    })
    .map(({ grams, ...product }) => ({ ...foodWith(product), grams }));
  fc.assert(
    fc.property(
      fc.array(served, { minLength: 1 }),
      fc.constantFrom(...LIMIT_UNITS),
      (mix, unit) => {
        const values = mix.map((food) => amountOf(food, 'fat', unit).value);
        const { value } = amountInMix(mix, 'fat', unit);
        expect([value >= Math.min(...values), value <= Math.max(...values)]).toEqual([true, true]);
      },
    ),
  );
});
