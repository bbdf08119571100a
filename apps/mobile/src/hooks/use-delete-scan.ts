import { changesBeforeDeleting } from '../data/scans/scan-records';
import { useDialog } from '../ui/dialog';
import { useAgreesToLeaveTwins } from './use-agrees-to-lift';
import { useData } from './use-data';
import { usePlatform } from './use-platform';
import { useScanQueue } from './use-scan-queue';
import { useWrite } from './use-write';

/** A finished scan goes at once, with Undo. An unfinished one can't come back, so it asks first. */
export function useDeleteScan(): (scanId: string) => Promise<boolean> {
  const { records } = useData();
  const { clock } = usePlatform();
  const queue = useScanQueue();
  const dialog = useDialog();
  const { removeWithUndo } = useWrite();
  const agreesToLeaveTwins = useAgreesToLeaveTwins('Delete anyway');

  const agreesToDelete = () =>
    dialog.confirm({
      title: 'Delete this unfinished scan?',
      message: 'Any photos go with it. This can’t be undone.',
      confirmLabel: 'Delete',
      danger: true,
    });

  return async (scanId) => {
    const isFinished = async () => (await records.get('scan', scanId)) !== null;
    if (!(await isFinished()) && !(await agreesToDelete())) return false;
    if (!(await agreesToLeaveTwins(scanId))) return false;
    await queue.discard(scanId);
    // It may have finished while the question was open.
    if (!(await isFinished())) return true;
    const kept = await changesBeforeDeleting(records, scanId, clock.now());
    return removeWithUndo('scan', scanId, 'Scan deleted', kept);
  };
}
