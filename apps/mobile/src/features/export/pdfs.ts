import type { SitterSheet } from '@pfs/core/reports/sitter-sheet';
import type { VetReport } from '../../data/vet-report';
import { printPdf, type Pdf, type Printing } from './pdf/print-pdf';
import { reportContent } from './report/report-content';
import { sitterContent } from './sitter/sitter-content';

const SITTER_ZOOMS = [1.25, 1.1, 1, 0.85];

export function reportPdf(report: VetReport, printing: Printing): Promise<Pdf> {
  return printPdf((formats) => reportContent(report, formats), printing);
}

/** In the largest print that fits one page. If none does, it takes more pages and loses nothing. */
export async function sitterPdf(sheet: SitterSheet, printing: Printing): Promise<Pdf> {
  const write = (formats: Printing['formats']) => sitterContent(sheet, formats);
  for (const zoom of SITTER_ZOOMS) {
    const pdf = await printPdf(write, { ...printing, zoom });
    if (pdf.pageCount === 1) return pdf;
  }
  return printPdf(write, printing);
}
