import { foodsToOffer, type FeedingHabits } from '@pfs/core/diary/feeding/usual-meal';
import type { Food } from '@pfs/core/food/food';
import type { Stored } from '@pfs/core/sync/record-types';
import { momentAt } from '@pfs/core/values/moment';
import { UNITS } from '@pfs/core/values/units';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { loadMealDrafts, type MealDraft } from '../../data/feeding/meal-drafts';
import { loadFeedingHabits } from '../../data/feeding/meals';
import { loadAllowedFoods } from '../../data/trial/trials';
import { FormWhen } from '../../fields/form-when';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useOpeningQuery } from '../../hooks/use-opening-query';
import { usePlatform } from '../../hooks/use-platform';
import { useWrite } from '../../hooks/use-write';
import { EntryPage } from '../../parts/entry-page';
import { foodNamesText } from '../../text/feeding';
import { Button } from '../../ui/button';
import { FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/notice';
import { Loaded } from '../../ui/states';
import { Note } from '../../ui/text';
import { momentText } from './journal-text';
import { mealFormSchema, newMealEntry, savedMealEntry, withUntouchedValues } from './meal-entry';
import { MealFoods } from './meal-foods';
import { ReactionFields } from './reaction-fields';
import { useDraftAutosave } from './use-draft-autosave';
import { useSaveMeal } from './use-save-meal';

interface MealFormProps {
  pet: Stored<'pet'>;
  /** Null for a new meal. */
  meal: Stored<'meal'> | null;
  /** The food that a new meal starts with. */
  scanId: string | null;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function MealForm(props: MealFormProps) {
  const { pet, meal, scanId } = props;
  const { clock, newId } = usePlatform();
  const today = useToday();
  const query = useOpeningQuery(['meal-form'], async (data) => {
    const drafts = meal ? [] : await loadMealDrafts(data, pet.id, clock.now());
    const draft = drafts.find((other) => other.scanId === scanId) ?? null;
    const habits = await loadFeedingHabits(data.records, pet, today);
    const trialFoods = await loadAllowedFoods(
      data.records,
      pet.id,
      momentAt(clock.now(), clock.timeZone()),
      clock.timeZone(),
    );
    return {
      mealId: meal?.id ?? draft?.mealId ?? newId(),
      draft,
      scanned: scanId === null ? null : await data.records.food(scanId),
      habits,
      known: foodsToOffer(habits, trialFoods, await data.records.foods({ kind: 'saved' })),
    };
  });
  return (
    <Loaded query={query}>
      {(opening) => (
        <OpenMealForm
          key={opening.mealId}
          {...props}
          {...opening}
          onDiscarded={() => void query.refetch()}
        />
      )}
    </Loaded>
  );
}

interface OpenMealFormProps extends MealFormProps {
  mealId: string;
  draft: MealDraft | null;
  scanned: Food | null;
  habits: FeedingHabits;
  known: Food[];
  onDiscarded: () => void;
}

function useMealForm({
  pet,
  meal,
  mealId,
  scanId,
  draft,
  scanned,
  habits,
  known,
}: OpenMealFormProps) {
  const navigation = useNavigation();
  const formats = useFormats();
  const { clock } = usePlatform();
  const { removeWithUndo } = useWrite();
  const save = useSaveMeal(pet, mealId, meal);
  const [initialValues] = useState(() =>
    meal
      ? savedMealEntry(meal, formats)
      : (draft?.entry ?? newMealEntry(habits, scanned, clock.now(), formats)),
  );

  const form = useForm({
    initialValues,
    schema: useMemo(
      () => mealFormSchema(initialValues.unitSystem, formats.timeZone, clock.now, known),
      [initialValues, formats, clock, known],
    ),
    async onSubmit(typed, { values }) {
      if (!(await save(withUntouchedValues(typed, values, meal && { meal, entry: initialValues }))))
        return;
      void endDraft();
      leave();
    },
  });
  const isDraft = meal === null && (form.dirty || draft !== null);
  const endDraft = useDraftAutosave(
    { mealId, petId: pet.id, scanId },
    isDraft ? form.values : null,
  );
  const release = useLeaveGuard(meal !== null && form.dirty);

  function leave() {
    release();
    navigation.goBack();
  }

  async function remove() {
    if (await removeWithUndo('meal', mealId, 'Meal deleted')) leave();
  }

  return { form, remove, endDraft };
}

function OpenMealForm(props: OpenMealFormProps) {
  const { pet, meal, draft, habits, known, onDiscarded, children } = props;
  const { form, remove, endDraft } = useMealForm(props);
  const formats = useFormats();
  const today = useToday();
  const observations = (
    <>
      <ReactionFields />
      <FormText name="note" label="Note" multiline />
    </>
  );
  return (
    <EntryPage form={form} record={meal} onDelete={remove}>
      {draft && (
        <Notice
          tone="accent"
          message={`Resumed your draft from ${momentText(draft.savedAt, today, formats)}.`}
        >
          <Button
            label="Discard draft"
            variant="plain"
            onPress={() => endDraft().then(onDiscarded)}
          />
        </Notice>
      )}
      {meal && (
        <Note numberOfLines={2}>
          {foodNamesText(meal.foods)} · {momentText(meal, today, formats)}
        </Note>
      )}
      {/* A saved meal is most often opened to add a reaction. */}
      {meal && observations}
      <MealFoods
        pet={pet}
        habits={habits}
        known={known}
        unit={UNITS[form.values.unitSystem].food}
      />
      <FormWhen name="when" today={today} />
      {!meal && observations}
      {children}
    </EntryPage>
  );
}
