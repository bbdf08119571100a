import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mainFood, resolved } from '../../../test/sample-plans';
import { sampleMeal, samplePet, served } from '../../../test/sample-records';
import { namedFood } from '../../food/food';
import { handyCount, MOST_ROUNDING } from '../../values/fractions';
import { addedTo, amountWith, gramsOf, kcalOf, measuredIn, quantityOf } from './amount';
import { intakeOf, isProperMeal } from './intake';
import { isUnusualMeal, sizeDoubt } from './plausibility';
import { dailyKcal, withMeasure } from './portions';
import { ownSize } from './typed-amount';

const SMALL_CAN = { unit: 'can', kcal: 180, grams: 156 };
const LARGE_CAN = { unit: 'can', kcal: 425, grams: 369 };
const CUP = { unit: 'cup', kcal: 380, grams: null };
const POUCH = { unit: 'pouch', kcal: null, grams: 85 };

test.each([
  ['a can, by its own calories', SMALL_CAN, 1100, 312, 360],
  ['a pouch, by its weight', POUCH, 800, 170, 136],
  ['a pouch of unknown calories', POUCH, null, 170, null],
  ['a cup, whose weight follows from its calories', CUP, 3800, 200, 760],
  ['a cup of unknown weight', CUP, null, null, 760],
  ['a can of which nothing is known', ownSize('can'), 1100, null, null],
])('two of %s', (_name, size, kcalPerKg, grams, kcal) => {
  const helping = { amount: { count: 2, size }, kcalPerKg };
  expect([gramsOf(helping), kcalOf(helping)]).toEqual([grams, kcal]);
});

test('an amount holds the calories it was made for, and comes back from any other measure', () => {
  const measure = fc.constantFrom('weight', SMALL_CAN, LARGE_CAN, CUP, POUCH);
  const [kcal, density] = [fc.integer({ min: 1, max: 3000 }), fc.integer({ min: 500, max: 5000 })];
  fc.assert(
    fc.property(kcal, density, measure, measure, (kcal, kcalPerKg, first, second) => {
      const amount = amountWith(kcal, first, kcalPerKg);
      const other = measuredIn(second, { amount, kcalPerKg });
      expect(kcalOf({ amount, kcalPerKg })).toBeCloseTo(kcal);
      expect(quantityOf(measuredIn(first, { amount: other, kcalPerKg }))).toBeCloseTo(
        quantityOf(amount),
      );
    }),
  );
});

test('a total keeps cans of different sizes apart', () => {
  const amounts = [SMALL_CAN, LARGE_CAN, SMALL_CAN].map((size) => ({ count: 1, size }));
  expect([{ grams: 5 }, ...amounts, { grams: 7 }].reduce(addedTo, [])).toEqual([
    { grams: 12 },
    { count: 2, size: SMALL_CAN },
    { count: 1, size: LARGE_CAN },
  ]);
});

test.each([
  [0.97, 1],
  [2.68, 2 + 2 / 3],
  [0.38, 3 / 8],
  [0.21, 0.21],
  [7.4, 7],
])('%f is served as %f', (count, handy) => {
  expect(handyCount(count)).toBeCloseTo(handy, 9);
});

