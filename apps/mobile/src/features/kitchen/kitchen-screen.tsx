import { MAX_KITCHEN_QUERY_LENGTH, searchKitchen } from '@pfs/core/food/kitchen/search';
import type { Pet } from '@pfs/core/pets/pet';
import { useState } from 'react';
import { usePets } from '../../hooks/use-records';
import { EmergencyButton } from '../../parts/emergency-buttons';
import { KitchenCard } from '../../parts/kitchen-card';
import type { ScreenProps } from '../../routes';
import { KITCHEN_TITLE, quotedList } from '../../text/kitchen';
import { Chip } from '../../ui/chip';
import { TextField } from '../../ui/form/text-field';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Note } from '../../ui/text';

const OFTEN_ASKED = [
  'Grapes',
  'Cheese',
  'Carrot',
  'Peanut butter',
  'Egg',
  'Tuna',
  'Apple',
  'Bones',
];

interface AnswersProps {
  query: string;
  pets: readonly Pet[];
  onChoose: (food: string) => void;
}

function Answers({ query, pets, onChoose }: AnswersProps) {
  const petNames = pets.map(({ name }) => name);
  const { foods, guessed, unknown, species } = searchKitchen(query, petNames);

  if (foods.length === 0 && unknown.length === 0) {
    return (
      <>
        <Note>Look up something from your own plate or cupboard.</Note>
        <Row gap="sm" wrap>
          {OFTEN_ASKED.map((food) => (
            <Chip key={food} label={food} onPress={() => onChoose(food)} />
          ))}
        </Row>
      </>
    );
  }
  return (
    <>
      {unknown.length > 0 && (
        <Notice
          title={`Not in the table: ${quotedList([unknown.join(' ')])}`}
          message={
            foods.length > 0
              ? 'The answer below doesn’t cover it, so ask your vet first.'
              : 'That doesn’t make it harmless, so ask your vet first. For a dish, look up each thing in it.'
          }
        />
      )}
      {guessed.length > 0 && <Note>Showing the nearest to {quotedList(guessed)}.</Note>}
      {foods.map((food) => (
        <KitchenCard key={food.name} food={food} pets={pets} askedAbout={species} />
      ))}
      {foods.some(({ level }) => level !== 'never') && (
        <Note>
          Keep extras under a tenth of the day’s calories. Give none during a food trial, and ask
          your vet first if your pet is ill or on a prescribed diet.
        </Note>
      )}
    </>
  );
}

export function KitchenScreen({ route }: ScreenProps<'Kitchen'>) {
  const [query, setQuery] = useState(route.params?.food ?? '');
  const pets = usePets();

  return (
    <Screen title={KITCHEN_TITLE} footer={<EmergencyButton label="Already eaten?" />}>
      <TextField
        label="Kitchen food"
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_KITCHEN_QUERY_LENGTH}
        inputMode="search"
        autoCorrect={false}
        autoFocus
      />
      <Loaded query={pets}>
        {(household) => <Answers query={query} pets={household} onChoose={setQuery} />}
      </Loaded>
    </Screen>
  );
}
