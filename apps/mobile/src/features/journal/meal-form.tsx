import { observationOf } from '@pfs/core/diary/symptoms/episodes';
import { UNITS } from '@pfs/core/values/units';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { FormWhen } from '../../fields/form-when';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { EntryPage } from '../../parts/entry-page';
import { UrgentSigns } from '../../parts/urgent-signs';
import { foodNamesText } from '../../text/feeding';
import { Button } from '../../ui/button';
import { FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/notice';
import { Loaded } from '../../ui/states';
import { Note } from '../../ui/text';
import { EatenField } from './eaten-field';
import { momentText } from './journal-text';
import { editsOf, mealFormSchema, mealOf } from './meal-entry';
import { MealFoods } from './meal-foods';
import { ReactionFields } from './reaction-fields';
import { useDraftAutosave } from './use-draft-autosave';
import {
  useMealOpening,
  type MealOpening,
  type MealSubject,
  type Typing,
} from './use-meal-opening';
import { useSaveMeal } from './use-save-meal';

interface MealFormProps extends MealSubject {
  /** Shown under the fields. */
  children?: ReactNode;
}

export function MealForm(props: MealFormProps) {
  const { query, reportTyping } = useMealOpening(props);
  return (
    <Loaded query={query}>
      {(opening) => (
        <OpenMealForm
          key={`${opening.mealId} ${opening.draftedAt}`}
          {...props}
          {...opening}
          onTyping={reportTyping}
          onDiscarded={() => void query.refetch()}
        />
      )}
    </Loaded>
  );
}

interface OpenMealFormProps extends MealFormProps, MealOpening {
  onTyping: (typing: Typing | null) => void;
  onDiscarded: () => void;
}

function useMealForm(props: OpenMealFormProps) {
  const { pet, meal, mealId, scanId, known, untouched, resumed, draftedAt, onTyping } = props;
  const navigation = useNavigation();
  const { timeZone } = useFormats();
  const { clock } = usePlatform();
  const { removeWithUndo } = useWrite();
  const save = useSaveMeal(pet, mealId, meal);
  const initialValues = resumed ?? untouched;

  const form = useForm({
    initialValues,
    schema: useMemo(
      () => mealFormSchema(initialValues.unitSystem, timeZone, clock.now, known),
      [initialValues, timeZone, clock, known],
    ),
    async onSubmit(typed, { values }) {
      if (await save(mealOf(typed, values, { meal, entry: untouched }), typed)) leave();
    },
  });
  const isUnsaved = form.dirty || resumed !== null;
  const endDraft = useDraftAutosave(
    { mealId, petId: pet.id, scanId, opened: meal && untouched },
    isUnsaved ? form.values : null,
  );
  const release = useLeaveGuard(meal !== null && form.dirty, endDraft);

  // An old draft that was only looked at stays with its own pet.
  const movesWithPet = form.dirty || (resumed !== null && draftedAt === null);
  useEffect(() =>
    onTyping(
      movesWithPet ? { mealId, petId: pet.id, edits: editsOf(form.values, untouched) } : null,
    ),
  );

  function leave() {
    void endDraft();
    release();
    navigation.goBack();
  }

  async function remove() {
    if (await removeWithUndo('meal', mealId, 'Meal deleted')) leave();
  }

  return { form, leave, remove, endDraft };
}

function OpenMealForm(props: OpenMealFormProps) {
  const { pet, meal, draftedAt, habits, known, onDiscarded, children } = props;
  const { form, leave, remove, endDraft } = useMealForm(props);
  const { isPro } = useProGate();
  const formats = useFormats();
  const today = useToday();
  const observations = (
    <>
      <ReactionFields />
      <FormText name="note" label="Note" multiline />
    </>
  );
  const { reaction, severity, note, when } = form.values;
  const seen = observationOf(reaction && { kind: reaction, severity });
  return (
    <EntryPage
      form={form}
      record={meal}
      alert={<UrgentSigns pet={pet} entry={{ ...seen, id: props.mealId, day: when.day, note }} />}
      onDelete={remove}
    >
      {draftedAt !== null && (
        <Notice
          tone="accent"
          message={`Resumed your draft from ${momentText(draftedAt, today, formats)}.`}
        >
          <Button
            label="Discard draft"
            variant="plain"
            onPress={isPro ? () => endDraft().then(onDiscarded) : leave}
          />
        </Notice>
      )}
      {meal && (
        <Note numberOfLines={2}>
          {foodNamesText(meal.foods)} · {momentText(meal, today, formats)}
        </Note>
      )}
      {/* A saved meal is most often opened to add a reaction. */}
      {meal && <EatenField />}
      {meal && observations}
      <MealFoods
        pet={pet}
        habits={habits}
        known={known}
        unit={UNITS[form.values.unitSystem].food}
      />
      {!meal && <EatenField />}
      <FormWhen name="when" today={today} />
      {!meal && observations}
      {children}
    </EntryPage>
  );
}
