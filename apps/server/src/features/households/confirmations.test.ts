import { randomUUID } from 'node:crypto';
import {
  deleteAccount,
  getProfile,
  previewDeletion,
  requestDeletionCode,
  rosterOf,
  updateAccount,
} from '@pfs/core/api/account';
import {
  cancelInvite,
  createHousehold,
  createInvite,
  joinHousehold,
  leaveHousehold,
  removeMember,
} from '@pfs/core/api/households';
import { afterAll, expect, test } from 'vitest';
import { sampleMeal } from '../../../../../packages/core/test/sample-records';
import { lastCodeFor } from '../../../test/emailed-code';
import { addPetWithPhoto } from '../../../test/pet-with-photo';
import { seedRecords } from '../../../test/seed-records';
import { ok, startTestServer } from '../../../test/test-server';

const server = await startTestServer();
afterAll(server.close);

const profileOf = ({ api }) => ok(api.call(getProfile, {}));
const inviteFrom = async ({ api }) => (await ok(api.call(createInvite, {}))).household.invite.code;

async function deletionFacts({ api }) {
  const { profile, losses } = await ok(api.call(previewDeletion, {}));
  return { roster: rosterOf(profile.household), losses };
}

test.each([
  ['the heir has left', ({ heir }) => ok(heir.api.call(leaveHousehold, {}))],
  ['someone has joined', ({ owner }) => server.signUpMember(owner)],
  [
    'the others would lose more',
    ({ owner, petId }) => {
      const meal = {
        type: 'meal',
        id: randomUUID(),
        authorId: owner.id,
        fields: sampleMeal(petId),
      };
      return seedRecords(server.db, owner.householdId, [meal], server.clock.now());
    },
  ],
])('deletion is refused if %s, and the code works after another look', async (_what, change) => {
  const owner = await server.signUpOwner();
  const heir = await server.signUpMember(owner);
  const { petId } = await addPetWithPhoto(server, owner, 'Breakfast');
  const stale = await deletionFacts(owner);
  expect(stale.losses).toEqual({ meals: 1, entries: 0, scans: 0, photos: 1 });
  const { requestId } = await ok(owner.api.call(requestDeletionCode, {}));
  const confirm = (shown) =>
    owner.api.call(deleteAccount, { requestId, code: lastCodeFor(server, owner.email), shown });

  await change({ owner, heir, petId });
  expect((await confirm(stale)).code).toBe('conflict');
  await ok(confirm(await deletionFacts(owner)));
});

test('nobody else loses what a sole member logged', async () => {
  const owner = await server.signUpOwner();
  await addPetWithPhoto(server, owner, 'Breakfast');
  expect((await deletionFacts(owner)).losses).toEqual({
    meals: 0,
    entries: 0,
    scans: 0,
    photos: 0,
  });
});

test('leaving or joining is refused if it would delete a household that was said to stay', async () => {
  const owner = await server.signUpOwner();
  const heir = await server.signUpMember(owner);
  const code = await inviteFrom(await server.signUpOwner());
  const shown = rosterOf((await profileOf(owner)).household);
  await ok(heir.api.call(leaveHousehold, { shown }));

  expect((await owner.api.call(leaveHousehold, { shown })).code).toBe('conflict');
  expect((await owner.api.call(joinHousehold, { code, shown })).code).toBe('conflict');
  expect((await owner.api.call(joinHousehold, { code, shown: null })).code).toBe('conflict');
  expect((await profileOf(owner)).household.id).toBe(owner.householdId);
  await ok(heir.api.call(joinHousehold, { code, shown: null }));
});

test.each([
  ['cancelling it', cancelInvite, {}],
  ['turning backup off', updateAccount, { backupOn: false }],
])('%s ends an invite code, without Pro', async (_how, route, input) => {
  const owner = await server.signUpOwner();
  const code = await inviteFrom(owner);
  await server.setPro(owner, false);
  expect((await ok(owner.api.call(route, input))).household.invite).toBeNull();
  expect((await (await server.signUp()).api.call(joinHousehold, { code })).code).toBe('not-found');
});

test('a removed member is told so until they are in another household', async () => {
  const owner = await server.signUpOwner();
  const member = await server.signUpMember(owner);
  await ok(owner.api.call(removeMember, { userId: member.id }));
  expect((await profileOf(member)).removedFrom).toBe('Home');

  await ok(member.api.call(createHousehold, { name: 'New flat' }));
  expect((await ok(member.api.call(leaveHousehold, {}))).removedFrom).toBeNull();
});
