import { requestSignInCode } from '@pfs/core/api/auth';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { SentCode } from '../../data/session/awaited-code';
import { useRequest } from '../../hooks/use-request';
import { useSession } from '../../hooks/use-session';
import { APP_NAME, GENERAL_DISCLAIMER, SEE_EXAMPLE } from '../../text/app';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { LegalLinks } from '../../ui/legal-links';
import { Notice } from '../../ui/notice';
import { Page } from '../../ui/page';
import { Note, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PasteLink } from './emailed-link';
import { SocialSignIn } from './social-sign-in';

interface EmailStepProps {
  initialEmail: string;
  onSent: (sent: SentCode) => void;
  onSeeExample: () => void;
}

export function EmailStep({ initialEmail, onSent, onSeeExample }: EmailStepProps) {
  const { publicApi, store } = useSession();
  const expired = useStore(store, (state) => state.expired);
  const { track, busy, failure } = useRequest();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema: requestSignInCode.input,
    async onSubmit({ email }) {
      const reply = await track(publicApi.call(requestSignInCode, { email }));
      if (reply) onSent({ email, ...reply });
    },
  });

  return (
    <Page title={APP_NAME}>
      <Welcome onSeeExample={onSeeExample} />
      {expired && (
        <Notice
          tone="accent"
          message="Your session has ended. Sign in again: your records are still on this device."
        />
      )}
      <Form form={form}>
        <FormText
          name="email"
          label="Email"
          hint="We’ll email you a six-digit code. No password needed."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => void form.submit()}
        />
      </Form>
      <Button label="Send code" busy={busy} onPress={form.submit} />
      <FailureNotice failure={failure} onRetry={form.submit} />
      {failure?.code === 'rate-limited' && <PasteLink />}
      <SocialSignIn onCodeSent={onSent} />
      <Column grow />
      <Note>{GENERAL_DISCLAIMER}</Note>
      <LegalLinks />
    </Page>
  );
}

function Welcome({ onSeeExample }: Pick<EmailStepProps, 'onSeeExample'>) {
  return (
    <Card align="center" gap="lg" style={styles.welcome}>
      <Row gap="lg">
        <Icon glyph={Dog} size={44} />
        <Icon glyph={ScanBarcode} color="accent" size={64} />
        <Icon glyph={Cat} size={44} />
      </Row>
      <Text centered>
        Point it at a pack to see whether the food suits each of your pets, and why.
      </Text>
      <Button label={SEE_EXAMPLE} variant="secondary" onPress={onSeeExample} />
    </Card>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingVertical: space.xl, marginBottom: space.md },
});
