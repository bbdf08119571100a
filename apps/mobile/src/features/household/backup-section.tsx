import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { FailureNotice } from '../../ui/failure-notice';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { BackupToggle } from './backup-toggle';
import { SyncNotices } from './sync-notices';
import { useCloudCopyDeletion, useCloudCopyFetch } from './use-cloud-copy';
import { useFreshHousehold } from './use-household';
import { useSyncProgress, useSyncStatus } from './use-sync-status';

export function BackupSection() {
  const { backupOn } = useSyncStatus();
  const { summary, syncNow } = useSyncProgress();
  const { members, hasCloudCopy } = useFreshHousehold();
  const fetching = useCloudCopyFetch();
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
        {hasCloudCopy && !backupOn && (
          <ListRow
            icon={CloudDownload}
            title="Fetch cloud copy"
            detail={fetching.busy ? 'Fetching…' : 'Gets what this device lacks, and sends nothing'}
            trailing={false}
            onPress={fetching.start}
          />
        )}
        {hasCloudCopy && members.length === 1 && (
          <ListRow
            danger
            icon={CloudOff}
            title="Delete cloud copy"
            detail={deletion.busy ? 'Deleting…' : 'Anything already backed up stays until you do'}
            onPress={deletion.start}
          />
        )}
      </RowGroup>
      {backupOn && <SyncNotices />}
      <FailureNotice failure={fetching.failure} onRetry={fetching.start} />
      <FailureNotice failure={deletion.failure} onRetry={deletion.start} />
    </Section>
  );
}
