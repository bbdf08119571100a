import type { CareDetail, CareKind } from '@pfs/core/diary/care/care';
import { repeated } from '@pfs/core/diary/care/vaccinations';
import type { Stored } from '@pfs/core/sync/record-types';
import { momentAt } from '@pfs/core/values/moment';
import { useMemo, useState, type Ref } from 'react';
import { loadCareHabits, type CareHabits } from '../../data/care/care-log';
import { useEntryExit } from '../../hooks/use-entry-exit';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useOpeningQuery } from '../../hooks/use-opening-query';
import { usePlatform } from '../../hooks/use-platform';
import { EntryPage } from '../../parts/entry-page';
import { useForm } from '../../ui/form/use-form';
import { Loaded } from '../../ui/states';
import { CARE_FORM_SCHEMAS, careEntryOf, withUntouchedValues } from './care-entry';
import { CareFields } from './care-fields';
import { useCareActions } from './use-care-actions';

export interface CareFormHandle {
  unsaved: boolean;
}

interface CareFormProps {
  ref?: Ref<CareFormHandle>;
  pet: Stored<'pet'>;
  kind: CareKind;
  /** Null for a new record. */
  care: Stored<'care'> | null;
  /** The name of a due vaccination that has now been given. */
  vaccine?: string;
}

export function CareForm(props: CareFormProps) {
  const query = useOpeningQuery(['care-form'], ({ records }) =>
    loadCareHabits(records, props.pet.id),
  );
  return <Loaded query={query}>{(habits) => <OpenCareForm {...props} {...habits} />}</Loaded>;
}

function OpenCareForm({
  ref,
  pet,
  kind,
  care,
  vaccine,
  lastWalk,
  lastVaccinations,
}: CareFormProps & CareHabits) {
  const formats = useFormats();
  const { clock } = usePlatform();
  const { save, remove } = useCareActions(pet, care);
  const today = useToday();
  const due = lastVaccinations.find(({ name }) => name === vaccine);
  const lastEntries: Record<CareKind, CareDetail | null> = {
    walk: lastWalk,
    weight: { kind: 'weight', weightKg: pet.weightKg },
    vaccination: due ? repeated(due, today) : null,
  };
  const [opened] = useState(
    () => care ?? { ...momentAt(clock.now(), formats.timeZone), detail: lastEntries[kind] },
  );

  const form = useForm({
    initialValues: careEntryOf(opened, opened.detail, formats),
    schema: useMemo(() => CARE_FORM_SCHEMAS[kind](formats, clock.now), [kind, formats, clock]),
    async onSubmit(typed, { values }) {
      const detail = withUntouchedValues(typed.detail, values, opened.detail, formats);
      leaveIf(await save({ ...typed, petId: pet.id, detail }));
    },
  });
  const leaveIf: (done: boolean) => void = useEntryExit(ref, form.dirty);

  return (
    <EntryPage form={form} record={care} onDelete={() => remove().then(leaveIf)}>
      <CareFields
        kind={kind}
        isNew={care === null}
        species={pet.species}
        vaccineNames={lastVaccinations.map(({ name }) => name)}
      />
    </EntryPage>
  );
}
