import { expect, test } from 'vitest';
import { foodWith } from '../../../test/sample-foods';
import { samplePet } from '../../../test/sample-records';
import { judgeFood } from '../../food/verdict';
import { dayAmountOf } from './day-amount';

const LAMB = {
  ingredients: ['Lamb', 'Rice'],
  completeness: 'complete',
  kcalPerKg: 4000,
  proteinPct: 26,
};

test.each([
  ['a complete food', {}, 1000, { grams: 250, isTreat: false }],
  ['a food without printed protein', { proteinPct: null }, 1000, { grams: 250, isTreat: false }],
  ['a treat', { completeness: 'complementary' }, 1000, { grams: 25, isTreat: true }],
  ['a food to avoid', { ingredients: ['Chicken'] }, 1000, null],
  ['a list that is cut off', { doubts: ['cut-off'] }, 1000, null],
  ['a food without calories', { kcalPerKg: null }, 1000, null],
  ['a pet without a target', {}, null, null],
])('the day’s amount for %s', (_, changes, kcalTarget, amount) => {
  const food = foodWith({ ...LAMB, ...changes });
  const verdict = judgeFood(
    food,
    samplePet({ species: 'dog', sensitivities: ['chicken'] }),
    '2026-06-01',
  );
  expect(dayAmountOf(food, verdict, kcalTarget)).toEqual(amount);
});
