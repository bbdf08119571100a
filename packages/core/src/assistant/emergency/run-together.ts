import { commonForm, type Terms } from './terms';

const SHORTEST_FIRST_WORD = 3;
const SHORTEST_SECOND_WORD = 2;

/**
 * Returns a function that parts two words typed as one, such as "wonteat". Only neighbours in one
 * of `phrases` are parted, so a "bloodline" holds no blood.
 */
export function createParter(phrases: Terms): (typed: string) => string[] {
  const known = new Set(phrases.flat(2));
  const areNeighbours = ([first = '', second = '']: string[]) =>
    known.has(first) &&
    known.has(second) &&
    phrases.some((phrase) =>
      phrase.some((choices, at) => choices.includes(first) && phrase[at + 1]?.includes(second)),
    );

  return (typed) => {
    if (known.has(commonForm(typed))) return [typed];
    for (let at = SHORTEST_FIRST_WORD; at <= typed.length - SHORTEST_SECOND_WORD; at += 1) {
      const parts = [typed.slice(0, at), typed.slice(at)];
      if (areNeighbours(parts.map(commonForm))) return parts;
    }
    return [typed];
  };
}
