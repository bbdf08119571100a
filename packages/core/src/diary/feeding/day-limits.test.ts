import { expect, test } from 'vitest';
import { foodWith } from '../../../test/sample-foods';
import { samplePet } from '../../../test/sample-records';
import { checkDayLimits, foodsLackingFigures } from './day-limits';
import { blankPlan } from './plan';
import { resolvePlan } from './portions';

const pet = samplePet({
  limits: [{ nutrient: 'phosphorus', side: 'ceiling', value: 150, unit: 'mg-per-100-kcal' }],
});

function planOf(...foods) {
  const fixedFoods = foods.map(([name, phosphorusPct, grams]) => ({
    ...foodWith({ name, phosphorusPct, kcalPerKg: 1000 }),
    kcalPerKg: null,
    acceptsEstimate: false,
    perDay: { grams },
  }));
  return resolvePlan({ plan: { ...blankPlan('id'), fixedFoods }, pet, today: '2027-01-08' });
}

test('a day is within a limit that its smaller food is over', () => {
  expect(checkDayLimits(planOf(['Renal', 0.1, 180], ['Tuna', 0.4, 20]), pet)).toMatchObject([
    { outcome: 'within', figure: { value: 130 } },
  ]);
});

test('one food without the figure leaves the day untold, and is named', () => {
  const plan = planOf(['Renal', 0.1, 180], ['Tuna', null, 20]);
  expect(checkDayLimits(plan, pet)).toMatchObject([{ outcome: 'cannot-tell' }]);
  expect(foodsLackingFigures(plan, pet)).toMatchObject([{ name: 'Tuna' }]);
});
