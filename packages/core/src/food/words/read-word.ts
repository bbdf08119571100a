import { COMPOUNDING_LANGUAGES, TELLING_AT } from '../vocabulary/endings';
import { createSplitter, type Piece } from './compounds';
import { isKnownWord, lexicon, sensesOf, type Sense } from './lexicon';
import { once, remember } from './remember';
import { lookAlikesOf, nearestWords, shapeOf, wordsByShape } from './slips';

/** One word of the vocabulary, or a stretch of letters that is none. */
export interface Reading {
  word: string;
  senses: Sense[];
  /** `unsure` when the letters could as well be something else: "beel" is beef or beet. */
  match: 'exact' | 'repaired' | 'unsure' | 'unknown';
}

/** Words up to this length turn up inside unrelated ones by chance. */
const LONGEST_BY_CHANCE = 4;
const SHORTEST_TRUSTED_ANYWHERE = 6;

const spellingSplitter = once(() =>
  createSplitter(lexicon().words.keys(), (letters) => (isKnownWord(letters) ? letters : null)),
);
const shapeSplitter = once(() =>
  createSplitter(wordsByShape().keys(), (shape) =>
    shape.length > 3 ? (wordsByShape().get(shape)?.[0] ?? null) : null,
  ),
);
const piecesOf = remember((word) => spellingSplitter()(word));

function exact(word: string): Reading {
  return { word, senses: sensesOf(word), match: 'exact' };
}

function unknown(word: string): Reading {
  return { word, senses: [], match: 'unknown' };
}

function isShort({ word }: Reading): boolean {
  return word.length <= LONGEST_BY_CHANCE;
}

export function termsOf({ senses }: Pick<Reading, 'senses'>): string[] {
  const ids: string[] = [];
  for (const { term } of senses) if (term !== undefined && !ids.includes(term)) ids.push(term);
  return ids;
}

export function namesTerm(reading: Reading | undefined): boolean {
  return reading?.senses.some(({ term }) => term !== undefined) ?? false;
}

/** A guess never denies a food: "beef tree" must not become "beef free". */
function withoutDenial(sense: Sense): Sense {
  return sense.role === 'free' || sense.role === 'without' ? { language: sense.language } : sense;
}

function belongsInAList(word: string): boolean {
  return sensesOf(word).some(({ role }) => role !== 'prose' && role !== 'foreign');
}

function repairedAs(nearWords: string[]): Reading | null {
  const candidates = nearWords.some(belongsInAList) ? nearWords.filter(belongsInAList) : nearWords;
  const [word] = candidates;
  if (word === undefined) return null;
  const meanings = new Set(candidates.map((candidate) => termsOf(exact(candidate)).join()));
  const senses = candidates.flatMap(sensesOf).map(withoutDenial);
  return { word, senses, match: meanings.size === 1 ? 'repaired' : 'unsure' };
}

function shareLanguage([first, ...others]: Reading[]): boolean {
  return (first?.senses ?? []).some(({ language }) =>
    others.every(({ senses }) =>
      senses.some(
        (sense) => [sense.language, language].includes('any') || sense.language === language,
      ),
    ),
  );
}

/** Short words of different languages spell a longer one only by chance. */
function asCompound(pieces: Piece[]): Reading[] | null {
  const readings = pieces.flatMap(({ word }) => (word === null ? [] : [exact(word)]));
  if (readings.length < pieces.length) return null;
  return readings.every(isShort) && !shareLanguage(readings) ? null : readings;
}

/** A word, or a compound of words, that needs no repair. */
export function readAsSpelt(word: string): Reading[] | null {
  return isKnownWord(word) ? [exact(word)] : asCompound(piecesOf(word));
}

/** The longer a word, the less likely that it is in an unknown one by chance. */
function besideUnknown(reading: Reading, edge: 'start' | 'end' | null): Reading {
  const { word, senses, match } = reading;
  if (match === 'unknown') return reading;
  if (match !== 'exact') return { ...reading, match: 'unsure' };
  if (word.length >= SHORTEST_TRUSTED_ANYWHERE) return { ...reading, match: 'repaired' };
  if (edge === null) return unknown(word);

  const formsCompounds = senses.some(({ language }) => COMPOUNDING_LANGUAGES.includes(language));
  if (TELLING_AT[edge].includes(word) || (formsCompounds && !isShort(reading)))
    return { ...reading, match: 'repaired' };
  const isLikely = !isShort(reading) || (edge === 'start' && word.length === LONGEST_BY_CHANCE);
  return isLikely ? { ...reading, match: 'unsure' } : unknown(word);
}

function readPiece({ letters, word }: Piece): Reading {
  if (word !== null) return exact(word);
  const candidates = nearestWords(letters).filter(
    ({ length }) => length >= SHORTEST_TRUSTED_ANYWHERE,
  );
  return repairedAs(candidates) ?? unknown(letters);
}

/** Keeps what can be trusted of a word that is only partly known, such as "Hühnerfrikassee". */
function partly(word: string): Reading[] {
  const readings = piecesOf(word).map(readPiece);
  const trusted = readings.map((reading, index) => {
    const neighbours = [readings[index - 1], readings[index + 1]];
    if (neighbours.every((other) => !other || (other.match !== 'unknown' && other.word.length > 3)))
      return reading;
    if (index === 0) return besideUnknown(reading, 'start');
    return besideUnknown(reading, index === readings.length - 1 ? 'end' : null);
  });
  return trusted.every(({ match }) => match === 'unknown') ? [unknown(word)] : trusted;
}

function readLetters(word: string): Reading[] {
  const compound = readAsSpelt(word);
  if (compound && !compound.every(isShort)) return compound;

  const misspelt = repairedAs(nearestWords(word));
  if (compound)
    return misspelt && namesTerm(misspelt)
      ? [...compound, { ...misspelt, match: 'unsure' }]
      : compound;
  if (misspelt) return [misspelt];
  const misshapen = asCompound(shapeSplitter()(shapeOf(word)));
  return misshapen?.map((reading) => ({ ...reading, match: 'repaired' })) ?? partly(word);
}

/** Reads one folded word as itself, as a slip of a known word, or as a compound of several. */
export const readWord = remember((word): Reading[] => {
  if (isKnownWord(word)) return [exact(word)];
  const lookAlike = repairedAs(lookAlikesOf(word));
  if (lookAlike) return [lookAlike];

  // An amount often sticks to its word: "4chicken", "nettle80".
  const letters = /[a-z](?:.*[a-z])?/.exec(word)?.[0] ?? '';
  if (letters.length < 3) return [unknown(word)];
  return letters === word ? readLetters(word) : readWord(letters);
});
