import { updateAccount, type Household } from '@pfs/core/api/account';
import {
  cancelInvite,
  createInvite,
  INVITE_LIFE_HOURS,
  MAX_MEMBERS,
} from '@pfs/core/api/households';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';
import { useProGate } from '../../hooks/use-pro-gate';
import { useApi } from '../../hooks/use-session';
import { useShareText } from '../../hooks/use-share-text';
import { APP_NAME } from '../../text/app';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Card, Column } from '../../ui/layout';
import { RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Note, Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { BackupToggle } from './backup-toggle';
import { useHousehold, useProfileChange } from './use-household';
import { useSyncStatus } from './use-sync-status';
import { useWhen } from './use-when';

export function Invite() {
  const api = useApi();
  const { name, members, invite } = useHousehold();
  const { backupOn } = useSyncStatus();
  const { gated } = useProGate();
  const { send, busy, failure } = useProfileChange();
  const isFull = members.length >= MAX_MEMBERS;

  if (!invite && !backupOn) {
    return (
      <RowGroup>
        <BackupToggle />
      </RowGroup>
    );
  }
  if (!invite && isFull) {
    return <Notice message={`A household has at most ${MAX_MEMBERS} members.`} />;
  }

  /** The server goes by the account's backup setting, which another device may have turned off. */
  async function requestCode() {
    const updated = await api.call(updateAccount, { backupOn });
    return updated.ok ? api.call(createInvite, {}) : updated;
  }
  const makeCode = () => send(requestCode());

  async function cancel() {
    if (await send(api.call(cancelInvite, {}))) showToast('That code no longer works');
  }

  return (
    <Card>
      {invite ? (
        <InviteCode {...invite} householdName={name} />
      ) : (
        <Note>
          Members see and log meals and care for the same pets. A code works for {INVITE_LIFE_HOURS}{' '}
          hours.
        </Note>
      )}
      {backupOn && !isFull && (
        <Button
          label={invite ? 'Replace code' : 'Create invite code'}
          variant={invite ? 'plain' : 'primary'}
          busy={busy}
          {...gated(makeCode)}
        />
      )}
      {invite && <Button label="Cancel code" variant="plain" disabled={busy} onPress={cancel} />}
      <FailureNotice failure={failure} />
    </Card>
  );
}

type InviteCodeProps = NonNullable<Household['invite']> & { householdName: string };

function InviteCode({ code, expiresAt, householdName }: InviteCodeProps) {
  const share = useShareText();
  const until = useWhen()(expiresAt);
  const message = `Join ${householdName} in ${APP_NAME} with the code ${code}. It works until ${until}.`;
  return (
    <>
      <Column role="group" aria-label="Invite code">
        <Text variant="largeTitle" centered selectable style={styles.code}>
          {code}
        </Text>
      </Column>
      <Note centered>Anyone with this code can join until {until}.</Note>
      <Button label="Share code" icon={Share} onPress={() => share(message)} />
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
