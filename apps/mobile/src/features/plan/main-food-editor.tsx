import {
  feedingOnly,
  newMainFood,
  UNNAMED_FOOD,
  type MainFood,
} from '@pfs/core/diary/feeding/plan';
import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import { isSameFood } from '@pfs/core/food/same-food';
import { z } from 'zod';
import { energyDoubtText, enteredFood, foodFields } from '../../fields/food-field';
import { useFormats } from '../../hooks/use-formats';
import { useSavedFoods } from '../../hooks/use-records';
import { EditForm } from '../../parts/edit-form';
import { kcalPerKgText } from '../../text/feeding';
import { listOf } from '../../text/grammar';
import { useDialog } from '../../ui/dialog';
import { PlanFoodFields, plannedEntry } from './food-fields';
import type { EditorProps } from './plan-props';
import { ownAmountText } from './plan-text';
import { RemoveButton } from './remove-button';

/** A food that was only a name may now have a better one, or its scan. Only the owner knows. */
function useSameFoodQuestion() {
  const dialog = useDialog();
  const formats = useFormats();

  return async (before: MainFood, food: Food): Promise<'same' | 'other' | null> => {
    const isBeingNamed = isSameFood(before, UNNAMED_FOOD) && food.origin === 'name';
    if (isBeingNamed || isSameFood(before, food)) return 'same';
    const { origin, kcalPerKg, amount } = before;
    const figures = [
      ...(kcalPerKg === null ? [] : [kcalPerKgText(kcalPerKg)]),
      ...(amount === null ? [] : [ownAmountText(amount, formats)]),
    ];
    if (origin !== 'name' || figures.length === 0) return 'other';
    return dialog.choose({
      title: `Is ${foodName(food.product)} the same food?`,
      message: `You gave ${listOf(figures)} for ${foodName(before.product)}. Another food starts afresh.`,
      choices: [
        { value: 'same', label: 'The same food' },
        { value: 'other', label: 'Another food', variant: 'secondary' },
      ],
    });
  };
}

export function MainFoodEditor({ pet, plan, save, onClose }: EditorProps) {
  const known = useSavedFoods().data ?? [];
  const ask = useSameFoodQuestion();
  const { mainFood } = plan.choices;
  const schema = z.object({ food: foodFields }).transform(({ food }) => enteredFood(food, known));

  async function saveFood(food: z.output<typeof schema>) {
    if (mainFood === null) return save(feedingOnly(newMainFood(food)));
    const answer = await ask(mainFood, food);
    if (answer === null) return false;
    if (answer === 'other') {
      const kcalPerKg =
        food.kcalPerKg === mainFood.kcalPerKg && mainFood.origin === 'name' ? null : food.kcalPerKg;
      return save(feedingOnly(newMainFood({ ...food, kcalPerKg })));
    }
    // Picking a scan empties the field, but its label may give no calories.
    const needsOldEnergy = food.scanId !== mainFood.scanId && food.product.kcalPerKg === null;
    const kcalPerKg = food.kcalPerKg ?? (needsOldEnergy ? mainFood.kcalPerKg : null);
    return save({ mainFood: { ...mainFood, ...food, kcalPerKg } });
  }

  return (
    <EditForm
      title="Main food"
      initialValues={{ food: plannedEntry(mainFood) }}
      schema={schema}
      doubtOf={(food) => energyDoubtText(food, pet)}
      onSave={saveFood}
      onClose={onClose}
    >
      <PlanFoodFields pet={pet} energyHint={() => 'You can add this later'} />
      {mainFood && <RemoveButton remove={() => save(feedingOnly(null))} onClose={onClose} />}
    </EditForm>
  );
}
