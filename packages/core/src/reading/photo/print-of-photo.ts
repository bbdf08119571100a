import { MAX_LABEL_TEXT_LENGTH } from '../../food/product';
import { findGaps } from './gaps/find-gaps';
import type { Gap } from './gaps/gap';
import { type Box, boxAround, rotate, type Size } from './geometry';
import { findHeadlines } from './headlines';
import { MAX_GAPS, type PhotoPrint } from './photo-print';
import { inReadingOrder } from './reading-order';
import { levelAt, type Run, textOf } from './runs';
import type { PhotoLines } from './text-line';

function toFraction(pixels: number, whole: number): number {
  return Math.max(0, Math.min(1, pixels / whole || 0));
}

function placeOf({ row, left, right }: Gap, angle: number, size: Size): Box {
  const corners = [left - row.height / 2, right + row.height / 2]
    .flatMap((x) => [-0.5, 0.5].map((side) => ({ x, y: levelAt(row, x) + side * row.height })))
    .map((corner) => rotate(corner, angle))
    .map(({ x, y }) => ({ x: toFraction(x, size.width), y: toFraction(y, size.height) }));
  const { x, y, width, height } = boxAround(corners);
  const round = (fraction: number) => Number(fraction.toFixed(3));
  return { x: round(x), y: round(y), width: round(width), height: round(height) };
}

function writeOut(paragraphs: Run[][]) {
  const startOf = new Map<Run, number>();
  let text = '';
  for (const paragraph of paragraphs) {
    for (const row of paragraph) {
      startOf.set(row, text.length);
      text += `${textOf(row)}\n`;
    }
    text += '\n';
  }
  return { text: text.trimEnd().slice(0, MAX_LABEL_TEXT_LENGTH), startOf };
}

export function printOfPhoto({ lines, ...size }: PhotoLines): PhotoPrint {
  const pages = inReadingOrder(lines.filter(({ text }) => text.trim() !== ''));
  const paragraphs = pages.flatMap((page) => page.paragraphs);
  const { text, startOf } = writeOut(paragraphs);
  const gaps = pages.flatMap((page) =>
    findGaps(page, size).map((gap) => ({
      sign: gap.sign,
      at: Math.min(text.length, (startOf.get(gap.row) ?? 0) + gap.at),
      length: gap.length,
      place: placeOf(gap, page.angle, size),
    })),
  );
  // Too many are thinned out evenly, so that no part of the label comes to look whole.
  const stride = Math.ceil(gaps.length / MAX_GAPS);
  return {
    text,
    gaps: gaps.filter((_, index) => index % stride === 0),
    headlines: findHeadlines(paragraphs.flat()),
  };
}
