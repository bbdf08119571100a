import { randomUUID } from 'node:crypto';
import { namedFood } from '@pfs/core/food/food';
import { newScan } from '@pfs/core/reading/scan/scan';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add, edit, remove } from '../../../test/edit-records';
import { memoryStorage } from '../../../test/memory-storage';
import { openTestData, TEST_USER_ID } from '../../../test/test-data';
import { testSignal } from '../../../test/test-signal';
import { UNDO_WINDOW_MS } from './records';

afterEach(() => vi.useRealTimers());

const idsOf = (records) => records.map(({ id }) => id);

describe('writing', () => {
  it('keeps a record, its author and its place in the outbox across a restart', async () => {
    const storage = memoryStorage();
    const first = await openTestData({ storage, clock: { now: () => 5000 } });
    const pet = samplePet({ sensitivities: ['Chicken', 'wheat'] });
    const id = await add(first, 'pet', pet);
    await first.close();

    const { records, sync } = await openTestData({ storage });
    expect(await records.list('pet')).toEqual([
      {
        ...pet,
        id,
        authorId: TEST_USER_ID,
        updatedAt: 5000,
        syncState: 'waiting',
        needsUpdate: false,
      },
    ]);
    expect(sync.status.getState().waiting).toBe(1);
  });

  it('saves only what a form changed, whatever changed while it was open', async () => {
    const data = await openTestData();
    const id = await add(data, 'pet', samplePet({ sensitivities: ['beef'] }));
    const before = await data.records.get('pet', id);
    await edit(data, 'pet', id, { name: 'Tofu', sensitivities: ['beef', 'chicken'] });

    const after = { ...before, weightKg: 5, sensitivities: ['egg'] };
    await data.records.write([{ action: 'update', type: 'pet', id, before, after }]);

    expect(await data.records.get('pet', id)).toMatchObject({
      name: 'Tofu',
      weightKg: 5,
      sensitivities: ['chicken', 'egg'],
    });
  });

  it('saves none of the changes when the disk fails part-way, and works again after', async () => {
    const storage = memoryStorage();
    const data = await openTestData({ storage });
    const fields = samplePet({ photoId: randomUUID() });
    const changes = [{ action: 'create', type: 'pet', id: randomUUID(), fields }];
    storage.beforeStatement = (text) => {
      if (text.includes('into uploads')) throw new Error('database or disk is full');
    };

    expect(await data.records.write(changes)).toBe('storage-failed');
    expect(await data.records.list('pet')).toEqual([]);

    storage.beforeStatement = () => {};
    expect(await data.records.write(changes)).toBe('saved');
  });

  it('needs Pro to create or edit, but not to delete', async () => {
    const pro = testSignal(true);
    const data = await openTestData({ pro });
    const id = await add(data, 'pet', samplePet());
    const mealId = await add(data, 'meal', sampleMeal(id));
    const create = { action: 'create', type: 'pet', id: randomUUID(), fields: samplePet() };
    const update = {
      action: 'update',
      type: 'pet',
      id,
      before: samplePet(),
      after: { weightKg: 5 },
    };
    const deletion = { action: 'delete', type: 'meal', id: mealId };
    pro.set(false);

    expect(await data.records.write([create])).toBe('pro-needed');
    expect(await data.records.write([update])).toBe('pro-needed');
    expect(await data.records.write([deletion, create])).toBe('pro-needed');
    expect(await data.records.write([deletion])).toBe('saved');
  });

  it('refuses an edit of a deleted record, and a new record for a deleted pet', async () => {
    const data = await openTestData();
    const id = await add(data, 'pet', samplePet());
    await remove(data, 'pet', id);

    for (const settle of [() => {}, data.records.settleDeletes]) {
      await settle();
      expect(
        await data.records.write([
          { action: 'update', type: 'pet', id, before: samplePet(), after: { name: 'Tofu' } },
        ]),
      ).toBe('gone');
      await expect(add(data, 'pet', samplePet(), id)).rejects.toThrow('gone');
      await expect(add(data, 'meal', sampleMeal(id))).rejects.toThrow('gone');
    }
  });

  it('makes one record of a save that is repeated', async () => {
    const data = await openTestData();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => add(data, 'pet', samplePet(), id)));
    expect(idsOf(await data.records.list('pet'))).toEqual([id]);
  });
});

