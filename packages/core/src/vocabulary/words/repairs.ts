import { OFTEN_PRINTED } from '../terms/often-printed';
import { allNames } from '../terms/term';
import { isWithin } from '../terms/terms';
import { fold } from './fold';
import { sensesOf, type Sense } from './lexicon';
import { exact, namesTerm, termsOf, type Reading } from './reading';
import { lookAlikesOf, nearestWords } from './slips';

const OFTEN = new Set(allNames(OFTEN_PRINTED).map(fold));
const SHORTEST_GUESSED = 5;
const SHORTEST_TRUSTED = 7;

export function isOftenPrinted(word: string): boolean {
  return OFTEN.has(word);
}

/** A guess never denies a food: "beef tree" must not become "beef free". */
function withoutDenial(sense: Sense): Sense {
  return sense.role === 'free' || sense.role === 'without' ? { language: sense.language } : sense;
}

export function belongsInAList(word: string): boolean {
  return sensesOf(word).some(({ role }) => role !== 'prose' && role !== 'foreign');
}

export function repairedAs(nearWords: string[]): Reading | null {
  const candidates = nearWords.some(belongsInAList) ? nearWords.filter(belongsInAList) : nearWords;
  const [word] = candidates;
  if (word === undefined) return null;
  const meanings = new Set(candidates.map((candidate) => termsOf(exact(candidate)).join()));
  const senses = candidates.flatMap(sensesOf).map(withoutDenial);
  // Whether it is tocopherol or tocopheryl changes no verdict.
  const isMoot = senses.every(({ term }) => term === undefined || isWithin(term, 'vitamins'));
  return { word, senses, match: meanings.size === 1 || isMoot ? 'repaired' : 'unsure' };
}

export function repairShape(word: string): Reading | null {
  return repairedAs(lookAlikesOf(word));
}

export function repairSpelling(word: string): Reading | null {
  const candidates = nearestWords(word);
  const likely = candidates.filter(isOftenPrinted);
  const trusted = likely.filter(
    (candidate) => word.length >= SHORTEST_GUESSED || candidate[0] === word[0],
  );
  if (trusted.length > 0) return repairedAs(trusted);

  const guess = repairedAs(word.length < SHORTEST_GUESSED ? likely : candidates);
  // With another first letter, a word is more likely itself: a booster is no rooster.
  const shortest = SHORTEST_TRUSTED + (guess?.word[0] === word[0] ? 0 : 2);
  return guess && word.length < shortest && namesTerm(guess)
    ? { ...guess, match: 'unsure' }
    : guess;
}
