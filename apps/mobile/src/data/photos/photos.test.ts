import { deleteAccount, previewDeletion, requestDeletionCode } from '@pfs/core/api/account';
import { addPhoto, NO_PRINT } from '@pfs/core/reading/scan/add-source';
import { newScan } from '@pfs/core/reading/scan/scan';
import { backUpHousehold } from '@pfs/server/test/household-backup';
import { ok } from '@pfs/server/test/test-server';
import { expect, it, vi } from 'vitest';
import { z } from 'zod';
import { sampleSymptom } from '../../../../../packages/core/test/sample-records';
import { add, edit, remove } from '../../../test/edit-records';
import { memoryStorage } from '../../../test/memory-storage';
import { SAMPLE_PHOTO } from '../../../test/sample-photo';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { openTestData } from '../../../test/test-data';
import { NETWORKS, openDevice, syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();

const filesIn = ({ disks }) => [...disks.values()].flatMap(({ photos }) => [...photos.keys()]);
const expectFiles = (storage, photoIds) =>
  vi.waitFor(() => expect(filesIn(storage)).toEqual(photoIds), 20_000);

async function withPortrait() {
  const household = await sharedHousehold(server);
  const photoId = await household.first.photos.keep(SAMPLE_PHOTO);
  await edit(household.first, 'pet', household.petId, { photoId });
  return { ...household, photoId };
}

async function deleteAccountOf({ api }, choices = {}) {
  const { requestId } = await ok(api.call(requestDeletionCode, {}));
  const [code] = server.mail[0].text.match(/\d{6}/);
  await ok(api.call(deleteAccount, { requestId, code, ...choices }));
}

it('retries an upload across a restart, and the other member then has the photo offline', async () => {
  const { owner, first, second, photoId } = await withPortrait();
  first.conditions.network = (send, { method }) => (method === 'PUT' ? NETWORKS.down() : send());
  await first.sync.run();
  expect(first.status().waiting).toBe(1);
  await syncInTurn(second);
  expect(await second.photos.open(photoId)).toBeNull();

  const listener = vi.fn();
  second.onChange(listener);
  await first.close();
  await syncInTurn(await openDevice(server, owner, { storage: first.storage }), second);

  expect(listener).toHaveBeenCalledWith(new Set(['photo']));
  second.conditions.network = NETWORKS.down;
  expect(await second.photos.open(photoId)).not.toBeNull();
});

it('uploads a photo again to a server that was restored without it', async () => {
  const { owner, first, second, photoId } = await withPortrait();
  const restore = await backUpHousehold(server, owner.householdId);
  await syncInTurn(first);
  await restore();
  await server.context.mediaStore.remove(`households/${owner.householdId}/${photoId}.jpg`);

  await syncInTurn(first, second);
  expect(await second.photos.bytes(photoId)).not.toBeNull();
});

it('removes a photo only when no record, draft or open form holds it', async () => {
  const storage = memoryStorage();
  const data = await openTestData({ storage });
  const [deleted, saved, drafted, inForm] = await Promise.all(
    [1, 2, 3, 4].map(() => data.photos.keep(SAMPLE_PHOTO)),
  );
  const scanOf = (photoIds) =>
    photoIds.reduce(
      (scan, photoId) => addPhoto(scan, { photoId, print: NO_PRINT, showsFood: false }, 1),
      newScan({ createdAt: 1, petIds: [] }),
    );
  const scanId = await add(data, 'scan', scanOf([deleted, saved]));
  await add(data, 'scan', scanOf([saved]));
  await data.local.put({ name: 'drafts', schema: z.array(z.string()) }, 'draft', [drafted]);
  await data.photos.discard(saved);

  await remove(data, 'scan', scanId);
  await data.records.settleDeletes();
  await expectFiles(storage, [saved, drafted, inForm]);

  await data.close();
  await openTestData({ storage });
  await expectFiles(storage, [saved, drafted]);
});

it("clears a deleted account's scans, photos and id from the other member's device", async () => {
  const { owner, first, second, photoId } = await withPortrait();
  await add(first, 'scan', newScan({ createdAt: 1, petIds: [], labelTexts: ['Venison, barley'] }));
  await syncInTurn(first, second);
  await second.photos.open(photoId);
  expect(filesIn(second.storage)).toEqual([photoId]);

  await deleteAccountOf(owner);
  await syncInTurn(second);

  expect(await second.records.list('pet')).toMatchObject([{ name: 'Miso', photoId: null }]);
  await expectFiles(second.storage, []);
  await second.close();
  const [{ file }] = second.storage.disks.values();
  expect(Buffer.from(file).toString('latin1')).not.toMatch(new RegExp(`Venison|${owner.id}`));
});

it.each([
  [false, []],
  [true, [{ signs: ['vomiting'], authorId: null, photoId: null }]],
])(
  'erases a symptom’s photo with its taker’s account, leaving records: %s',
  async (leaveRecords, left) => {
    const { owner, first, second, petId } = await sharedHousehold(server);
    const photoId = await first.photos.keep(SAMPLE_PHOTO);
    await add(first, 'symptom', sampleSymptom(petId, { photoId }));
    await syncInTurn(first, second);
    expect(await second.photos.open(photoId)).not.toBeNull();
    const { losses } = await ok(owner.api.call(previewDeletion, {}));
    expect(losses).toMatchObject({ entries: 1, photos: 1 });

    await deleteAccountOf(owner, { leaveRecords });
    await syncInTurn(second);
    expect(await second.records.list('symptom')).toMatchObject(left);
    await expectFiles(second.storage, []);
  },
);
