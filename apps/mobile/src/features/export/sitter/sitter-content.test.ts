import { blankPlan, newMainFood } from '@pfs/core/diary/feeding/plan';
import { keyOfFood, namedFood } from '@pfs/core/food/food';
import { expect, test } from 'vitest';
import { foodWith } from '../../../../../../packages/core/test/sample-foods';
import { sampleMedicine } from '../../../../../../packages/core/test/sample-medicines';
import { sampleMeal, served } from '../../../../../../packages/core/test/sample-records';
import { trialWith } from '../../../../../../packages/core/test/trial-records';
import { petWith } from '../../../../test/pet-with';
import { loadSitterSheet } from '../../../data/sitter-sheet';
import { createFormats } from '../../../text/formats';
import { sitterContent, sitterMessage } from './sitter-content';

const formats = createFormats({ locale: 'en-GB', timeZone: 'UTC', unitSystem: 'metric' });
const planned = (name, kcalPerKg = 4000) =>
  newMainFood({ ...foodWith({ name, ingredients: [name], kcalPerKg }), kcalPerKg: null });
const planOf = (mainFood, fields = {}) => [
  { ...blankPlan(''), kcalTarget: 320, mainFood, ...fields },
];

async function sheetOf(history) {
  const { data, pet } = await petWith(history);
  return sitterMessage(
    sitterContent(await loadSitterSheet(data, pet, '2027-01-07', 'UTC'), formats),
  );
}

test('with no plan, the journal gives the meal and its times, and a treat changes neither', async () => {
  const meal = [3, 4, 5].flatMap((day) =>
    [`06:5${day + 1}`, '19:28'].map((time) =>
      sampleMeal('', { at: Date.parse(`2027-01-0${day}T${time}Z`) }),
    ),
  );
  meal.push(
    sampleMeal('', { at: Date.parse('2027-01-05T21:00Z'), foods: [served(namedFood('Treat'), 2)] }),
  );
  expect(await sheetOf({ meal })).toContain(
    '7:00\n• 30 g of Salmon kibble\n19:30\n• 30 g of Salmon kibble\n\n',
  );
});

test('what isn’t known is left to the owner, and never guessed', async () => {
  expect(await sheetOf({})).toMatch(
    /ask the owner what and how much.*Ask the owner for the vet’s number/s,
  );
  expect(await sheetOf({ plan: planOf(planned('Duck', null)) })).toContain(
    'Duck: ask the owner how much',
  );
});

test.each([
  ['2027-01-09', 'Until 8 Jan\n• 40 g of Lamb\n9 Jan – 10 Jan\n• 30 g of Lamb\n• 20 g of Duck'],
  [
    '2027-01-02',
    'EACH MEAL\n6 Jan – 7 Jan\n• 10 g of Lamb\n• 60 g of Duck\nFrom 8 Jan\n• 80 g of Duck',
  ],
])('a switch from %s gives the meal of every day to come', async (startDay, steps) => {
  const next = planned('Duck', 2000);
  const foodSwitch = { from: planned('Lamb'), to: keyOfFood(next), startDay, lengthDays: 7 };
  expect(await sheetOf({ plan: planOf(next, { foodSwitch }) })).toContain(steps);
});

test('medicines have their days, and one that is over is left out', async () => {
  const monthly = (firstDueOn) => ({
    kind: 'interval',
    count: 1,
    unit: 'month',
    firstDueOn,
    time: '09:00',
  });
  const text = await sheetOf({
    medicine: [
      { name: 'Drops', lastDay: '2027-01-10', instructions: 'Left ear' },
      { name: 'Chew', schedule: monthly('2027-01-12') },
      { name: 'Wormer', schedule: monthly('2027-01-05') },
      { name: 'Finished', lastDay: '2027-01-06' },
      { name: 'Stopped', stoppedAt: Date.parse('2027-01-07T07:00Z') },
    ].map((fields) => sampleMedicine('', fields)),
  });
  expect(text).toContain('20:00\n• Medicine: Drops, 2 units (last day 10 Jan)\n\n');
  expect(text).toContain('Left ear');
  expect(text).toContain('Next dose: Tue 12 Jan 2027, at 9:00.');
  expect(text).toContain('A dose due on Tue 5 Jan 2027 wasn’t logged');
  expect(text).not.toMatch(/Finished|Stopped/);
});

test('it never says both to feed a food and not to give it, without a warning', async () => {
  const text = await sheetOf({
    pet: { sensitivities: ['chicken'] },
    plan: planOf(planned('Chicken'), { treats: true }),
    trial: [trialWith({ startDay: '2027-01-01', foods: [namedFood('Venison')] })],
  });
  expect(text).toContain(
    'Ask the owner first\n• Chicken: Lists chicken. Not part of the food trial.',
  );
  expect(text).not.toContain('of treats a day');
});
