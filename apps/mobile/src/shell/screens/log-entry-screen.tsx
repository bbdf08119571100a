import { isAllWell } from '@pfs/core/diary/symptoms/symptom';
import type { Stored } from '@pfs/core/sync/record-types';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { CareForm, type CareFormHandle } from '../../features/care/care-form';
import { MealForm } from '../../features/journal/meal-form';
import { SymptomForm } from '../../features/symptoms/symptom-form';
import { FoodsBeforeReaction } from '../../features/trial/foods-before-reaction';
import { useOpeningQuery } from '../../hooks/use-opening-query';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePets } from '../../hooks/use-records';
import { WithPet } from '../../parts/with-pet';
import type { LogKind, ScreenProps } from '../../routes';
import { CARE_NAMES } from '../../text/care';
import { SPECIES_NAMES } from '../../text/pets';
import { DISCARD_PROMPT } from '../../text/prompts';
import { IconButton } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Segmented, type Option } from '../../ui/segmented';
import { EmptyState, Loaded } from '../../ui/states';
import { space } from '../../ui/theme';

type Props = ScreenProps<'LogEntry'>;

const KINDS: Option<LogKind>[] = [
  { value: 'meal', label: 'Meal' },
  { value: 'symptom', label: 'Symptom' },
  { value: 'walk', label: CARE_NAMES.walk },
  { value: 'weight', label: CARE_NAMES.weight },
  { value: 'vaccination', label: CARE_NAMES.vaccination },
];

export function LogEntryScreen({ route: { params = {} }, navigation }: Props) {
  const { data: pets = [] } = usePets();
  const petId = params.petId ?? (pets.length === 1 ? pets[0]?.id : undefined);
  if (petId === undefined) return <PetChoice navigation={navigation} />;

  const kind = KINDS.find(({ value }) => value === params.kind)?.value ?? 'meal';
  return (
    <WithPet petId={petId}>
      {(pet) =>
        params.recordId === undefined ? (
          <NewEntry
            pet={pet}
            pets={pets}
            kind={kind}
            scanId={params.scanId ?? null}
            navigation={navigation}
          />
        ) : (
          <SavedEntry key={params.recordId} pet={pet} kind={kind} recordId={params.recordId} />
        )
      }
    </WithPet>
  );
}

function PetChoice({ navigation }: Pick<Props, 'navigation'>) {
  const addPet = useProGate().gated(() => navigation.navigate('PetForm'));
  return (
    <Screen title="Who ate it?">
      <Loaded query={usePets()}>
        {(pets) =>
          pets.length === 0 ? (
            <EmptyState
              icon={PawPrint}
              title="Add your first dog or cat"
              action={{ label: 'Add pet', ...addPet }}
            />
          ) : (
            <RowGroup>
              {pets.map(({ id, name, species }) => (
                <ListRow
                  key={id}
                  title={name}
                  detail={SPECIES_NAMES[species]}
                  onPress={() => navigation.setParams({ petId: id })}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}

interface EntryProps {
  pet: Stored<'pet'>;
  kind: LogKind;
}

interface NewEntryProps extends EntryProps, Pick<Props, 'navigation'> {
  pets: Stored<'pet'>[];
  scanId: string | null;
}

function NewEntry({ pet, pets, kind, scanId, navigation }: NewEntryProps) {
  const dialog = useDialog();
  const careForm = useRef<CareFormHandle>(null);

  /** A meal needs no question, since it is kept as a draft. */
  async function switchTo(next: { petId: string; kind: LogKind }) {
    if (next.petId === pet.id && next.kind === kind) return;
    if (!careForm.current?.unsaved || (await dialog.confirm(DISCARD_PROMPT)))
      navigation.setParams(next);
  }

  async function choosePet() {
    const choices = pets.map(({ id, name }) => ({
      value: id,
      label: name,
      variant: 'secondary' as const,
    }));
    await switchTo({
      kind,
      petId: (await dialog.choose({ title: 'Log for which pet?', choices })) ?? pet.id,
    });
  }

  return (
    <Screen
      title={`Log for ${pet.name}`}
      actions={
        pets.length > 1 && (
          <IconButton label="Change pet" icon={ArrowLeftRight} onPress={choosePet} />
        )
      }
      scrolls={false}
    >
      <Column style={styles.kinds}>
        <Segmented
          as="tab"
          label="What to log"
          options={KINDS}
          value={kind}
          onChange={(chosen) => void switchTo({ petId: pet.id, kind: chosen })}
        />
      </Column>
      {kind === 'meal' ? (
        <MealForm key={scanId} pet={pet} meal={null} scanId={scanId} />
      ) : kind === 'symptom' ? (
        <SymptomForm ref={careForm} pet={pet} symptom={null} />
      ) : (
        <CareForm key={`${pet.id} ${kind}`} ref={careForm} pet={pet} kind={kind} care={null} />
      )}
    </Screen>
  );
}

function SavedEntry({ pet, kind, recordId }: EntryProps & { recordId: string }) {
  const query = useOpeningQuery(['log-entry'], async ({ records }) => ({
    meal: await records.get('meal', recordId),
    symptom: await records.get('symptom', recordId),
    care: await records.get('care', recordId),
  }));
  return (
    <Screen title={`${pet.name}’s ${kind}`} scrolls={false}>
      <Loaded query={query}>
        {({ meal, symptom, care }) => {
          if (symptom?.petId === pet.id)
            return (
              <SymptomForm pet={pet} symptom={symptom}>
                {!isAllWell(symptom) && <FoodsBeforeReaction reaction={symptom} />}
              </SymptomForm>
            );
          if (care?.petId === pet.id)
            return <CareForm pet={pet} kind={care.detail.kind} care={care} />;
          if (meal?.petId !== pet.id)
            return <EmptyState icon={Trash} title={`This ${kind} has been deleted`} />;
          return (
            <MealForm pet={pet} meal={meal} scanId={null}>
              {meal.reaction && <FoodsBeforeReaction reaction={meal} />}
            </MealForm>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
