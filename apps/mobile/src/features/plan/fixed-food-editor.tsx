import { gramsOf, kcalOf, scaled } from '@pfs/core/diary/feeding/amount';
import type { FixedFood } from '@pfs/core/diary/feeding/plan';
import type { Food } from '@pfs/core/food/food';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import type { Pet } from '@pfs/core/pets/pet';
import type { Unit } from '@pfs/core/values/units';
import { z } from 'zod';
import { amountDoubtText, amountEntryOf, amountField } from '../../fields/amount-field';
import { energyDoubtText, ENTER_ENERGY, enteredFood, foodFields } from '../../fields/food-field';
import { useFormats } from '../../hooks/use-formats';
import { useSavedFoods } from '../../hooks/use-records';
import { EditForm } from '../../parts/edit-form';
import { Note } from '../../ui/text';
import { estimateHint, PlanFoodFields, plannedEntry } from './food-fields';
import type { EditorProps } from './plan-props';
import { RemoveButton } from './remove-button';

function bestKcalPerKg({ kcalPerKg, product }: FixedFood, { species }: Pet): number | null {
  return kcalPerKg ?? product.kcalPerKg ?? estimateKcalPerKg(product, species);
}

function fixedFoodSchema(pet: Pet, unit: Unit, known: readonly Food[]) {
  return z
    .object({ food: foodFields.extend({ amount: amountField(unit) }) })
    .transform(({ food }, context): FixedFood => {
      const fixed = { ...enteredFood(food, known), acceptsEstimate: true, perDay: food.amount };
      if (kcalOf({ amount: food.amount, kcalPerKg: bestKcalPerKg(fixed, pet) }) !== null)
        return fixed;
      const hasWeight = gramsOf({ amount: food.amount, kcalPerKg: null }) !== null;
      context.addIssue(
        hasWeight
          ? { code: 'custom', path: ['food', 'energy', 'typed'], message: ENTER_ENERGY }
          : {
              code: 'custom',
              path: ['food', 'amount', 'kcalInOne'],
              message: 'Enter this, or the weight',
            },
      );
      return z.NEVER;
    });
}

export function FixedFoodEditor({
  pet,
  plan,
  save,
  onClose,
  index,
}: EditorProps & { index: number }) {
  const formats = useFormats();
  const unit = formats.units.food;
  const known = useSavedFoods().data ?? [];
  const { fixedFoods } = plan.choices;
  const opened = fixedFoods[index];
  const replaceWith = (...foods: FixedFood[]) =>
    save({ fixedFoods: [...fixedFoods.slice(0, index), ...foods, ...fixedFoods.slice(index + 1)] });

  function doubtOf(food: FixedFood): string | null {
    const amount = scaled(food.perDay, 1 / pet.mealsPerDay);
    const meal = [{ amount, kcalPerKg: bestKcalPerKg(food, pet) }];
    return energyDoubtText(food, pet) ?? amountDoubtText(meal, pet, formats);
  }

  return (
    <EditForm
      title="Food in a fixed amount"
      initialValues={{ food: plannedEntry(opened, amountEntryOf(opened?.perDay ?? null, formats)) }}
      schema={fixedFoodSchema(pet, unit, known)}
      doubtOf={doubtOf}
      onSave={replaceWith}
      onClose={onClose}
    >
      {!opened && <Note>Such as two pouches a day. The main food fills the rest.</Note>}
      <PlanFoodFields pet={pet} energyHint={(food) => estimateHint(food, pet)} asksAmount />
      {opened && <RemoveButton remove={replaceWith} onClose={onClose} />}
    </EditForm>
  );
}
