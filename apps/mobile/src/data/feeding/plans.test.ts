import type { Plan } from '@pfs/core/diary/feeding/plan';
import { BLANK_PRODUCT } from '@pfs/core/food/product';
import { newScan } from '@pfs/core/reading/scan/scan';
import { expect, test } from 'vitest';
import { DOG, mainFood } from '../../../../../packages/core/test/sample-plans';
import { sampleMeal } from '../../../../../packages/core/test/sample-records';
import { add, remove } from '../../../test/edit-records';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { openTestData } from '../../../test/test-data';
import { syncInTurn } from '../../../test/test-device';
import type { HouseholdData } from '../household-data';
import { loadFeedingToday } from './meals';
import { loadPlan, planCorrectionChanges, planEditChange } from './plans';

const TODAY = '2027-01-07';
const lamb = { ...BLANK_PRODUCT, name: 'Lamb', kcalPerKg: 3500, ingredients: ['Lamb'] };
const server = await serverForThisFile();

async function planOf({ records }: HouseholdData, petId: string) {
  return loadPlan(records, (await records.get('pet', petId))!, TODAY);
}

async function editPlan(data: HouseholdData, petId: string, edit: Partial<Plan>) {
  const { choices } = await planOf(data, petId);
  expect(await data.records.write([await planEditChange(data.records, choices, edit)])).toBe(
    'saved',
  );
}

async function planLamb(data: HouseholdData, petId: string) {
  const scanId = await add(data, 'scan', newScan({ createdAt: 0, petIds: [petId], product: lamb }));
  await editPlan(data, petId, { mainFood: mainFood(lamb, scanId) });
  return scanId;
}

async function correct({ records }: HouseholdData, id: string, kcalPerKg: number) {
  const product = { ...lamb, kcalPerKg, ingredients: ['Lamb', 'Chicken fat'] };
  const before = (await records.get('scan', id))!;
  await records.write([
    { action: 'update', type: 'scan', id, before, after: { product } },
    ...(await planCorrectionChanges(records, id, product)),
  ]);
  return product;
}

test('a corrected, then deleted, scan changes the plan and never the meals already logged', async () => {
  const data = await openTestData();
  const petId = await add(data, 'pet', DOG);
  const scanId = await planLamb(data, petId);
  const today = async () =>
    loadFeedingToday(data.records, (await data.records.get('pet', petId))!, TODAY, 'UTC');
  await add(
    data,
    'meal',
    sampleMeal(petId, { foods: [{ ...(await today()).usual![0]!, grams: 100 }] }),
  );

  const expected = {
    usual: [{ grams: 132.375, kcalPerKg: 4000, ingredients: ['Lamb', 'Chicken fat'] }],
    intake: { kcal: 350 },
    lastMeal: { foods: [{ ingredients: ['Lamb'] }] },
  };
  await correct(data, scanId, 4000);
  expect(await today()).toMatchObject(expected);
  await remove(data, 'scan', scanId);
  expect(await today()).toMatchObject(expected);
});

test('a food that is chosen again forgets the corrections from its first time', async () => {
  const data = await openTestData();
  const petId = await add(data, 'pet', DOG);
  const scanId = await planLamb(data, petId);
  await correct(data, scanId, 3600);
  await editPlan(data, petId, { mainFood: null });
  await editPlan(data, petId, { mainFood: mainFood(await correct(data, scanId, 3700), scanId) });
  await remove(data, 'scan', scanId);
  expect((await planOf(data, petId)).main?.kcalPerKg).toBe(3700);
});

test('two members who each start a plan offline get one plan with both choices', async () => {
  const { first, second, petId } = await sharedHousehold(server);
  await planLamb(first, petId);
  await editPlan(second, petId, { kcalTarget: 210 });
  await syncInTurn(first, second, first);
  expect(await planOf(first, petId)).toMatchObject({ kcalTarget: 210, main: { gramsPerDay: 60 } });
});

test('one member’s grams of wet food never land on the kibble that another chose', async () => {
  const { first, second, petId } = await sharedHousehold(server);
  const wet = mainFood({ name: 'Pâté', kcalPerKg: 900 });
  await editPlan(first, petId, { mainFood: wet });
  await syncInTurn(first, second);

  await editPlan(first, petId, { mainFood: { ...wet, amount: { per: 'meal', grams: 140 } } });
  server.advanceClock(1000);
  await editPlan(second, petId, { mainFood: mainFood({ kcalPerKg: 4100 }) });
  await syncInTurn(first, second, first);
  expect((await planOf(first, petId)).main).toMatchObject({ name: 'Kibble', gramsPerMeal: 30 });
});

test('correcting a scan offline does not undo another member’s change of food', async () => {
  const { first, second, petId } = await sharedHousehold(server);
  const scanId = await planLamb(first, petId);
  await syncInTurn(first, second);

  await editPlan(second, petId, { mainFood: mainFood({ name: 'Venison' }) });
  server.advanceClock(1000);
  await correct(first, scanId, 4000);
  await syncInTurn(second, first);
  expect((await planOf(first, petId)).main?.name).toBe('Venison');
});
