import type { Day } from '@pfs/core/values/schemas';
import { Field } from '../../ui/form/field';
import { FormMoment, useFormField } from '../../ui/form/form';
import { MomentInput } from '../../ui/form/moment-input';
import { Column, Halves } from '../../ui/layout';
import { Note } from '../../ui/text';
import { usualStartTime, type StartRules } from './start-field';

export function FormStart({ rules, hint }: { rules: StartRules; hint: string }) {
  const { value: day } = useFormField<Day>('startDay');
  const { value, error, change, leave, register } = useFormField<string | null>('startTime');
  return (
    <Column gap="xs">
      <Halves>
        <FormMoment name="startDay" label="First day" mode="date" max={rules.lastDay} />
        <Field label="From" error={error}>
          <MomentInput
            ref={register}
            mode="time"
            label="From"
            value={value ?? usualStartTime(day, rules)}
            error={error}
            onChange={change}
            onBlur={leave}
          />
        </Field>
      </Halves>
      <Note>{hint}</Note>
    </Column>
  );
}
