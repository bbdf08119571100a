import { checkDayLimits, foodsLackingFigures } from '@pfs/core/diary/feeding/day-limits';
import { keyOfLimit } from '@pfs/core/pets/vet-orders';
import { listOf } from '../../text/grammar';
import { limitCheckText } from '../../text/limits';
import { Card } from '../../ui/layout';
import { Heading, Note, Text } from '../../ui/text';
import type { PlanProps } from './plan-props';

const INKS = { within: 'text', past: 'danger', 'cannot-tell': 'warning' } as const;

export function DayLimits({ pet, plan }: PlanProps) {
  if (pet.limits.length === 0 || plan.portions.length === 0) return null;
  const checks = checkDayLimits(plan, pet);
  const lacking = foodsLackingFigures(plan, pet).map(({ name }) => name);
  return (
    <Card gap="sm" role="group" aria-label="The whole day">
      <Heading>The whole day, against the vet’s limits</Heading>
      {checks?.map((check) => (
        <Text key={keyOfLimit(check.limit)} color={INKS[check.outcome]}>
          {limitCheckText(check)}.
        </Text>
      ))}
      {lacking.length > 0 && <Note>Figures are missing for {listOf(lacking)}.</Note>}
      {checks === null && <Note>This can be checked once each food has an amount.</Note>}
      {checks && plan.switching && <Note>This is for today’s step of the switch.</Note>}
      {checks && plan.treatKcal > 0 && <Note>Treats aren’t counted.</Note>}
    </Card>
  );
}
