import { tokenize } from '../../../vocabulary/words/tokens';
import { opensList } from '../pack-side';
import { type Run, textOf, type Word } from '../runs';
import { median } from '../statistics';
import { letterWidthOf } from '../type-size';
import { type Gap, gapAtEnd, gapAtStart, gapOver, listsSeveralItems } from './gap';
import { findMargin } from './margins';

/** How far inside the picture a row is at `x`, in pixels. */
export type Depth = (row: Run, x: number) => number;

/** In line heights. */
const EDGE_WITHIN = { touching: 0.4, near: 1.5, across: 0.25 };
const UNDER_HEADING_WITHIN = 0.7;
const CUT_SHARE = 0.3;
/** Not every word at the frame need be known, since a whole one can be misread too. */
const CLOSE_FRAME = { fewestRows: 3, wholeShare: 0.85 };
/** In the paragraph's usual letter width. */
const FADED_WIDTH = { outermost: 0.6, next: 0.8 };
/** A tin squeezes every row, so a lone narrow word in a long paragraph means nothing. */
const FADED_SHARE = 0.2;

/** A row that starts where the list's whole heading does has lost nothing. */
function unlessUnderHeading(rows: Run[]): Run[] {
  const margin = rows.find((row) => opensList(textOf(row)))?.left ?? -Infinity;
  return rows.filter(({ left, height }) => Math.abs(left - margin) > UNDER_HEADING_WITHIN * height);
}

function endsWhole(row: Run): boolean {
  const text = textOf(row);
  return /[,;.)]$/.test(text) || (/\w\w$/.test(text) && tokenize(text).at(-1)?.match === 'exact');
}

/** An edge that touches several rows of a list and breaks no words is only a close frame. */
function unlessFramed(rows: Run[]): Run[] {
  const listing = rows.filter(listsSeveralItems);
  const needed = Math.max(CLOSE_FRAME.fewestRows - 1, CLOSE_FRAME.wholeShare * listing.length);
  // Rows that all end at the edge and start unevenly are centred ones, cut.
  const startInLine = findMargin(rows, 'left').rows.length >= CLOSE_FRAME.wholeShare * rows.length;
  return startInLine && listing.filter(endsWhole).length > needed ? [] : rows;
}

/** An edge that cuts through a column falls in a space of some rows, which then only come near it. */
function cutAmong(touching: Run[], near: Run[]): Run[] {
  return touching.length > Math.max(1, CUT_SHARE * near.length) ? near : touching;
}

/** Where rows run out of the picture, or its edge slices their letters. */
export function gapsAtEdges(rows: Run[], depthOf: Depth): Gap[] {
  const atLeft = (within: number) =>
    unlessUnderHeading(rows.filter((row) => depthOf(row, row.left - within * row.height) < 0));
  const atRight = (within: number) =>
    rows.filter((row) => depthOf(row, row.right + within * row.height) < 0);
  const cutLeft = cutAmong(atLeft(EDGE_WITHIN.touching), atLeft(EDGE_WITHIN.near));
  const cutRight = cutAmong(unlessFramed(atRight(EDGE_WITHIN.touching)), atRight(EDGE_WITHIN.near));
  // A sliced row seems lower than it is, and so further from the edge.
  const usualHeight = median(rows.map(({ height }) => height));
  const slicedIn = (row: Run) =>
    row.words.filter(
      ({ left, right }) =>
        depthOf(row, (left + right) / 2) <
        EDGE_WITHIN.across * row.height + Math.max(0, usualHeight - row.height),
    );
  return [
    ...cutLeft.map((row) => gapAtStart('edge', row, row.height)),
    ...cutRight.map((row) => gapAtEnd('edge', row, row.height)),
    ...rows.flatMap((row) => gapOver('edge', row, slicedIn(row))),
  ];
}

/** Letters grow narrow before they go out of sight round a tin. */
export function gapsRoundTin(paragraph: Run[], letter: number): Gap[] {
  function fading(inwards: (row: Run) => Word[]): Run[] {
    const rows = paragraph.filter((row) => {
      const [outermost = 1, next = 1] = inwards(row)
        .filter(({ text }) => /\S{4}/.test(text))
        .map((word) => letterWidthOf([word]) / letter);
      return outermost < FADED_WIDTH.outermost && next < FADED_WIDTH.next;
    });
    return rows.length >= FADED_SHARE * paragraph.length ? rows : [];
  }
  return [
    ...fading(({ words }) => words).map((row) => gapAtStart('edge', row, row.height)),
    ...fading(({ words }) => [...words].reverse()).map((row) => gapAtEnd('edge', row, row.height)),
  ];
}
