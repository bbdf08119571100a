import { opensList } from '../pack-side';
import { type Run, textOf } from '../runs';
import { median } from '../statistics';
import { letterWidthOf, widthInLetters } from '../type-size';
import { type Gap, gapAtEnd, gapAtStart, listsSeveralItems } from './gap';
import { findMargin } from './margins';

interface Setting {
  paragraph: Run[];
  /** The rows above and below, also those of other paragraphs. */
  column: Run[];
  /** The width of a common small letter. */
  letter: number;
  /** The rows whose start the picture's edge has taken. */
  cutAtStart: Run[];
}

/** In common small letters. */
const LEAST_LOSS = 2.2;
const SPARE_ROOM = 1.5;
const RAGGED_BY = 6;
const LONG_WORD = 14;

const FEWEST_ON_MARGIN = 3;
const CENTRED_LEAD = 1.3;
const JUSTIFIED = { rows: 6, stretch: 0.6, strayShare: 0.25 };
/** Designers keep "4% lamb" and "(from fish)" on one row. */
const FIRST_WORD = /^\([^)]{0,20}\)|^(?:[\d.,]+ ?% )?(?:\d,\d|[^\s,;])*[,;]?/;

function goesOn(row: Run): boolean {
  return !/[.:!]\W?$/.test(textOf(row));
}

function usualSpaceIn({ words }: Run): number {
  const spaces = words.slice(1).map(({ left }, index) => left - (words[index]?.right ?? left));
  return median(spaces) / letterWidthOf(words);
}

/** A few ragged rows can end in line by chance, but their spaces are then all alike. */
function isJustified(onMargin: Run[], wrapped: Run[], column: Run[]): boolean {
  const strays = wrapped.filter((row) => !onMargin.includes(row));
  if (onMargin.length < FEWEST_ON_MARGIN || strays.length > JUSTIFIED.strayShare * wrapped.length)
    return false;
  const spaces = column.filter(({ words }) => words.length > 3).map(usualSpaceIn);
  return (
    onMargin.length >= JUSTIFIED.rows ||
    Math.max(...spaces) - Math.min(...spaces) > JUSTIFIED.stretch
  );
}

/** A typesetter fills a justified row, and ends a ragged one only when the next word won't fit. */
function unusedRoom(row: Run, nextWord: number, { paragraph, column, letter }: Setting): number {
  const running = column.filter(
    (other) => other !== row && paragraph.includes(other) && listsSeveralItems(other),
  );
  const wrapped = running.filter((other) => other !== paragraph.at(-1) && goesOn(other));
  const right = findMargin(column, 'right');
  if (right.rows.length >= JUSTIFIED.rows && right.rows.includes(row)) return 0;
  const shortBy = -right.offsetOf(row);
  if (shortBy > LEAST_LOSS * letter && isJustified(right.rows, wrapped, column)) return shortBy;

  const furthest = Math.max(...[row, ...running].map(right.offsetOf)) + RAGGED_BY * letter;
  const room =
    Math.max(...column.map(right.offsetOf).filter((reach) => reach <= furthest)) -
    right.offsetOf(row);
  const needed = nextWord + SPARE_ROOM;
  return room > needed * letter ? room : 0;
}

/** Where a row starts later or ends sooner than the rows round it would have it. */
export function gapsAtMargins(row: Run, setting: Setting): Gap[] {
  const { paragraph, column, letter, cutAtStart } = setting;
  const support = (rows: Run[]) =>
    rows.length + rows.filter((other) => paragraph.includes(other)).length;
  const [left, middle] = [findMargin(column, 'left'), findMargin(column, 'middle')];

  // Justified rows are centred too, so it takes a clear lead.
  if (
    support(middle.rows) > CENTRED_LEAD * support(left.rows) &&
    middle.rows.length >= Math.min(FEWEST_ON_MARGIN, column.length)
  ) {
    const lost = 2 * middle.offsetOf(row);
    if (Math.abs(lost) < LEAST_LOSS * letter) return [];
    return [lost > 0 ? gapAtStart('hole', row, lost) : gapAtEnd('hole', row, -lost)];
  }

  const index = paragraph.indexOf(row);
  const next = paragraph[index + 1];
  const isWrapped =
    !textOf(row).endsWith(':') &&
    paragraph.slice(Math.max(0, index - 1), index + 2).some(listsSeveralItems);
  const indentOf = (other: Run) =>
    left.rows.length * 2 >= column.length ? left.offsetOf(other) : 0;
  const indent = opensList(textOf(row)) ? 0 : indentOf(row);
  const firstWordOf = (other: Run) =>
    cutAtStart.includes(other) || indentOf(other) > LEAST_LOSS * letter
      ? LONG_WORD
      : widthInLetters(FIRST_WORD.exec(textOf(other))?.[0] ?? '');
  const room = next && isWrapped ? unusedRoom(row, firstWordOf(next), setting) : 0;
  return [
    ...(indent > LEAST_LOSS * letter ? [gapAtStart('hole', row, indent)] : []),
    ...(room > 0 ? [gapAtEnd('short-row', row, room)] : []),
  ];
}
