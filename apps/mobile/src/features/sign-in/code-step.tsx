import { CODE_LIFE_MINUTES } from '@pfs/core/api/account-fields';
import { requestSignInCode, signInWithCode } from '@pfs/core/api/auth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { SentCode } from '../../data/session/awaited-code';
import { useRequest } from '../../hooks/use-request';
import { useSession } from '../../hooks/use-session';
import { ResendButton } from '../../parts/resend-button';
import { Button, IconButton } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormEmailedCode } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Page } from '../../ui/page';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { PasteLink } from './emailed-link';

interface CodeStepProps {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onBack: () => void;
}

/** Sign-in is outside the navigator, where Android's back button would close the app. */
function useAndroidBack(onBack: () => void) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function CodeStep({ sent: { email, requestId }, onResent, onBack }: CodeStepProps) {
  const session = useSession();
  const { track, busy, failure } = useRequest();
  const resending = useRequest();
  const form = useForm({
    initialValues: { code: '' },
    schema: signInWithCode.input.pick({ code: true }),
    async onSubmit({ code }) {
      const signedIn = await track(session.publicApi.call(signInWithCode, { requestId, code }));
      if (signedIn) session.start(signedIn);
    },
  });
  useAndroidBack(onBack);

  async function resend() {
    const reply = await resending.track(session.publicApi.call(requestSignInCode, { email }));
    if (!reply) return;
    onResent({ email, ...reply });
    showToast('A new code is on its way');
  }

  return (
    <Page
      title="Check your email"
      leading={<IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
    >
      <Text>
        We sent a code to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
        {CODE_LIFE_MINUTES} minutes.
      </Text>
      <Form form={form}>
        <FormEmailedCode onSubmitEditing={() => void form.submit()} />
      </Form>
      <Button label="Sign in" busy={busy} onPress={form.submit} />
      <FailureNotice failure={failure} onRetry={form.submit} />
      <ResendButton requestId={requestId} busy={resending.busy} onPress={resend} />
      <FailureNotice failure={resending.failure} />
      {[failure?.code, resending.failure?.code].includes('rate-limited') && <PasteLink />}
    </Page>
  );
}
