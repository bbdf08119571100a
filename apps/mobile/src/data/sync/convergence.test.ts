import { RECORD_TYPES } from '@pfs/core/sync/record-types';
import { backUpTables } from '@pfs/server/test/table-backup';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { add, edit, remove } from '../../../test/edit-records';
import { expectedRecords } from '../../../test/expected-records';
import {
  backUpServer,
  beRemoved,
  deleteAccount,
  expectOnlyMembersInside,
  join,
  leave,
  newPhone,
  restartApp,
  restoreServer,
} from '../../../test/membership-steps';
import { memberKeysOf, RECORD_SAMPLES } from '../../../test/record-samples';
import { serverForThisFile } from '../../../test/shared-household';
import { NETWORKS, openDevice, syncInTurn } from '../../../test/test-device';
import { EVERY_RECORD_TYPE } from '../records/topics';

const RUNS = Number(process.env.SYNC_RUNS ?? 15);
const YEAR_MS = 365 * 86_400_000;

const server = await serverForThisFile();
const emptyServer = await backUpTables(server);

async function createWorld() {
  const owner = await server.signUpOwner();
  const members = [owner, await server.signUpMember(owner), await server.signUpMember(owner)];
  const phones = [];
  for (const member of members) phones.push(await newPhone(server, member, {}));
  const expected = expectedRecords();
  const world = { server, owner, phones, deletedUsers: [], pro: true, serial: 0, expected };
  await backUpServer(world);
  return world;
}

/** Ids follow the steps, so that a seed replays exactly. */
async function create(world, { device, member }, type, petId?) {
  const fields = RECORD_SAMPLES[type].create(petId);
  const id = `00000000-0000-4000-8000-${String(++world.serial).padStart(12, '0')}`;
  await add(device, type, fields, id);
  world.expected.created(type, id, fields, member.id);
}

/** Acts on one of the records that the phone shows, if it shows any. */
const onOne = (type, act) => async (world, phone, choice) => {
  const records = await phone.device.records.list(type);
  if (records.length > 0) await act(world, phone, records[choice % records.length]);
};

/** Takes the step on a type that it suits, each in turn as `choice` grows. */
const onAnyType = (suits, step) => (world, phone, choice) => {
  const types = EVERY_RECORD_TYPE.filter((type) => suits(RECORD_SAMPLES[type], type));
  return step(types[choice % types.length])(world, phone, Math.floor(choice / types.length));
};

const creating = (type) => onOne('pet', (world, phone, pet) => create(world, phone, type, pet.id));

const editing = (type) =>
  onOne(type, async (world, { device, wellTimed }, record) => {
    const [[field, value]] = Object.entries(RECORD_SAMPLES[type].edit(++world.serial));
    await edit(device, type, record.id, { [field]: value });
    world.expected.wrote(record.id, field, { value, replaced: record[field], wellTimed });
  });

const addingMember = (type) =>
  onOne(type, async (world, { device }, record) => {
    const { field, make } = RECORD_SAMPLES[type].members;
    const key = `Member ${++world.serial}`;
    await edit(device, type, record.id, { [field]: [...record[field], make(key)] });
    world.expected.of(record.id).members.add(key);
  });

const removingMember = (type) =>
  onOne(type, async (world, { device }, record) => {
    const { field } = RECORD_SAMPLES[type].members;
    await edit(device, type, record.id, { [field]: record[field].slice(1) });
    world.expected.of(record.id).members.delete(memberKeysOf(type, record)[0]);
  });

const deleting = (type) =>
  onOne(type, async (world, { device }, { id }) => {
    await remove(device, type, id);
    world.expected.of(id).deleted = true;
  });

const syncing = (network) => async (_world, phone) => {
  phone.device.conditions.network = network;
  await phone.device.records.settleDeletes();
  await phone.device.sync.run();
  phone.device.conditions.network = NETWORKS.working;
  if (!phone.device.status().failure) phone.wellTimed = true;
};

const renamePet = editing('pet');

const ACCESS_STEPS = {
  leave: [1, leave],
  beRemoved: [1, beRemoved],
  join: [5, join],
  deleteAccount: [1, deleteAccount],
  restoreServer: [2, restoreServer],
};

