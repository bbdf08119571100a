import type { KeyObject } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@pfs/core/api/billing';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { PurchaseVerifier, Subscription } from '../../ports/purchase-verifier';
import { APPLE_ROOT, appleSignatures, payloadOf } from './apple-signatures';
import { askStore, StoreError } from './store-request';

const APPLE = {
  root: APPLE_ROOT,
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};
const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;

/** The id is invalid, or it or its account is not found. Not the codes that Apple calls retryable. */
const NO_SUCH_PURCHASE: unknown[] = [4000006, 4000008, 4040001, 4040005, 4040010];

interface AppStoreCredentials {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

const referenceSchema = z.string().regex(/^\d{1,30}$/);

const notificationSchema = z.object({ signedPayload: z.string().catch('') });

/** The server API's replies come from Apple itself, over TLS, so their signatures add nothing. */
const transactionSchema = z.preprocess(
  payloadOf,
  z.object({
    originalTransactionId: referenceSchema,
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
export function appStore(credentials: AppStoreCredentials, apple = APPLE): PurchaseVerifier {
  const { bundleId, issuerId, keyId, privateKey } = credentials;
  const verified = appleSignatures(apple.root, bundleId);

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
      isAbsent: ({ code }) => NO_SUCH_PURCHASE.includes(code),
    });
    const subscriptions = (statusesSchema.parse(reply)?.data ?? [])
      .flatMap((group) => group.lastTransactions)
      .filter((latest) => latest.signedTransactionInfo.productId === PRO_PRODUCT_ID)
      .map(toSubscription);
    return subscriptions.find((subscription) => subscription.reference === reference) ?? null;
  }

  async function referenceIn(signed: string): Promise<string> {
    const transaction = await verified(signed, (verifier) =>
      verifier.verifyAndDecodeTransaction(signed),
    );
    return referenceSchema.parse(transaction.originalTransactionId);
  }

  return {
    referenceIn,

    async referenceInNotification({ body }) {
      const { signedPayload } = notificationSchema.parse(body);
      const { data } = await verified(signedPayload, (verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      return data?.signedTransactionInfo ? referenceIn(data.signedTransactionInfo) : null;
    },

    // App Review and TestFlight buy in the sandbox.
    lookUp: (reference) =>
      lookUpAt(apple.production, reference).then(
        (subscription) => subscription ?? lookUpAt(apple.sandbox, reference),
        async (error: unknown) => {
          // Production doesn't know the app until its first release.
          const unreleased = error instanceof StoreError && [401, 404].includes(error.status ?? 0);
          const tested = unreleased && (await lookUpAt(apple.sandbox, reference));
          if (!tested) throw error;
          return tested;
        },
      ),
  };
}
