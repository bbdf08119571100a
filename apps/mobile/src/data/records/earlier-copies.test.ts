import { randomUUID } from 'node:crypto';
import {
  createHousehold,
  createInvite,
  joinHousehold,
  leaveHousehold,
} from '@pfs/core/api/households';
import { newScan } from '@pfs/core/reading/scan/scan';
import { ok } from '@pfs/server/test/test-server';
import { expect, it } from 'vitest';
import { sampleDose, sampleMedicine } from '../../../../../packages/core/test/sample-medicines';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add, edit, editPlan, remove } from '../../../test/edit-records';
import { SAMPLE_PHOTO } from '../../../test/sample-photo';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { openDevice, syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();

/** The mover has the longer history. Both households have a cat named Miso. */
async function move({ withPets }) {
  const { owner: mover, member, first, second, petId } = await sharedHousehold(server);
  const photoId = await second.photos.keep(SAMPLE_PHOTO);
  await edit(second, 'pet', petId, { photoId });
  await add(second, 'meal', sampleMeal(petId));
  const host = await server.signUpOwner();
  const hostDevice = await openDevice(server, host);
  await add(hostDevice, 'pet', samplePet());
  await syncInTurn(second, hostDevice);

  await ok(first.sync.fetchEverything());
  await first.earlierCopies.bringAlong(withPets);
  const { household } = await ok(host.api.call(createInvite, {}));
  await ok(mover.api.call(joinHousehold, { code: household.invite.code }));

  async function restart() {
    await first.close();
    return openDevice(server, { ...mover, householdId: household.id }, { storage: first.storage });
  }
  return { host, hostDevice, member, photoId, before: first, restart };
}

it('brings pets, their history and photos into a new household, merging none by name', async () => {
  const { hostDevice, member, photoId, restart } = await move({ withPets: true });
  const device = await restart();
  await syncInTurn(device, hostDevice);

  expect(await device.records.list('pet')).toHaveLength(2);
  expect(await hostDevice.records.list('meal')).toMatchObject([{ authorId: member.id }]);
  expect(await hostDevice.photos.open(photoId)).not.toBeNull();
  expect(await device.earlierCopies.held()).toEqual({ petNames: [], savedScans: 0 });
});

it('sends nothing of an earlier household until asked', async () => {
  const { hostDevice, before, restart } = await move({ withPets: false });
  await add(before, 'pet', samplePet({ name: 'Tofu' }));
  await expect(syncInTurn(before)).rejects.toThrow('not in that household');
  const device = await restart();
  await syncInTurn(device, hostDevice);

  expect(await device.records.list('pet')).toHaveLength(1);
  expect(await hostDevice.records.list('pet')).toHaveLength(1);
  expect((await device.earlierCopies.held()).petNames.sort()).toEqual(['Miso', 'Tofu']);

  await device.earlierCopies.carryIn();
  await syncInTurn(device, hostDevice);
  expect(await hostDevice.records.list('pet')).toHaveLength(3);
});

it("discards an earlier copy and nothing of the household's own", async () => {
  const device = await (await move({ withPets: false })).restart();
  await syncInTurn(device);
  await device.earlierCopies.discard();

  expect(await device.earlierCopies.held()).toEqual({ petNames: [], savedScans: 0 });
  expect(await device.records.list('pet')).toHaveLength(1);
});

it('keeps what it brings into a household without Pro, until Pro returns', async () => {
  const { host, hostDevice, photoId, restart } = await move({ withPets: true });
  await server.db.deleteFrom('entitlements').execute();
  const device = await restart();
  await syncInTurn(device);
  expect(await device.records.list('meal')).toMatchObject([{ syncState: 'refused' }]);

  await server.setPro(host, true);
  await syncInTurn(device, hostDevice);
  expect(await hostDevice.records.list('meal')).toHaveLength(1);
  expect(await hostDevice.photos.open(photoId)).not.toBeNull();
});

it('revives nothing that was deleted while a second device was away', async () => {
  const owner = await server.signUpOwner();
  const [phone, tablet] = [await openDevice(server, owner), await openDevice(server, owner)];
  const [petId, gonePetId] = [
    await add(phone, 'pet', samplePet()),
    await add(phone, 'pet', samplePet()),
  ];
  const goneMealId = await add(phone, 'meal', sampleMeal(petId));
  await syncInTurn(phone, tablet);
  const unsentId = await add(tablet, 'meal', sampleMeal(petId));
  await add(tablet, 'meal', sampleMeal(gonePetId));
  await tablet.close();

  await remove(phone, 'meal', goneMealId);
  await remove(phone, 'pet', gonePetId);
  await syncInTurn(phone);
  await ok(owner.api.call(leaveHousehold, {}));
  const { household } = await ok(owner.api.call(createHousehold, { name: 'New flat' }));

  const device = await openDevice(
    server,
    { ...owner, householdId: household.id },
    { storage: tablet.storage },
  );
  await ok(device.earlierCopies.carryIn());
  expect(await device.records.list('pet')).toMatchObject([{ id: petId }]);
  expect(await device.records.list('meal')).toMatchObject([{ id: unsentId }]);
});

/** A member moves out with the cat, the others delete it, and the member comes back with it. */
async function comeBack() {
  const { owner, member, first, second, petId } = await sharedHousehold(server);
  await edit(second, 'pet', petId, { photoId: await second.photos.keep(SAMPLE_PHOTO) });
  await add(second, 'meal', sampleMeal(petId));
  await editPlan(second, petId, () => ({ kcalTarget: 200 }));
  const medicine = sampleMedicine(petId);
  const medicineId = await add(second, 'medicine', medicine);
  await syncInTurn(second, first);
  const reopen = async (device, householdId) => {
    await device.close();
    return openDevice(server, { ...member, householdId }, { storage: device.storage });
  };

  await ok(member.api.call(leaveHousehold, {}));
  const flat = await ok(member.api.call(createHousehold, { name: 'New flat' }));
  const away = await reopen(second, flat.household.id);
  await ok(away.earlierCopies.carryIn());
  await add(away, 'dose', { ...sampleDose(medicine, 0), medicineId });
  await add(away, 'pet', samplePet({ name: 'Tofu' }));
  await remove(first, 'pet', petId);
  await syncInTurn(first, away);

  await away.earlierCopies.bringAlong(true);
  const { household } = await ok(owner.api.call(createInvite, {}));
  await ok(member.api.call(joinHousehold, { code: household.invite.code }));
  const back = await reopen(away, household.id);
  await syncInTurn(back, first);
  return { first, back };
}

it('neither loses nor revives unasked a pet that the new household once deleted', async () => {
  const { first, back } = await comeBack();
  await ok(back.earlierCopies.carryIn(async () => false));
  await syncInTurn(back, first);
  expect(await first.records.list('pet')).toMatchObject([{ name: 'Tofu' }]);
  expect((await back.earlierCopies.held()).petNames).toEqual(['Miso']);

  await ok(back.earlierCopies.carryIn(async (names) => names.join() === 'Miso'));
  await syncInTurn(back, first);
  const { records, photos } = first;
  const { id: petId, photoId } = (await records.list('pet')).find(({ name }) => name === 'Miso');
  const [medicine] = await records.list('medicine', { petId });
  expect(await records.list('dose', { petId, kind: medicine.id })).toHaveLength(1);
  expect(await records.list('meal', { petId })).toHaveLength(1);
  expect(await records.get('plan', petId)).toMatchObject({ kcalTarget: 200 });
  expect(await photos.open(photoId)).not.toBeNull();
  expect((await back.earlierCopies.held()).petNames).toEqual([]);
});

it('offers saved scans when there is no pet', async () => {
  const owner = await server.signUpOwner();
  const before = await openDevice(server, owner);
  await add(before, 'scan', newScan({ createdAt: 1, petIds: [], saved: true }));
  expect(await before.earlierCopies.toBring()).toEqual({ petNames: [], savedScans: 1 });
  await before.close();

  const after = await openDevice(
    server,
    { ...owner, householdId: randomUUID() },
    { storage: before.storage },
  );
  expect(await after.earlierCopies.held()).toEqual({ petNames: [], savedScans: 1 });
});
