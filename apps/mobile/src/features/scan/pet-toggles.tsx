import { useEffect, useEffectEvent } from 'react';
import { useChosenPets } from '../../hooks/use-chosen-pets';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { showToast } from '../../ui/toast';

/** `openedFor` is the pet whose own page led here. */
export function PetToggles({ openedFor }: { openedFor: string | undefined }) {
  const { pets, petIds, choose } = useChosenPets();

  const include = useEffectEvent((petId: string) => void choose([...petIds, petId]));
  useEffect(() => {
    if (openedFor) include(openedFor);
  }, [openedFor]);

  function toggle(petId: string) {
    if (!petIds.includes(petId)) void choose([...petIds, petId]);
    else if (petIds.length > 1) void choose(petIds.filter((id) => id !== petId));
    else showToast('A scan needs at least one pet');
  }

  if (pets.length < 2) return null;
  return (
    <Row role="group" aria-label="Check the food for" gap="sm" wrap>
      {pets.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          selected={petIds.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Row>
  );
}
