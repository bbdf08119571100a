import {
  PageSizes,
  PDFDocument,
  PDFName,
  setFillingColor,
  setFontAndSize,
  setStrokingColor,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { FontFiles } from '../../../ports/documents';
import { RULE_INK, type TextStyle } from './styles';
import { embedTypeface } from './typeface';
import { wrap } from './wrap';

const MARGIN = 42;
export const FOOTER_TOP = 66;
const FOOTER_GAP = 6;
const RULE_PEN = `${setStrokingColor(RULE_INK).toString()} 0.75 w`;

export interface Column {
  x: number;
  width: number;
}

export interface Format {
  size: 'A4' | 'Letter';
  /** Enlarges all that is on the page. */
  zoom: number;
}

/** Pages that fill from the top. As always in a PDF, `y` counts up from the foot of the page. */
export interface Paper extends Column {
  document: PDFDocument;
  page: PDFPage;
  /** The top of the next line. */
  y: number;
  missingCharacters: Set<string>;
  hasRoomFor: (height: number) => boolean;
  /** Starts a new page unless `height` still fits on this one. */
  reserve: (height: number) => void;
  /** The only way from text to lines that can be measured and printed. */
  linesOf: (text: string, style: TextStyle, width: number) => string[];
  widthOf: (line: string, style: TextStyle) => number;
  print: (line: string, style: TextStyle, x: number, top?: number) => void;
  rule: () => void;
  /** Puts the text and rules so far on the page, over whatever was drawn on it. */
  flush: () => void;
}

export async function createPaper(files: FontFiles, { size, zoom }: Format): Promise<Paper> {
  const [pageWidth, pageHeight] = [PageSizes[size][0] / zoom, PageSizes[size][1] / zoom];
  const pageTop = pageHeight - MARGIN;
  const document = await PDFDocument.create();
  const missingCharacters = new Set<string>();
  const embed = (file: Uint8Array) =>
    embedTypeface(document, file, (character) => missingCharacters.add(character));
  const typefaces = { regular: await embed(files.regular), bold: await embed(files.bold) };

  // Written here, since pdf-lib would hold every page's as objects and compress them all at the end.
  let operators: string[] = [];
  let styleInUse: TextStyle | null = null;

  function addPage(): PDFPage {
    const page = document.addPage([pageWidth, pageHeight]);
    for (const [weight, { font }] of Object.entries(typefaces)) {
      page.node.setFontDictionary(PDFName.of(weight), font.ref);
    }
    return page;
  }

  function change(style: TextStyle) {
    const settings = [setFillingColor(style.color), setFontAndSize(style.weight, style.size)];
    operators.push(settings.join(' '));
    styleInUse = style;
  }

  const paper: Paper = {
    document,
    page: addPage(),
    x: MARGIN,
    width: pageWidth - 2 * MARGIN,
    y: pageTop,
    missingCharacters,
    hasRoomFor: (height) => paper.y - height >= FOOTER_TOP + FOOTER_GAP,
    reserve(height) {
      if (paper.hasRoomFor(height) || paper.y === pageTop) return;
      paper.flush();
      paper.page = addPage();
      paper.y = pageTop;
    },
    linesOf: (text, style, width) =>
      text
        .split(/[\r\n]+/)
        .map(typefaces[style.weight].printable)
        .flatMap((paragraph) => wrap(paragraph, width, (part) => paper.widthOf(part, style))),
    widthOf: (line, style) => typefaces[style.weight].set(line).width * style.size,
    print(line, style, x, top = paper.y) {
      if (style !== styleInUse) change(style);
      const { hex } = typefaces[style.weight].set(line);
      operators.push(`BT ${Math.round(x)} ${Math.round(top - style.size)} Td <${hex}> Tj ET`);
    },
    rule() {
      const [left, right, y] = [paper.x, paper.x + paper.width, paper.y].map(Math.round);
      operators.push(`${RULE_PEN} ${left} ${y} m ${right} ${y} l S`);
    },
    flush() {
      const { context } = document;
      paper.page.node.addContentStream(context.register(context.flateStream(operators.join('\n'))));
      [operators, styleInUse] = [[], null];
    },
  };
  return paper;
}
