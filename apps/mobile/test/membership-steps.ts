import { getProfile } from '@pfs/core/api/account';
import {
  createInvite,
  joinHousehold,
  leaveHousehold,
  removeMember,
} from '@pfs/core/api/households';
import { deleteAccountOf } from '@pfs/server/test/emailed-code';
import { backUpTables } from '@pfs/server/test/table-backup';
import { ok } from '@pfs/server/test/test-server';
import { expect } from 'vitest';
import { memoryStorage } from './memory-storage';
import { openDevice, syncInTurn } from './test-device';

/** `stay` is a new object for each spell in the household, and null outside it. */
export async function newPhone(server, member, stay) {
  // As in the app, the same email opens the same store, also under a new account.
  const disk = memoryStorage();
  const owner = { serverUrl: server.url, userId: member.id };
  const storage = { ...disk, open: (_owner, onWaiting) => disk.open(owner, onWaiting) };
  return { member, stay, device: await openDevice(server, member, { storage }), wellTimed: true };
}

export async function restartApp({ server }, phone) {
  const { close, storage, conditions } = phone.device;
  await close();
  phone.device = await openDevice(server, phone.member, { storage });
  Object.assign(phone.device.conditions, conditions);
}

async function withPro({ server, owner, pro }, act) {
  await server.setPro(owner, true);
  await act();
  await server.setPro(owner, pro);
}

export async function join(world, phone) {
  if (phone.stay) return;
  await withPro(world, async () => {
    const { household } = await ok(world.owner.api.call(createInvite, {}));
    await ok(phone.member.api.call(joinHousehold, { code: household.invite.code }));
  });
  phone.stay = {};
}

/** The phone goes on making changes, as one that hasn't heard does. */
const departing = (send) => async (world, phone) => {
  if (phone.member === world.owner || !phone.stay) return;
  await ok(send(world, phone));
  phone.stay = null;
};

export const leave = departing((_world, { member }) => member.api.call(leaveHousehold, {}));
export const beRemoved = departing(({ owner }, { member }) =>
  owner.api.call(removeMember, { userId: member.id }),
);

/** Their changes reach the owner first. Someone new then has the phone's place in the script. */
export async function deleteAccount(world, phone, choice) {
  const { server, owner, phones, expected } = world;
  if (phone.member === owner) return;
  const leaveRecords = choice % 2 === 0;
  await join(world, phone);
  await withPro(world, () => syncInTurn(phone.device, phones[0].device));
  await deleteAccountOf(server, phone.member, { leaveRecords });
  expected.accountDeleted(phone.member.id, { leaveRecords });
  world.deletedUsers.push(phone.member);

  await phone.device.close();
  const newcomer = { ...(await server.signUp()), householdId: owner.householdId };
  Object.assign(phone, await newPhone(server, newcomer, null));
}

export async function backUpServer(world) {
  const held = new Set(world.phones.flatMap(({ member, stay }) => [member, stay]));
  world.backup = { held, restore: await backUpTables(world.server) };
}

/** Whoever joined since the backup is out again, and whoever signed up since then signs in anew. */
export async function restoreServer(world, _phone, choice) {
  const { server, backup, phones, expected } = world;
  const losingJournals = choice % 3 === 0;
  const witnesses = losingJournals ? [phones[0].device] : [];
  await syncInTurn(...witnesses);
  await backup.restore({ losingJournals });
  await syncInTurn(...witnesses);

  for (const phone of phones) {
    if (!backup.held.has(phone.stay)) phone.stay = null;
    if (backup.held.has(phone.member)) continue;
    const forgotten = phone.member;
    phone.member = { ...forgotten, ...(await server.signUp(forgotten.email)) };
    expected.accountForgotten(forgotten.id, phone.member.id);
    await restartApp(world, phone);
  }
}

export async function expectOnlyMembersInside({ owner, phones, deletedUsers }) {
  const users = [...phones.map(({ member }) => member), ...deletedUsers];
  const profiles = await Promise.all(users.map(({ api }) => api.call(getProfile, {})));
  const inside = profiles.filter(({ value }) => value?.household?.id === owner.householdId);
  expect(inside.map(({ value }) => value.user.id)).toEqual(
    phones.filter(({ stay }) => stay).map(({ member }) => member.id),
  );
}
