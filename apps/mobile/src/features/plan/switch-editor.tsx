import type { Size } from '@pfs/core/diary/feeding/amount';
import { switchingTo, switchOf, USUAL_SWITCH_DAYS } from '@pfs/core/diary/feeding/food-switch';
import { newMainFood, SWITCH_DAYS, type MainFood } from '@pfs/core/diary/feeding/plan';
import { canBeMixed } from '@pfs/core/diary/feeding/portions';
import { mainFoodFor } from '@pfs/core/diary/trial/planning';
import { keyOfFood, type Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import { dailyWarnings } from '@pfs/core/food/prescription';
import { isAmong, isSameFood } from '@pfs/core/food/same-food';
import type { Pet } from '@pfs/core/pets/pet';
import { addDays } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { z } from 'zod';
import {
  energyDoubtText,
  energyField,
  ENTER_ENERGY,
  enteredFood,
  foodFields,
} from '../../fields/food-field';
import { FormEnergy } from '../../fields/form-energy';
import { fixedUnit, numberField } from '../../fields/number-field';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useSavedFoods } from '../../hooks/use-records';
import { EditForm } from '../../parts/edit-form';
import type { Formats } from '../../text/formats';
import { FormMoment, FormNumber } from '../../ui/form/form';
import { Halves } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Note } from '../../ui/text';
import { estimateHint, PlanFoodFields, plannedEntry } from './food-fields';
import type { EditorProps, PlanProps } from './plan-props';
import { ownAmountText } from './plan-text';
import { answeredMeasure, sizeField, SizeField } from './size-field';

const MOST_DAYS_AHEAD = 30;

function startDayField(saved: Day | undefined, today: Day, { shortDate }: Formats) {
  const [first, last] = [addDays(today, 1 - SWITCH_DAYS.min), addDays(today, MOST_DAYS_AHEAD)];
  return z.iso
    .date('Choose a day')
    .refine(
      (day) => day === saved || (day >= first && day <= last),
      `Choose a day from ${shortDate(first)} to ${shortDate(last)}`,
    );
}

/** A label may give calories only by the can. */
function needsSize(food: MainFood, pet: Pet): boolean {
  const isEnough = (measure: Size) => canBeMixed({ ...food, measure }, pet);
  return food.measure === null && !canBeMixed(food, pet) && food.product.servings.some(isEnough);
}

function useSwitchSchema({ pet, plan }: PlanProps, known: readonly Food[], old: MainFood) {
  const { mainFood, fixedFoods } = plan.choices;
  return z
    .object({
      food: foodFields,
      size: sizeField,
      oldEnergy: energyField,
      startDay: startDayField(plan.switching?.startDay, useToday(), useFormats()),
      lengthDays: numberField({
        range: SWITCH_DAYS,
        unit: fixedUnit('days'),
        whole: true,
        missing: 'Enter the number of days',
      }),
    })
    .transform(({ food, size, oldEnergy, ...days }, context) => {
      const entered = enteredFood(food, known);
      const kept = mainFood && isSameFood(mainFood, entered) ? mainFood : newMainFood(entered);
      const measure = answeredMeasure(size, entered) ?? kept.measure;
      const to = { ...kept, ...entered, measure, acceptsEstimate: true };
      const from = { ...old, kcalPerKg: oldEnergy, acceptsEstimate: true };

      const refuse = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (isAmong([from, ...fixedFoods], to))
        refuse('food.name', 'This food is in the plan already');
      else if (needsSize(to, pet)) refuse('size', 'Choose a size, or enter the kcal/kg');
      else if (!canBeMixed(to, pet)) refuse('food.energy.typed', ENTER_ENERGY);
      if (!canBeMixed(from, pet)) refuse('oldEnergy.typed', ENTER_ENERGY);
      return { ...days, from, to };
    });
}

export function SwitchEditor(props: EditorProps) {
  const { choices, switching } = props.plan;
  const old = switching ? switchOf(choices)?.from : choices.mainFood;
  return old ? <SwitchForm {...props} old={old} /> : null;
}

function SwitchForm({ old, onClose, ...props }: EditorProps & { old: MainFood }) {
  const { pet, plan, trial, save } = props;
  const { choices, switching } = plan;
  const formats = useFormats();
  const today = useToday();
  const known = useSavedFoods().data ?? [];
  const schema = useSwitchSchema(props, known, old);
  const suggested = switching ? choices.mainFood : trial && mainFoodFor(trial, choices);
  const { startDay = today, lengthDays = USUAL_SWITCH_DAYS[pet.species] } = switching ?? {};
  const oldName = foodName(old.product);

  return (
    <EditForm
      title="Switch to a new food"
      saveLabel={switching ? 'Save' : 'Start the switch'}
      isNew={!switching}
      initialValues={{
        food: plannedEntry(suggested === old ? null : suggested),
        size: suggested?.measure
          ? { foodKey: keyOfFood(suggested), measure: suggested.measure }
          : null,
        oldEnergy: plannedEntry(old).energy,
        startDay,
        lengthDays: String(lengthDays),
      }}
      schema={schema}
      doubtOf={({ from, to }) => energyDoubtText(to, pet) ?? energyDoubtText(from, pet)}
      onSave={({ to, ...typed }) => save(switchingTo(to, typed, choices))}
      onClose={onClose}
    >
      <Note>It takes the place of {oldName}, a quarter of the calories at a time.</Note>
      {dailyWarnings(old, pet, today).risks[0]?.level === 'avoid' && (
        <Notice
          tone="danger"
          message={`${oldName} is Avoid for ${pet.name}, and a switch keeps it in the bowl for days. Ask your vet whether to stop it at once.`}
        />
      )}
      <PlanFoodFields
        pet={pet}
        except={[old, ...choices.fixedFoods]}
        energyHint={(food) => estimateHint(food, pet)}
      />
      <SizeField known={known} />
      {(old.kcalPerKg === null ? !canBeMixed(old, pet) : switching) && (
        <FormEnergy
          name="oldEnergy"
          label={`Calories in ${oldName}`}
          hint={estimateHint(old, pet)}
        />
      )}
      <Halves>
        <FormMoment name="startDay" label="First day" mode="date" />
        <FormNumber
          name="lengthDays"
          label="Length"
          unit="days"
          inputMode="numeric"
          hint={`${SWITCH_DAYS.min} to ${SWITCH_DAYS.max}`}
        />
      </Halves>
      {old.amount && !switching && (
        <Notice
          message={`The amounts will follow the daily target, in place of your ${ownAmountText(old.amount, formats)}.`}
        />
      )}
    </EditForm>
  );
}
