import { needOf, outlivedNeed, targeting } from '@pfs/core/diary/feeding/own-target';
import type { Need } from '@pfs/core/diary/feeding/plan';
import { useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { kcalText } from '../../text/feeding';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import type { PlanProps } from './plan-props';
import { useSavePlan } from './use-save-plan';

const stateText = (need: Need) => (need === 'slimming' ? 'losing weight' : need);

/** The owner's figure may be the vet's, so it holds until they choose. */
export function OutlivedTarget({ pet, plan }: Pick<PlanProps, 'pet' | 'plan'>) {
  const today = useToday();
  const { gated } = useProGate();
  const save = useSavePlan({ pet, plan, trial: null });
  const { choices, kcalTarget, estimate } = plan;
  const then = outlivedNeed(choices, pet, today);
  if (then === null || kcalTarget === null) return null;

  const when =
    then === 'usual'
      ? `before ${pet.name} was ${stateText(needOf(pet, today))}`
      : `while ${pet.name} was ${stateText(then)}`;
  const settle = (kcal: number | null) => gated(() => save(targeting(kcal, pet, today)));
  return (
    <Notice
      tone="warning"
      message={`The target of ${kcalText(kcalTarget)} a day was set ${when}. Is it still right?`}
    >
      <Row gap="sm" wrap>
        {estimate && (
          <Button
            grow
            label={`Use ${kcalText(estimate.kcalPerDay)}`}
            variant="plain"
            {...settle(null)}
          />
        )}
        <Button
          grow
          label={`Keep ${kcalText(kcalTarget)}`}
          variant="plain"
          {...settle(kcalTarget)}
        />
      </Row>
    </Notice>
  );
}
