import type { Store } from '@pfs/core/api/billing';
import { DAY_MS, MINUTE_MS } from '@pfs/core/values/days';
import { idSchema } from '@pfs/core/values/schemas';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import type { Subscription } from '../../ports/purchase-verifier';

/** A renewal that is heard of before the expiry leaves no gap in Pro. */
const EARLY_CHECK_MS = 10 * MINUTE_MS;
/** How long the stores keep retrying a failed payment. */
const BILLING_RETRY_MS = 60 * DAY_MS;

/** Daily, just before the expiry and at it; then at doubling intervals of up to a day. */
function nextCheckAt(expiresAt: number, now: number, dormant = false): number | null {
  if (now < expiresAt - EARLY_CHECK_MS) return Math.min(now + DAY_MS, expiresAt - EARLY_CHECK_MS);
  if (now < expiresAt) return expiresAt;
  const lapsedMs = now - expiresAt;
  return lapsedMs > BILLING_RETRY_MS && !dormant
    ? null
    : now + Math.min(lapsedMs + MINUTE_MS, DAY_MS);
}

async function existingUserId(db: Db, id: string | null): Promise<string | undefined> {
  if (!idSchema.safeParse(id).success) return undefined;
  const user = await db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst();
  return user?.id;
}

async function findHeld(db: Db, store: Store, reference: string | undefined) {
  if (reference === undefined) return undefined;
  return db
    .selectFrom('entitlements')
    .select(['userId', 'expiresAt'])
    .where('source', '=', store)
    .where('reference', '=', reference)
    .executeTakeFirst();
}

/** Play can go on calling a replaced subscription active, so the row must remember that it is over. */
async function endReplaced(
  db: Db,
  row: { source: Store; reference: string; userId: string },
  now: number,
): Promise<void> {
  const over = { replaced: true, nextCheckAt: null };
  await db
    .insertInto('entitlements')
    .values({ ...row, ...over, expiresAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['source', 'reference'])
        .doUpdateSet({ ...over, expiresAt: sql`least(entitlements.expires_at, ${now})` }),
    )
    .execute();
}

/**
 * Gives who holds the subscription, and until when. That is the buyer whom the store names; failing
 * that, whoever holds it or the one that it replaces; failing that, the claimant, if there is one.
 */
export async function saveSubscription(
  { db, clock, log }: Context,
  { store, claimantId }: { store: Store; claimantId?: string },
  subscription: Subscription,
): Promise<{ userId: string; expiresAt: number } | undefined> {
  const { reference, inGoodStanding, dormant, replaces, acknowledge } = subscription;
  const now = clock.now();
  const expiresAt = inGoodStanding ? subscription.expiresAt : Math.min(subscription.expiresAt, now);
  const standing = { expiresAt, nextCheckAt: nextCheckAt(expiresAt, now, dormant) };
  const buyerId = await existingUserId(db, subscription.buyerId);
  const held = await findHeld(db, store, reference);
  const userId = buyerId ?? (held ?? (await findHeld(db, store, replaces)))?.userId ?? claimantId;
  if (!userId) return undefined;

  const saved = await db
    .insertInto('entitlements')
    .values({ source: store, reference, userId, ...standing })
    .onConflict((conflict) =>
      conflict
        .columns(['source', 'reference'])
        .doUpdateSet({ userId: buyerId, ...standing })
        .where('entitlements.replaced', '=', false),
    )
    .returning(['userId', 'expiresAt'])
    .executeTakeFirst();
  if (replaces && inGoodStanding)
    await endReplaced(db, { source: store, reference: replaces, userId }, now);

  // Tomorrow's check tries again, well inside the three days that Google allows.
  await acknowledge?.().catch((error: unknown) =>
    log.warn({ err: error }, 'acknowledgement failed'),
  );
  return saved ?? held;
}
