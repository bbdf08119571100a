import { blankPlan, foodsOf, type Plan } from '@pfs/core/diary/feeding/plan';
import { resolvePlan, type ResolvedPlan } from '@pfs/core/diary/feeding/portions';
import type { Product } from '@pfs/core/food/product';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import type { Change, Records } from '../household-data';
import { loadCurrentLabels } from './current-labels';

/** A pet that has no stored plan still has an estimate. */
export async function loadPlan(
  records: Records,
  pet: Stored<'pet'>,
  today: Day,
): Promise<ResolvedPlan> {
  const plan = (await records.get('plan', pet.id)) ?? blankPlan(pet.id);
  const labels = await loadCurrentLabels(records, foodsOf(plan));
  return resolvePlan({ plan, pet, today, labels });
}

function usesScan(plan: Plan, scanId: string): boolean {
  return foodsOf(plan).some((food) => food.scanId === scanId);
}

function correctionsInUse(plan: Plan): Plan['corrections'] {
  return plan.corrections.filter(({ scanId }) => usesScan(plan, scanId));
}

export async function planEditChange(
  records: Records,
  before: Plan,
  edit: Partial<Plan>,
): Promise<Change> {
  const id = before.petId;
  const after = { ...edit, corrections: correctionsInUse({ ...before, ...edit }) };
  return (await records.get('plan', id))
    ? { action: 'update', type: 'plan', id, before, after }
    : { action: 'create', type: 'plan', id, fields: { ...blankPlan(id), ...after } };
}

/** Write these along with a scan's correction, so that plans keep it if the scan is deleted. */
export async function planCorrectionChanges(
  records: Records,
  scanId: string,
  product: Product,
): Promise<Change[]> {
  const plans = await records.list('plan');
  return plans
    .filter((plan) => usesScan(plan, scanId))
    .map((plan) => {
      const others = correctionsInUse(plan).filter((correction) => correction.scanId !== scanId);
      const after = { corrections: [...others, { scanId, product }] };
      return { action: 'update', type: 'plan', id: plan.id, before: plan, after };
    });
}
