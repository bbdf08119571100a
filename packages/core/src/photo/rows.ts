import { linkChains } from './chains';
import { findColumnStarts, splitAtColumns } from './columns';
import { drop, levelAt, overlap, type Run, textOf, type Word } from './runs';
import { leastBy, median } from './statistics';

/** Distances are in line heights. */
const SAME_ROW_WITHIN = 0.5;
const MAX_OVERLAP = 1.5;
const WORD_GAP = 1.5;
const NEIGHBOURS_WITHIN = 1.7;
const MAX_HEIGHT_RATIO = 1.8;

const UNIT_WORDS =
  /\b(?:min(?:imum)?|max(?:imum)?|not|less|more|than)\b|kcal|kj|[mkμµ]?g|ml|i\.?[ue]|ui|ppm/gi;

/** A cell such as "26.0 % min", which means nothing without the name to its left. */
function isFigure(run: Run): boolean {
  const text = textOf(run);
  return /[\dA-Za-z]/.test(text) && !/[A-Za-z]{2}/.test(text.replace(UNIT_WORDS, ''));
}

function neighboursOf(run: Run, runs: Run[]): Run[] {
  return runs.filter(
    (other) =>
      other !== run &&
      overlap(run, other) > 0 &&
      Math.abs(drop(run, other)) < NEIGHBOURS_WITHIN * run.height,
  );
}

/** How far the print falls between two places, going by the nearest run that spans most of them. */
function fallBetween(left: Run, right: Run, runs: Run[]): number {
  const gap = right.left - left.right;
  const spanned = (run: Run) => Math.min(run.right, right.left) - Math.max(run.left, left.right);
  const guides = runs.filter(
    (run) => spanned(run) > 0.7 * gap && run.right - run.left > 5 * run.height,
  );
  const guide = leastBy(guides, (run) => Math.abs(drop(left, run)));
  if (!guide || gap < left.height) return 0;
  return ((levelAt(guide, right.left) - levelAt(guide, left.right)) * gap) / spanned(guide);
}

function belongTogether(left: Run, right: Run, runs: Run[], columnStarts: Set<Word>): boolean {
  const neighbours = neighboursOf(right, runs);
  const startsColumn = right.words.some((word) => columnStarts.has(word));
  if (isFigure(right) && (!startsColumn || neighbours.length === 0 || neighbours.some(isFigure)))
    return true;
  if (startsColumn) return false;

  const [low, high] = [Math.min(left.height, right.height), Math.max(left.height, right.height)];
  if (high > MAX_HEIGHT_RATIO * low) return false;
  const isWithinParagraph = neighbours.some((other) => other !== left && overlap(other, left) > 0);
  return isWithinParagraph || -overlap(left, right) < WORD_GAP * high;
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
export function formRows(page: Run[]): Run[] {
  const columnStarts = findColumnStarts(page);
  const runs = page.flatMap((run) => splitAtColumns(run, columnStarts));

  const sideBySide = linkChains(runs, (left, right) => {
    const height = (left.height + right.height) / 2;
    const gap = right.left - left.right;
    if (right.left <= left.left || right.right <= left.right || gap < -MAX_OVERLAP * height)
      return null;
    if (Math.abs(drop(left, right)) > height + gap / 3) return null;
    const offset = Math.abs(drop(left, right) - fallBetween(left, right, runs));
    return offset < SAME_ROW_WITHIN * height ? gap + 4 * offset : null;
  });

  return sideBySide.flatMap(([first, ...rest]) => {
    let row: [Run, ...Run[]] = [first];
    const rows = [row];
    let previous = first;
    for (const run of rest) {
      if (belongTogether(previous, run, runs, columnStarts)) row.push(run);
      else rows.push((row = [run]));
      previous = run;
    }
    return rows.map(joinRuns);
  });
}
