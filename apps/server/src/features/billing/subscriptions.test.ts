import { randomUUID, X509Certificate } from 'node:crypto';
import { getEntitlement, recordPurchase } from '@pfs/core/api/billing';
import { DAY_MS, MINUTE_MS } from '@pfs/core/values/days';
import jwt from 'jsonwebtoken';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { deleteAccountOf } from '../../../test/emailed-code';
import { appleSigner, startMockStores } from '../../../test/mock-stores';
import { ok, startTestServer } from '../../../test/test-server';
import { APPLE_ROOT } from '../../adapters/stores/apple-signatures';
import { recheckSubscriptions } from './subscriptions';

const stores = await startMockStores();
const server = await startTestServer({ purchaseVerifiers: stores.verifiers });
afterAll(() => Promise.all([server.close(), stores.close()]));
beforeEach(async () => {
  Object.assign(stores.ledger, { down: false, released: true });
  await server.db.deleteFrom('entitlements').execute();
});

const inDays = (days) => server.clock.now() + days * DAY_MS;
const isPro = async (user) => (await ok(user.api.call(getEntitlement, {}))).active;

async function wait(ms) {
  await server.advanceClock(ms);
  await recheckSubscriptions(server.context);
}

async function buy(store, details = {}) {
  const user = await server.signUp();
  const sale = { state: 'active', expiresAt: inDays(30), buyerId: user.id, ...details };
  const purchase = stores.sell(store, sale);
  return { user, sale, purchase, result: await user.api.call(recordPurchase, purchase) };
}

async function post(store, { body, headers }) {
  const url = `${server.url}/api/billing/notifications/${store}`;
  return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).status;
}

const notify = (store, sale) => post(store, stores.notificationOf(store, sale));

