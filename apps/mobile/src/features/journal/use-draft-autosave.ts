import type { MealEntry } from '@pfs/core/diary/feeding/entries';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { discardMealDraft, saveMealDraft, type MealDraft } from '../../data/feeding/meal-drafts';
import { useCloseWarning } from '../../hooks/use-close-warning';
import { useData } from '../../hooks/use-data';
import { usePlatform } from '../../hooks/use-platform';
import { STORAGE_FAILED } from '../../text/saving';
import { showToast } from '../../ui/toast';

const AUTOSAVE_EVERY_MS = 5000;

/**
 * Keeps `entry` as a draft: every few seconds, when the app is put away, and on leaving. A null
 * entry has nothing worth keeping. Gives a function that ends the draft.
 */
export function useDraftAutosave(
  ids: Omit<MealDraft, 'entry' | 'savedAt'>,
  entry: MealEntry | null,
) {
  const { local } = useData();
  const { clock, foreground } = usePlatform();
  const [kept, setKept] = useState(entry);
  const ended = useRef(false);
  const isBehind = entry !== kept;

  const keep = useEffectEvent(() => {
    if (ended.current || !isBehind) return;
    const writing = entry
      ? saveMealDraft(local, { ...ids, entry, savedAt: clock.now() })
      : discardMealDraft(local, ids.mealId);
    writing.then(
      () => setKept(entry),
      () => showToast(STORAGE_FAILED),
    );
  });

  useEffect(() => {
    const timer = setInterval(() => keep(), AUTOSAVE_EVERY_MS);
    const unsubscribe = foreground.subscribe(() => keep());
    return () => {
      clearInterval(timer);
      unsubscribe();
      keep();
    };
  }, [foreground]);

  useCloseWarning(isBehind);

  return function endDraft(): Promise<void> {
    ended.current = true;
    return discardMealDraft(local, ids.mealId);
  };
}
