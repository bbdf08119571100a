import type { FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { DISCARD_PROMPT, DOUBT_PROMPT } from '../../text/prompts';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';

interface EditFormProps<Values, Parsed> {
  title: string;
  initialValues: Values;
  schema: z.ZodType<Parsed>;
  /** Why a value looks like a slip, if it does. */
  doubtOf: (parsed: Parsed) => string | null;
  onSave: (parsed: Parsed) => Promise<boolean>;
  /** Given, the form opens in a sheet. Otherwise it stands on the page. */
  onClose?: () => void;
  children: ReactNode;
}

/** Asks its questions in place, since iOS can't show the app's dialog over a sheet. */
export function EditForm<Values extends FormikValues, Parsed>({
  title,
  doubtOf,
  onSave,
  onClose,
  children,
  ...options
}: EditFormProps<Values, Parsed>) {
  const [asked, setAsked] = useState<{ about: Values; doubt: string | null } | null>(null);
  const form = useForm({
    ...options,
    async onSubmit(parsed, { values }) {
      const doubt = doubtOf(parsed);
      const isConfirmed = asked?.about === values && asked.doubt !== null;
      if (doubt !== null && !isConfirmed) setAsked({ about: values, doubt });
      else if (await onSave(parsed)) onClose?.();
    },
  });
  const question = asked?.about === form.values ? asked : null;

  const content = (
    <Form form={form}>
      {children}
      {question?.doubt ? (
        <Notice tone="warning" title={DOUBT_PROMPT.title} message={question.doubt} />
      ) : null}
      <Button
        label={question?.doubt ? DOUBT_PROMPT.confirmLabel : 'Save'}
        onPress={onClose && !form.dirty ? onClose : form.submit}
      />
    </Form>
  );
  if (!onClose) return content;

  return (
    <Sheet
      title={title}
      onClose={form.dirty ? () => setAsked({ about: form.values, doubt: null }) : onClose}
    >
      {content}
      {question?.doubt === null ? (
        <Notice tone="warning" message={DISCARD_PROMPT.title}>
          <Button label={DISCARD_PROMPT.confirmLabel} variant="danger" onPress={onClose} />
        </Notice>
      ) : (
        <Button label="Cancel" variant="plain" onPress={onClose} />
      )}
    </Sheet>
  );
}
