import { getProfile } from '@pfs/core/api/account';
import { ok } from '@pfs/server/test/test-server';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add, edit, remove } from '../../../test/edit-records';
import { SAMPLE_PHOTO } from '../../../test/sample-photo';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { NETWORKS, openDevice, syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();

function watchRequests(device) {
  const requests = [];
  device.conditions.network = (send, { method, url, body }) => {
    requests.push(`${method} ${new URL(url).pathname} ${body}`);
    return send();
  };
  return requests;
}

it('sends and pulls nothing while off, deletes nothing, and catches up when on again', async () => {
  const { first, second, petId } = await sharedHousehold(server);
  const mealId = await add(first, 'meal', sampleMeal(petId));
  await syncInTurn(first);

  const requests = watchRequests(first);
  await first.sync.setBackup(false);
  await remove(first, 'meal', mealId);
  await edit(first, 'pet', petId, { photoId: await first.photos.keep(SAMPLE_PHOTO) });
  await edit(second, 'pet', petId, { name: 'Tofu' });
  await syncInTurn(second, first, second);

  expect(requests).toEqual(['PATCH /api/account {"backupOn":false}']);
  expect(await second.records.list('meal')).toHaveLength(1);

  await first.sync.setBackup(true);
  await syncInTurn(first, second);
  expect(await second.records.list('meal')).toEqual([]);
  expect(await first.records.list('pet')).toMatchObject([{ name: 'Tofu', syncState: 'synced' }]);
});

it('stays off across a restart, and tells the account once it can', async () => {
  const { owner, first } = await sharedHousehold(server);
  first.conditions.network = NETWORKS.down;
  await first.sync.setBackup(false);
  await first.close();

  const restarted = await openDevice(server, owner, { storage: first.storage });
  await syncInTurn(restarted);
  expect(restarted.status().backupOn).toBe(false);
  expect((await ok(owner.api.call(getProfile, {}))).user.backupOn).toBe(false);
});

it('never sends a device-only value, or a photo that no record names', async () => {
  const { first, petId } = await sharedHousehold(server);
  const requests = watchRequests(first);
  await first.local.put({ name: 'training', schema: z.string() }, 'session', 'Eight clicks');
  await first.photos.keep(SAMPLE_PHOTO);
  await add(first, 'meal', sampleMeal(petId));
  await syncInTurn(first);

  expect(requests.join()).toContain('Salmon kibble');
  expect(requests.join()).not.toMatch(/Eight clicks|PUT/);
});

it('deletes the cloud copy without loss, and no other device puts it back unasked', async () => {
  const { owner, member, first, petId } = await sharedHousehold(server);
  await server.db.deleteFrom('memberships').where('userId', '=', member.id).execute();
  const tablet = await openDevice(server, owner);
  await syncInTurn(tablet);
  const photoId = await tablet.photos.keep(SAMPLE_PHOTO);
  await edit(tablet, 'pet', petId, { photoId });
  await syncInTurn(tablet);
  const { householdId } = owner;
  const stored = server.db
    .selectFrom('records')
    .select('id')
    .where('householdId', '=', householdId);
  const storedPhoto = () =>
    server.context.mediaStore.read(`households/${householdId}/${photoId}.jpg`);

  await first.sync.setBackup(false);
  await ok(first.sync.deleteCloudCopy());
  await edit(tablet, 'pet', petId, { name: 'Tofu' });
  await syncInTurn(first, tablet, tablet);

  expect([await stored.execute(), await storedPhoto()]).toEqual([[], null]);
  expect(tablet.status().backupOn).toBe(false);

  await first.sync.setBackup(true);
  await syncInTurn(first);
  expect([await stored.execute(), await storedPhoto()]).toEqual([
    [{ id: petId }],
    expect.any(Buffer),
  ]);
});

it('backs up again when turned on after the cloud copy was deleted elsewhere', async () => {
  const owner = await server.signUpOwner();
  const [phone, tablet] = [await openDevice(server, owner), await openDevice(server, owner)];
  await add(tablet, 'pet', samplePet());
  await syncInTurn(tablet);
  await tablet.sync.setBackup(false);
  await ok(phone.sync.deleteCloudCopy());

  await tablet.sync.setBackup(true);
  const newDevice = await openDevice(server, owner);
  await syncInTurn(tablet, newDevice);
  expect(await newDevice.records.list('pet')).toHaveLength(1);
});
