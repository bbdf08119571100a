import {
  amountOf,
  measureOf,
  quantityOf,
  scaled,
  type Amount,
} from '@pfs/core/diary/feeding/amount';
import { foodEntryOf } from '@pfs/core/diary/feeding/entries';
import { targeting } from '@pfs/core/diary/feeding/own-target';
import { KCAL_TARGET, UNNAMED_FOOD } from '@pfs/core/diary/feeding/plan';
import { mainMeasure } from '@pfs/core/diary/feeding/portions';
import { z } from 'zod';
import { amountDoubtText, amountEntryOf, amountField } from '../../fields/amount-field';
import { energyDoubtText, energyField, ENTER_ENERGY } from '../../fields/food-field';
import { FormEnergy } from '../../fields/form-energy';
import { numberField } from '../../fields/number-field';
import { useFormats, useToday } from '../../hooks/use-formats';
import { EditForm } from '../../parts/edit-form';
import { FormAmount } from '../../parts/form-amount';
import { FormNumber } from '../../ui/form/form';
import type { EditorProps } from './plan-props';
import { KCAL, targetDoubtText } from './target-field';

const targetSchema = z.object({
  target: numberField({ range: KCAL_TARGET, unit: KCAL, missing: 'Enter the calories for a day' }),
});

const energySchema = z
  .object({ energy: energyField })
  .refine(({ energy }) => energy !== null, { path: ['energy', 'typed'], message: ENTER_ENERGY });

export function TargetEditor({ pet, plan, save, onClose }: EditorProps) {
  const formats = useFormats();
  const today = useToday();
  return (
    <EditForm
      title="Daily target"
      initialValues={{ target: formats.typed(plan.kcalTarget, KCAL) }}
      schema={targetSchema}
      doubtOf={({ target }) => targetDoubtText(target, pet, formats)}
      onSave={({ target }) => save(targeting(target, pet, today))}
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
  const opened = (per === 'day' ? plan.main?.perDay : plan.main?.perMeal) ?? null;
  const kcalPerKg = plan.main?.kcalPerKg ?? null;

  function doubtOf({ amount }: { amount: Amount }): string | null {
    const meal = scaled(amount, per === 'day' ? 1 / pet.mealsPerDay : 1);
    return amountDoubtText([{ amount: meal, kcalPerKg }], pet, formats);
  }

  return (
    <EditForm
      title={`Amount per ${per}`}
      initialValues={{
        amount: amountEntryOf(
          opened && amountOf(quantityOf(opened), mainMeasure(mainFood)),
          formats,
        ),
      }}
      schema={z.object({ amount: amountField(unit) })}
      doubtOf={doubtOf}
      onSave={({ amount }) =>
        save({ mainFood: { ...mainFood, amount: { ...amount, per }, measure: measureOf(amount) } })
      }
      onClose={onClose}
    >
      <FormAmount
        name="amount"
        sizes={mainFood.product.servings}
        kcalPerKg={kcalPerKg}
        weightUnit={unit}
        autoFocus
      />
    </EditForm>
  );
}
