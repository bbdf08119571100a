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

const CAN = { unit: 'can', kcal: 375, grams: 375 };
const PIECE = { unit: 'piece', kcal: 26, grams: null };

test.each([
  ['a complete food', {}, 1000, { amount: { grams: 250 }, others: [], isTreat: false }],
  [
    'a food without printed protein',
    { proteinPct: null },
    1000,
    { amount: { grams: 250 }, others: [], isTreat: false },
  ],
  [
    'a treat',
    { completeness: 'complementary' },
    1000,
    { amount: { grams: 25 }, others: [], isTreat: true },
  ],
  [
    'a canned food',
    { kcalPerKg: 1000, servings: [CAN] },
    1000,
    {
      amount: { count: expect.closeTo(8 / 3), size: CAN },
      others: [{ grams: 1000 }],
      isTreat: false,
    },
  ],
  [
    'a treat that gives only the calories in one',
    { completeness: 'complementary', kcalPerKg: null, servings: [PIECE] },
    1000,
    { amount: { count: 3, size: PIECE }, others: [], isTreat: true },
  ],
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
