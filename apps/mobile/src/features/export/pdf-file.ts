import type { Pdf } from './pdf/print-pdf';

export function pdfFile(petName: string, about: string, { bytes, missingCharacters }: Pdf) {
  const words = petName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const name = `${[...words, about].join('-')}.pdf`;
  return { name, mimeType: 'application/pdf' as const, content: bytes, missingCharacters };
}
