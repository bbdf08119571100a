import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../../hooks/use-platform';
import type { ExportedFile } from '../../ports/documents';
import { showToast } from '../../ui/toast';

export const EXPORT_FAILED =
  'Couldn’t make the file. Check that this device has free space and, in a browser, a connection, then try again.';

/** Makes a file and hands it to the user. */
export function useExport<Input, File extends ExportedFile>(make: (input: Input) => Promise<File>) {
  const { documents } = usePlatform();
  return useMutation({
    async mutationFn(input: Input) {
      const file = await make(input);
      await documents.deliver(file);
      if (documents.delivery === 'download') showToast(`Downloaded ${file.name}`);
      return file;
    },
  });
}
