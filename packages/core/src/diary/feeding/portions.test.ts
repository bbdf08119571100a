import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mainFood, resolved, twoPouches } from '../../../test/sample-plans';
import { dailyKcal, kcalOffTarget, type ResolvedPlan } from './portions';

const kibble = mainFood({ kcalPerKg: 3500 });
const grams = ({ main }: ResolvedPlan) =>
  [main?.perDay, main?.perMeal].map((amount) => amount && Math.round(amount.grams));

test('1059 kcal at 3500 kcal/kg is 303 g a day and 151 g a meal', () => {
  expect(grams(resolved({ mainFood: kibble }))).toEqual([303, 151]);
});

test('two pouches leave 24 g of kibble of 234 kcal, and 17 g with treats', () => {
  const mixed = {
    kcalTarget: 234,
    mainFood: mainFood({ kcalPerKg: 3800 }),
    fixedFoods: [twoPouches(850)],
  };
  expect(grams(resolved(mixed))).toEqual([24, 12]);
  expect(grams(resolved({ ...mixed, treats: true }))).toEqual([17, 9]);
});

test('fixed foods beyond the target leave no main food, and the excess is known', () => {
  const plan = resolved({ kcalTarget: 100, mainFood: kibble, fixedFoods: [twoPouches(850)] });
  expect(grams(plan)).toEqual([0, 0]);
  expect(kcalOffTarget(plan)).toBe(44.5);
});

test('unknown calories give no amount, in the main food or a fixed one', () => {
  expect(grams(resolved({ mainFood: mainFood({}) }))).toEqual([null, null]);
  expect(grams(resolved({ mainFood: kibble, fixedFoods: [twoPouches(null)] }))).toEqual([
    null,
    null,
  ]);
});

test('a nursing dog has no amount until her vet’s figure is given', () => {
  const nursing = { sex: 'female', neutered: false, breeding: 'nursing' } as const;
  expect(grams(resolved({ mainFood: kibble }, nursing))).toEqual([null, null]);
  expect(grams(resolved({ mainFood: kibble, kcalTarget: 2800 }, nursing))).toEqual([800, 400]);
});

test('edited values survive a change of profile, beside the new estimate', () => {
  const grown = { weightKg: 25, mealsPerDay: 3 };
  expect(resolved({ kcalTarget: 900 }, grown)).toMatchObject({
    kcalTarget: 900,
    estimate: { kcalPerDay: 1252 },
  });
  expect(
    grams(resolved({ mainFood: { ...kibble, amount: { per: 'day', grams: 270 } } }, grown)),
  ).toEqual([270, 90]);

  const byMeal = resolved({ mainFood: { ...kibble, amount: { per: 'meal', grams: 140 } } }, grown);
  expect(grams(byMeal)).toEqual([420, 140]);
  expect(kcalOffTarget(byMeal)).toBe(218);
});

test('the owner’s calories beat the label’s, which beat an estimate, used only once accepted', () => {
  const analysis = { proteinPct: 26, fatPct: 14, fibrePct: 4, ashPct: 7, moisturePct: 10 };
  const labelled = { ...mainFood({ ...analysis, kcalPerKg: 3500 }), acceptsEstimate: true };
  const foods = [
    { ...labelled, kcalPerKg: 3700 },
    labelled,
    { ...mainFood(analysis), acceptsEstimate: true },
    mainFood(analysis),
  ];
  expect(foods.map((food) => resolved({ mainFood: food }).main)).toMatchObject([
    { kcalPerKg: 3700, energySource: 'owner' },
    { kcalPerKg: 3500, energySource: 'label' },
    { kcalPerKg: 3599, energySource: 'estimate' },
    { kcalPerKg: null, energySource: 'unknown' },
  ]);
});

test('foods and treats add up to the target', () => {
  const inputs = fc.record({
    kcalTarget: fc.integer({ min: 400, max: 5000 }),
    dry: fc.integer({ min: 2500, max: 5000 }),
    wet: fc.integer({ min: 600, max: 1500 }),
    treats: fc.boolean(),
  });
  fc.assert(
    fc.property(inputs, ({ kcalTarget, dry, wet, treats }) => {
      const plan = resolved({
        kcalTarget,
        treats,
        mainFood: mainFood({ kcalPerKg: dry }),
        fixedFoods: [twoPouches(wet)],
      });
      expect(dailyKcal(plan.portions)! + plan.treatKcal).toBeCloseTo(kcalTarget);
      expect(kcalOffTarget(plan)).toBeNull();
    }),
  );
});
