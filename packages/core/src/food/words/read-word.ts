import { COMPOUNDING_LANGUAGES, TELLING_AT } from '../vocabulary/endings';
import { createSplitter, type Piece } from './compounds';
import { isKnownWord, lexicon } from './lexicon';
import { exact, namesTerm, unknown, type Reading } from './reading';
import { once, remember } from './remember';
import { repairShape, repairSpelling } from './repairs';
import { shapeOf, wordsByShape } from './slips';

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

function isShort({ word }: Reading): boolean {
  return word.length <= LONGEST_BY_CHANCE;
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
  return (letters.length > LONGEST_BY_CHANCE ? repairSpelling(letters) : null) ?? unknown(letters);
}

function vouchesFor(neighbour: Reading | undefined): boolean {
  return !neighbour || (neighbour.match === 'exact' && neighbour.word.length >= LONGEST_BY_CHANCE);
}

/** Keeps what can be trusted of a word that is only partly known, such as "Hühnerfrikassee". */
function partly(word: string): Reading[] {
  const readings = piecesOf(word).map(readPiece);
  const trusted = readings.map((reading, index) => {
    const neighbours = [readings[index - 1], readings[index + 1]];
    if (neighbours.every(vouchesFor)) return reading;
    if (index === 0) return besideUnknown(reading, 'start');
    return besideUnknown(reading, index === readings.length - 1 ? 'end' : null);
  });
  return trusted.every(({ match }) => match === 'unknown') ? [unknown(word)] : trusted;
}

function readLetters(word: string): Reading[] {
  const compound = readAsSpelt(word);
  if (compound && !compound.every(isShort)) return compound;

  const misspelt = repairSpelling(word);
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
  const lookAlike = repairShape(word);
  if (lookAlike) return [lookAlike];

  // An amount often sticks to its word: "4chicken", "nettle80".
  const letters = /[a-z](?:.*[a-z])?/.exec(word)?.[0] ?? '';
  if (letters.length < 3) return [unknown(word)];
  return letters === word ? readLetters(word) : readWord(letters);
});