describe('a plan', () => {
  const canned = (...servings) => mainFood({ kcalPerKg: 1152, servings });
  const planOf = (food, kcalTarget = 350) => resolved({ kcalTarget, mainFood: food });

  test('is in cans if the label has one size, and by weight until one of several is chosen', () => {
    const twoSizes = canned(LARGE_CAN, SMALL_CAN);
    expect(planOf(canned(SMALL_CAN)).main.perMeal).toEqual({ count: 1, size: SMALL_CAN });
    expect(planOf(twoSizes).main.perMeal).toEqual({ grams: expect.closeTo(151.9, 1) });
    expect(planOf({ ...twoSizes, measure: SMALL_CAN }).main.perDay).toEqual({
      count: 2,
      size: SMALL_CAN,
    });
  });

  test('needs no kcal/kg where the label gives the calories in a cup', () => {
    const plan = planOf(mainFood({ servings: [CUP] }), 1140);
    expect([plan.main.perMeal.count, dailyKcal(plan.portions)]).toEqual([1.5, 1140]);
  });

  test('follows a correction of the can’s calories, unless the can is the owner’s own', () => {
    const misread = { ...SMALL_CAN, kcal: 18 };
    const kcalIn = (measure) => planOf({ ...canned(SMALL_CAN), measure }).main.perMeal.size.kcal;
    expect([kcalIn(misread), kcalIn({ ...misread, isOwn: true })]).toEqual([180, 18]);
  });

  test('counts cups at the owner’s kcal/kg', () => {
    const kibble = { ...mainFood({ kcalPerKg: 3800, servings: [CUP] }), measure: CUP };
    expect(planOf({ ...kibble, kcalPerKg: 1900 }, 760).main.perDay.count).toBe(4);
  });

  test('keeps the owner’s amount of food when the size changes', () => {
    const own = {
      ...canned(LARGE_CAN, SMALL_CAN),
      amount: { per: 'day', count: 1, size: LARGE_CAN },
    };
    expect(withMeasure(own, SMALL_CAN, planOf(own).main).amount).toEqual({
      per: 'day',
      count: expect.closeTo(2 + 1 / 3),
      size: SMALL_CAN,
    });
  });

  test('is never rounded more than a tenth from its target', () => {
    const target = fc.integer({ min: 150, max: 4000 });
    const measure = fc.constantFrom(SMALL_CAN, LARGE_CAN, CUP, POUCH);
    fc.assert(
      fc.property(
        target,
        measure,
        fc.integer({ min: 1, max: 6 }),
        (kcalTarget, measure, mealsPerDay) => {
          const plan = resolved(
            { kcalTarget, mainFood: { ...canned(), measure } },
            { mealsPerDay },
          );
          expect(Math.abs(dailyKcal(plan.portions) / kcalTarget - 1)).toBeLessThan(
            MOST_ROUNDING + 1e-9,
          );
        },
      ),
    );
  });
});

const mealOf = (amount, kcalPerKg = null, fields = {}) =>
  sampleMeal('pet', { foods: [served(namedFood('Food'), amount, kcalPerKg)], ...fields });
const REFUSED = { reaction: { kind: 'refused', severity: 1 } };

test('only what was eaten is counted, and a refused meal of unknown calories leaves the day whole', () => {
  const can = { count: 1, size: SMALL_CAN };
  const meals = [
    mealOf(can, null, { eatenShare: 0.5 }),
    mealOf(can, null, REFUSED),
    mealOf(80, null, REFUSED),
  ];
  expect(intakeOf(meals)).toEqual({ kcal: 90, uncountedMeals: 0 });
});

test.each([
  ['a 2 g treat', mealOf(2, 4000), false],
  ['5 g of something unknown', mealOf(5), false],
  ['three pieces', mealOf({ count: 3, size: ownSize('piece') }), false],
  ['a refused dinner', mealOf(30, 3800, REFUSED), false],
  ['a half-eaten dinner', mealOf(30, 3800, { eatenShare: 0.5 }), true],
  ['a light pouch', mealOf({ count: 1, size: POUCH }, 600), true],
  ['an unknown can', mealOf({ count: 1, size: ownSize('can') }), true],
])('whether %s leaves a cat fed', (_name, meal, isFed) => {
  expect(isProperMeal(meal, samplePet())).toBe(isFed);
});

test.each([
  ['a pouch of 85 g', { grams: 85, kcal: 70 }, null],
  ['a pouch of 85 oz', { grams: 2410 }, 'heavy'],
  ['kcal/kg as the pouch’s calories', { grams: 85, kcal: 850 }, 'rich'],
])('the doubt about %s', (_name, figures, doubt) => {
  expect(sizeDoubt({ ...ownSize('pouch'), ...figures })).toBe(doubt);
});

test('grams typed as pouches are queried, even with nothing known of a pouch', () => {
  expect(isUnusualMeal(mealOf({ count: 85, size: ownSize('pouch') }).foods, samplePet())).toBe(
    true,
  );
});

test('a dinner that was logged with misread calories is a meal once the label is mended', () => {
  const foods = [served(mainFood({ kcalPerKg: 3800 }), 30, 380)];
  expect(isProperMeal(sampleMeal('pet', { foods }), samplePet())).toBe(true);
});
