import { isCurrent } from '@pfs/core/diary/medicine/courses';
import {
  doseSchema,
  MAX_MEDICINE_NOTE_LENGTH,
  MAX_MEDICINE_TEXT_LENGTH,
} from '@pfs/core/diary/medicine/records';
import type { Stored } from '@pfs/core/sync/record-types';
import { momentAt } from '@pfs/core/values/moment';
import { StackActions, useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { loadCorrectedDueAt, type DoseEntry } from '../../data/medicine/check-dose';
import { FormWhen } from '../../fields/form-when';
import { whenField, whenOf } from '../../fields/when-field';
import { useData } from '../../hooks/use-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { EntryPage } from '../../parts/entry-page';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/form/field';
import { FormChoice, FormText, useFormField } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Row } from '../../ui/layout';
import { EmptyState, Loaded } from '../../ui/states';
import { Heading } from '../../ui/text';
import { AMOUNT_FIELD, optionalText } from './medicine-entry';
import { useLogDose } from './use-log-dose';
import { useMedication } from './use-medication';

const OUTCOMES = [
  { value: 'given', label: 'Given' },
  { value: 'skipped', label: 'Skipped' },
];

interface DoseFormProps {
  ref?: Ref<{ unsaved: boolean }>;
  petId: string;
}

function typedDoseSchema(timeZone: string, now: () => number) {
  return z.object({
    medicineId: z.string().min(1, 'Choose the medicine'),
    outcome: doseSchema.shape.outcome,
    amount: AMOUNT_FIELD,
    when: whenField(timeZone, now),
    note: optionalText(MAX_MEDICINE_NOTE_LENGTH),
  });
}

/** In place of the log sheet: coming back to a second Save would log a dose that wasn't given. */
function useAddMedicine(petId: string) {
  const navigation = useNavigation();
  const open = () => navigation.dispatch(StackActions.replace('MedicineForm', { petId }));
  return { label: 'Add medicine', icon: Plus, ...useProGate().gated(open) };
}

export function NewDoseForm(props: DoseFormProps) {
  const add = useAddMedicine(props.petId);
  return (
    <Loaded query={useMedication(props.petId)}>
      {({ regimens }) =>
        regimens.length === 0 ? (
          <EmptyState
            icon={Pill}
            title="No medicines"
            detail="Add tablets, insulin, or flea and worm treatments, to see what is due and who gave it."
            action={add}
          />
        ) : (
          <DoseForm {...props} medicines={regimens.map(({ medicine }) => medicine)} dose={null} />
        )
      }
    </Loaded>
  );
}

export function DoseForm({
  ref,
  petId,
  medicines = [],
  dose,
}: DoseFormProps & { medicines?: Stored<'medicine'>[]; dose: Stored<'dose'> | null }) {
  const navigation = useNavigation();
  const today = useToday();
  const { timeZone } = useFormats();
  const { clock } = usePlatform();
  const { records } = useData();
  const { write, removeWithUndo } = useWrite();
  const { log } = useLogDose();
  const add = useAddMedicine(petId);
  const [initialValues] = useState(() => {
    const only = medicines.length === 1 ? medicines[0] : undefined;
    return {
      medicineId: dose?.medicineId ?? only?.id ?? '',
      outcome: dose?.outcome ?? 'given',
      amount: (dose ?? only)?.amount ?? '',
      when: whenOf(dose ?? momentAt(clock.now(), timeZone), timeZone),
      note: dose?.note ?? '',
    };
  });
  // As it was when its amount was filled in, so that a change since then is pointed out.
  const [chosen, setChosen] = useState(medicines.find(({ id }) => id === initialValues.medicineId));

  async function save(entry: DoseEntry): Promise<boolean> {
    if (!dose) return chosen !== undefined && log(chosen, entry);
    const after = { ...entry, dueAt: await loadCorrectedDueAt(records, dose, entry.at) };
    return write([{ action: 'update', type: 'dose', id: dose.id, before: dose, after }]);
  }

  const form = useForm({
    initialValues,
    schema: useMemo(() => typedDoseSchema(timeZone, clock.now), [timeZone, clock]),
    onSubmit: ({ medicineId, when, ...details }) => save({ ...when, ...details }).then(leaveIf),
  });
  const release = useLeaveGuard(form.dirty);
  useImperativeHandle(ref, () => ({ unsaved: form.dirty }));

  function leaveIf(done: boolean): void {
    if (!done) return;
    release();
    navigation.goBack();
  }

  function choose(medicine: Stored<'medicine'>) {
    setChosen(medicine);
    void form.setValues({ ...form.values, medicineId: medicine.id, amount: medicine.amount });
  }

  return (
    <EntryPage
      form={form}
      record={dose}
      onDelete={() => dose && removeWithUndo('dose', dose.id, 'Dose deleted').then(leaveIf)}
    >
      {dose ? (
        <Heading variant="heading">{dose.name}</Heading>
      ) : (
        <MedicineChoice medicines={medicines} onChoose={choose} />
      )}
      <FormChoice name="outcome" label="This dose was" options={OUTCOMES} />
      {form.values.medicineId !== '' && (
        <FormText
          name="amount"
          label="Dose"
          maxLength={MAX_MEDICINE_TEXT_LENGTH}
          autoCorrect={false}
        />
      )}
      <FormWhen name="when" today={today} />
      <FormText name="note" label="Note" hint="Optional" maxLength={MAX_MEDICINE_NOTE_LENGTH} />
      {!dose && <Button variant="plain" {...add} />}
    </EntryPage>
  );
}

interface MedicineChoiceProps {
  medicines: Stored<'medicine'>[];
  onChoose: (medicine: Stored<'medicine'>) => void;
}

function MedicineChoice({ medicines, onChoose }: MedicineChoiceProps) {
  const today = useToday();
  const { value, readOnly, error, register } = useFormField<string>('medicineId');
  return (
    <Field label="Medicine" error={error}>
      <View ref={register} tabIndex={-1}>
        <Row gap="sm" wrap role="radiogroup" aria-label="Medicine">
          {medicines.map((medicine) => (
            <Chip
              key={medicine.id}
              role="radio"
              label={`${medicine.name} · ${isCurrent(medicine, today) ? medicine.amount : 'finished'}`}
              selected={medicine.id === value}
              disabled={readOnly}
              onPress={() => onChoose(medicine)}
            />
          ))}
        </Row>
      </View>
    </Field>
  );
}
