import type { Store } from '@pfs/core/api/billing';
import { DAY_MS, MINUTE_MS } from '@pfs/core/values/days';
import { idSchema } from '@pfs/core/values/schemas';
import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import { Refused } from '../../http/refusal';
import type { PurchaseVerifier, Subscription } from '../../ports/purchase-verifier';

/** A renewal that is heard of before the expiry leaves no gap in Pro. */
const EARLY_CHECK_MS = 10 * MINUTE_MS;
/** How long the stores keep retrying a failed payment. */
const BILLING_RETRY_MS = 60 * DAY_MS;
const STORE_RETRY_MS = 5 * MINUTE_MS;

/** Daily, just before the expiry and at it; then at doubling intervals of up to a day. */
function nextCheckAt(expiresAt: number, now: number): number | null {
  if (now < expiresAt - EARLY_CHECK_MS) return Math.min(now + DAY_MS, expiresAt - EARLY_CHECK_MS);
  if (now < expiresAt) return expiresAt;
  const lapsedMs = now - expiresAt;
  return lapsedMs > BILLING_RETRY_MS ? null : now + Math.min(lapsedMs + MINUTE_MS, DAY_MS);
}

function storeUnavailable(cause?: unknown): Refused {
  const message = 'We couldn’t check that with the store. Tap Restore in a moment.';
  return new Refused('unavailable', message, { cause });
}

function verifierOf(context: Context, store: Store): PurchaseVerifier {
  const verifier = context.purchaseVerifiers[store];
  if (!verifier) throw new Refused('unavailable', 'This server isn’t set up for subscriptions.');
  return verifier;
}

async function existingUserId(db: Db, id: string | null): Promise<string | undefined> {
  if (!idSchema.safeParse(id).success) return undefined;
  const user = await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst();
  return user?.id;
}

/**
 * Gives the user who now holds the subscription. That is the buyer whom the store names, or, if
 * there is no such account, whoever claimed it first.
 */
async function saveSubscription(
  { db, clock, log }: Context,
  { store, claimantId }: { store: Store; claimantId: string },
  subscription: Subscription,
): Promise<string> {
  const { reference, inGoodStanding, acknowledge } = subscription;
  const now = clock.now();
  const expiresAt = inGoodStanding ? subscription.expiresAt : Math.min(subscription.expiresAt, now);
  const standing = { expiresAt, nextCheckAt: nextCheckAt(expiresAt, now) };
  const buyerId = await existingUserId(db, subscription.buyerId);

  const { userId } = await db
    .insertInto('entitlements')
    .values({ source: store, reference, userId: buyerId ?? claimantId, ...standing })
    .onConflict((conflict) =>
      conflict.columns(['source', 'reference']).doUpdateSet({ userId: buyerId, ...standing }),
    )
    .returning('userId')
    .executeTakeFirstOrThrow();

  // Tomorrow's check tries again, well inside the three days that Google allows.
  await acknowledge?.().catch((error: unknown) =>
    log.warn({ err: error }, 'acknowledgement failed'),
  );
  return userId;
}

export async function claimPurchase(
  context: Context,
  userId: string,
  { store, purchaseToken }: { store: Store; purchaseToken: string },
): Promise<void> {
  const verifier = verifierOf(context, store);
  const reference = verifier.referenceIn(purchaseToken);
  const subscription =
    reference !== null &&
    (await verifier.lookUp(reference).catch((cause) => Promise.reject(storeUnavailable(cause))));
  if (!subscription) throw new Refused('not-found', 'The store has no record of that purchase.');

  const holderId = await saveSubscription(context, { store, claimantId: userId }, subscription);
  if (holderId !== userId) {
    throw new Refused('conflict', 'That subscription belongs to another account. Sign in with it.');
  }
  if (!subscription.inGoodStanding || subscription.expiresAt <= context.clock.now()) {
    throw new Refused('not-found', 'The store says that this subscription isn’t active.');
  }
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
    .returning(['source as store', 'reference', 'userId as claimantId', 'expiresAt'])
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
