import { randomUUID } from 'node:crypto';
import { getEntitlement, recordPurchase } from '@pfs/core/api/billing';
import { DAY_MS, MINUTE_MS } from '@pfs/core/values/days';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { deleteAccountOf } from '../../../test/emailed-code';
import { startMockStores } from '../../../test/mock-stores';
import { ok, startTestServer } from '../../../test/test-server';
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
    for (const purchaseToken of [madeUp.purchaseToken, 'a.b.c', '..', 'a/b?c', '\0']) {
      expect((await user.api.call(recordPurchase, { store, purchaseToken })).code).toBe(
        'not-found',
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
