import { previewDeletion } from '@pfs/core/api/account';
import { doubledDoses } from '@pfs/core/diary/medicine/spacing';
import { nextTurn } from '@pfs/core/diary/medicine/turns';
import { dayOf, HOUR_MS, timeOf } from '@pfs/core/values/days';
import { momentAt } from '@pfs/core/values/moment';
import { deleteAccountOf } from '@pfs/server/test/emailed-code';
import { ok } from '@pfs/server/test/test-server';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleMedicine } from '../../../../../packages/core/test/sample-medicines';
import { sampleMeal, sampleSymptom } from '../../../../../packages/core/test/sample-records';
import { add, edit } from '../../../test/edit-records';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { NETWORKS, syncInTurn } from '../../../test/test-device';
import { checkDose, loadCorrectedDueAt } from './check-dose';
import { loadMedication } from './regimens';

const server = await serverForThisFile();
const now = server.clock.now();

/** Two members, and insulin that is due now and in twelve hours. */
async function household() {
  const shared = await sharedHousehold(server);
  const { first, second, petId } = shared;
  const times = [now, now + 12 * HOUR_MS].map((at) => timeOf(at, 'UTC'));
  const fields = sampleMedicine(petId, {
    schedule: { kind: 'daily', times },
    startDay: '2020-01-01',
  });
  const id = await add(first, 'medicine', fields);
  await syncInTurn(first, second);

  async function give(device) {
    const at = now + device.conditions.clockErrorMs;
    const shown = await device.records.get('medicine', id);
    const circumstances = { now: at, online: true, isShared: true };
    const { dose, warnings } = await checkDose(device, shown, momentAt(at, 'UTC'), circumstances);
    return {
      ...dose,
      id: await add(device, 'dose', dose),
      asked: warnings.map(({ code }) => code),
    };
  }
  const seenBy = ({ records }) => loadMedication(records, petId, dayOf(now, 'UTC'));
  return { ...shared, id, give, seenBy };
}

test('of two doses at once, one giver was always warned, and both are kept and flagged', async () => {
  const step = fc.record({
    member: fc.nat(1),
    action: fc.constantFrom('give', 'give', 'undo', 'down', 'losesReplies', 'working'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 10 }), async (script) => {
      const { first, second, give, seenBy } = await household();
      const devices = [first, second];
      const given = [[], []];
      for (const { member, action } of script) {
        const device = devices[member];
        if (action === 'give') {
          const dose = await give(device);
          const wasSeen = given.flat().some(({ asked }) => !asked.includes('unchecked'));
          if (given[member].length > 0) expect(dose.asked).toContain('already-given');
          if (wasSeen) expect(dose.asked).not.toEqual([]);
          given[member].push(dose);
        } else if (action !== 'undo') device.conditions.network = NETWORKS[action];
        else if (given[member].length > 0)
          await device.records.write([
            { action: 'delete', type: 'dose', id: given[member].pop().id },
          ]);
        await device.sync.run();
      }

      devices.forEach(({ conditions }) => (conditions.network = NETWORKS.working));
      await syncInTurn(first, second, first);
      const count = given.flat().length;
      for (const { regimens, doses } of await Promise.all(devices.map(seenBy))) {
        expect(doses).toHaveLength(count);
        expect(doubledDoses(doses)).toHaveLength(Math.max(0, count - 1));
        expect(nextTurn(regimens[0], now).opensAt <= now).toBe(count === 0);
      }
    }),
    { numRuns: Number(process.env.MEDICINE_RUNS ?? 8) },
  );
}, 120_000);

test.each([
  [{ amount: '1 unit' }, ['changed'], '1 unit'],
  [{ stoppedAt: now - 1 }, ['stopped'], '2 units'],
])('a member who hasn’t yet seen %j is told first', async (change, asked, amount) => {
  const { first, second, id, give } = await household();
  await edit(first, 'medicine', id, change);
  await syncInTurn(first);
  expect(await give(second)).toMatchObject({ asked, amount });
});

test('a new amount and new times, set apart, both hold, and an earlier dose keeps its own', async () => {
  const { first, second, id, give, seenBy } = await household();
  const schedule = { kind: 'daily', times: ['07:00'] };
  await give(first);
  await edit(first, 'medicine', id, { amount: '3 units' });
  await edit(second, 'medicine', id, { schedule });
  await syncInTurn(first, second);
  expect((await seenBy(second)).regimens).toMatchObject([
    { medicine: { amount: '3 units', schedule }, doses: [{ amount: '2 units' }] },
  ]);
});

const REFUSED = { reaction: { kind: 'refused', severity: 1 } };
const TREAT = { foods: [{ ...sampleMeal('').foods[0], amount: { grams: 2 } }] };
const meal = (hoursAgo, differences) => (petId) => [
  'meal',
  sampleMeal(petId, { at: now - hoursAgo * HOUR_MS, ...differences }),
];
const offFood = (petId) => ['symptom', sampleSymptom(petId, { at: now, signs: ['refused'] })];

test.each([
  ['a refused meal', ['not-eating'], [meal(3), meal(1, REFUSED)]],
  ['refusal logged as a symptom', ['not-eating'], [offFood]],
  ['a refused meal and then a treat', ['not-eating'], [meal(2, REFUSED), meal(1, TREAT)]],
  ['a refused meal and then one eaten', [], [meal(2, REFUSED), meal(1)]],
  ['a meal refused at the dose before', [], [meal(12, REFUSED)]],
])('after %s, the member who gives insulin is asked %j', async (_story, asked, entries) => {
  const { first, second, petId, give } = await household();
  for (const entry of entries) await add(first, ...entry(petId));
  await syncInTurn(first);
  expect((await give(second)).asked).toEqual(asked);
});

test('a wrong clock, and backup that is off, are each said', async () => {
  const { first, second, give } = await household();
  first.conditions.clockErrorMs = 12 * HOUR_MS;
  await second.sync.setBackup(false);
  expect((await give(first)).asked).toEqual(['wrong-clock']);
  expect((await give(second)).asked).toEqual(['unchecked']);
});

test('a dose still counts once its giver’s account is deleted', async () => {
  const { first, second, member, give, seenBy } = await household();
  await give(second);
  await syncInTurn(second);
  expect(await ok(member.api.call(previewDeletion, {}))).toMatchObject({
    losses: { entries: 0 },
    dosesKept: 1,
  });
  await deleteAccountOf(server, member);
  await syncInTurn(first);
  expect((await seenBy(first)).doses).toMatchObject([{ authorId: null }]);
  expect((await give(first)).asked).toEqual(['already-given']);
});

test('a dose that is moved back to the evening before answers that turn', async () => {
  const { first, give } = await household();
  const dose = await give(first);
  expect(await loadCorrectedDueAt(first.records, dose, now - 11 * HOUR_MS)).toBe(
    dose.dueAt - 12 * HOUR_MS,
  );
});
