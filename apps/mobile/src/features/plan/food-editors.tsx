import { foodEntryOf, type FoodEntry } from '@pfs/core/diary/feeding/entries';
import {
  newMainFood,
  SERVINGS_PER_DAY,
  type FixedFood,
  type PlanFood,
} from '@pfs/core/diary/feeding/plan';
import { servingGramsOf } from '@pfs/core/diary/feeding/portions';
import type { Food } from '@pfs/core/food/food';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import { foodNamed, isSameFood } from '@pfs/core/food/same-food';
import type { Pet } from '@pfs/core/pets/pet';
import type { Unit } from '@pfs/core/values/units';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  amountField,
  energyDoubtText,
  ENTER_ENERGY,
  enteredFood,
  foodFields,
} from '../../fields/food-field';
import { FormEnergy } from '../../fields/form-energy';
import { fixedUnit, numberField } from '../../fields/number-field';
import { useFormats } from '../../hooks/use-formats';
import { useSavedFoods } from '../../hooks/use-records';
import { EditForm } from '../../parts/edit-form';
import { FormFood } from '../../parts/food-picker';
import { FoodWarning } from '../../parts/food-warning';
import { kcalPerKgText } from '../../text/feeding';
import { Button } from '../../ui/button';
import { FormNumber, useFormField } from '../../ui/form/form';
import { Note } from '../../ui/text';
import type { EditorProps } from './plan-props';

const SERVINGS = fixedUnit('', 2);

function plannedEntry(food: PlanFood | null | undefined, amount = ''): FoodEntry {
  const entry = foodEntryOf(food ?? null, amount);
  return { ...entry, energy: { ...entry.energy, typed: String(food?.kcalPerKg ?? '') } };
}

function PlanFoodFields({
  pet,
  energyHint,
  children,
}: {
  pet: Pet;
  energyHint: (food: Food) => string | undefined;
  children?: ReactNode;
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
  const entryFor = (chosen: Food | null) =>
    foodEntryOf(
      chosen,
      formats.typed(chosen && servingGramsOf(chosen.product, null), formats.units.food),
    );

  return (
    <>
      <FormFood name="food" species={pet.species} known={known} entryFor={entryFor} />
      <FoodWarning food={food} pet={pet} />
      {entry.name !== '' && (
        <>
          {children}
          <FormEnergy name="food.energy" hint={hint} />
        </>
      )}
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

function fixedFoodSchema({ species }: Pet, unit: Unit, known: readonly Food[]) {
  return z
    .object({
      food: foodFields.extend({ amount: amountField(unit) }),
      servings: numberField({
        range: SERVINGS_PER_DAY,
        unit: SERVINGS,
        missing: 'Enter how many a day',
      }),
    })
    .transform(({ food, servings }, context): FixedFood => {
      const entered = enteredFood(food, known);
      if (
        (entered.kcalPerKg ??
          entered.product.kcalPerKg ??
          estimateKcalPerKg(entered.product, species)) === null
      ) {
        context.addIssue({
          code: 'custom',
          path: ['food', 'energy', 'typed'],
          message: ENTER_ENERGY,
        });
      }
      return {
        ...entered,
        acceptsEstimate: true,
        servingsPerDay: servings,
        servingGrams: food.amount,
      };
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

  function energyHint({ product }: Food): string | undefined {
    const estimate = estimateKcalPerKg(product, pet.species);
    return estimate === null
      ? undefined
      : `Leave empty to use an estimate from the analysis, ${estimate} kcal/kg`;
  }

  return (
    <EditForm
      title="Food in a fixed amount"
      initialValues={{
        food: plannedEntry(opened, formats.typed(opened?.servingGrams ?? null, unit)),
        servings: formats.typed(opened?.servingsPerDay ?? 1, SERVINGS),
      }}
      schema={fixedFoodSchema(pet, unit, known)}
      doubtOf={(food) => energyDoubtText(food, pet)}
      onSave={replaceWith}
      onClose={onClose}
    >
      {!opened && <Note>Such as two pouches a day. The main food fills the rest.</Note>}
      <PlanFoodFields pet={pet} energyHint={energyHint}>
        <FormNumber name="food.amount" label="One pouch, can or serving" unit={unit.symbol} />
        <FormNumber name="servings" label="How many a day" />
      </PlanFoodFields>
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
