import type { Store } from '@pfs/core/api/billing';
import { MINUTE_MS } from '@pfs/core/values/days';
import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import {
  NotFromStore,
  type PurchaseVerifier,
  type StoreNotification,
  type Subscription,
} from '../../ports/purchase-verifier';
import { saveSubscription } from './save-subscription';

const STORE_RETRY_MS = 5 * MINUTE_MS;

function verifierOf(context: Context, store: Store): PurchaseVerifier {
  const verifier = context.purchaseVerifiers[store];
  if (!verifier) throw new Refused('unavailable', 'This server isn’t set up for subscriptions.');
  return verifier;
}

/** A token or a notification only names a subscription. What it is worth is asked of the store. */
async function lookUp(
  context: Context,
  store: Store,
  referenceOf: (verifier: PurchaseVerifier) => Promise<string | null>,
): Promise<Subscription | null> {
  const verifier = verifierOf(context, store);
  try {
    const reference = await referenceOf(verifier);
    return reference === null ? null : await verifier.lookUp(reference);
  } catch (cause) {
    if (cause instanceof NotFromStore) {
      context.log.warn({ store, err: cause }, 'not from the store');
      throw new Refused('forbidden', 'That purchase doesn’t come from the store.');
    }
    const message = 'We couldn’t check that with the store. Tap Restore in a moment.';
    throw new Refused('unavailable', message, { cause });
  }
}

export async function claimPurchase(
  context: Context,
  userId: string,
  { store, purchaseToken }: { store: Store; purchaseToken: string },
): Promise<void> {
  const subscription = await lookUp(context, store, (verifier) =>
    verifier.referenceIn(purchaseToken),
  );
  if (!subscription) throw new Refused('not-found', 'The store has no record of that purchase.');

  const held = await saveSubscription(context, { store, claimantId: userId }, subscription);
  if (held?.userId !== userId) {
    throw new Refused('conflict', 'That subscription belongs to another account. Sign in with it.');
  }
  if (held.expiresAt <= context.clock.now()) {
    throw new Refused('not-found', 'The store says that this subscription isn’t active.');
  }
}

/** A refusal makes the store send it again. */
export async function takeNotification(
  context: Context,
  store: Store,
  notification: StoreNotification,
): Promise<void> {
  const subscription = await lookUp(context, store, (verifier) =>
    verifier.referenceInNotification(notification),
  );
  if (subscription) await saveSubscription(context, { store }, subscription);
  context.log.info({ store, aboutPro: subscription !== null }, 'store notification taken');
}

/** Putting its check off is what keeps other servers away from it, and what retries a failure. */
function takeDueSubscription(db: Db, now: number) {
  const due = db
    .selectFrom('entitlements')
    .select(['source', 'reference'])
    .where('nextCheckAt', '<=', now)
    .orderBy('nextCheckAt')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .$asTuple('source', 'reference');
  return db
    .updateTable('entitlements')
    .set({ nextCheckAt: now + STORE_RETRY_MS })
    .where((where) => where(where.refTuple('source', 'reference'), '=', due))
    .returning(['source as store', 'reference', 'expiresAt'])
    .$narrowType<{ store: Store }>()
    .executeTakeFirst();
}

export async function recheckSubscriptions(context: Context, stopped?: AbortSignal): Promise<void> {
  while (!stopped?.aborted) {
    const due = await takeDueSubscription(context.db, context.clock.now());
    if (!due) return;
    const { store, reference, expiresAt } = due;
    try {
      // One that the store has forgotten runs to the expiry that it last gave.
      const unchanged = { reference, expiresAt, buyerId: null, inGoodStanding: true };
      const current = await verifierOf(context, store).lookUp(reference);
      await saveSubscription(context, due, current ?? unchanged);
    } catch (error) {
      context.log.warn({ store, err: error }, 'subscription check failed');
    }
  }
}
