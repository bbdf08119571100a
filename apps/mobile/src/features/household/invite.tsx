import { updateAccount, type Household } from '@pfs/core/api/account';
import { createInvite, INVITE_LIFE_HOURS, MAX_MEMBERS } from '@pfs/core/api/households';
import ShareIcon from 'lucide-react-native/icons/share';
import { Platform, Share, StyleSheet } from 'react-native';
import { useProGate } from '../../hooks/use-pro-gate';
import { useApi } from '../../hooks/use-session';
import { APP_NAME } from '../../text/app';
import { Button } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Card, Column } from '../../ui/layout';
import { RowGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Note, Text } from '../../ui/text';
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

  if (!backupOn) {
    return (
      <RowGroup>
        <BackupToggle />
      </RowGroup>
    );
  }
  if (members.length >= MAX_MEMBERS) {
    return <Notice message={`A household has at most ${MAX_MEMBERS} members.`} />;
  }

  /** The server goes by the account's backup setting, which another device may have turned off. */
  async function requestCode() {
    const updated = await api.call(updateAccount, { backupOn });
    return updated.ok ? api.call(createInvite, {}) : updated;
  }
  const makeCode = () => send(requestCode());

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
      <Button
        label={invite ? 'Replace code' : 'Create invite code'}
        variant={invite ? 'plain' : 'primary'}
        busy={busy}
        {...gated(makeCode)}
      />
      <FailureNotice failure={failure} onRetry={makeCode} />
    </Card>
  );
}

type InviteCodeProps = NonNullable<Household['invite']> & { householdName: string };

function InviteCode({ code, expiresAt, householdName }: InviteCodeProps) {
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
      {Platform.OS !== 'web' && (
        <Button label="Share code" icon={ShareIcon} onPress={() => Share.share({ message })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
