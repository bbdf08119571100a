import { expect, test } from 'vitest';
import { mainFood, resolved, twoPouches } from '../../../test/sample-plans';
import { holding, switchingTo } from '../feeding/food-switch';
import { blankPlan, feedingOnly } from '../feeding/plan';
import { keepingTo, startAfterEdit } from './planning';

const TODAY = '2027-01-07';
const [LAMB, VENISON] = ['Lamb', 'Venison'].map((name) => mainFood({ name, kcalPerKg: 3500 }));
const ON_LAMB = { ...blankPlan('pet'), mainFood: LAMB };
const over = (lengthDays) => ({
  ...ON_LAMB,
  ...switchingTo(VENISON, { from: LAMB, startDay: TODAY, lengthDays }, ON_LAMB),
});

test.each([
  ['a switch begins on its first day', '07', ON_LAMB, over(7), '13'],
  ['a switch begins once it is under way', '06', ON_LAMB, over(7), '06'],
  ['a step is held', '13', over(7), holding(over(7), TODAY, 3), '16'],
  ['a step is held long before it', '25', over(7), holding(over(7), TODAY, 3), '25'],
  ['the switch is shortened', '20', over(14), over(7), '13'],
  ['the switch is finished early', '13', over(7), feedingOnly(VENISON), '08'],
  ['the old food is brought back', '13', over(7), feedingOnly(LAMB), '13'],
  ['something else is edited', '09', over(7), { treats: true }, '09'],
])('a trial’s first day when %s', (_name, date, plan, edit, expected) => {
  const trial = { startDay: `2027-01-${date}`, foods: [VENISON] };
  expect(startAfterEdit(trial, resolved(plan), resolved({ ...plan, ...edit }), TODAY)).toBe(
    `2027-01-${expected}`,
  );
});

test('planning a trial takes its food rather than its treat, and keeps what it allows', () => {
  const [pouches, own] = [twoPouches(850), { ...VENISON, kcalPerKg: 3600 }];
  const trial = { foods: [mainFood({ name: 'Chew', completeness: 'complementary' }), VENISON] };
  const plan = { ...ON_LAMB, fixedFoods: [pouches] };
  expect(keepingTo(trial, plan, [LAMB])).toMatchObject({
    mainFood: VENISON,
    fixedFoods: [pouches],
  });
  expect(keepingTo(trial, { ...plan, mainFood: own }, [pouches])).toMatchObject({
    mainFood: own,
    fixedFoods: [],
  });
});
