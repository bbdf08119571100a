import type { CareKind } from '@pfs/core/diary/care/care';
import { isAllWell } from '@pfs/core/diary/symptoms/symptom';
import type { Stored } from '@pfs/core/sync/record-types';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode, Ref } from 'react';
import type { EntryType } from '../../data/day-pages';
import { CareForm } from '../../features/care/care-form';
import { MealForm } from '../../features/journal/meal-form';
import { DoseForm, NewDoseForm } from '../../features/medicine/dose-form';
import { SymptomForm } from '../../features/symptoms/symptom-form';
import { FoodsBeforeReaction } from '../../features/trial/foods-before-reaction';
import { useOpeningQuery } from '../../hooks/use-opening-query';
import type { LogKind } from '../../routes';
import { CARE_NAMES } from '../../text/care';
import { EmptyState, Loaded } from '../../ui/states';

interface NewEntry {
  ref: Ref<{ unsaved: boolean }>;
  pet: Stored<'pet'>;
  scanId?: string;
  draftId?: string;
  vaccine?: string;
}

interface SavedEntry {
  pet: Stored<'pet'>;
  kind: LogKind;
  recordId: string;
}

interface EntryKind {
  label: string;
  New: (entry: NewEntry) => ReactNode;
  Saved: (entry: SavedEntry) => ReactNode;
}

function WithRecord<Type extends EntryType>({
  type,
  pet,
  kind,
  recordId,
  children,
}: SavedEntry & { type: Type; children: (record: Stored<Type>) => ReactNode }) {
  const query = useOpeningQuery(['log-entry'], ({ records }) => records.get(type, recordId));
  return (
    <Loaded query={query}>
      {(record) =>
        record?.petId === pet.id ? (
          children(record)
        ) : (
          <EmptyState icon={Trash} title={`This ${kind} has been deleted`} />
        )
      }
    </Loaded>
  );
}

function careOf(kind: CareKind): EntryKind {
  return {
    label: CARE_NAMES[kind],
    New: ({ ref, pet, vaccine }) => (
      <CareForm key={pet.id} ref={ref} pet={pet} kind={kind} vaccine={vaccine} care={null} />
    ),
    Saved: (entry) => (
      <WithRecord type="care" {...entry}>
        {(care) => <CareForm pet={entry.pet} kind={care.detail.kind} care={care} />}
      </WithRecord>
    ),
  };
}

/** In the order of their tabs. A form that isn't keyed by pet keeps its typing when that changes. */
export const ENTRY_KINDS: Record<LogKind, EntryKind> = {
  meal: {
    label: 'Meal',
    New: ({ pet, scanId = null, draftId }) => (
      <MealForm key={scanId} pet={pet} meal={null} scanId={scanId} draftId={draftId} />
    ),
    Saved: (entry) => (
      <WithRecord type="meal" {...entry}>
        {(meal) => (
          <MealForm pet={entry.pet} meal={meal} scanId={null}>
            {meal.reaction && <FoodsBeforeReaction reaction={meal} />}
          </MealForm>
        )}
      </WithRecord>
    ),
  },
  symptom: {
    label: 'Symptom',
    New: ({ ref, pet }) => <SymptomForm ref={ref} pet={pet} symptom={null} />,
    Saved: (entry) => (
      <WithRecord type="symptom" {...entry}>
        {(symptom) => (
          <SymptomForm pet={entry.pet} symptom={symptom}>
            {!isAllWell(symptom) && <FoodsBeforeReaction reaction={symptom} />}
          </SymptomForm>
        )}
      </WithRecord>
    ),
  },
  dose: {
    label: 'Medicine',
    New: ({ ref, pet }) => <NewDoseForm key={pet.id} ref={ref} petId={pet.id} />,
    Saved: (entry) => (
      <WithRecord type="dose" {...entry}>
        {(dose) => <DoseForm petId={dose.petId} dose={dose} />}
      </WithRecord>
    ),
  },
  walk: careOf('walk'),
  weight: careOf('weight'),
  vaccination: careOf('vaccination'),
};
