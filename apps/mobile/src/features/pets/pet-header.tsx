import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import { useFormats, useToday } from '../../hooks/use-formats';
import { PetAvatar } from '../../parts/pet-avatar';
import { listOf } from '../../text/grammar';
import { ageText, SPECIES_NAMES } from '../../text/pets';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Note, Text } from '../../ui/text';
import { useLargeText } from '../../ui/theme';

export function PetSummary({ pet }: { pet: Stored<'pet'> }) {
  const formats = useFormats();
  const today = useToday();
  // This header doesn't scroll, so large text needs its room.
  const largeText = useLargeText();
  const facts = [SPECIES_NAMES[pet.species], ageText(pet, today), formats.bodyWeight(pet.weightKg)];
  return (
    <Row>
      {!largeText && <PetAvatar pet={pet} />}
      <Column gap="none" grow>
        {!largeText && <Text variant="secondaryStrong">{facts.join(' · ')}</Text>}
        <Note numberOfLines={2}>
          {pet.sensitivities.length > 0
            ? `Sensitive to ${listOf(pet.sensitivities)}`
            : 'No known sensitivities'}
        </Note>
      </Column>
    </Row>
  );
}

/** Opens without Pro too: reading a profile and deleting a pet are free. */
export function PetActions({ pet }: { pet: Stored<'pet'> }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Edit"
      spokenLabel={`Edit ${pet.name}`}
      variant="plain"
      onPress={() => navigation.navigate('PetForm', { petId: pet.id })}
    />
  );
}
