import { linkChains } from './chains';
import { findColumnStarts, splitAtColumns } from './columns';
import type { Point } from './geometry';
import { drop, levelAt, overlap, type Run, textOf, type Word } from './runs';
import { leastBy, median, sum } from './statistics';

/** Distances are in line heights. */
const SAME_ROW_WITHIN = 0.4;
const MAX_OVERLAP = 1.5;
const WORD_GAP = 1.5;
const NEXT_ROW_WITHIN = 1.7;
const NEXT_FIGURE_WITHIN = 3;
const GUIDE_WITHIN = 5;
const GLARE_ROWS = 8;
const EVEN_WITHIN = 0.2;

const MAX_WORDS_IN_NAME = 5;
const MAX_SLOPE = 0.2;
const MAX_HEIGHT_RATIO = 1.8;

const UNIT_WORDS =
  /\b(?:min(?:imum)?|max(?:imum)?|not|less|more|than)\b|kcal|kj|[mkμµ]?g|ml|i\.?[ue]|ui|ppm/gi;

/** A cell such as "26.0 % min", which means nothing without the name to its left. */
function isFigure(run: Run): boolean {
  const text = textOf(run);
  return /[\dA-Za-z]/.test(text) && !/[A-Za-z]{2}/.test(text.replace(UNIT_WORDS, ''));
}

function neighboursOf(run: Run, runs: Run[], withinRows: number): Run[] {
  return runs.filter(
    (other) =>
      other !== run &&
      overlap(run, other) > 0 &&
      Math.abs(drop(run, other)) < withinRows * run.height,
  );
}

/** Seen at an angle, a pack's rows fan out, so only the print round a place tells its slope. */
function slopeAround({ x, y }: Point, runs: Run[]): number {
  const pulls = runs.map((run) => {
    const length = run.right - run.left;
    const aside = Math.max(0, run.left - x, x - run.right) * MAX_SLOPE;
    const weight = length / (run.height ** 2 + aside ** 2 + (levelAt(run, x) - y) ** 2);
    return {
      along: weight * length,
      down: weight * (levelAt(run, run.right) - levelAt(run, run.left)),
    };
  });
  return sum(pulls.map(({ down }) => down)) / sum(pulls.map(({ along }) => along));
}

/** How far the print falls between two places, going by the nearest run that spans most of them. */
function fallBetween(left: Run, right: Run, runs: Run[]): number {
  const gap = right.left - left.right;
  const spanned = (run: Run) => Math.min(run.right, right.left) - Math.max(run.left, left.right);
  const guides = runs.filter(
    (run) => spanned(run) > 0.7 * gap && run.right - run.left > 5 * run.height,
  );
  const guide = leastBy(guides, (run) => Math.abs(drop(left, run)));
  if (gap < left.height) return 0;
  if (!guide || Math.abs(drop(left, guide)) > GUIDE_WITHIN * left.height) {
    return gap * slopeAround({ x: left.right + gap / 2, y: levelAt(left, left.right) }, runs);
  }
  return ((levelAt(guide, right.left) - levelAt(guide, left.right)) * gap) / spanned(guide);
}

function liesBetween(run: Run, left: Run, right: Run): boolean {
  const middle = (run.left + run.right) / 2;
  if (middle <= left.right || middle >= right.left) return false;
  const share = (middle - left.right) / (right.left - left.right);
  const level = levelAt(left, middle) + share * drop(left, right);
  return Math.abs(levelAt(run, middle) - level) < SAME_ROW_WITHIN * run.height;
}

/** Null unless `right` could be the next run in the row of `left`. */
function misalignment(left: Run, right: Run, runs: Run[]): number | null {
  const height = (left.height + right.height) / 2;
  const gap = right.left - left.right;
  const goesOn = right.left > left.left && right.right > left.right;
  if (!goesOn || gap < -MAX_OVERLAP * height) return null;
  if (Math.abs(drop(left, right)) > height + gap * MAX_SLOPE) return null;
  if (runs.some((run) => liesBetween(run, left, right))) return null;
  const offset = Math.abs(drop(left, right) - fallBetween(left, right, runs));
  return offset < SAME_ROW_WITHIN * Math.min(left.height, right.height) ? offset : null;
}

