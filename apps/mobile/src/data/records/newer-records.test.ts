import { judgeForPets } from '@pfs/core/food/pet-verdicts';
import { expect, test } from 'vitest';
import { scanWith } from '../../../../../packages/core/test/sample-foods';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add, edit } from '../../../test/edit-records';
import { memoryStorage } from '../../../test/memory-storage';
import { openTestData, TEST_USER_ID } from '../../../test/test-data';

const DOG = { species: 'dog', sensitivities: ['chicken'] };
const FIGURES = { proteinPct: 25, kcalPerKg: 3500 };

/** Restarts the app with one cell as another version wrote it, in a row that was left unindexed. */
async function householdWith(type, cell, value, { ingredients = ['Chicken'] } = {}) {
  const storage = memoryStorage();
  const data = await openTestData({ storage });
  await add(data, 'pet', samplePet({ name: 'Bo', species: 'dog' }));
  const pet = await add(data, 'pet', samplePet({ ...DOG, name: 'Rex' }));
  const ids = {
    pet,
    scan: await add(data, 'scan', scanWith({ ...FIGURES, ingredients })),
    meal: await add(data, 'meal', sampleMeal(pet)),
  };
  await data.close();

  const { database } = await storage.open({ serverUrl: 'http://localhost', userId: TEST_USER_ID });
  await database.query(
    `update records set cells = json_set(cells, ?, json(?)), readable = 'none', pet_id = null, kind = null, time = 0 where id = ?`,
    [`$."${cell}"`, JSON.stringify([1, value]), ids[type]],
  );
  await database.close();
  const { records } = await openTestData({ storage });
  const verdicts = judgeForPets(
    await records.food(ids.scan),
    await records.list('pet'),
    '2027-01-07',
  );
  return {
    records,
    ids,
    levels: Object.fromEntries(verdicts.map(({ pet, verdict }) => [pet.name, verdict.level])),
  };
}

test('a pet with an unknown value keeps its Avoid, and an edit leaves that value alone', async () => {
  const { records, ids, levels } = await householdWith('pet', 'activity', 'working');
  expect(levels).toEqual({ Rex: 'avoid', Bo: 'suitable' });
  await edit({ records }, 'pet', ids.pet, { name: 'Rex II' });
  expect(await records.newer()).toEqual({ count: 1, hiddenPets: 0 });
});

test.each([
  ['pet', 'ceilings', [{ fat: 5 }], { Rex: 'caution', Bo: 'suitable' }],
  ['pet', 'ceilings', [], { Rex: 'suitable', Bo: 'suitable' }],
  ['scan', 'source:new', { kind: 'receipt' }, { Rex: 'caution', Bo: 'caution' }],
])('a %s whose unknown %s is %j gives %j', async (type, cell, value, expected) => {
  expect((await householdWith(type, cell, value, { ingredients: ['Lamb'] })).levels).toEqual(
    expected,
  );
});

test('a pet that cannot be shown at all is counted', async () => {
  const { records, levels } = await householdWith('pet', 'species', 'rabbit');
  expect([levels, await records.newer()]).toEqual([
    { Bo: 'suitable' },
    { count: 1, hiddenPets: 1 },
  ]);
});

test.each([
  ['sneezing', { kind: 'other', needsUpdate: true }],
  ['itching', { kind: 'itching', needsUpdate: false }],
])(
  'a meal whose reaction is %s is in the journal after a restart',
  async (kind, { needsUpdate, ...reaction }) => {
    const { records, ids } = await householdWith('meal', 'reaction', { kind, severity: 2 });
    expect(await records.list('meal', { petId: ids.pet, kind: 'reaction', from: 1 })).toMatchObject(
      [{ reaction, needsUpdate }],
    );
    expect((await records.newer()).count).toBe(Number(needsUpdate));
  },
);
