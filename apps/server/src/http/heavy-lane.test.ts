import { once } from 'node:events';
import { request } from 'node:http';
import { signOut } from '@pfs/core/api/auth';
import { parseLabel } from '@pfs/core/api/labels';
import { syncRecords } from '@pfs/core/api/sync';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { ok, startTestServer } from '../../test/test-server';
import { createHeavyLane } from './heavy-lane';

const server = await startTestServer();
afterAll(server.close);

/** Puts requests in a lane, where each stays until it is finished. */
function openLane() {
  const lane = createHeavyLane();
  const underWay = [];
  function enter(userId, bytes) {
    const request = { headers: { 'content-length': bytes }, socket: {}, setTimeout() {} };
    const call = { userId, maxBodyBytes: Infinity, request, response: { locals: {} } };
    void lane(call, () => new Promise((finish) => underWay.push({ userId, finish })));
  }
  const started = () => new Promise(setImmediate).then(() => underWay.map(({ userId }) => userId));
  return { enter, started, underWay };
}

test('a user’s third request waits for their first, and another user’s passes it', async () => {
  const { enter, started, underWay } = openLane();
  for (const userId of ['noisy', 'noisy', 'noisy', 'quiet']) enter(userId, 4_000_000);
  expect(await started()).toEqual(['noisy', 'noisy', 'quiet']);

  underWay[0].finish();
  expect(await started()).toEqual(['noisy', 'noisy', 'quiet', 'noisy']);
});

test('many users’ bodies wait for room', async () => {
  const { enter, started } = openLane();
  for (const userId of 'abcdefgh') enter(userId, 12_000_000);
  expect(await started()).toEqual([...'abcde']);
});

test('a signed-out token is refused before its body has arrived', async () => {
  const { api, token } = await server.signUpOwner();
  await ok(api.call(signOut, {}));
  const headers = { Authorization: `Bearer ${token}`, 'Content-Length': syncRecords.maxBodyBytes };
  const unfinished = request(server.url + syncRecords.path, { method: 'POST', headers });
  onTestFinished(() => void unfinished.on('error', vi.fn()).destroy());
  unfinished.write('{');

  const [reply] = await once(unfinished, 'response');
  expect(reply.statusCode).toBe(401);
});

test('a label that grows on normalising is refused, and so is a flood of labels', async () => {
  const { api } = await server.signUpOwner();
  const read = (text) => api.call(parseLabel, { text, fromPhoto: false, modelConsent: false });
  expect(await read('ﷺ'.repeat(20_000))).toMatchObject({ code: 'too-large' });

  const replies = await Promise.all(Array.from({ length: 100 }, () => read('')));
  expect(replies.filter((reply) => !reply.ok)).toMatchObject([{ code: 'rate-limited' }]);
});
