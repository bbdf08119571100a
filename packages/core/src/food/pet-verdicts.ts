import type { Pet } from '../pets/pet';
import type { Day } from '../values/schemas';
import { judgeFood, type Evidence, type Verdict, type VerdictLevel } from './verdict';

export type KnownPet = Pet & { id: string };

export interface PetVerdict {
  pet: KnownPet;
  verdict: Verdict;
}

const SHOWN_ORDER: VerdictLevel[] = ['avoid', 'caution', 'unknown', 'suitable'];

/** The pets with these ids. If none of them is left, all pets, so that a scan always has verdicts. */
export function chosenPets(
  petIds: readonly string[],
  pets: readonly KnownPet[],
): readonly KnownPet[] {
  const chosen = pets.filter(({ id }) => petIds.includes(id));
  return chosen.length > 0 ? chosen : pets;
}

export function judgeForPets(scan: Evidence, pets: readonly KnownPet[], today: Day): PetVerdict[] {
  const rank = ({ verdict }: PetVerdict) => SHOWN_ORDER.indexOf(verdict.level);
  return pets
    .map((pet) => ({ pet, verdict: judgeFood(scan, pet, today) }))
    .sort((one, other) => rank(one) - rank(other));
}
