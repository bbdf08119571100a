import { mapPath, type Point, slicePath } from '../src/reading/photo/geometry';
import { inReadingOrder } from '../src/reading/photo/reading-order';
import { textOf } from '../src/reading/photo/runs';
import type { TextLine } from '../src/reading/photo/text-line';

export const LINE_HEIGHT = 24;
const LETTER_WIDTH = 10;
const SPACE_WIDTH = 5;

/** What a recogniser would give for one line. A tab moves on to `tabStop` within the same line. */
export function setLine(text: string, x: number, row: number, tabStop = 0): TextLine {
  const wordSpans = text.split('\t').flatMap((part, index) => {
    let end = index * tabStop - SPACE_WIDTH;
    return part.split(' ').map((word) => {
      const start = end + SPACE_WIDTH;
      end = start + word.length * LETTER_WIDTH;
      return { start, end };
    });
  });
  const y = row * LINE_HEIGHT;
  const path = slicePath(
    [
      { x, y },
      { x: x + 1, y },
    ],
    0,
    wordSpans.at(-1)?.end ?? 0,
    LINE_HEIGHT,
  );
  return { text: text.replace('\t', ' '), path, height: LINE_HEIGHT, wordSpans };
}

export function setColumn(texts: string[], x = 0, firstRow = 0): TextLine[] {
  return texts.map((text, row) => setLine(text, x, firstRow + row));
}

export function warp(lines: TextLine[], move: (point: Point) => Point): TextLine[] {
  return lines.map((line) => ({ ...line, path: mapPath(line.path, move) }));
}

export function paragraphsOf(lines: TextLine[]): string[][] {
  return inReadingOrder(lines).flatMap(({ paragraphs }) =>
    paragraphs.map((rows) => rows.map(textOf)),
  );
}
