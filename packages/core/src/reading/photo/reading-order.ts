import { linkChains } from './chains';
import { formRows } from './rows';
import { drop, levelAt, levelPages, overlap, type Run, textOf } from './runs';
import { leastBy, median } from './statistics';
import type { TextLine } from './text-line';

type Paragraph = [Run, ...Run[]];

/** The print that runs one way in a photo, turned back by `angle` to be level. */
export interface Page {
  angle: number;
  paragraphs: Run[][];
}

/** Distances are in line heights. */
const LINE_STEP = { least: 0.4, most: 1.9 };
const MAX_TIMES_USUAL_STEP = 1.7;
const MIN_SHARED_WIDTH = 1;
const SAME_TYPE_WITHIN = 1.25;
const CAPITALS_SHARE_OF_HEIGHT = 0.85;

function shareWidth(first: Run, second: Run): boolean {
  const narrower = Math.min(first.right - first.left, second.right - second.left);
  return overlap(first, second) > Math.min(narrower / 2, MIN_SHARED_WIDTH * first.height);
}

/** Capitals have no tails below the line, so a row of them seems lower than its type is. */
function fullHeightOf(row: Run): number {
  const isInCapitals = /[A-Z]{4}/.test(textOf(row)) && !/[gjpqy]/.test(textOf(row));
  return isInCapitals ? row.height / CAPITALS_SHARE_OF_HEIGHT : row.height;
}

/** Heights that are nearly alike are two rough measures of one type. */
function sharedHeightOf(...rows: Run[]): number {
  const heights = rows.map(fullHeightOf);
  const [low, high] = [Math.min(...heights), Math.max(...heights)];
  return high < SAME_TYPE_WITHIN * low ? (low + high) / 2 : low;
}

function formParagraphs(rows: Run[]): Paragraph[] {
  return linkChains(rows, (upper, lower) => {
    if (!shareWidth(upper, lower)) return null;
    const height = sharedHeightOf(upper, lower);
    const step = drop(upper, lower) / height;
    if (step < LINE_STEP.least || step > LINE_STEP.most) return null;
    // Of two lines under a wide one, the one that starts where it starts goes on from it.
    return drop(upper, lower) + Math.min(height / 2, Math.abs(upper.left - lower.left) / 10);
  });
}

function topOf([first]: Paragraph): number {
  return levelAt(first, first.left);
}

/** Whether the first lines at which two paragraphs share some width put `upper` on top. */
function startsAbove(upper: Paragraph, lower: Paragraph): boolean {
  const sharesWidth = upper.some((row) => lower.some((other) => shareWidth(row, other)));
  return sharesWidth && drop(upper[0], lower[0]) > 0;
}

/** Takes the leftmost paragraph with nothing unread above it, so a column is read to its end. */
function orderParagraphs(paragraphs: Paragraph[]): Paragraph[] {
  const above = new Map(
    paragraphs.map((lower) => [lower, paragraphs.filter((upper) => startsAbove(upper, lower))]),
  );
  const unread = new Set(paragraphs);
  const isReady = (paragraph: Paragraph) =>
    !above.get(paragraph)?.some((upper) => unread.has(upper));
  const pickNext = () =>
    leastBy([...unread].filter(isReady), ([first]) => first.left) ?? leastBy([...unread], topOf);

  const ordered: Paragraph[] = [];
  for (let next = pickNext(); next; next = pickNext()) {
    ordered.push(next);
    unread.delete(next);
  }
  return ordered;
}

/** A step of twice the usual may be a line that glare hid, which the label reader should see. */
function breakAtGaps(rows: Run[]): Run[][] {
  const steps = rows.map((row, index) => drop(rows[index - 1] ?? row, row));
  const widest = MAX_TIMES_USUAL_STEP * median(steps.slice(1));
  const starts = [0, ...[...steps.keys()].filter((index) => (steps[index] ?? 0) > widest)];
  return starts.map((start, index) => rows.slice(start, starts[index + 1]));
}

/** The rows of each paragraph, as a person would read them. */
export function inReadingOrder(lines: TextLine[]): Page[] {
  return levelPages(lines).map(({ angle, runs }) => ({
    angle,
    paragraphs: orderParagraphs(formParagraphs(formRows(runs))).flatMap(breakAtGaps),
  }));
}
