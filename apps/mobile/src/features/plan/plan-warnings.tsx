import { isBreeding, needsGrowthFood } from '@pfs/core/diary/feeding/calories';
import { kcalOffTarget, type Portion } from '@pfs/core/diary/feeding/portions';
import { reasonsToSuspect } from '@pfs/core/diary/feeding/reasons-to-avoid';
import type { Pet } from '@pfs/core/pets/pet';
import { useToday } from '../../hooks/use-formats';
import { AvoidNotice } from '../../parts/food-warning';
import { kcalText } from '../../text/feeding';
import { reasonText } from '../../text/verdicts';
import { Notice } from '../../ui/notice';
import type { PlanProps } from './plan-props';

function VagueTermsNotice({ food, pet }: { food: Portion; pet: Pet }) {
  const reasons = reasonsToSuspect(food.product, pet, useToday());
  if (reasons.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`Vague ingredients in ${food.name}`}
      message={reasons.map((reason) => reasonText(reason)).join('\n')}
    />
  );
}

export function PlanWarnings({ pet, plan }: PlanProps) {
  const today = useToday();
  const lifeStage = plan.main?.product.lifeStage;
  const isForAdults = lifeStage === 'adult' || lifeStage === 'senior';
  const gapKcal = kcalOffTarget(plan);
  const hasOwnFigure = plan.kcalTarget !== null || Boolean(plan.choices.mainFood?.amount);
  return (
    <>
      {plan.portions.map((portion, index) => (
        <AvoidNotice key={index} food={portion} pet={pet} />
      ))}
      {plan.portions.map((portion, index) => (
        <VagueTermsNotice key={index} food={portion} pet={pet} />
      ))}
      {plan.main?.product.completeness === 'complementary' && (
        <Notice
          tone="warning"
          title="Not a complete food"
          message={`${plan.main.name} is labelled complementary, so it can’t be the whole diet.`}
        />
      )}
      {plan.main && isForAdults && needsGrowthFood(pet, today) && (
        <Notice
          tone="warning"
          title="Not a food for growth"
          message={`${plan.main.name} is labelled for adults. A growing, pregnant or nursing pet needs a food made for growth or for all life stages.`}
        />
      )}
      {isBreeding(pet) && hasOwnFigure && (
        <Notice
          tone="warning"
          message={`${pet.name} is ${pet.breeding}, and her needs change from week to week. Check these figures with your vet.`}
        />
      )}
      {gapKcal !== null && (
        <Notice
          message={`These amounts come to ${kcalText(Math.abs(gapKcal))} a day ${gapKcal > 0 ? 'over' : 'under'} the target.`}
        />
      )}
    </>
  );
}
