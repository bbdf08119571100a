import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mainFood, resolved, twoPouches } from '../../../test/sample-plans';
import { sampleMeal, served } from '../../../test/sample-records';
import { namedFood } from '../../food/food';
import { toShown, toStored, UNITS } from '../../values/units';
import { mealSchema } from './meal';
import { foodsToOffer, startingFoods, suggestServing, usualMeal, weighedOut } from './usual-meal';

const kibble = mainFood({ kcalPerKg: 3500, ingredients: ['Lamb'], alsoListed: ['Taurine'] });
const habit = sampleMeal('pet').foods;
const habits = {
  plan: resolved({ mainFood: kibble }),
  mealsPerDay: 2,
  habit,
  recentFoods: habit,
};

test('one tap logs each planned food’s share of the day, with its own copy of the label', () => {
  const plan = resolved({ mainFood: kibble, fixedFoods: [twoPouches(850)] });
  expect(weighedOut(usualMeal(plan, habit)!, UNITS.metric.food)).toMatchObject([
    { product: kibble.product, amount: { grams: 131 }, kcalPerKg: 3500 },
    { product: { name: 'Pouch' }, amount: { count: 1 }, kcalPerKg: 850 },
  ]);
});

test('one tap logs the ounces that the plan shows', () => {
  const ounce = UNITS.us.food;
  const plan = resolved({
    mainFood: { ...kibble, amount: { per: 'meal', grams: toStored(1, ounce) } },
  });
  const logged = weighedOut(usualMeal(plan, [])!, ounce);
  expect(logged.map(({ amount }) => toShown(amount.grams, ounce))).toEqual([1]);
});

test('without a whole plan it repeats the habit, if there is one', () => {
  const unfinished = resolved({ mainFood: mainFood({ name: 'Salmon kibble' }) });
  expect(usualMeal(unfinished, habit)).toEqual(habit);
  expect(usualMeal(resolved({}), habit)).toEqual(habit);
  expect(usualMeal(unfinished, [])).toBeNull();
});

test('a food that the plan has replaced is not repeated, nor is part of the new meal logged', () => {
  const mainOnly = { mainFood: mainFood({ name: 'Vet diet' }) };
  expect(usualMeal(resolved(mainOnly), habit)).toBeNull();
  expect(usualMeal(resolved({ ...mainOnly, fixedFoods: [twoPouches(850)] }), habit)).toBeNull();
});

test('whatever the plan, the usual meal can be stored', () => {
  const inputs = fc.record({
    kcalTarget: fc.integer({ min: 10, max: 20_000 }),
    kcalPerKg: fc.integer({ min: 10, max: 10_000 }),
    mealsPerDay: fc.integer({ min: 1, max: 6 }),
    unit: fc.constantFrom(UNITS.metric.food, UNITS.us.food),
  });
  fc.assert(
    fc.property(inputs, ({ kcalTarget, kcalPerKg, mealsPerDay, unit }) => {
      const foods = usualMeal(
        resolved({ kcalTarget, mainFood: mainFood({ kcalPerKg }) }, { mealsPerDay }),
        [],
      );
      expect(
        mealSchema.shape.foods.nullable().safeParse(foods && weighedOut(foods, unit)).success,
      ).toBe(true);
    }),
  );
});

test('a new entry takes its amount from the habit only if that is the usual food', () => {
  const smaller = [served(namedFood('kibble'), 120)];
  expect(startingFoods(habits)).toMatchObject([
    { product: kibble.product, amount: { grams: expect.closeTo(151.29) } },
  ]);
  expect(startingFoods({ ...habits, habit: smaller })).toMatchObject([
    { kcalPerKg: 3500, amount: { grams: 120 } },
  ]);
});

test.each([
  ['a planned food', { name: 'Kibble' }, true, 151, 3500],
  ['a food eaten before', { name: 'Salmon kibble' }, true, 30, 3800],
  ['a new food', { name: 'Stew', kcalPerKg: 1000 }, true, 530, 1000],
  ['a new food beside another', { name: 'Stew', kcalPerKg: 1000 }, false, null, 1000],
  ['a treat', { name: 'Chew', kcalPerKg: 3000, completeness: 'complementary' }, true, null, 3000],
] as const)('the serving suggested for %s', (_name, product, alone, grams, kcalPerKg) => {
  const serving = suggestServing(mainFood(product), habits, { alone });
  expect([
    serving.amount && Math.round(serving.amount.grams),
    serving.food.product.kcalPerKg,
  ]).toEqual([grams, kcalPerKg]);
});

test('a trial’s foods are offered once each, with the calories last logged', () => {
  const trialFoods = ['salmon kibble', 'Boiled horse'].map(namedFood);
  expect(
    foodsToOffer(habits, trialFoods, []).map(({ product }) => [product.name, product.kcalPerKg]),
  ).toEqual([
    ['Boiled horse', null],
    ['Kibble', 3500],
    ['Salmon kibble', 3800],
  ]);
});
