import { PRO_PRODUCT_ID } from '@pfs/core/api/billing';
import { DAY_MS } from '@pfs/core/values/days';
import { startMockStores } from '@pfs/server/test/mock-stores';
import { startTestServer } from '@pfs/server/test/test-server';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { billing } from './billing';

/** Google Play as expo-iap presents it. `sheet` is what the user does when it opens. */
const phone = vi.hoisted(() => ({}));

vi.mock('expo-iap', () => {
  const listenAs = (name) => (listener) => {
    phone[name] = listener;
    return { remove: () => delete phone[name] };
  };
  const offer = (displayPrice, offerTokenAndroid, pricingPhaseList) => ({
    displayPrice,
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  const subscriptionOffers = [offer('Free', 'trial', [{}, {}]), offer('2,99 €', 'base', [{}])];
  return {
    ErrorCode: {
      UserCancelled: 'user-cancelled',
      Pending: 'pending',
      DeferredPayment: 'deferred-payment',
    },
    initConnection: async () => true,
    restorePurchases: async () => undefined,
    fetchProducts: async () => [{ type: 'subs', platform: 'android', subscriptionOffers }],
    getAvailablePurchases: async () => phone.held,
    finishTransaction: async ({ purchase }) => phone.finished.push(purchase),
    purchaseUpdatedListener: listenAs('onPurchase'),
    purchaseErrorListener: listenAs('onError'),
    requestPurchase: async ({ request }) => phone.sheet(request.google),
  };
});

const stores = await startMockStores();
const server = await startTestServer({ purchaseVerifiers: stores.verifiers });
afterAll(() => Promise.all([server.close(), stores.close()]));

function pay({ obfuscatedAccountId: buyerId }, purchaseState = 'purchased') {
  const sale = { state: 'active', expiresAt: server.clock.now() + DAY_MS, buyerId };
  const { purchaseToken } = stores.sell('play-store', sale);
  phone.held.push({ store: 'google', productId: PRO_PRODUCT_ID, purchaseState, purchaseToken });
  phone.onPurchase?.(phone.held.at(-1));
}

beforeEach(() => {
  Object.assign(phone, { held: [], finished: [], sheet: vi.fn(pay) });
  stores.ledger.down = false;
});

test('the price shown is that of the plan bought, in the buyer’s name', async () => {
  const { api, id } = await server.signUp();
  expect(await billing.getOffer()).toEqual({ status: 'available', pricePerMonth: '2,99 €' });
  expect((await billing.purchase(api)).value.entitlement.active).toBe(true);
  expect(phone.sheet.mock.calls).toMatchObject([
    [{ obfuscatedAccountId: id, subscriptionOffers: [{ offerToken: 'base' }] }],
  ]);
  expect(phone.finished).toEqual(phone.held);
});

test('a payment that the server missed is left unfinished, and arrives without a second charge', async () => {
  const { api } = await server.signUp();
  stores.ledger.down = true;
  expect((await billing.purchase(api)).code).toBe('unavailable');
  expect((await billing.purchase(api)).code).toBe('unavailable');
  expect(phone.finished).toEqual([]);

  stores.ledger.down = false;
  expect((await billing.getEntitlement(api)).value.active).toBe(true);
  expect(phone.sheet).toHaveBeenCalledOnce();
});

test('the sheet stays shut unless the server knows the buyer', async () => {
  expect((await billing.purchase(server.client())).code).toBe('signed-out');
  expect(phone.sheet).not.toHaveBeenCalled();
});

test('backing out and waiting for approval are told apart', async () => {
  const { api } = await server.signUp();
  phone.sheet = () => phone.onError({ code: 'user-cancelled' });
  expect((await billing.purchase(api)).code).toBe('cancelled');
  phone.sheet = (request) => pay(request, 'pending');
  expect((await billing.purchase(api)).message).toMatch(/waiting for approval/);
});

test('restore finds a subscription bought elsewhere, or says that there is none', async () => {
  const { api } = await server.signUp();
  expect((await billing.restore(api)).code).toBe('not-found');
  pay({});
  expect((await billing.restore(api)).value.entitlement.active).toBe(true);
});
