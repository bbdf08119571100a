import { ENTRY_FAULTS, reportProduct } from '@pfs/core/api/catalogue';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { z } from 'zod';
import { useRequest } from '../../hooks/use-request';
import { useApi } from '../../hooks/use-session';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormChoice, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Note } from '../../ui/text';
import { showToast } from '../../ui/toast';

const TITLE = 'Report a wrong entry';
const FAULT_NAMES: Record<(typeof ENTRY_FAULTS)[number], string> = {
  ingredients: 'Ingredients',
  species: 'Dog or cat',
  figures: 'Figures',
  name: 'Name or brand',
  other: 'Something else',
};
const FAULTS = ENTRY_FAULTS.map((value) => ({ value, label: FAULT_NAMES[value] }));
const schema = reportProduct.input.extend({ wrong: z.enum(ENTRY_FAULTS, 'Choose what is wrong') });

function ReportSheet({ barcode, onClose }: { barcode: string; onClose: () => void }) {
  const api = useApi();
  const { busy, failure, track } = useRequest();
  const form = useForm({
    initialValues: { barcode, wrong: null, note: '' },
    schema,
    onSubmit: async (report) => {
      if (!(await track(api.call(reportProduct, report)))) return;
      onClose();
      showToast('Reported. Thank you.');
    },
  });
  // A tap outside is mostly meant for the keyboard, and shouldn't lose the note.
  const dismiss = () => {
    if (form.values.note === '') onClose();
  };

  return (
    <Sheet title={TITLE} onClose={dismiss}>
      <Note>
        This goes to the people who run the app. To mend your own result now, use the pencil.
      </Note>
      <Form form={form}>
        <FormChoice name="wrong" label="What is wrong?" options={FAULTS} />
        <FormText name="note" label="What the pack says (optional)" multiline />
      </Form>
      <FailureNotice failure={failure} />
      <Button label="Send report" busy={busy} onPress={form.submit} />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}

export function ReportEntry({ barcode }: { barcode: string }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow title={TITLE} icon={Flag} onPress={() => setOpen(true)} />
      {isOpen && <ReportSheet barcode={barcode} onClose={() => setOpen(false)} />}
    </>
  );
}
