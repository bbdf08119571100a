import { getEntitlement, notifyOfPurchase, recordPurchase } from '@pfs/core/api/billing';
import { HOUR_MS } from '@pfs/core/values/days';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import { readProfile } from '../account/profile';
import { readEntitlement } from './entitlements';
import { claimPurchase, takeNotification } from './subscriptions';

const CLAIMS_PER_USER: RateLimit = {
  name: 'purchase-claims-per-user',
  uses: 20,
  perMs: HOUR_MS,
  message: 'Too many purchase checks.',
};

export function mountBillingRoutes(api: Api, context: Context): void {
  api.mount(getEntitlement, ({ caller }) =>
    readEntitlement(context.db, caller.userId, context.clock.now()),
  );

  api.mount(recordPurchase, async ({ input, caller: { userId } }) => {
    await spend(context, CLAIMS_PER_USER, userId);
    await claimPurchase(context, userId, input);
    return readProfile(context, userId);
  });

  api.mount(notifyOfPurchase, async ({ input: { store, ...body }, request }) => {
    await takeNotification(context, store, { body, authorization: request.headers.authorization });
    return {};
  });
}
