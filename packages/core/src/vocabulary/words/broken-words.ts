import { termOf } from '../terms/terms';
import { isKnownWord, sensesOf } from './lexicon';
import { readAsSpelt } from './read-word';
import { termsOf } from './reading';
import { foodsNear } from './rivals';

const SHORTEST_BROKEN = 4;
const LONGEST_BROKEN = 40;

function namesFood(word: string): boolean {
  return (
    readAsSpelt(word)
      ?.flatMap(termsOf)
      .some((id) => termOf(id).kind !== 'class') ?? false
  );
}

/**
 * Whether a line break or a stray space has cut one word in two: "chick- en", "sal mon".
 * A space between a food and a longer word is taken as meant, or "horse tail" would be a herb.
 */
export function isBrokenWord(first: string, second: string, hasHyphen: boolean): boolean {
  const joined = first + second;
  if (joined.length < SHORTEST_BROKEN || joined.length > LONGEST_BROKEN) return false;
  const halves = [first, second];
  const opensWithLink = sensesOf(first).some(({ role }) => role === 'of');
  if (!isKnownWord(joined)) {
    if (opensWithLink && !hasHyphen) return false;
    // "Dried aneau" is a slip for lamb, though its letters also spell "dried an eau".
    if (first.length >= SHORTEST_BROKEN && isKnownWord(first) && foodsNear(second).length > 0)
      return false;
    const isSound = /\d/.test(joined) || halves.every(readAsSpelt) || halves.some(namesFood);
    return !isSound && readAsSpelt(joined) !== null;
  }
  if (hasHyphen) return !(isKnownWord(second) && opensWithLink) || namesFood(joined);
  if (!halves.every(readAsSpelt)) return namesFood(joined) || !halves.some(namesFood);
  const hasScrap = first.length < SHORTEST_BROKEN || !halves.some(namesFood);
  return hasScrap && joined.length > SHORTEST_BROKEN && namesFood(joined);
}
