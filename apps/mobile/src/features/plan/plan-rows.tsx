import type { Amount } from '@pfs/core/diary/feeding/amount';
import { dailyKcal, mainMeasure, type Portion } from '@pfs/core/diary/feeding/portions';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import { ENTER_ENERGY } from '../../fields/food-field';
import { useFormats } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { amountText, otherMeasureText, weighedAmountText } from '../../text/amounts';
import { kcalPerKgText, kcalText } from '../../text/feeding';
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

type Per = 'day' | 'meal';

function amountPer(per: Per, portion: Portion | null): Amount | null {
  return portion && (per === 'day' ? portion.perDay : portion.perMeal);
}

function amountOverride({ plan, save }: PlanProps, per: Per, formats: Formats): Override | null {
  const { mainFood } = plan.choices;
  if (!mainFood?.amount) return null;
  const calculated = amountPer(per, plan.calculated);
  return {
    otherwise: calculated && `Estimate: ${amountText(calculated, formats)}`,
    recalculate: () =>
      save({ mainFood: { ...mainFood, amount: null, measure: mainMeasure(mainFood) } }),
  };
}

function AmountRow({ per, ...props }: SectionProps & { per: Per }) {
  const formats = useFormats();
  const { main } = props.plan;
  const amount = amountPer(per, main);
  return (
    <ValueRow
      label={amountLabel(per, amount, formats)}
      value={amount && amountText(amount, formats)}
      detail={main && amount && otherMeasureText({ ...main, amount }, formats)}
      override={amountOverride(props, per, formats)}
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
  const { treats } = plan.choices;

  return (
    <RowGroup>
      {plan.fixed.map((portion, index) => {
        const kcal = dailyKcal([portion]);
        const { perDay, kcalPerKg } = portion;
        const amount = perDay && weighedAmountText({ amount: perDay, kcalPerKg }, formats);
        const detail = `${amount} a day · ${kcal === null ? ENTER_ENERGY : kcalText(kcal)}`;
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
