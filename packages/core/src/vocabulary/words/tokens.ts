import { LINKS, type Role } from '../terms/grammar';
import { isBrokenWord } from './broken-words';
import { readBareCodes } from './codes';
import { settleLanguages } from './homographs';
import { joinPhrases } from './phrases';
import { printedWords, type Printed } from './printed-words';
import { readWord } from './read-word';
import { namesTerm, type Reading } from './reading';
import { remember } from './remember';

/** A word, a part of a compound or a name of several words, and where the text prints it. */
export type Token = Reading & Printed;

function mendBrokenWords(words: Printed[]): Printed[] {
  const mended: Printed[] = [];
  for (const next of words) {
    const last = mended.at(-1);
    const touches = /^-?$/.test(next.gap) && !next.standsApart;
    if (last && touches && isBrokenWord(last.word, next.word, next.gap === '-')) {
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

/** A number or its unit. */
export function isAmount(token: Token): boolean {
  return /^(?:\d|(?:[mkμ]?g|mcg|ml|iu|ie)$)/.test(token.word) && !namesTerm(token);
}

export function isLink(token: Token | undefined): boolean {
  return LINKS.some((role) => hasRole(token, role));
}

/** The later parts of a compound follow with nothing between. */
function tokenOf(printed: Printed, { word, senses, match }: Reading, opensWord: boolean): Token {
  const { start, end, isInBrackets } = printed;
  const gap = opensWord ? printed.gap : '';
  const lineBreaks = opensWord ? printed.lineBreaks : 0;
  const standsApart = opensWord && printed.standsApart;
  return { word, senses, match, start, end, gap, lineBreaks, standsApart, isInBrackets };
}

/** Reads a text against the vocabulary, minding its lines. */
export function readTokens(text: string): Token[] {
  const words = mendBrokenWords(printedWords(text)).flatMap((printed) =>
    readWord(printed.word).map((reading, index) => tokenOf(printed, reading, index === 0)),
  );
  return readBareCodes(text, settleLanguages(text, joinPhrases(words)));
}

/** Reads an ingredient, a tag or a sentence, in which a line break is only a space. */
export const tokenize = remember((text) => readTokens(text.replaceAll('\n', ' ')));

export function followsClosely(token: Token | undefined): boolean {
  return token !== undefined && !token.standsApart && /^[-‐‑–'’]?$/.test(token.gap);
}
