import type { VetReport } from '@pfs/core/reports/vet-report';
import type { FontFiles } from '../../../ports/documents';
import { APP_NAME, GENERAL_DISCLAIMER } from '../../../text/app';
import { JOURNAL_DISCLAIMER } from '../../../text/feeding';
import { createFormats, type Formats } from '../../../text/formats';
import { gapsText } from '../../../text/history';
import { createPaper, FOOTER_TOP, type Paper } from '../pdf/paper';
import { TEXT } from '../pdf/styles';
import { printTable, type Table } from '../pdf/table';
import { GAP, printHeading, printParagraphs, shortened } from '../pdf/text-blocks';
import { isInSupportedScript } from '../pdf/typeface';
import { printSummary } from './summary-page';
import { careTable, foodsTable, journalTable, sourcesTable } from './tables';
import { printTrial } from './trial-section';

const LETTER_PAPER_LOCALE = /-(US|CA|MX)\b/;
const CODES_NOTE = 'A code such as [U+1F436] is a character that this font lacks';
const FOOTER_NAME_WIDTH = 170;

function printSection(paper: Paper, title: string, table: Table) {
  printHeading(paper, title);
  if (table.groups.length > 0) printTable(paper, table);
  else printParagraphs(paper, [{ text: 'Nothing logged in this period.', style: TEXT.muted }]);
}

function printDetails(paper: Paper, report: VetReport, formats: Formats) {
  for (const timeline of report.trials) printTrial(paper, timeline, formats);
  if (report.foods.length > 0)
    printSection(paper, 'Foods in this period', foodsTable(report, formats));
  if (report.eaten.total) {
    printSection(
      paper,
      'Proteins and grains since the journal began',
      sourcesTable(report, formats),
    );
    printParagraphs(paper, [{ text: gapsText(report.eaten), style: TEXT.muted }]);
  }
  printSection(paper, 'Journal', journalTable(report, formats));
  printSection(paper, 'Care log', careTable(report, formats));
}

function printFooters(paper: Paper, petName: string) {
  const pages = paper.document.getPages();
  const name = shortened(paper, petName, TEXT.small, FOOTER_NAME_WIDTH);
  const notes = paper.missingCharacters.size > 0 ? [CODES_NOTE] : [];
  const disclaimer = paper.linesOf(
    `${GENERAL_DISCLAIMER} ${JOURNAL_DISCLAIMER}`,
    TEXT.small,
    paper.width,
  );

  pages.forEach((page, index) => {
    paper.page = page;
    paper.y = FOOTER_TOP;
    paper.rule();
    paper.y -= GAP;
    const place = [name, `Page ${index + 1} of ${pages.length}`, ...notes].join(' · ');
    for (const line of [...disclaimer, place]) {
      paper.print(line, TEXT.small, paper.x);
      paper.y -= TEXT.small.lineHeight;
    }
  });
}

export async function reportPdf(
  report: VetReport,
  ownFormats: Formats,
  fonts: FontFiles,
): Promise<{ bytes: Uint8Array; missingCharacters: string[] }> {
  const hasPrintableDates = isInSupportedScript(ownFormats.date(report.today) + ownFormats.time(0));
  const formats = hasPrintableDates
    ? ownFormats
    : createFormats({ ...ownFormats, locale: 'en-GB' });
  const paper = await createPaper(
    fonts,
    LETTER_PAPER_LOCALE.test(ownFormats.locale) ? 'Letter' : 'A4',
  );

  printSummary(paper, report, formats);
  if (paper.document.getPageCount() === 1) paper.reserve(Infinity);
  printDetails(paper, report, formats);
  printFooters(paper, report.pet.name);

  paper.document.setTitle(`${report.pet.name}: feeding and care report`);
  paper.document.setCreator(APP_NAME);
  paper.document.setLanguage('en-GB');
  return { bytes: await paper.document.save(), missingCharacters: [...paper.missingCharacters] };
}
