import type { Pet } from '../pets/pet';
import type { Day } from '../values/schemas';
import type { Food } from './food';
import { topicOf, type Reason } from './reasons';
import { judgeFood, type Verdict, type VerdictLevel } from './verdict';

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

export function judgeForPets(food: Food, pets: readonly KnownPet[], today: Day): PetVerdict[] {
  const rank = ({ verdict }: PetVerdict) => SHOWN_ORDER.indexOf(verdict.level);
  return pets
    .map((pet) => ({ pet, verdict: judgeFood(food, pet, today) }))
    .sort((one, other) => rank(one) - rank(other));
}

/** The Avoids that a change to a food would lift, for the owner to hear of first. */
export function liftedAvoids(
  { before, after }: { before: Food; after: Food },
  pets: readonly KnownPet[],
  today: Day,
): { pet: KnownPet; reason: Reason }[] {
  return pets.flatMap((pet) => {
    const avoids = (food: Food) =>
      judgeFood(food, pet, today).reasons.filter(({ level }) => level === 'avoid');
    const remaining = avoids(after).map(topicOf);
    return avoids(before)
      .filter((reason) => !remaining.includes(topicOf(reason)))
      .map((reason) => ({ pet, reason }));
  });
}
