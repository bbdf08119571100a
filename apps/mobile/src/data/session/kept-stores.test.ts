import { getProfile } from '@pfs/core/api/account';
import { ok } from '@pfs/server/test/test-server';
import { expect, it } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add } from '../../../test/edit-records';
import { memoryStorage } from '../../../test/memory-storage';
import { SAMPLE_PHOTO } from '../../../test/sample-photo';
import { memoryNotes } from '../../../test/sample-session';
import { serverForThisFile } from '../../../test/shared-household';
import { openDevice, syncInTurn } from '../../../test/test-device';
import { createKeptStores } from './kept-stores';

const server = await serverForThisFile();

/** A phone that has the only copy of a pet, its portrait and a meal. */
async function phoneWithOnlyCopy() {
  const phone = { storage: memoryStorage(), deviceNotes: memoryNotes() };

  async function signIn(member, serverUrl = server.url) {
    const keptStores = createKeptStores({ ...phone, serverUrl });
    const profile = await ok(member.api.call(getProfile, {}));
    keptStores.remember(profile);
    const { store } = keptStores.find(profile.user);
    return openDevice(server, member, { storage: phone.storage, serverUrl, store });
  }

  const owner = await server.signUpOwner();
  const device = await signIn(owner);
  const photoId = await device.photos.keep(SAMPLE_PHOTO);
  await add(device, 'meal', sampleMeal(await add(device, 'pet', samplePet({ photoId }))));
  await device.close();
  return { owner, photoId, signIn };
}

it('opens the same records when the server has a new address, and not for anyone else', async () => {
  const { owner, signIn } = await phoneWithOnlyCopy();
  const stranger = await signIn(await server.signUpOwner());
  expect(await stranger.earlierCopies.held()).toEqual({ petNames: [], savedScans: 0 });

  const device = await signIn(owner, 'https://moved.example');
  expect(await device.records.list('meal')).toHaveLength(1);
});

it('offers them to the same address when a restore has lost its account, twice over', async () => {
  const { owner, photoId, signIn } = await phoneWithOnlyCopy();
  let account = owner;
  for (let restores = 0; restores < 2; restores++) {
    await server.db.deleteFrom('memberships').where('userId', '=', account.id).execute();
    await server.db.deleteFrom('households').where('id', '=', account.householdId).execute();
    await server.db.deleteFrom('media').where('id', '=', photoId).execute();
    await server.db.deleteFrom('users').where('id', '=', account.id).execute();
    account = await server.signUpOwner({ email: owner.email });

    const [device, tablet] = [await signIn(account), await openDevice(server, account)];
    expect((await device.earlierCopies.held()).petNames).toEqual(['Miso']);
    await ok(device.earlierCopies.carryIn());
    await syncInTurn(device, tablet);
    expect(await tablet.records.list('meal')).toMatchObject([{ authorId: account.id }]);
    expect(await tablet.photos.open(photoId)).not.toBeNull();
    await device.close();
  }
});
