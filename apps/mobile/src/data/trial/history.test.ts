import { readLabel } from '@pfs/core/reading/label/read-label';
import { newScan } from '@pfs/core/reading/scan/scan';
import { expect, test } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add, edit } from '../../../test/edit-records';
import { openTestData } from '../../../test/test-data';
import { loadVetReport } from '../vet-report';
import { loadRechecks } from './history';

const today = '2027-01-07';

test('a protein found on correcting a scan may have been in its earlier meals', async () => {
  const data = await openTestData();
  const petId = await add(data, 'pet', samplePet());
  const product = readLabel('Lamb, rice, peas');
  const scanId = await add(data, 'scan', newScan({ createdAt: 0, petIds: [petId], product }));
  const foods = [
    { name: 'Kibble', scanId, grams: 30, kcalPerKg: null, ingredients: product.ingredients },
  ];
  await add(data, 'meal', sampleMeal(petId, { foods }));
  await edit(data, 'scan', scanId, { product: readLabel('Lamb, rice, peas, chicken fat') });

  const pet = await data.records.get('pet', petId);
  const { eaten } = await loadVetReport(
    data.records,
    { pet, today, firstDay: today, lastDay: today },
    'UTC',
  );
  expect(eaten.neverLogged).toContainEqual({ name: 'chicken', mayHideCount: 1 });
  expect(eaten.neverLogged).toContainEqual({ name: 'beef', mayHideCount: 0 });
  expect(await loadRechecks(data.records, pet, ['chicken', 'lamb'], today)).toMatchObject([
    { lastEaten: [], correctedMealCount: 1 },
    { correctedMealCount: 0 },
  ]);
});
