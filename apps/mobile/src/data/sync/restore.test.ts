import { getProfile } from '@pfs/core/api/account';
import { signOut } from '@pfs/core/api/auth';
import {
  createInvite,
  joinHousehold,
  leaveHousehold,
  removeMember,
} from '@pfs/core/api/households';
import { handInReceipts } from '@pfs/core/api/sync';
import { replayJournals } from '@pfs/server/features/revocations/journal';
import { deleteAccountOf } from '@pfs/server/test/emailed-code';
import { backUpTables } from '@pfs/server/test/table-backup';
import { ok } from '@pfs/server/test/test-server';
import { describe, expect, it, vi } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add } from '../../../test/edit-records';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { NETWORKS, openDevice, syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();
const [journal] = server.context.journals;

async function accessOf({ api }) {
  const result = await api.call(getProfile, {});
  if (!result.ok) return result.code;
  return result.value.household ? 'member' : 'no household';
}

function storedIn({ householdId }, type) {
  return server.db
    .selectFrom('records')
    .select('authorId')
    .where((where) => where.and({ householdId, type }))
    .where('cells', 'is not', null)
    .execute();
}

async function inviteCodeOf({ api }) {
  return (await ok(api.call(createInvite, {}))).household.invite.code;
}

it('keeps the meals of a member who signed up after the backup', async () => {
  const { owner, first, petId } = await sharedHousehold(server);
  const restoreOlder = await backUpTables(server);
  const newcomer = await server.signUpMember(owner);
  const phone = await openDevice(server, newcomer);
  await syncInTurn(phone);
  await add(phone, 'meal', sampleMeal(petId));
  await syncInTurn(phone, first);
  const restoreNewer = await backUpTables(server);

  await restoreOlder();
  await syncInTurn(first);
  expect(await storedIn(owner, 'meal')).toEqual([{ authorId: null }]);
  await restoreNewer();
  await syncInTurn(first);
  expect(await first.records.list('meal')).toMatchObject([{ authorId: newcomer.id }]);
});

describe.each([
  ['by the journal', false],
  ['by a device’s receipts, with the journal lost', true],
])('a restore is put right %s', (_how, losingJournals) => {
  it.each([
    [
      'was removed',
      'no household',
      (member, owner) => ok(owner.api.call(removeMember, { userId: member.id })),
    ],
    ['left', 'no household', (member) => ok(member.api.call(leaveHousehold, {}))],
    ['signed out', 'signed-out', (member) => ok(member.api.call(signOut, {}))],
    ['deleted their account', 'account-deleted', (member) => deleteAccountOf(server, member)],
  ])('for a member who %s', async (_event, access, end) => {
    const { owner, member, first } = await sharedHousehold(server);
    const restore = await backUpTables(server);
    await end(member, owner);
    await syncInTurn(first);

    await restore({ losingJournals });
    if (losingJournals) await syncInTurn(first);
    expect([await accessOf(member), await accessOf(owner)]).toEqual([access, 'member']);
    await restore();
    expect(await accessOf(member)).toBe(access);
  });

  it('for an invite code that was replaced', async () => {
    const { owner, first } = await sharedHousehold(server);
    const code = await inviteCodeOf(owner);
    const restore = await backUpTables(server);
    await inviteCodeOf(owner);
    await syncInTurn(first);

    await restore({ losingJournals });
    if (losingJournals) await syncInTurn(first);
    const stranger = await server.signUp();
    expect(await stranger.api.call(joinHousehold, { code })).toMatchObject({ code: 'not-found' });
  });
});

it('holds an upload until the server has taken the receipts', async () => {
  const { owner, member, first, petId } = await sharedHousehold(server);
  const restore = await backUpTables(server);
  await ok(owner.api.call(removeMember, { userId: member.id }));
  await add(first, 'meal', sampleMeal(petId));
  await syncInTurn(first);

  await restore({ losingJournals: true });
  first.conditions.network = (send, { url }) =>
    url.endsWith(handInReceipts.path) ? NETWORKS.down() : send();
  await expect(syncInTurn(first)).rejects.toThrow('reach the server');
  expect(await storedIn(owner, 'meal')).toEqual([]);
});

it('takes no receipt that it didn’t sign', async () => {
  const [user, other] = [await server.signUpOwner(), await server.signUp()];
  const { rows } = await server.context.pool.query(
    'select fingerprint(uuid_send(id)) from sessions where user_id = $1',
    [user.id],
  );
  const entry = `session.${rows[0].fingerprint}`;
  await ok(other.api.call(handInReceipts, { receipts: [entry, `${entry}:`, `${entry}:wrong`] }));
  expect(await accessOf(user)).toBe('member');

  await journal.add(entry);
  await replayJournals(server.context);
  expect(await accessOf(user)).toBe('signed-out');
});

it('leaves a member alone who was removed and had come back before the backup', async () => {
  const { owner, member } = await sharedHousehold(server);
  await ok(owner.api.call(removeMember, { userId: member.id }));
  await ok(member.api.call(joinHousehold, { code: await inviteCodeOf(owner) }));
  await server.db.deleteFrom('revocations').execute();

  await replayJournals(server.context);
  expect(await accessOf(member)).toBe('member');
});

it('signs out while the journal is away, and writes that down once it is back', async () => {
  const user = await server.signUp();
  const restore = await backUpTables(server);
  vi.spyOn(journal, 'add').mockRejectedValueOnce(new Error('EROFS'));
  await ok(user.api.call(signOut, {}));

  await replayJournals(server.context);
  await restore();
  expect(await accessOf(user)).toBe('signed-out');
});

it('lets no device that missed it bring back a deleted account’s meals', async () => {
  const { owner, first, petId } = await sharedHousehold(server);
  const restore = await backUpTables(server);
  const newcomer = await server.signUpMember(owner);
  const phone = await openDevice(server, newcomer);
  await syncInTurn(phone);
  await add(phone, 'meal', sampleMeal(petId));
  await syncInTurn(phone, first);
  await deleteAccountOf(server, newcomer);

  await restore();
  await syncInTurn(first);
  expect([await storedIn(owner, 'meal'), await first.records.list('meal')]).toEqual([[], []]);
});

it('lets neither the backup nor a device that missed it bring back a deleted cloud copy', async () => {
  const owner = await server.signUpOwner();
  const [phone, tablet] = [await openDevice(server, owner), await openDevice(server, owner)];
  await add(phone, 'pet', samplePet());
  await syncInTurn(phone);
  const restore = await backUpTables(server);
  await ok(phone.sync.deleteCloudCopy());
  await phone.sync.setBackup(true);
  await syncInTurn(phone, tablet);
  await ok(phone.sync.deleteCloudCopy());

  await restore();
  await syncInTurn(tablet);
  expect(await storedIn(owner, 'pet')).toEqual([]);
  expect(await tablet.records.list('pet')).toHaveLength(1);
  expect((await ok(owner.api.call(getProfile, {}))).user.backupOn).toBe(false);
});
