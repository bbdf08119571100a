import { randomUUID } from 'node:crypto';
import { foodEntryOf } from '@pfs/core/diary/feeding/entries';
import { weightEntry } from '@pfs/core/diary/feeding/typed-amount';
import { DAY_MS } from '@pfs/core/values/days';
import { expect, test } from 'vitest';
import { sampleMeal, samplePet } from '../../../../../packages/core/test/sample-records';
import { add, remove } from '../../../test/edit-records';
import { openTestData } from '../../../test/test-data';
import { loadMealDrafts, MEAL_DRAFTS, saveMealDraft, type MealDraft } from './meal-drafts';

async function withDraft() {
  const data = await openTestData();
  const draft: MealDraft = {
    mealId: randomUUID(),
    petId: await add(data, 'pet', samplePet()),
    scanId: null,
    savedAt: 0,
    opened: null,
    entry: {
      when: { day: '', time: '07:40', openedAt: 0, utcOffsetMinutes: 60 },
      unitSystem: 'us',
      foods: [foodEntryOf(null, weightEntry('5,'))],
      eatenShare: 1,
      reaction: null,
      severity: 1,
      note: 'Half a ',
    },
  };
  await saveMealDraft(data.local, draft);
  return { data, draft };
}

test('a draft is kept exactly as typed for seven days, for its own pet', async () => {
  const { data, draft } = await withDraft();
  expect(await loadMealDrafts(data, randomUUID(), 0)).toEqual([]);
  expect(await loadMealDrafts(data, draft.petId, 7 * DAY_MS)).toEqual([draft]);
  expect(await loadMealDrafts(data, draft.petId, 7 * DAY_MS + 1)).toEqual([]);
  expect(await data.local.list(MEAL_DRAFTS)).toEqual([]);
});

test('a draft is not offered again if the app closed just after its meal was saved', async () => {
  const { data, draft } = await withDraft();
  await add(data, 'meal', sampleMeal(draft.petId), draft.mealId);
  expect(await loadMealDrafts(data, draft.petId, 0)).toEqual([]);
});

test('an edit is kept for as long as its meal is', async () => {
  const { data, draft } = await withDraft();
  const edit = { ...draft, opened: { ...draft.entry, note: '' } };
  await add(data, 'meal', sampleMeal(draft.petId), draft.mealId);
  await saveMealDraft(data.local, edit);
  expect(await loadMealDrafts(data, draft.petId, 0)).toEqual([edit]);
  await remove(data, 'meal', draft.mealId);
  expect(await loadMealDrafts(data, draft.petId, 0)).toEqual([]);
});
