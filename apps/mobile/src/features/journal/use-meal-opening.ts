import type { MealEntry } from '@pfs/core/diary/feeding/entries';
import { foodsToOffer, type FeedingHabits } from '@pfs/core/diary/feeding/usual-meal';
import type { Food } from '@pfs/core/food/food';
import type { Stored } from '@pfs/core/sync/record-types';
import { momentAt } from '@pfs/core/values/moment';
import { useRef } from 'react';
import { loadMealDrafts, saveMealDraft } from '../../data/feeding/meal-drafts';
import { loadFeedingHabits } from '../../data/feeding/meals';
import { loadAllowedFoods } from '../../data/trial/trials';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useOpeningQuery } from '../../hooks/use-opening-query';
import { usePlatform } from '../../hooks/use-platform';
import { editsOf, newMealEntry, savedMealEntry } from './meal-entry';

export interface MealSubject {
  /** If this changes, what has been typed moves to the other pet. */
  pet: Stored<'pet'>;
  /** Null for a new meal. */
  meal: Stored<'meal'> | null;
  /** The food that a new meal starts with. */
  scanId: string | null;
  /** Which of the pet's drafts a new meal resumes. Otherwise it is the newest. */
  draftId?: string;
}

export interface MealOpening {
  mealId: string;
  habits: FeedingHabits;
  known: Food[];
  /** The entry before anyone typed in it. */
  untouched: MealEntry;
  /** The entry with earlier typing in it, if there was any. */
  resumed: MealEntry | null;
  /** When that typing was left, unless it has only just moved from another pet. */
  draftedAt: number | null;
}

export interface Typing {
  mealId: string;
  petId: string;
  edits: Partial<MealEntry>;
}

/** Loads what the meal form opens with. The form reports its typing, to carry it to another pet. */
export function useMealOpening({ pet, meal, scanId, draftId }: MealSubject) {
  const { clock, newId } = usePlatform();
  const formats = useFormats();
  const today = useToday();
  const typing = useRef<Typing | null>(null);

  const query = useOpeningQuery(['meal-form', pet.id], async (data): Promise<MealOpening> => {
    const { records, local } = data;
    const [now, { timeZone }] = [clock.now(), formats];
    const [drafts, habits, trialFoods, saved, scanned] = await Promise.all([
      loadMealDrafts(data, pet.id, now),
      loadFeedingHabits(records, pet, today),
      loadAllowedFoods(records, pet.id, momentAt(now, timeZone), timeZone),
      records.foods({ kind: 'saved' }),
      scanId === null ? null : records.food(scanId),
    ]);
    const untouched = meal
      ? savedMealEntry(meal, formats)
      : newMealEntry(habits, scanned, now, formats);
    const offered = { habits, known: foodsToOffer(habits, trialFoods, saved), untouched };

    if (typing.current && typing.current.petId !== pet.id) {
      const { mealId, edits } = typing.current;
      const entry = { ...untouched, ...edits };
      // Under the same id, it takes the place of the first pet's draft.
      await saveMealDraft(local, {
        mealId,
        petId: pet.id,
        scanId,
        savedAt: now,
        entry,
        opened: null,
      });
      return { ...offered, mealId, resumed: entry, draftedAt: null };
    }

    const candidates = drafts.filter((other) =>
      meal ? other.mealId === meal.id : other.opened === null && other.scanId === scanId,
    );
    const draft = candidates.find(({ mealId }) => mealId === draftId) ?? candidates[0];
    return {
      ...offered,
      mealId: meal?.id ?? draft?.mealId ?? newId(),
      resumed: draft?.opened
        ? { ...untouched, ...editsOf(draft.entry, draft.opened) }
        : (draft?.entry ?? null),
      draftedAt: draft?.savedAt ?? null,
    };
  });

  function reportTyping(typed: Typing | null) {
    typing.current = typed;
  }

  return { query, reportTyping };
}
