import { readdir } from 'node:fs/promises';
import { deleteAccount, getProfile, requestDeletionCode } from '@pfs/core/api/account';
import { requestSignInCode } from '@pfs/core/api/auth';
import { confirmProduct } from '@pfs/core/api/catalogue';
import { createHousehold, leaveHousehold } from '@pfs/core/api/households';
import { afterAll, expect, test, vi } from 'vitest';
import { productOf, SAMPLE_PRODUCTS } from '../../../../../dev/samples/products';
import { deleteAccountOf, lastCodeFor } from '../../../test/emailed-code';
import { addPetWithPhoto } from '../../../test/pet-with-photo';
import { ok, startTestServer } from '../../../test/test-server';
import { startUpkeep } from '../upkeep/upkeep';

const server = await startTestServer();
afterAll(server.close);

async function storedFiles() {
  const entries = await readdir(server.mediaDir, { recursive: true, withFileTypes: true });
  return JSON.stringify(entries.filter((entry) => entry.isFile()));
}

/** Every row of every table, every file's name and every line of the log. */
async function everything() {
  const { pool } = server.context;
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const contents = await Promise.all(
    tables.rows.map(({ tablename }) => pool.query(`table ${tablename}`)),
  );
  return JSON.stringify([contents.map(({ rows }) => rows), await storedFiles(), server.logLines]);
}

async function expectErased(user, traces) {
  const before = await everything();
  expect(traces.filter((trace) => before.includes(trace))).toEqual(traces);
  await deleteAccountOf(server, user);
  const after = await everything();
  expect(traces.filter((trace) => after.includes(trace))).toEqual([]);
}

test('a sole member leaves nothing behind but the labels that they shared', async () => {
  const owner = await server.signUpOwner();
  const otherDevice = await server.signUp(owner.email);
  const { petId, photoId } = await addPetWithPhoto(server, owner, 'Off her food');
  const { barcode } = SAMPLE_PRODUCTS.lambKibble;
  await ok(
    owner.api.call(confirmProduct, { barcode, product: productOf(SAMPLE_PRODUCTS.lambKibble) }),
  );
  await ok(owner.api.call(requestSignInCode, { email: owner.email }));

  await expectErased(owner, [
    owner.email,
    owner.id,
    owner.householdId,
    petId,
    photoId,
    'Off her food',
  ]);
  expect(await everything()).toContain(barcode);
  expect((await otherDevice.api.call(getProfile, {})).code).toBe('account-deleted');
});

test('an account that a restored backup lacks is signed out, not reported as deleted', async () => {
  const user = await server.signUp();
  await server.db.deleteFrom('users').where('id', '=', user.id).execute();
  expect((await user.api.call(getProfile, {})).code).toBe('signed-out');
});

test('the others keep the pets and their own records, and the longest-standing becomes owner', async () => {
  const owner = await server.signUpOwner();
  const [heir, junior] = [await server.signUpMember(owner), await server.signUpMember(owner)];
  const { petId, photoId } = await addPetWithPhoto(server, owner, 'By the owner');
  const kept = await addPetWithPhoto(server, junior, 'By a member');

  await expectErased(owner, [owner.email, owner.id, photoId, 'By the owner']);
  const pet = await server.db
    .selectFrom('records')
    .select('cells')
    .where('id', '=', petId)
    .execute();
  expect(pet).toEqual([{ cells: expect.stringContaining('Miso') }]);
  expect(await everything()).toContain('By a member');
  expect(await storedFiles()).toContain(kept.photoId);
  expect(await ok(junior.api.call(getProfile, {}))).toMatchObject({
    household: { ownerId: heir.id },
    entitlement: { active: false },
  });
});

test('what a user wrote in a household that they have left goes too', async () => {
  const member = await server.signUpMember(await server.signUpOwner());
  const { photoId } = await addPetWithPhoto(server, member, 'Before moving out');
  await ok(member.api.call(leaveHousehold, {}));
  await ok(member.api.call(createHousehold, { name: 'New flat' }));
  await expectErased(member, [member.email, member.id, photoId, 'Before moving out', 'New flat']);
});

test('when the owner and the heir go at once, the third member owns the household', async () => {
  const owner = await server.signUpOwner();
  const [heir, third] = [await server.signUpMember(owner), await server.signUpMember(owner)];
  await Promise.all([deleteAccountOf(server, owner), deleteAccountOf(server, heir)]);
  const { household } = await ok(third.api.call(getProfile, {}));
  expect(household).toMatchObject({ ownerId: third.id, members: [{ id: third.id }] });
});

test('files that could not be removed at the time go when upkeep next runs', async () => {
  const owner = await server.signUpOwner();
  const { photoId } = await addPetWithPhoto(server, owner, 'Interrupted');
  vi.spyOn(server.context.mediaStore, 'remove').mockRejectedValueOnce(new Error('Disk away'));
  await deleteAccountOf(server, owner);
  expect(await storedFiles()).toContain(photoId);

  await startUpkeep(server.context).stop();
  expect(await everything()).not.toContain(photoId);
});

test('the last member to leave takes the household’s records and photos with them', async () => {
  const owner = await server.signUpOwner();
  await addPetWithPhoto(server, owner, 'Left behind');
  await ok(owner.api.call(leaveHousehold, {}));
  expect(await everything()).not.toContain(owner.householdId);
});

test('neither a sign-in code nor another account’s code deletes an account', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const tryCode = async ({ requestId }, { email }) =>
    (await user.api.call(deleteAccount, { requestId, code: lastCodeFor(server, email) })).code;

  expect(
    await tryCode(await ok(user.api.call(requestSignInCode, { email: user.email })), user),
  ).toBe('invalid');
  expect(await tryCode(await ok(other.api.call(requestDeletionCode, {})), other)).toBe('forbidden');
  await Promise.all([user, other].map(({ api }) => ok(api.call(getProfile, {}))));
});