describe.each(['app-store', 'play-store'])('%s', (store) => {
  test('a purchase gives Pro until the expiry that the store names', async () => {
    const { result, sale } = await buy(store);
    expect(result.value.entitlement).toEqual({
      active: true,
      expiresAt: sale.expiresAt,
      source: store,
    });
  });

  test.each([
    ['cancelled', true],
    ['expired', false],
    ['unpaid', false],
    ['refunded', false],
  ])('a %s subscription gives Pro: %s', async (state, active) => {
    const { user, result } = await buy(store, { state });
    expect([result.ok, await isPro(user)]).toEqual([active, active]);
  });

  test('a grace period counts', async () => {
    const graceEndsAt = inDays(10);
    const { result } = await buy(store, { state: 'grace', expiresAt: inDays(-1), graceEndsAt });
    expect(result.value.entitlement).toMatchObject({ active: true, expiresAt: graceEndsAt });
  });

  test('another product, a sale that the store never made and nonsense give nothing', async () => {
    const { user, result } = await buy(store, { productId: 'stickers' });
    expect(result.code).toBe('not-found');

    const madeUp = stores.sell(store, { state: 'active', expiresAt: inDays(30), buyerId: user.id });
    stores.ledger.sales.clear();
    expect((await user.api.call(recordPurchase, madeUp)).code).toBe('not-found');
    for (const purchaseToken of ['..', 'a/b?c', '\0']) {
      expect((await user.api.call(recordPurchase, { store, purchaseToken })).code).toBe(
        'forbidden',
      );
    }
    expect(await isPro(user)).toBe(false);
  });

  test('a purchase goes to its buyer, whoever presents it', async () => {
    const [buyer, other] = [await server.signUp(), await server.signUp()];
    const purchase = stores.sell(store, {
      state: 'active',
      expiresAt: inDays(30),
      buyerId: buyer.id,
    });
    expect((await other.api.call(recordPurchase, purchase)).code).toBe('conflict');
    expect([await isPro(buyer), await isPro(other)]).toEqual([true, false]);
  });

  test.each([undefined, 'not-an-id', randomUUID()])(
    'with no known buyer, one claimant wins (%#)',
    async (buyerId) => {
      const users = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
      const purchase = stores.sell(store, { state: 'active', expiresAt: inDays(30), buyerId });
      await Promise.all(users.map(({ api }) => api.call(recordPurchase, purchase)));
      expect((await Promise.all(users.map(isPro))).filter(Boolean)).toHaveLength(1);
    },
  );

  test('a new account can restore the subscription of a deleted one', async () => {
    const { user, purchase } = await buy(store);
    await deleteAccountOf(server, user);
    const successor = await server.signUp();
    await ok(successor.api.call(recordPurchase, purchase));
    expect(await isPro(successor)).toBe(true);
  });

  test('subscribing again from another account moves it there', async () => {
    const { user, sale, purchase } = await buy(store);
    const other = await server.signUp();
    sale.buyerId = other.id;
    await ok(other.api.call(recordPurchase, purchase));
    expect([await isPro(user), await isPro(other)]).toEqual([false, true]);
  });

  test('a refund ends Pro at the daily check', async () => {
    const { user, sale } = await buy(store);
    sale.state = 'refunded';
    await wait(DAY_MS - 1);
    expect(await isPro(user)).toBe(true);
    await wait(1);
    expect(await isPro(user)).toBe(false);
  });

  test('a notification starts Pro while the app is closed, and a refund ends it at once', async () => {
    const user = await server.signUp();
    const sale = { state: 'active', expiresAt: inDays(30), buyerId: user.id };
    stores.sell(store, sale);
    const sold = stores.notificationOf(store, sale);
    expect([await post(store, sold), await isPro(user)]).toEqual([200, true]);

    sale.state = 'refunded';
    expect([await notify(store, sale), await isPro(user)]).toEqual([200, false]);
    expect([await post(store, sold), await isPro(user)]).toEqual([200, false]);
  });

  test('a test notification, and one for nobody’s purchase, are taken and change nothing', async () => {
    const sale = { state: 'active', expiresAt: inDays(30), sandbox: true };
    stores.sell(store, sale);
    expect([await notify(store), await notify(store, sale)]).toEqual([200, 200]);
    expect(await server.db.selectFrom('entitlements').selectAll().execute()).toEqual([]);
    expect(sale.acknowledged).toBeUndefined();
  });

  test('a notification is refused if unsigned, and during an outage so that it comes again', async () => {
    const { sale } = await buy(store);
    expect(await post(store, { body: { signedPayload: 'a.b.c' } })).toBe(403);
    stores.ledger.down = true;
    expect(await notify(store, sale)).toBe(503);
  });

  test('a renewal before the expiry leaves no gap', async () => {
    const { user, sale } = await buy(store, { expiresAt: inDays(0.5) });
    sale.expiresAt = inDays(30);
    await wait(DAY_MS / 2 - 5 * MINUTE_MS);
    await server.advanceClock(6 * MINUTE_MS);
    expect(await isPro(user)).toBe(true);
  });

  test('a late payment brings Pro back, and after 60 days the store is left alone', async () => {
    const { user, sale } = await buy(store, { expiresAt: inDays(1) });
    sale.state = 'unpaid';
    await wait(DAY_MS);
    expect(await isPro(user)).toBe(false);

    Object.assign(sale, { state: 'active', expiresAt: inDays(1) });
    await wait(MINUTE_MS);
    expect(await isPro(user)).toBe(true);

    await wait(62 * DAY_MS);
    stores.ledger.lookUps = 0;
    await wait(2 * DAY_MS);
    expect(stores.ledger.lookUps).toBe(0);
  });

  test('an outage takes nothing away, gives nothing, and is retried', async () => {
    const { user, sale } = await buy(store);
    stores.ledger.down = true;
    await wait(DAY_MS);
    expect(await isPro(user)).toBe(true);
    expect((await buy(store)).result.code).toBe('unavailable');

    stores.ledger.down = false;
    sale.state = 'refunded';
    await wait(5 * MINUTE_MS);
    expect(await isPro(user)).toBe(false);
  });

  test('servers that check together ask about each subscription once', async () => {
    for (let count = 0; count < 5; count++) await buy(store);
    await server.advanceClock(DAY_MS);
    stores.ledger.lookUps = 0;
    await Promise.all([1, 2, 3].map(() => recheckSubscriptions(server.context)));
    expect(stores.ledger.lookUps).toBe(5);
  });
});

test('Google is told of a paid purchase, and not of an unpaid one', async () => {
  expect((await buy('play-store')).sale.acknowledged).toBe(true);
  expect((await buy('play-store', { state: 'unpaid' })).sale.acknowledged).toBeUndefined();
});

test.each([true, false])(
  'App Review’s sandbox purchase works (app released: %s)',
  async (released) => {
    stores.ledger.released = released;
    expect((await buy('app-store', { sandbox: true })).result.ok).toBe(true);
  },
);

test('a 401 from Apple is an outage, not proof that there was no purchase', async () => {
  stores.ledger.released = false;
  expect((await buy('app-store')).result.code).toBe('unavailable');
});

