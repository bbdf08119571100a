import {
  RELEASED_EXPORT,
  releasedDeviceFile,
  releasedServerDatabase,
} from '@pfs/server/test/release-1/stores';
import type { Page } from '@playwright/test';
import { signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { press, refresh } from './support/household';
import { openPet, petCard } from './support/pets';
import { openScanTab } from './support/scans';

test.use({ database: { create: releasedServerDatabase } });

/** Puts these bytes in place of the browser's one SQLite database, from a page that doesn't open it. */
async function replaceDatabase(page: Page, bytes: Uint8Array) {
  await page.goto('/dev');
  const replaced = await page.evaluate(async (content) => {
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const handle of folder.values()) {
        if (handle.kind === 'directory') {
          folders.push(handle);
          continue;
        }
        const old = await (await handle.getFile()).arrayBuffer();
        const start = new TextDecoder('latin1').decode(old).indexOf('SQLite format 3');
        if (start === -1) continue;
        await new Blob([old.slice(0, start), content])
          .stream()
          .pipeTo(await handle.createWritable());
        return true;
      }
    }
    return false;
  }, bytes);
  expect(replaced).toBe(true);
}

test('upgrade keeps records, a draft, a queued scan and unsent edits', async ({
  page,
  newDevice,
}) => {
  const { user, exportedAt } = RELEASED_EXPORT;
  await page.clock.setSystemTime(exportedAt);
  await signIn(page, user.email);
  await expect(petCard(page, 'Biscuit')).toContainText('Cheese');
  await replaceDatabase(page, await releasedDeviceFile());

  await page.goto('/');
  await expect(petCard(page, 'Biscuit')).toContainText('Avoid for Biscuit: Turkey Stew');
  await openPet(page, 'Biscuit');
  await press(page, /^Resume draft/);
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Half typ');
  await page.goto('/');
  await refresh(page);

  const newPhone = await newDevice();
  await signIn(newPhone, user.email);
  for (const device of [page, newPhone]) {
    await expect(petCard(device, 'Biscuit')).toContainText('Carrot');
    await openScanTab(device);
    await press(device, /^Saved/);
    for (const name of ['Salmon Bites', 'Duck Supper', 'Food with venison']) {
      await expect(
        device.getByRole('button', { name: new RegExp(`^${name}.*Biscuit: Avoid`) }),
      ).toBeVisible();
    }
    await press(device, /^Lamb Kibble/);
    await expect(device.getByRole('list', { name: 'Ingredients' })).toContainText('Beet pulp');
    await expect(device.getByText('15%')).toBeVisible();
  }
});
