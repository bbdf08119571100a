import type { Meal } from '@pfs/core/diary/feeding/meal';
import { isSameValue } from '@pfs/core/sync/cells';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Change } from '../../data/household-data';
import { amountDoubtText } from '../../fields/amount-field';
import { energyDoubtText } from '../../fields/food-field';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useSlipCheck } from '../../hooks/use-slip-check';
import { useWrite } from '../../hooks/use-write';
import { DOUBT_PROMPT } from '../../text/prompts';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';
import type { TypedMeal } from './meal-entry';

const amountsOf = (meal: Pick<Meal, 'foods'> | null) => meal?.foods.map(({ amount }) => amount);

/** An edit is asked only about what it changes: the rest was answered when the meal was logged. */
export function useSaveMeal(pet: Stored<'pet'>, id: string, opened: Meal | null) {
  const { haptics } = usePlatform();
  const { write } = useWrite();
  const dialog = useDialog();
  const formats = useFormats();
  const checkSlip = useSlipCheck();

  function doubtsAbout(meal: Omit<Meal, 'petId'>, typed: TypedMeal): string[] {
    const doubts = typed.foods
      .filter((food) => !opened?.foods.some(({ kcalPerKg }) => kcalPerKg === food.kcalPerKg))
      .map((food) => energyDoubtText(food, pet));
    if (!isSameValue(amountsOf(meal), amountsOf(opened)))
      doubts.push(amountDoubtText(meal.foods, pet, formats));
    return doubts.filter((doubt) => doubt !== null);
  }

  return async function save(meal: Omit<Meal, 'petId'>, typed: TypedMeal): Promise<boolean> {
    const [message] = doubtsAbout(meal, typed);
    if (message && !(await dialog.confirm({ ...DOUBT_PROMPT, message }))) return false;
    if (!(await checkSlip(pet, meal, opened))) return false;

    const fields = { ...meal, petId: pet.id };
    const change: Change = opened
      ? { action: 'update', type: 'meal', id, before: opened, after: fields }
      : { action: 'create', type: 'meal', id, fields };
    if (!(await write([change]))) return false;
    haptics.success();
    showToast('Meal saved');
    return true;
  };
}
