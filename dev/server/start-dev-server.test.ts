import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { requestSignInCode, signInWithCode } from '@pfs/core/api/auth';
import { createApi } from '@pfs/mobile/src/data/api-client';
import { createScratchDatabase } from '@pfs/server/test/scratch-database';
import { expect, onTestFinished, test } from 'vitest';
import { fakeBilling } from '../mobile/fake-billing';
import { startDevServer } from './start-dev-server';

test('a sign-in from the mailbox and a fake purchase outlive a restart, until Pro is expired', async () => {
  const database = await createScratchDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'pfs-dev-'));
  const options = {
    databaseUrl: database.url,
    port: 0,
    dataDir,
    web: { exportDir: join(dataDir, 'web') },
  };
  let server = await startDevServer(options);
  onTestFinished(async () => {
    await server.close();
    await Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
  });
  const apiWith = (token) => createApi({ serverUrl: server.url, token: () => token, fetch });

  const email = 'owner@example.com';
  const { requestId } = (await apiWith(null).call(requestSignInCode, { email })).value;
  const [code] = /\d{6}(?= is your)/.exec(await (await fetch(`${server.url}/dev/mailbox`)).text());
  const { token } = (await apiWith(null).call(signInWithCode, { requestId, code })).value;
  await fakeBilling.purchase(apiWith(token));

  await server.close();
  server = await startDevServer(options);
  expect((await fakeBilling.restore(apiWith(token))).ok).toBe(true);

  const body = new URLSearchParams({ email, active: 'false' });
  await fetch(`${server.url}/dev/pro`, { method: 'POST', body });
  expect((await fakeBilling.restore(apiWith(token))).code).toBe('not-found');
});
