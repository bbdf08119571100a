import type { Access } from '@pfs/core/api/route';
import type pg from 'pg';
import { Refused } from './refusal';

export interface Caller {
  sessionId: string;
  userId: string;
  householdId: string | null;
  /** By their own Pro or their household owner's. */
  entitled: boolean;
}

export interface Member extends Caller {
  householdId: string;
}

export interface CallerByAccess {
  public: null;
  user: Caller;
  member: Member;
  pro: Member;
}

export type SignedInAccess = Exclude<Access, 'public'>;

/** A session with its membership and entitlement, from the `callers` view. */
export interface CallerRow {
  sessionId: string;
  sessionExpiresAt: number;
  userId: string;
  householdId: string | null;
  proUntil: number | null;
}

export const CALLER_COLUMNS = `
  callers.session_id as "sessionId",
  callers.session_expires_at as "sessionExpiresAt",
  callers.user_id as "userId",
  callers.household_id as "householdId",
  callers.pro_until as "proUntil"`;

const READ_CALLER = `select ${CALLER_COLUMNS} from callers where session_id = $1`;

export async function readCallerRow(
  connection: pg.Pool | pg.PoolClient,
  sessionId: string,
): Promise<CallerRow | undefined> {
  const query = { name: 'read-caller', text: READ_CALLER, values: [sessionId] };
  return (await connection.query<CallerRow>(query)).rows[0];
}

export const signedOut = () => new Refused('signed-out', 'You are signed out. Sign in again.');
export const notAMember = () => new Refused('not-a-member', 'You are not in a household.');

/** Never inferred from a missing user, or restoring an old backup would erase people's phones. */
export async function whySessionEnded(pool: pg.Pool, sessionId: string): Promise<Refused> {
  const { rowCount } = await pool.query('select from erased_sessions where id = $1', [sessionId]);
  return rowCount ? new Refused('account-deleted', 'This account has been deleted.') : signedOut();
}

export function admit<Level extends SignedInAccess>(
  row: CallerRow | undefined,
  access: Level,
  now: number,
): CallerByAccess[Level];
export function admit(row: CallerRow | undefined, access: SignedInAccess, now: number): Caller {
  if (!row || row.sessionExpiresAt <= now) throw signedOut();
  const { sessionId, userId, householdId, proUntil } = row;
  const entitled = proUntil !== null && proUntil > now;

  if (access !== 'user' && householdId === null) throw notAMember();
  if (access === 'pro' && !entitled) throw new Refused('pro-needed', 'Pro is needed for this.');
  return { sessionId, userId, householdId, entitled };
}
