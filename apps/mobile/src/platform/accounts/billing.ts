import { getProfile, type Profile } from '@pfs/core/api/account';
import { getEntitlement, recordPurchase } from '@pfs/core/api/billing';
import { ErrorCode, finishTransaction, type Purchase } from 'expo-iap';
import type { Billing } from '../../ports/accounts';
import type { Api, ApiFailure, ApiResult } from '../../ports/api';
import { buyPro, fetchPlan, paidPurchase, reloadPurchases } from './phone-store';
import { restoredProfile } from './restored-profile';

const PENDING: ApiFailure = {
  code: 'unavailable',
  message: 'Your payment is waiting for approval. Pro starts once it goes through.',
};

function storeFailure(error: unknown): ApiFailure {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  if (code === ErrorCode.UserCancelled) return { code: 'cancelled', message: 'Cancelled.' };
  if (code === ErrorCode.Pending || code === ErrorCode.DeferredPayment) return PENDING;
  return { code: 'unavailable', message: 'The store couldn’t complete that. Try again.' };
}

function withStore(action: (api: Api) => Promise<ApiResult<Profile>>): Billing['purchase'] {
  return (api) => action(api).catch((error: unknown) => ({ ok: false, ...storeFailure(error) }));
}

/** A purchase is finished only once the server has it. Google refunds one that never is. */
async function deliver(api: Api, purchase: Purchase): Promise<ApiResult<Profile>> {
  const { purchaseToken, purchaseState } = purchase;
  if (purchaseState === 'pending' || !purchaseToken) return { ok: false, ...PENDING };

  const store = purchase.store === 'apple' ? 'app-store' : 'play-store';
  const recorded = await api.call(recordPurchase, { store, purchaseToken });
  // Pro has started even if this fails: the server acknowledges, and iOS offers it again.
  if (recorded.ok) await finishTransaction({ purchase }).catch(() => undefined);
  return recorded;
}

export const billing: Billing = {
  getOffer: () =>
    fetchPlan().then(
      ({ price }) => ({ status: 'available', pricePerMonth: price }),
      () => ({ status: 'store-unreachable' }),
    ),

  async getEntitlement(api) {
    const entitlement = await api.call(getEntitlement, {});
    if (!entitlement.ok || entitlement.value.active) return entitlement;

    // A payment may have gone through while the app was closed or offline.
    const paid = await paidPurchase().catch(() => null);
    const recorded = paid && (await deliver(api, paid));
    return recorded?.ok ? { ok: true, value: recorded.value.entitlement } : entitlement;
  },

  purchase: withStore(async (api) => {
    // Nobody is charged while the server that must honour it is out of reach.
    const profile = await api.call(getProfile, {});
    if (!profile.ok) return profile;
    return deliver(api, (await paidPurchase()) ?? (await buyPro(profile.value.user.id)));
  }),

  restore: withStore(async (api) => {
    await reloadPurchases();
    const paid = await paidPurchase();
    return paid ? deliver(api, paid) : restoredProfile(api);
  }),
};
