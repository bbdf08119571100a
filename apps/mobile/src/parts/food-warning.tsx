import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import { dailyWarnings } from '@pfs/core/food/prescription';
import type { Pet } from '@pfs/core/pets/pet';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useAfterPaint } from '../hooks/use-after-paint';
import { useToday } from '../hooks/use-formats';
import { reasonText } from '../text/verdicts';
import { Badge } from '../ui/chip';
import { Notice } from '../ui/notice';

interface FoodWarningProps {
  food: Food;
  pet: Pet;
  /** Shows only an Avoid, without its reasons. */
  brief?: boolean;
}

function Warning({ food, pet, brief }: FoodWarningProps) {
  const { risks, isPrescribed } = dailyWarnings(food, pet, useToday());
  const isAvoid = risks[0]?.level === 'avoid';
  const shown = risks.filter(({ level }) => !isAvoid || level === 'avoid');
  if (shown.length === 0 || (brief && !isAvoid)) {
    return (
      isPrescribed && <Badge icon={Stethoscope} label={`Prescribed: ${foodName(food.product)}`} />
    );
  }

  const title = `${isAvoid ? 'Avoid' : 'Caution'} for ${pet.name}: ${foodName(food.product)}`;
  if (brief) return <Badge tone="danger" icon={OctagonX} label={title} />;
  const message = shown.map((reason) => reasonText(reason)).join('\n');
  return isAvoid ? (
    <Notice tone="danger" icon={OctagonX} title={title} message={message} />
  ) : (
    <Notice tone="warning" title={title} message={message} />
  );
}

/** The risks in a food that is planned or being logged. Missing figures are left to its scan. */
export function FoodWarning(props: FoodWarningProps) {
  // The first verdict after a start builds the vocabulary's index, which the Pets tab needn't wait for.
  return (useAfterPaint() || !props.brief) && <Warning {...props} />;
}
