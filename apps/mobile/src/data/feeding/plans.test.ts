import { expect, test } from 'vitest';
import { mainFood } from '../../../../../packages/core/test/sample-plans';
import { editPlan } from '../../../test/edit-records';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { syncInTurn } from '../../../test/test-device';
import { loadPlan } from './plans';

const server = await serverForThisFile();

const wet = mainFood({ name: 'Pâté', kcalPerKg: 900 });
const kibble = mainFood({ kcalPerKg: 4100 });
const fixed = (name) => ({
  ...mainFood({ name, kcalPerKg: 1000 }),
  perDay: { grams: 10 },
});
const adding =
  (name) =>
  ({ fixedFoods }) => ({ fixedFoods: [...fixedFoods, fixed(name)] });
const weighingOut = (plan) => ({
  mainFood: { ...plan.mainFood, amount: { per: 'meal', grams: 140 } },
});
const doublingPouch = ({ fixedFoods }) => ({
  fixedFoods: fixedFoods.map((food) =>
    food.product.name === 'Pouch' ? { ...food, perDay: { grams: 20 } } : food,
  ),
});

/** Gives each food's name and grams a day, once two members' edits have met, in both orders. */
async function merged(start, ...edits) {
  const results = [];
  for (const [earlier, later] of [edits, edits.toReversed()]) {
    const { first, second, petId } = await sharedHousehold(server);
    if (start) await editPlan(first, petId, () => start);
    await syncInTurn(first, second);
    await editPlan(first, petId, earlier);
    await server.advanceClock(1000);
    await editPlan(second, petId, later);
    await syncInTurn(first, second, first);
    const { portions } = await loadPlan(
      first.records,
      await first.records.get('pet', petId),
      '2027-01-07',
    );
    results.push(
      Object.fromEntries(portions.map(({ name, perDay }) => [name, Math.round(perDay.grams)])),
    );
  }
  expect(results[1]).toEqual(results[0]);
  return results[0];
}

test('two members who each start a plan get one plan with both choices', async () => {
  expect(
    await merged(
      null,
      () => ({ mainFood: kibble }),
      () => ({ kcalTarget: 205 }),
    ),
  ).toEqual({ Kibble: 50 });
  expect(await merged(null, adding('Chew'), adding('Pouch'))).toEqual({ Chew: 10, Pouch: 10 });
});

test('one member’s grams of wet food neither land on the kibble that another chose nor undo the choice', async () => {
  expect(await merged({ mainFood: wet }, weighingOut, () => ({ mainFood: kibble }))).toEqual({
    Kibble: 60,
  });
});

test('removing or adding one food survives an edit of another', async () => {
  const start = { fixedFoods: [fixed('Chew'), fixed('Pouch')] };
  const removingChew = ({ fixedFoods }) => ({ fixedFoods: fixedFoods.slice(1) });
  expect(await merged(start, removingChew, doublingPouch)).toEqual({ Pouch: 20 });
  expect(await merged(start, adding('Treat'), doublingPouch)).toEqual({
    Chew: 10,
    Pouch: 20,
    Treat: 10,
  });
});

test('a food that is chosen again starts without its old amount', async () => {
  const { first, petId } = await sharedHousehold(server);
  for (const edit of [
    () => ({ mainFood: wet }),
    weighingOut,
    () => ({ mainFood: kibble }),
    () => ({ mainFood: wet }),
  ]) {
    await editPlan(first, petId, edit);
  }
  expect((await first.records.get('plan', petId)).mainFood).toEqual(wet);
});
