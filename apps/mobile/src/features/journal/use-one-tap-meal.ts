import type { Meal, MealFood } from '@pfs/core/diary/feeding/meal';
import type { Stored } from '@pfs/core/sync/record-types';
import { momentAt } from '@pfs/core/values/moment';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { findRecentMeal } from '../../data/feeding/meals';
import { amountDoubtText } from '../../fields/amount-field';
import { useData } from '../../hooks/use-data';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useAuthorName } from '../../hooks/use-session';
import { useSlipCheck } from '../../hooks/use-slip-check';
import { useWrite } from '../../hooks/use-write';
import { amountsText } from '../../text/amounts';
import { DOUBT_PROMPT } from '../../text/prompts';
import { useDialog } from '../../ui/dialog';

const DOUBLE_TAP_MS = 500;

export function useOneTapMeal(pet: Stored<'pet'>, habit: MealFood[]) {
  const { records } = useData();
  const { clock, newId, haptics, foreground } = usePlatform();
  const { write } = useWrite();
  const dialog = useDialog();
  const formats = useFormats();
  const authorName = useAuthorName();
  const confirmFoods = useSlipCheck();
  const [logged, setLogged] = useState<(Meal & { id: string }) | null>(null);
  const [busy, setBusy] = useState(false);
  // A second tap can land before React has drawn the busy button.
  const tapped = useRef(false);

  // Breakfast's "Logged" must not still be showing when the app is opened at supper.
  useEffect(() => foreground.subscribe(() => setLogged(null)), [foreground]);
  useFocusEffect(useCallback(() => () => setLogged(null), []));

  async function confirmNotJustFed(): Promise<boolean> {
    const recent = await findRecentMeal(records, pet, clock.now());
    if (recent === null) return true;
    return dialog.confirm({
      title: `${pet.name} has just been fed`,
      message: `${amountsText(recent.foods, formats)} was logged at ${formats.loggedTime(recent)} by ${authorName(recent.authorId)}.`,
      confirmLabel: 'Log another meal',
    });
  }

  /** Asks once: from then on the amounts are the habit. */
  async function confirmAmounts(foods: MealFood[]): Promise<boolean> {
    const message = amountDoubtText(foods, pet, formats);
    if (message === null || message === amountDoubtText(habit, pet, formats)) return true;
    return dialog.confirm({ title: DOUBT_PROMPT.title, message, confirmLabel: 'Log it' });
  }

  async function save(foods: MealFood[]) {
    const id = newId();
    const fields = {
      petId: pet.id,
      ...momentAt(clock.now(), formats.timeZone),
      foods,
      eatenShare: 1,
      reaction: null,
      note: null,
    };
    const isMeant =
      (await confirmNotJustFed()) &&
      (await confirmAmounts(foods)) &&
      (await confirmFoods(pet, fields));
    if (!isMeant) return;
    if (!(await write([{ action: 'create', type: 'meal', id, fields }]))) return;
    haptics.success();
    setLogged({ ...fields, id });
  }

  async function log(foods: MealFood[]) {
    if (tapped.current) return;
    tapped.current = true;
    setBusy(true);
    try {
      await Promise.all([
        save(foods),
        new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
      ]);
    } finally {
      tapped.current = false;
      setBusy(false);
    }
  }

  async function undo() {
    if (logged && (await write([{ action: 'delete', type: 'meal', id: logged.id }])))
      setLogged(null);
  }

  return { log, undo, logged, busy };
}
