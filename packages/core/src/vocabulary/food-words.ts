import { unique } from '../values/lists';
import { isPresent, mentionsIn } from './mentions';
import { BRANDS_NAMING_FOODS } from './terms/brands';
import { EVERYDAY_WORDS } from './terms/plain-words';
import { allNames, splitNames } from './terms/term';
import { isFood } from './terms/terms';
import { foldInPlace } from './words/fold';
import { isEnglish } from './words/language';
import { isEnglishWord } from './words/reading';
import { remember } from './words/remember';
import { wordsOf } from './words/search-words';

const EVERYDAY = new Set(allNames(EVERYDAY_WORDS));
const BRANDS = splitNames(BRANDS_NAMING_FOODS);

/** Matches a brand however it is spaced or punctuated. */
const patternOf = remember(
  (brand) =>
    new RegExp(`(?<![a-z])${[...wordsOf(brand).join('')].join('[^a-z\\d]{0,3}')}(?![a-z])`),
);

function withoutBrand(name: string, brand: string): string {
  const found = patternOf(brand).exec(foldInPlace(name));
  return found ? name.slice(0, found.index) + name.slice(found.index + found[0].length) : name;
}

const exactFoodWords = remember((name): string[] => {
  const text = BRANDS.reduce(withoutBrand, name);
  const isInEnglish = isEnglish([text]);
  const tokens = mentionsIn(text)
    .filter((mention) => isPresent(mention) && isFood(mention.id))
    .map(({ token }) => token)
    .filter(({ match, word }) => match === 'exact' && !EVERYDAY.has(word))
    .filter((token) => !isInEnglish || isEnglishWord(token));
  return unique(tokens.map(({ start, end }) => text.slice(start, end)));
});

/** The foods that a product's name spells out. Nothing is repaired: "Iams" is no misread lamb. */
export function foodWordsIn(name: string, brand: string | null = null): string[] {
  return exactFoodWords(brand === null ? name : withoutBrand(name, brand));
}
