import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { startMailCatcher } from '@pfs/dev-server/mail-catcher';
import { createScratchDatabase } from '@pfs/server/test/scratch-database';
import { startServerProcess } from '@pfs/server/test/server-process';
import { renderLabel } from '../dev/samples/pictures';
import { SAMPLE_PRODUCTS } from '../dev/samples/products';
import { createHousehold, newEmail, signIn } from './support/account';
import { ROOT, runCommand } from './support/builds';
import { test as base, expect } from './support/fixtures';
import { exportedPdfPages } from './support/pdf-text';
import { addPet, petCard } from './support/pets';
import { OCR, openScanTab, pickFromGallery, verdictOf } from './support/scans';

/** What `npm start` runs, with nothing but a database and a mail server. */
const test = base.extend({
  server: [
    async ({ browserName }, provide, { project, workerIndex }) => {
      const [database, mail] = await Promise.all([createScratchDatabase(), startMailCatcher()]);
      const settings = {
        DATABASE_URL: database.url,
        SECRET: randomBytes(32).toString('hex'),
        SMTP_URL: mail.smtpUrl,
        MAIL_FROM: 'codes@example.com',
        MEDIA_DIR: join(project.outputDir, `media-${browserName}-${workerIndex}`),
        JOURNAL_DIR: join(project.outputDir, `journal-${browserName}-${workerIndex}`),
        PORT: '0',
      };
      const server = await startServerProcess([join(ROOT, 'apps/server/dist/main.js')], settings);
      await provide({
        url: `http://localhost:${server.port}`,
        log: () => server.output.join('\n'),
        lastCode: () => mail.messages[0].subject.slice(0, 6),
        grantPro: (email) => runCommand(`npm run pro -- grant ${email}`, settings),
      });
      await server.stop();
      await Promise.all([database.drop(), mail.close()]);
    },
    { scope: 'worker' },
  ],
});

async function scanLabel(page, { label }) {
  await openScanTab(page);
  await pickFromGallery(page, await renderLabel(label));
}

test('production build: sign-in by SMTP, Pro from the operator, and a label scan', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await signIn(page, email, server.lastCode);
  await createHousehold(page);
  await page.getByRole('button', { name: 'Add pet' }).click();
  await expect(page.getByText('Subscribe in the app on your phone')).toBeVisible();
  expect((await page.request.post('/dev/pro', { data: { email, active: true } })).status()).toBe(
    404,
  );

  await server.grantPro(email);
  await page.goto('/');
  await page.getByRole('button', { name: 'Refresh' }).waitFor();
  await addPet(page, { name: 'Miso', species: 'Cat', weight: '4', sensitivities: ['chicken'] });
  await scanLabel(page, SAMPLE_PRODUCTS.chickenPate);
  await expect(verdictOf(page, 'Miso')).toHaveAccessibleName(/Avoid.*chicken/, OCR);

  expect(server.log()).toContain('listening');
  for (const secret of [email, server.lastCode(), 'Miso'])
    expect(server.log()).not.toMatch(new RegExp(`\\b${secret}\\b`));
});

test('offline reload: the app starts, reads a label and makes a PDF with no network', async ({
  page,
  context,
  server,
}) => {
  const email = newEmail();
  await signIn(page, email, server.lastCode);
  await server.grantPro(email);
  await createHousehold(page);
  await addPet(page, { sensitivities: ['chicken'] });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await scanLabel(page, SAMPLE_PRODUCTS.lambKibble);
  await expect(verdictOf(page, 'Biscuit')).toContainText('Suitable by data', OCR);

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.goto('/');
  await expect(petCard(page, 'Biscuit')).toBeVisible();
  await scanLabel(page, SAMPLE_PRODUCTS.chickenKibble);
  await expect(page.getByText('Avoid', { exact: true })).toBeVisible(OCR);

  await page.goto('/');
  const [summary] = await exportedPdfPages(page);
  expect(summary).toContain('Biscuit');
});
