import { planWarnings, type PlanWarning } from '@pfs/core/diary/feeding/plan-warnings';
import { plannedFoods } from '@pfs/core/diary/feeding/portions';
import type { Pet } from '@pfs/core/pets/pet';
import { useToday } from '../../hooks/use-formats';
import { FoodWarning } from '../../parts/food-warning';
import { kcalText } from '../../text/feeding';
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

export function PlanWarnings({ pet, plan }: PlanProps) {
  const today = useToday();
  return (
    <>
      {plannedFoods(plan).map((portion, index) => (
        <FoodWarning key={index} food={portion} pet={pet} />
      ))}
      <OutlivedTarget pet={pet} plan={plan} />
      {planWarnings(plan, pet, today).map((warning) => (
        <PlanNotice key={warning.code} warning={warning} pet={pet} />
      ))}
    </>
  );
}
