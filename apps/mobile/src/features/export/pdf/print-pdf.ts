import { createPace, partOf, type Pace } from '../../../data/pace';
import type { FontFiles } from '../../../ports/documents';
import { APP_NAME } from '../../../text/app';
import { createFormats, type Formats } from '../../../text/formats';
import { chartHeight, drawChart } from './chart';
import { muted, type Block, type Content, type Section } from './content';
import { printGallery } from './gallery';
import { createPaper, FOOTER_TOP, type Paper } from './paper';
import { TEXT } from './styles';
import { printTable } from './table';
import { GAP, printParagraphs, printTopic, shortened, topicHeight } from './text-blocks';
import { isInSupportedScript } from './typeface';

const LETTER_PAPER_LOCALE = /-(US|CA|MX)\b/;
const CODES_NOTE = 'A code such as [U+1F436] is a character that this font lacks';
const FOOTER_NAME_WIDTH = 170;
const ROOM_UNDER_HEADING = 80;
const ROOM_FOR_A_PICTURE = 240;

export interface Printing {
  formats: Formats;
  fonts: FontFiles;
  pace?: Pace;
  zoom?: number;
}

export interface Pdf {
  bytes: Uint8Array;
  pageCount: number;
  missingCharacters: string[];
}

async function printBlock(paper: Paper, block: Block, pace: Pace) {
  if ('groups' in block) await printTable(paper, block, pace);
  else if ('photos' in block) await printGallery(paper, block);
  else if ('plot' in block) drawChart(paper, block);
  else if ('label' in block) printTopic(paper, block);
  else {
    printParagraphs(paper, [block]);
    paper.y -= GAP / 2;
  }
  await pace(1);
}

/** A chart goes after the topics that it would otherwise push off the page. */
function inPrintingOrder(paper: Paper, blocks: Block[]): Block[] {
  const topics = blocks.filter((block) => 'label' in block);
  const charts = blocks.filter((block) => 'plot' in block).filter(({ ifRoom }) => !ifRoom);
  const heights = [
    ...topics.map((topic) => topicHeight(paper, topic)),
    ...charts.map((chart) => chartHeight(paper, chart)),
  ];
  if (topics.length === 0 || paper.hasRoomFor(heights.reduce((sum, height) => sum + height)))
    return blocks;
  return [...blocks.filter((block) => !('plot' in block)), ...charts];
}

async function printSections(paper: Paper, sections: Section[], pace: Pace) {
  const sizeOf = (block: Block) => ('groups' in block ? block.groups.length : 1);
  const total = sections
    .flatMap(({ blocks }) => blocks)
    .reduce((sum, block) => sum + sizeOf(block), 0);
  let done = 0;

  for (const { title, blocks, overleaf } of sections) {
    const opensWithPicture = blocks
      .slice(0, 1)
      .some((block) => 'photos' in block || 'plot' in block);
    paper.y -= 2 * GAP;
    if (overleaf && paper.document.getPageCount() === 1) paper.reserve(Infinity);
    paper.reserve(opensWithPicture ? ROOM_FOR_A_PICTURE : ROOM_UNDER_HEADING);
    printParagraphs(paper, [{ text: title, style: 'heading' }]);
    paper.y -= GAP / 2;
    for (const block of inPrintingOrder(paper, blocks)) {
      await printBlock(paper, block, partOf(pace, done / total, (done + sizeOf(block)) / total));
      done += sizeOf(block);
    }
  }
}

async function printFooters(paper: Paper, { title, footer }: Content, pace: Pace) {
  const pages = paper.document.getPages();
  const name = shortened(paper, title, TEXT.small, FOOTER_NAME_WIDTH);
  const notes = paper.missingCharacters.size > 0 ? [CODES_NOTE] : [];
  const lines = paper.linesOf(footer, TEXT.small, paper.width);

  for (const [index, page] of pages.entries()) {
    paper.page = page;
    paper.y = FOOTER_TOP;
    paper.rule();
    paper.y -= GAP;
    const place = [name, `Page ${index + 1} of ${pages.length}`, ...notes].join(' · ');
    for (const line of [...lines, place]) {
      paper.print(line, TEXT.small, paper.x);
      paper.y -= TEXT.small.lineHeight;
    }
    paper.flush();
    await pace(index / pages.length);
  }
}

function withPrintableDates(formats: Formats): Formats {
  const isPrintable = isInSupportedScript(formats.date('2000-01-01') + formats.time(0));
  return isPrintable
    ? formats
    : { ...createFormats({ ...formats, locale: 'en-GB' }), locale: formats.locale };
}

export async function printPdf(
  write: (formats: Formats) => Content,
  { formats, fonts, pace = createPace(), zoom = 1 }: Printing,
): Promise<Pdf> {
  const size = LETTER_PAPER_LOCALE.test(formats.locale) ? 'Letter' : 'A4';
  const paper = await createPaper(fonts, { size, zoom });
  const { document } = paper;
  await pace(0);
  const content = write(withPrintableDates(formats));
  await pace(0);

  printParagraphs(paper, [{ text: content.title, style: 'title' }, muted(content.subtitle)]);
  await printSections(paper, content.sections, partOf(pace, 0, 0.85));
  paper.flush();
  await printFooters(paper, content, partOf(pace, 0.85, 1));
  if (zoom !== 1) for (const page of document.getPages()) page.scale(zoom, zoom);

  document.setTitle(`${content.title}: ${content.subtitle}`);
  document.setCreator(APP_NAME);
  document.setLanguage('en-GB');
  return {
    bytes: await document.save({ useObjectStreams: false }),
    pageCount: document.getPageCount(),
    missingCharacters: [...paper.missingCharacters],
  };
}
