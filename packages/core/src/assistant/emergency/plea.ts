import { PET } from './signs/wording';
import { wordSet } from './terms';
import type { Word } from './words';

const PRESSING = wordSet('please, pls, plz, asap, now, quick, quickly, fast, hurry, someone, omg');
const PLEADING = new Set([
  ...PRESSING,
  ...wordSet(`help, need, needed, i, me, us, ${PET}, oh, god, not, know, idk, what, to, do`),
]);

/** Whether a message begs for help and says no more, as an owner in a panic does. */
export function isBarePlea(words: Word[]): boolean {
  const said = words.map(({ text }) => text);
  return (
    said.includes('help') &&
    said.some((word) => PRESSING.has(word)) &&
    said.every((word) => PLEADING.has(word))
  );
}
