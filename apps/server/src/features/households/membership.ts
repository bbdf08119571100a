import type { Roster } from '@pfs/core/api/account';
import { MAX_MEMBERS } from '@pfs/core/api/households';
import type { Db } from '../../db/database';
import type { Member } from '../../http/access';
import { Refused } from '../../http/refusal';
import { lockUser, updateUser } from '../account/users';
import { recordRevocation } from '../revocations/record';
import { checkShown, readRoster } from './confirmations';
import { keepDeletesFor } from './earlier-deletes';
import {
  changeHousehold,
  householdIdOf,
  lockHouseholds,
  membersOf,
  updateHousehold,
} from './households';
import { deadInvite, NO_INVITE } from './invites';

interface Newcomer {
  userId: string;
  displayName?: string;
}

interface Guest extends Newcomer {
  householdId: string;
  code: string;
  shown?: Roster;
}

export function foundHousehold(
  db: Db,
  { userId, displayName, name }: Newcomer & { name: string },
  now: number,
): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await updateUser(transaction, userId, { displayName, removedFrom: null });
    // A request repeated after a lost reply finds the household that it made.
    const existingId = await householdIdOf(transaction, userId);
    if (existingId) return existingId;

    const { householdId } = await transaction
      .insertInto('households')
      .values({ name, ownerId: userId })
      .returning('id as householdId')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('memberships')
      .values({ userId, householdId, joinedAt: now })
      .execute();
    return householdId;
  });
}

export function acceptInvite(
  db: Db,
  { userId, displayName, householdId, code, shown }: Guest,
  now: number,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const formerId = await householdIdOf(transaction, userId);
    const locked = await lockHouseholds(transaction, [householdId, formerId ?? householdId]);
    if (locked.find(({ id }) => id === householdId)?.inviteCode !== code) throw deadInvite();

    await updateUser(transaction, userId, { displayName, backupOn: true, removedFrom: null });
    if (formerId === householdId) return;

    if ((await membersOf(transaction, householdId)).length >= MAX_MEMBERS) {
      throw new Refused('conflict', `That household is full: it has ${MAX_MEMBERS} members.`);
    }
    await leaveAnyHousehold(transaction, userId, shown);
    await transaction
      .insertInto('memberships')
      .values({ userId, householdId, joinedAt: now })
      .execute();
  });
}

async function endMembership(transaction: Db, householdId: string, userId: string) {
  if ((await householdIdOf(transaction, userId)) !== householdId) return false;
  await recordRevocation(transaction, 'membership', userId);
  await keepDeletesFor(transaction, userId, householdId);
  await transaction.deleteFrom('memberships').where('userId', '=', userId).execute();
  return true;
}

export async function leaveAnyHousehold(
  transaction: Db,
  userId: string,
  shown?: Roster,
): Promise<void> {
  await lockUser(transaction, userId);
  const householdId = await householdIdOf(transaction, userId);
  const [household] = householdId ? await lockHouseholds(transaction, [householdId]) : [];
  await checkShown(shown, () => readRoster(transaction, userId));
  if (!householdId) return;

  await endMembership(transaction, householdId, userId);
  if (household?.ownerId !== userId) return;

  const [heir] = await membersOf(transaction, householdId);
  if (heir) await updateHousehold(transaction, householdId, { ownerId: heir.id });
  else await transaction.deleteFrom('households').where('id', '=', householdId).execute();
}

export async function expelMember(db: Db, caller: Member, userId: string): Promise<void> {
  await changeHousehold(db, caller, async (transaction, role) => {
    if (role !== 'owner') {
      throw new Refused('forbidden', 'Only the household’s owner can remove a member.');
    }
    if (userId === caller.userId) {
      throw new Refused('conflict', 'To remove yourself, leave the household.');
    }
    if (!(await endMembership(transaction, caller.householdId, userId))) {
      throw new Refused('not-found', 'That person is not in your household.');
    }
    // The removed member knows the code.
    await updateHousehold(transaction, caller.householdId, NO_INVITE);
  });
  // After the commit, since a user's lock is never taken under a household's.
  const name = db.selectFrom('households').select('name').where('id', '=', caller.householdId);
  await db.updateTable('users').set({ removedFrom: name }).where('id', '=', userId).execute();
}
