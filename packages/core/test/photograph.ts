import { type Box, boxAround, cornersOf, type Point, rotate } from '../src/reading/photo/geometry';
import { printOfPhoto } from '../src/reading/photo/print-of-photo';
import { sum } from '../src/reading/photo/statistics';
import { linesFromWords } from '../src/reading/photo/word-boxes';

export interface PrintedWord extends Box {
  text: string;
}

interface Column {
  width: number;
  align?: 'left' | 'justified' | 'centred';
  /** In ems. */
  space?: number;
  lineSpacing?: number;
}

const EM = 20;
const OUT_OF_SIGHT = 1.35;
export const SHEET: Box = { x: -200, y: -200, width: 1200, height: 1000 };

/** Roughly a sans-serif, and on purpose not the proportions that the reader assumes. */
function emsOf(text: string): number {
  return sum(
    [...text].map((sign) => (/[.,:ilftrI]/.test(sign) ? 0.27 : /[A-Zmw%]/.test(sign) ? 0.7 : 0.54)),
  );
}

/** Wraps measured words into a column, from `top` down. */
export function setParagraph<Word extends PrintedWord>(
  words: Word[],
  top: number,
  { width, align = 'left', space = 0.28, lineSpacing = 1.2 }: Column,
) {
  const em = words[0]?.height ?? 0;
  const taken = (row: Word[]) => sum(row.map((word) => word.width + space * em));
  const rows: Word[][] = [];
  for (const word of words) {
    const row = rows.at(-1);
    if (row && taken(row) + word.width <= width) row.push(word);
    else rows.push([word]);
  }
  const placed = rows.flatMap((row, rowIndex) => {
    const slack = width + space * em - taken(row);
    const stretch =
      align === 'justified' && row !== rows.at(-1) ? slack / Math.max(1, row.length - 1) : 0;
    return row.map((word, index) => ({
      ...word,
      x: (align === 'centred' ? slack / 2 : 0) + taken(row.slice(0, index)) + index * stretch,
      y: top + rowIndex * lineSpacing * em,
    }));
  });
  return { placed, bottom: top + rows.length * lineSpacing * em };
}

export function printLabel(
  paragraphs: (string | { text: string; scale: number })[],
  column: Column,
): PrintedWord[] {
  let top = 0;
  return paragraphs.flatMap((paragraph) => {
    const { text: print, scale } =
      typeof paragraph === 'string' ? { text: paragraph, scale: 1 } : paragraph;
    const height = scale * EM;
    const words = print
      .split(' ')
      .map((text) => ({ text, x: 0, y: 0, width: emsOf(text) * height, height }));
    const { placed, bottom } = setParagraph(words, top, column);
    top = bottom;
    return placed;
  });
}

function lettersBetween(word: PrintedWord, left: number, right: number): PrintedWord[] {
  const xOf = (index: number) => word.x + emsOf(word.text.slice(0, index)) * word.height;
  const seen = [...word.text].flatMap((_, index) =>
    xOf(index) >= left && xOf(index + 1) <= right ? [index] : [],
  );
  const [start] = seen;
  if (start === undefined) return [];
  const text = word.text.slice(start, start + seen.length);
  return [{ ...word, text, x: xOf(start), width: emsOf(text) * word.height }];
}

/** What a phone makes of printed words, through the upright boxes that its recogniser gives. */
export function photograph(
  words: PrintedWord[],
  { degrees = 0, frame = SHEET, tin = { middle: 0, radius: 1e6 } } = {},
) {
  function inPicture({ x, y }: Point): Point {
    const bent = { x: tin.middle + tin.radius * Math.sin((x - tin.middle) / tin.radius), y };
    const turned = rotate(bent, (degrees * Math.PI) / 180);
    return { x: turned.x - frame.x, y: turned.y - frame.y };
  }
  const right = Math.min(frame.x + frame.width, tin.middle + OUT_OF_SIGHT * tin.radius);
  const seen = words.flatMap((word) => lettersBetween(word, frame.x, right));
  const rows = [...new Set(seen.map(({ y }) => y))].map((top) =>
    seen
      .filter(({ y }) => y === top)
      .map((word) => ({ text: word.text, boundingBox: boxAround(cornersOf(word).map(inPicture)) })),
  );
  return printOfPhoto({ width: frame.width, height: frame.height, lines: linesFromWords(rows) });
}
