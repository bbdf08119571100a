import { distance } from 'fastest-levenshtein';
import { append, lexicon } from './lexicon';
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

const SHORTEST_MISSPELT = 4;
const SHORTEST_WITH_TWO_SLIPS = 9;

export function shapeOf(word: string): string {
  return word.replace(CONFUSABLE, (letters) => SAME_SHAPE[letters] ?? letters);
}

const wordsByShape = once(() => {
  const index = new Map<string, string[]>();
  for (const word of lexicon().words.keys())
    if (!/\d/.test(word)) append(index, shapeOf(word), word);
  return index;
});

/** Known words that OCR can't tell from this shape: "salrnon" and "sa1mon" look like "salmon". */
export function wordsOfShape(shape: string): string[] {
  return wordsByShape().get(shape) ?? [];
}

// One slip leaves the first or the last letter standing, so few words need comparing.
const wordsByEnds = once(() => {
  const index = new Map<string, string[]>();
  for (const word of lexicon().words.keys()) {
    if (/\d/.test(word)) continue;
    append(index, `${word[0]}${word.length}`, word);
    append(index, `${word.length}${word.at(-1)}`, word);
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

function candidatesFor(word: string, slips: number): string[] {
  const index = wordsByEnds();
  // Almost any short word is one letter from some other, so its start and length must hold.
  if (word.length === SHORTEST_MISSPELT) return index.get(`${word[0]}${word.length}`) ?? [];

  const candidates: string[] = [];
  for (let length = word.length - slips; length <= word.length + slips; length += 1) {
    candidates.push(...(index.get(`${word[0]}${length}`) ?? []));
    candidates.push(...(index.get(`${length}${word.at(-1)}`) ?? []));
  }
  return candidates;
}

export function allowedSlips(word: string): number {
  return word.length >= SHORTEST_WITH_TWO_SLIPS ? 2 : 1;
}

/** The known words that are the fewest slips away. */
export function nearestWords(word: string): string[] {
  if (word.length < SHORTEST_MISSPELT) return [];
  const allowed = allowedSlips(word);
  const near = candidatesFor(word, allowed).filter((known) => countSlips(word, known) <= allowed);
  const nearest = near.filter((known) => countSlips(word, known) === 1);
  return [...new Set(nearest.length > 0 ? nearest : near)];
}
