import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Note } from '../../ui/text';
import { SyncNotices } from './sync-notices';
import { useSyncProgress, useSyncStatus } from './use-sync-status';

export function SyncStatusLine() {
  const { backupOn } = useSyncStatus();
  const { summary, syncNow } = useSyncProgress();
  if (!backupOn) return <Note>Backup is off. New records stay on this device.</Note>;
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
