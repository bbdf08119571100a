import { levelAt, type Run, type Word } from './runs';
import { leastBy } from './statistics';

/** Distances are in line heights. */
const ALIGNED_WITHIN = 0.35;
const GUTTER_WIDTH = 1;
const NEXT_ROW = { nearest: 0.5, furthest: 3 };
/** About one row in four starts a word at any given place, so a short alignment may be chance. */
const MIN_ROWS = { allApart: 3, unbounded: 6, anywhere: 8 };
const MIN_ROWS_APART = 2;

/** What one row has at a column's left edge: the start of a word, or only the end of a run. */
interface Mark {
  x: number;
  y: number;
  word: Word | null;
  /** The recogniser itself broke the line here. */
  isApart: boolean;
}

function markAt(run: Run, x: number): Mark | 'crossed' {
  const y = levelAt(run, x);
  const word = leastBy(run.words, (candidate) => Math.abs(candidate.x - x));
  if (word && Math.abs(word.x - x) <= ALIGNED_WITHIN * run.height) {
    return { x: (x + word.x) / 2, y, word, isApart: word === run.words[0] };
  }
  return run.right <= x + ALIGNED_WITHIN * run.height
    ? { x, y, word: null, isApart: true }
    : 'crossed';
}

function nextMark(
  runs: Run[],
  from: Mark,
  height: number,
  direction: 1 | -1,
): Mark | 'crossed' | null {
  const rowsAway = (run: Run) => (direction * (levelAt(run, from.x) - from.y)) / height;
  const reached = runs.filter(
    (run) =>
      run.left <= from.x + ALIGNED_WITHIN * run.height &&
      run.right >= from.x - GUTTER_WIDTH * height &&
      rowsAway(run) > NEXT_ROW.nearest &&
      rowsAway(run) < NEXT_ROW.furthest,
  );
  const nearest = Math.min(...reached.map(rowsAway));
  const row = reached.filter((run) => rowsAway(run) < nearest + NEXT_ROW.nearest);
  const rightmost = leastBy(row, ({ left }) => -left);
  return rightmost && markAt(rightmost, from.x);
}

/** Follows an edge up or down, row by row, until the print ends or a word crosses it. */
function followEdge(runs: Run[], start: Mark, height: number, direction: 1 | -1) {
  const marks: Mark[] = [];
  let mark = nextMark(runs, start, height, direction);
  while (mark !== null && mark !== 'crossed') {
    marks.push(mark);
    mark = nextMark(runs, mark, height, direction);
  }
  return { marks, isCrossed: mark === 'crossed' };
}

function edgeThrough(runs: Run[], start: Mark, height: number): Word[] {
  const above = followEdge(runs, start, height, -1);
  const below = followEdge(runs, start, height, 1);
  const marks = [...above.marks, start, ...below.marks];
  const apart = marks.filter(({ isApart }) => isApart);
  const wordsOf = (some: Mark[]) => some.flatMap(({ word }) => word ?? []);

  const isUnbounded = !above.isCrossed && !below.isCrossed;
  const enoughRows = isUnbounded ? MIN_ROWS.unbounded : MIN_ROWS.anywhere;
  if (marks.length >= enoughRows && apart.length >= MIN_ROWS_APART) return wordsOf(marks);

  // A gap with whole lines above and below it is glare or loose spacing within one paragraph.
  const isEnclosed = above.isCrossed && below.isCrossed;
  return !isEnclosed && wordsOf(apart).length >= MIN_ROWS.allApart ? wordsOf(apart) : [];
}

/** The words that stand at the left edge of a column. */
export function findColumnStarts(runs: Run[]): Set<Word> {
  const starts = new Set<Word>();
  for (const run of runs) {
    const [word] = run.words;
    const seeds: Mark[] = [
      {
        x: run.right + ALIGNED_WITHIN * run.height,
        y: levelAt(run, run.right),
        word: null,
        isApart: true,
      },
    ];
    if (word && !starts.has(word)) seeds.push({ x: word.x, y: word.y, word, isApart: true });
    for (const start of seeds.flatMap((seed) => edgeThrough(runs, seed, run.height)))
      starts.add(start);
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
