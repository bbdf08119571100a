import { isUnusualTarget } from '@pfs/core/diary/feeding/plausibility';
import type { Pet } from '@pfs/core/pets/pet';
import { fixedUnit } from '../../fields/number-field';
import { kcalText } from '../../text/feeding';
import type { Formats } from '../../text/formats';

export const KCAL = fixedUnit('kcal');

export function targetDoubtText(kcal: number, pet: Pet, formats: Formats): string | null {
  const size = `a ${pet.species} of ${formats.bodyWeight(pet.weightKg)}`;
  return isUnusualTarget(kcal, pet)
    ? `${kcalText(kcal)} a day is far from what ${size} usually needs.`
    : null;
}
