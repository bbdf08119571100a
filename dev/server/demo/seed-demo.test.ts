import { householdIdOf } from '@pfs/server/features/households/households';
import { startTestServer } from '@pfs/server/test/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { openDevice, syncInTurn } from '../../../apps/mobile/test/test-device';
import { DEMO_EMAIL, seedDemo } from './seed-demo';

test('the demo account reaches a device whole, and a restart adds nothing to it', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  await seedDemo(server.context);
  await seedDemo(server.context);

  const user = await server.signUp(DEMO_EMAIL);
  const device = await openDevice(server, {
    ...user,
    householdId: (await householdIdOf(server.db, user.id))!,
  });
  await syncInTurn(device);
  expect((await device.records.list('pet')).map(({ species }) => species).sort()).toEqual([
    'cat',
    'dog',
  ]);
  expect(await device.records.list('trial')).toMatchObject([{ endedAt: null }]);
  expect((await device.records.list('meal')).length).toBeGreaterThan(360);
});
