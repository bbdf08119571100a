import { checkTag } from '@pfs/core/food/verdict';
import { deleteAccountOf } from '@pfs/server/test/emailed-code';
import { expect, test } from 'vitest';
import { sampleMeal } from '../../../../../packages/core/test/sample-records';
import { scanAfter, typing } from '../../../../../packages/core/test/scan-steps';
import { add } from '../../../test/edit-records';
import { RECORD_SAMPLES } from '../../../test/record-samples';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { openDevice, syncInTurn } from '../../../test/test-device';

const server = await serverForThisFile();

test('a correction from before the upgrade outlives its author’s account', async () => {
  const { owner, member, first, second, petId } = await sharedHousehold(server);
  const corrected = { ...scanAfter(typing('lamb, rice, chicken fat')), recipe: 'corrected' };
  const food = await second.records.food(await add(second, 'scan', corrected));
  const copy = {
    ...food,
    recipe: 'first',
    product: { ...food.product, ingredients: ['lamb', 'rice'] },
  };
  await add(first, 'trial', { ...RECORD_SAMPLES.trial.create(petId), foods: [copy] });
  await add(
    first,
    'meal',
    sampleMeal(petId, { foods: [{ ...copy, amount: { grams: 9 }, kcalPerKg: null }] }),
  );
  await syncInTurn(second, first);
  await deleteAccountOf(server, member);
  const newPhone = await openDevice(server, owner);
  await syncInTurn(first, newPhone);

  expect(await newPhone.records.list('scan')).toEqual([]);
  for (const type of ['trial', 'meal'] as const) {
    const [{ foods }] = await newPhone.records.list(type);
    expect(checkTag(foods[0], 'chicken', 'cat')).toMatchObject({ level: 'avoid' });
  }
});
