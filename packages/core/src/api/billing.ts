import { z } from 'zod';
import { entitlementSchema, profileSchema } from './account';
import { emptySchema, type Route } from './route';

/** The subscription's id in both App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'pro_monthly';

const storeSchema = z.enum(['app-store', 'play-store']);
export type Store = z.infer<typeof storeSchema>;

export const getEntitlement = {
  method: 'GET',
  path: '/api/billing/entitlement',
  access: 'user',
  input: emptySchema,
  output: entitlementSchema,
} satisfies Route;

/** The token only names the purchase: the server asks the store what it is worth. */
export const recordPurchase = {
  method: 'POST',
  path: '/api/billing/purchases',
  access: 'user',
  input: z.object({ store: storeSchema, purchaseToken: z.string().min(1).max(16_000) }),
  output: profileSchema,
} satisfies Route;

/** Called by a store, with a body of its own that it has signed. */
export const notifyOfPurchase = {
  method: 'POST',
  path: '/api/billing/notifications/:store',
  access: 'public',
  maxBodyBytes: 65_536,
  input: z.looseObject({ store: storeSchema }),
  output: emptySchema,
} satisfies Route;
