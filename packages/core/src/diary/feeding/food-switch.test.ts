import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DOG, mainFood, twoPouches } from '../../../test/sample-plans';
import { mergeCells } from '../../sync/cells';
import { changedValues, toFields, toValues } from '../../sync/record-fields';
import { foodsHeldBy } from '../../sync/record-types';
import { stampEdit } from '../../sync/stamps';
import { addDays } from '../../values/days';
import { checkDayLimits } from './day-limits';
import { holding, resuming, switchingTo } from './food-switch';
import { blankPlan, feedingOnly } from './plan';
import { dailyKcal, plannedFoods, resolvePlan } from './portions';
import { startingFoods, usualMeal } from './usual-meal';

const day = (number: number) => addDays('2027-01-07', number - 1);
const FOODS = [
  mainFood({ name: 'Lamb', kcalPerKg: 3500, fatPct: 20, moisturePct: 10 }),
  mainFood({ name: 'Venison', kcalPerKg: 4000, fatPct: 8, moisturePct: 10 }),
  mainFood({ name: 'Stew', kcalPerKg: 900 }),
];
const [LAMB, VENISON, STEW] = FOODS;
const ON_LAMB = { ...blankPlan('00000000-0000-4000-8000-000000000001'), mainFood: LAMB };

const edited = (plan, edit) => ({ ...plan, ...edit });
const on = (number, plan, pet = DOG) => resolvePlan({ plan, pet, today: day(number) });
const switched = (to = VENISON, choices = {}) =>
  edited(
    ON_LAMB,
    switchingTo(to, { from: LAMB, startDay: day(1), lengthDays: 7, ...choices }, ON_LAMB),
  );
const quarters = (plan, days) =>
  Array.from({ length: days }, (_, index) => on(index + 1, plan).switching)
    .map((switching) => (switching ? switching.newShare * 4 : '-'))
    .join('');
const bowl = ({ portions }) =>
  portions.map(({ name, perMeal }) => `${Math.round(perMeal.grams)} ${name}`);

test.each([
  [7, '1122334-'],
  [10, '1112223334-'],
  [14, '11111222233334-'],
])('quarters of new food over %i days', (lengthDays, expected) => {
  expect(quarters(switched(VENISON, { lengthDays }), lengthDays + 1)).toBe(expected);
});

test('a mix goes by calories, and the owner’s amount holds only for a food fed alone', () => {
  const plan = switched(STEW, { from: { ...LAMB, amount: { per: 'meal', grams: 140 } } });
  expect([0, 1, 3, 7, 8].map((number) => bowl(on(number, plan)))).toEqual([
    ['140 Lamb'],
    ['113 Lamb', '147 Stew'],
    ['76 Lamb', '294 Stew'],
    ['588 Stew'],
    ['588 Stew'],
  ]);
});

test('a hold lengthens today’s step, and resuming keeps only the days already held', () => {
  const held = edited(switched(), holding(switched(), day(4), 3));
  expect(quarters(held, 11)).toBe('1122222334-');
  expect([4, 6, 7].map((number) => on(number, held).switching.isHeld)).toEqual([true, true, false]);
  expect(quarters(edited(held, resuming(held, day(5))), 9)).toBe('11222334-');
});

test('a new entry opens with today’s mix, not yesterday’s', () => {
  const habit = usualMeal(on(2, switched()), []);
  const plan = on(3, switched());
  expect(startingFoods({ plan, habit })).toEqual(usualMeal(plan, []));
});

test('both foods follow their scans and are checked, the new one before it is first fed', () => {
  expect(foodsHeldBy('plan', switched())).toEqual([VENISON, LAMB]);
  expect(plannedFoods(on(0, switched())).map(({ name }) => name)).toEqual(['Lamb', 'Venison']);

  const pet = {
    ...DOG,
    limits: [{ nutrient: 'fat', side: 'ceiling', value: 15, unit: 'pct-dry' }],
  };
  const isPast = (number) => checkDayLimits(on(number, switched()), pet)[0].outcome === 'past';
  expect([1, 5].map(isPast)).toEqual([true, false]);
});

