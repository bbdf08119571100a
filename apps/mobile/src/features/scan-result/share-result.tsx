import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import type { PetVerdict } from '@pfs/core/food/pet-verdicts';
import { hasIngredients } from '@pfs/core/food/product';
import { ShareButton } from '../../parts/share-button';
import { answerTexts } from '../../text/answer';
import { APP_NAME } from '../../text/app';
import { SCAN_DISCLAIMER } from '../../text/scans';

function resultText(food: Food, verdicts: PetVerdict[]): string {
  return [
    foodName(food.product),
    ...verdicts.map((each) => `${each.pet.name}: ${answerTexts(each).join('\n')}`),
    ...(hasIngredients(food) ? [`Ingredients: ${food.product.ingredients.join(', ')}`] : []),
    `Checked with ${APP_NAME}. ${SCAN_DISCLAIMER}`,
  ].join('\n\n');
}

export function ShareResult({ food, verdicts }: { food: Food; verdicts: PetVerdict[] }) {
  return (
    <ShareButton
      label="Share this result"
      variant="plain"
      text={() => resultText(food, verdicts)}
    />
  );
}
