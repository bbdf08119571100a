import { useMutation } from '@tanstack/react-query';
import { useData } from '../../hooks/use-data';
import { usePlatform } from '../../hooks/use-platform';
import type { ExportedFile } from '../../ports/documents';
import { useDialog } from '../../ui/dialog';
import { showToast } from '../../ui/toast';

export const EXPORT_FAILED =
  'Couldn’t make the file. Check that this device has free space and, in a browser, a connection, then try again.';

const INCOMPLETE = {
  unfetched:
    'This device hasn’t finished its first sync, so the file may lack records that are in the cloud.',
  newer:
    'Some records were saved by a newer version of the app, and the file may lack them. Update the app first.',
};

/** Fetches what this device lacks, and if it can't, asks whether to go on without it. */
export function useCompletenessCheck() {
  const { sync, records } = useData();
  const dialog = useDialog();

  async function whyIncomplete(): Promise<string | null> {
    const isFetched =
      sync.status.getState().lastSyncedAt !== null || (await sync.fetchEverything()).ok;
    if (!isFetched) return INCOMPLETE.unfetched;
    return (await records.newer()).count > 0 ? INCOMPLETE.newer : null;
  }

  return async function check(): Promise<'complete' | 'incomplete' | 'cancelled'> {
    const message = await whyIncomplete();
    if (message === null) return 'complete';
    const prompt = { title: 'Some records may be missing', confirmLabel: 'Export anyway' };
    return (await dialog.confirm({ ...prompt, message })) ? 'incomplete' : 'cancelled';
  };
}

/** Makes a file and hands it to the user. Gives null if they would rather wait for a whole one. */
export function useExport<Input, File extends ExportedFile>(
  make: (input: Input, complete: boolean) => Promise<File>,
) {
  const { documents } = usePlatform();
  const checkCompleteness = useCompletenessCheck();

  return useMutation({
    async mutationFn(input: Input) {
      const outcome = await checkCompleteness();
      if (outcome === 'cancelled') return null;

      const file = await make(input, outcome === 'complete');
      await documents.deliver(file);
      if (documents.delivery === 'download') showToast(`Downloaded ${file.name}`);
      return file;
    },
  });
}
