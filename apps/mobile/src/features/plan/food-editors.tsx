import { amountOf, gramsOf, kcalOf, onlySize, scaled } from '@pfs/core/diary/feeding/amount';
import { foodEntryOf, type FoodEntry } from '@pfs/core/diary/feeding/entries';
import { newMainFood, type FixedFood, type PlanFood } from '@pfs/core/diary/feeding/plan';
import { isCountedByWeight, type AmountEntry } from '@pfs/core/diary/feeding/typed-amount';
import type { Food } from '@pfs/core/food/food';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import { foodNamed, isSameFood } from '@pfs/core/food/same-food';
import type { Pet } from '@pfs/core/pets/pet';
import type { Unit } from '@pfs/core/values/units';
import { z } from 'zod';
import { amountDoubtText, amountEntryOf, amountField } from '../../fields/amount-field';
import {
  typedEnergy,
  energyDoubtText,
  ENTER_ENERGY,
  enteredFood,
  foodFields,
} from '../../fields/food-field';
import { FormAmount } from '../../fields/form-amount';
import { FormEnergy } from '../../fields/form-energy';
import { useFormats } from '../../hooks/use-formats';
import { useSavedFoods } from '../../hooks/use-records';
import { EditForm } from '../../parts/edit-form';
import { FormFood } from '../../parts/food-picker';
import { FoodWarning } from '../../parts/food-warning';
import { kcalPerKgText } from '../../text/feeding';
import { Button } from '../../ui/button';
import { useFormField } from '../../ui/form/form';
import { Note } from '../../ui/text';
import type { EditorProps } from './plan-props';

function plannedEntry(food: PlanFood | null | undefined, amount?: AmountEntry): FoodEntry {
  const entry = foodEntryOf(food ?? null, amount);
  return { ...entry, energy: { ...entry.energy, typed: String(food?.kcalPerKg ?? '') } };
}

function PlanFoodFields({
  pet,
  energyHint,
  asksAmount,
}: {
  pet: Pet;
  energyHint: (food: Food) => string | undefined;
  asksAmount?: boolean;
}) {
  const formats = useFormats();
  const known = useSavedFoods().data ?? [];
  const { value: entry } = useFormField<FoodEntry>('food');
  const food = entry.chosen ?? foodNamed(entry.name, known);
  const { kcalPerKg } = food.product;
  const hint =
    kcalPerKg === null
      ? energyHint(food)
      : `Leave empty to use the label’s ${kcalPerKgText(kcalPerKg)}`;
  const showsEnergy = !asksAmount || isCountedByWeight(entry.amount) || entry.energy.typed !== '';

  function entryFor(chosen: Food | null): FoodEntry {
    const size = chosen && onlySize(chosen.product);
    return foodEntryOf(chosen, amountEntryOf(size && amountOf(1, size), formats));
  }

  return (
    <>
      <FormFood name="food" species={pet.species} known={known} entryFor={entryFor} />
      <FoodWarning food={food} pet={pet} />
      {entry.name !== '' && asksAmount && (
        <FormAmount
          name="food.amount"
          label="Amount a day"
          sizes={food.product.servings}
          kcalPerKg={typedEnergy(entry) ?? kcalPerKg}
          weightUnit={formats.units.food}
        />
      )}
      {entry.name !== '' && showsEnergy && <FormEnergy name="food.energy" hint={hint} />}
    </>
  );
}

export function MainFoodEditor({ pet, plan: { main, choices }, save, onClose }: EditorProps) {
  const known = useSavedFoods().data ?? [];
  const mainFoodSchema = z
    .object({ food: foodFields })
    .transform(({ food }) => enteredFood(food, known));

  function saveFood(food: z.output<typeof mainFoodSchema>) {
    const kept = main && isSameFood(main, food) && choices.mainFood;
    return save({ mainFood: kept ? { ...kept, ...food } : newMainFood(food) });
  }

  return (
    <EditForm
      title="Main food"
      initialValues={{ food: plannedEntry(choices.mainFood) }}
      schema={mainFoodSchema}
      doubtOf={(food) => energyDoubtText(food, pet)}
      onSave={saveFood}
      onClose={onClose}
    >
      <PlanFoodFields pet={pet} energyHint={() => 'You can add this later'} />
      {main && <RemoveFood remove={() => save({ mainFood: null })} onClose={onClose} />}
    </EditForm>
  );
}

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

  function energyHint({ product }: Food): string | undefined {
    const estimate = estimateKcalPerKg(product, pet.species);
    return estimate === null
      ? undefined
      : `Leave empty to use an estimate from the analysis, ${estimate} kcal/kg`;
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
      <PlanFoodFields pet={pet} energyHint={energyHint} asksAmount />
      {opened && <RemoveFood remove={replaceWith} onClose={onClose} />}
    </EditForm>
  );
}

function RemoveFood({ remove, onClose }: { remove: () => Promise<boolean>; onClose?: () => void }) {
  return (
    <Button
      label="Remove from plan"
      variant="danger"
      onPress={async () => (await remove()) && onClose?.()}
    />
  );
}
