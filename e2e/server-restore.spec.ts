import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDevServer } from '@pfs/dev-server/start-dev-server';
import { dumpDatabase } from '@pfs/server/test/database-dump';
import { createScratchDatabase } from '@pfs/server/test/scratch-database';
import { joinWithCode, signUp } from './support/account';
import { webApp } from './support/builds';
import { addMeal } from './support/feeding';
import { test as base, expect } from './support/fixtures';
import { createInviteCode, openHousehold, press, refresh } from './support/household';
import { addPet, openPet, petCard } from './support/pets';

/** A server of the test's own, since a restore would undo other tests' work. */
const test = base.extend({
  ownServer: async ({ browserName }, provide) => {
    const database = await createScratchDatabase();
    const dataDir = await mkdtemp(join(tmpdir(), `pfs-${browserName}-`));
    const start = (port: number) =>
      startDevServer({ databaseUrl: database.url, port, dataDir, web: webApp, proxyHops: 1 });
    let server = await start(0);
    const { url } = server;

    async function dump() {
      const restoreDatabase = await dumpDatabase(database.url, join(dataDir, 'pets.dump'));
      return async function restore() {
        await server.close();
        await restoreDatabase();
        server = await start(Number(new URL(url).port));
      };
    }

    await provide({ url, dump });
    await server.close();
    await Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
  },
  baseURL: ({ ownServer }, provide) => provide(ownServer.url),
});

test('server restore', async ({ page, newDevice, ownServer }) => {
  const [lodger, newcomer] = [await newDevice(), await newDevice()];
  await signUp(page);
  await addPet(page);
  await joinWithCode(lodger, await createInviteCode(page));
  await expect(petCard(lodger, 'Biscuit')).toBeVisible();
  await lodger.goto('about:blank');
  const restore = await ownServer.dump();

  await openHousehold(page);
  await press(page, 'Remove Member');
  await press(page, 'Remove from household');
  await expect(page.getByRole('heading', { name: 'Members · 1 of 6' })).toBeVisible();
  await page.goto('/');
  await addMeal(page, 'Biscuit', { food: 'Lamb stew', amount: '150' });
  const newcomerEmail = await joinWithCode(newcomer, await createInviteCode(page));
  await addMeal(newcomer, 'Biscuit', { food: 'Duck bites', amount: '40' });
  await refresh(newcomer);
  await refresh(page);
  await expect(petCard(page, 'Biscuit')).toContainText('Duck bites');

  const sentAgain = page.waitForResponse((reply) => /Duck bites/.test(reply.request().postData()), {
    timeout: 0,
  });
  await restore();
  await page.goto('/');
  expect(await (await sentAgain).text()).toMatch(/Lamb stew.*Duck bites/);
  const inviteCode = await createInviteCode(page);
  await openPet(page, 'Biscuit', 'Journal');
  await expect(page.getByText(/Duck bites/).filter({ visible: true })).toBeVisible();

  await lodger.goto('/');
  await expect(lodger.getByRole('button', { name: 'Create household' })).toBeVisible();

  await joinWithCode(newcomer, inviteCode, newcomerEmail);
  await expect(petCard(newcomer, 'Biscuit')).toContainText('Duck bites');
});
