import { ageOn } from '@pfs/core/pets/age';
import { hasRoughAge, type Pet } from '@pfs/core/pets/pet';
import type { Day } from '@pfs/core/values/schemas';
import type { Species } from '@pfs/core/values/species';
import { countOf } from './grammar';

export const SPECIES_NAMES: Record<Species, string> = { dog: 'Dog', cat: 'Cat' };

export function ageText(pet: Pet, today: Day): string {
  const { count, unit } = ageOn(today, pet.birthDate);
  return `${hasRoughAge(pet) ? 'about ' : ''}${countOf(count, unit)}`;
}
