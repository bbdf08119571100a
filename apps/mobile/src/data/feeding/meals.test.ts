import { doubleFedIds } from '@pfs/core/diary/feeding/intake';
import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { newScan } from '@pfs/core/reading/scan/scan';
import { MINUTE_MS } from '@pfs/core/values/days';
import { expect, test } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add } from '../../../test/edit-records';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { openTestData } from '../../../test/test-data';
import { syncInTurn } from '../../../test/test-device';
import { findRecentMeal, loadFeedingToday } from './meals';

const server = await serverForThisFile();
const at = Date.parse('2027-01-08T02:30Z');

async function fedOnce() {
  const data = await openTestData();
  const petId = await add(data, 'pet', samplePet());
  await add(data, 'meal', sampleMeal(petId, { at }));
  return { records: data.records, pet: (await data.records.get('pet', petId))! };
}

test('an evening meal in Los Angeles is on that day’s card, and not the next', async () => {
  const { records, pet } = await fedOnce();
  const cardOn = (day: string) => loadFeedingToday(records, pet, day, 'America/Los_Angeles');
  expect(await cardOn('2027-01-07')).toMatchObject({ intake: { kcal: 114 } });
  expect(await cardOn('2027-01-08')).toMatchObject({ intake: { kcal: 0 }, lastMeal: { at } });
});

test.each([
  [-5, true],
  [30, true],
  [31, false],
])('%i minutes after a meal, it is recent: %s', async (minutes, recent) => {
  const { records, pet } = await fedOnce();
  expect((await findRecentMeal(records, pet.id, at + minutes * MINUTE_MS)) !== null).toBe(recent);
});

test('when two members each log breakfast, both are kept and flagged', async () => {
  const { first, second, petId } = await sharedHousehold(server);
  const ids = [
    await add(first, 'meal', sampleMeal(petId)),
    await add(second, 'meal', sampleMeal(petId)),
  ];
  await syncInTurn(first, second);
  expect(doubleFedIds(await second.records.list('meal', { petId }))).toEqual(new Set(ids));
});

test('repeating a meal takes its scan as since corrected', async () => {
  const { records, pet } = await fedOnce();
  const product = { ...BLANK_PRODUCT, name: 'Kibble', kcalPerKg: 3800, ingredients: ['Salmon'] };
  const scanId = await add({ records }, 'scan', newScan({ createdAt: 0, petIds: [], product }));
  const misread = { name: 'Kibble', scanId, grams: 30, kcalPerKg: 380, ingredients: ['Salt'] };
  await add({ records }, 'meal', sampleMeal(pet.id, { at: at + 1, foods: [misread] }));

  expect(await loadFeedingToday(records, pet, '2027-01-08', 'UTC')).toMatchObject({
    lastMeal: { foods: [misread] },
    usual: [{ grams: 30, kcalPerKg: 3800, ingredients: ['Salmon'] }],
  });
});
