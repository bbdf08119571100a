import type { Period } from '@pfs/core/reports/period';
import { addDays } from '@pfs/core/values/days';
import type { Day } from '@pfs/core/values/schemas';
import { z } from 'zod';
import { loadFirstLoggedDay } from '../../data/vet-report';
import { dayField } from '../../fields/when-field';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { Field } from '../../ui/form/field';
import { Form, FormMoment } from '../../ui/form/form';
import type { FormState } from '../../ui/form/use-form';
import { Halves } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';

export function lastDays(count: number, today: Day): Period {
  return { firstDay: addDays(today, 1 - count), lastDay: today };
}

export function periodSchema(today: Day): z.ZodType<Period> {
  return z
    .object({
      firstDay: dayField('Choose the first day'),
      lastDay: dayField('Choose the last day').refine(
        (day) => day <= today,
        'This is in the future',
      ),
    })
    .refine(({ firstDay, lastDay }) => lastDay === '' || firstDay <= lastDay, {
      path: ['firstDay'],
      message: 'This is after the last day',
    });
}

export function PeriodFields({ form, petId }: { form: FormState<Period>; petId: string }) {
  const { timeZone } = useFormats();
  const today = useToday();
  const { data: firstLoggedDay } = useLiveQuery({
    key: ['first-logged-day', petId, timeZone],
    load: ({ records }) => loadFirstLoggedDay(records, petId, timeZone),
  });

  const firstDays = {
    '30 days': lastDays(30, today).firstDay,
    '90 days': lastDays(90, today).firstDay,
    Everything: firstLoggedDay && firstLoggedDay < today ? firstLoggedDay : today,
  };
  const presets = Object.entries(firstDays).map(([label, firstDay]) => ({
    label,
    value: { firstDay, lastDay: today },
  }));
  const { firstDay, lastDay } = form.values;
  const chosen = presets.find(
    ({ value }) => value.firstDay === firstDay && value.lastDay === lastDay,
  );

  return (
    <Form form={form}>
      <Field label="Period">
        <Segmented
          label="Period"
          options={presets}
          value={chosen?.value ?? null}
          onChange={(period) => void form.setValues(period)}
        />
      </Field>
      <Halves>
        <FormMoment name="firstDay" label="From" mode="date" max={today} />
        <FormMoment name="lastDay" label="To" mode="date" max={today} />
      </Halves>
    </Form>
  );
}
