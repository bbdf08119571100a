import type { KeyObject } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@pfs/core/api/billing';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { NotFromStore, type PurchaseVerifier } from '../../ports/purchase-verifier';
import { playNotifications } from './play-notifications';
import { askStore, type StoreError } from './store-request';

const HOSTS = {
  api: 'https://androidpublisher.googleapis.com',
  oauth: 'https://oauth2.googleapis.com',
  keys: 'https://www.googleapis.com',
};

/** A cancelled subscription only stops renewing: the period that was paid for still counts. */
const GOOD_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const DORMANT_STATES = ['SUBSCRIPTION_STATE_PAUSED', 'SUBSCRIPTION_STATE_PENDING'];

/** Play forgets a purchase, with a 410, 60 days after it has expired. */
function isAbsent({ status, code }: StoreError): boolean {
  return status === 410 || code === 'invalid' || code === 'purchaseTokenNotFound';
}

interface PlayCredentials {
  packageName: string;
  serviceAccountEmail: string;
  privateKey: KeyObject;
}

const accessSchema = z.object({ access_token: z.string() });

const buyerSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const purchaseSchema = z
  .object({
    subscriptionState: z.string(),
    acknowledgementState: z.string().optional(),
    externalAccountIdentifiers: buyerSchema,
    linkedPurchaseToken: z.string().optional(),
    /** Set when a lapsed subscription is bought again in the Play Store itself. */
    outOfAppPurchaseContext: z
      .object({
        expiredExternalAccountIdentifiers: buyerSchema,
        expiredPurchaseToken: z.string().optional(),
      })
      .default({}),
    lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  })
  .nullable();

async function fetchAccessToken(credentials: PlayCredentials, tokenUrl: string): Promise<string> {
  const scope = 'https://www.googleapis.com/auth/androidpublisher';
  const assertion = jwt.sign({ scope }, credentials.privateKey, {
    algorithm: 'RS256',
    issuer: credentials.serviceAccountEmail,
    audience: tokenUrl,
    expiresIn: '5 minutes',
  });
  const body = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  return accessSchema.parse(await askStore(tokenUrl, { method: 'POST', body })).access_token;
}

/** Asks the Google Play Developer API's `purchases.subscriptionsv2`. */
export function playStore(credentials: PlayCredentials, hosts = HOSTS): PurchaseVerifier {
  const purchases = `${hosts.api}/androidpublisher/v3/applications/${credentials.packageName}/purchases`;

  return {
    // The token becomes a segment of a path, so it may be nothing that a path gives meaning to.
    referenceIn: (purchaseToken) =>
      /^[\w-][\w.-]{0,1999}$/.test(purchaseToken)
        ? Promise.resolve(purchaseToken)
        : Promise.reject(new NotFromStore('This is not a purchase token.')),

    referenceInNotification: playNotifications(credentials, `${hosts.keys}/oauth2/v3/certs`),

    async lookUp(reference) {
      const accessToken = await fetchAccessToken(credentials, `${hosts.oauth}/token`);
      const headers = { Authorization: `Bearer ${accessToken}` };
      const reply = await askStore(`${purchases}/subscriptionsv2/tokens/${reference}`, {
        headers,
        isAbsent,
      });
      const purchase = purchaseSchema.parse(reply);
      const pro = purchase?.lineItems.find(({ productId }) => productId === PRO_PRODUCT_ID);
      if (!purchase || !pro) return null;

      const acknowledge = async () => {
        const url = `${purchases}/subscriptions/${PRO_PRODUCT_ID}/tokens/${reference}:acknowledge`;
        await askStore(url, { method: 'POST', headers });
      };
      const inGoodStanding = GOOD_STATES.includes(purchase.subscriptionState);
      const unacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      const { expiredExternalAccountIdentifiers, expiredPurchaseToken } =
        purchase.outOfAppPurchaseContext;
      const buyer = purchase.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
      return {
        reference,
        buyerId: buyer?.obfuscatedExternalAccountId ?? null,
        inGoodStanding,
        expiresAt: pro.expiryTime?.getTime() ?? 0,
        dormant: DORMANT_STATES.includes(purchase.subscriptionState),
        replaces: purchase.linkedPurchaseToken ?? expiredPurchaseToken,
        acknowledge: inGoodStanding && unacknowledged ? acknowledge : undefined,
      };
    },
  };
}
