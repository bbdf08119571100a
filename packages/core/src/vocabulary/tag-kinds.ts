import {
  AILMENTS,
  AMOUNT_WORDS,
  ILLNESSES,
  LIMITED_NUTRIENTS,
  NOT_FOOD,
  type LimitedNutrient,
} from './terms/health-words';
import { allNames, splitNames, type Names } from './terms/term';
import { fold } from './words/fold';
import { stemOf } from './words/lexicon';
import { namesTerm } from './words/reading';
import { wordsOf } from './words/search-words';
import { isUnderstood, tokenize, type Token } from './words/tokens';

/** The words that are left when these names, with any ending, are taken out. */
function without(names: Names, words: string[]): string[] {
  const stems = words.map(stemOf);
  const taken = allNames(names).flatMap((name) => {
    const sought = wordsOf(name).map(stemOf);
    return stems.flatMap((_, at) =>
      sought.every((stem, offset) => stems[at + offset] === stem)
        ? sought.map((_stem, offset) => at + offset)
        : [],
    );
  });
  return words.filter((_, at) => !taken.includes(at));
}

/** "Pollen" and "flea allergy", which no food lists. Not "grass-fed beef" or "bee pollen". */
export function isNotFood(tag: string): boolean {
  const words = wordsOf(tag);
  const rest = without(NOT_FOOD, words);
  const isPlain = (token: Token) => isUnderstood(token) && !namesTerm(token);
  const isLongName = (token: Token) => namesTerm(token) && token.word.includes(' ');
  return (
    rest.length < words.length &&
    tokenize(rest.join(' ')).every(isPlain) &&
    !tokenize(tag).some(isLongName)
  );
}

function nutrientsNamedBy(words: string[]): LimitedNutrient[] {
  const rest = without({ en: 'and, or' }, without(AMOUNT_WORDS, words));
  const named = LIMITED_NUTRIENTS.filter(([, names]) => without(names, rest).length < rest.length);
  const others = named.reduce((left, [, names]) => without(names, left), rest);
  return others.length === 0 ? named.map(([nutrient]) => nutrient) : [];
}

function illnessesNamedBy(words: string[]): typeof ILLNESSES {
  const text = ` ${words.join(' ')}`;
  const opensAWord = (names?: string) =>
    splitNames(names).some((name) => text.includes(` ${fold(name)}`));
  const ails = allNames(AILMENTS).some((name) => text.includes(fold(name)));
  return ILLNESSES.filter(({ names, organs }) => opensAWord(names) || (ails && opensAWord(organs)));
}

export function isIllness(tag: string): boolean {
  return illnessesNamedBy(wordsOf(tag)).length > 0;
}

/**
 * For a tag that is a nutrient or an illness, the limits that a vet might set: none for arthritis.
 * Null for any other tag.
 */
export function limitsMeantBy(tag: string): LimitedNutrient[] | null {
  const words = wordsOf(tag);
  const illnesses = illnessesNamedBy(words);
  if (illnesses.length > 0) return [...new Set(illnesses.flatMap(({ limits }) => limits))];
  const nutrients = nutrientsNamedBy(words);
  return nutrients.length > 0 ? nutrients : null;
}
