import { measureSchema, type Measure } from '@pfs/core/diary/feeding/amount';
import type { FoodEntry } from '@pfs/core/diary/feeding/entries';
import { keyOfFood, type Food } from '@pfs/core/food/food';
import { foodNamed } from '@pfs/core/food/same-food';
import { z } from 'zod';
import { useFormats } from '../../hooks/use-formats';
import { MeasureChips } from '../../parts/measure-chips';
import { Field } from '../../ui/form/field';
import { useFormField } from '../../ui/form/form';
import { WHICH_SIZE } from './plan-text';

export const sizeField = z.object({ foodKey: z.string(), measure: measureSchema }).nullable();
type SizeAnswer = z.infer<typeof sizeField>;

/** An answer holds only for the food that it was given for. */
export function answeredMeasure(answer: SizeAnswer, food: Food): Measure | null {
  return answer?.foodKey === keyOfFood(food) ? answer.measure : null;
}

/** Asks only if the label of the form's food has several sizes. */
export function SizeField({ known }: { known: readonly Food[] }) {
  const { units } = useFormats();
  const { value: entry } = useFormField<FoodEntry>('food');
  const { value: answer, change, error } = useFormField<SizeAnswer>('size');
  const food = entry.chosen ?? foodNamed(entry.name, known);
  if (food.product.servings.length < 2) return null;
  return (
    <Field label={WHICH_SIZE} error={error}>
      <MeasureChips
        sizes={food.product.servings}
        value={answeredMeasure(answer, food)}
        weightUnit={units.food}
        onChange={(measure) => change({ foodKey: keyOfFood(food), measure })}
      />
    </Field>
  );
}
