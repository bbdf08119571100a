import { signInWithLink } from '@pfs/core/api/auth';
import { signInLinkSchema } from '@pfs/core/api/sign-in-link';
import { useRequest } from '../../hooks/use-request';
import { useSession } from '../../hooks/use-session';
import { APP_NAME } from '../../text/app';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Card } from '../../ui/layout';
import { Page } from '../../ui/page';
import { Heading, Text } from '../../ui/text';

function useLinkSignIn() {
  const { publicApi, start } = useSession();
  const { track, busy, failure } = useRequest();

  async function signIn(link: string) {
    const signedIn = await track(publicApi.call(signInWithLink, { link }));
    if (signedIn) start(signedIn);
  }

  return { signIn, busy, failure };
}

/** The way in when codes are refused. */
export function PasteLink() {
  const { signIn, busy, failure } = useLinkSignIn();
  const form = useForm({
    initialValues: { link: '' },
    schema: signInWithLink.input,
    onSubmit: (_parts, { values }) => signIn(values.link),
  });
  return (
    <Card>
      <Heading>You can still sign in</Heading>
      <Form form={form}>
        <FormText
          name="link"
          label="Link"
          hint="Copy the link from our newest email, and paste it here."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={() => void form.submit()}
        />
      </Form>
      <Button label="Use the link" variant="secondary" busy={busy} onPress={form.submit} />
      <FailureNotice failure={failure} onRetry={form.submit} />
    </Card>
  );
}

/** Waits for a tap: a mail scanner may open the link, and a stranger may send one of their own. */
export function OpenedLink({ link, onCancel }: { link: string; onCancel: () => void }) {
  const { signIn, busy, failure } = useLinkSignIn();
  const email = signInLinkSchema.safeParse(link).data?.email;
  return (
    <Page title={APP_NAME}>
      {email ? (
        <>
          <Text>
            Sign in as <Text variant="bodyStrong">{email}</Text> in this browser? For the phone app,
            paste the link there instead.
          </Text>
          <Button label="Sign in" busy={busy} onPress={() => signIn(link)} />
        </>
      ) : (
        <Text>That link is incomplete.</Text>
      )}
      <FailureNotice failure={failure} />
      <Button label="Sign in another way" variant="plain" onPress={onCancel} />
    </Page>
  );
}
