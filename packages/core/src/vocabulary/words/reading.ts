import type { Language } from '../terms/term';
import { isFood, termOf } from '../terms/terms';
import { sensesOf, type Sense } from './lexicon';

/** One word of the vocabulary, or a stretch of letters that is none. */
export interface Reading {
  word: string;
  senses: Sense[];
  /** `unsure` when the letters could as well be something else: "beel" is beef or beet. */
  match: 'exact' | 'repaired' | 'unsure' | 'unknown';
}

export function exact(word: string): Reading {
  return { word, senses: sensesOf(word), match: 'exact' };
}

export function unknown(word: string): Reading {
  return { word, senses: [], match: 'unknown' };
}

export function termsOf({ senses }: Pick<Reading, 'senses'>): string[] {
  const ids: string[] = [];
  for (const { term } of senses) if (term !== undefined && !ids.includes(term)) ids.push(term);
  return ids;
}

export function namesTerm(reading: Reading | undefined): boolean {
  return reading?.senses.some(({ term }) => term !== undefined) ?? false;
}

export function isPart(reading: Reading | undefined): boolean {
  return reading?.senses.some(({ term }) => term && termOf(term).kind === 'part') ?? false;
}

export function isWordOf(spoken: Language, { senses }: Reading): boolean {
  return senses.some(({ language }) => language === spoken || language === 'any');
}

export function isEnglishWord(reading: Reading): boolean {
  return isWordOf('en', reading);
}

export function shareLanguage(first: Reading, second: Reading): boolean {
  return first.senses.some(({ language }) =>
    second.senses.some(
      (sense) => [sense.language, language].includes('any') || sense.language === language,
    ),
  );
}

export function namesFood(reading: Reading): boolean {
  return termsOf(reading).some(isFood) && !isPart(reading);
}
