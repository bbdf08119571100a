import { randomUUID } from 'node:crypto';
import { namedFood } from '@pfs/core/food/food';
import { expect, test } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add } from '../../../test/edit-records';
import { openTestData } from '../../../test/test-data';
import { testSignal } from '../../../test/test-signal';
import { loadFoodsBeforeReaction } from './history';
import { scoreChanges } from './scores';
import { loadSlipFoods, loadTrialToday, trialDeletionChanges } from './trials';

/** A pet with a rabbit trial that ended in March, and a venison trial since June. */
async function petWithTwoTrials() {
  const pro = testSignal(true);
  const data = await openTestData({ pro });
  const petId = await add(data, 'pet', samplePet());
  const addTrial = (food, startDay, endedAt) =>
    add(data, 'trial', {
      petId,
      createdAt: Date.parse(startDay),
      startDay,
      lengthDays: 56,
      foods: [namedFood(food)],
      endedAt,
    });
  await addTrial('Rabbit', '2027-01-01', Date.parse('2027-03-20T12:00Z'));
  await addTrial('Venison', '2027-06-01', null);
  await add(data, 'challenge', {
    petId,
    startDay: '2027-03-01',
    food: namedFood('Egg'),
    stoppedAt: null,
    kept: true,
  });
  await add(data, 'itchScore', { petId, day: '2027-03-20', score: 3 });
  await add(data, 'itchScore', { petId, day: '2027-06-01', score: 8 });
  return { data, records: data.records, petId, pro };
}

test.each([
  ['2027-02-01', ['Venison', 'Egg']],
  ['2027-03-02', ['Venison']],
  ['2027-04-01', []],
  ['2027-06-02', ['Rabbit', 'Egg']],
])('a meal on %s is checked against the trial of its own time', async (day, outside) => {
  const { records, petId } = await petWithTwoTrials();
  const foods = ['Rabbit', 'Venison', 'Egg'].map(namedFood);
  const slip = await loadSlipFoods(
    records,
    { petId, at: Date.parse(day), utcOffsetMinutes: 0, foods },
    'UTC',
  );
  expect(slip.map(({ product }) => product.name)).toEqual(outside);
});

test.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
  'a score replaces its own day’s and no other, in %s',
  async (timeZone) => {
    const { records, petId } = await petWithTwoTrials();
    const scoreOn = async (day) =>
      (await loadTrialToday(records, petId, day, timeZone)).score?.score;
    const [trial] = await records.list('trial');
    for (const score of [6, 0]) {
      const given = { id: randomUUID(), now: Date.parse('2027-06-10'), timeZone };
      await records.write(await scoreChanges(records, { trial, day: '2027-06-02', score }, given));
    }
    expect(await Promise.all(['2027-06-01', '2027-06-02', '2027-06-03'].map(scoreOn))).toEqual([
      8,
      0,
      undefined,
    ]);
  },
);

test('deleting a trial needs no Pro, and leaves meals and the other trial’s records', async () => {
  const { data, records, petId, pro } = await petWithTwoTrials();
  await add(data, 'meal', sampleMeal(petId));
  pro.set(false);
  const [, earlier] = await records.list('trial');

  expect(await records.write(await trialDeletionChanges(records, earlier, 'UTC'))).toBe('saved');
  expect(await records.list('itchScore')).toMatchObject([{ day: '2027-06-01' }]);
  expect(await records.list('challenge')).toEqual([]);
  expect(await records.list('meal')).toHaveLength(1);
});

test('the new foods before a reaction include its own meal, and none after it', async () => {
  const { data, records, petId } = await petWithTwoTrials();
  const meals = {
    Usual: '2027-01-05T23:59Z',
    Ham: '2027-01-06T00:00Z',
    Tuna: '2027-01-20T08:00Z',
    Later: '2027-01-20T08:01Z',
  };
  for (const [name, time] of Object.entries(meals)) {
    const foods = [{ ...namedFood(name), amount: { grams: 10 }, kcalPerKg: null }];
    await add(data, 'meal', sampleMeal(petId, { at: Date.parse(time), foods }));
  }
  expect(
    await loadFoodsBeforeReaction(records, { petId, at: Date.parse(meals.Tuna) }, 'UTC'),
  ).toMatchObject({
    foods: [{ name: 'Tuna' }, { name: 'Ham' }],
    journalIsNew: false,
  });
});
