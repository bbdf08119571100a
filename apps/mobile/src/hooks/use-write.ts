import type { RecordType } from '@pfs/core/sync/record-types';
import type { Change, WriteOutcome } from '../data/household-data';
import { PRO_NEEDED, RECORD_GONE, STORAGE_FAILED } from '../text/saving';
import { showToast } from '../ui/toast';
import { useData } from './use-data';
import { useProGate } from './use-pro-gate';

const FAILURES = { 'pro-needed': PRO_NEEDED, 'storage-failed': STORAGE_FAILED, gone: RECORD_GONE };

/** Each function tells the user why a write failed, and gives true if it was saved. */
export function useWrite() {
  const { records } = useData();
  const { withPro } = useProGate();

  function wasSaved(outcome: WriteOutcome): boolean {
    if (outcome === 'saved') return true;
    showToast(FAILURES[outcome]);
    if (outcome === 'pro-needed') withPro(() => showToast('Pro is active. You can save now.'));
    return false;
  }

  const write = async (changes: Change[]) => wasSaved(await records.write(changes));

  async function removeWithUndo(
    type: RecordType,
    id: string,
    message: string,
    alongWith: Change[] = [],
  ): Promise<boolean> {
    async function undo() {
      if (!(await records.undoDelete(type, id))) showToast('Too late to undo');
    }
    const removed = await write([...alongWith, { action: 'delete', type, id }]);
    if (removed) showToast(message, { label: 'Undo', onPress: undo });
    return removed;
  }

  return { write, wasSaved, removeWithUndo };
}