/** A figure goes with the run to its left if it is one of a column of them, or that run is a name. */
function isTableRow(left: Run, right: Run, runs: Run[]): boolean {
  if (!isFigure(right)) return false;
  const neighbours = neighboursOf(right, runs, NEXT_ROW_WITHIN);
  if (neighbours.some(isFigure)) return true;
  if (isFigure(left)) return neighbours.length === 0;
  if (textOf(left).includes(', ')) return false;
  return (
    left.words.length <= MAX_WORDS_IN_NAME ||
    neighboursOf(right, runs, NEXT_FIGURE_WITHIN).some(isFigure)
  );
}

/** Whether whole lines pass over the gap between two runs, as in a paragraph that glare crosses. */
function isWithinParagraph(left: Run, right: Run, runs: Run[]): boolean {
  const rowsAway = neighboursOf(right, runs, GLARE_ROWS)
    .filter((other) => other !== left && overlap(other, left) > 0)
    .map((other) => drop(right, other) / right.height);
  const isEnclosed = rowsAway.some((rows) => rows < 0) && rowsAway.some((rows) => rows > 0);
  return isEnclosed || rowsAway.some((rows) => Math.abs(rows) < NEXT_ROW_WITHIN);
}

function belongTogether(
  row: [Run, ...Run[]],
  right: Run,
  runs: Run[],
  columnStarts: Set<Word>,
): boolean {
  const left = joinRuns(row);
  if (isTableRow(left, right, runs)) return true;
  const isBullet = !/\w/.test(textOf(left));
  if (!isBullet && right.words.some((word) => columnStarts.has(word))) return false;

  const [low, high] = [Math.min(left.height, right.height), Math.max(left.height, right.height)];
  if (high > MAX_HEIGHT_RATIO * low) return false;
  return (
    -overlap(left, right) < WORD_GAP * high ||
    isEvenlySpaced(row, right) ||
    isWithinParagraph(left, right, runs)
  );
}

/** A justified row of long words has spaces as wide as gutters, but all alike. */
function isEvenlySpaced(row: Run[], next: Run): boolean {
  const [before, last] = row.slice(-2);
  if (!before || !last) return false;
  return Math.abs(overlap(before, last) - overlap(last, next)) < EVEN_WITHIN * next.height;
}

/** Where two runs of a row overlap, both have read the word in between. */
function withoutRepeatedWord(run: Run, runs: Run[]): Run {
  const [first, second] = run.words;
  if (!first || !second) return run;
  const endsWithIt = (other: Run) =>
    other.words.at(-1)?.text === first.text &&
    other.left < run.left &&
    Math.abs(other.right - first.right) < run.height &&
    Math.abs(drop(other, run)) < SAME_ROW_WITHIN * run.height;
  return runs.some(endsWithIt) ? { ...run, words: run.words.slice(1), left: second.left } : run;
}

function joinRuns(parts: [Run, ...Run[]]): Run {
  return {
    words: parts.flatMap(({ words }) => words),
    left: parts[0].left,
    right: Math.max(...parts.map(({ right }) => right)),
    height: median(parts.flatMap(({ words, height }) => words.map(() => height))),
    spine: parts
      .flatMap((part) => [
        { x: part.left, y: levelAt(part, part.left) },
        ...part.spine.filter(({ x }) => x > part.left && x < part.right),
        { x: part.right, y: levelAt(part, part.right) },
      ])
      .sort((first, second) => first.x - second.x),
  };
}

/** Makes each run one whole line of one column, or one whole row of a table. */
export function formRows(asRead: Run[]): Run[] {
  const page = asRead.map((run) => withoutRepeatedWord(run, asRead));
  const columnStarts = findColumnStarts(page);
  const runs = page.flatMap((run) => splitAtColumns(run, columnStarts));

  const sideBySide = linkChains(runs, (left, right) => misalignment(left, right, runs));

  return sideBySide.flatMap(([first, ...rest]) => {
    let row: [Run, ...Run[]] = [first];
    const rows = [row];
    for (const run of rest) {
      if (belongTogether(row, run, runs, columnStarts)) row.push(run);
      else rows.push((row = [run]));
    }
    return rows.map(joinRuns);
  });
}
