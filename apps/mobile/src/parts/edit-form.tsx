import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useLeaveGuard } from '../hooks/use-leave-guard';
import { useProGate } from '../hooks/use-pro-gate';
import { DISCARD_PROMPT, DOUBT_PROMPT } from '../text/prompts';
import { Button } from '../ui/button';
import { useDialog } from '../ui/dialog';
import { Form } from '../ui/form/form';
import { useForm } from '../ui/form/use-form';
import { Sheet } from '../ui/sheet';

interface EditFormProps<Values, Parsed> {
  title: string;
  saveLabel?: string;
  /** Saves the initial values even if none was touched. */
  isNew?: boolean;
  initialValues: Values;
  schema: z.ZodType<Parsed>;
  /** Why a value looks like a slip, if it does. */
  doubtOf?: (parsed: Parsed) => string | null;
  onSave: (parsed: Parsed) => Promise<boolean>;
  /** Given, the form opens in a sheet. Otherwise it stands on the page. */
  onClose?: () => void;
  children: ReactNode;
}

export function EditForm<Values extends FormikValues, Parsed>({
  title,
  saveLabel = 'Save',
  isNew,
  doubtOf,
  onSave,
  onClose,
  children,
  ...options
}: EditFormProps<Values, Parsed>) {
  const dialog = useDialog();
  const { gated } = useProGate();
  const form = useForm({
    ...options,
    async onSubmit(parsed) {
      const message = doubtOf?.(parsed);
      if (message && !(await dialog.confirm({ ...DOUBT_PROMPT, message }))) return;
      if (await onSave(parsed)) onClose?.();
    },
  });
  useLeaveGuard(form.dirty);

  const content = (
    <Form form={form}>
      {children}
      {/* Saving an untouched estimate would mark it as edited. */}
      <Button
        label={saveLabel}
        {...(onClose && !isNew && !form.dirty ? { onPress: onClose } : gated(form.submit))}
      />
    </Form>
  );
  if (!onClose) return content;

  const dismiss = async () => {
    if (!form.dirty || (await dialog.confirm(DISCARD_PROMPT))) onClose();
  };
  return (
    <Sheet title={title} onClose={() => void dismiss()}>
      {content}
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
