import { hasGap } from './gap-marks';
import { leastBy } from './statistics';
import { type Stitch, stitchLines, toLine } from './stitch-lines';

/** Two lines that are one, with the best series of such pairs above them. */
interface Pairing extends Stitch {
  firstIndex: number;
  secondIndex: number;
  previous: Pairing | null;
  totalShared: number;
}

/** Fewer may be a phrase that two parts of a label both use, such as "Vitamin E Supplement". */
const MIN_SHARED_LETTERS = 20;

function bestOf(...pairings: (Pairing | null | undefined)[]): Pairing | null {
  return leastBy(pairings, (pairing) => -(pairing?.totalShared ?? -1)) ?? null;
}

/** Pairs lines in their order so that the most letters are shared, as a diff does. */
function bestPairing(first: string[], second: string[]): Pairing | null {
  let bestAbove: (Pairing | null)[] = [];
  const secondLines = second.map(toLine);
  first.map(toLine).forEach((firstLine, firstIndex) => {
    let best: Pairing | null = null;
    bestAbove = secondLines.map((secondLine, secondIndex) => {
      const stitch = stitchLines(firstLine, secondLine);
      const previous = bestAbove[secondIndex - 1] ?? null;
      const totalShared = (previous?.totalShared ?? 0) + (stitch?.sharedLetters ?? 0);
      const paired = stitch && { ...stitch, firstIndex, secondIndex, previous, totalShared };
      best = bestOf(paired, best, bestAbove[secondIndex]);
      return best;
    });
  });
  return bestAbove[second.length - 1] ?? null;
}

/** What is left of a row that the photo's edge ran through. */
function isScrap(line: string): boolean {
  return line.split(' ').every(hasGap);
}

/** Rows whose halves share too little to be stitched keep both halves, the left one first. */
function interleave(
  first: string[],
  second: string[],
  shift: number,
  alignedAt: 'top' | 'bottom',
): string[] {
  const rowCount = Math.max(first.length, second.length);
  const sides = shift < 0 ? [second, first] : [first, second];
  return Array.from({ length: rowCount }, (_, row) => {
    const halves = sides.flatMap(
      (lines) => lines[alignedAt === 'top' ? row : row - rowCount + lines.length] ?? [],
    );
    return halves.every(isScrap) ? halves : halves.filter((half) => !isScrap(half));
  }).flat();
}

function mergePair(first: string[], second: string[]): string[] | null {
  if (first.join('\n') === second.join('\n')) return first;
  const last = bestPairing(first, second);
  if (!last || last.totalShared < MIN_SHARED_LETTERS) return null;

  const merged = interleave(
    first.slice(last.firstIndex + 1),
    second.slice(last.secondIndex + 1),
    last.shift,
    'top',
  );
  for (let pairing: Pairing | null = last; pairing; pairing = pairing.previous) {
    const { firstIndex = -1, secondIndex = -1 } = pairing.previous ?? {};
    const firstAbove = first.slice(firstIndex + 1, pairing.firstIndex);
    const secondAbove = second.slice(secondIndex + 1, pairing.secondIndex);
    merged.unshift(...interleave(firstAbove, secondAbove, pairing.shift, 'bottom'), pairing.text);
  }
  return merged;
}

/** Adds a further photo's paragraphs, stitching each into those that show the same print. */
function mergeParagraphs(known: string[][], further: string[][]): string[][] {
  let merged = known;
  const unseen: string[][] = [];
  for (const paragraph of further) {
    let grown = paragraph;
    const absorbed = merged.filter((earlier) => {
      const joined = mergePair(earlier, grown);
      grown = joined ?? grown;
      return joined !== null;
    });
    if (absorbed.length === 0) unseen.push(paragraph);
    merged = merged
      .map((earlier) => (earlier === absorbed[0] ? grown : earlier))
      .filter((earlier) => earlier === grown || !absorbed.includes(earlier));
  }
  return [...merged, ...unseen];
}

function toParagraphs(text: string): string[][] {
  return text
    .split('\n\n')
    .filter((paragraph) => paragraph !== '')
    .map((paragraph) => paragraph.split('\n'));
}

/** Makes one text of several photos of a label, with print that they share only once. */
export function mergePhotoTexts(texts: string[]): string {
  return texts
    .map(toParagraphs)
    .reduce(mergeParagraphs, [])
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
