import { LINKS, type Role } from '../terms/grammar';
import { isFood, isWithin } from '../terms/terms';
import { isBrokenWord } from './broken-words';
import { isInternationalUnit, readBareCodes } from './codes';
import { fold } from './fold';
import { settleLanguages } from './homographs';
import { lexicon, sensesOf, stemOf, type Phrase } from './lexicon';
import { readWord } from './read-word';
import { exact, termsOf, type Reading } from './reading';
import { remember } from './remember';

interface Printed {
  word: string;
  start: number;
  end: number;
  /** The punctuation before it, without spaces. */
  gap: string;
}

/** A word, a part of a compound or a name of several words, and where the text prints it. */
export type Token = Reading & Printed;

/** Letters and digits, with the marks that OCR puts for letters allowed inside. */
export const PRINTED_WORD = /[\p{L}\p{M}\d]+(?:[|!@$\u00ad\u200b][\p{L}\p{M}]+)*|[&+]/gu;
const SPACED_LETTERS = /(?:\p{L}\s+){3,}\p{L}(?![\p{L}\p{M}\d])/u;
const ANY_WORD = new RegExp(`${SPACED_LETTERS.source}|${PRINTED_WORD.source}`, 'gu');
/** A name runs on across a hyphen, an apostrophe or a footnote's mark. */
const JOINING_GAP = /^[*†°^“”"]{0,3}[-‐‑–'’`]?$/;
const LONGEST_ABBREVIATION = 2;

function printedWords(text: string): Printed[] {
  let previousEnd = 0;
  return [...text.matchAll(ANY_WORD)].map(({ 0: letters, index: start }) => {
    const gap = text.slice(previousEnd, start).replace(/\s/g, '');
    previousEnd = start + letters.length;
    const printed = { word: fold(letters).replace(/\s/g, ''), start, end: previousEnd, gap };
    const isDecimalMark = /^\d[.,]\d$/.test(text.slice(Math.max(0, start - 2), start + 1));
    if (isDecimalMark) return { ...printed, gap: '' };
    return isInternationalUnit(text, printed) ? { ...printed, word: 'iu' } : printed;
  });
}

function mendBrokenWords(words: Printed[]): Printed[] {
  const mended: Printed[] = [];
  for (const next of words) {
    const last = mended.at(-1);
    if (last && /^-?$/.test(next.gap) && isBrokenWord(last.word, next.word, next.gap === '-')) {
      mended[mended.length - 1] = { ...last, word: last.word + next.word, end: next.end };
    } else {
      mended.push(next);
    }
  }
  return mended;
}

export function hasRole(token: Token | undefined, role: Role): boolean {
  return token?.senses.some((sense) => sense.role === role) ?? false;
}

/** Spelt right, in a language that the vocabulary covers. */
export function isUnderstood(token: Token): boolean {
  return token.match === 'exact' && !hasRole(token, 'foreign');
}

export function says(text: string, role: Role): boolean {
  return tokenize(text).some((token) => hasRole(token, role));
}

export function isLink(token: Token | undefined): boolean {
  return LINKS.some((role) => hasRole(token, role));
}

function runsOn(previous: Token | undefined, { gap }: Token): boolean {
  return gap === '.' ? (previous?.word.length ?? 0) <= LONGEST_ABBREVIATION : JOINING_GAP.test(gap);
}

/** Stems are crude: Dutch "boter" (butter) has the stem of "bot" (bone). */
function isAnotherFood(token: Token, word: string): boolean {
  const meant = termsOf(exact(word));
  const foods = termsOf(token).filter(isFood);
  return foods.length > 0 && !foods.some((id) => meant.some((group) => isWithin(id, group)));
}

function spellsPhrase(tokens: Token[], from: number, { words, stems }: Phrase): boolean {
  return stems.every((stem, offset) => {
    const token = tokens[from + offset];
    if (!token || (offset > 0 && !runsOn(tokens[from + offset - 1], token))) return false;
    if (stemOf(token.word) === stem) return !isAnotherFood(token, words[offset] ?? '');
    return hasRole(token, 'and') && sensesOf(stem).some(({ role }) => role === 'and');
  });
}

function joinPhrases(tokens: Token[]): Token[] {
  let next = 0;
  return tokens.flatMap((token, index): Token[] => {
    if (index < next) return [];
    const candidates = lexicon().phrases.get(stemOf(token.word)) ?? [];
    const phrases = candidates.filter((phrase) => spellsPhrase(tokens, index, phrase));
    const length = phrases[0]?.stems.length;
    if (length === undefined) return [token];

    next = index + length;
    const parts = tokens.slice(index, next);
    return [
      {
        ...token,
        word: parts.map(({ word }) => word).join(' '),
        end: parts.at(-1)?.end ?? token.end,
        senses: phrases.filter(({ stems }) => stems.length === length).map(({ sense }) => sense),
        match: parts.every(({ match }) => match === 'exact') ? 'exact' : 'repaired',
      },
    ];
  });
}

/** Reads a text against the vocabulary. */
export const tokenize = remember((text): Token[] => {
  const words = mendBrokenWords(printedWords(text)).flatMap((printed) =>
    readWord(printed.word).map((reading, index) => ({
      ...printed,
      ...reading,
      gap: index === 0 ? printed.gap : '',
    })),
  );
  return readBareCodes(text, settleLanguages(joinPhrases(words)));
});
