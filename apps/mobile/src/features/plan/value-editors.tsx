import { foodEntryOf } from '@pfs/core/diary/feeding/entries';
import { KCAL_TARGET, newMainFood } from '@pfs/core/diary/feeding/plan';
import { isUnusualMeal, isUnusualTarget } from '@pfs/core/diary/feeding/plausibility';
import { namedFood } from '@pfs/core/food/food';
import { z } from 'zod';
import {
  amountField,
  energyDoubtText,
  energyField,
  ENTER_ENERGY,
  largeMealText,
} from '../../fields/food-field';
import { FormEnergy } from '../../fields/form-energy';
import { fixedUnit, numberField } from '../../fields/number-field';
import { useFormats } from '../../hooks/use-formats';
import { EditForm } from '../../parts/edit-form';
import { kcalText } from '../../text/feeding';
import { FormNumber } from '../../ui/form/form';
import type { EditorProps } from './plan-props';
import { amountLabel } from './plan-text';

const KCAL = fixedUnit('kcal');

/** Lets an owner give calories or an amount without naming the food first. */
const UNNAMED_FOOD = newMainFood({ ...namedFood('Usual food'), kcalPerKg: null });

const targetSchema = z.object({
  target: numberField({ range: KCAL_TARGET, unit: KCAL, missing: 'Enter the calories for a day' }),
});

const energySchema = z
  .object({ energy: energyField })
  .refine(({ energy }) => energy !== null, { path: ['energy', 'typed'], message: ENTER_ENERGY });

export function TargetEditor({ pet, plan, save, onClose }: EditorProps) {
  const formats = useFormats();
  const size = `a ${pet.species} of ${formats.bodyWeight(pet.weightKg)}`;
  return (
    <EditForm
      title="Daily target"
      initialValues={{ target: formats.typed(plan.kcalTarget, KCAL) }}
      schema={targetSchema}
      doubtOf={({ target }) =>
        isUnusualTarget(target, pet)
          ? `${kcalText(target)} a day is far from what ${size} usually needs.`
          : null
      }
      onSave={({ target }) => save({ kcalTarget: Math.round(target) })}
      onClose={onClose}
    >
      <FormNumber
        name="target"
        label="Calories a day"
        unit={KCAL.symbol}
        autoFocus={Boolean(onClose)}
      />
    </EditForm>
  );
}

export function EnergyEditor({ pet, plan, save, onClose }: EditorProps) {
  const formats = useFormats();
  const mainFood = plan.choices.mainFood ?? UNNAMED_FOOD;
  const { product, kcalPerKg } = plan.main ?? mainFood;
  return (
    <EditForm
      title="Calories in the food"
      initialValues={{
        energy: { ...foodEntryOf(null).energy, typed: formats.typed(kcalPerKg, KCAL) },
      }}
      schema={energySchema}
      doubtOf={({ energy }) => energyDoubtText({ product, kcalPerKg: energy }, pet)}
      onSave={({ energy }) => save({ mainFood: { ...mainFood, kcalPerKg: energy } })}
      onClose={onClose}
    >
      <FormEnergy name="energy" hint="Often printed as metabolisable energy" />
    </EditForm>
  );
}

export function AmountEditor({
  pet,
  plan,
  save,
  onClose,
  per,
}: EditorProps & { per: 'day' | 'meal' }) {
  const formats = useFormats();
  const unit = formats.units.food;
  const mainFood = plan.choices.mainFood ?? UNNAMED_FOOD;
  const grams = per === 'day' ? plan.main?.gramsPerDay : plan.main?.gramsPerMeal;

  function doubtOf({ amount }: { amount: number }): string | null {
    const meal = [
      {
        grams: per === 'day' ? amount / pet.mealsPerDay : amount,
        kcalPerKg: plan.main?.kcalPerKg ?? null,
      },
    ];
    return isUnusualMeal(meal, pet) ? largeMealText(meal, pet, formats) : null;
  }

  return (
    <EditForm
      title={amountLabel(per, formats)}
      initialValues={{ amount: formats.typed(grams ?? null, unit) }}
      schema={z.object({ amount: amountField(unit) })}
      doubtOf={doubtOf}
      onSave={({ amount }) => save({ mainFood: { ...mainFood, amount: { per, grams: amount } } })}
      onClose={onClose}
    >
      <FormNumber name="amount" label="Amount" unit={unit.symbol} autoFocus />
    </EditForm>
  );
}
