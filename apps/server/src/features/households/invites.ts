import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '@pfs/core/api/account-fields';
import { INVITE_LIFE_HOURS } from '@pfs/core/api/households';
import { DAY_MS, HOUR_MS } from '@pfs/core/values/days';
import type { Db } from '../../db/database';
import { isUniqueViolation } from '../../db/failures';
import type { Member } from '../../http/access';
import type { Context } from '../../http/context';
import { refund, spend, type RateLimit } from '../../http/rate-limit';
import { Refused } from '../../http/refusal';
import { changeHousehold, updateHousehold } from './households';

const MISSES_PER_USER: RateLimit = {
  name: 'invite-misses-per-user',
  uses: 10,
  perMs: DAY_MS,
  message: 'Too many wrong invite codes.',
};
const MISSES_PER_NETWORK = { ...MISSES_PER_USER, name: 'invite-misses-per-network', uses: 50 };

export const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };

/** One text for unknown, replaced and expired codes, so that a guess reveals nothing. */
export const deadInvite = () =>
  new Refused('not-found', 'That invite code is wrong or has expired. Ask for a new one.');

function newInviteCode(): string {
  const randomSymbol = () => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, randomSymbol).join('');
}

export async function renewInvite(db: Db, member: Member, now: number): Promise<void> {
  const invite = {
    inviteCode: newInviteCode(),
    inviteExpiresAt: now + INVITE_LIFE_HOURS * HOUR_MS,
  };
  try {
    await changeHousehold(db, member, (transaction) =>
      updateHousehold(transaction, member.householdId, invite),
    );
  } catch (error) {
    // Another household holds that code.
    if (!isUniqueViolation(error)) throw error;
    await renewInvite(db, member, now);
  }
}

export function endInvite(db: Db, member: Pick<Member, 'userId' | 'householdId'>): Promise<void> {
  return changeHousehold(db, member, (transaction) =>
    updateHousehold(transaction, member.householdId, NO_INVITE),
  );
}

export async function findInvitingHousehold(
  context: Context,
  { code, userId, network }: { code: string; userId: string; network: string },
): Promise<string> {
  await spend(context, MISSES_PER_USER, userId);
  await spend(context, MISSES_PER_NETWORK, network);
  const { id } = await context.db
    .selectFrom('households')
    .select('id')
    .where('inviteCode', '=', code)
    .where('inviteExpiresAt', '>', context.clock.now())
    .executeTakeFirstOrThrow(deadInvite);
  await refund(context, MISSES_PER_USER, userId);
  await refund(context, MISSES_PER_NETWORK, network);
  return id;
}
