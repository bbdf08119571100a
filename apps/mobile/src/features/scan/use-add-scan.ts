import { MAX_PHOTOS_PER_SCAN } from '@pfs/core/reading/scan/scan';
import type { ScanInput } from '../../data/scans/queue-entry';
import { useChosenPets } from '../../hooks/use-chosen-pets';
import { useModelConsent } from '../../hooks/use-model-consent';
import { useScanQueue } from '../../hooks/use-scan-queue';
import { useProfile } from '../../hooks/use-session';
import { STORAGE_FAILED } from '../../text/saving';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';

/** Queues a scan for the chosen pets. Gives null, after saying why, if it couldn't. */
export function useAddScan() {
  const queue = useScanQueue();
  const dialog = useDialog();
  const consent = useModelConsent('scans');
  const { services } = useProfile();
  const { petIds } = useChosenPets();

  const wantsAnotherTry = () =>
    dialog.confirm({
      title: 'The scan isn’t stored yet',
      message: STORAGE_FAILED,
      confirmLabel: 'Try again',
    });

  return async (input: ScanInput, scanId?: string) => {
    const mayUseModel = services.labelModel && !('barcode' in input);
    if (mayUseModel && consent.answer === null) await consent.ask();

    let outcome = await queue.add({ input, petIds, scanId });
    while (outcome.status === 'storage-failed' && (await wantsAnotherTry())) {
      outcome = await queue.add({ input, petIds, scanId });
    }
    if (outcome.status === 'too-many-photos')
      showToast(`A scan holds up to ${MAX_PHOTOS_PER_SCAN} photos`);
    return 'id' in outcome ? outcome : null;
  };
}
