import { getProfile } from '@pfs/core/api/account';
import { ok } from '@pfs/server/test/test-server';
import { expect, it } from 'vitest';
import { memoryNotes, memoryVault } from '../../../test/sample-session';
import { serverForThisFile } from '../../../test/shared-household';
import { createSession } from './session';

const server = await serverForThisFile();

it('ends a session that was signed out offline, and keeps nothing that opens it', async () => {
  const { token, api, email } = await server.signUpOwner();
  const otherDevice = await server.signUp(email);
  const device = {
    serverUrl: server.url,
    clock: server.clock,
    sessionVault: memoryVault(),
    deviceNotes: memoryNotes(),
  };
  const offline = createSession({ ...device, fetch: () => Promise.reject(new Error('Offline')) });
  offline.start({ token, profile: await ok(api.call(getProfile, {})) });
  await offline.signOut();

  const [kept] = JSON.parse(device.deviceNotes.getItem('unsent-sign-outs'));
  expect((await server.client(kept).call(getProfile, {})).code).toBe('signed-out');
  await ok(api.call(getProfile, {}));

  await createSession({ ...device, fetch }).retrySignOuts();
  expect((await api.call(getProfile, {})).code).toBe('signed-out');
  expect(device.deviceNotes.getItem('unsent-sign-outs')).toBe('[]');
  await ok(otherDevice.api.call(getProfile, {}));
});
