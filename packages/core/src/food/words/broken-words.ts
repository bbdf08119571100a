import { isKnownWord } from './lexicon';
import { namesTerm, readWord } from './read-word';

const SHORTEST_BROKEN = 4;
const LONGEST_BROKEN = 40;

function isWellSpelt(word: string): boolean {
  return readWord(word).every(({ match }) => match === 'exact');
}

function namesFood(word: string): boolean {
  return isWellSpelt(word) && readWord(word).some(namesTerm);
}

/**
 * Whether a line break or a stray space has cut one word in two: "chick- en", "sal mon".
 * A space next to a food is taken at its word, or "horse tail" would become a herb.
 */
export function isBrokenWord(first: string, second: string, hasHyphen: boolean): boolean {
  const joined = first + second;
  if (joined.length < SHORTEST_BROKEN || joined.length > LONGEST_BROKEN) return false;
  if (hasHyphen && isKnownWord(joined)) return true;

  const hasFoodHalf = namesFood(first) || namesFood(second);
  if (isWellSpelt(first) && isWellSpelt(second)) {
    return (
      !hasFoodHalf && isKnownWord(joined) && namesFood(joined) && joined.length > SHORTEST_BROKEN
    );
  }
  if (hasFoodHalf) return isKnownWord(joined) && namesFood(joined);
  return isKnownWord(joined) || (!/\d/.test(joined) && isWellSpelt(joined));
}
