import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/test-server';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;
const WASM = `engine.${'1b'.repeat(16)}.wasm`;

const webDir = await mkdtemp(join(tmpdir(), '.pfs-web-'));
for (const file of ['index.html', 'sw.js', SCRIPT, WASM]) {
  await writeFile(join(webDir, file), `${file}\n`.repeat(500));
}
const server = await startTestServer({}, { webDir });
afterAll(() => Promise.all([server.close(), rm(webDir, { recursive: true })]));

const get = (path) => fetch(server.url + path);

test.each(['/', '/pets/7/journal'])('%s loads the app, under its security policy', async (path) => {
  const response = await get(path);
  expect(await response.text()).toMatch(/^index.html/);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
    'cross-origin-opener-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  [SCRIPT, 'public, max-age=31536000, immutable'],
  [WASM, 'public, max-age=31536000, immutable'],
  ['sw.js', 'no-cache'],
])('%s is compressed and cached as "%s"', async (file, caching) => {
  const { headers } = await get(`/${file}`);
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
    'gzip',
    caching,
  ]);
});

test.each(['/missing.js', '/api/missing'])('%s is not answered with the app', async (path) => {
  expect((await get(path)).status).toBe(404);
});

test('a range past the end of a file is the client’s fault', async () => {
  const response = await fetch(`${server.url}/${WASM}`, { headers: { Range: 'bytes=999999-' } });
  expect(response.status).toBe(400);
});

test('the dev controls are not served', async () => {
  expect((await fetch(`${server.url}/dev/pro`, { method: 'POST' })).status).toBe(404);
  const headers = { Accept: 'application/json' };
  expect((await fetch(`${server.url}/dev/mail`, { headers })).status).toBe(404);
});
