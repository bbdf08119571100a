import { targeting } from '@pfs/core/diary/feeding/own-target';
import { blankPlan, type Plan } from '@pfs/core/diary/feeding/plan';
import { resolvePlan, type ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import type { Day } from '@pfs/core/values/schemas';
import type { Change, Records } from '../household-data';

/** A pet that has no stored plan still has an estimate. */
export async function loadPlan(records: Records, pet: KnownPet, today: Day): Promise<ResolvedPlan> {
  const plan = (await records.get('plan', pet.id)) ?? blankPlan(pet.id);
  return resolvePlan({ plan, pet, today });
}

/** Two members can each start a pet's plan, so it starts blank and every choice is an edit. */
export function planChanges(before: Plan, after: Partial<Plan>): Change[] {
  const id = before.petId;
  return [
    { action: 'create', type: 'plan', id, fields: blankPlan(id) },
    { action: 'update', type: 'plan', id, before, after },
  ];
}

/** A target that release 0768e27 saved doesn't say what it was for. Until it is edited, the profile does. */
export async function targetNoteChanges(
  records: Records,
  pet: KnownPet,
  today: Day,
): Promise<Change[]> {
  const plan = await records.get('plan', pet.id);
  return plan?.targetSetFor === null
    ? planChanges(plan, targeting(plan.kcalTarget, pet, today))
    : [];
}