/** Each step, and how often it is taken. A phone is offline between its syncs. */
const STEPS = {
  create: [5, onAnyType(() => true, creating)],
  edit: [8, onAnyType((sample) => sample.edit, editing)],
  renamePet: [4, renamePet],
  addMember: [6, onAnyType((sample) => sample.members, addingMember)],
  removeMember: [3, onAnyType((sample) => sample.members, removingMember)],
  delete: [2, onAnyType((_sample, type) => type !== 'pet', deleting)],
  deletePet: [1, deleting('pet')],
  sync: [10, syncing(NETWORKS.working)],
  dropRequest: [1, syncing(NETWORKS.down)],
  loseReply: [3, syncing(NETWORKS.losesReplies)],
  doubleRequests: [2, syncing(NETWORKS.doublesRequests)],
  syncAllAtOnce: [
    2,
    (world) => Promise.all(world.phones.map((phone) => syncing(NETWORKS.working)(world, phone))),
  ],
  editDuringSync: [
    2,
    (world, phone, choice) =>
      syncing(async (send) => {
        phone.device.conditions.network = NETWORKS.working;
        const reply = await send();
        await renamePet(world, phone, choice);
        return reply;
      })(world, phone),
  ],
  changeClock: [
    3,
    (_world, phone, choice) => {
      phone.device.conditions.clockErrorMs = ((choice % 3) - 1) * YEAR_MS;
      phone.wellTimed = false;
    },
  ],
  restartApp: [1, restartApp],
  lapseOrRenew: [2, (world) => server.setPro(world.owner, (world.pro = !world.pro))],
  backUpServer: [2, backUpServer],
  ...ACCESS_STEPS,
};

const steps = fc.array(
  fc.record({
    step: fc.oneof(
      ...Object.entries(STEPS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    phone: fc.nat(2),
    choice: fc.nat(59),
  }),
  { maxLength: 120, size: 'max' },
);

/** The members of a set may be in any order. */
async function recordsOn({ records }, types = EVERY_RECORD_TYPE) {
  const lists = await Promise.all(types.map((type) => records.list(type)));
  return types.flatMap((type, index) => {
    const { field, keyOf } = RECORD_SAMPLES[type].members ?? {};
    const sorted = (record) => ({
      ...record,
      [field]: record[field].toSorted((one, other) => keyOf(one).localeCompare(keyOf(other))),
    });
    return field ? lists[index].map(sorted) : lists[index];
  });
}

const SHARED_TYPES = EVERY_RECORD_TYPE.filter((type) => RECORD_TYPES[type].belongsTo !== 'private');

async function endsInAgreement(script) {
  const world = await createWorld();
  const devices = () => world.phones.map(({ device }) => device);
  await create(world, world.phones[0], 'pet');
  for (const type of EVERY_RECORD_TYPE) await creating(type)(world, world.phones[0], 0);
  await syncInTurn(...devices());

  try {
    for (const { step, phone, choice } of script) {
      await server.advanceClock(10_000);
      const [, take] = STEPS[step];
      await take(world, world.phones[phone], choice);
      if (step in ACCESS_STEPS) await expectOnlyMembersInside(world);
    }

    for (const phone of world.phones) await join(world, phone);
    await server.setPro(world.owner, true);
    await syncInTurn(...devices());
    world.phones.push({ member: world.owner, device: await openDevice(server, world.owner) });
    await syncInTurn(...devices());

    const [records, ...others] = await Promise.all(
      devices().map((device) => recordsOn(device, SHARED_TYPES)),
    );
    expect(others).toEqual([records, records, records]);
    for (const { device, member } of world.phones)
      world.expected.check(await recordsOn(device), member.id);
    const isFromTheFuture = ({ updatedAt }) => updatedAt > server.clock.now() + 1000;
    expect(records.filter(isFromTheFuture)).toEqual([]);
  } finally {
    await Promise.all(devices().map(({ close }) => close()));
    await emptyServer({ losingJournals: true });
  }
}

it(
  'three phones and a new one agree on every type of record, with no edit lost, no delete undone and nobody let back in',
  { timeout: 60_000 + RUNS * 5000 },
  () => fc.assert(fc.asyncProperty(steps, endsInAgreement), { numRuns: RUNS, unbiased: true }),
);
