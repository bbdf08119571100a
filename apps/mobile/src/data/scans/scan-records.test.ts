import { liftedAvoids } from '@pfs/core/food/pet-verdicts';
import { foodNamed } from '@pfs/core/food/same-food';
import { checkTag } from '@pfs/core/food/verdict';
import { expect, test } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import {
  adding,
  entry,
  mending,
  scanAfter,
  setting,
  typing,
} from '../../../../../packages/core/test/scan-steps';
import { add } from '../../../test/edit-records';
import { openTestData } from '../../../test/test-data';
import { changesBeforeDeleting, foodIfSaved, twinsWithout } from './scan-records';

const pet = { ...samplePet({ sensitivities: ['chicken'] }), id: 'pet' };
const lifted = (foods) => liftedAvoids(foods, [pet], '2027-01-07');

async function twoScansOfDinner(barcode) {
  const data = await openTestData();
  const scan = (list) =>
    add(data, 'scan', { ...scanAfter(typing(list), setting({ name: 'Dinner' })), barcode });
  return { ...data, plain: await scan('lamb, rice'), fuller: await scan('lamb, rice, chicken') };
}

test('an Avoid that only one scan of a barcode gives is seen to go with its ingredient', async () => {
  const { records, fuller } = await twoScansOfDinner('12345670');
  const mended = mending('chicken', 'chicory')(await records.get('scan', fuller));
  const [before, after] = [await records.food(fuller), await foodIfSaved(records, fuller, mended)];
  expect(lifted({ before, after })).toHaveLength(1);
});

test('it is also seen to go with that scan, and not with the other', async () => {
  const { records, plain, fuller } = await twoScansOfDinner('12345670');
  expect((await twinsWithout(records, fuller)).flatMap(lifted)).toHaveLength(1);
  expect((await twinsWithout(records, plain)).flatMap(lifted)).toEqual([]);
});

test('it is seen to go from a meal whose own scan of that barcode was deleted earlier', async () => {
  const { records, plain, fuller } = await twoScansOfDinner('12345670');
  const foods = [{ ...(await records.food(plain)), amount: { grams: 50 }, kcalPerKg: null }];
  await add({ records }, 'meal', sampleMeal(await add({ records }, 'pet', pet), { foods }));
  const kept = await changesBeforeDeleting(records, plain, 0);
  await records.write([...kept, { action: 'delete', type: 'scan', id: plain }]);
  expect((await twinsWithout(records, fuller)).flatMap(lifted)).toHaveLength(1);
});

test.each([
  [
    'is seen to lose what only the owner added',
    [entry({ ingredients: ['lamb'] }), adding('chicken')],
    1,
  ],
  ['loses nothing that the catalogue lists', [entry({ ingredients: ['lamb', 'chicken'] })], 0],
])('the next scan of a barcode %s', async (_who, steps, count) => {
  const data = await openTestData();
  const id = await add(data, 'scan', { ...scanAfter(...steps), barcode: '12345670' });
  expect((await twinsWithout(data.records, id)).flatMap(lifted)).toHaveLength(count);
});

test('a meal under a name that two foods share is still checked against both once it is saved', async () => {
  const { records, plain, fuller } = await twoScansOfDinner(null);
  const food = foodNamed('dinner', [await records.food(plain), await records.food(fuller)]);
  const foods = [{ ...food, amount: { grams: 50 }, kcalPerKg: null }];
  const petId = await add({ records }, 'pet', pet);
  const meal = await records.get(
    'meal',
    await add({ records }, 'meal', sampleMeal(petId, { foods })),
  );
  expect(checkTag(meal.foods[0], 'chicken', pet.species)).toMatchObject({ level: 'avoid' });
});
