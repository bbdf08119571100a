import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnline } from '../../hooks/use-platform';
import { useSession } from '../../hooks/use-session';
import { PRO_NEEDED } from '../../text/saving';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useSyncStatus } from './use-sync-status';

export function SyncNotices() {
  const { refused, rejected, failure } = useSyncStatus();
  const online = useOnline();
  return (
    <>
      {refused > 0 && <RefusedNotice />}
      {rejected > 0 && (
        <Notice
          tone="warning"
          title="Some changes are on this device only"
          message="The server is out of date, or your household’s space on it is full. The app tries again each time it starts."
        />
      )}
      {online && failure !== null && (
        <Notice
          tone="warning"
          title="Couldn’t sync"
          message={`${failure} Nothing on this device is lost.`}
        />
      )}
    </>
  );
}

function RefusedNotice() {
  const navigation = useNavigation();
  const session = useSession();

  // A refusal may be the first that the app hears of the lapse.
  useEffect(() => void session.refresh(), [session]);

  return (
    <Notice
      tone="warning"
      title={PRO_NEEDED}
      message="This device keeps them, and sends them when Pro is active again."
    >
      <Button
        label="Renew Pro"
        variant="secondary"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Notice>
  );
}
