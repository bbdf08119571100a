import { updateAccount } from '@pfs/core/api/account';
import { displayNameSchema, householdNameSchema } from '@pfs/core/api/account-fields';
import { renameHousehold } from '@pfs/core/api/households';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useApi, useProfile } from '../../hooks/use-session';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Card } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { useHousehold, useProfileChange } from './use-household';

const schema = z.object({ name: householdNameSchema, displayName: displayNameSchema });

export function NamesForm() {
  const api = useApi();
  const { user } = useProfile();
  const household = useHousehold();
  const { send, busy, failure } = useProfileChange();
  const saved = { name: household.name, displayName: user.displayName };

  /** An untouched name isn't sent: another member may have changed it since the form opened. */
  async function save({ name, displayName }: z.infer<typeof schema>, nameBefore: string) {
    const updated = await api.call(updateAccount, { displayName });
    return updated.ok && name !== nameBefore ? api.call(renameHousehold, { name }) : updated;
  }

  const form = useForm({
    initialValues: saved,
    schema,
    async onSubmit(values, { resetForm }): Promise<void> {
      if (!(await send(save(values, form.initialValues.name)))) return;
      resetForm({ values });
      showToast('Saved');
    },
  });
  useLeaveGuard(form.dirty);

  const showSavedNames = useEffectEvent(() => form.dirty || form.resetForm({ values: saved }));
  useEffect(() => void showSavedNames(), [saved.name, saved.displayName, form.dirty]);
  const submit = () => void form.submit();

  return (
    <Card>
      <Form form={form}>
        <FormText name="name" label="Household name" onSubmitEditing={submit} />
        <FormText
          name="displayName"
          label="Your name"
          hint="Members see it beside what you log."
          onSubmitEditing={submit}
        />
      </Form>
      {form.dirty && <Button label="Save names" busy={busy} onPress={submit} />}
      <FailureNotice failure={failure} onRetry={submit} />
    </Card>
  );
}
