import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { listen } from '@pfs/server/http/listen';
import { serveWebApp } from '@pfs/server/http/web-app';
import { expect, test } from '@playwright/test';
import express from 'express';
import { ROOT } from './support/builds';

const EXPORT_DIR = join(ROOT, 'apps/mobile/dist');

test('after a deployment the update is offered, and one tap starts it', async ({ page }) => {
  const script = await readFile(join(EXPORT_DIR, 'service-worker.js'), 'utf8');
  let release = 1;
  const site = await listen('127.0.0.1', 0);
  const app = express()
    .get('/service-worker.js', (_request, response) => {
      response.type('js').send(`${script}\n// Release ${release}`);
    })
    .use(serveWebApp(EXPORT_DIR));
  site.http.on('request', app);
  const update = page.getByRole('button', { name: 'Update the app' });
  const isWaiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

  try {
    await page.goto(`http://localhost:${site.port}`);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect(update).toBeHidden();

    release += 1;
    await page.reload();
    await update.waitFor();
    await page.reload();
    await update.waitFor();
    await Promise.all([page.waitForEvent('load'), update.click()]);
    expect(await isWaiting()).toBe(false);
  } finally {
    await site.close(0);
  }
});
