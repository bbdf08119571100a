import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useData } from '../../hooks/use-data';
import { useRequest } from '../../hooks/use-request';
import { useDialog } from '../../ui/dialog';
import { FailureNotice } from '../../ui/failure-notice';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { BackupToggle } from './backup-toggle';
import { SyncNotices } from './sync-notices';
import { useHousehold } from './use-household';
import { useSyncProgress, useSyncStatus } from './use-sync-status';

function useCloudCopyDeletion() {
  const { sync } = useData();
  const dialog = useDialog();
  const { track, busy, failure } = useRequest();

  async function start() {
    const agreed = await dialog.confirm({
      title: 'Delete the cloud copy?',
      message:
        'This device first fetches anything it lacks. Then your records and photos leave the server, so they can’t be recovered if you lose your devices.',
      confirmLabel: 'Delete from the server',
      danger: true,
    });
    if (agreed && (await track(sync.deleteCloudCopy()))) showToast('Cloud copy deleted');
  }

  return { start, busy, failure };
}

export function BackupSection() {
  const { backupOn } = useSyncStatus();
  const { summary, syncNow } = useSyncProgress();
  const isAlone = useHousehold().members.length === 1;
  const deletion = useCloudCopyDeletion();

  return (
    <Section title="Backup and sync">
      <RowGroup>
        <BackupToggle />
        {backupOn && (
          <ListRow
            icon={RefreshCw}
            title="Sync now"
            detail={summary}
            trailing={false}
            onPress={syncNow}
          />
        )}
        {!backupOn && isAlone && (
          <ListRow
            danger
            icon={CloudOff}
            title="Delete cloud copy"
            detail={deletion.busy ? 'Deleting…' : 'Anything already backed up stays until you do'}
            onPress={deletion.start}
          />
        )}
      </RowGroup>
      {backupOn ? (
        <SyncNotices />
      ) : (
        <FailureNotice failure={deletion.failure} onRetry={deletion.start} />
      )}
    </Section>
  );
}
