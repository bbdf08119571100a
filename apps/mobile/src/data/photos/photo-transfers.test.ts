import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createHousehold, leaveHousehold } from '@pfs/core/api/households';
import { checkHealth } from '@pfs/core/api/monitoring';
import { askForAllLostPhotos } from '@pfs/server/features/media/lost-photos';
import { deleteAccountOf } from '@pfs/server/test/emailed-code';
import { ok } from '@pfs/server/test/test-server';
import { expect, it, vi } from 'vitest';
import { sampleMeal } from '../../../../../packages/core/test/sample-records';
import { add, edit } from '../../../test/edit-records';
import { SAMPLE_PHOTO } from '../../../test/sample-photo';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { openDevice, syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();

async function withPortrait() {
  const household = await sharedHousehold(server);
  const photoId = await household.first.photos.keep(SAMPLE_PHOTO);
  await edit(household.first, 'pet', household.petId, { photoId });
  return { ...household, photoId };
}

const loseFiles = ({ householdId }) =>
  rm(join(server.mediaDir, 'households', householdId), { recursive: true });
const health = async () => (await ok(server.client().call(checkHealth, {}))).status;

it('sends a meal while a photo is still on its way', async () => {
  const { first, second, petId, photoId } = await withPortrait();
  let finishUpload;
  first.conditions.network = (send, { method }) =>
    method === 'PUT' ? new Promise((resolve) => (finishUpload = resolve)).then(send) : send();
  void first.sync.run();
  await vi.waitUntil(() => finishUpload, 20_000);

  await add(first, 'meal', sampleMeal(petId));
  const syncing = first.sync.run();
  await vi.waitFor(async () => {
    await syncInTurn(second);
    expect(await second.records.list('meal')).toHaveLength(1);
  }, 20_000);

  finishUpload();
  await syncing;
  expect(await second.photos.bytes(photoId)).not.toBeNull();
});

it('resends a photo whose file the server finds missing, and its health says so until then', async () => {
  const { owner, first, second, photoId } = await withPortrait();
  await syncInTurn(first, second);
  await loseFiles(owner);
  await askForAllLostPhotos(server.context);
  expect(await health()).toBe('photos-missing');

  await syncInTurn(first);
  expect(await health()).toBe('ok');
  expect(await second.photos.bytes(photoId)).not.toBeNull();
});

it('counts a photo that it can’t fetch, which another device is then asked for', async () => {
  const { owner, first, second } = await withPortrait();
  await syncInTurn(first);
  await loseFiles(owner);

  expect(await ok(second.sync.fetchEverything())).toEqual({ missingPhotos: 1 });
  await syncInTurn(first);
  expect(await ok(second.sync.fetchEverything())).toEqual({ missingPhotos: 0 });
});

it.each([
  ['stays when the member who brought it', 'member', true],
  ['goes when the one who took it', 'owner', false],
])('a photo in a new household %s deletes their account', async (_case, who, stays) => {
  const household = await withPortrait();
  const { owner, member, first, second, photoId } = household;
  await syncInTurn(first);
  await ok(second.sync.fetchEverything());
  await second.close();
  for (const { api } of [member, owner]) await ok(api.call(leaveHousehold, {}));

  const { id: householdId } = (await ok(member.api.call(createHousehold, { name: 'Flat' })))
    .household;
  await server.setPro(member, true);
  const moved = await openDevice(server, { ...member, householdId }, { storage: second.storage });
  await moved.earlierCopies.carryIn();
  await syncInTurn(moved);
  const flatmate = await openDevice(server, await server.signUpMember({ ...member, householdId }));
  await deleteAccountOf(server, household[who]);

  await syncInTurn(flatmate);
  expect((await flatmate.photos.bytes(photoId)) !== null).toBe(stays);
});
