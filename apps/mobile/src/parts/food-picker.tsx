import type { FoodEntry } from '@pfs/core/diary/feeding/entries';
import { keyOfFood, type Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import { MAX_PRODUCT_NAME_LENGTH } from '@pfs/core/food/product';
import type { Species } from '@pfs/core/values/species';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { kcalPerKgText } from '../text/feeding';
import { SPECIES_NAMES } from '../text/pets';
import { Button } from '../ui/button';
import { FormText, useFormField } from '../ui/form/form';
import { Column, Row } from '../ui/layout';
import { ListRow, RowGroup } from '../ui/list-row';
import { Note, Text } from '../ui/text';

const MOST_SUGGESTIONS = 4;

interface FoodChoiceProps {
  /** The form's field that holds a `FoodEntry`. */
  name: string;
  species: Species;
  /** What is offered, and what a typed name may turn out to be. */
  known: readonly Food[];
  /** Null when the owner wants another food. Nothing typed for the old food may carry over. */
  entryFor: (food: Food | null) => FoodEntry;
}

function suggestionsFor(typed: string, species: Species, known: readonly Food[]): Food[] {
  const words = typed.toLowerCase().split(/\s+/);
  const matches = known.filter(({ product }) =>
    words.every((word) => foodName(product).toLowerCase().includes(word)),
  );
  const rank = ({ product }: Food) => Number(![species, 'both', null].includes(product.species));
  return matches.sort((first, second) => rank(first) - rank(second));
}

function foodDetail({ product: { species, kcalPerKg } }: Food): string {
  const energy = kcalPerKg === null ? 'Calories not listed' : kcalPerKgText(kcalPerKg);
  return species === 'dog' || species === 'cat'
    ? `${SPECIES_NAMES[species]} food · ${energy}`
    : energy;
}

function FoodSearch({ name, species, known, entryFor }: FoodChoiceProps) {
  const { value, readOnly, change } = useFormField<FoodEntry>(name);
  const [openedName] = useState(value.name);
  const isSearching = !readOnly && (value.name === '' || value.name !== openedName);
  const suggestions = suggestionsFor(value.name, species, known);
  return (
    <Column gap="sm">
      <FormText
        name={`${name}.name`}
        label="Food"
        hint={isSearching ? 'Type any name, or pick a scan that you have saved' : undefined}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
      />
      {isSearching && suggestions.length > 0 && (
        <RowGroup>
          {suggestions.slice(0, MOST_SUGGESTIONS).map((food) => (
            <ListRow
              key={keyOfFood(food)}
              icon={food.scanId === null ? RotateCcw : ScanLine}
              title={foodName(food.product)}
              detail={foodDetail(food)}
              onPress={() => change(entryFor(food))}
            />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}

/** A saved scan, or free text. */
export function FormFood(props: FoodChoiceProps) {
  const { value, readOnly, change } = useFormField<FoodEntry>(props.name);
  if (value.chosen === null) return <FoodSearch {...props} />;
  return (
    <Row stacks>
      <Column gap="none" grow>
        <Text variant="bodyStrong">{value.name}</Text>
        <Note>{foodDetail(value.chosen)}</Note>
      </Column>
      {!readOnly && (
        <Button
          label="Change"
          spokenLabel={`Change ${value.name}`}
          variant="plain"
          onPress={() => change(props.entryFor(null))}
        />
      )}
    </Row>
  );
}
