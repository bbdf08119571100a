import {
  eatenSources,
  type EatenSource,
  type EatenSources,
} from '@pfs/core/diary/history/eaten-sources';
import { useNavigation } from '@react-navigation/native';
import Drumstick from 'lucide-react-native/icons/drumstick';
import { useFormats } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import type { ScreenProps } from '../../routes';
import { capitalised } from '../../text/grammar';
import { gapsText, mealCountText, neverLoggedLines } from '../../text/history';
import { TRIAL_DISCLAIMER } from '../../text/trial';
import { Card } from '../../ui/layout';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Note, Text } from '../../ui/text';
import { PetScreen } from './pet-screen';

export function FoodHistoryScreen({ route: { params } }: ScreenProps<'FoodHistory'>) {
  return (
    <PetScreen
      petId={params.petId}
      title="Foods eaten"
      query={{
        key: ['eaten-sources'],
        load: async (records, pet) =>
          eatenSources(await records.menus({ petId: pet.id }), pet.species),
      }}
    >
      {(pet, eaten) => (
        <Screen title={`What has ${pet.name} eaten?`}>
          <FoodHistory petId={pet.id} eaten={eaten} />
        </Screen>
      )}
    </PetScreen>
  );
}

function FoodHistory({ petId, eaten }: { petId: string; eaten: EatenSources }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const { gated } = useProGate();
  const neverLogged = neverLoggedLines(eaten);

  const none =
    eaten.unknownMealCount + eaten.vagueMealCount > 0
      ? 'None named in what is known'
      : 'None listed';
  if (!eaten.total) {
    const addMeal = () => navigation.navigate('LogEntry', { petId, kind: 'meal' });
    return (
      <EmptyState
        icon={Drumstick}
        title="No meals yet"
        detail="The proteins and grains in logged meals will be listed here."
        action={{ label: 'Add meal', ...gated(addMeal) }}
      />
    );
  }
  return (
    <>
      <Card gap="xs">
        <Text variant="bodyStrong">{mealCountText(eaten.total, formats)}</Text>
        <Note>{gapsText(eaten)}</Note>
      </Card>
      <Sources title="Proteins" sources={eaten.proteins} none={none} />
      <Sources title="Grains" sources={eaten.grains} none={none} />
      {neverLogged.length > 0 && (
        <Section title="Common proteins never logged">
          <RowGroup>
            {neverLogged.map(({ names, doubt }) => (
              <ListRow key={names} title={names} detail={doubt} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Note>Foods can hold things that their labels don’t list. {TRIAL_DISCLAIMER}</Note>
    </>
  );
}

function Sources({
  title,
  sources,
  none,
}: {
  title: string;
  none: string;
  sources: EatenSource[];
}) {
  const formats = useFormats();
  return (
    <Section title={title}>
      <RowGroup>
        {sources.map((source) => (
          <ListRow
            key={source.name}
            title={capitalised(source.name)}
            detail={mealCountText(source, formats)}
          />
        ))}
        {sources.length === 0 && <ListRow title={none} />}
      </RowGroup>
    </Section>
  );
}
