import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button, IconButton } from '../../ui/button';
import { FailureNotice } from '../../ui/failure-notice';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Note } from '../../ui/text';
import { SyncNotices } from './sync-notices';
import { useCloudCopyFetch } from './use-cloud-copy';
import { useHousehold } from './use-household';
import { useSyncProgress, useSyncStatus } from './use-sync-status';

export function SyncStatusLine() {
  const { backupOn } = useSyncStatus();
  const { summary, syncNow } = useSyncProgress();
  if (!backupOn) return <BackupOff />;
  return (
    <>
      <Row gap="sm">
        <Column grow>
          <Note>{summary}</Note>
        </Column>
        <IconButton label="Refresh" icon={RefreshCw} onPress={syncNow} />
      </Row>
      <SyncNotices />
    </>
  );
}

function BackupOff() {
  const { lastSyncedAt } = useSyncStatus();
  const { hasCloudCopy } = useHousehold();
  const { start, busy, failure } = useCloudCopyFetch();
  if (!hasCloudCopy || (lastSyncedAt !== null && !busy && !failure)) {
    return <Note>Backup is off. New records stay on this device.</Note>;
  }
  return (
    <>
      <Notice
        tone="accent"
        title="You have a cloud copy"
        message="Backup is off, so this device hasn’t fetched it. Fetching is free, and sends nothing."
      >
        <Button label="Fetch cloud copy" busy={busy} onPress={start} />
      </Notice>
      <FailureNotice failure={failure} />
    </>
  );
}
