import { getEntitlement } from '@pfs/core/api/billing';
import type { Billing } from '../../ports/accounts';
import { restoredProfile } from './restored-profile';

export const billing: Billing = {
  getOffer: () => Promise.resolve({ status: 'phone-only' }),
  getEntitlement: (api) => api.call(getEntitlement, {}),
  purchase: () =>
    Promise.resolve({ ok: false, code: 'unavailable', message: 'Subscribe in the phone app.' }),
  restore: restoredProfile,
};
