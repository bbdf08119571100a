import { randomUUID } from 'node:crypto';
import { deleteCloudCopy, syncRecords } from '@pfs/core/api/sync';
import { newScan } from '@pfs/core/reading/scan/scan';
import { RECORD_FORMAT } from '@pfs/core/sync/synced-record';
import { afterAll, expect, it, vi } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { stamped } from '../../../test/seed-records';
import { ok, startTestServer } from '../../../test/test-server';
import { lockHouseholds } from '../households/households';
import { commitUnderLock, KEPT_COMMITS } from './commit';
import { MAX_HOUSEHOLD_BYTES } from './judge-edits';

const server = await startTestServer();
afterAll(() => server.close());

const call = ({ api, householdId }, edits = [], cursor = null) =>
  api.call(syncRecords, { format: RECORD_FORMAT, householdId, cursor, edits });
const sync = (...request) => ok(call(...request));
const recordBy = (author, type, fields) =>
  stamped({ type, id: randomUUID(), authorId: author.id, fields }, server.clock.now());
const petBy = (author) => recordBy(author, 'pet', samplePet());
const idsOf = (records) => records.map(({ id }) => id).sort();

/** Starts `request` while the household is locked, and commits `change` once it is waiting. */
async function overtaking({ householdId }, request, change) {
  let reply;
  await server.db.transaction().execute(async (transaction) => {
    await lockHouseholds(transaction, [householdId]);
    reply = request();
    await vi.waitUntil(async () => {
      const blocked = `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`;
      return (await server.context.pool.query(blocked)).rowCount;
    }, 20_000);
    await change(transaction);
  });
  return reply;
}

it.each([
  ['an unknown type', (pet) => ({ ...pet, type: 'training' })],
  ['a type that every object has', (pet) => ({ ...pet, type: 'constructor' })],
  ['an unknown field', (pet) => ({ ...pet, cells: { ...pet.cells, householdId: [1, 'other'] } })],
  ['a value out of range', (pet) => ({ ...pet, cells: { ...pet.cells, weightKg: [1, 450] } })],
  ['missing fields', (pet) => ({ ...pet, cells: { name: pet.cells.name } })],
])('rejects an edit with %s, and takes those around it', async (_fault, spoil) => {
  const owner = await server.signUpOwner();
  const [before, bad, after] = [petBy(owner), spoil(petBy(owner)), petBy(owner)];

  const { refused } = await sync(owner, [before, bad, after]);
  expect(refused).toEqual([{ type: bad.type, id: bad.id, reason: 'rejected' }]);
  expect((await sync(owner)).records).toEqual([before, after]);
});

it('takes nothing stamped in the future, and tells its time', async () => {
  const owner = await server.signUpOwner();
  const pet = petBy(owner);
  pet.cells.name[0] += 60_000;

  expect(await sync(owner, [pet])).toEqual({
    status: 'clock-ahead',
    serverTime: server.clock.now(),
  });
  expect((await sync(owner)).records).toEqual([]);
});

it('still takes edits after its own clock is set back', async () => {
  const owner = await server.signUpOwner();
  const pet = petBy(owner);
  await sync(owner, [pet]);
  await server.advanceClock(-3_600_000);
  pet.cells.name = [pet.cells.name[0] + 1, 'Tofu'];

  expect((await sync(owner, [pet])).records).toEqual([pet]);
});

it('gives a reader every record of parallel writers', async () => {
  const owner = await server.signUpOwner();
  const pets = Array.from({ length: 40 }, () => petBy(owner));
  const seen = [];
  let cursor = null;
  let isWriting = true;
  const writes = Promise.all(pets.map((pet) => sync(owner, [pet]))).finally(
    () => (isWriting = false),
  );

  for (let isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await sync(owner, [], cursor);
    seen.push(...page.records);
    cursor = page.cursor;
  }
  await writes;
  expect(idsOf(seen)).toEqual(idsOf(pets));
});

it('never lets a cursor pass a write that commits late', async () => {
  const owner = await server.signUpOwner();
  const [slow, quick] = [petBy(owner), petBy(owner)];
  const { records } = await overtaking(
    owner,
    () => sync(owner, [quick]),
    (transaction) =>
      commitUnderLock(transaction, owner.householdId, [{ record: slow, replacedBytes: 0 }]),
  );
  expect(idsOf(records)).toEqual(idsOf([slow, quick]));
});

