import { requestSignInCode } from '@pfs/core/api/auth';
import { createInvite } from '@pfs/core/api/households';
import { DAY_MS } from '@pfs/core/values/days';
import { afterAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../../../test/test-server';
import { startUpkeep } from './upkeep';

const server = await startTestServer();
afterAll(server.close);

async function busyOwner() {
  const owner = await server.signUpOwner();
  await ok(owner.api.call(requestSignInCode, { email: owner.email }));
  await ok(owner.api.call(createInvite, {}));
  return owner;
}

test('expired codes, sessions and invites are removed, and live ones kept', async () => {
  await busyOwner();
  await server.advanceClock(180 * DAY_MS);
  const { id, email } = await busyOwner();
  await startUpkeep(server.context).stop();

  const column = (table, name) => server.db.selectFrom(table).select(name);
  expect(await column('emailedCodes', 'email').execute()).toEqual([{ email }]);
  expect(await column('sessions', 'userId').execute()).toEqual([{ userId: id }]);
  expect(
    await column('households', 'ownerId').where('inviteCode', 'is not', null).execute(),
  ).toEqual([{ ownerId: id }]);
});
