import type { ChosenFood } from '@pfs/core/feeding/entries';
import { reasonsToAvoid } from '@pfs/core/feeding/reasons-to-avoid';
import { foodName } from '@pfs/core/food/food-name';
import type { Pet } from '@pfs/core/pets/pet';
import { reasonText } from '../text/verdicts';
import { Notice } from '../ui/notice';
import { useToday } from './use-formats';
import { useRecord } from './use-records';

export function AvoidNotice({ food, pet }: { food: ChosenFood; pet: Pet }) {
  const { data: scan = null } = useRecord('scan', food.scanId ?? undefined);
  const reasons = reasonsToAvoid(food.product, scan, pet, useToday());
  if (reasons.length === 0) return null;
  return (
    <Notice
      tone="danger"
      title={`Avoid for ${pet.name}: ${foodName(food.product)}`}
      message={reasons.map((reason) => reasonText(reason)).join('\n')}
    />
  );
}
