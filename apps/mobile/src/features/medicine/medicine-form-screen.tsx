import { wasPrescribedDuring } from '@pfs/core/diary/medicine/courses';
import {
  MAX_MEDICINE_NOTE_LENGTH,
  MAX_MEDICINE_TEXT_LENGTH,
  type Medicine,
} from '@pfs/core/diary/medicine/records';
import { isSameName } from '@pfs/core/diary/medicine/spacing';
import type { Stored } from '@pfs/core/sync/record-types';
import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { LAST_DAY } from '../../data/day-pages';
import { loadRegimen, loadRegimens, type StoredRegimen } from '../../data/medicine/regimens';
import { useData } from '../../hooks/use-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useOpeningQuery } from '../../hooks/use-opening-query';
import { usePlatform } from '../../hooks/use-platform';
import { useNotificationAccess } from '../../hooks/use-reminders';
import { useWrite } from '../../hooks/use-write';
import { EntryPage } from '../../parts/entry-page';
import { WithPet } from '../../parts/with-pet';
import type { ScreenProps } from '../../routes';
import { scheduleText } from '../../text/medicine';
import { DOUBT_PROMPT } from '../../text/prompts';
import { useDialog } from '../../ui/dialog';
import { FormChoice, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { ContentsNotice } from './contents-notice';
import { LabelField } from './label-field';
import { medicineEntryOf, typedMedicineSchema } from './medicine-entry';
import { ScheduleFields } from './schedule-fields';

const STATES = [
  { value: true, label: 'Stopped' },
  { value: false, label: 'Start again' },
];
/** A keyboard would "correct" a drug's name or unit. */
const AS_WRITTEN = { maxLength: MAX_MEDICINE_TEXT_LENGTH, autoCorrect: false };

export function MedicineFormScreen({ route }: ScreenProps<'MedicineForm'>) {
  const { petId, medicineId } = route.params;
  const opened = useOpeningQuery(['medicine-form', medicineId], async ({ records }) => {
    const medicine = medicineId ? await records.get('medicine', medicineId) : null;
    return medicine?.petId === petId ? loadRegimen(records, medicine) : null;
  });
  return (
    <WithPet petId={petId}>
      {(pet) => (
        <Screen title={`${pet.name}’s ${medicineId ? '' : 'new '}medicine`} scrolls={false}>
          <Loaded query={opened}>
            {(regimen) =>
              medicineId && !regimen ? (
                <EmptyState icon={Trash} title="This medicine has been deleted" />
              ) : (
                <MedicineForm pet={pet} regimen={regimen} />
              )
            }
          </Loaded>
        </Screen>
      )}
    </WithPet>
  );
}

function MedicineForm({ pet, regimen }: { pet: Stored<'pet'>; regimen: StoredRegimen | null }) {
  const navigation = useNavigation();
  const today = useToday();
  const { timeZone } = useFormats();
  const { clock } = usePlatform();
  const saved = regimen?.medicine ?? null;
  const { save, remove } = useMedicineActions(pet, saved);
  const [shown] = useState(() => medicineEntryOf(regimen, today, timeZone));
  const form = useForm({
    initialValues: shown,
    schema: useMemo(() => typedMedicineSchema(saved, shown, clock.now), [saved, shown, clock]),
    onSubmit: (typed) => save({ ...typed, petId: pet.id }).then(leaveIf),
  });
  const release = useLeaveGuard(form.dirty);

  function leaveIf(done: boolean): void {
    if (!done) return;
    release();
    if (saved) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Medicines', { petId: pet.id }));
  }

  return (
    <EntryPage form={form} record={saved} onDelete={() => remove().then(leaveIf)}>
      {shown.isStopped && <FormChoice name="isStopped" label="This medicine" options={STATES} />}
      <FormText name="name" label="Name" {...AS_WRITTEN} />
      <FormText
        name="amount"
        label="Dose"
        hint="What to give each time, exactly as your vet wrote it"
        autoCapitalize="none"
        {...AS_WRITTEN}
      />
      <ScheduleFields entry={form.values} />
      <FormText
        name="instructions"
        label="Instructions"
        hint="Optional, such as “with food”"
        maxLength={MAX_MEDICINE_NOTE_LENGTH}
      />
      <FormText
        name="flavouring"
        label="Flavouring"
        hint={`Optional. Checked against ${pet.name}’s sensitivities and any food trial`}
        maxLength={MAX_MEDICINE_TEXT_LENGTH}
      />
      <LabelField />
      <ContentsNotice medicine={form.values} pet={pet} />
    </EntryPage>
  );
}

/** Each action gives true if it was done. */
function useMedicineActions(pet: Stored<'pet'>, saved: Stored<'medicine'> | null) {
  const today = useToday();
  const formats = useFormats();
  const { records } = useData();
  const { newId } = usePlatform();
  const { write, removeWithUndo } = useWrite();
  const { access, requestAccess } = useNotificationAccess();
  const dialog = useDialog();
  const [id] = useState(() => saved?.id ?? newId());

  async function isMeant(fields: Medicine): Promise<boolean> {
    const isListed = saved?.stoppedAt === null && isSameName(saved, fields);
    if (isListed || fields.stoppedAt !== null) return true;
    const twin = (await loadRegimens(records, pet.id, today))
      .map(({ medicine }) => medicine)
      .filter((other) => other.stoppedAt === null && isSameName(other, fields))
      .find((other) => wasPrescribedDuring(other, [fields.startDay, fields.lastDay ?? LAST_DAY]));
    return (
      !twin ||
      dialog.confirm({
        ...DOUBT_PROMPT,
        title: `${pet.name} already has ${twin.name}`,
        message: `${twin.amount}. ${scheduleText(twin, formats)}. Both would be due. If the dose has changed, edit that one instead.`,
      })
    );
  }

  async function save(fields: Medicine): Promise<boolean> {
    const isSaved =
      (await isMeant(fields)) &&
      (await write([
        saved
          ? { action: 'update', type: 'medicine', id, before: saved, after: fields }
          : { action: 'create', type: 'medicine', id, fields },
      ]));
    if (!isSaved) return false;
    showToast(`${fields.name} saved`);
    if (fields.schedule.kind !== 'as-needed' && access === 'can-ask') void requestAccess();
    return true;
  }

  const remove = async () =>
    saved !== null &&
    (await dialog.confirm({
      title: `Delete ${saved.name}?`,
      message: 'It will no longer be due for anyone. Its doses stay in the history.',
      confirmLabel: 'Delete medicine',
      danger: true,
    })) &&
    removeWithUndo('medicine', id, `${saved.name} deleted`);

  return { save, remove };
}
