import { randomUUID } from 'node:crypto';
import { backUpHousehold } from '@pfs/server/test/household-backup';
import { describe, expect, it } from 'vitest';
import { sampleMeal } from '../../../../../packages/core/test/sample-records';
import { add, edit, remove } from '../../../test/edit-records';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { NETWORKS, openDevice, syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();

/** Runs `meanwhile` after the server has answered the next request, before the device hears it. */
function holdNextReply(device, meanwhile) {
  device.conditions.network = async (send) => {
    device.conditions.network = NETWORKS.working;
    const reply = Response.json(await (await send()).json());
    await meanwhile();
    return reply;
  };
}

describe('a poor connection', () => {
  it.each(['down', 'losesReplies', 'doublesRequests'])('that %s leaves one meal', async (fault) => {
    const { first, second, petId } = await sharedHousehold(server);
    await add(first, 'meal', sampleMeal(petId));
    first.conditions.network = NETWORKS[fault];
    await first.sync.run();
    first.conditions.network = NETWORKS.working;
    await syncInTurn(first, second);

    expect(await second.records.list('meal')).toHaveLength(1);
    expect(first.status()).toMatchObject({ waiting: 0, lastSyncedAt: server.clock.now() });
  });

  it('loses no edit that is made while a reply is on its way', async () => {
    const { first, second, petId } = await sharedHousehold(server);
    await edit(first, 'pet', petId, { weightKg: 6 });
    holdNextReply(first, () => edit(first, 'pet', petId, { weightKg: 5 }));
    await syncInTurn(first, second);

    expect(await second.records.get('pet', petId)).toMatchObject({ weightKg: 5 });
  });

  it("keeps a delete undoable while another member's edit arrives", async () => {
    const { first, second, petId } = await sharedHousehold(server);
    await edit(second, 'pet', petId, { weightKg: 5 });
    holdNextReply(first, () => remove(first, 'pet', petId));
    await syncInTurn(second, first);

    expect(await first.records.list('pet')).toEqual([]);
    await first.records.undoDelete('pet', petId);
    expect(await first.records.list('pet')).toMatchObject([{ weightKg: 5, syncState: 'synced' }]);
  });

  it('gives a late reply to nobody, once the account has been switched', async () => {
    const { owner, first, second, petId } = await sharedHousehold(server);
    await add(second, 'meal', sampleMeal(petId));
    holdNextReply(first, first.close);
    await syncInTurn(second, first);

    const { storage } = first;
    const stranger = await openDevice(server, await server.signUpOwner(), { storage });
    expect(await stranger.records.list('pet')).toEqual([]);
    const returning = await openDevice(server, owner, { storage });
    expect(await returning.records.list('pet')).toHaveLength(1);
    expect(await returning.records.list('meal')).toEqual([]);
  });
});

it('gives a new device a long history, even if its storage fills part-way', async () => {
  const { owner, first, petId } = await sharedHousehold(server);
  const meals = Array.from({ length: 2100 }, (_, at) => sampleMeal(petId, { at }));
  await first.records.write(
    meals.map((fields) => ({ action: 'create', type: 'meal', id: randomUUID(), fields })),
  );
  await syncInTurn(first);

  const device = await openDevice(server, owner);
  let pages = 0;
  device.storage.beforeStatement = (text) => {
    if (text.includes('set cursor') && ++pages === 2) throw new Error('database or disk is full');
  };
  await expect(syncInTurn(device)).rejects.toThrow('Free some space');
  await syncInTurn(device);

  expect(await device.records.list('meal')).toEqual(await first.records.list('meal'));
});

it('repairs a restored server, even after its versions have overtaken the cursor', async () => {
  const { owner, member, first, second, petId } = await sharedHousehold(server);
  const deletedId = await add(first, 'meal', sampleMeal(petId));
  await syncInTurn(first);
  const restore = await backUpHousehold(server, owner.householdId);
  const lostId = await add(second, 'meal', sampleMeal(petId));
  await remove(first, 'meal', deletedId);
  await syncInTurn(second, first);
  const lost = await first.records.get('meal', lostId);

  await restore();
  const third = await openDevice(server, owner);
  for (let count = 0; count < 7; count++) {
    await add(third, 'meal', sampleMeal(petId));
    await syncInTurn(third);
  }
  await syncInTurn(first, third);

  expect(await first.records.list('meal')).toHaveLength(8);
  expect(await third.records.get('meal', deletedId)).toBeNull();
  expect(await third.records.get('meal', lostId)).toEqual({ ...lost, authorId: member.id });
});

it("keeps and returns a newer app's fields, and takes in its types", async () => {
  const { first, second, petId } = await sharedHousehold(server);
  await edit(first, 'pet', petId, { weightKg: 5 });
  second.conditions.network = async (send) => {
    const page = await (await send()).json();
    page.records[0].cells.microchip = [1, '981000'];
    page.records.push({
      type: 'bath',
      id: randomUUID(),
      authorId: null,
      cells: { warm: [1, true] },
    });
    return Response.json(page);
  };
  await syncInTurn(first, second);

  await edit(second, 'pet', petId, { name: 'Tofu' });
  const sent = [];
  second.conditions.network = (_send, { body }) => {
    sent.push(...JSON.parse(body).edits);
    return NETWORKS.down();
  };
  await second.sync.run();
  expect(sent).toMatchObject([{ cells: { microchip: [1, '981000'] } }]);
});

describe('when Pro has lapsed', () => {
  it('keeps a refused meal in view, and sends it on renewal', async () => {
    const { owner, first, second, petId } = await sharedHousehold(server);
    await add(first, 'meal', sampleMeal(petId));
    await server.setPro(owner, false);
    await syncInTurn(first, second);

    expect(first.status()).toMatchObject({ waiting: 0, refused: 1 });
    expect(await first.records.list('meal')).toMatchObject([{ syncState: 'refused' }]);
    expect(await second.records.list('meal')).toEqual([]);

    await first.close();
    await server.advanceClock(8 * 86_400_000);
    await server.setPro(owner, true);
    await syncInTurn(await openDevice(server, owner, { storage: first.storage }), second);
    expect(await second.records.list('meal')).toHaveLength(1);
  });

  it('still sends deletes, and gives a new device its records', async () => {
    const { owner, first, second, petId } = await sharedHousehold(server);
    await add(second, 'meal', sampleMeal(petId));
    await server.setPro(owner, false);
    const newDevice = await openDevice(server, owner);
    await syncInTurn(newDevice, second);
    expect(await newDevice.records.list('pet')).toHaveLength(1);

    await remove(first, 'pet', petId);
    await syncInTurn(first, second);
    expect(await second.records.list('pet')).toEqual([]);
    expect(second.status()).toMatchObject({ waiting: 0, refused: 0 });
  });
});
