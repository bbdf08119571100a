import { namedFood } from '@pfs/core/food/food';
import { expect, test } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { adding, scanAfter, typing } from '../../../../../packages/core/test/scan-steps';
import { add, editScan } from '../../../test/edit-records';
import { openTestData } from '../../../test/test-data';
import { loadVetReport } from '../vet-report';
import { loadRechecks } from './history';

const today = '2027-01-07';

test.each([
  ['was in its earlier meals', {}, undefined],
  ['may have been in a meal whose list differed at the upgrade', { recipe: 'earlier' }, 1],
])('a protein found on correcting a scan %s', async (_case, copied, mayHideCount) => {
  const data = await openTestData();
  const petId = await add(data, 'pet', samplePet());
  const scanId = await add(data, 'scan', scanAfter(typing('Lamb, rice, peas')));
  const foods = [
    { ...(await data.records.food(scanId)), ...copied, amount: { grams: 30 }, kcalPerKg: null },
  ];
  await add(data, 'meal', sampleMeal(petId, { foods }));
  await editScan(data, scanId, adding('chicken fat'));

  const pet = await data.records.get('pet', petId);
  const {
    present: { eaten },
  } = await loadVetReport(data, { pet, today, firstDay: today, lastDay: today }, 'UTC');
  expect(eaten.neverLogged.find(({ name }) => name === 'chicken')?.mayHideCount).toBe(mayHideCount);
  expect(eaten.neverLogged).toContainEqual({ name: 'beef', mayHideCount: 0 });
  expect(await loadRechecks(data.records, pet, ['chicken'], today, 'UTC')).toMatchObject([
    { lastEaten: [{ match: { quote: 'chicken fat' } }] },
  ]);
});

test('a re-check covers the foods that were brought back or kept, but not one that was stopped', async () => {
  const data = await openTestData();
  const petId = await add(data, 'pet', samplePet());
  await add(data, 'trial', {
    petId,
    createdAt: 0,
    startDay: '2026-06-01',
    lengthDays: 56,
    foods: [namedFood('Rabbit')],
    endedAt: null,
  });
  for (const [name, startDay, outcome] of [
    ['Cheese', '2026-08-01', { stoppedAt: Date.parse('2026-08-03') }],
    ['Yoghurt', '2026-09-01', { kept: true }],
    ['Milk', '2027-01-05', {}],
  ]) {
    await add(data, 'challenge', {
      petId,
      startDay,
      food: namedFood(name),
      stoppedAt: null,
      kept: false,
      ...outcome,
    });
  }
  const [{ foods }] = await loadRechecks(
    data.records,
    await data.records.get('pet', petId),
    ['dairy'],
    today,
    'UTC',
  );
  expect(foods.map(({ food }) => food.product.name)).toEqual(['Yoghurt', 'Milk']);
});