it('takes no edit from a member who is removed while it is on its way', async () => {
  const owner = await server.signUpOwner();
  const member = await server.signUpMember(owner);
  const reply = await overtaking(
    owner,
    () => call(member, [petBy(member)]),
    (transaction) =>
      transaction.deleteFrom('memberships').where('userId', '=', member.id).execute(),
  );
  expect(reply).toMatchObject({ code: 'not-a-member' });
  expect((await sync(owner)).records).toEqual([]);
});

it("keeps another household out, even with this one's ids and cursor", async () => {
  const [owner, outsider] = [await server.signUpOwner(), await server.signUpOwner()];
  const pet = petBy(owner);
  const meal = recordBy(owner, 'meal', sampleMeal(pet.id));
  const { cursor } = await sync(owner, [pet, meal]);
  const deletion = { ...pet, authorId: null, cells: null };

  expect(await call({ ...outsider, householdId: owner.householdId })).toMatchObject({
    code: 'not-a-member',
  });
  expect(await sync(outsider, [], cursor)).toEqual({ status: 'restored' });
  expect((await sync(outsider, [deletion])).records).toEqual([deletion]);
  expect((await sync(owner)).records).toEqual([pet, meal]);
});

it('shows chat to its author alone, and lets nobody else change or forge it', async () => {
  const owner = await server.signUpOwner();
  const member = await server.signUpMember(owner);
  const fields = { petId: randomUUID(), at: 1, role: 'user', text: 'Is rice all right?' };
  const [message, forged] = [recordBy(owner, 'chat', fields), recordBy(owner, 'chat', fields)];
  await sync(owner, [message]);

  expect(await sync(member, [{ ...message, cells: null }])).toMatchObject({
    records: [],
    refused: [{ reason: 'rejected' }],
    more: false,
  });
  await sync(member, [forged]);
  expect((await sync(owner)).records).toEqual([message]);
});

it("keeps a record's first author", async () => {
  const owner = await server.signUpOwner();
  const member = await server.signUpMember(owner);
  const pet = petBy(owner);
  await sync(owner, [pet]);
  pet.cells.name = [pet.cells.name[0] + 1, 'Tofu'];

  expect((await sync(member, [{ ...pet, authorId: member.id }])).records).toEqual([pet]);
});

it('keeps a reply to a few megabytes, however large the records', async () => {
  const owner = await server.signUpOwner();
  const arrangement = Array(200).fill('x'.repeat(2000));
  const scans = Array.from({ length: 20 }, () =>
    recordBy(owner, 'scan', newScan({ createdAt: 1, petIds: [], arrangement })),
  );
  let cursor = null;
  for (const scan of scans) ({ cursor } = await sync(owner, [scan], cursor));

  const page = await sync(owner);
  expect([page.records.length, page.more]).toEqual([4, true]);
  const echoes = await sync(
    owner,
    scans.map((scan) => ({ ...scan, cells: {} })),
    cursor,
  );
  expect(echoes.records).toHaveLength(9);
});

it('takes only deletes from a full household, until they have made room', async () => {
  const owner = await server.signUpOwner();
  const pets = [petBy(owner), petBy(owner)];
  await sync(owner, pets);
  await server.db
    .updateTable('syncCommits')
    .set({ storedBytes: MAX_HOUSEHOLD_BYTES })
    .where('householdId', '=', owner.householdId)
    .execute();

  expect((await sync(owner, [petBy(owner)])).refused).toMatchObject([{ reason: 'rejected' }]);
  await sync(
    owner,
    pets.map((pet) => ({ ...pet, cells: null })),
  );
  expect((await sync(owner, [petBy(owner)])).refused).toEqual([]);
});

it('lets only a sole member delete the cloud copy', async () => {
  const owner = await server.signUpOwner();
  await server.signUpMember(owner);
  await sync(owner, [petBy(owner)]);

  const { householdId } = owner;
  expect(await owner.api.call(deleteCloudCopy, { householdId })).toMatchObject({
    code: 'forbidden',
  });
  expect((await sync(owner)).records).toHaveLength(1);
});

it('forgets old commits, and has a device from before them start again', async () => {
  const owner = await server.signUpOwner();
  const { cursor } = await sync(owner, [petBy(owner)]);
  await sync(owner, [petBy(owner)]);
  await server.db
    .updateTable('syncCommits')
    .set({ number: 2 * KEPT_COMMITS - 1 })
    .where((where) => where.and({ householdId: owner.householdId, number: 2 }))
    .execute();
  const recent = await sync(owner, [], cursor);

  await sync(owner, [petBy(owner)]);
  expect(await sync(owner, [], cursor)).toEqual({ status: 'restored' });
  expect((await sync(owner, [], recent.cursor)).records).toHaveLength(1);
});
