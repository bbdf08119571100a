import { distance } from 'fastest-levenshtein';
import { append, isKnownWord, lexicon } from './lexicon';
import { once } from './remember';

/** What OCR prints, and the letter that it takes for the same shape. */
const SAME_SHAPE: Record<string, string> = {
  rn: 'm',
  vv: 'w',
  ii: 'u',
  l: 'i',
  1: 'i',
  '|': 'i',
  '!': 'i',
  0: 'o',
  3: 'e',
  c: 'e',
  4: 'a',
  '@': 'a',
  5: 's',
  $: 's',
  6: 'b',
  8: 'b',
  9: 'g',
  q: 'g',
};
const CONFUSABLE = /rn|vv|ii|[l1|!03c4@5$689q]/g;

const LIGATURES = ['fi', 'fl'];

const SHORTEST_MISSPELT = 4;
const LONGEST_MISSPELT = 30;
const SHORTEST_WITH_TWO_SLIPS = 10;

export function shapeOf(word: string): string {
  return word.replace(CONFUSABLE, (letters) => SAME_SHAPE[letters] ?? letters);
}

const plainWords = once(() => [...lexicon().words.keys()].filter((word) => !/\d/.test(word)));

export const wordsByShape = once(() => {
  const index = new Map<string, string[]>();
  for (const word of plainWords()) append(index, shapeOf(word), word);
  return index;
});

/** Text copied from a PDF loses its "fi" and "fl", and OCR one of a pair: "whitesh", "carot". */
function withLostLetters(word: string): string[] {
  const spellings = [...word].flatMap((letter, at) =>
    [...LIGATURES, ...(word.length > SHORTEST_MISSPELT ? [letter] : [])].map(
      (lost) => word.slice(0, at) + lost + word.slice(at),
    ),
  );
  return [...new Set(spellings)].filter(isKnownWord);
}

/** Known words that a machine can't tell from this one: "salrnon" and "sa1mon" look like "salmon". */
export function lookAlikesOf(word: string): string[] {
  const letterCount = word.replace(/\d/g, '').length;
  if (word.length < 3 || word.length > LONGEST_MISSPELT || letterCount * 2 < word.length) return [];
  const isTelling = (known: string) =>
    known.length > 3 || letterCount < word.length || known.replace('i', 'l') === word;
  const sameShape = wordsByShape().get(shapeOf(word))?.filter(isTelling);
  const fewestSlips = Math.min(...(sameShape ?? []).map((known) => countSlips(word, known)));
  return (
    sameShape?.filter((known) => countSlips(word, known) === fewestSlips) ??
    (word.length >= SHORTEST_MISSPELT ? withLostLetters(word) : [])
  );
}

/** A bit for each letter that a word holds. One slip changes two bits at most. */
function letterBits(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at += 1) bits |= 1 << (word.charCodeAt(at) % 32);
  return bits;
}

function hasAtMostBits(bits: number, most: number): boolean {
  let left = bits;
  for (let cleared = 0; cleared < most; cleared += 1) left &= left - 1;
  return left === 0;
}

// One slip leaves the first or the last letter standing, so few words need comparing.
const wordsByEnds = once(() => {
  const index = new Map<string, { known: string; bits: number }[]>();
  for (const known of plainWords()) {
    const entry = { known, bits: letterBits(known) };
    append(index, `${known[0]}${known.length}`, entry);
    append(index, `${known.length}${known.at(-1)}`, entry);
  }
  return index;
});

function hasSwappedLetters(word: string, known: string): boolean {
  let at = 0;
  while (at < word.length && word[at] === known[at]) at += 1;
  return known === `${word.slice(0, at)}${word[at + 1]}${word[at]}${word.slice(at + 2)}`;
}

/** Counts a wrong, lost or extra letter as one slip, and so too a swap of neighbours. */
export function countSlips(word: string, known: string): number {
  const edits = distance(word, known);
  return edits === 2 && hasSwappedLetters(word, known) ? 1 : edits;
}

function keysNear(word: string, slips: number): string[] {
  const lengths = Array.from({ length: 2 * slips + 1 }, (_, index) => word.length - slips + index);
  return lengths.flatMap((length) => [`${word[0]}${length}`, `${length}${word.at(-1)}`]);
}

function wordsWithin(slips: number, word: string): string[] {
  const ownBits = letterBits(word);
  const near = new Set<string>();
  for (const key of keysNear(word, slips)) {
    for (const { known, bits } of wordsByEnds().get(key) ?? []) {
      if (hasAtMostBits(bits ^ ownBits, 2 * slips) && countSlips(word, known) <= slips)
        near.add(known);
    }
  }
  return [...near];
}

/** The known words that are the fewest slips away: one, or two in a long word. */
export function nearestWords(word: string): string[] {
  if (word.length < SHORTEST_MISSPELT || word.length > LONGEST_MISSPELT) return [];
  const nearest = wordsWithin(1, word);
  return nearest.length > 0 || word.length < SHORTEST_WITH_TWO_SLIPS
    ? nearest
    : wordsWithin(2, word);
}
