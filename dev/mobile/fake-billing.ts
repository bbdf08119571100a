import { getEntitlement } from '@pfs/core/api/billing';
import { restoredProfile } from '@pfs/mobile/src/platform/accounts/restored-profile';
import type { Billing } from '@pfs/mobile/src/ports/accounts';
import { buyFromFakeStore } from '../server/fake-store-route';

/** Grants a month of Pro and charges nothing. The /dev page expires it. */
export const fakeBilling: Billing = {
  getOffer: () => Promise.resolve({ status: 'available', pricePerMonth: '£0.00' }),
  getEntitlement: (api) => api.call(getEntitlement, {}),
  purchase: (api) => api.call(buyFromFakeStore, {}),
  restore: restoredProfile,
};
