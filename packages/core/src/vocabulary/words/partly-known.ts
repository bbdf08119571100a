import { COMPOUNDING_LANGUAGES, TELLING_AT } from '../terms/endings';
import type { Piece } from './compounds';
import { exact, isEnglishWord, namesTerm, shareLanguage, unknown, type Reading } from './reading';
import { isOftenPrinted, repairSpelling } from './repairs';

/** Words up to this length turn up inside unrelated ones by chance. */
const LONGEST_BY_CHANCE = 4;
const SHORTEST_TRUSTED_ANYWHERE = 6;

export function isShort({ word }: Reading): boolean {
  return word.length <= LONGEST_BY_CHANCE;
}

function formsCompounds({ senses }: Reading): boolean {
  return senses.some(({ language }) => COMPOUNDING_LANGUAGES.includes(language));
}

/** A rare, short name of a language that makes no compounds: the cheese in "cantaloupe". */
export function isUnlikelyPiece(reading: Reading): boolean {
  const { word } = reading;
  const isRare = word.length <= SHORTEST_TRUSTED_ANYWHERE && !isOftenPrinted(word);
  return isRare && namesTerm(reading) && !formsCompounds(reading) && !isEnglishWord(reading);
}

/** The longer a word, the less likely that it is in an unknown one by chance. */
function besideUnknown(reading: Reading, edge: 'start' | 'end' | null): Reading {
  const { word, match } = reading;
  if (match === 'unknown') return reading;
  if (match !== 'exact')
    return isOftenPrinted(word) ? { ...reading, match: 'unsure' } : unknown(word);
  if (word.length >= SHORTEST_TRUSTED_ANYWHERE) {
    return { ...reading, match: edge || isOftenPrinted(word) ? 'repaired' : 'unsure' };
  }
  // Countless words end as "ossen" and "Rogen" do.
  if (edge === null || (edge === 'end' && word.endsWith('en'))) return unknown(word);

  if (TELLING_AT[edge].includes(word) || (formsCompounds(reading) && !isShort(reading)))
    return { ...reading, match: 'repaired' };
  const isLikely = !isShort(reading) || (edge === 'start' && word.length === LONGEST_BY_CHANCE);
  return isLikely ? { ...reading, match: 'unsure' } : unknown(word);
}

function readPiece({ letters, word }: Piece): Reading {
  if (word !== null) return exact(word);
  return (letters.length > LONGEST_BY_CHANCE ? repairSpelling(letters) : null) ?? unknown(letters);
}

function isLongPiece({ word }: Piece): boolean {
  return word !== null && word.length >= LONGEST_BY_CHANCE;
}

/** A slip inside a compound shatters its word into scraps, which are put together to be repaired. */
function withRepairedMiddle(pieces: Piece[]): Reading[] | null {
  const start = pieces.findIndex((piece) => !isLongPiece(piece));
  const lastUnknown = pieces.map(({ word }) => word).lastIndexOf(null);
  for (const end of [lastUnknown + 2, lastUnknown + 1]) {
    const middle = readPiece({
      letters: pieces
        .slice(start, end)
        .map(({ letters }) => letters)
        .join(''),
      word: null,
    });
    if (middle.match !== 'repaired') continue;
    return [...pieces.slice(0, start).map(readPiece), middle, ...pieces.slice(end).map(readPiece)];
  }
  return null;
}

function vouchesFor(reading: Reading, neighbour: Reading | undefined): boolean {
  if (!neighbour) return true;
  const { match, word } = neighbour;
  const isSound =
    match === 'exact'
      ? word.length >= LONGEST_BY_CHANCE
      : match === 'repaired' &&
        word.length >= SHORTEST_TRUSTED_ANYWHERE &&
        reading.match === 'exact';
  return isSound && shareLanguage(reading, neighbour);
}

/** Keeps what can be trusted of a word that is only partly known, such as "Hühnerfrikassee". */
export function readPartlyKnown(word: string, pieces: Piece[]): Reading[] {
  const readings = withRepairedMiddle(pieces) ?? pieces.map(readPiece);
  const trusted = readings.map((reading, index) => {
    if (isUnlikelyPiece(reading)) return unknown(reading.word);
    const neighbours = [readings[index - 1], readings[index + 1]];
    if (neighbours.every((neighbour) => vouchesFor(reading, neighbour))) return reading;
    if (index === 0) return besideUnknown(reading, 'start');
    return besideUnknown(reading, index === readings.length - 1 ? 'end' : null);
  });
  return trusted.every(({ match }) => match === 'unknown') ? [unknown(word)] : trusted;
}
