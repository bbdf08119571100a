import { createSplitter, type Piece } from './compounds';
import { isKnownWord, lexicon } from './lexicon';
import { readMisread } from './misread-letters';
import { isShort, isUnlikelyPiece, readPartlyKnown } from './partly-known';
import { exact, namesTerm, shareLanguage, unknown, type Reading } from './reading';
import { once, remember } from './remember';
import { repairShape, repairSpelling } from './repairs';
import { shapeOf, wordsByShape } from './slips';

/** OCR takes a dot of "ü" for an "i". Dutch and French spell "ui" after other letters. */
const MISREAD_UMLAUT = /(?<=fl|h|m)ui(?=[gh]|se)/g;

const spellingSplitter = once(() =>
  createSplitter(lexicon().words.keys(), (letters) => (isKnownWord(letters) ? letters : null)),
);
const shapeSplitter = once(() =>
  createSplitter(wordsByShape().keys(), (shape) =>
    shape.length > 3 ? (wordsByShape().get(shape)?.[0] ?? null) : null,
  ),
);
const piecesOf = remember((word) => spellingSplitter()(word));

/** A short word is in a longer one only by chance if its neighbours are of another language. */
function asCompound(pieces: Piece[]): Reading[] | null {
  const readings = pieces.flatMap(({ word }) => (word === null ? [] : [exact(word)]));
  const fits = (reading: Reading, index: number) => {
    if (!isShort(reading) || !(isUnlikelyPiece(reading) || readings.every(isShort))) return true;
    const neighbours = [readings[index - 1], readings[index + 1]];
    return neighbours.some((neighbour) => neighbour && shareLanguage(reading, neighbour));
  };
  return readings.length === pieces.length && readings.every(fits) ? readings : null;
}

/** A word, or a compound of words, that needs no repair. */
export function readAsSpelt(word: string): Reading[] | null {
  return isKnownWord(word) ? [exact(word)] : asCompound(piecesOf(word));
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
  const misshapen = asCompound(shapeSplitter()(shapeOf(word.replace(MISREAD_UMLAUT, 'u'))));
  return (
    misshapen?.map((reading) => ({ ...reading, match: 'repaired' })) ??
    readMisread(word, readAsSpelt) ??
    readPartlyKnown(word, piecesOf(word))
  );
}

/** Reads one folded word as itself, as a slip of a known word, or as a compound of several. */
export const readWord = remember((word): Reading[] => {
  if (isKnownWord(word)) return [exact(word)];
  const lookAlike = repairShape(word);
  if (lookAlike) return [lookAlike];

  // An amount or a footnote's number often sticks to its word: "4chicken", "ui1".
  const letters = /[a-z](?:.*[a-z])?/.exec(word)?.[0] ?? '';
  const hasFootnote =
    word.length === letters.length + 1 && word.startsWith(letters) && namesTerm(exact(letters));
  if (letters.length < 3 && !hasFootnote) return [unknown(word)];
  return letters === word ? readLetters(word) : readWord(letters);
});
