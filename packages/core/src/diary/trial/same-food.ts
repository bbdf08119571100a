import { wordsOf } from '../../vocabulary/words/search-words';
import type { TrialFood } from './records';

function readsAlike(first: string, second: string): boolean {
  if (first === second) return true;
  const letters = wordsOf(first).join('');
  return letters !== '' && letters === wordsOf(second).join('');
}

function areSameLists(first: string[], second: string[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => readsAlike(item, second[index] ?? ''))
  );
}

/**
 * Two scans are one food only if their lists agree, since a range of recipes can share a name.
 * Nothing is matched loosely: "beet" is one letter from "beef".
 */
export function isSameFood(first: TrialFood, second: TrialFood): boolean {
  if (first.scanId !== null && first.scanId === second.scanId) return true;
  if (first.ingredients.length > 0 && second.ingredients.length > 0) {
    return areSameLists(first.ingredients, second.ingredients);
  }
  const oneWasTyped = first.scanId === null || second.scanId === null;
  return oneWasTyped && readsAlike(first.name, second.name);
}
