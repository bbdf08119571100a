import type { Point } from './geometry';
import { levelAt, type Run, type Word } from './runs';
import { leastBy, median, sum } from './statistics';

/** Distances are in line heights. */
const ALIGNED_WITHIN = 0.5;
const STRAIGHT_WITHIN = 0.25;
const NARROW_GUTTER = 1.2;
const NEXT_ROW = { nearest: 0.5, adjacent: 1.7, furthest: 3 };

/**
 * How strongly the space before a word speaks for a gutter. A wrong cut takes words out of their
 * list, so it needs four plain gaps in line, or as many as sixteen ordinary spaces.
 */
const EVIDENCE = { ordinarySpace: 0.5, wideSpace: 1, plainGap: 2, toCut: 8 };
const MIN_RUNS_IN_COLUMN = 3;
const MIN_RULED_ROWS = 7;
/** A row's first words line up by chance, since they start from the same margin. */
const WORDS_NEAR_MARGIN = 4;

interface Page {
  runs: Run[];
  evidenceOf: (word: Word) => number;
}

/** What one row has at the left edge of a column. `word` is null where the column is empty. */
interface Mark extends Point {
  word: Word | null;
}

/** Measured in the letters before them, which shrink with them round a tin. */
function spacesIn({ words }: Run): number[] {
  return words.flatMap((word, index) => {
    const before = words.slice(Math.max(0, index - 2), index);
    const [first, last] = [before[0], before[before.length - 1]];
    if (!first || !last) return [];
    const letterCount = before.map(({ text }) => text).join(' ').length;
    return ((word.left - last.right) * letterCount) / Math.max(1, last.right - first.left);
  });
}

function weighSpaces(runs: Run[]): Page['evidenceOf'] {
  const usualOnPage = Math.max(0.5, median(runs.flatMap(spacesIn)));
  const evidence = new Map<Word | undefined, number>();
  for (const run of runs) {
    const spaces = spacesIn(run);
    // In a justified line every space may be wide.
    const usual = Math.max(usualOnPage, spaces.length > 2 ? median(spaces) : 0);
    spaces.forEach((space, index) => {
      const weight = EVIDENCE.ordinarySpace + space / usual - 1;
      evidence.set(run.words[index + 1], Math.min(EVIDENCE.plainGap, weight));
    });
  }
  return (word) => evidence.get(word) ?? EVIDENCE.plainGap;
}

function markRow(
  row: Run[],
  x: number,
  height: number,
  { evidenceOf }: Page,
): Mark | 'crossed' | null {
  const run = leastBy(row, ({ left }) => -left);
  if (!run) return null;
  const y = levelAt(run, x);
  const slack = ALIGNED_WITHIN * height;
  const aligned = run.words.filter(({ left }) => Math.abs(left - x) <= slack);
  const word = leastBy(aligned, (other) => Math.abs(other.left - x) / slack - evidenceOf(other));

  const isSure = word !== null && evidenceOf(word) >= EVIDENCE.wideSpace;
  if (!isSure && run.right <= x + slack) return { x, y, word: null };
  // The edge is followed as it leans.
  return word ? { x: (x + word.left) / 2, y, word } : 'crossed';
}

function nextRow(runs: Run[], { x, y }: Point, height: number, direction: 1 | -1): Run[] {
  const rowsAway = (run: Run) => (direction * (levelAt(run, x) - y)) / height;
  const reached = runs
    .filter(
      (run) => run.left <= x + ALIGNED_WITHIN * height && run.right >= x - NARROW_GUTTER * height,
    )
    .filter((run) => rowsAway(run) > NEXT_ROW.nearest && rowsAway(run) < NEXT_ROW.furthest);
  const nearest = Math.min(...reached.map(rowsAway));
  return reached.filter((run) => rowsAway(run) < nearest + NEXT_ROW.nearest);
}

/** Past two rows with nothing at the edge, words in line with it are another paragraph's. */
function upToABreak(marked: Mark['word'][]): Mark['word'][] {
  const end = marked.findIndex((word, index) => word === null && marked[index + 1] === null);
  return end === -1 ? marked : marked.slice(0, end);
}

