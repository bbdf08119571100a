import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import { NotFromStore, type StoreNotification } from '../../ports/purchase-verifier';

const pushSchema = z.object({ message: z.object({ data: z.string() }) });

const purchaseSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseSchema,
  voidedPurchaseNotification: purchaseSchema,
});

/** Gives the purchase token in a real-time developer notification, which Pub/Sub pushes and signs. */
export function playNotifications(
  { packageName, serviceAccountEmail }: { packageName: string; serviceAccountEmail: string },
  keysUrl: string,
) {
  const googleKeys = createRemoteJWKSet(new URL(keysUrl));

  async function checkSender(authorization = ''): Promise<void> {
    const { payload } = await jwtVerify(authorization.replace(/^Bearer /i, ''), googleKeys, {
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: packageName,
    }).catch((cause: unknown) => {
      throw new NotFromStore('Google did not sign this.', { cause });
    });
    if (payload.email !== serviceAccountEmail || payload.email_verified !== true)
      throw new NotFromStore('Another account sent this.');
  }

  return async ({ body, authorization }: StoreNotification): Promise<string | null> => {
    await checkSender(authorization);
    const { data } = pushSchema.parse(body).message;
    const sent = notificationSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
    const about = sent.subscriptionNotification ?? sent.voidedPurchaseNotification;
    return about && sent.packageName === packageName ? about.purchaseToken : null;
  };
}
