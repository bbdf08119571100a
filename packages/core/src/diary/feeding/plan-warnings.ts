import { isBreeding } from '../../pets/life-stage';
import type { Pet } from '../../pets/pet';
import { activeGoal } from '../../pets/weight-goal';
import type { Day } from '../../values/schemas';
import { kcalOffTarget, type ResolvedPlan } from './portions';

export type PlanWarning =
  | { code: 'complementary'; foodName: string }
  | { code: 'breeding' }
  | { code: 'goal-reached' }
  | { code: 'off-target'; gapKcal: number };

/** What is amiss with the plan as a whole. Each of its foods has a verdict besides. */
export function planWarnings(plan: ResolvedPlan, pet: Pet, today: Day): PlanWarning[] {
  const warnings: PlanWarning[] = [];
  if (plan.main?.product.completeness === 'complementary') {
    warnings.push({ code: 'complementary', foodName: plan.main.name });
  }
  const hasOwnFigure = plan.kcalTarget !== null || Boolean(plan.choices.mainFood?.amount);
  if (isBreeding(pet) && hasOwnFigure) warnings.push({ code: 'breeding' });
  if (activeGoal(pet, today)?.aim === 'keep' && plan.choices.kcalTarget === null)
    warnings.push({ code: 'goal-reached' });

  const gapKcal = kcalOffTarget(plan);
  if (gapKcal !== null) warnings.push({ code: 'off-target', gapKcal });
  return warnings;
}
