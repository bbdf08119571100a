import { doubleFedIds } from '@pfs/core/diary/feeding/intake';
import { MINUTE_MS } from '@pfs/core/values/days';
import { momentAt } from '@pfs/core/values/moment';
import { describe, expect, test } from 'vitest';
import { scanWith } from '../../../../../packages/core/test/sample-foods';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { mending, setting } from '../../../../../packages/core/test/scan-steps';
import { add, editScan, removeScan } from '../../../test/edit-records';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { openTestData } from '../../../test/test-data';
import { syncInTurn } from '../../../test/test-device';
import { findRecentMeal, loadFeedingToday, loadMealDays } from './meals';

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
  expect((await findRecentMeal(records, pet, at + minutes * MINUTE_MS)) !== null).toBe(recent);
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

test('a dinner logged in Los Angeles stays on its day in London', async () => {
  const data = await openTestData();
  const petId = await add(data, 'pet', samplePet());
  await add(data, 'meal', sampleMeal(petId, momentAt(at, 'America/Los_Angeles')));
  expect(
    await loadMealDays(data.records, petId, ['2027-01-01', '2027-01-07'], 'Europe/London'),
  ).toMatchObject([{ day: '2027-01-07' }]);
  expect(
    await loadMealDays(data.records, petId, ['2027-01-08', '2027-01-08'], 'Europe/London'),
  ).toEqual([]);
});

describe.each([
  ['a misreading', '', ['Salmon']],
  ['a new recipe', 'second', ['Salt']],
])('a scan whose list is edited as %s', (_case, recipe, eaten) => {
  test.each(['kept', 'deleted'])(
    'and then %s is served as it is now, and leaves logged calories alone',
    async (fate) => {
      const { records, pet } = await fedOnce();
      const data = { records };
      const scanId = await add(data, 'scan', scanWith({ kcalPerKg: 380, ingredients: ['Salt'] }));
      const foods = [{ ...(await records.food(scanId)), amount: { grams: 100 }, kcalPerKg: 380 }];
      for (const later of [1, 2])
        await add(data, 'meal', sampleMeal(pet.id, { at: at + later, foods }));
      await editScan(data, scanId, (seen) => ({
        ...mending('Salt', 'Salmon')(setting({ kcalPerKg: 3800 })(seen)),
        recipe,
      }));
      if (fate === 'deleted') await removeScan(data, scanId);

      expect(await loadFeedingToday(records, pet, '2027-01-08', 'UTC')).toMatchObject({
        lastMeal: { foods: [{ kcalPerKg: 380, product: { ingredients: eaten }, otherLists: [] }] },
        usual: [{ amount: { grams: 100 }, kcalPerKg: 3800, product: { ingredients: ['Salmon'] } }],
      });
    },
  );
});
