import { randomUUID } from 'node:crypto';
import { switchingTo } from '@pfs/core/diary/feeding/food-switch';
import { newMainFood } from '@pfs/core/diary/feeding/plan';
import { addPhoto, NO_PRINT } from '@pfs/core/reading/scan/add-source';
import { photoIdsIn } from '@pfs/core/reading/scan/scan';
import { deleteAccountOf } from '@pfs/server/test/emailed-code';
import { RELEASED_EXPORT, releasedDeviceFile } from '@pfs/server/test/release-1/stores';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { mainFood } from '../../../../../packages/core/test/sample-plans';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { adding, scanAfter, typing } from '../../../../../packages/core/test/scan-steps';
import { add, edit, editPlan, editScan, remove, removeScan } from '../../../test/edit-records';
import { memoryStorage } from '../../../test/memory-storage';
import { RECORD_SAMPLES } from '../../../test/record-samples';
import { SAMPLE_PHOTO } from '../../../test/sample-photo';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { openTestData, TEST_USER_ID } from '../../../test/test-data';
import { openDevice, syncInTurn } from '../../../test/test-device';
import { testSignal } from '../../../test/test-signal';
import { everythingAsJson, everythingWithPhotos } from '../../features/export/data-files';
import { EVERY_RECORD_TYPE } from '../records/topics';
import { loadSitterNotes, saveSitterNotes } from '../sitter-notes';
import { loadDeviceValues } from './device-values';

const server = await serverForThisFile();

const sourceOf = (data, userId = TEST_USER_ID) => ({
  data,
  now: 0,
  complete: true,
  profile: { user: { id: userId }, household: { id: randomUUID(), name: 'Home' } },
});
const FILES = {
  archive: async (...owner) =>
    Buffer.concat((await everythingWithPhotos(sourceOf(...owner))).content),
  JSON: async (...owner) => Buffer.from(await everythingAsJson(sourceOf(...owner))),
};
const preview = (data, bytes, userId = TEST_USER_ID) =>
  data.files.previewImport(bytes, [userId], () => {});
const importInto = async (...parts) => (await preview(...parts)).apply(() => {});
const NOTHING_NEW = { newPetNames: [], updated: 0, newPhotos: 0, newDeviceValues: 0 };

async function fill(data) {
  const petId = await add(
    data,
    'pet',
    samplePet({ sensitivities: ['beef'], photoId: await data.photos.keep(SAMPLE_PHOTO) }),
  );
  for (const type of EVERY_RECORD_TYPE) await add(data, type, RECORD_SAMPLES[type].create(petId));
  const photo = {
    photoId: await data.photos.keep(SAMPLE_PHOTO),
    print: NO_PRINT,
    showsFood: false,
  };
  const scanId = await add(data, 'scan', addPhoto(scanAfter(typing('lamb, rice')), photo, 0));
  const mealId = await add(
    data,
    'meal',
    sampleMeal(petId, {
      foods: [{ ...(await data.records.food(scanId)), amount: { grams: 9 }, kcalPerKg: null }],
    }),
  );
  await editScan(data, scanId, adding('chicken fat'));
  return { data, petId, scanId, mealId };
}

async function contentsOf({ records }) {
  const lists = await Promise.all(EVERY_RECORD_TYPE.map((type) => records.list(type)));
  return lists.flat().map(({ updatedAt, syncState, ...record }) => record);
}

test.each(Object.keys(FILES))(
  'the %s brings every type of record to an empty phone without Pro, and a second time adds nothing',
  async (kind) => {
    const { data } = await fill(await openTestData());
    const bytes = await FILES[kind](data);
    const newPhone = await openTestData({ pro: testSignal(false) });
    await importInto(newPhone, bytes);

    expect(await contentsOf(newPhone)).toEqual(await contentsOf(data));
    for (const phone of [newPhone, data]) {
      const again = await preview(phone, bytes);
      expect([again, again.added]).toEqual([expect.objectContaining(NOTHING_NEW), {}]);
    }
  },
);

