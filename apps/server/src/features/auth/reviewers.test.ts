import { requestSignInCode, signInWithCode } from '@pfs/core/api/auth';
import { afterAll, expect, test } from 'vitest';
import { ok, startTestServer } from '../../../test/test-server';
import { runCommand } from '../../operator-commands';

const server = await startTestServer();
afterAll(() => server.close());

const operate = (...args) => runCommand(server.databaseUrl, ['reviewer', ...args]);

async function signIn(email, code) {
  const api = server.client();
  const { requestId } = await ok(api.call(requestSignInCode, { email }));
  return (await api.call(signInWithCode, { requestId, code })).ok;
}

test('a reviewer’s code works again and again, for that address only, until it is ended', async () => {
  const email = 'review@example.com';
  const [code] = (await operate('start', 'Review@Example.com')).match(/\d{6}/);
  const wrongCode = code === '000000' ? '000001' : '000000';

  expect([await signIn(email, code), await signIn(email, code)]).toEqual([true, true]);
  expect(await signIn(email, wrongCode)).toBe(false);
  expect(server.mail).toEqual([]);
  expect(await signIn('owner@example.com', code)).toBe(false);

  await operate('end', email);
  expect(await signIn(email, code)).toBe(false);
  expect(server.mail[0].to).toBe(email);
});
