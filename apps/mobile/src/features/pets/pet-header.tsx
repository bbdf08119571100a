import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { PetAvatar } from '../../parts/pet-avatar';
import { listOf } from '../../text/grammar';
import { ageText, SPECIES_NAMES } from '../../text/pets';
import { Button, IconButton } from '../../ui/button';
import { useDialog } from '../../ui/dialog';
import { Column, Row } from '../../ui/layout';
import { Note, Text } from '../../ui/text';
import { useLargeText } from '../../ui/theme';

export function PetSummary({ pet }: { pet: Stored<'pet'> }) {
  const formats = useFormats();
  const today = useToday();
  // This header doesn't scroll, so large text needs its room.
  const largeText = useLargeText();
  const facts = [
    SPECIES_NAMES[pet.species],
    ageText(pet.birthDate, today),
    formats.bodyWeight(pet.weightKg),
  ];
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

export function PetActions({ pet }: { pet: Stored<'pet'> }) {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { gated } = useProGate();
  const { removeWithUndo } = useWrite();

  async function remove() {
    const sure = await dialog.confirm({
      title: `Delete ${pet.name}?`,
      message: `This also deletes ${pet.name}’s meals, care log and plan, for everyone in your household.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (sure && (await removeWithUndo('pet', pet.id, `Deleted ${pet.name}`))) navigation.goBack();
  }

  return (
    <>
      <Button
        label="Edit"
        spokenLabel={`Edit ${pet.name}`}
        variant="plain"
        {...gated(() => navigation.navigate('PetForm', { petId: pet.id }))}
      />
      <IconButton label={`Delete ${pet.name}`} icon={Trash} color="textMuted" onPress={remove} />
    </>
  );
}
