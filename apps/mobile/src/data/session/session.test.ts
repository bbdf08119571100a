import { getProfile } from '@pfs/core/api/account';
import { DAY_MS, HOUR_MS } from '@pfs/core/values/days';
import { expect, test } from 'vitest';
import { memoryNotes, memoryVault, sampleProfile } from '../../../test/sample-session';
import { createSession } from './session';

const START = Date.UTC(2027, 0, 7);

/** A session whose requests wait until the test answers them. */
function heldSession({ sessionVault = memoryVault(), now = START } = {}) {
  const requests = [];
  const session = createSession({
    serverUrl: '',
    sessionVault,
    deviceNotes: memoryNotes(),
    clock: { now: () => now },
    fetch: (_url, { headers }) => new Promise((answer) => requests.push({ headers, answer })),
  });
  return { session, requests, sessionVault, state: session.store.getState };
}

test.each([
  ['23 hours later', 23 * HOUR_MS, true],
  ['24 hours later', DAY_MS, false],
  ['with the clock set back two days', -2 * DAY_MS, false],
])('a restart with no server, %s, stays signed in', async (_when, elapsedMs, isPro) => {
  const { session, sessionVault } = heldSession();
  const profile = sampleProfile();
  session.start({ token: 'first', profile });

  const restarted = heldSession({ sessionVault, now: START + elapsedMs });
  await restarted.session.restore();
  expect(restarted.state()).toMatchObject({ account: { profile }, isPro });
});

test('a slow refresh does not undo a purchase made meanwhile', async () => {
  const { session, requests, state } = heldSession();
  const paid = sampleProfile();
  const unpaid = { ...paid, entitlement: { active: false, expiresAt: null, source: 'none' } };
  session.start({ token: 'first', profile: unpaid });

  const refreshing = session.refresh();
  session.setProfile(paid);
  requests[0].answer(Response.json(unpaid));
  await refreshing;
  expect(state().isPro).toBe(true);
});

test('late work of one account never acts as the next, nor signs it out', async () => {
  const { session, requests, state } = heldSession();
  session.start({ token: 'first', profile: sampleProfile() });
  const { api } = state().account;
  session.start({ token: 'second', profile: sampleProfile() });

  const late = api.call(getProfile, {});
  requests[0].answer(Response.json({ code: 'signed-out', message: '' }, { status: 401 }));
  await late;
  expect(requests[0].headers.Authorization).toBe('Bearer first');
  expect(state().account.token).toBe('second');
});

test('a session that the server has ended is forgotten', async () => {
  const { session, requests, state, sessionVault } = heldSession();
  session.start({ token: 'first', profile: sampleProfile() });

  const refreshing = session.refresh();
  requests[0].answer(Response.json({ code: 'signed-out', message: '' }, { status: 401 }));
  await refreshing;
  expect(state()).toEqual({ account: null, isPro: false, expired: true });
  expect(await sessionVault.load()).toBeNull();
});
