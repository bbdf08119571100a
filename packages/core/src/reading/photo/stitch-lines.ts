import { distance } from 'fastest-levenshtein';
import { GAP_MARK, hasGap, LOSS_MARK, withoutMarks } from './gap-marks';
import { type Block, type Letters, lettersOf, longestBlock } from './letters';
import { sum } from './statistics';

interface Line extends Letters {
  text: string;
  /** The indices of its gaps and its ends, where a photo is at its worst. */
  flaws: number[];
}

/** One line of print, put together from two photos of it. */
export interface Stitch {
  text: string;
  sharedLetters: number;
  /** How many letters further along the line the second photo starts. */
  shift: number;
}

/** What one photo has between two letters that both photos show, or beyond the outermost. */
interface Stretch {
  text: string;
  letters: string;
  /** How far it is from the nearest flaw of its line. */
  clearance: number;
}

const ANCHOR_LETTERS = 7;
const BLOCK_LETTERS = 3;
const MAX_SLIPS_PER_LETTER = 0.15;
/** A letter cut by the edge of a photo is read as anything. */
const EDGE_SLIPS = 2;

/** A loss counts as a letter, so that no shared block runs across it. */
export function toLine(text: string): Line {
  const gaps = [...text.matchAll(GAP_MARK)].map(({ index }) => index);
  return { text, flaws: [0, text.length, ...gaps], ...lettersOf(text, LOSS_MARK) };
}

/** Pairs the letters of the longest block, and then of those on each side of it, as a diff does. */
function pairLetters(
  first: string,
  second: string,
  from = { first: 0, second: 0 },
): Omit<Block, 'length'>[] {
  const block = longestBlock(first, second);
  if (block.length < BLOCK_LETTERS) return [];
  const pairAt = (step: number) => ({
    first: from.first + block.first + step,
    second: from.second + block.second + step,
  });
  return [
    ...pairLetters(first.slice(0, block.first), second.slice(0, block.second), from),
    ...Array.from({ length: block.length }, (_, step) => pairAt(step)),
    ...pairLetters(
      first.slice(block.first + block.length),
      second.slice(block.second + block.length),
      pairAt(block.length),
    ),
  ];
}

function stretchOf(
  { text, letters, indices, flaws }: Line,
  after = -1,
  before = letters.length,
): Stretch {
  const [start, end] = [(indices[after] ?? -1) + 1, indices[before] ?? text.length];
  return {
    text: text.slice(start, end),
    letters: withoutMarks(letters.slice(after + 1, before)),
    clearance: Math.min(...flaws.map((flaw) => Math.abs(flaw - start))),
  };
}

/** Letters that only one photo has are no slips where the other has a gap, or has ended. */
function slipsIn([first, second]: [Stretch, Stretch], index: number, all: unknown[]): number {
  if (index > 0 && index < all.length - 1) {
    return hasGap(first.text + second.text) ? 0 : distance(first.letters, second.letters);
  }
  const shared = Math.min(first.letters.length, second.letters.length);
  const nearest = ({ letters }: Stretch) =>
    index === 0 ? letters.slice(letters.length - shared) : letters.slice(0, shared);
  return distance(nearest(first), nearest(second));
}

function betterOf([first, second]: [Stretch, Stretch]): string {
  const moreLetters = second.letters.length - first.letters.length;
  const moreLoss = Number(LOSS_MARK.test(second.text)) - Number(LOSS_MARK.test(first.text));
  const lead =
    (Math.abs(moreLetters) > EDGE_SLIPS ? moreLetters : 0) ||
    // Only letters mend a loss: the other photo may have the same one, unnoticed.
    (moreLoss && (moreLetters || moreLoss)) ||
    Number(hasGap(first.text)) - Number(hasGap(second.text)) ||
    // Recognisers drop letters, commas and brackets far more often than they invent them.
    withoutMarks(second.text).length - withoutMarks(first.text).length ||
    second.clearance - first.clearance;
  return lead > 0 ? second.text : first.text;
}

/** Null unless the two read alike wherever both show print. */
export function stitchLines(first: Line, second: Line): Stitch | null {
  const anchor = longestBlock(first.letters, second.letters);
  const needed = withoutMarks(first.letters) === withoutMarks(second.letters) ? 0 : ANCHOR_LETTERS;
  // A loss may cut a short line's only anchor in two.
  if (anchor.length * (LOSS_MARK.test(first.text + second.text) ? 2 : 1) < needed) return null;

  const pairs = pairLetters(first.letters, second.letters);
  if (pairs.length < needed) return null;
  const stretches = [...pairs, undefined].map((pair, index): [Stretch, Stretch] => [
    stretchOf(first, pairs[index - 1]?.first, pair?.first),
    stretchOf(second, pairs[index - 1]?.second, pair?.second),
  ]);
  const slips = sum(stretches.map(slipsIn));
  if (slips > EDGE_SLIPS + (pairs.length - ANCHOR_LETTERS) * MAX_SLIPS_PER_LETTER) return null;

  const sharedSigns = pairs.map((pair, index) => {
    const [ofFirst, ofSecond] = stretches[index] ?? [];
    const isSecondClearer = (ofSecond?.clearance ?? 0) > (ofFirst?.clearance ?? 0);
    const [{ text, indices }, letter] = isSecondClearer
      ? [second, pair.second]
      : [first, pair.first];
    return text.charAt(indices[letter] ?? 0);
  });
  return {
    text: stretches
      .map((stretch, index) => betterOf(stretch) + (sharedSigns[index] ?? ''))
      .join(''),
    sharedLetters: pairs.length - slips,
    shift: anchor.first - anchor.second,
  };
}
