import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add } from '../../../test/edit-records';
import { memoryStorage } from '../../../test/memory-storage';
import { openTestData } from '../../../test/test-data';
import { migrate } from './migrate';
import { MIGRATIONS } from './schema';

const owner = { serverUrl: 'http://localhost', userId: randomUUID() };

async function storeWithPet() {
  const storage = memoryStorage();
  const open = () => openTestData({ storage, ...owner });
  const data = await open();
  await add(data, 'pet', samplePet());
  await data.close();
  const [disk] = storage.disks.values();
  return { storage, disk, open, openDirectly: async () => (await storage.open(owner)).database };
}

describe('an update', () => {
  const addColumn = 'alter table records add column starred integer';

  it('runs each new step once, and keeps the records', async () => {
    const database = await (await storeWithPet()).openDirectly();
    const [before] = await database.query('select * from records', []);
    await migrate(database, [...MIGRATIONS, addColumn]);
    await migrate(database, [...MIGRATIONS, addColumn]);
    expect(await database.query('select * from records', [])).toEqual([
      { ...before, starred: null },
    ]);
  });

  it('that fails part-way leaves the store as the old app knew it', async () => {
    const { open, openDirectly } = await storeWithPet();
    const database = await openDirectly();
    const steps = [...MIGRATIONS, 'delete from records', 'not sql'];
    await expect(migrate(database, steps)).rejects.toThrow('syntax error');
    await database.close();
    expect(await (await open()).records.list('pet')).toMatchObject([samplePet()]);
  });

  it("leaves a store that an older app won't touch", async () => {
    const { disk, open, openDirectly } = await storeWithPet();
    const database = await openDirectly();
    await migrate(database, [...MIGRATIONS, addColumn]);
    await database.close();
    const before = Buffer.from(disk.file);

    await expect(open()).rejects.toThrow('newer version');
    expect(before.equals(disk.file)).toBe(true);
  });
});

it("never overwrites a store that it can't read", async () => {
  const { disk, open } = await storeWithPet();
  const damaged = Buffer.from(disk.file.fill(7, 0, 100));

  await expect(open()).rejects.toThrow();
  expect(damaged.equals(disk.file)).toBe(true);
});

it('lists device-only values by key, and skips but keeps one that it cannot read', async () => {
  const { local } = await openTestData();
  const anything = { name: 'drafts', schema: z.unknown() };
  for (const [key, value] of Object.entries({ b: 2, c: 'three', a: 0, d: 4 }))
    await local.put(anything, key, value);
  await local.remove(anything, 'd');

  expect(await local.list({ ...anything, schema: z.number() })).toEqual([0, 2]);
  expect(await local.get(anything, 'c')).toBe('three');
});

it.each([
  ['meal', {}, 'records_by_time (household=? AND type=?)'],
  ['meal', { petId: 'id', from: 1, to: 2 }, 'pet_id=? AND time>? AND time<?'],
  ['meal', { petId: 'id', after: { time: 1, id: 'id' } }, 'pet_id=? AND (time,id)<(?,?)'],
  ['care', { petId: 'id', kind: 'weight', to: 2 }, 'pet_id=? AND kind=? AND time<?'],
  ['scan', { kind: 'saved' }, 'type=? AND kind=?'],
  ['scan', { barcode: '04006381333931' }, 'type=? AND barcode=?'],
])('reads %s %j straight off an index, with no scan or sort', async (type, query, lookUp) => {
  const { storage, open, openDirectly } = await storeWithPet();
  const data = await open();
  const statements = [];
  storage.beforeStatement = (...statement) => statements.push(statement);
  await data.records.list(type, query);

  const [[text, parameters]] = statements;
  const steps = await (await openDirectly()).query(`explain query plan ${text}`, parameters);
  const plan = steps.map(({ detail }) => detail).join('\n');
  expect(plan).toContain(lookUp);
  expect(plan).not.toMatch(/SCAN records|TEMP B-TREE/);
});

it('reads of one kind made at once share a statement, and each gets its own records', async () => {
  const { storage, open } = await storeWithPet();
  const data = await open();
  const petIds = [await add(data, 'pet', samplePet()), await add(data, 'pet', samplePet())];
  for (const at of [3, 1, 4, 2, 6, 5]) await add(data, 'meal', sampleMeal(petIds[at % 2], { at }));
  const statements = [];
  storage.beforeStatement = (text) => statements.push(text);

  const lists = await Promise.all(
    petIds.map((petId) => data.records.list('meal', { petId, limit: 2 })),
  );
  expect(lists.map((meals) => meals.map(({ at }) => at))).toEqual([
    [6, 4],
    [5, 3],
  ]);
  expect(statements.filter((text) => text.includes('limit 2'))).toHaveLength(1);
});
