import type { Entitlement, Profile } from '@pfs/core/api/account';
import type { SocialOutcome, SocialProvider } from '@pfs/core/api/auth';
import type { Api, ApiResult } from './api';

export type Offer =
  /** In the store's own words and currency, such as "£2.99". */
  | { status: 'available'; pricePerMonth: string }
  | { status: 'phone-only' }
  | { status: 'store-unreachable' };

/** Calls never reject. Backing out of the store's sheet fails with the code `cancelled`. */
export interface Billing {
  getOffer: () => Promise<Offer>;
  getEntitlement: (api: Api) => Promise<ApiResult<Entitlement>>;
  purchase: (api: Api) => Promise<ApiResult<Profile>>;
  /** Fails with the code `not-found` when there is no active subscription to restore. */
  restore: (api: Api) => Promise<ApiResult<Profile>>;
}

/** Calls never reject. Backing out of the provider's page fails with the code `cancelled`. */
export interface AuthBrowser {
  /** In a browser this leaves the page, and `resume` gives the outcome when it loads again. */
  signIn: (api: Api, provider: SocialProvider) => Promise<ApiResult<SocialOutcome>>;
  /** The outcome of the sign-in that this page load returned from, if any. It is given once. */
  resume: (api: Api) => Promise<ApiResult<SocialOutcome> | null>;
  /** The emailed sign-in link that opened this page, if any. It is given once. */
  takeEmailedLink: () => string | null;
}
