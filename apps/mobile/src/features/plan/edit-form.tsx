import type { FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { DISCARD_PROMPT, DOUBT_PROMPT } from '../../text/prompts';
import { Button, type ButtonProps } from '../../ui/button';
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

interface Question {
  /** The values that it is about. Typing withdraws the question. */
  about: unknown;
  title?: string;
  message: string;
  confirm: ButtonProps;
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
  const [question, setQuestion] = useState<Question | null>(null);
  const form = useForm({
    ...options,
    async onSubmit(parsed, { values }) {
      const save = async () => (await onSave(parsed)) && onClose?.();
      const message = doubtOf(parsed);
      const confirm = { label: DOUBT_PROMPT.confirmLabel, onPress: save };
      if (message === null) await save();
      else setQuestion({ about: values, title: DOUBT_PROMPT.title, message, confirm });
    },
  });
  useLeaveGuard(form.dirty);

  const content = (
    <Form form={form}>
      {children}
      {question?.about === form.values && (
        <Notice tone="warning" title={question.title} message={question.message}>
          <Button variant="plain" {...question.confirm} />
        </Notice>
      )}
      {/* Saving an untouched estimate would mark it as edited. */}
      <Button label="Save" onPress={onClose && !form.dirty ? onClose : form.submit} />
    </Form>
  );
  if (!onClose) return content;

  const confirm = { label: DISCARD_PROMPT.confirmLabel, onPress: onClose };
  const askToDiscard = () =>
    setQuestion({ about: form.values, message: DISCARD_PROMPT.title, confirm });
  return (
    <Sheet title={title} onClose={form.dirty ? askToDiscard : onClose}>
      {content}
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
