import { randomUUID } from 'node:crypto';
import { getProfile } from '@pfs/core/api/account';
import { requestSignInCode, signInWithCode, signInWithLink } from '@pfs/core/api/auth';
import { DAY_MS, MINUTE_MS } from '@pfs/core/values/days';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { deleteAccountOf, lastCodeFor } from '../../../test/emailed-code';
import { ok, startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const newAddress = () => `${randomUUID()}@example.com`;
const times = (count, action) =>
  Promise.all(Array.from({ length: count }, (_, index) => action(index)));
const askFor = (email) => server.client().call(requestSignInCode, { email });
const enter = ({ requestId, code }) => server.client().call(signInWithCode, { requestId, code });
const enterWrong = (sent) => enter({ ...sent, code: sent.code === '111111' ? '222222' : '111111' });
const follow = (link) => server.client().call(signInWithLink, { link });

async function sendCode(email = newAddress()) {
  const { requestId } = await ok(askFor(email));
  return {
    email,
    requestId,
    code: lastCodeFor(server, email),
    link: /^http.*/m.exec(server.mail[0].text)[0],
  };
}

test('an address is one account however it is typed', async () => {
  const first = await ok(enter(await sendCode('owner.one@example.com')));
  expect(first.profile).toMatchObject({ user: { displayName: 'Owner' }, household: null });

  const { requestId } = await ok(askFor('  Owner.One@EXAMPLE.com\n'));
  const code = lastCodeFor(server, 'owner.one@example.com').replace(/.../, '$& ');
  expect((await ok(enter({ requestId, code }))).profile.user).toEqual(first.profile.user);
});

test('of 100 tries at once, five are compared', async () => {
  const sent = await sendCode();
  const results = await times(100, () => enterWrong(sent));
  expect(results.filter(({ message }) => /isn.t right/.test(message))).toHaveLength(5);
  expect((await enter(sent)).message).toBe('That code no longer works. Ask for a new one.');
});

test('the right code sent several times at once starts one session', async () => {
  const sent = await sendCode();
  const results = await times(4, () => enter(sent));
  expect(results.filter((result) => result.ok)).toHaveLength(1);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await sendCode(), await sendCode()];
  await server.advanceClock(10 * MINUTE_MS - 1);
  expect((await enter(early)).ok).toBe(true);
  await server.advanceClock(1);
  expect((await enter(late)).ok).toBe(false);
});

test('a code keeps its leading zero', async () => {
  let sent = await sendCode();
  while (!sent.code.startsWith('0')) sent = await sendCode();
  expect((await enter(sent)).ok).toBe(true);
});

test('a stored digest is tied to its request, so copying it opens nothing', async () => {
  const [own, target] = [await sendCode(), await sendCode()];
  const ownDigest = server.db
    .selectFrom('emailedCodes')
    .select('codeDigest')
    .where('id', '=', own.requestId);
  await server.db
    .updateTable('emailedCodes')
    .set({ codeDigest: ownDigest })
    .where('id', '=', target.requestId)
    .execute();
  expect((await enter({ requestId: target.requestId, code: own.code })).code).toBe('invalid');
});

test('ten misses across codes stop sign-in for a day, but not sessions or deletion', async () => {
  const user = await server.signUp();
  for (let round = 0; round < 5; round++) {
    const sent = await sendCode(user.email);
    await times(2, () => enterWrong(sent));
  }
  expect(await enter(await sendCode(user.email))).toMatchObject({
    code: 'rate-limited',
    message: 'Too many wrong codes for this address. Try again in 24 hours.',
  });
  await ok(user.api.call(getProfile, {}));
  await deleteAccountOf(server, user);

  await server.advanceClock(DAY_MS);
  expect((await enter(await sendCode(user.email))).ok).toBe(true);
});

test('whatever a stranger asks for or guesses, the link in the newest email signs in, once', async () => {
  const email = newAddress();
  let sent;
  for (let count = 0; count < 10; count++) {
    sent = await sendCode(email);
    await times(5, () => enterWrong(sent));
  }
  await server.advanceClock(59 * MINUTE_MS);
  expect((await askFor(email)).code).toBe('rate-limited');

  const wrapped = ` <${sent.link.replace(/.{72}/, '$&\r\n')}>`;
  expect((await ok(follow(wrapped))).profile.user.email).toBe(email);
  expect((await follow(sent.link)).code).toBe('invalid');
});

test('a link opens no other address, needs its own key, and lasts an hour', async () => {
  const [own, target] = [await sendCode(), await sendCode()];
  const forged = [
    own.link.replace(own.email, target.email),
    target.link.slice(0, -43) + own.link.slice(-43),
  ];
  for (const link of forged) expect((await follow(link)).code).toBe('invalid');
  expect((await follow(own.link.slice(0, -1))).message).toBe(
    'Paste the whole link from the email.',
  );
  await server.advanceClock(60 * MINUTE_MS);
  expect((await follow(own.link)).code).toBe('invalid');
});

test('signing in correctly is never counted as a miss', async () => {
  const email = newAddress();
  for (let count = 0; count < 12; count++) {
    expect((await enter(await sendCode(email))).ok).toBe(true);
    await server.advanceClock(10 * MINUTE_MS);
  }
});

test.each([
  'a@example.com, b@example.com',
  'a@example.com;b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'Owner <a@example.com>',
  'a\0@example.com',
  `${'a'.repeat(250)}@example.com`,
])('nothing is sent to what is not one address (%#)', async (email) => {
  const sentBefore = server.mail.length;
  expect((await askFor(email)).code).toBe('invalid');
  expect(server.mail).toHaveLength(sentBefore);
});

test('the reply and the email are alike for known and unknown addresses', async () => {
  const known = await server.signUp();
  for (const email of [known.email, newAddress()]) {
    expect(await askFor(email)).toEqual({ ok: true, value: { requestId: expect.any(String) } });
  }
  const [first, second] = server.mail.map(({ text }) => text.replace(/\d{6}|#.*/g, ''));
  expect(first).toBe(second);
});

test('one address gets ten codes an hour', async () => {
  const email = newAddress();
  await times(15, () => askFor(email));
  expect(server.mail.filter(({ to }) => to === email)).toHaveLength(10);
});

async function codesGranted(target, addressOf) {
  const results = await times(105, (index) =>
    target.client(null, addressOf(index)).call(requestSignInCode, { email: newAddress() }),
  );
  return results.filter((result) => result.ok).length;
}

test('one network gets 100 codes an hour, whatever it puts before the proxy’s word', async () => {
  expect(await codesGranted(server, (index) => `192.0.2.${index}, 198.51.100.7`)).toBe(100);
  expect(await codesGranted(server, (index) => `2001:db8:0:1::${index + 1}`)).toBe(100);
});

test('without a trusted proxy, X-Forwarded-For counts for nothing', async () => {
  const direct = await startTestServer({}, { proxyHops: 0 });
  onTestFinished(direct.close);
  expect(await codesGranted(direct, (index) => `192.0.2.${index}`)).toBe(100);
});

test('while mail is down the user is told, and their tries do not count against them', async () => {
  const email = newAddress();
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error(`No ${email}`));
  for (let count = 0; count < 12; count++) expect((await askFor(email)).code).toBe('unavailable');
  send.mockRestore();

  expect((await enter(await sendCode(email))).ok).toBe(true);
  expect(server.logLines.join()).not.toContain(email);
});
