import { estimateCalories } from '@pfs/core/diary/feeding/calories';
import { targeting } from '@pfs/core/diary/feeding/own-target';
import { KCAL_TARGET } from '@pfs/core/diary/feeding/plan';
import { withoutOwnAmount } from '@pfs/core/diary/feeding/portions';
import { WEIGHT_KG, type WeightGoal } from '@pfs/core/pets/pet';
import { isUnusualGoal } from '@pfs/core/pets/weight-goal';
import type { Day } from '@pfs/core/values/schemas';
import { z } from 'zod';
import type { Change } from '../../data/household-data';
import { numberField, optionalNumberField } from '../../fields/number-field';
import { useFormats, useToday } from '../../hooks/use-formats';
import { EditForm } from '../../parts/edit-form';
import { FormWeight } from '../../parts/form-weight';
import { kcalText } from '../../text/feeding';
import type { Formats } from '../../text/formats';
import { FormMoment, FormNumber, useFormField } from '../../ui/form/form';
import { Notice } from '../../ui/notice';
import { Note } from '../../ui/text';
import type { EditorProps, PlanProps } from './plan-props';
import { ownAmountText } from './plan-text';
import { RemoveButton } from './remove-button';
import { KCAL, targetDoubtText } from './target-field';

function goalSchema(birthDate: Day, today: Day, { units }: Formats) {
  return z.object({
    weightKg: numberField({ range: WEIGHT_KG, unit: units.bodyWeight, missing: 'Enter the goal' }),
    target: optionalNumberField({ range: KCAL_TARGET, unit: KCAL }),
    startDay: z.iso
      .date('Choose a day')
      .refine((day) => day <= today, 'This is in the future')
      .refine((day) => day >= birthDate, 'Check the year'),
  });
}
type TypedGoal = z.output<ReturnType<typeof goalSchema>>;

function TargetField({ pet, plan }: PlanProps) {
  const today = useToday();
  const { shape } = goalSchema(pet.birthDate, today, useFormats());
  const weightKg = shape.weightKg.safeParse(useFormField('weightKg').value).data;
  const estimate =
    weightKg && estimateCalories({ ...pet, weightGoal: { weightKg, startDay: today } }, today);
  const { kcalTarget } = plan;
  const replaced =
    kcalTarget !== null && estimate && kcalTarget !== estimate.kcalPerDay
      ? `, in place of ${kcalText(kcalTarget)}`
      : '';
  return (
    <FormNumber
      name="target"
      label="Calories a day, if your vet gave them"
      unit={KCAL.symbol}
      hint={`Leave empty to use ${estimate ? `the estimate, ${kcalText(estimate.kcalPerDay)}` : 'an estimate'}${replaced}.`}
    />
  );
}

export function GoalEditor({ onClose, ...props }: EditorProps) {
  const { pet, plan, save } = props;
  const formats = useFormats();
  const today = useToday();
  const { weightGoal: opened } = pet;
  const { mainFood, kcalTarget } = plan.choices;
  const ownAmount = opened ? null : mainFood?.amount;
  const canRecalculate = Boolean(plan.calculated?.perDay);

  const goalChanges = (weightGoal: WeightGoal | null): Change[] => [
    { action: 'update', type: 'pet', id: pet.id, before: pet, after: { weightGoal } },
  ];

  function doubtOf({ weightKg, target }: TypedGoal): string | null {
    if (!isUnusualGoal(weightKg, pet))
      return target === null ? null : targetDoubtText(target, pet, formats);
    return `${formats.bodyWeight(weightKg)} is far from the ${formats.bodyWeight(pet.weightKg)} that ${pet.name} weighs, and portions are worked out from the goal.`;
  }

  function saveGoal({ target, ...weightGoal }: TypedGoal) {
    const amount =
      mainFood && ownAmount && canRecalculate ? { mainFood: withoutOwnAmount(mainFood) } : {};
    return save(
      { ...targeting(target, { ...pet, weightGoal }, today), ...amount },
      goalChanges(weightGoal),
    );
  }

  return (
    <EditForm
      title="Weight goal"
      initialValues={{
        weightKg: formats.typed(opened?.weightKg ?? null, formats.units.bodyWeight),
        target: formats.typed(opened && kcalTarget, KCAL),
        startDay: opened?.startDay ?? today,
      }}
      schema={goalSchema(pet.birthDate, today, formats)}
      doubtOf={doubtOf}
      onSave={saveGoal}
      onClose={onClose}
    >
      <Note>
        Use the weight that your vet gave. {pet.name} weighs {formats.bodyWeight(pet.weightKg)}.
      </Note>
      <FormWeight name="weightKg" label="Goal weight" autoFocus={!opened} />
      <TargetField {...props} />
      <FormMoment name="startDay" label="Since" mode="date" max={today} />
      {ownAmount && (
        <Notice
          message={`Your ${ownAmountText(ownAmount, formats)} ${canRecalculate ? 'will be worked out again from the goal' : 'can’t follow the goal until the food’s calories are known'}.`}
        />
      )}
      {opened && (
        <RemoveButton
          label="Remove the goal"
          remove={() => save({}, goalChanges(null))}
          onClose={onClose}
        />
      )}
    </EditForm>
  );
}
