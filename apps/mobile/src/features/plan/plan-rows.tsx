import type { Amount } from '@pfs/core/diary/feeding/amount';
import { needOf } from '@pfs/core/diary/feeding/own-target';
import { SWITCH_DAYS } from '@pfs/core/diary/feeding/plan';
import { dailyKcal, withoutOwnAmount, type Portion } from '@pfs/core/diary/feeding/portions';
import { estimateKcalPerKg } from '@pfs/core/food/food-energy';
import { needsGrowthFood } from '@pfs/core/pets/life-stage';
import type { Pet } from '@pfs/core/pets/pet';
import { activeGoal } from '@pfs/core/pets/weight-goal';
import type { Day } from '@pfs/core/values/schemas';
import { ENTER_ENERGY } from '../../fields/food-field';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { amountText, otherMeasureText, weighedAmountText } from '../../text/amounts';
import { kcalPerKgText, kcalText } from '../../text/feeding';
import type { Formats } from '../../text/formats';
import { goalText } from '../../text/weight-goal';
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
    recalculate: () => save({ mainFood: withoutOwnAmount(mainFood) }),
  };
}

export function MainRows(props: SectionProps) {
  const formats = useFormats();
  const { gated } = useProGate();
  const { plan, edit } = props;
  const { kcalTarget, switching } = plan;
  // The switch has its own editor, for both foods.
  const main = switching ? null : plan.main;

  const amountRow = (per: Per) => {
    const amount = amountPer(per, main);
    return (
      main &&
      amount && (
        <ValueRow
          label={amountLabel(per, amount, formats)}
          value={amountText(amount, formats)}
          detail={otherMeasureText({ ...main, amount }, formats)}
          override={amountOverride(props, per, formats)}
          onEdit={() => edit({ part: 'amount', per })}
        />
      )
    );
  };

  return (
    <RowGroup>
      {kcalTarget !== null && (
        <ValueRow
          label="Daily target"
          value={kcalText(kcalTarget)}
          override={targetOverride(props)}
          onEdit={() => edit({ part: 'target' })}
        />
      )}
      {main && <ValueRow label="Food" value={main.name} onEdit={() => edit({ part: 'food' })} />}
      {main?.kcalPerKg ? (
        <ValueRow
          label="Calories"
          value={kcalPerKgText(main.kcalPerKg)}
          detail={main.energySource === 'estimate' ? 'estimated' : null}
          override={energyOverride(props)}
          onEdit={() => edit({ part: 'energy' })}
        />
      ) : (
        main?.perDay && (
          <ListRow title="Add the food’s kcal/kg" {...gated(() => edit({ part: 'energy' }))} />
        )
      )}
      {amountRow('day')}
      {amountRow('meal')}
      {!switching && !main?.perDay && (
        <ListRow
          title="Give your own amount per meal"
          {...gated(() => edit({ part: 'amount', per: 'meal' }))}
        />
      )}
    </RowGroup>
  );
}

function goalDetail(pet: Pet, today: Day, formats: Formats): string | null {
  const goal = activeGoal(pet, today);
  if (goal) return goalText(goal, formats);
  if (pet.weightGoal) return `On hold while ${pet.name} is ${needOf(pet, today)}`;
  return needsGrowthFood(pet, today) ? null : 'From your vet. It sets the calories';
}

export function ExtraRows({ pet, plan, save, edit }: SectionProps) {
  const formats = useFormats();
  const { gated, withPro } = useProGate();
  const { treats } = plan.choices;
  const goal = goalDetail(pet, useToday(), formats);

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
      {plan.main && !plan.switching && (
        <ListRow
          title="Switch food"
          detail={`Mix in a new one over ${SWITCH_DAYS.min} to ${SWITCH_DAYS.max} days`}
          {...gated(() => edit({ part: 'switch' }))}
        />
      )}
      {goal !== null && (
        <ListRow title="Weight goal" detail={goal} {...gated(() => edit({ part: 'goal' }))} />
      )}
    </RowGroup>
  );
}
