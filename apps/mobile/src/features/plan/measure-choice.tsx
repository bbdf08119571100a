import { mainMeasure, withMeasure } from '@pfs/core/diary/feeding/portions';
import { useFormats } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { MeasureChips } from '../../parts/measure-chips';
import { Field } from '../../ui/form/field';
import type { PlanProps } from './plan-props';
import { WHICH_SIZE } from './plan-text';

/** Offers the sizes on the main food's label, and asks if there are several. */
export function MeasureChoice({ plan: { main, choices }, save }: PlanProps) {
  const { units } = useFormats();
  const { withPro } = useProGate();
  const { mainFood } = choices;
  if (main === null || mainFood === null || main.product.servings.length === 0) return null;

  const { servings } = main.product;
  const isOpen = servings.length > 1 && mainFood.measure === null && mainFood.amount === null;
  return (
    <Field label={isOpen ? WHICH_SIZE : 'Served in'}>
      <MeasureChips
        sizes={servings}
        value={isOpen ? null : mainMeasure(mainFood)}
        weightUnit={units.food}
        onChange={(measure) =>
          withPro(() => save({ mainFood: withMeasure(mainFood, measure, main) }))
        }
      />
    </Field>
  );
}
