import { LANGUAGES, type Language } from '../terms/term';
import { isWordOf, type Reading } from './reading';
import { tokenize, type Token } from './tokens';

/** Three letters, or one character of Chinese, Japanese or Korean. */
const LONG_ENOUGH = /\p{L}{3}|[\u3041-\ud7a3]/u;

/** Numbers, units and codes say nothing about how well a text was read, or its language. */
export function isCounted({ word }: Reading): boolean {
  return LONG_ENOUGH.test(word) && !/^\d\d/.test(word);
}

export function wordsIn(text: string): Token[] {
  return tokenize(text).filter(isCounted);
}

const LEAST_SHARE = 0.75;

/** The languages that nearly all of the known words belong to. */
export function languagesOf(words: Reading[]): Language[] {
  const known = words.filter((word) => isCounted(word) && word.match === 'exact');
  const isSpoken = (language: Language) =>
    known.filter((word) => isWordOf(language, word)).length >= known.length * LEAST_SHARE;
  return known.length > 0 ? LANGUAGES.filter(isSpoken) : [];
}

export function areEnglish(words: Reading[]): boolean {
  return languagesOf(words).includes('en');
}

export function isEnglish(texts: readonly string[]): boolean {
  return areEnglish(texts.flatMap(tokenize));
}
