import type { RecordType } from '@pfs/core/sync/record-types';
import type { Change, WriteOutcome } from '../data/household-data';
import { PRO_NEEDED, RECORD_GONE, STORAGE_FAILED } from '../text/saving';
import { showToast } from '../ui/toast';
import { useData } from './use-data';
import { useProGate } from './use-pro-gate';

const FAILURES = { 'pro-needed': PRO_NEEDED, 'storage-failed': STORAGE_FAILED, gone: RECORD_GONE };

function wasSaved(outcome: WriteOutcome): boolean {
  if (outcome !== 'saved') showToast(FAILURES[outcome]);
  return outcome === 'saved';
}

/** Each function tells the user why a write failed, and gives true if it was saved. */
export function useWrite() {
  const { records } = useData();
  const { obtainPro } = useProGate();

  /** If Pro has ended, this waits for the paywall, and saves after a purchase. */
  async function write(changes: Change[]): Promise<boolean> {
    const outcome = await records.write(changes);
    if (wasSaved(outcome)) return true;
    const saved =
      outcome === 'pro-needed' && (await obtainPro()) && wasSaved(await records.write(changes));
    // Takes the place of the message that said otherwise.
    if (saved) showToast('Changes saved');
    return saved;
  }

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