const playError = (reason) => ({ error: { errors: [{ reason }] } });

test.each([
  ['app-store', 404, 4040002],
  ['app-store', 404, 4040003],
  ['app-store', 404, 4040006],
  ['app-store', 400, 4000002],
  ['play-store', 404, 'applicationNotFound'],
  ['play-store', 400, 'purchaseTokenDoesNotMatchPackageName'],
])('%s’s %i with %s is not "no such purchase", and is logged', async (store, status, code) => {
  const body = store === 'app-store' ? { errorCode: code } : playError(code);
  expect((await buy(store, { error: { status, body } })).result.code).toBe('unavailable');
  expect(JSON.parse(server.logLines.at(-1)).err.cause).toMatchObject({ status, code });
});

describe('Apple’s signature', () => {
  test('is checked against Apple’s real root', () => {
    expect(new X509Certificate(APPLE_ROOT).fingerprint256.replaceAll(':', '')).toBe(
      '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
    );
  });

  test('is needed to claim a subscription that names no buyer', async () => {
    const user = await server.signUp();
    const sell = () => stores.sell('app-store', { state: 'active', expiresAt: inDays(30) });
    const [real, another] = [sell(), sell()];
    const payload = jwt.decode(real.purchaseToken);
    const [header, body] = real.purchaseToken.split('.');
    const stranger = appleSigner();

    for (const purchaseToken of [
      payload.originalTransactionId,
      jwt.sign(payload, null, { algorithm: 'none' }),
      stranger.sign(payload),
      stranger.sign({ ...payload, environment: 'Xcode' }),
      [header, body, another.purchaseToken.split('.')[2]].join('.'),
    ]) {
      expect((await user.api.call(recordPurchase, { ...real, purchaseToken })).code).toBe(
        'forbidden',
      );
    }
    expect(await isPro(user)).toBe(false);
    expect((await user.api.call(recordPurchase, real)).ok).toBe(true);
  });

  test('for another app gives nothing, and the log says why', async () => {
    const { result } = await buy('app-store', { extra: { bundleId: 'com.example.other' } });
    expect(result.code).toBe('unavailable');
    expect(server.logLines.at(-1)).toContain('otherBundleId');
  });
});

describe('Google Play', () => {
  test.each([
    ['its notification', (sale) => notify('play-store', sale)],
    ['the daily check', () => wait(DAY_MS)],
  ])('a pending purchase is acknowledged once paid, on %s', async (_name, hear) => {
    const { user, sale } = await buy('play-store', { state: 'pending' });
    sale.state = 'active';
    await hear(sale);
    expect([await isPro(user), sale.acknowledged]).toEqual([true, true]);
  });

  test('Pro returns after a pause of 90 days, even with no notification', async () => {
    const { user, sale } = await buy('play-store', { expiresAt: inDays(1) });
    sale.state = 'paused';
    await wait(90 * DAY_MS);
    expect(await isPro(user)).toBe(false);
    Object.assign(sale, { state: 'active', expiresAt: inDays(30) });
    await wait(DAY_MS);
    expect(await isPro(user)).toBe(true);
  });

  test('a linked purchase ends the one that it replaces, for good', async () => {
    const old = await buy('play-store');
    const extra = { linkedPurchaseToken: old.purchase.purchaseToken };
    const next = await buy('play-store', { extra, state: 'pending' });
    expect(await isPro(old.user)).toBe(true);

    next.sale.state = 'active';
    await notify('play-store', next.sale);
    expect((await old.user.api.call(recordPurchase, old.purchase)).code).toBe('not-found');
    expect([await isPro(old.user), await isPro(next.user)]).toEqual([false, true]);
  });

  test.each([
    ({ purchase }) => ({ linkedPurchaseToken: purchase.purchaseToken }),
    ({ purchase }) => ({
      outOfAppPurchaseContext: { expiredPurchaseToken: purchase.purchaseToken },
    }),
    ({ user }) => ({
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
      },
    }),
  ])('subscribing again outside the app finds its account (%#)', async (linkTo) => {
    const old = await buy('play-store', { state: 'expired' });
    const sale = { state: 'active', expiresAt: inDays(30), extra: linkTo(old) };
    stores.sell('play-store', sale);
    await notify('play-store', sale);
    expect([await isPro(old.user), sale.acknowledged]).toEqual([true, true]);
  });
});