const EDITS = {
  start: ({ mainFood: from, ...plan }, today, pick) =>
    switchingTo(
      FOODS[pick % 3],
      { from, startDay: addDays(today, (pick % 5) - 3), lengthDays: 7 + (pick % 8) },
      plan,
    ),
  hold: (plan, today, pick) => holding(plan, today, 1 + (pick % 7)),
  resume: resuming,
  lengthen: ({ foodSwitch }, _today, pick) => ({
    foodSwitch: foodSwitch && { ...foodSwitch, lengthDays: 7 + (pick % 8) },
  }),
  goBack: ({ foodSwitch }) => (foodSwitch ? feedingOnly(foodSwitch.from) : {}),
  choose: (_plan, _today, pick) => feedingOnly(FOODS[pick % 3]),
  target: (_plan, _today, pick) => ({ kcalTarget: 400 + pick }),
  energy: (plan, _today, pick) => ({ mainFood: { ...plan.mainFood, kcalPerKg: 700 + pick } }),
  amount: (plan) => ({ mainFood: { ...plan.mainFood, amount: { per: 'meal', grams: 90 } } }),
  treats: ({ treats }) => ({ treats: !treats }),
  pouches: ({ fixedFoods }) => ({ fixedFoods: fixedFoods.length > 0 ? [] : [twoPouches(850)] }),
};
const anyStep = fc.record({
  member: fc.nat(1),
  action: fc.constantFrom(...Object.keys(EDITS), 'start', 'hold', 'sync', 'sync', 'wait', 'wait'),
  pick: fc.nat(1000),
});

function expectSound(plan, number) {
  const { switching, portions, treatKcal, kcalTarget, mainKcal } = on(number, plan);
  if (!switching) return;
  const { steps, newShare } = switching;
  expect(steps.map((step) => step.newShare)).toEqual([0.25, 0.5, 0.75, 1]);
  steps.slice(0, -1).forEach((step, index) => {
    expect(dailyKcal(step.portions)).toBeCloseTo(mainKcal);
    expect(steps[index + 1].firstDay).toBe(addDays(step.lastDay, 1));
  });
  if (newShare > 0 && newShare < 1) expect(dailyKcal(portions) + treatKcal).toBeCloseTo(kcalTarget);
}

test('every mix comes to the target, through holds, edits and two members’ merges', () => {
  fc.assert(
    fc.property(fc.array(anyStep, { minLength: 5, maxLength: 30 }), (script) => {
      const first = stampEdit({}, toValues('plan', switched()), 1);
      const copies = [first, first];
      let number = 1;
      script.forEach(({ member, action, pick }, turn) => {
        const before = toFields('plan', copies[member]);
        if (action === 'wait') number += 1;
        else if (action === 'sync') copies.fill(mergeCells(...copies));
        else {
          const values = changedValues('plan', before, EDITS[action](before, day(number), pick));
          copies[member] = stampEdit(copies[member], values, turn + 2);
        }

        const after = toFields('plan', copies[member]);
        expectSound(after, number);
        if (['hold', 'resume'].includes(action))
          expect(bowl(on(number, after))).toEqual(bowl(on(number, before)));
      });
    }),
  );
});

function merged(plan, ...edits) {
  const cells = stampEdit({}, toValues('plan', plan), 1);
  const copies = edits.map((edit, turn) =>
    stampEdit(cells, changedValues('plan', plan, edit), turn + 2),
  );
  return toFields('plan', mergeCells(...copies));
}

test('two members who hold the same step hold it once', () => {
  const hold = holding(switched(), day(3), 1);
  expect(quarters(merged(switched(), hold, hold), 9)).toBe('11222334-');
});

test('a food that one member dropped doesn’t come back with the other’s switch', () => {
  expect(bowl(on(3, merged(ON_LAMB, switched(), feedingOnly(STEW))))).toEqual(['588 Stew']);
  const longer = switched(VENISON, { lengthDays: 14 });
  expect(bowl(on(3, merged(switched(), feedingOnly(VENISON), longer)))).toEqual(['132 Venison']);
  expect(bowl(on(3, merged(switched(), feedingOnly(LAMB), longer)))).toEqual(['151 Lamb']);
});
