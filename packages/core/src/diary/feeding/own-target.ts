import { isBreeding, isGrowing } from '../../pets/life-stage';
import type { Pet } from '../../pets/pet';
import { activeGoal } from '../../pets/weight-goal';
import type { Day } from '../../values/schemas';
import type { Need, Plan } from './plan';

export function needOf(pet: Pet, today: Day): Need {
  if (pet.breeding !== 'none' && isBreeding(pet)) return pet.breeding;
  if (isGrowing(pet, today)) return 'growing';
  return activeGoal(pet, today)?.aim === 'lose' ? 'slimming' : 'usual';
}

/** The edit that sets the owner's target, or with null goes back to the estimate. */
export function targeting(kcal: number | null, pet: Pet, today: Day): Partial<Plan> {
  if (kcal === null) return { kcalTarget: null };
  return { kcalTarget: Math.round(kcal), targetSetFor: needOf(pet, today) };
}

/** The state that the owner's target was typed for, once the pet has left it. */
export function outlivedNeed(
  { kcalTarget, targetSetFor }: Plan,
  pet: Pet,
  today: Day,
): Need | null {
  return kcalTarget !== null && targetSetFor !== needOf(pet, today) ? targetSetFor : null;
}
