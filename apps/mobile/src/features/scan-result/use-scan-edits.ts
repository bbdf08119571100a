import { changesContents } from '@pfs/core/reading/scan/corrections';
import type { Mark, Scan } from '@pfs/core/reading/scan/scan';
import { foodIfSaved, isHeldBy, scanChanges, type ShownScan } from '../../data/scans/scan-records';
import { useAgreesToLeaveTwins, useAgreesToLift } from '../../hooks/use-agrees-to-lift';
import { useData } from '../../hooks/use-data';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useScanQueue } from '../../hooks/use-scan-queue';
import { useWrite } from '../../hooks/use-write';
import { useDialog } from '../../ui/dialog';

/** Acting on a provisional reading accepts it, so that nothing here waits for a connection. */
export function useScanEdits({ scanId, scan, food }: ShownScan) {
  const { records } = useData();
  const { clock, newId } = usePlatform();
  const queue = useScanQueue();
  const dialog = useDialog();
  const agreesToLift = useAgreesToLift({
    title: 'This removes a reason to avoid it',
    confirmLabel: 'The pack doesn’t say that',
  });
  const agreesToLeaveTwins = useAgreesToLeaveTwins('Change the barcode');
  const { write, wasSaved } = useWrite();
  const { obtainPro } = useProGate();

  async function accept(): Promise<boolean> {
    if (!(await obtainPro()) || !wasSaved(await queue.accept(scanId))) return false;
    return (await records.get('scan', scanId)) !== null || wasSaved('gone');
  }

  /** Null when the owner cancels. */
  async function recipeFor(after: Scan): Promise<string | null> {
    if (!changesContents(scan, after) || !(await isHeldBy(records, 'meal', scanId)))
      return scan.recipe;
    return dialog.choose({
      title: 'Was the list misread, or has the recipe changed?',
      message:
        'Mending a misreading changes the meals already logged. A new recipe leaves them as they were.',
      choices: [
        { value: scan.recipe, label: 'It was misread' },
        { value: newId(), label: 'The recipe has changed', variant: 'secondary' },
      ],
    });
  }

  /** `change` gets the scan as it is on the screen. Only what it changes is saved. */
  async function edit(change: (seen: Scan, newMark: () => Mark) => Scan): Promise<boolean> {
    const changed = change(scan, () => ({ id: newId(), at: clock.now() }));
    if (changed.barcode !== scan.barcode && !(await agreesToLeaveTwins(scanId))) return false;
    const foods = { before: food, after: await foodIfSaved(records, scanId, changed) };
    const recipe = (await agreesToLift(foods)) ? await recipeFor(changed) : null;
    if (recipe === null || !(await accept())) return false;
    const after = { ...changed, recipe };
    return write(await scanChanges(records, { id: scanId, before: scan, after }, clock.now()));
  }

  return { accept, edit };
}
