import type { ChosenFood } from '@pfs/core/diary/feeding/entries';
import { reasonsToAvoid } from '@pfs/core/diary/feeding/reasons-to-avoid';
import { foodName } from '@pfs/core/food/food-name';
import type { Pet } from '@pfs/core/pets/pet';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useToday } from '../hooks/use-formats';
import { useRecord } from '../hooks/use-records';
import { reasonText } from '../text/verdicts';
import { Badge } from '../ui/chip';
import { Notice } from '../ui/notice';

interface AvoidNoticeProps {
  food: ChosenFood;
  pet: Pet;
  /** Leaves out the reasons. */
  brief?: boolean;
}

export function AvoidNotice({ food, pet, brief }: AvoidNoticeProps) {
  const { data: scan = null } = useRecord('scan', food.scanId ?? undefined);
  const reasons = reasonsToAvoid(food.product, scan, pet, useToday());
  if (reasons.length === 0) return null;

  const title = `Avoid for ${pet.name}: ${foodName(food.product)}`;
  if (brief) return <Badge tone="danger" icon={OctagonX} label={title} />;
  return (
    <Notice
      tone="danger"
      icon={OctagonX}
      title={title}
      message={reasons.map((reason) => reasonText(reason)).join('\n')}
    />
  );
}
