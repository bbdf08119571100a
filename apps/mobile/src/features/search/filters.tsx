import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import { unique } from '@pfs/core/values/lists';
import type { Species } from '@pfs/core/values/species';
import { useState } from 'react';
import { useChosenPets } from '../../hooks/use-chosen-pets';
import { useIsBackedUp } from '../../hooks/use-shopping';
import { fitQueryNote, onTrialNote } from '../../text/shopping';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Note } from '../../ui/text';

const OTHER_SPECIES: Record<Species, string> = { dog: 'Cat foods too', cat: 'Dog foods too' };

/** A search starts out for the pets that are ticked on the Scan tab. */
export function useFilters() {
  const { pets, petIds } = useChosenPets();
  const [fittingId, setFittingId] = useState<string | null>(null);
  const [isForAll, setForAll] = useState(false);

  const fitting = pets.find(({ id }) => id === fittingId);
  const ticked = unique(pets.filter(({ id }) => petIds.includes(id)).map((pet) => pet.species));
  const onlySpecies = ticked.length === 1 ? ticked[0] : undefined;
  return {
    pets,
    fitting,
    onlySpecies,
    isForAll,
    species: fitting?.species ?? (isForAll ? undefined : onlySpecies),
    isShown: (pet: KnownPet) =>
      fitting ? pet.species === fitting.species : isForAll || petIds.includes(pet.id),
    setFittingId,
    setForAll,
  };
}

export type Filters = ReturnType<typeof useFilters>;

export function FilterChips({ filters, onTrial }: { filters: Filters; onTrial: KnownPet[] }) {
  const { pets, fitting, onlySpecies, isForAll, setFittingId, setForAll } = filters;
  const isBackedUp = useIsBackedUp();
  if (pets.length === 0) return null;

  return (
    <>
      <Row role="group" aria-label="Filters" gap="sm" wrap>
        {pets.map((pet) => (
          <Chip
            key={pet.id}
            role="checkbox"
            label={`Fits ${pet.name}`}
            selected={pet === fitting}
            onPress={() => setFittingId(pet === fitting ? null : pet.id)}
          />
        ))}
        {onlySpecies && !fitting && (
          <Chip
            role="checkbox"
            label={OTHER_SPECIES[onlySpecies]}
            selected={isForAll}
            onPress={() => setForAll(!isForAll)}
          />
        )}
      </Row>
      {fitting && onTrial.includes(fitting) && (
        <Note color="warning">{onTrialNote(fitting.name)}</Note>
      )}
      {fitting && !isBackedUp && <Note>{fitQueryNote(fitting.name)}</Note>}
    </>
  );
}