describe('deleting', () => {
  async function petWithMeal(options?) {
    const data = await openTestData(options);
    const petId = await add(data, 'pet', samplePet());
    await add(data, 'meal', sampleMeal(petId, { note: 'A private note' }));
    await remove(data, 'pet', petId);
    return { data, petId };
  }

  it("hides a pet's records with it, and brings them back on undo", async () => {
    const { data, petId } = await petWithMeal();
    expect(await data.records.list('meal')).toEqual([]);

    expect(await data.records.undoDelete('pet', petId)).toBe(true);
    expect(await data.records.list('meal')).toHaveLength(1);
  });

  it('becomes final after a few seconds, and leaves no content in the file', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const storage = memoryStorage();
    const { data, petId } = await petWithMeal({ storage });
    await vi.advanceTimersByTimeAsync(UNDO_WINDOW_MS);

    expect(await data.records.undoDelete('pet', petId)).toBe(false);
    await data.close();
    const [{ file }] = storage.disks.values();
    expect(Buffer.from(file).toString('latin1')).not.toMatch(/Miso|A private note/);
  });

  it('holds when the app is closed at once', async () => {
    const storage = memoryStorage();
    const { data, petId } = await petWithMeal({ storage });
    await data.close();

    const { records } = await openTestData({ storage });
    expect(await records.undoDelete('pet', petId)).toBe(false);
    expect(await records.list('pet')).toEqual([]);
  });
});

describe('listing', () => {
  it('filters by pet, kind and time, newest first', async () => {
    const data = await openTestData();
    const [petId, otherPetId] = [randomUUID(), randomUUID()];
    const reaction = { kind: 'itching', severity: 1 };
    const first = await add(data, 'meal', sampleMeal(petId, { at: 10, reaction }));
    const second = await add(data, 'meal', sampleMeal(petId, { at: 20 }));
    const other = await add(data, 'meal', sampleMeal(otherPetId, { at: 30 }));
    const list = async (query) => idsOf(await data.records.list('meal', query));

    expect(await list({})).toEqual([other, second, first]);
    expect(await list({ petId, oldestFirst: true })).toEqual([first, second]);
    expect(await list({ kind: 'reaction' })).toEqual([first]);
    expect(await list({ from: 20, to: 30 })).toEqual([second]);
  });

  it('finds scans by any of their pets, and by barcode', async () => {
    const data = await openTestData();
    const petIds = [randomUUID(), randomUUID()];
    const barcode = '04006381333931';
    const both = await add(data, 'scan', newScan({ createdAt: 1, petIds }));
    const coded = await add(data, 'scan', newScan({ createdAt: 2, petIds: [petIds[0]], barcode }));

    expect(idsOf(await data.records.list('scan', { petId: petIds[1] }))).toEqual([both]);
    expect(idsOf(await data.records.list('scan', { barcode }))).toEqual([coded]);
  });

  it('groups meals by their foods, whatever the amounts', async () => {
    let now = 0;
    const data = await openTestData({ clock: { now: () => ++now } });
    const petId = randomUUID();
    for (const [at, name] of ['Early', 'Dry', 'Wet', 'Dry'].entries()) {
      await add(
        data,
        'meal',
        sampleMeal(petId, {
          at,
          foods: [{ ...namedFood(name), amount: { grams: 10 + at }, kcalPerKg: null }],
        }),
      );
    }

    const menus = await data.records.menus({ petId, from: 1 });
    expect(menus.sort((one, other) => one.first.at - other.first.at)).toMatchObject([
      { foods: [namedFood('Dry')], mealCount: 2, first: { at: 1 }, last: { at: 3 } },
      { foods: [namedFood('Wet')], mealCount: 1, first: { at: 2 }, last: { at: 2 } },
    ]);
  });

  it.each([false, true])('pages through equal times (oldest first: %s)', async (oldestFirst) => {
    const data = await openTestData();
    for (const at of [1, 2, 2, 2, 3]) await add(data, 'meal', sampleMeal(randomUUID(), { at }));

    const paged = [];
    for (let page = 0; page < 3; page++) {
      const last = paged.at(-1);
      const after = last && { time: last.at, id: last.id };
      paged.push(...(await data.records.list('meal', { oldestFirst, after, limit: 2 })));
    }
    expect(paged).toEqual(await data.records.list('meal', { oldestFirst }));
  });
});
