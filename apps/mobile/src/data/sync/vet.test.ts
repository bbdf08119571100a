import { expect, test } from 'vitest';
import { add, edit } from '../../../test/edit-records';
import { serverForThisFile } from '../../../test/shared-household';
import { openDevice, syncInTurn } from '../../../test/test-device';
import { testSignal } from '../../../test/test-signal';

const server = await serverForThisFile();

test('a household with no Pro and no pet saves, shares and edits its vet', async () => {
  const owner = await server.signUpOwner({ pro: false });
  const first = await openDevice(server, owner, { pro: testSignal(false) });
  const second = await openDevice(server, await server.signUpMember(owner), {
    pro: testSignal(false),
  });

  const id = await add(first, 'vet', { name: 'Clinic', phone: '020 7946 0018' });
  await syncInTurn(first, second);
  await edit(second, 'vet', id, { phone: '020 7946 0019' });
  await syncInTurn(second, first);

  expect(await first.records.list('vet')).toMatchObject([
    { name: 'Clinic', phone: '020 7946 0019' },
  ]);
});
