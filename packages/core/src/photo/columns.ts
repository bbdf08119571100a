import type { Point } from './geometry';
import { levelAt, type Run, type Word } from './runs';
import { leastBy, sum } from './statistics';

/** Distances are in line heights. */
const ALIGNED_WITHIN = 0.35;
const NARROW_GUTTER = 1.2;
const NEXT_ROW = { nearest: 0.5, furthest: 3 };

/** One row in four starts a word at any given place, so it takes many rows to cut through a run. */
const MIN_ROWS_TO_CUT = 6;
const MIN_NARROW_GAPS_TO_CUT = 2;
const MIN_RUNS_IN_COLUMN = 3;

/** What one row has at the left edge of a column. */
interface Mark extends Point {
  /** Null where the column has no print in this row. */
  word: Word | null;
  /** The run that ends just short of the edge, or that reads across it. */
  neighbour: Run | null;
  /** The edge passes through a space within a run. */
  cutsRun: boolean;
}

function markRow(row: Run[], x: number): Mark | 'crossed' | null {
  const run = leastBy(row, ({ left }) => -left);
  if (!run) return null;
  const y = levelAt(run, x);
  const slack = ALIGNED_WITHIN * run.height;
  const word = leastBy(run.words, (candidate) => Math.abs(candidate.x - x));
  const isAligned = word !== null && Math.abs(word.x - x) <= slack;

  if (isAligned && word === run.words[0]) {
    return {
      x: word.x,
      y,
      word,
      neighbour: row.find((other) => other !== run) ?? null,
      cutsRun: false,
    };
  }
  if (run.right <= x + slack) return { x, y, word: null, neighbour: run, cutsRun: false };
  return isAligned ? { x: (x + word.x) / 2, y, word, neighbour: run, cutsRun: true } : 'crossed';
}

function nextRow(runs: Run[], { x, y }: Point, height: number, direction: 1 | -1): Run[] {
  const rowsAway = (run: Run) => (direction * (levelAt(run, x) - y)) / height;
  const reached = runs
    .filter(
      (run) =>
        run.left <= x + ALIGNED_WITHIN * run.height && run.right >= x - NARROW_GUTTER * height,
    )
    .filter((run) => rowsAway(run) > NEXT_ROW.nearest && rowsAway(run) < NEXT_ROW.furthest);
  const nearest = Math.min(...reached.map(rowsAway));
  return reached.filter((run) => rowsAway(run) < nearest + NEXT_ROW.nearest);
}

/** Follows an edge up or down, row by row, until the print ends or a word crosses it. */
function followEdge(runs: Run[], start: Point, height: number, direction: 1 | -1) {
  const markAfter = (from: Point) => markRow(nextRow(runs, from, height, direction), from.x);
  const marks: Mark[] = [];
  let mark = markAfter(start);
  while (mark !== null && mark !== 'crossed') {
    marks.push(mark);
    mark = markAfter(mark);
  }
  const isCrossed = mark === 'crossed';
  // Before it was stopped, the edge may have strayed by chance into a wider paragraph.
  while (isCrossed && marks[marks.length - 1]?.cutsRun) marks.pop();
  return { marks, isCrossed };
}

/** The marks of the column edge that passes through `start`. None if there is no such edge. */
function edgeThrough(runs: Run[], start: Mark, height: number): Mark[] {
  const above = followEdge(runs, start, height, -1);
  const below = followEdge(runs, start, height, 1);
  const marks = [...above.marks, start, ...below.marks];
  const gaps = marks.filter(({ cutsRun }) => !cutsRun);

  if (marks.length >= MIN_ROWS_TO_CUT) {
    const narrowGaps = gaps.filter(({ neighbour }) => neighbour !== null);
    return narrowGaps.length >= MIN_NARROW_GAPS_TO_CUT ? marks : gaps;
  }
  // A short gap with whole lines above and below it is glare, or loose spacing in a paragraph.
  if (above.isCrossed && below.isCrossed) return [];
  return gaps.filter(({ word }) => word !== null).length >= MIN_RUNS_IN_COLUMN ? gaps : [];
}

function edgesBeside(run: Run, runs: Run[]): Mark[][] {
  const { left, right, height, words } = run;
  const seeds: Mark[] = [
    { x: left, y: levelAt(run, left), word: words[0] ?? null, neighbour: null, cutsRun: false },
    {
      x: right + ALIGNED_WITHIN * height,
      y: levelAt(run, right),
      word: null,
      neighbour: run,
      cutsRun: false,
    },
  ];
  return seeds.map((seed) => edgeThrough(runs, seed, height));
}

/** The words that stand at the left edge of a column. */
export function findColumnStarts(runs: Run[]): Set<Word> {
  const strength = (edge: Mark[]) => sum(edge.map(({ cutsRun }) => (cutsRun ? 1 : 2)));
  const edges = runs.flatMap((run) => edgesBeside(run, runs));
  edges.sort((first, second) => strength(second) - strength(first));

  // One gutter is found many times, a little to either side. The strongest finding holds.
  const gutters = new Map<Run, number[]>();
  const starts = new Set<Word>();
  for (const { x, word, neighbour, cutsRun } of edges.flat()) {
    const known = (neighbour && gutters.get(neighbour)) ?? [];
    const isKnown = known.some(
      (other) => Math.abs(other - x) < 2 * NARROW_GUTTER * (neighbour?.height ?? 0),
    );
    if (neighbour && !isKnown) gutters.set(neighbour, [...known, x]);
    if (word && !(cutsRun && isKnown)) starts.add(word);
  }
  return starts;
}

/** Recognisers read straight across a narrow gutter, such as the one at the side of a tin. */
export function splitAtColumns(run: Run, columnStarts: Set<Word>): Run[] {
  const cut = run.words.findIndex((word, index) => index > 0 && columnStarts.has(word));
  const word = run.words[cut];
  if (!word) return [run];
  return [
    { ...run, words: run.words.slice(0, cut), right: word.x - ALIGNED_WITHIN * run.height },
    ...splitAtColumns({ ...run, words: run.words.slice(cut), left: word.x }, columnStarts),
  ];
}
