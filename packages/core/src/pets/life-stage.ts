import { wholeMonthsBetween } from '../values/days';
import type { Day } from '../values/schemas';
import type { Pet } from './pet';

export const ADULT_FROM_MONTHS = 12;

/** Checks sex and neutering too, since two members' edits can leave the fields at odds. */
export function isBreeding(pet: Pet): boolean {
  return pet.breeding !== 'none' && pet.sex === 'female' && !pet.neutered;
}

export function isGrowing({ birthDate }: Pick<Pet, 'birthDate'>, today: Day): boolean {
  return wholeMonthsBetween(birthDate, today) < ADULT_FROM_MONTHS;
}

export function needsGrowthFood(pet: Pet, today: Day): boolean {
  return isBreeding(pet) || isGrowing(pet, today);
}
