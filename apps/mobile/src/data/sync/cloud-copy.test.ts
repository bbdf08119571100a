import { ok } from '@pfs/server/test/test-server';
import { expect, it } from 'vitest';
import { samplePet } from '../../../../../packages/core/test/sample-records';
import { add } from '../../../test/edit-records';
import { serverForThisFile } from '../../../test/shared-household';
import { NETWORKS, openDevice, syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();

async function phoneAndTablet() {
  const owner = await server.signUpOwner();
  const [phone, tablet] = [await openDevice(server, owner), await openDevice(server, owner)];
  await add(phone, 'pet', samplePet());
  await syncInTurn(phone, tablet);
  return { owner, phone, tablet };
}

it.each([true, false])('a check finds that the cloud copy has gone (backup on: %s)', async (on) => {
  const { phone, tablet } = await phoneAndTablet();
  if (!on) await tablet.sync.setBackup(false);
  expect(await ok(tablet.sync.check())).toMatchObject({ waiting: 0 });

  await ok(phone.sync.deleteCloudCopy());
  tablet.conditions.network = NETWORKS.down;
  expect((await tablet.sync.check()).ok).toBe(false);
  tablet.conditions.network = NETWORKS.working;
  expect(await ok(tablet.sync.check())).toMatchObject({ waiting: 1, backupOn: false });
});

it('fetches a copy that replaced a deleted one, with backup off and without Pro', async () => {
  const { owner, phone, tablet } = await phoneAndTablet();
  await tablet.sync.setBackup(false);
  await ok(phone.sync.deleteCloudCopy());
  await add(phone, 'pet', samplePet({ name: 'Tofu' }));
  await phone.sync.setBackup(true);
  await syncInTurn(phone);
  await server.setPro(owner, false);

  await ok(tablet.sync.fetchEverything());
  expect(await tablet.records.list('pet')).toHaveLength(2);
  expect(tablet.status()).toMatchObject({ waiting: 0, backupOn: false });
});
