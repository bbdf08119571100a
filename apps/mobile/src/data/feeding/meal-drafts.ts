import { mealEntrySchema, withKnownEnergy } from '@pfs/core/diary/feeding/entries';
import { DAY_MS } from '@pfs/core/values/days';
import { idSchema, instantSchema } from '@pfs/core/values/schemas';
import { z } from 'zod';
import type { HouseholdData, LocalCollection, LocalStore, Records } from '../household-data';

const KEPT_FOR_MS = 7 * DAY_MS;

const mealDraftSchema = z.object({
  /** The id that the meal will have, so that a draft which outlives its save can't be saved twice. */
  mealId: idSchema,
  petId: idSchema,
  /** The scan that the entry was opened from. Logging a scan leaves the pet's other draft alone. */
  scanId: idSchema.nullable(),
  savedAt: instantSchema,
  entry: mealEntrySchema,
  /** For an edit of a saved meal, the entry that it started from. */
  opened: mealEntrySchema.nullable().default(null),
});
export type MealDraft = z.infer<typeof mealDraftSchema>;

export const MEAL_DRAFTS: LocalCollection<MealDraft> = {
  name: 'meal-drafts',
  schema: mealDraftSchema,
};

export function saveMealDraft(local: LocalStore, draft: MealDraft): Promise<void> {
  return local.put(MEAL_DRAFTS, draft.mealId, draft);
}

export function discardMealDraft(local: LocalStore, mealId: string): Promise<void> {
  return local.remove(MEAL_DRAFTS, mealId);
}

/** A label may have been corrected since the draft was left. */
async function withCurrentFoods(records: Records, draft: MealDraft): Promise<MealDraft> {
  const foods = await Promise.all(
    draft.entry.foods.map(async (food) => {
      const [current] = await records.currentFoods(
        food.chosen ? [{ ...food.chosen, kcalPerKg: food.chosen.product.kcalPerKg }] : [],
      );
      return { ...food, chosen: current ? withKnownEnergy(current) : null };
    }),
  );
  return { ...draft, entry: { ...draft.entry, foods } };
}

/** Newest first. Also discards any pet's drafts that are a week old, saved, or of a deleted meal. */
export async function loadMealDrafts(
  { local, records }: HouseholdData,
  petId: string,
  now: number,
): Promise<MealDraft[]> {
  const drafts: MealDraft[] = [];
  for (const draft of await local.list(MEAL_DRAFTS)) {
    const isEdit = draft.opened !== null;
    const hasMeal = (await records.get('meal', draft.mealId)) !== null;
    const isSpent = now - draft.savedAt > KEPT_FOR_MS || hasMeal !== isEdit;
    if (isSpent) await discardMealDraft(local, draft.mealId);
    else if (draft.petId === petId) drafts.push(await withCurrentFoods(records, draft));
  }
  return drafts.sort((first, second) => second.savedAt - first.savedAt);
}
