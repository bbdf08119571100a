import { getProfile } from '@pfs/core/api/account';
import { refreshSession, signOut } from '@pfs/core/api/auth';
import { DAY_MS } from '@pfs/core/values/days';
import jwt from 'jsonwebtoken';
import { afterAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const works = async (token) => (await server.client(token).call(getProfile, {})).ok;

test('a token carries the user and whether they have Pro', async () => {
  const owner = await server.signUpOwner();
  const { token } = await ok(owner.api.call(refreshSession, {}));
  expect(jwt.decode(token)).toMatchObject({ uid: owner.id, entitled: true });
});

test('signing out ends every token of that session, and no other session', async () => {
  const phone = await server.signUp();
  const tablet = await server.signUp(phone.email);
  const refreshed = await ok(phone.api.call(refreshSession, {}));
  await ok(phone.api.call(signOut, {}));
  const tokens = [phone.token, refreshed.token, tablet.token];
  expect(await Promise.all(tokens.map(works))).toEqual([false, false, true]);
});

test('a session ends 180 days after it was last refreshed', async () => {
  const [idle, regular] = [await server.signUp(), await server.signUp()];
  await server.advanceClock(179 * DAY_MS);
  const refreshed = await ok(regular.api.call(refreshSession, {}));
  expect(await works(regular.token), 'the reply might have been lost').toBe(true);

  await server.advanceClock(DAY_MS);
  expect([await works(idle.token), await works(refreshed.token)]).toEqual([false, true]);
});

test('a token needs our key, algorithm and audience', async () => {
  const claims = jwt.decode((await server.signUp()).token);
  const key = server.context.keys.tokens;
  expect(await works(jwt.sign(claims, key))).toBe(true);

  for (const token of [
    jwt.sign(claims, 'another key'),
    jwt.sign(claims, null, { algorithm: 'none' }),
    jwt.sign(claims, key, { algorithm: 'HS512' }),
    jwt.sign({ ...claims, aud: 'another app' }, key),
    'nonsense',
  ]) {
    expect((await server.client(token).call(getProfile, {})).code).toBe('signed-out');
  }
});
