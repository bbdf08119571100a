import {
  finishSocialSignIn,
  getSignInOptions,
  signInWithCode,
  startSocialSignIn,
} from '@pfs/core/api/auth';
import { HOUR_MS, MINUTE_MS } from '@pfs/core/values/days';
import { localSignIn } from '@pfs/dev-server/local-sign-in';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { deleteAccountOf, lastCodeFor } from '../../../test/emailed-code';
import { startMockHttp } from '../../../test/mock-http';
import { ok, startTestServer } from '../../../test/test-server';
import { revokeGrants } from './revocations';

const site = await startMockHttp();
const { providers, router } = localSignIn(site.url);
const server = await startTestServer({ identityProviders: providers }, { publicUrl: site.url });
site.app.use(router, server.app);
afterAll(() => Promise.all([site.close(), server.close()]));

/** Plays the browser at the provider, and gives the request that would carry its answer to us. */
async function visitProvider(startUrl, login) {
  const cookies = [];
  async function open(url, request) {
    const headers = { cookie: cookies.join('; ') };
    const response = await fetch(url, { ...request, headers, redirect: 'manual' });
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    return { next: response.headers.get('location'), page: await response.text() };
  }

  const { next: loginPage } = await open(startUrl);
  const { next: resume } = await open(loginPage, {
    method: 'POST',
    body: new URLSearchParams(login),
  });
  const { next, page } = await open(resume);
  if (next) return { url: next, method: 'GET' };

  const fields = [...page.matchAll(/name="(\w+)" value="(.*?)"/g)].map((match) => match.slice(1));
  return { url: /action="(.*?)"/.exec(page)[1], method: 'POST', body: new URLSearchParams(fields) };
}

async function deliver({ url, ...request }) {
  return (await fetch(url, { ...request, redirect: 'manual' })).headers.get('location');
}

async function authorise(provider, email, { choice = 'continue', returnTo = 'app' } = {}) {
  const { url, secret } = await ok(server.client().call(startSocialSignIn, { provider, returnTo }));
  const answer = await visitProvider(url, { email, choice });
  const returnLink = await deliver(answer);
  return { answer, returnLink, secret, code: returnLink.split('#social=')[1] };
}

const finish = ({ code, secret }) => server.client().call(finishSocialSignIn, { code, secret });
const signIn = async (provider, email) => ok(finish(await authorise(provider, email)));

test.each([
  ['google', 'owner@gmail.com', 'GET'],
  ['apple', 'owner@icloud.com', 'POST'],
])('%s signs in to the account of a mailbox that it runs', async (provider, email, method) => {
  const user = await server.signUp(email);
  const authorised = await authorise(provider, email);
  expect(authorised.answer.method).toBe(method);
  expect(authorised.returnLink).toMatch(/^petfoodscanner:\/\/signed-in#social=[\w-]{43}$/);
  expect(await ok(finish(authorised))).toMatchObject({ profile: { user: { id: user.id } } });
});

test.each([
  ['google', 'member@example.com'],
  ['google', 'member@notgmail.com'],
  ['apple', 'member@gmail.com'],
])('%s’s word for %s needs an emailed code, once', async (provider, email) => {
  const user = await server.signUp(email);
  expect((await signIn(provider, email)).outcome).toBe('code-sent');
  const { outcome, requestId } = await signIn(provider, email);
  expect(outcome).toBe('code-sent');

  await ok(server.client().call(signInWithCode, { requestId, code: lastCodeFor(server, email) }));
  expect(await signIn(provider, email)).toMatchObject({ profile: { user: { id: user.id } } });
});

test('an address that the provider has not verified needs an emailed code', async () => {
  expect((await signIn('google', 'unverified@gmail.com')).outcome).toBe('code-sent');
});

test('a return code needs the app’s secret, works once and lasts a minute', async () => {
  const first = await authorise('google', 'first@gmail.com');
  const second = await authorise('google', 'second@gmail.com');
  expect((await finish({ code: first.code, secret: second.secret })).ok).toBe(false);
  expect((await finish(first)).ok).toBe(true);
  expect((await finish(first)).ok).toBe(false);

  await server.advanceClock(MINUTE_MS);
  expect((await finish(second)).ok).toBe(false);
});

test.each(['google', 'apple'])('cancelling at %s leads back to the app', async (provider) => {
  const { returnLink } = await authorise(provider, '', { choice: 'cancel', returnTo: 'web' });
  expect(returnLink).toBe('/#social=cancelled');
});

test('an answer that is repeated, or given to another sign-in, fails', async () => {
  const { answer } = await authorise('google', 'owner@gmail.com');
  expect(await deliver(answer)).toBe('/#social=failed');

  const start = () =>
    ok(server.client().call(startSocialSignIn, { provider: 'google', returnTo: 'web' }));
  const [own, other] = [await start(), await start()];
  const mixed = new URL(
    (await visitProvider(own.url, { email: 'a@gmail.com', choice: 'continue' })).url,
  );
  mixed.searchParams.set('state', new URL(other.url).searchParams.get('state'));
  expect(await deliver({ url: mixed })).toBe('/#social=failed');
});

test('deleting an account revokes Apple’s grant, even if Apple is down at first', async () => {
  const email = 'leaver@privaterelay.appleid.com';
  const { token } = await signIn('apple', email);
  await deleteAccountOf(server, { email, api: server.client(token) });
  const jobs = () => server.db.selectFrom('revocationJobs').selectAll().execute();

  const revoke = vi.spyOn(providers.apple, 'revoke').mockRejectedValueOnce(new Error('Down'));
  await revokeGrants(server.context);
  expect(await jobs()).toHaveLength(1);
  expect(JSON.stringify(await jobs())).not.toContain(revoke.mock.calls[0][0]);

  await server.advanceClock(HOUR_MS);
  await revokeGrants(server.context);
  expect(revoke).toHaveResolvedTimes(1);
  expect(revoke).toHaveBeenLastCalledWith(expect.stringMatching(/^[\w-]{43}$/));
  expect(await jobs()).toEqual([]);
});

test('only configured providers are offered', async () => {
  const { apple } = providers;
  delete providers.apple;
  onTestFinished(() => void Object.assign(providers, { apple }));

  expect(await ok(server.client().call(getSignInOptions, {}))).toEqual({ providers: ['google'] });
  const start = { provider: 'apple', returnTo: 'app' };
  expect((await server.client().call(startSocialSignIn, start)).code).toBe('unavailable');
});

test('a provider’s reason for refusing is logged', async () => {
  const start = { provider: 'google', returnTo: 'app' };
  const { url } = await ok(server.client().call(startSocialSignIn, start));
  const answer = await visitProvider(url, { email: 'owner@gmail.com', choice: 'continue' });
  await deliver({ ...answer, url: answer.url.replace('code=', 'code=stale') });
  expect(server.logLines.join()).toContain('"error":"invalid_grant"');
});
