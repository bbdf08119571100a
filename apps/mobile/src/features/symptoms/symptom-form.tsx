import type { Stored } from '@pfs/core/sync/record-types';
import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { FormWhen } from '../../fields/form-when';
import { useEntryExit } from '../../hooks/use-entry-exit';
import { useFormats, useToday } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useWrite } from '../../hooks/use-write';
import { EntryPage } from '../../parts/entry-page';
import { UrgentSigns } from '../../parts/urgent-signs';
import { observationText } from '../../text/symptoms';
import { FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Note } from '../../ui/text';
import { SignFields } from './sign-fields';
import { symptomEntryOf, symptomFormSchema } from './symptom-entry';
import { SymptomPhoto } from './symptom-photo';
import { useSaveSymptom } from './use-save-symptom';

interface SymptomFormProps {
  ref?: Ref<{ unsaved: boolean }>;
  pet: Stored<'pet'>;
  /** Null for a new one. */
  symptom: Stored<'symptom'> | null;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function SymptomForm({ ref, pet, symptom, children }: SymptomFormProps) {
  const { timeZone } = useFormats();
  const today = useToday();
  const { clock, newId } = usePlatform();
  const { removeWithUndo } = useWrite();
  const [id] = useState(() => symptom?.id ?? newId());
  const [initialValues] = useState(() => symptomEntryOf(symptom, clock.now(), timeZone));
  const save = useSaveSymptom(id, symptom);

  const form = useForm({
    initialValues,
    schema: useMemo(() => symptomFormSchema(timeZone, clock.now), [timeZone, clock]),
    onSubmit: (typed, { values }) =>
      save({ ...typed, petId: pet.id }, values.newPhoto).then(leaveIf),
  });
  const leaveIf: (done: boolean) => void = useEntryExit(ref, form.dirty);

  const { values } = form;
  return (
    <EntryPage
      form={form}
      record={symptom}
      alert={<UrgentSigns pet={pet} entry={{ ...values, id, day: values.when.day }} />}
      onDelete={() => removeWithUndo('symptom', id, 'Symptom deleted').then(leaveIf)}
    >
      {symptom && <Note>{observationText(symptom)}</Note>}
      <SignFields />
      <FormWhen name="when" today={today} />
      <FormText name="note" label="Note" multiline />
      <SymptomPhoto />
      {children}
    </EntryPage>
  );
}
