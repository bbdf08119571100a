import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startDevServer, type DevServer } from '@pfs/dev-server/start-dev-server';
import { createScratchDatabase } from '@pfs/server/test/scratch-database';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { webApp } from './builds';

export { expect };

/** Chromium logs every refused or offline request, which tests cause on purpose. */
const FAILED_REQUEST = /^Failed to load resource/;

let clients = 0;

/** Rate limits count by client address, so each device claims one from a range kept for tests. */
function nextClientAddress() {
  clients += 1;
  return `198.18.${Math.floor(clients / 250)}.${clients % 250}`;
}

async function watch(context: BrowserContext, faults: string[]) {
  await context.setExtraHTTPHeaders({ 'X-Forwarded-For': nextClientAddress() });
  context.on('weberror', (thrown) => faults.push(`Uncaught: ${thrown.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text()))
      faults.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost')
      faults.push(`Outside request: ${request.url()}`);
  });
  // Fast Refresh would reload the page whenever a source file is saved.
  if ('bundlerUrl' in webApp) await context.routeWebSocket(/./, () => undefined);
}

interface Fixtures {
  faults: string[];
  /** Another phone, with storage of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  database: { create: typeof createScratchDatabase };
  server: DevServer;
}

/** Runs against the real server and a database of its own. Any console error or outside request fails a test. */
export const test = base.extend<Fixtures, WorkerFixtures>({
  database: [{ create: createScratchDatabase }, { scope: 'worker', option: true }],
  server: [
    async ({ browserName, database: { create } }, provide) => {
      const database = await create();
      const dataDir = await mkdtemp(join(tmpdir(), `pfs-${browserName}-`));
      const server = await startDevServer({
        databaseUrl: database.url,
        port: 0,
        dataDir,
        web: webApp,
        proxyHops: 1,
      });
      await provide(server);
      await server.close();
      await Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  faults: async ({ browserName }, provide) => {
    const faults: string[] = [];
    await provide(faults);
    expect(faults, `Faults in ${browserName}`).toEqual([]);
  },
  context: async ({ context, faults }, provide) => {
    await watch(context, faults);
    await provide(context);
  },
  newDevice: async ({ browser, faults }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await watch(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
