import { lookUpProduct } from '@pfs/core/api/catalogue';
import { syncRecords } from '@pfs/core/api/sync';
import { labelOf } from '@pfs/core/reading/scan/label';
import { exportedRecord } from '@pfs/core/sync/files/exported-record';
import {
  RELEASED_EXPORT,
  releasedDeviceFile,
  releasedServerDatabase,
} from '@pfs/server/test/release-1/stores';
import { ok, startTestServer } from '@pfs/server/test/test-server';
import { afterAll, expect, test } from 'vitest';
import { photo } from '../../../../../packages/core/test/scan-steps';
import { editScan } from '../../../test/edit-records';
import { memoryStorage } from '../../../test/memory-storage';
import { openDevice, syncInTurn } from '../../../test/test-device';
import { loadMealDrafts } from '../feeding/meal-drafts';
import { loadScan } from '../scans/scan-records';

const { records: released, thisDevice, user, household, exportedAt } = RELEASED_EXPORT;
const [{ id: petId }] = released.pet;
const scanOf = (name) => released.scan.find(({ product }) => product.name === name);

const database = await releasedServerDatabase();
const server = await startTestServer({}, { databaseUrl: database.url });
afterAll(() => server.close().then(database.drop));
const owner = { ...(await server.signUp(user.email)), householdId: household.id };

async function releasedStorage() {
  const storage = memoryStorage();
  await storage.open({ serverUrl: server.url, userId: user.id });
  [...storage.disks.values()][0].file = await releasedDeviceFile();
  return storage;
}

const upgradedDevice = async () => openDevice(server, owner, { storage: await releasedStorage() });

/** Without what the new format has in another shape. */
const lasting = (value) =>
  JSON.parse(JSON.stringify(value), (key, field) =>
    ['serving', 'labelTexts', 'corrected', 'corrections', 'listing', 'updatedAt'].includes(key)
      ? undefined
      : field,
  );

async function everythingOn({ records }) {
  const types = Object.keys(released);
  const lists = await Promise.all(types.map((type) => records.list(type, { oldestFirst: true })));
  return Object.fromEntries(
    types.map((type, index) => [type, lists[index].map((record) => exportedRecord(type, record))]),
  );
}

test('every record opens with the fields, label and place in the outbox that it had', async () => {
  const {
    plan: [plan],
    ...others
  } = released;
  const corrected = (food) => ({
    ...food,
    ...plan.corrections.find(({ scanId }) => scanId === food.scanId),
  });
  const plans = [
    { ...plan, mainFood: corrected(plan.mainFood), fixedFoods: plan.fixedFoods.map(corrected) },
  ];
  const device = await upgradedDevice();

  expect(await everythingOn(device)).toMatchObject(lasting({ ...others, plan: plans }));
  expect(await device.records.food(scanOf('Lamb Kibble').id)).toMatchObject({
    product: { fatPct: 15, alsoListed: [], servings: [{ unit: 'cup', kcal: 380 }] },
  });
  expect(await device.records.food(scanOf('Duck Supper').id)).toMatchObject({
    disputed: ['chicken fat'],
    distrust: ['unconfirmed-source'],
  });
  expect(await device.records.menus({ petId })).toHaveLength(3);
  expect(await device.records.newer()).toMatchObject({ count: 0 });
});

test('a draft and a queued scan are as they were left', async () => {
  const device = await upgradedDevice();
  const [draft] = await loadMealDrafts(device, petId, exportedAt);
  const left = lasting(thisDevice.mealDrafts[0]);
  for (const food of left.entry.foods) food.amount = { typed: food.amount, measure: 'weight' };
  expect(draft).toMatchObject(left);

  const [{ scan, ...queued }] = thisDevice.queuedScans;
  expect(await loadScan(device, queued.id)).toMatchObject({
    queued,
    shown: { food: { product: lasting(scan.product) } },
  });
});

test('another photo neither undoes an old correction nor goes unchecked', async () => {
  const device = await upgradedDevice();
  const { id } = scanOf('Lamb Kibble');
  await editScan(device, id, photo('Ingredients: lamb, brown rice, salt, egg.'));
  expect(labelOf(await device.records.get('scan', id)).product).toMatchObject({
    ingredients: ['lamb', 'brown rice', 'beet pulp', 'salt', 'egg'],
    alsoListed: [],
  });
});

test('an upgrade that is cut short changes nothing, and runs again', async () => {
  const storage = await releasedStorage();
  storage.beforeStatement = (text) => {
    if (text.startsWith('update local_values')) throw new Error('The disk is full');
  };
  await expect(openDevice(server, owner, { storage })).rejects.toThrow('full');
  storage.beforeStatement = () => {};
  expect(await everythingOn(await openDevice(server, owner, { storage }))).toEqual(
    await everythingOn(await upgradedDevice()),
  );
});

test('device and server convert alike: only the unsent edits travel, and a new phone gets the same', async () => {
  const device = await upgradedDevice();
  const versions = () =>
    server.db.selectFrom('records').select(['type', 'version']).orderBy('version').execute();
  const [before, shown] = [await versions(), await everythingOn(device)];
  const newPhone = await openDevice(server, owner);
  await syncInTurn(device, newPhone);

  const sent = (await versions()).filter(({ version }) => version > before.at(-1).version);
  expect(sent.map(({ type }) => type).sort()).toEqual(['meal', 'plan', 'scan']);
  const synced = JSON.parse(JSON.stringify(shown).replaceAll('"waiting"', '"synced"'));
  expect([await everythingOn(device), await everythingOn(newPhone)]).toEqual([synced, synced]);
});

test('the catalogue keeps its entries', async () => {
  const { found } = await ok(owner.api.call(lookUpProduct, { barcode: '12345670' }));
  expect(found.product).toMatchObject(lasting(scanOf('Rabbit Loaf').product));
});

test('the released app is told to update, and nothing that it sends is taken', async () => {
  const edits = [{ type: 'pet', id: petId, authorId: null, cells: null }];
  expect(
    await owner.api.call(syncRecords, { householdId: household.id, cursor: null, edits }),
  ).toMatchObject({
    ok: false,
    message: expect.stringContaining('Update the app'),
  });
});
