import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@pfs/core/values/days';
import { expect, test } from 'vitest';
import { samplePet } from '../../../../../packages/core/test/sample-records';
import { add } from '../../../test/edit-records';
import { openTestData } from '../../../test/test-data';
import { testSignal } from '../../../test/test-signal';
import { deleteCare, saveCare, undoDeleteCare } from './care-actions';

/** A cat weighed at 4 kg on day 1 and 4.5 kg on day 10. */
async function weighedTwice() {
  const pro = testSignal(true);
  const { records } = await openTestData({ pro });
  const petId = await add({ records }, 'pet', samplePet());

  async function weigh(day: number, weightKg: number, id: string = randomUUID()) {
    await saveCare(records, id, await records.get('care', id), {
      petId,
      at: day * DAY_MS,
      detail: { kind: 'weight', weightKg },
    });
    return (await records.get('care', id))!;
  }

  const profileKg = async () => (await records.get('pet', petId))?.weightKg;
  return {
    records,
    pro,
    petId,
    weigh,
    profileKg,
    older: await weigh(1, 4),
    newest: await weigh(10, 4.5),
  };
}

test('logging or editing the newest weight updates the pet', async () => {
  const { weigh, profileKg, newest } = await weighedTwice();
  expect(await profileKg()).toBe(4.5);
  await weigh(10, 4.6, newest.id);
  expect(await profileKg()).toBe(4.6);
});

test('older weights, and other care, leave the pet alone', async () => {
  const { records, petId, weigh, profileKg, older } = await weighedTwice();
  await weigh(5, 4.1);
  await deleteCare(records, await weigh(1, 3.9, older.id));
  await saveCare(records, randomUUID(), null, {
    petId,
    at: 20 * DAY_MS,
    detail: { kind: 'walk', minutes: 30, distanceKm: null },
  });
  expect(await profileKg()).toBe(4.5);
});

test('redating a weight hands the profile to whichever is then newest', async () => {
  const { weigh, profileKg, newest } = await weighedTwice();
  await weigh(0, 4.5, newest.id);
  expect(await profileKg()).toBe(4);
  await weigh(2, 4.5, newest.id);
  expect(await profileKg()).toBe(4.5);
});

test('deleting the newest weight goes back to the one before, and Undo returns it', async () => {
  const { records, profileKg, newest } = await weighedTwice();
  await deleteCare(records, newest);
  expect(await profileKg()).toBe(4);
  expect(await undoDeleteCare(records, newest)).toBe(true);
  expect(await profileKg()).toBe(4.5);
});

test('weights can be deleted without Pro, and the last one to go stays on the profile', async () => {
  const { records, pro, profileKg, older, newest } = await weighedTwice();
  pro.set(false);
  expect([await deleteCare(records, newest), await deleteCare(records, older)]).toEqual([
    'saved',
    'saved',
  ]);
  expect(await profileKg()).toBe(4);
});
