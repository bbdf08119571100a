import {
  deleteAccount,
  previewDeletion,
  requestDeletionCode,
  rosterOf,
  type DeletionPreview,
} from '@pfs/core/api/account';
import { useQuery } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useRequest } from '../../hooks/use-request';
import { useApi, useSession } from '../../hooks/use-session';
import { ResendButton } from '../../parts/resend-button';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormEmailedCode } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { EmptyState, Loading } from '../../ui/states';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { DeletionEffects } from './deletion-effects';
import { useEraseDevice } from './use-erase-device';

const TITLE = 'Delete account';

export function DeleteAccountScreen() {
  const api = useApi();
  const {
    data: preview,
    refetch,
    isFetching,
  } = useQuery({
    queryKey: ['deletion-preview'],
    queryFn: () => api.call(previewDeletion, {}),
    // What the user has read must neither be old nor change unseen.
    gcTime: 0,
    staleTime: Infinity,
  });
  if (preview?.ok) return <Deletion preview={preview.value} lookAgain={refetch} />;
  return (
    <Screen title={TITLE}>
      {preview ? (
        <EmptyState
          icon={WifiOff}
          title="Couldn’t check what would be deleted"
          detail={preview.message}
          action={{ label: 'Try again', busy: isFetching, onPress: refetch }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function Deletion({
  preview,
  lookAgain,
}: {
  preview: DeletionPreview;
  lookAgain: () => Promise<unknown>;
}) {
  const api = useApi();
  const session = useSession();
  const eraseDevice = useEraseDevice();
  const sending = useRequest();
  const deleting = useRequest();
  const [leaveRecords, setLeaveRecords] = useState(false);
  const [requestId, setRequestId] = useState<string | null>(null);
  const [agreedTo, setAgreedTo] = useState<DeletionPreview | null>(null);

  async function sendCode() {
    const reply = await sending.track(api.call(requestDeletionCode, {}));
    if (reply && requestId) showToast('A new code is on its way');
    if (reply) setRequestId(reply.requestId);
  }

  async function agree() {
    setAgreedTo(preview);
    if (!requestId) await sendCode();
  }

  async function tryDeleting(
    proof: { requestId: string; code: string },
    { profile, losses }: DeletionPreview,
  ) {
    const shown = { roster: rosterOf(profile.household), losses };
    const result = await api.call(deleteAccount, { ...proof, leaveRecords, shown });
    if (!result.ok && result.code === 'conflict') await lookAgain().then(() => setAgreedTo(null));
    return result;
  }

  const form = useForm({
    initialValues: { code: '' },
    schema: deleteAccount.input.pick({ code: true }),
    async onSubmit({ code }) {
      if (!requestId || !agreedTo) return;
      if (!(await deleting.track(tryDeleting({ requestId, code }, agreedTo)))) return;
      await session.forget();
      await eraseDevice('Your account and data were deleted');
    },
  });
  const hasChanged = deleting.failure?.code === 'conflict';

  if (requestId && agreedTo) {
    return (
      <Screen title={TITLE}>
        <Form form={form}>
          <Text>
            Enter the code we sent to <Text variant="bodyStrong">{preview.profile.user.email}</Text>
            . Deleting can’t be undone.
          </Text>
          <FormEmailedCode />
        </Form>
        <Button
          label="Delete my account"
          variant="danger"
          busy={deleting.busy}
          onPress={form.submit}
        />
        {!hasChanged && <FailureNotice failure={deleting.failure} onRetry={form.submit} />}
        <ResendButton requestId={requestId} busy={sending.busy} onPress={sendCode} />
        <FailureNotice failure={sending.failure} />
      </Screen>
    );
  }

  const footer = (
    <>
      <FailureNotice failure={sending.failure} />
      <Button
        label={requestId ? 'Continue' : 'Email me a code to confirm'}
        variant="danger"
        busy={sending.busy}
        onPress={agree}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      {hasChanged && <FailureNotice failure={deleting.failure} />}
      <DeletionEffects {...preview} leaveRecords={leaveRecords} onLeaveRecords={setLeaveRecords} />
    </Screen>
  );
}
