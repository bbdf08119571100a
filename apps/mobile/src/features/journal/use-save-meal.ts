import type { Meal } from '@pfs/core/diary/feeding/meal';
import { isUnusualMeal } from '@pfs/core/diary/feeding/plausibility';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Change } from '../../data/household-data';
import { energyDoubtText, largeMealText } from '../../fields/food-field';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useSlipCheck } from '../../hooks/use-slip-check';
import { useWrite } from '../../hooks/use-write';
import { DOUBT_PROMPT } from '../../text/prompts';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import type { TypedMeal } from './meal-entry';

export function useSaveMeal(pet: Stored<'pet'>, id: string, opened: Meal | null) {
  const { haptics } = usePlatform();
  const { write } = useWrite();
  const dialog = useDialog();
  const formats = useFormats();
  const checkSlip = useSlipCheck();

  async function areFoodsMeant({ meal, entered }: TypedMeal): Promise<boolean> {
    const doubts = entered.map((food) => energyDoubtText(food, pet));
    if (isUnusualMeal(meal.foods, pet)) doubts.push(largeMealText(meal.foods, pet, formats));
    const message = doubts.find((doubt) => doubt !== null);
    return (
      (message === undefined || (await dialog.confirm({ ...DOUBT_PROMPT, message }))) &&
      checkSlip(pet, meal)
    );
  }

  return async function save(typed: TypedMeal): Promise<boolean> {
    const hasNewFoods = typed.meal.foods.some((food) => !opened?.foods.includes(food));
    if (hasNewFoods && !(await areFoodsMeant(typed))) return false;

    const fields = { ...typed.meal, petId: pet.id };
    const change: Change = opened
      ? { action: 'update', type: 'meal', id, before: opened, after: fields }
      : { action: 'create', type: 'meal', id, fields };
    if (!(await write([change]))) return false;
    haptics.success();
    showToast('Meal saved');
    return true;
  };
}
