import { isFood, termOf } from '../terms/terms';
import { fold } from './fold';
import { isKnownWord } from './lexicon';
import { exact, shareLanguage, termsOf, type Reading } from './reading';
import { remember } from './remember';
import { isOftenPrinted } from './repairs';
import { nearestWords, shapeOf, wordsByShape } from './slips';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
/** What is left of "egg" or "soy" is too short for the usual repairs. */
const SCRAP_LENGTH = 2;
/** At this length only the shape tells anything: "e99", "50y". */
const SHORTEST_NAME = 3;

function foodsNamedBy(word: string): string[] {
  return termsOf(exact(word)).filter((id) => isFood(id) && !termOf(id).kind);
}

/** The foods that some letter between these two scraps would spell. */
export function foodsWithALetterBetween(head: string, tail: string): string[] {
  return ALPHABET.flatMap((letter) => foodsNamedBy(head + letter + tail));
}

function commonNamesNear(word: string): string[] {
  return nearestWords(word).filter(isOftenPrinted);
}

/** The common foods that an unknown word is a slip away from. */
export const foodsNear = remember((word): string[] => {
  if (isKnownWord(word) || !/[a-z]/.test(word)) return [];
  if (word.length === SCRAP_LENGTH)
    return [...foodsWithALetterBetween('', word), ...foodsWithALetterBetween(word, '')];
  const names =
    word.length > SHORTEST_NAME ? commonNamesNear(word) : wordsByShape().get(shapeOf(word));
  return names?.flatMap(foodsNamedBy) ?? [];
});

/** The foods that a word of a sentence may stand for in a list: "lamp", "coin", "salon". */
export function foodsMistakenFor(reading: Reading): string[] {
  return commonNamesNear(reading.word)
    .filter((name) => shareLanguage(reading, exact(name)))
    .flatMap(foodsNamedBy);
}

/** The other common foods that a misspelt word could be: "iorn" is read as iron, but may be corn. */
export function rivalsOf(reading: Reading, printed: string): string[] {
  if (reading.match === 'exact') return [];
  return foodsNear(fold(printed)).filter((id) => !termsOf(reading).includes(id));
}
