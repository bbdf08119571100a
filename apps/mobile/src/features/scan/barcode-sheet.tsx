import { barcodeSchema } from '@pfs/core/food/barcode';
import { z } from 'zod';
import { useProGate } from '../../hooks/use-pro-gate';
import { Button } from '../../ui/button';
import { Form, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/sheet';

const schema = z.object({ barcode: barcodeSchema });

interface BarcodeSheetProps {
  onBarcode: (barcode: string) => void;
  onClose: () => void;
}

export function BarcodeSheet({ onBarcode, onClose }: BarcodeSheetProps) {
  const form = useForm({
    initialValues: { barcode: '' },
    schema,
    onSubmit: ({ barcode }) => {
      onClose();
      return Promise.resolve(onBarcode(barcode));
    },
  });
  const lookUp = useProGate().gated(form.submit);
  return (
    <Sheet title="Type the barcode" onClose={onClose}>
      <Form form={form}>
        <FormText
          name="barcode"
          label="Barcode number"
          hint="All the digits under the bars, with the small ones at each end."
          inputMode="numeric"
          autoComplete="off"
          autoFocus
          onSubmitEditing={lookUp.onPress}
        />
      </Form>
      <Button label="Look up" {...lookUp} />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
