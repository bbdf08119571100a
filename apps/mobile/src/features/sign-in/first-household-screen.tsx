import {
  displayNameSchema,
  householdNameSchema,
  inviteCodeSchema,
} from '@pfs/core/api/account-fields';
import { createHousehold, joinHousehold } from '@pfs/core/api/households';
import UserRound from 'lucide-react-native/icons/user-round';
import { z } from 'zod';
import { useRequest } from '../../hooks/use-request';
import { useApi, useProfile, useSession } from '../../hooks/use-session';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Form, FormText } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Page } from '../../ui/page';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';

const WAYS = [
  { value: 'create', label: 'Create' },
  { value: 'join', label: 'Join with a code' },
];

const schema = z.discriminatedUnion('way', [
  z.object({ way: z.literal('create'), displayName: displayNameSchema, name: householdNameSchema }),
  z.object({ way: z.literal('join'), displayName: displayNameSchema, code: inviteCodeSchema }),
]);

function WhatHappened() {
  const { user, removedFrom } = useProfile();
  const { lastHousehold } = useSession().keptStores.find(user);
  if (!removedFrom && !lastHousehold) return null;
  return (
    <Notice
      tone="accent"
      title={
        removedFrom ? `The owner of ${removedFrom} removed you` : 'You’re no longer in a household'
      }
      message={
        lastHousehold
          ? `This device still has its copy of ${lastHousehold.name}. Create or join a household to bring it in, or export or erase it below.`
          : 'Create a household of your own, or join one with a new code.'
      }
    />
  );
}

export function FirstHouseholdScreen({ onOpenAccount }: { onOpenAccount: () => void }) {
  const session = useSession();
  const api = useApi();
  const { user } = useProfile();
  const { track, busy, failure } = useRequest();
  const form = useForm({
    initialValues: { way: 'create', name: 'Home', code: '', displayName: user.displayName },
    schema,
    async onSubmit(chosen) {
      const profile = await track(
        chosen.way === 'create'
          ? api.call(createHousehold, chosen)
          : api.call(joinHousehold, { ...chosen, shown: null }),
      );
      if (profile) session.setProfile(profile);
    },
  });
  const joining = form.values.way === 'join';
  const submit = () => void form.submit();

  const footer = (
    <>
      <Button
        label={joining ? 'Join household' : 'Create household'}
        busy={busy}
        onPress={submit}
      />
      <Button label="Sign out" variant="plain" onPress={session.signOut} />
    </>
  );

  return (
    <Page title="Your household" footer={footer}>
      <WhatHappened />
      <Text>A household holds your pets. Everyone in it sees the same meals and care.</Text>
      <Segmented
        as="tab"
        label="Create or join"
        options={WAYS}
        value={form.values.way}
        onChange={(way) => void form.setFieldValue('way', way)}
      />
      <Form form={form}>
        {joining ? (
          <FormText
            key="code"
            name="code"
            label="Invite code"
            hint="Six characters, from a member’s Settings. Joining turns cloud backup on."
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
        ) : (
          <FormText key="name" name="name" label="Household name" onSubmitEditing={submit} />
        )}
        <FormText
          name="displayName"
          label="Your name"
          hint="Members see it beside what you log."
          autoComplete="given-name"
          onSubmitEditing={submit}
        />
      </Form>
      <FailureNotice failure={failure} onRetry={submit} />
      <RowGroup>
        <ListRow icon={UserRound} title="Your account and data" onPress={onOpenAccount} />
      </RowGroup>
    </Page>
  );
}
