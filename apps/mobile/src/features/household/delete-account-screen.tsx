import { deleteAccount, requestDeletionCode } from '@pfs/core/api/account';
import { useState } from 'react';
import { useRequest } from '../../hooks/use-request';
import { useApi, useProfile, useSession } from '../../hooks/use-session';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormEmailedCode } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { DeletionEffects } from './deletion-effects';
import { useEraseDevice } from './use-erase-device';

const TITLE = 'Delete account';

export function DeleteAccountScreen() {
  const api = useApi();
  const { track, busy, failure } = useRequest();
  const [requestId, setRequestId] = useState<string | null>(null);

  async function sendCode() {
    const reply = await track(api.call(requestDeletionCode, {}));
    if (reply && requestId) showToast('A new code is on its way');
    if (reply) setRequestId(reply.requestId);
  }

  if (requestId) {
    return (
      <Screen title={TITLE}>
        <ConfirmDeletion requestId={requestId} />
        <Button label="Send a new code" variant="plain" busy={busy} onPress={sendCode} />
        <FailureNotice failure={failure} />
      </Screen>
    );
  }

  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Button label="Email me a code to confirm" variant="danger" busy={busy} onPress={sendCode} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <DeletionEffects />
    </Screen>
  );
}

function ConfirmDeletion({ requestId }: { requestId: string }) {
  const api = useApi();
  const session = useSession();
  const { user } = useProfile();
  const eraseDevice = useEraseDevice();
  const { track, busy, failure } = useRequest();
  const form = useForm({
    initialValues: { code: '' },
    schema: deleteAccount.input.pick({ code: true }),
    async onSubmit({ code }) {
      if (!(await track(api.call(deleteAccount, { requestId, code })))) return;
      await session.forget();
      await eraseDevice('Your account and data were deleted');
    },
  });

  return (
    <Form form={form}>
      <Text>
        Enter the code we sent to <Text variant="bodyStrong">{user.email}</Text>. Deleting can’t be
        undone.
      </Text>
      <FormEmailedCode />
      <Button label="Delete my account" variant="danger" busy={busy} onPress={form.submit} />
      <FailureNotice failure={failure} onRetry={form.submit} />
    </Form>
  );
}
