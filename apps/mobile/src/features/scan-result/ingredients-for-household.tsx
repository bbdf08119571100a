import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import { MAX_SENSITIVITIES } from '@pfs/core/pets/pet';
import { isKnownTag } from '@pfs/core/vocabulary/sensitivity-tags';
import { useState } from 'react';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/form/field';
import { Row } from '../../ui/layout';
import { PetPicker } from '../../ui/pet-picker';
import { Sheet } from '../../ui/sheet';
import { Note } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { Ingredients, type IngredientsProps } from './ingredients';

function obstacleTo(tag: string, { name, sensitivities }: KnownPet): string | null {
  if (sensitivities.includes(tag)) return `${name} already has this sensitivity.`;
  return sensitivities.length >= MAX_SENSITIVITIES
    ? `${name} has ${MAX_SENSITIVITIES} sensitivities, which is the most that a pet can have.`
    : null;
}

interface SensitivitySheetProps {
  tags: string[];
  pets: readonly KnownPet[];
  onClose: () => void;
}

function SensitivitySheet({ tags, pets, onClose }: SensitivitySheetProps) {
  const { write } = useWrite();
  const [tag, setTag] = useState(tags.find(isKnownTag) ?? tags[0] ?? '');
  const [petId, setPetId] = useState(pets.length === 1 ? pets[0]?.id : undefined);
  const pet = pets.find(({ id }) => id === petId);
  const obstacle = pet && obstacleTo(tag, pet);

  async function add(to: KnownPet) {
    const after = { sensitivities: [...to.sensitivities, tag] };
    if (!(await write([{ action: 'update', type: 'pet', id: to.id, before: to, after }]))) return;
    onClose();
    showToast(`Added ${tag} to ${to.name}’s sensitivities`);
  }

  return (
    <Sheet title="Add as a sensitivity" onClose={onClose}>
      <Field label="Sensitive to">
        <Row wrap gap="sm" role="radiogroup" aria-label="Sensitive to">
          {tags.map((offered) => (
            <Chip
              key={offered}
              role="radio"
              label={offered}
              selected={offered === tag}
              onPress={() => setTag(offered)}
            />
          ))}
        </Row>
      </Field>
      {pets.length > 1 && (
        <Field label="Pet">
          <PetPicker pets={pets} chosenId={petId} onChoose={setPetId} />
        </Field>
      )}
      <Note>
        {obstacle ??
          (isKnownTag(tag)
            ? 'Every food that lists it becomes Avoid, saved scans included. You can take it off by editing the pet.'
            : `The app doesn’t know every name for ${tag}, so a label without that word will get Caution at best.`)}
      </Note>
      <Button
        label={pet ? `Add for ${pet.name}` : 'Choose a pet'}
        disabled={obstacle !== null}
        onPress={() => pet && add(pet)}
      />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}

/** The ingredients of a real scan, any of which can be added as a pet's sensitivity. */
export function IngredientsForHousehold({
  pets,
  ...card
}: Omit<IngredientsProps, 'addAction'> & Pick<SensitivitySheetProps, 'pets'>) {
  const { gated } = useProGate();
  const [tags, setTags] = useState<string[] | null>(null);
  const addAction = (offered: string[]) => gated(() => setTags(offered));
  return (
    <>
      <Ingredients {...card} addAction={pets.length > 0 ? addAction : undefined} />
      {tags && <SensitivitySheet tags={tags} pets={pets} onClose={() => setTags(null)} />}
    </>
  );
}
