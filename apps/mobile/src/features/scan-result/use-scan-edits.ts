import { liftedAvoids } from '@pfs/core/food/pet-verdicts';
import { changesContents } from '@pfs/core/reading/scan/corrections';
import type { Mark, Scan } from '@pfs/core/reading/scan/scan';
import { foodIfSaved, isHeldBy, scanChanges, type ShownScan } from '../../data/scans/scan-records';
import { useData } from '../../hooks/use-data';
import { useToday } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useScanQueue } from '../../hooks/use-scan-queue';
import { useWrite } from '../../hooks/use-write';
import { reasonText } from '../../text/verdicts';
import { useDialog } from '../../ui/dialog';

/** Acting on a provisional reading accepts it, so that nothing here waits for a connection. */
export function useScanEdits({ scanId, scan, food }: ShownScan) {
  const { records } = useData();
  const { clock, newId } = usePlatform();
  const queue = useScanQueue();
  const dialog = useDialog();
  const today = useToday();
  const { write, wasSaved } = useWrite();
  const { obtainPro } = useProGate();

  async function accept(): Promise<boolean> {
    if (!(await obtainPro()) || !wasSaved(await queue.accept(scanId))) return false;
    return (await records.get('scan', scanId)) !== null || wasSaved('gone');
  }

  async function agreesToLift(after: Scan): Promise<boolean> {
    const foods = { before: food, after: await foodIfSaved(records, scanId, after) };
    const lifted = liftedAvoids(foods, await records.list('pet'), today);
    return (
      lifted.length === 0 ||
      dialog.confirm({
        title: 'This removes a reason to avoid it',
        message: lifted.map(({ pet, reason }) => `${pet.name} · ${reasonText(reason)}`).join('\n'),
        confirmLabel: 'The pack doesn’t say that',
        danger: true,
      })
    );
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
    const recipe = (await agreesToLift(changed)) ? await recipeFor(changed) : null;
    if (recipe === null || !(await accept())) return false;
    const after = { ...changed, recipe };
    return write(await scanChanges(records, { id: scanId, before: scan, after }, clock.now()));
  }

  return { accept, edit };
}
