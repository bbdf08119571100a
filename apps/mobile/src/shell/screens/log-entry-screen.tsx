import type { Stored } from '@pfs/core/sync/record-types';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import PawPrint from 'lucide-react-native/icons/paw-print';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePets } from '../../hooks/use-records';
import { WithPet } from '../../parts/with-pet';
import type { LogKind, ScreenProps } from '../../routes';
import { SPECIES_NAMES } from '../../text/pets';
import { DISCARD_PROMPT } from '../../text/prompts';
import { IconButton } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { EmptyState, Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { ENTRY_KINDS } from './entry-kinds';

type Props = ScreenProps<'LogEntry'>;

const KINDS = (Object.keys(ENTRY_KINDS) as LogKind[]).map((value) => ({
  value,
  label: ENTRY_KINDS[value].label,
}));

export function LogEntryScreen({ route: { params = {} }, navigation }: Props) {
  const { data: pets = [] } = usePets();
  const petId = params.petId ?? (pets.length === 1 ? pets[0]?.id : undefined);
  if (petId === undefined) return <PetChoice navigation={navigation} />;

  const kind = KINDS.find(({ value }) => value === params.kind)?.value ?? 'meal';
  const { recordId, scanId, draftId, vaccine } = params;
  const { Saved } = ENTRY_KINDS[kind];
  return (
    <WithPet petId={petId}>
      {(pet) =>
        recordId === undefined ? (
          <NewEntry {...{ pet, pets, kind, scanId, draftId, vaccine, navigation }} />
        ) : (
          <Screen title={`${pet.name}’s ${kind}`} scrolls={false}>
            <Saved key={recordId} pet={pet} kind={kind} recordId={recordId} />
          </Screen>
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

interface NewEntryProps extends Pick<Props, 'navigation'> {
  pet: Stored<'pet'>;
  pets: Stored<'pet'>[];
  kind: LogKind;
  scanId?: string;
  draftId?: string;
  vaccine?: string;
}

function NewEntry({ pet, pets, kind, navigation, ...openedWith }: NewEntryProps) {
  const dialog = useDialog();
  const form = useRef<{ unsaved: boolean }>(null);
  const { New } = ENTRY_KINDS[kind];

  /** A meal needs no question, since it is kept as a draft. */
  async function switchTo(next: { petId: string; kind: LogKind }) {
    if (next.petId === pet.id && next.kind === kind) return;
    if (!form.current?.unsaved || (await dialog.confirm(DISCARD_PROMPT)))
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
          inThirds
          label="What to log"
          options={KINDS}
          value={kind}
          onChange={(chosen) => void switchTo({ petId: pet.id, kind: chosen })}
        />
      </Column>
      <New ref={form} pet={pet} {...openedWith} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
