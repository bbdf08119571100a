import { inviteCodeSchema } from '@pfs/core/api/account-fields';
import { z } from 'zod';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { listOf } from '../../text/grammar';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormChoice, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Card } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { useDeparture } from './use-departure';

const schema = z.object({
  code: inviteCodeSchema,
  withPets: z.boolean('Choose whether your pets come too.'),
});

const PET_CHOICES = [
  { value: true, label: 'With my pets' },
  { value: false, label: 'Without them' },
];

export function JoinForm({ petNames, onCancel }: { petNames: string[]; onCancel: () => void }) {
  const { join, busy, failure } = useDeparture();
  const hasPets = petNames.length > 0;
  const form = useForm({
    initialValues: { code: '', withPets: hasPets ? null : false },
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
        {hasPets && (
          <FormChoice
            name="withPets"
            label="Join"
            hint={`If you bring ${listOf(petNames)}, everyone there sees their records.`}
            options={PET_CHOICES}
          />
        )}
      </Form>
      <FailureNotice failure={failure} onRetry={form.submit} />
      <Button label="Join household" busy={busy} onPress={form.submit} />
      <Button label="Stay here" variant="plain" onPress={onCancel} />
    </Card>
  );
}
