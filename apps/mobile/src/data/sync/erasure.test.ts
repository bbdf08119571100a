import { getProfile, previewDeletion } from '@pfs/core/api/account';
import { createHousehold, leaveHousehold } from '@pfs/core/api/households';
import { labelOf } from '@pfs/core/reading/scan/label';
import { photoIdsIn } from '@pfs/core/reading/scan/scan';
import { deleteAccountOf } from '@pfs/server/test/emailed-code';
import { ok } from '@pfs/server/test/test-server';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { photo, scanAfter } from '../../../../../packages/core/test/scan-steps';
import { add, edit } from '../../../test/edit-records';
import { SAMPLE_PHOTO } from '../../../test/sample-photo';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { openDevice, syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();

const ENTRIES = {
  meal: (petId, at) => ['meal', sampleMeal(petId, { at })],
  walk: (petId, at) => [
    'care',
    { petId, at, detail: { kind: 'walk', minutes: 20, distanceKm: null } },
  ],
  weighing: (petId, at, place) => [
    'care',
    { petId, at, detail: { kind: 'weight', weightKg: 5 + place } },
  ],
};

const diaries = fc.array(
  fc.record({
    kind: fc.constantFrom('meal', 'walk', 'weighing', 'weighing'),
    byOwner: fc.boolean(),
    pet: fc.nat(1),
    at: fc.constantFrom(9, 10, 1_700_000_000_000),
  }),
  { minLength: 8, maxLength: 16 },
);

const entriesOn = async ({ records }) => [
  ...(await records.list('meal')),
  ...(await records.list('care')),
];
const weightsOn = async ({ records }) =>
  (await records.list('pet')).map(({ weightKg }) => weightKg);

/** The member brings their copy into a household without Pro, so the server doesn't have it yet. */
async function moveOut(member, before) {
  await ok(member.api.call(leaveHousehold, {}));
  const { household } = await ok(member.api.call(createHousehold, { name: 'New flat' }));
  await before.close();
  const device = await openDevice(
    server,
    { ...member, householdId: household.id },
    { storage: before.storage },
  );
  await ok(device.earlierCopies.carryIn());
  await syncInTurn(device);
  return device;
}

async function losesWhatWasSaid(diary, { leaveRecords, hasLeft }) {
  const { owner, member, first, second, petId } = await sharedHousehold(server);
  const petIds = [petId, await add(first, 'pet', samplePet())];
  await add(first, 'scan', scanAfter());
  await syncInTurn(first, second);
  for (const [place, { kind, byOwner, pet, at }] of diary.entries()) {
    await add(byOwner ? first : second, ...ENTRIES[kind](petIds[pet], at, place));
  }
  await syncInTurn(first, second);
  const { losses } = await ok(owner.api.call(previewDeletion, {}));
  const device = hasLeft ? await moveOut(member, second) : second;
  const weights = await weightsOn(device);

  await deleteAccountOf(server, owner, { leaveRecords });
  await server.setPro(member, true);
  await syncInTurn(device);

  const lost = leaveRecords ? 0 : losses.meals + losses.entries;
  const authors = (await entriesOn(device)).map(({ authorId }) => authorId);
  expect(authors).toHaveLength(diary.length - lost);
  expect(authors.filter(Boolean)).toEqual(
    diary.filter(({ byOwner }) => !byOwner).map(() => member.id),
  );
  if (!leaveRecords) expect(authors.filter((id) => id === null).length).toBeLessThanOrEqual(2);
  expect(await weightsOn(device)).toEqual(weights);
  expect(await device.records.list('scan')).toEqual([]);
  expect((await ok(member.api.call(getProfile, {}))).household.erasedRecords).toBe(
    lost + losses.scans,
  );
}

it.each([
  { leaveRecords: false, hasLeft: false },
  { leaveRecords: true, hasLeft: false },
  { leaveRecords: false, hasLeft: true },
  { leaveRecords: true, hasLeft: true },
])(
  'a member loses what the confirmation said, is told, and no weight changes: %o',
  { timeout: 60_000 },
  (how) =>
    fc.assert(
      fc.asyncProperty(diaries, (diary) => losesWhatWasSaid(diary, how)),
      { numRuns: 4 },
    ),
);

it('takes a deleted account’s photo out of another member’s scan, and leaves what it showed', async () => {
  const { owner, first, second } = await sharedHousehold(server);
  const scanId = await add(second, 'scan', scanAfter());
  await syncInTurn(second, first);
  const [source] = scanAfter(photo('Ingredients: chicken, rice, peas.')).sources;
  await edit(first, 'scan', scanId, {
    sources: [{ ...source, photoId: await first.photos.keep(SAMPLE_PHOTO) }],
  });
  await syncInTurn(first);

  await deleteAccountOf(server, owner);
  await syncInTurn(second);
  const scan = await second.records.get('scan', scanId);
  expect(photoIdsIn(scan)).toEqual([]);
  expect(labelOf(scan).product.ingredients).toContain('chicken');
});
