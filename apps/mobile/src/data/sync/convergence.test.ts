import { backUpHousehold } from '@pfs/server/test/household-backup';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add, edit, remove } from '../../../test/edit-records';
import { expectedRecords } from '../../../test/expected-records';
import { serverForThisFile } from '../../../test/shared-household';
import { NETWORKS, openDevice, syncInTurn } from '../../../test/test-device';

const RUNS = Number(process.env.SYNC_RUNS ?? 15);
const YEAR_MS = 365 * 86_400_000;

const server = await serverForThisFile();

async function createWorld() {
  const owner = await server.signUpOwner();
  const members = [owner, await server.signUpMember(owner), await server.signUpMember(owner)];
  const phones = [];
  for (const member of members) {
    phones.push({ member, device: await openDevice(server, member), wellTimed: true });
  }
  const restore = await backUpHousehold(server, owner.householdId);
  return { owner, phones, restore, pro: true, serial: 0, expected: expectedRecords() };
}

/** Ids follow the steps, so that a seed replays exactly. */
async function create(world, { device, member }, type, fields) {
  const id = `00000000-0000-4000-8000-${String(++world.serial).padStart(12, '0')}`;
  await add(device, type, fields, id);
  world.expected.created(id, fields.petId ?? id, member.id);
}

/** Acts on one of the records that the phone shows, if it shows any. */
const onOne = (type, act) => async (world, phone, choice) => {
  const records = await phone.device.records.list(type);
  if (records.length > 0) await act(world, phone, records[choice % records.length]);
};

const editing = (type, field, valueOf) =>
  onOne(type, async (world, { device, wellTimed }, record) => {
    const value = valueOf(++world.serial);
    await edit(device, type, record.id, { [field]: value });
    world.expected.wrote(record.id, field, { value, replaced: record[field], wellTimed });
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

const renamePet = editing('pet', 'name', (serial) => `Name ${serial}`);

/** Each step, and how often it is taken. A phone is offline between its syncs. */
const STEPS = {
  addPet: [1, (world, phone) => create(world, phone, 'pet', samplePet())],
  logMeal: [
    4,
    onOne('pet', (world, phone, pet) => create(world, phone, 'meal', sampleMeal(pet.id))),
  ],
  renamePet: [5, renamePet],
  weighPet: [3, editing('pet', 'weightKg', (serial) => 5 + serial / 10)],
  noteMeal: [3, editing('meal', 'note', (serial) => `Note ${serial}`)],
  addSensitivity: [
    4,
    onOne('pet', async (world, { device }, { id, sensitivities }) => {
      const tag = `Tag ${++world.serial}`;
      await edit(device, 'pet', id, { sensitivities: [...sensitivities, tag] });
      world.expected.of(id).tags.add(tag);
    }),
  ],
  removeSensitivity: [
    1,
    onOne('pet', async (world, { device }, { id, sensitivities: [tag, ...rest] }) => {
      await edit(device, 'pet', id, { sensitivities: rest });
      world.expected.of(id).tags.delete(tag);
    }),
  ],
  deleteMeal: [2, deleting('meal')],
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
  restartApp: [
    1,
    async (_world, phone) => {
      const { close, storage, conditions } = phone.device;
      await close();
      phone.device = await openDevice(server, phone.member, { storage });
      Object.assign(phone.device.conditions, conditions);
    },
  ],
  lapseOrRenew: [2, (world) => server.setPro(world.owner, (world.pro = !world.pro))],
  backUpServer: [
    2,
    async (world) => (world.restore = await backUpHousehold(server, world.owner.householdId)),
  ],
  restoreServer: [1, (world) => world.restore()],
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

async function recordsOn({ records }) {
  return [...(await records.list('pet')), ...(await records.list('meal'))];
}

async function endsInAgreement(script) {
  const world = await createWorld();
  const devices = () => world.phones.map(({ device }) => device);
  await create(world, world.phones[0], 'pet', samplePet());
  await create(world, world.phones[0], 'pet', samplePet());
  await syncInTurn(...devices());

  try {
    for (const { step, phone, choice } of script) {
      await server.advanceClock(10_000);
      const [, take] = STEPS[step];
      await take(world, world.phones[phone], choice);
    }

    await server.setPro(world.owner, true);
    await syncInTurn(...devices());
    world.phones.push({ device: await openDevice(server, world.owner) });
    await syncInTurn(...devices());

    const [records, ...others] = await Promise.all(devices().map(recordsOn));
    expect(others).toEqual([records, records, records]);
    world.expected.check(records);
    const isFromTheFuture = ({ updatedAt }) => updatedAt > server.clock.now() + 1000;
    expect(records.filter(isFromTheFuture)).toEqual([]);
  } finally {
    await Promise.all(devices().map(({ close }) => close()));
  }
}

it(
  'three phones and a new one agree, with no edit or sensitivity lost and no delete undone',
  { timeout: 60_000 + RUNS * 5000 },
  () => fc.assert(fc.asyncProperty(steps, endsInAgreement), { numRuns: RUNS, unbiased: true }),
);
