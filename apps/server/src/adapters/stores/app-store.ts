import type { KeyObject } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@pfs/core/api/billing';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { PurchaseVerifier, Subscription } from '../../ports/purchase-verifier';
import { askStore, isUnauthorised } from './store-request';

const HOSTS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};
const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;

interface AppStoreCredentials {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** Signatures go unchecked: what we act on comes from Apple itself, over TLS. */
function payloadOf(signed: unknown): unknown {
  try {
    return jwt.decode(String(signed), { json: true });
  } catch {
    return null;
  }
}

const transactionSchema = z.preprocess(
  payloadOf,
  z.object({
    originalTransactionId: z.string().regex(/^\d{1,30}$/),
    productId: z.string(),
    expiresDate: z.number(),
    appAccountToken: z.string().optional(),
  }),
);

const statusSchema = z.object({
  status: z.number(),
  signedTransactionInfo: transactionSchema,
  signedRenewalInfo: z.preprocess(
    payloadOf,
    z.object({ gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusesSchema = z
  .object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) })
  .nullable();

function toSubscription(latest: z.infer<typeof statusSchema>): Subscription {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = latest;
  const graceEnd = status === IN_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : undefined;
  return {
    reference: transaction.originalTransactionId,
    buyerId: transaction.appAccountToken ?? null,
    inGoodStanding: status === ACTIVE || status === IN_GRACE_PERIOD,
    expiresAt: graceEnd ?? transaction.expiresDate,
  };
}

/** Asks the App Store Server API's "Get All Subscription Statuses". */
export function appStore(credentials: AppStoreCredentials, hosts = HOSTS): PurchaseVerifier {
  const { bundleId, issuerId, keyId, privateKey } = credentials;

  async function lookUpAt(host: string, reference: string): Promise<Subscription | null> {
    const token = jwt.sign({ bid: bundleId }, privateKey, {
      algorithm: 'ES256',
      keyid: keyId,
      issuer: issuerId,
      audience: 'appstoreconnect-v1',
      expiresIn: '5 minutes',
    });
    const reply = await askStore(`${host}/inApps/v1/subscriptions/${reference}`, {
      headers: { Authorization: `Bearer ${token}` },
      absent: [400, 404],
    });
    const subscriptions = (statusesSchema.parse(reply)?.data ?? [])
      .flatMap((group) => group.lastTransactions)
      .filter((latest) => latest.signedTransactionInfo.productId === PRO_PRODUCT_ID)
      .map(toSubscription);
    return subscriptions.find((subscription) => subscription.reference === reference) ?? null;
  }

  return {
    referenceIn: (purchaseToken) =>
      transactionSchema.safeParse(purchaseToken).data?.originalTransactionId ?? null,

    // App Review and TestFlight buy in the sandbox.
    lookUp: (reference) =>
      lookUpAt(hosts.production, reference).then(
        (subscription) => subscription ?? lookUpAt(hosts.sandbox, reference),
        async (error: unknown) => {
          // Production answers 401 until the app's first release.
          const tested = isUnauthorised(error) && (await lookUpAt(hosts.sandbox, reference));
          if (!tested) throw error;
          return tested;
        },
      ),
  };
}
