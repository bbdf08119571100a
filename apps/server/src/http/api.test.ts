import { getProfile, updateAccount } from '@pfs/core/api/account';
import { renameHousehold } from '@pfs/core/api/households';
import { checkHealth } from '@pfs/core/api/monitoring';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { addPetWithPhoto } from '../../test/pet-with-photo';
import { administer } from '../../test/scratch-database';
import { ok, startTestServer } from '../../test/test-server';

const server = await startTestServer();
afterAll(server.close);
const owner = await server.signUpOwner();
const databaseName = new URL(server.databaseUrl).pathname.slice(1);

function send(line, body, token = owner.token) {
  const [method, path] = line.split(' ');
  return fetch(server.url + path, { method, body, headers: { Authorization: `Bearer ${token}` } });
}

test.each([
  ['PATCH /api/household', '{"name":', 400, 'The request’s body is not a JSON object.'],
  ['PATCH /api/household', '[]', 400, 'The request’s body is not a JSON object.'],
  ['PATCH /api/household', '"Home"', 400, 'The request’s body is not a JSON object.'],
  ['PATCH /api/household', undefined, 400, 'Enter a name for your household.'],
  ['PATCH /api/household', `{"name":${'['.repeat(8000)}${']'.repeat(8000)}}`, 400, 'Enter a name'],
  ['PATCH /api/household', `{"name":"${'a'.repeat(41)}"}`, 400, 'Use at most 40 characters.'],
  ['PATCH /api/household', `{"name":"${'a'.repeat(20_000)}"}`, 413, 'The limit is 16 kB.'],
  ['PATCH /api/account', '{"backupOn":"yes"}', 400, '"backupOn" is not valid'],
  ['DELETE /api/household/members/7', undefined, 400, '"userId" is not valid'],
  ['DELETE /api/household/members/%E0%A4', undefined, 400, 'malformed'],
  ['POST /api/dev/purchase', '{}', 404, 'There is no such route.'],
])('a bad request is told its fault: %s (%#)', async (line, body, status, message) => {
  const response = await send(line, body);
  expect((await response.json()).message).toContain(message);
  expect(response.status).toBe(status);
});

test.each(['PATCH /api/household', 'POST /api/sync'])(
  '%s checks access before input',
  async (line) => {
    expect((await send(line, '{', 'no token')).status).toBe(401);
    expect((await send(line, '{', (await server.signUp()).token)).status).toBe(403);
  },
);

test('a large reply is compressed, and no reply is cached', async () => {
  for (let count = 0; count < 3; count++) await addPetWithPhoto(server, owner, 'ł'.repeat(400));
  const pull = { format: RECORD_FORMAT, householdId: owner.householdId, cursor: null, edits: [] };
  const response = await send('POST /api/sync', JSON.stringify(pull));
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
  });
  expect((await response.json()).records).toHaveLength(9);
});

test('a flood from one session is refused, and others carry on', async () => {
  const strict = await startTestServer({}, { requestsPerMinute: 3 });
  onTestFinished(strict.close);
  const [noisy, quiet] = [await strict.signUp(), await strict.signUp()];
  for (let count = 0; count < 3; count++) await ok(noisy.api.call(getProfile, {}));
  expect((await noisy.api.call(getProfile, {})).message).toBe(
    'Too many requests. Try again in 1 minute.',
  );
  await ok(quiet.api.call(getProfile, {}));
});

test('a bug is answered in general words, and logged without the user’s text', async () => {
  await server.context.pool.query(`alter table users add check (display_name <> 'Whiskers')`);
  const result = await owner.api.call(updateAccount, { displayName: 'Whiskers' });
  expect(result.message).toBe('Something went wrong on our side. Try again in a moment.');
  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    route: 'PATCH /api/account',
    err: { code: '23514', frames: expect.arrayContaining([expect.stringContaining('updateUser')]) },
  });
  expect(server.logLines.join()).not.toContain('Whiskers');
});

test('a connection cut inside a transaction fails that request alone', async () => {
  const blocker = new pg.Client(server.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; select from households for update');
  const waiting = owner.api.call(renameHousehold, { name: 'Cut short' });
  const cut = `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await administer(cut, [databaseName])).length, 20_000);
  await blocker.end();

  expect((await waiting).code).toBe('unavailable');
  expect((await ok(owner.api.call(getProfile, {}))).household.name).toBe('Home');
});

test('while the database is away the server says so, and then carries on', async () => {
  await administer(`alter database ${databaseName} allow_connections false`);
  await administer('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    databaseName,
  ]);
  expect((await server.client().call(checkHealth, {})).code).toBe('unavailable');
  expect((await owner.api.call(getProfile, {})).code).toBe('unavailable');

  await administer(`alter database ${databaseName} allow_connections true`);
  await expect.poll(async () => (await owner.api.call(getProfile, {})).ok).toBe(true);
});
