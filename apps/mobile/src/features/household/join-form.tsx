import { inviteCodeSchema } from '@pfs/core/api/account-fields';
import { z } from 'zod';
import type { Belongings } from '../../data/records/earlier-copies';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormChoice, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Card } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { belongingsInWords } from './household-text';
import { useDeparture } from './use-departure';

const schema = z.object({
  code: inviteCodeSchema,
  withRecords: z.boolean('Choose whether your records come too.'),
});

export function JoinForm({ toBring, onCancel }: { toBring: Belongings; onCancel: () => void }) {
  const { join, busy, failure } = useDeparture();
  const belongings = belongingsInWords(toBring);
  const form = useForm({
    initialValues: { code: '', withRecords: belongings ? null : false },
    schema,
    onSubmit: join,
  });
  useLeaveGuard(form.dirty);

  return (
    <Card>
      <Heading>Join another household</Heading>
      <Form form={form}>
        <FormText
          name="code"
          label="Their invite code"
          hint="Joining turns cloud backup on."
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={() => void form.submit()}
        />
        {belongings !== '' && (
          <FormChoice
            name="withRecords"
            label="Join"
            hint={`If you bring ${belongings}, everyone there sees what you bring.`}
            options={[
              {
                value: true,
                label: toBring.petNames.length > 0 ? 'With my pets' : 'With my scans',
              },
              { value: false, label: 'Without them' },
            ]}
          />
        )}
      </Form>
      <FailureNotice failure={failure} onRetry={form.submit} />
      <Button label="Join household" busy={busy} onPress={form.submit} />
      <Button label="Stay here" variant="plain" onPress={onCancel} />
    </Card>
  );
}
