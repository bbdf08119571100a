import { correctFields } from '@pfs/core/reading/scan/corrections';
import type { ShownScan } from '../../data/scans/scan-records';
import { Button } from '../../ui/button';
import { Form, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/sheet';
import { Note } from '../../ui/text';
import { type Naming, namingSchema } from './correction-form';
import { useScanEdits } from './use-scan-edits';

const WORDING = {
  saving: {
    reason: 'Saved. A name helps you find it again.',
    accept: 'Use this name',
    decline: 'Not now',
  },
  sharing: {
    reason: 'Others will find it in the catalogue by this name.',
    accept: 'Confirm and share',
    decline: 'Cancel',
  },
};

interface NameSheetProps {
  shown: ShownScan;
  occasion: keyof typeof WORDING;
  onNamed?: (naming: Naming) => Promise<void>;
  onClose: () => void;
}

export function NameSheet({ shown, occasion, onNamed, onClose }: NameSheetProps) {
  const { name, brand } = shown.food.product;
  const { reason, accept, decline } = WORDING[occasion];
  const { edit } = useScanEdits(shown);
  const form = useForm({
    initialValues: { name: name ?? '', brand: brand ?? '' },
    schema: namingSchema,
    onSubmit: async (naming) => {
      if (!(await edit((scan) => correctFields(scan, naming)))) return;
      onClose();
      await onNamed?.(naming);
    },
  });
  // A tap outside is mostly meant for the keyboard, and shouldn't lose what was typed.
  const dismiss = () => {
    if (!form.dirty) onClose();
  };
  return (
    <Sheet title="Name this food" onClose={dismiss}>
      <Note>{reason}</Note>
      <Form form={form}>
        <FormText
          name="name"
          label="Name"
          hint={name === null ? undefined : 'Read from the label. Check it against the pack.'}
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={name === null}
          onSubmitEditing={() => void form.submit()}
        />
        <FormText
          name="brand"
          label="Brand (optional)"
          autoCapitalize="words"
          autoComplete="off"
          onSubmitEditing={() => void form.submit()}
        />
      </Form>
      <Button label={accept} onPress={form.submit} />
      <Button label={decline} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
