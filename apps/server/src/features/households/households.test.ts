import { getProfile, updateAccount } from '@pfs/core/api/account';
import {
  createHousehold,
  createInvite,
  joinHousehold,
  leaveHousehold,
  removeMember,
  renameHousehold,
} from '@pfs/core/api/households';
import { DAY_MS, HOUR_MS } from '@pfs/core/values/days';
import { afterAll, describe, expect, test } from 'vitest';
import { ok, startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const inviteFrom = async (user) =>
  (await ok(user.api.call(createInvite, {}))).household.invite.code;
const join = (user, code) => user.api.call(joinHousehold, { code });
const leave = (user) => ok(user.api.call(leaveHousehold, {}));
const householdOf = async (user) => (await ok(user.api.call(getProfile, {}))).household;
const exists = async (id) =>
  Boolean(
    await server.db.selectFrom('households').select('id').where('id', '=', id).executeTakeFirst(),
  );

test('creating a household several times at once makes one', async () => {
  const user = await server.signUp();
  const input = { name: '  The\n Burrow\0', displayName: 'Owner' };
  const profiles = await Promise.all(
    [1, 2, 3].map(() => ok(user.api.call(createHousehold, input))),
  );
  expect(new Set(profiles.map(({ household }) => household.id)).size).toBe(1);
  expect(profiles[0].household).toMatchObject({
    name: 'The Burrow',
    ownerId: user.id,
    members: [{ id: user.id, displayName: 'Owner' }],
    invite: null,
  });
});

test('new names reach the other members', async () => {
  const owner = await server.signUpOwner();
  const member = await server.signUpMember(owner);
  await ok(member.api.call(renameHousehold, { name: 'Upstairs' }));
  await ok(member.api.call(updateAccount, { displayName: 'Sitter 🐾' }));
  await ok(member.api.call(updateAccount, {}));
  expect(await householdOf(owner)).toMatchObject({
    name: 'Upstairs',
    members: [{ id: owner.id }, { displayName: 'Sitter 🐾' }],
  });
});

describe('invites', () => {
  test('a code works in any case, turns backup on, and can be sent twice', async () => {
    const owner = await server.signUpOwner();
    const typed = (await inviteFrom(owner)).toLowerCase().replace(/.../, ' $&-');
    const guest = await server.signUp();
    await ok(guest.api.call(updateAccount, { backupOn: false }));

    await ok(join(guest, typed));
    expect(await ok(join(guest, typed))).toMatchObject({
      user: { backupOn: true },
      household: { members: [{ id: owner.id }, { id: guest.id }] },
      entitlement: { active: true, source: 'household-owner' },
    });
  });

  test('a code lasts 48 hours, and then reads like one that never existed', async () => {
    const owner = await server.signUpOwner();
    const code = await inviteFrom(owner);
    await server.advanceClock(48 * HOUR_MS - 1);
    await ok(join(await server.signUp(), code));

    await server.advanceClock(1);
    const latecomer = await server.signUp();
    expect(await join(latecomer, code)).toEqual(await join(latecomer, '000000'));
    expect([await householdOf(latecomer), (await householdOf(owner)).invite]).toEqual([null, null]);
  });

  test('a new code ends the old one', async () => {
    const owner = await server.signUpOwner();
    const oldCode = await inviteFrom(owner);
    await inviteFrom(owner);
    expect((await join(await server.signUp(), oldCode)).code).toBe('not-found');
  });

  test('none is made while backup is off', async () => {
    const owner = await server.signUpOwner();
    await ok(owner.api.call(updateAccount, { backupOn: false }));
    expect((await owner.api.call(createInvite, {})).message).toMatch(/Turn on cloud backup/);
  });

  test('the eleventh guess of the day is refused, even if it is right', async () => {
    const code = await inviteFrom(await server.signUpOwner());
    const guest = await server.signUp();
    for (let count = 0; count < 10; count++)
      expect((await join(guest, '000000')).code).toBe('not-found');
    expect((await join(guest, code)).code).toBe('rate-limited');

    await server.advanceClock(DAY_MS);
    await ok(join(guest, code));
  });

  test('new accounts do not buy one network more than 50 guesses', async () => {
    const guess = async () =>
      join({ api: server.client((await server.signUp()).token, '192.0.2.1') }, '000000');
    const results = await Promise.all(Array.from({ length: 55 }, guess));
    expect(results.filter(({ code }) => code === 'not-found')).toHaveLength(50);
  });
});

describe('joining', () => {
  test('of ten people who want the last seat, one gets it and the rest keep their homes', async () => {
    const owner = await server.signUpOwner();
    for (let count = 0; count < 4; count++) await server.signUpMember(owner);
    const code = await inviteFrom(owner);
    const guests = await Promise.all(Array.from({ length: 10 }, () => server.signUpOwner()));

    const results = await Promise.all(guests.map((guest) => join(guest, code)));
    const refused = guests.filter((_, index) => results[index].code === 'conflict');
    expect(refused).toHaveLength(9);
    expect((await householdOf(owner)).members).toHaveLength(6);
    for (const guest of refused) expect((await householdOf(guest)).id).toBe(guest.householdId);
  });

  test('two people who join each other at once end up together', async () => {
    const [first, second] = [await server.signUpOwner(), await server.signUpOwner()];
    const [firstCode, secondCode] = [await inviteFrom(first), await inviteFrom(second)];
    const results = await Promise.all([join(first, secondCode), join(second, firstCode)]);
    expect(results.map(({ code }) => code ?? 'joined').sort()).toEqual(['joined', 'not-found']);
    expect(await householdOf(first)).toEqual(await householdOf(second));
  });
});

describe('leaving', () => {
  test('ownership passes by seniority, and the last one out deletes the household', async () => {
    const owner = await server.signUpOwner({ pro: false });
    const [elder, younger] = [await server.signUpMember(owner), await server.signUpMember(owner)];
    expect((await leave(owner)).household).toBeNull();
    expect((await householdOf(younger)).ownerId).toBe(elder.id);

    await Promise.all([leave(elder), leave(younger)]);
    expect(await exists(owner.householdId)).toBe(false);
  });

  test('a removed member cannot come back with the code that they know', async () => {
    const owner = await server.signUpOwner();
    const member = await server.signUpMember(owner);
    const code = await inviteFrom(member);
    await ok(owner.api.call(removeMember, { userId: member.id }));
    expect((await join(member, code)).code).toBe('not-found');
  });

  test('only the owner removes, and only others in their own household', async () => {
    const [owner, neighbour] = [await server.signUpOwner(), await server.signUpOwner()];
    const member = await server.signUpMember(owner);
    const remove = async (user, userId) => (await user.api.call(removeMember, { userId })).code;
    expect(await remove(member, owner.id)).toBe('forbidden');
    expect(await remove(owner, owner.id)).toBe('conflict');
    expect(await remove(owner, owner.id.toUpperCase())).toBe('conflict');
    expect(await remove(neighbour, member.id)).toBe('not-found');
    expect((await householdOf(owner)).members).toHaveLength(2);
  });
});
