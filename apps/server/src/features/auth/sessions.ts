import type { SignedIn } from '@pfs/core/api/auth';
import { DAY_MS } from '@pfs/core/values/days';
import { idSchema } from '@pfs/core/values/schemas';
import jwt from 'jsonwebtoken';
import type { Db } from '../../db/database';
import type { Caller } from '../../http/access';
import type { Context } from '../../http/context';
import { signSessionToken } from '../../http/session-token';
import { readProfile } from '../account/profile';
import { lockUser } from '../account/users';
import { householdIdOf, lockHouseholds } from '../households/households';
import { recordRevocation } from '../revocations/record';

const SESSION_LIFE_MS = 180 * DAY_MS;

interface Session {
  id: string;
  userId: string;
  expiresAt: number;
}

async function issueToken(context: Context, { id, userId, expiresAt }: Session): Promise<SignedIn> {
  const profile = await readProfile(context, userId);
  const claims = { sid: id, uid: userId, entitled: profile.entitlement.active };
  return { token: signSessionToken(context.keys, claims, expiresAt), profile };
}

export async function startSession(context: Context, userId: string): Promise<SignedIn> {
  const session = await context.db
    .insertInto('sessions')
    .values({ userId, expiresAt: context.clock.now() + SESSION_LIFE_MS })
    .returningAll()
    .executeTakeFirstOrThrow();
  return issueToken(context, session);
}

export async function extendSession(context: Context, caller: Caller): Promise<SignedIn> {
  const { sessionId: id, userId } = caller;
  const expiresAt = context.clock.now() + SESSION_LIFE_MS;
  await context.db.updateTable('sessions').set({ expiresAt }).where('id', '=', id).execute();
  return issueToken(context, { id, userId, expiresAt });
}

export function endSession(db: Db, sessionId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const session = await transaction
      .selectFrom('sessions')
      .select('userId')
      .where('id', '=', sessionId)
      .executeTakeFirst();
    if (!session) return;
    await lockUser(transaction, session.userId);
    const householdId = await householdIdOf(transaction, session.userId);
    if (householdId) await lockHouseholds(transaction, [householdId]);
    await recordRevocation(transaction, 'session', sessionId);
    await transaction.deleteFrom('sessions').where('id', '=', sessionId).execute();
  });
}

export async function markSessionsErased(transaction: Db, userId: string): Promise<void> {
  const columns = ['id', 'expiresAt'] as const;
  const sessions = transaction.selectFrom('sessions').select(columns).where('userId', '=', userId);
  await transaction.insertInto('erasedSessions').columns(columns).expression(sessions).execute();
}

/** Proves nothing but that the sender knows the session's id, which only its token holds. */
export function sessionIdClaimedBy(token: string): string | null {
  try {
    return idSchema.parse(jwt.decode(token, { json: true })?.sid);
  } catch {
    return null;
  }
}
