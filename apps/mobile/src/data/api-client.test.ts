import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createApi } from './api-client';

const echo = { method: 'GET', path: '/api/things/:name', output: z.object({ url: z.string() }) };

async function apiAnswering(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createApi({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    token: () => null,
    fetch,
  });
}

test('typed text stays text in a path and a query', async () => {
  const api = await apiAnswering(({ url }, response) => response.end(JSON.stringify({ url })));
  const reply = await api.call(echo, { name: 'a/b?c', query: 'fish&chips=1', unset: undefined });
  expect(reply.value.url).toBe('/api/things/a%2Fb%3Fc?query=fish%26chips%3D1');
});

test('a body that stalls ends at the deadline', async () => {
  const api = await apiAnswering((_request, response) => response.write('{"url":'));
  expect(await api.call(echo, { name: 'a' }, { timeoutMs: 50 })).toMatchObject({
    ok: false,
    code: 'timeout',
  });
});

test('a page from a captive portal counts as no connection', async () => {
  const api = await apiAnswering((_request, response) => response.end('<html>Accept our terms'));
  expect(await api.call(echo, { name: 'a' })).toMatchObject({ ok: false, code: 'unreachable' });
});

test('a call can be cancelled while it waits', async () => {
  const controller = new AbortController();
  const api = await apiAnswering(() => controller.abort());
  expect(await api.call(echo, { name: 'a' }, { signal: controller.signal })).toMatchObject({
    code: 'cancelled',
  });
});
