import { rotate, type Size } from '../geometry';
import type { Page } from '../reading-order';
import { drop, levelAt, overlap, type Run } from '../runs';
import { letterWidthOf } from '../type-size';
import { type Depth, gapsAtEdges, gapsRoundTin } from './edges';
import type { Gap } from './gap';
import { holesIn } from './holes';
import { gapsAtMargins } from './short-rows';

/** In line heights. Further away, a pack may be laid out or bent differently. */
const COLUMN_REACH = 9;

/** Goes by the boxes of words alone, since those are all that a phone's recogniser gives. */
export function findGaps({ angle, paragraphs }: Page, { width, height }: Size): Gap[] {
  const depthOf: Depth = (row, along) => {
    const { x, y } = rotate({ x: along, y: levelAt(row, along) }, angle);
    return Math.min(x, y, width - x, height - y);
  };
  const rows = paragraphs.flat();
  const columnAround = (row: Run) =>
    rows.filter(
      (other) => overlap(row, other) > 0 && Math.abs(drop(row, other)) < COLUMN_REACH * row.height,
    );

  const atEdges = gapsAtEdges(rows, depthOf);
  const cutAtStart = atEdges.filter(({ at }) => at === 0).map(({ row }) => row);
  const inParagraphs = paragraphs.flatMap((paragraph) => {
    const letter = letterWidthOf(paragraph.flatMap(({ words }) => words));
    return [
      ...gapsRoundTin(paragraph, letter),
      ...paragraph.flatMap((row) => [
        ...holesIn(row, letter),
        ...gapsAtMargins(row, { paragraph, column: columnAround(row), letter, cutAtStart }),
      ]),
    ];
  });
  return [...atEdges, ...inParagraphs];
}