/** Follows an edge up or down, row by row, until the print ends or a word crosses it. */
function followEdge(page: Page, start: Point, height: number, direction: 1 | -1) {
  const markAfter = (from: Point) =>
    markRow(nextRow(page.runs, from, height, direction), from.x, height, page);
  const marked: (Word | null)[] = [];
  let sureCount = 0;
  let from = start;
  let mark = markAfter(from);
  while (mark !== null && mark !== 'crossed') {
    if (Math.abs(mark.y - from.y) > NEXT_ROW.adjacent * height) marked.push(null);
    marked.push(mark.word);
    if (mark.word && page.evidenceOf(mark.word) >= EVIDENCE.wideSpace) sureCount = marked.length;
    from = mark;
    mark = markAfter(from);
  }
  // Past its last sure word, the edge may have strayed by chance into a wider or a ragged paragraph.
  const unsure = marked.slice(sureCount);
  const hasStrayed =
    mark === 'crossed' || (!unsure[0] && unsure.filter(Boolean).length < MIN_RUNS_IN_COLUMN);
  return {
    words: [...marked.slice(0, sureCount), ...(hasStrayed ? [] : upToABreak(unsure))].filter(
      (word) => word !== null,
    ),
    reached: marked.filter((word) => word !== null),
    endsAtWholeLine: mark === 'crossed' || unsure.some(Boolean),
  };
}

function inLine(words: Word[], height: number): Word[] {
  return words.filter(
    ({ left }, index) =>
      Math.abs(left - (words[index - 1]?.left ?? left)) <= STRAIGHT_WITHIN * height,
  );
}

/** A column's edge is straight, where a streak of glare wanders from word to word. */
function evidenceInLine(words: Word[], height: number, { evidenceOf }: Page): number {
  return sum(inLine(words, height).map(evidenceOf));
}

/** A gutter no wider than a space shows only in how exactly its edge runs on from a paragraph's top or bottom. */
function isRuled(words: Word[], height: number, { evidenceOf }: Page): boolean {
  const afterSpaces = inLine(words, height).filter((word) => evidenceOf(word) < EVIDENCE.plainGap);
  return afterSpaces.length >= MIN_RULED_ROWS;
}

function columnThrough(page: Page, run: Run, word: Word): Word[] {
  const start = { x: word.left, y: levelAt(run, word.left) };
  const above = followEdge(page, start, run.height, -1);
  const below = followEdge(page, start, run.height, 1);
  const words = [...above.words.reverse(), word, ...below.words];
  const afterGaps = words.filter((other) => page.evidenceOf(other) === EVIDENCE.plainGap);

  // With whole lines above and below it, a short gap is glare or loose spacing in one paragraph.
  const isEnclosed = above.endsAtWholeLine && below.endsAtWholeLine;
  if (page.evidenceOf(word) < EVIDENCE.wideSpace) {
    const edge = [...above.reached.reverse(), word, ...below.reached];
    return !isEnclosed && isRuled(edge, run.height, page) ? edge : [];
  }
  const needed = EVIDENCE.toCut + (isEnclosed ? EVIDENCE.plainGap : 0);
  if (evidenceInLine(words, run.height, page) < needed) {
    return !isEnclosed && afterGaps.length >= MIN_RUNS_IN_COLUMN ? afterGaps : [];
  }
  // Where every inner row has a plain gap, an outer one without it runs across both columns.
  return words.slice(1, -1).every((inner) => afterGaps.includes(inner)) ? afterGaps : words;
}

/** The words that stand at the left edge of a column. */
export function findColumnStarts(runs: Run[]): Set<Word> {
  const page = { runs, evidenceOf: weighSpaces(runs) };
  const starts = new Set<Word>();
  for (const run of runs) {
    for (const [index, word] of run.words.entries()) {
      const mayStart = index >= WORDS_NEAR_MARGIN || page.evidenceOf(word) >= EVIDENCE.wideSpace;
      if (starts.has(word) || !mayStart) continue;
      for (const start of columnThrough(page, run, word)) starts.add(start);
    }
  }
  return starts;
}

/** Recognisers read straight across a narrow gutter, such as the one at the side of a tin. */
export function splitAtColumns(run: Run, columnStarts: Set<Word>): Run[] {
  const cut = run.words.findIndex((word, index) => index > 0 && columnStarts.has(word));
  const [before, after] = [run.words[cut - 1], run.words[cut]];
  if (!before || !after) return [run];
  return [
    { ...run, words: run.words.slice(0, cut), right: before.right },
    ...splitAtColumns({ ...run, words: run.words.slice(cut), left: after.left }, columnStarts),
  ];
}