test.each(Object.keys(FILES))(
  'the %s undoes no later edit or delete, and brings an allergy that only it has',
  async (kind) => {
    let now = 1000;
    const clock = { now: () => ++now, timeZone: () => 'UTC' };
    const { data: oldPhone, petId, mealId, scanId } = await fill(await openTestData({ clock }));
    const newPhone = await openTestData({ clock });
    await importInto(newPhone, await FILES.archive(oldPhone));
    await edit(oldPhone, 'pet', petId, { sensitivities: ['beef', 'egg'] });
    await edit(newPhone, 'scan', scanId, { saved: true });
    await remove(newPhone, 'meal', mealId);
    await newPhone.records.settleDeletes();

    const bytes = await FILES[kind](oldPhone);
    expect(await preview(newPhone, bytes)).toMatchObject({ updated: 1, deleted: 1 });
    await importInto(newPhone, bytes);
    expect(
      await Promise.all([
        newPhone.records.get('pet', petId),
        newPhone.records.get('scan', scanId),
        newPhone.records.get('meal', mealId),
      ]),
    ).toMatchObject([{ sensitivities: ['beef', 'egg'] }, { saved: true }, null]);
  },
);

test.each(Object.keys(FILES))('the %s brings a later amount of a planned food', async (kind) => {
  let now = 1000;
  const oldPhone = await openTestData({ clock: { now: () => ++now, timeZone: () => 'UTC' } });
  const [newPhone, petId] = [await openTestData(), await add(oldPhone, 'pet', samplePet())];
  const weighOut = (grams) =>
    editPlan(oldPhone, petId, () => ({
      mainFood: { ...mainFood({}), amount: { per: 'day', grams } },
    }));
  await weighOut(140);
  await importInto(newPhone, await FILES.archive(oldPhone));
  await weighOut(100);
  await importInto(newPhone, await FILES[kind](oldPhone));
  expect((await newPhone.records.get('plan', petId)).mainFood.amount).toMatchObject({ grams: 100 });
});

async function deletePet(data) {
  await remove(data, 'pet', (await data.records.list('pet')).find(({ photoId }) => photoId).id);
  await data.records.settleDeletes();
}

