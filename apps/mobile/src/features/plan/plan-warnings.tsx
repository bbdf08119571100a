import { planWarnings, type PlanWarning } from '@pfs/core/diary/feeding/plan-warnings';
import { plannedFoods, type Portion } from '@pfs/core/diary/feeding/portions';
import type { Pet } from '@pfs/core/pets/pet';
import { useToday } from '../../hooks/use-formats';
import { useOutsideTrial } from '../../hooks/use-slip-check';
import { FoodWarning } from '../../parts/food-warning';
import { kcalText } from '../../text/feeding';
import { NOT_IN_TRIAL } from '../../text/trial';
import { Notice } from '../../ui/notice';
import { OutlivedTarget } from './outlived-target';
import type { PlanProps } from './plan-props';

function PlanNotice({ warning, pet }: { warning: PlanWarning; pet: Pet }) {
  switch (warning.code) {
    case 'complementary':
      return (
        <Notice
          tone="warning"
          title="Not a complete food"
          message={`${warning.foodName} is labelled complementary, so it can’t be the whole diet.`}
        />
      );
    case 'breeding':
      return (
        <Notice
          tone="warning"
          message={`${pet.name} is ${pet.breeding}, and her needs change from week to week. Check these figures with your vet.`}
        />
      );
    case 'goal-reached':
      return (
        <Notice
          title={`${pet.name} is at the goal weight`}
          message="The target is now for keeping it. A pet that has slimmed often needs less than this, so ask your vet and keep weighing."
        />
      );
    case 'off-target':
      return (
        <Notice
          message={`These amounts come to ${kcalText(Math.abs(warning.gapKcal))} a day ${warning.gapKcal > 0 ? 'over' : 'under'} the target.`}
        />
      );
  }
}

function TrialWarning({ pet, food }: Pick<PlanProps, 'pet'> & { food: Portion }) {
  return (
    useOutsideTrial(pet.id, food) && (
      <Notice
        tone="warning"
        title={NOT_IN_TRIAL}
        message={`Each meal with ${food.name} will be a slip in ${pet.name}’s food trial.`}
      />
    )
  );
}

export function PlanWarnings({ pet, plan }: PlanProps) {
  const today = useToday();
  return (
    <>
      {plannedFoods(plan).map((portion, index) => (
        <FoodWarning key={index} food={portion} pet={pet} />
      ))}
      {[plan.main, ...plan.fixed].map(
        (food, index) => food && <TrialWarning key={index} pet={pet} food={food} />,
      )}
      <OutlivedTarget pet={pet} plan={plan} />
      {planWarnings(plan, pet, today).map((warning) => (
        <PlanNotice key={warning.code} warning={warning} pet={pet} />
      ))}
    </>
  );
}
