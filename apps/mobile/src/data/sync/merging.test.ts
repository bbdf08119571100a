import { blankPlan } from '@pfs/core/diary/feeding/plan';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { sampleMeal } from '../../../../../packages/core/test/sample-records';
import { add, edit, remove } from '../../../test/edit-records';
import { serverForThisFile, sharedHousehold } from '../../../test/shared-household';
import { syncInTurn } from '../../../test/test-device';

const YEAR_MS = 365 * 86_400_000;

const server = await serverForThisFile();

describe.each(['owner', 'member'])('offline edits, when the %s syncs first', (leader) => {
  async function apart() {
    const household = await sharedHousehold(server);
    const devices = [household.first, household.second];
    if (leader === 'member') devices.reverse();
    async function merged(type) {
      await syncInTurn(...devices, ...devices);
      const [ours, theirs] = await Promise.all(devices.map(({ records }) => records.list(type)));
      expect(ours).toEqual(theirs);
      expect(devices.map(({ status }) => status().waiting)).toEqual([0, 0]);
      return ours;
    }
    return { ...household, merged };
  }

  it("keep the weight and both members' sensitivities", async () => {
    const { first, second, petId, merged } = await apart();
    await edit(first, 'pet', petId, { sensitivities: ['chicken'] });
    await server.advanceClock(1000);
    await edit(second, 'pet', petId, { weightKg: 5, sensitivities: ['dairy'] });

    const [pet] = await merged('pet');
    expect(pet.weightKg).toBe(5);
    expect(pet.sensitivities.sort()).toEqual(['chicken', 'dairy']);
  });

  it('keep the later value of one field, whatever the clocks say', async () => {
    const { first, second, petId, merged } = await apart();
    first.conditions.clockErrorMs = YEAR_MS;
    second.conditions.clockErrorMs = -YEAR_MS;
    await syncInTurn(first, second);
    await edit(first, 'pet', petId, { name: 'Sooner' });
    await server.advanceClock(1000);
    await edit(second, 'pet', petId, { name: 'Later' });

    expect(await merged('pet')).toMatchObject([{ name: 'Later' }]);
  });

  it("make one plan of two, with each member's choices", async () => {
    const { first, second, petId, merged } = await apart();
    await add(first, 'plan', { ...blankPlan(petId), kcalTarget: 240 }, petId);
    await server.advanceClock(1000);
    await add(second, 'plan', { ...blankPlan(petId), treats: true }, petId);

    expect(await merged('plan')).toMatchObject([{ kcalTarget: 240, treats: true }]);
  });

  it('never bring back a deleted meal', async () => {
    const { first, second, petId, merged } = await apart();
    const mealId = await add(first, 'meal', sampleMeal(petId));
    await syncInTurn(first, second);
    await remove(first, 'meal', mealId);
    await server.advanceClock(1000);
    await edit(second, 'meal', mealId, { note: 'Ate it all' });

    expect(await merged('meal')).toEqual([]);
  });

  it('leave nothing of a deleted pet, not even a meal that was logged meanwhile', async () => {
    const { first, second, petId, merged } = await apart();
    await remove(first, 'pet', petId);
    const mealId = await add(second, 'meal', sampleMeal(petId));

    expect(await merged('meal')).toEqual([]);
    const stored = server.db.selectFrom('records').select('cells').where('id', '=', mealId);
    expect(await stored.execute()).toEqual([{ cells: null }]);
  });
});

it('lets members edit in turn while their clocks jump a year ahead and behind', async () => {
  const { first, second, petId } = await sharedHousehold(server);
  for (const [turn, years] of [1, -1, -2, 2, 3, -3].entries()) {
    const [editor, reader] = turn % 2 ? [second, first] : [first, second];
    editor.conditions.clockErrorMs = years * YEAR_MS;
    await edit(editor, 'pet', petId, { weightKg: 10 - turn });
    await syncInTurn(editor, reader);

    const pet = await reader.records.get('pet', petId);
    expect(pet.weightKg).toBe(10 - turn);
    expect(Math.abs(pet.updatedAt - server.clock.now())).toBeLessThan(1000);
  }
});

it('carries any text unchanged, even a NUL and half an emoji', async () => {
  const { first, second, petId, owner } = await sharedHousehold(server);
  const meal = sampleMeal(petId, { note: 'Hühnchen, рвота 🤮 \0 \ud83d \\u0000 "\'; --' });
  const mealId = await add(first, 'meal', meal);
  await syncInTurn(first, second);

  expect(await second.records.get('meal', mealId)).toMatchObject({ ...meal, authorId: owner.id });
});

it('keeps a birth date on its way from Auckland to Los Angeles', async () => {
  const { first, second, petId } = await sharedHousehold(server);
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv('TZ', 'Pacific/Auckland');
  await edit(first, 'pet', petId, { birthDate: '2021-01-01' });
  await syncInTurn(first);
  vi.stubEnv('TZ', 'America/Los_Angeles');
  await syncInTurn(second);

  expect(await second.records.get('pet', petId)).toMatchObject({ birthDate: '2021-01-01' });
});