/** A pet that has come back differs only in how its ids, and those of its records, begin. */
const withShortIds = (records) =>
  records.map((record) => JSON.stringify(record).replace(/"[\da-f]{8}-/g, '"')).sort();

test.each(Object.keys(FILES))(
  'the %s brings back a deleted pet with all its records, once, each time it is deleted',
  async (kind) => {
    const { data, petId, scanId } = await fill(await openTestData());
    const [{ id: medicineId }] = await data.records.list('medicine');
    await add(data, 'dose', { ...RECORD_SAMPLES.dose.create(petId), medicineId });
    await edit(data, 'scan', scanId, { petIds: [petId] });
    await editPlan(data, petId, () => ({ kcalTarget: 222 }));
    await saveSitterNotes(data.local, petId, { mealTimes: [], note: 'Hides under the bed' });
    const petsRecords = async () =>
      withShortIds((await contentsOf(data)).filter((record) => !('petIds' in record)));
    const [bytes, before] = [await FILES[kind](data), await petsRecords()];

    for (let round = 0; round < 2; round++) {
      await deletePet(data);
      expect(await preview(data, bytes)).toMatchObject({
        returningPetNames: ['Miso'],
        updated: 0,
        deleted: 0,
      });
      await importInto(data, bytes);
      expect(await preview(data, bytes)).toMatchObject(NOTHING_NEW);
      await importInto(data, bytes);

      expect(await petsRecords()).toEqual(before);
      const [medicine] = await data.records.list('medicine');
      const { petId: newId } = medicine;
      expect(await data.records.get('pet', newId)).toMatchObject({ sensitivities: ['beef'] });
      expect(await data.records.get('plan', newId)).toMatchObject({ kcalTarget: 222 });
      expect(await data.records.list('dose', { petId: newId, kind: medicine.id })).toHaveLength(1);
      expect((await data.records.get('scan', scanId)).petIds).toContain(newId);
      expect((await loadSitterNotes(data.local, newId)).note).toBe('Hides under the bed');
    }
  },
);

test('files from before and after a pet came back give one pet, in either order', async () => {
  const { data } = await fill(await openTestData());
  const earlier = await FILES.archive(data);
  await deletePet(data);
  await importInto(data, earlier);
  const later = await FILES.archive(data);

  for (const [first, second] of [
    [earlier, later],
    [later, earlier],
  ]) {
    const newPhone = await openTestData();
    await importInto(newPhone, first);
    const again = await preview(newPhone, second);
    expect([again, again.added]).toEqual([expect.objectContaining(NOTHING_NEW), {}]);
  }
});

test('two devices that each bring back a pet while apart have it once', async () => {
  const owner = await server.signUpOwner();
  const devices = [await openDevice(server, owner), await openDevice(server, owner)];
  const { data: phone } = await fill(devices[0]);
  await syncInTurn(...devices);
  const [bytes, { length }] = [await FILES.archive(phone, owner.id), await contentsOf(phone)];
  await deletePet(phone);
  await syncInTurn(...devices);
  for (const device of devices) await importInto(device, bytes, owner.id);
  const third = await openDevice(server, owner);
  await syncInTurn(...devices, third);

  expect(await contentsOf(third)).toHaveLength(length);
  const { photoId } = (await third.records.list('pet')).find((pet) => pet.photoId);
  expect(await third.photos.bytes(photoId)).not.toBeNull();
});

test('the records and photos of a deleted account sync from a new one', async () => {
  const [before, after] = [await server.signUpOwner(), await server.signUpOwner()];
  const { data, petId, scanId } = await fill(await openDevice(server, before));
  await syncInTurn(data);
  const [bytes, { length }] = [await FILES.archive(data, before.id), await contentsOf(data)];
  await deleteAccountOf(server, before);

  const [phone, tablet] = [await openDevice(server, after), await openDevice(server, after)];
  await importInto(phone, bytes, after.id);
  await syncInTurn(phone, tablet);
  expect((await contentsOf(tablet)).map(({ authorId }) => authorId)).toEqual(
    Array(length).fill(after.id),
  );
  for (const photoId of [
    (await tablet.records.get('pet', petId)).photoId,
    ...photoIdsIn(await tablet.records.get('scan', scanId)),
  ]) {
    expect(await tablet.photos.bytes(photoId)).not.toBeNull();
  }
  expect(await preview(phone, bytes, after.id)).toMatchObject(NOTHING_NEW);
});

test('another member’s file brings their unsent meal, and leaves their chat', async () => {
  const { owner, member, first, second, petId } = await sharedHousehold(server);
  await add(first, 'chat', RECORD_SAMPLES.chat.create(petId));
  await syncInTurn(first);
  await add(first, 'meal', sampleMeal(petId));
  const bytes = await FILES.archive(first, owner.id);
  await (await second.files.previewImport(bytes, [owner.id, member.id], () => {})).apply(() => {});
  await syncInTurn(second);

  expect(await second.records.list('meal')).toMatchObject([{ authorId: owner.id }]);
  expect([await second.records.list('chat'), second.status().rejected]).toEqual([[], 0]);
});

test.each(Object.keys(FILES))(
  'the %s keeps a food switch, cans, a deleted scan’s food and the sitter’s note',
  async (kind) => {
    const { data, petId, scanId } = await fill(await openTestData());
    const food = { ...(await data.records.food(scanId)), kcalPerKg: null };
    const amount = { count: 0.5, size: { unit: 'can', kcal: 180, grams: null } };
    const from = { ...mainFood({ name: 'Old tin' }), amount: { ...amount, per: 'meal' } };
    await editPlan(data, petId, (plan) => ({
      ...switchingTo(newMainFood(food), { from, startDay: '2027-01-01', lengthDays: 10 }, plan),
      heldDays: ['2027-01-03'],
      fixedFoods: [{ ...mainFood({ name: 'Broth' }), perDay: amount }],
    }));
    await add(data, 'meal', sampleMeal(petId, { foods: [{ ...food, amount }], eatenShare: 0.5 }));
    await add(data, 'medicine', { ...RECORD_SAMPLES.medicine.create(petId), label: food });
    await removeScan(data, scanId);
    await saveSitterNotes(data.local, petId, { mealTimes: [], note: 'Hides under the bed' });
    const newPhone = await openTestData();
    await importInto(newPhone, await FILES[kind](data));

    expect(await contentsOf(newPhone)).toEqual(await contentsOf(data));
    expect((await loadSitterNotes(newPhone.local, petId)).note).toBe('Hides under the bed');
  },
);

test('the released JSON export gives what upgrading its device does', async () => {
  const storage = memoryStorage();
  const { user, household } = RELEASED_EXPORT;
  await storage.open({ serverUrl: 'http://localhost', userId: user.id });
  [...storage.disks.values()][0].file = await releasedDeviceFile();
  const upgraded = await openTestData({ storage, userId: user.id, householdId: household.id });
  const imported = await openTestData({ userId: user.id });
  const bytes = Buffer.from(
    `\ufeff${JSON.stringify(RELEASED_EXPORT, null, 1).replaceAll('\n', '\r\n')}`,
  );
  await importInto(imported, bytes, user.id);

  expect(await contentsOf(imported)).toEqual(await contentsOf(upgraded));
  expect(await loadDeviceValues(imported.local)).toEqual(await loadDeviceValues(upgraded.local));
  expect(await preview(upgraded, bytes, user.id)).toMatchObject(NOTHING_NEW);
});

test('an archive that was unpacked and packed again in a folder still opens', async () => {
  const entries = Object.entries(
    unzipSync(await FILES.archive((await fill(await openTestData())).data)),
  );
  const repacked = zipSync(
    Object.fromEntries(entries.map(([name, content]) => [`My pets/${name}`, content])),
  );
  expect(await preview(await openTestData(), repacked)).toMatchObject({
    newPhotos: 2,
    added: { meal: 2 },
  });
});

const released = (changes) => Buffer.from(JSON.stringify({ ...RELEASED_EXPORT, ...changes }));

test.each([
  ['an empty file', Buffer.alloc(0), 'foreign'],
  ['a spreadsheet', Buffer.from('pet,date\nMiso,2027-01-01'), 'foreign'],
  ['another app’s JSON', Buffer.from('{"version":1,"pets":[]}'), 'foreign'],
  ['another ZIP file', zipSync({ 'notes.txt': Buffer.from('Hello') }), 'foreign'],
  ['half an export', released({}).subarray(0, 5000), 'damaged'],
  [
    'a record with a bad value',
    released({ records: { pet: [{ ...RELEASED_EXPORT.records.pet[0], weightKg: -1 }] } }),
    'damaged',
  ],
  [
    'a scan without its label',
    released({ records: { scan: [{ ...RELEASED_EXPORT.records.scan[0], product: null }] } }),
    'damaged',
  ],
  ['a later format', released({ version: 99 }), 'newer'],
  [
    'a small file that unpacks to a huge one',
    zipSync({ 'records/1.json': new Uint8Array(131_000_000) }, { level: 1 }),
    'too-large',
  ],
])('%s is refused with its cause', async (_case, bytes, fault) => {
  await expect(preview(await openTestData(), bytes)).rejects.toMatchObject({ fault });
});

test('with any byte changed, or cut anywhere, an archive is refused or imports just as before', async () => {
  const { data } = await fill(await openTestData());
  const [bytes, expected] = [await FILES.archive(data), await contentsOf(data)];
  await fc.assert(
    fc.asyncProperty(fc.nat(999), fc.boolean(), async (thousandths, isCut) => {
      const at = Math.floor((bytes.length * thousandths) / 1000);
      const phone = await openTestData();
      const damaged = isCut
        ? bytes.subarray(0, at)
        : bytes.map((byte, index) => (index === at ? byte ^ 4 : byte));
      const failure = await importInto(phone, damaged).catch((error) => error);
      expect(failure === undefined || 'fault' in failure).toBe(true);
      expect(await contentsOf(phone)).toEqual(failure ? [] : expected);
    }),
    { numRuns: 40, unbiased: true },
  );
});

test('a full disk part-way through leaves nothing behind', async () => {
  const storage = memoryStorage();
  const phone = await openTestData({ storage });
  storage.beforeStatement = (text) => {
    if (text.includes('into local_values')) throw new Error('The disk is full');
  };
  await expect(importInto(phone, released({}))).rejects.toThrow('full');
  expect(await contentsOf(phone)).toEqual([]);
});
