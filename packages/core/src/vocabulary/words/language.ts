import type { Reading } from './reading';
import { tokenize, type Token } from './tokens';

/** Three letters, or one character of Chinese, Japanese or Korean. */
const LONG_ENOUGH = /\p{L}{3}|[\u3041-\ud7a3]/u;

/** Numbers, units and codes say nothing about how well a text was read, or its language. */
export function wordsIn(text: string): Token[] {
  return tokenize(text).filter(({ word }) => LONG_ENOUGH.test(word) && !/^\d\d/.test(word));
}

export function isEnglishWord({ senses }: Reading): boolean {
  return senses.some(({ language }) => language === 'en' || language === 'any');
}

const LEAST_ENGLISH_SHARE = 0.75;

export function isEnglish(texts: readonly string[]): boolean {
  const known = texts.flatMap(wordsIn).filter(({ match }) => match === 'exact');
  return (
    known.length > 0 && known.filter(isEnglishWord).length >= known.length * LEAST_ENGLISH_SHARE
  );
}
