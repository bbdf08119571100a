import type { KitchenSearch } from '@pfs/core/food/kitchen/search';
import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import Carrot from 'lucide-react-native/icons/carrot';
import { KitchenCard } from '../../parts/kitchen-card';
import { listOf } from '../../text/grammar';
import { KITCHEN_TITLE, quotedList } from '../../text/kitchen';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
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
const FROM_THE_KITCHEN = 'From your kitchen';

export function KitchenIdeas({ onChoose }: { onChoose: (food: string) => void }) {
  return (
    <Section title={KITCHEN_TITLE}>
      <Note>Look up something from your own plate or cupboard.</Note>
      <Row gap="sm" wrap>
        {OFTEN_ASKED.map((food) => (
          <Chip key={food} label={food} onPress={() => onChoose(food)} />
        ))}
      </Row>
    </Section>
  );
}

export function FoldedKitchen({ found, onOpen }: { found: KitchenSearch; onOpen: () => void }) {
  const names = listOf(
    found.foods.map(({ name }) => name.toLowerCase()),
    'or',
  );
  return (
    <RowGroup>
      <ListRow
        icon={Carrot}
        title={FROM_THE_KITCHEN}
        detail={`Can they eat ${names}?`}
        onPress={onOpen}
      />
    </RowGroup>
  );
}

interface KitchenAnswersProps {
  found: KitchenSearch;
  pets: readonly KnownPet[];
  onTrial: readonly KnownPet[];
}

export function KitchenAnswers({ found, pets, onTrial }: KitchenAnswersProps) {
  const { foods, guessed, unknown, species } = found;
  const eaters = pets.map((pet) => ({ ...pet, isOnTrial: onTrial.includes(pet) }));
  return (
    <Section title={FROM_THE_KITCHEN}>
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
        <KitchenCard key={food.name} food={food} pets={eaters} askedAbout={species} />
      ))}
      {foods.some(({ level }) => level !== 'never') && (
        <Note>
          Keep extras under a tenth of the day’s calories, and ask your vet first if your pet is ill
          or on a prescribed diet.
        </Note>
      )}
    </Section>
  );
}
