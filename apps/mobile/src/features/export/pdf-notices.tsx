import { Notice } from '../../ui/notice';
import { EXPORT_FAILED } from './use-export';

const MISSING_CHARACTERS_SHOWN = 12;

interface PdfNoticesProps {
  exporting: { isError: boolean; data?: { missingCharacters: string[] } | null };
  /** The way to share that keeps every character. */
  alternative: string;
}

export function PdfNotices({ exporting, alternative }: PdfNoticesProps) {
  const missing = exporting.data?.missingCharacters.slice(0, MISSING_CHARACTERS_SHOWN) ?? [];
  if (exporting.isError) return <Notice tone="danger" message={EXPORT_FAILED} />;
  if (missing.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title="Some characters are shown as codes"
      message={`The PDF’s font lacks ${missing.join(' ')}. “${alternative}” keeps every character.`}
    />
  );
}
