import { dailyKcal } from '@pfs/core/diary/feeding/portions';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import { ENTER_ENERGY } from '../../fields/food-field';
import { useFormats } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { kcalPerKgText, kcalText, servingsText } from '../../text/feeding';
import type { Formats } from '../../text/formats';
import { ListRow, RowGroup } from '../../ui/list-row';
import { ToggleRow } from '../../ui/toggle-row';
import type { PlanProps, SectionProps } from './plan-props';
import { amountLabel, TREAT_PERCENT } from './plan-text';
import { ValueRow, type Override } from './value-row';

function targetOverride({ plan: { choices, estimate }, save }: PlanProps): Override | null {
  if (choices.kcalTarget === null) return null;
  return {
    otherwise: estimate ? `Estimate: ${kcalText(estimate.kcalPerDay)}` : null,
    recalculate: () => save({ kcalTarget: null }),
  };
}

function energyOverride({
  pet,
  plan: {
    main,
    choices: { mainFood },
  },
  save,
}: PlanProps): Override | null {
  if (main?.energySource !== 'owner' || mainFood === null) return null;
  const onLabel = main.product.kcalPerKg;
  const kcalPerKg = onLabel ?? estimateKcalPerKg(main.product, pet.species);
  const source = onLabel === null ? 'Estimate' : 'Label';
  return {
    otherwise: kcalPerKg === null ? null : `${source}: ${kcalPerKgText(kcalPerKg)}`,
    recalculate: () =>
      save({ mainFood: { ...mainFood, kcalPerKg: null, acceptsEstimate: onLabel === null } }),
  };
}

function amountOverride(
  { plan, save }: PlanProps,
  servingsPerDay: number,
  formats: Formats,
): Override | null {
  const {
    choices: { mainFood },
    calculatedGramsPerDay: grams,
  } = plan;
  if (!mainFood?.amount) return null;
  return {
    otherwise: grams === null ? null : `Estimate: ${formats.food(grams / servingsPerDay)}`,
    recalculate: () => save({ mainFood: { ...mainFood, amount: null } }),
  };
}

function AmountRow({ per, ...props }: SectionProps & { per: 'day' | 'meal' }) {
  const formats = useFormats();
  const { main } = props.plan;
  const grams = (per === 'day' ? main?.gramsPerDay : main?.gramsPerMeal) ?? null;
  return (
    <ValueRow
      label={amountLabel(per, formats)}
      value={grams === null ? null : formats.food(grams)}
      detail={main && grams !== null ? servingsText(main, grams, formats) : null}
      override={amountOverride(props, per === 'day' ? 1 : props.pet.mealsPerDay, formats)}
      onEdit={() => props.edit({ part: 'amount', per })}
    />
  );
}

export function MainRows(props: SectionProps) {
  const {
    plan: { kcalTarget, main },
    edit,
  } = props;
  return (
    <RowGroup>
      <ValueRow
        label="Daily target"
        value={kcalTarget === null ? null : kcalText(kcalTarget)}
        override={targetOverride(props)}
        onEdit={() => edit({ part: 'target' })}
      />
      <ValueRow label="Food" value={main?.name ?? null} onEdit={() => edit({ part: 'food' })} />
      <ValueRow
        label="Calories"
        value={main?.kcalPerKg ? kcalPerKgText(main.kcalPerKg) : null}
        detail={main?.energySource === 'estimate' ? 'estimated' : null}
        override={energyOverride(props)}
        onEdit={() => edit({ part: 'energy' })}
      />
      <AmountRow per="day" {...props} />
      <AmountRow per="meal" {...props} />
    </RowGroup>
  );
}

export function ExtraRows({ plan, save, edit }: SectionProps) {
  const formats = useFormats();
  const { gated, withPro } = useProGate();
  const { fixedFoods, treats } = plan.choices;
  const amounts = fixedFoods.map(
    ({ servingsPerDay, servingGrams }) =>
      `${formats.number(servingsPerDay, 2)} × ${formats.food(servingGrams)} a day`,
  );

  return (
    <RowGroup>
      {plan.fixed.map((portion, index) => {
        const kcal = dailyKcal([portion]);
        const detail = `${amounts[index]} · ${kcal === null ? ENTER_ENERGY : kcalText(kcal)}`;
        return (
          <ListRow
            key={index}
            title={portion.name}
            detail={detail}
            {...gated(() => edit({ part: 'fixed', index }))}
          />
        );
      })}
      <ToggleRow
        label="Treat allowance"
        detail={
          plan.treatKcal > 0
            ? `${kcalText(plan.treatKcal)} a day is kept for treats`
            : `Keeps ${TREAT_PERCENT} of the target for treats`
        }
        value={treats}
        onChange={(on) => withPro(() => save({ treats: on }))}
      />
    </RowGroup>
  );
}
