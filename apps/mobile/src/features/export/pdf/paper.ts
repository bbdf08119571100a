import {
  beginText,
  endText,
  moveText,
  PageSizes,
  PDFDocument,
  PDFName,
  setFillingColor,
  setFontAndSize,
  showText,
  type PDFPage,
} from '@cantoo/pdf-lib';
import fontkit from '@pdf-lib/fontkit';
import type { FontFiles } from '../../../ports/documents';
import { RULE_INK, type TextStyle } from './styles';
import { embedTypeface } from './typeface';
import { wrap } from './wrap';

const MARGIN = 42;
export const FOOTER_TOP = 66;
const FOOTER_GAP = 6;

export interface Column {
  x: number;
  width: number;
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
}

export async function createPaper(files: FontFiles, size: 'A4' | 'Letter'): Promise<Paper> {
  const [pageWidth, pageHeight] = PageSizes[size];
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  const missingCharacters = new Set<string>();
  const embed = (file: Uint8Array) =>
    embedTypeface(document, file, (character) => missingCharacters.add(character));
  const typefaces = { regular: await embed(files.regular), bold: await embed(files.bold) };

  function addPage(): PDFPage {
    const page = document.addPage([pageWidth, pageHeight]);
    // The page's own `drawText` would list the font again for every line.
    for (const [weight, { font }] of Object.entries(typefaces)) {
      page.node.setFontDictionary(PDFName.of(weight), font.ref);
    }
    return page;
  }

  const paper: Paper = {
    document,
    page: addPage(),
    x: MARGIN,
    width: pageWidth - 2 * MARGIN,
    y: pageHeight - MARGIN,
    missingCharacters,
    hasRoomFor: (height) => paper.y - height >= FOOTER_TOP + FOOTER_GAP,
    reserve(height) {
      if (paper.hasRoomFor(height)) return;
      paper.page = addPage();
      paper.y = pageHeight - MARGIN;
    },
    linesOf: (text, style, width) =>
      text
        .split(/[\r\n]+/)
        .map(typefaces[style.weight].printable)
        .flatMap((paragraph) => wrap(paragraph, width, (part) => paper.widthOf(part, style))),
    widthOf: (line, style) => typefaces[style.weight].widthOf(line) * style.size,
    print(line, { weight, size: points, color }, x, top = paper.y) {
      paper.page.pushOperators(
        beginText(),
        setFillingColor(color),
        setFontAndSize(weight, points),
        moveText(Math.round(x), Math.round(top - points)),
        showText(typefaces[weight].encode(line)),
        endText(),
      );
    },
    rule() {
      const { page, x, y, width } = paper;
      page.drawLine({
        start: { x, y },
        end: { x: x + width, y },
        thickness: 0.75,
        color: RULE_INK,
      });
    },
  };
  return paper;
}
