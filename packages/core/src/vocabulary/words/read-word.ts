import { createSplitter, type Piece } from './compounds';
import { isKnownWord, lexicon } from './lexicon';
import { isShort, readPartlyKnown } from './partly-known';
import { exact, namesTerm, unknown, type Reading } from './reading';
import { once, remember } from './remember';
import { repairShape, repairSpelling } from './repairs';
import { shapeOf, wordsByShape } from './slips';

const spellingSplitter = once(() =>
  createSplitter(lexicon().words.keys(), (letters) => (isKnownWord(letters) ? letters : null)),
);
const shapeSplitter = once(() =>
  createSplitter(wordsByShape().keys(), (shape) =>
    shape.length > 3 ? (wordsByShape().get(shape)?.[0] ?? null) : null,
  ),
);
const piecesOf = remember((word) => spellingSplitter()(word));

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
  return (
    misshapen?.map((reading) => ({ ...reading, match: 'repaired' })) ??
    readPartlyKnown(word, piecesOf(word))
  );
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
