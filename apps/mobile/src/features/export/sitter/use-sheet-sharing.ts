import { withNotes, type SitterNotes } from '@pfs/core/reports/sitter-sheet';
import type { Stored } from '@pfs/core/sync/record-types';
import { useMutation } from '@tanstack/react-query';
import { loadSitterSheet } from '../../../data/sitter-sheet';
import { useData } from '../../../hooks/use-data';
import { useFormats, useToday } from '../../../hooks/use-formats';
import { usePlatform } from '../../../hooks/use-platform';
import { useShareText } from '../../../hooks/use-share-text';
import { showToast } from '../../../ui/toast';
import { pdfFile } from '../pdf-file';
import { useCompletenessCheck, useExport } from '../use-export';
import { sitterContent, sitterMessage } from './sitter-content';

export function useSheetSharing(pet: Stored<'pet'>) {
  const { documents } = usePlatform();
  const data = useData();
  const formats = useFormats();
  const today = useToday();
  const shareText = useShareText();
  const checkCompleteness = useCompletenessCheck();

  /** Read afresh, since the check may have fetched a medicine that wasn't on the screen. */
  async function loadSheet(notes: SitterNotes) {
    const latest = (await data.records.get('pet', pet.id)) ?? pet;
    return withNotes(await loadSitterSheet(data, latest, today, formats.timeZone), notes);
  }

  const exporting = useExport(async (notes: SitterNotes) => {
    const [{ sitterPdf }, sheet, fonts] = await Promise.all([
      import('../pdfs'),
      loadSheet(notes),
      documents.loadReportFonts(),
    ]);
    return pdfFile(pet.name, `sitter-sheet-${today}`, await sitterPdf(sheet, { formats, fonts }));
  });
  const messaging = useMutation({
    async mutationFn(notes: SitterNotes) {
      if ((await checkCompleteness()) === 'cancelled') return;
      await shareText(sitterMessage(sitterContent(await loadSheet(notes), formats)));
    },
    onError: () => showToast('Couldn’t read the records. Try again.'),
  });
  return { exporting, messaging };
}
