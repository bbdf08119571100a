import { splitCompound, type Piece } from './compounds';
import { isKnownWord, sensesOf, type Sense } from './lexicon';
import { remember } from './remember';
import { nearestWords, shapeOf, wordsOfShape } from './slips';

/** One word of the vocabulary, or a stretch of letters that is none. */
export interface Reading {
  word: string;
  senses: Sense[];
  /** `unsure` when the letters could as well be something else: "beel" is beef or beet. */
  match: 'exact' | 'repaired' | 'unsure' | 'unknown';
}

/** Shorter words turn up inside unrelated ones by chance. */
const SHORTEST_BESIDE_UNKNOWN = 5;
const SHORTEST_OPENING = 4;
const LONGEST_MISSPELT = 30;

function exact(word: string): Reading {
  return { word, senses: sensesOf(word), match: 'exact' };
}

function unknown(word: string): Reading {
  return { word, senses: [], match: 'unknown' };
}

export function termsOf({ senses }: Pick<Reading, 'senses'>): string[] {
  return [...new Set(senses.flatMap(({ term }) => term ?? []))];
}

export function namesTerm(reading: Reading | undefined): boolean {
  return reading?.senses.some(({ term }) => term !== undefined) ?? false;
}

/** A guess never denies a food: "beef tree" must not become "beef free". */
function repairedAs(candidates: string[]): Reading | null {
  const [word] = candidates;
  if (word === undefined) return null;
  const senses = candidates
    .flatMap(sensesOf)
    .map((sense) =>
      sense.role && sense.role !== 'hydrolysed' ? { language: sense.language } : sense,
    );
  const meanings = new Set(candidates.map((candidate) => termsOf(exact(candidate)).join()));
  return { word, senses, match: meanings.size === 1 ? 'repaired' : 'unsure' };
}

function byShape(word: string): Reading | null {
  const letterCount = word.replace(/\d/g, '').length;
  if (word.length < 3 || letterCount * 2 < word.length) return null;
  const isTelling = (known: string) => known.length > 3 || letterCount < word.length;
  return repairedAs(wordsOfShape(shapeOf(word)).filter(isTelling));
}

function bySpelling(word: string): Reading | null {
  return word.length > LONGEST_MISSPELT ? null : repairedAs(nearestWords(word));
}

function wholly(pieces: Piece[], match: Reading['match']): Reading[] | null {
  const words = pieces.flatMap(({ word }) => word ?? []);
  return words.length === pieces.length ? words.map((word) => ({ ...exact(word), match })) : null;
}

function byShapeOfParts(word: string): Reading[] | null {
  const wordOf = (shape: string) => (shape.length > 3 ? (wordsOfShape(shape)[0] ?? null) : null);
  return wholly(splitCompound(shapeOf(word), wordOf), 'repaired');
}

/** Keeps what can be trusted of a word that is only partly known, such as "Hühnerklein". */
function partly(word: string, pieces: Piece[]): Reading[] {
  const readings = pieces.map(({ letters, word: known }) => {
    if (known !== null) return exact(known);
    return (
      (letters.length >= SHORTEST_BESIDE_UNKNOWN ? bySpelling(letters) : null) ?? unknown(letters)
    );
  });
  const trusted = readings.map((reading, index): Reading => {
    const touchesUnknown = [index - 1, index + 1].some((at) => readings[at]?.match === 'unknown');
    if (!touchesUnknown || reading.word.length >= SHORTEST_BESIDE_UNKNOWN) return reading;
    const opensWord = index === 0 && reading.word.length >= SHORTEST_OPENING;
    return opensWord ? { ...reading, match: 'unsure' } : unknown(reading.word);
  });
  return trusted.every(({ match }) => match === 'unknown') ? [unknown(word)] : trusted;
}

function readLetters(word: string): Reading[] {
  const pieces = splitCompound(word, (letters) => (isKnownWord(letters) ? letters : null));
  const compound = wholly(pieces, 'exact');
  const couldBeChance = pieces.every(({ letters }) => letters.length <= SHORTEST_OPENING);
  if (compound && !couldBeChance) return compound;

  const misspelt = bySpelling(word);
  if (compound && misspelt && namesTerm(misspelt))
    return [...compound, { ...misspelt, match: 'unsure' }];
  if (compound) return compound;
  return misspelt ? [misspelt] : (byShapeOfParts(word) ?? partly(word, pieces));
}

/** Reads one folded word as itself, as a slip of a known word, or as a compound of several. */
export const readWord = remember((word): Reading[] => {
  if (isKnownWord(word)) return [exact(word)];
  const lookAlike = byShape(word);
  if (lookAlike) return [lookAlike];

  // An amount often sticks to its word: "4chicken", "nettle80".
  const letters = /[a-z](?:.*[a-z])?/.exec(word)?.[0] ?? '';
  if (letters.length < 3) return [unknown(word)];
  return letters === word ? readLetters(word) : readWord(letters);
});
