import {
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import type { Focusable } from './moment-input-props';

interface FormOptions<Values, Parsed> {
  /** As typed, so numbers are text. */
  initialValues: Values;
  /** Turns the typed values into stored ones, with a message for each bad field. */
  schema: z.ZodType<Parsed>;
  onSubmit: (parsed: Parsed, form: FormikHelpers<Values> & { values: Values }) => Promise<unknown>;
}

function errorsOf<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.reduceRight<FormikErrors<Values>>(
    (errors, { path, message }) => setIn(errors, path.join('.'), message) as FormikErrors<Values>,
    {},
  );
}

export function useForm<Values extends FormikValues, Parsed>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Parsed>) {
  const [controls] = useState(() => new Map<string, Focusable | null>());
  const submitting = useRef(false);
  const formik = useFormik({
    initialValues,
    validate: (values) => errorsOf(schema, values),
    onSubmit: (values, helpers) => onSubmit(schema.parse(values), { ...helpers, values }),
  });

  /** Saves once however often it is tapped, or jumps to the first error. */
  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    const errors = errorsOf(schema, formik.values);
    const [, firstInvalid] = [...controls].find(([name]) => getIn(errors, name)) ?? [];
    firstInvalid?.focus();
    await formik.submitForm().finally(() => (submitting.current = false));
  }

  return { ...formik, controls, submit };
}

export type FormState<Values extends FormikValues> = ReturnType<typeof useForm<Values, unknown>>;
