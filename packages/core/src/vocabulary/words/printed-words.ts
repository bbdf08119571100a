import { maskBrackets } from './brackets';
import { isInternationalUnit } from './codes';
import { fold } from './fold';

/** A word, and where and how the text prints it. */
export interface Printed {
  word: string;
  start: number;
  end: number;
  /** The punctuation before it, without spaces. */
  gap: string;
  /** How many line breaks come before it. */
  lineBreaks: number;
  /** It may open another item: it follows a spaced dash or star, or a line that didn't just wrap. */
  standsApart: boolean;
  isInBrackets: boolean;
}

/** Letters and digits, with the marks that OCR puts for letters allowed inside. */
export const PRINTED_WORD = /[\p{L}\p{M}\d]+(?:[|!@$\u00ad\u200b][\p{L}\p{M}]+)*|[&+]/gu;
const SPACED_LETTERS = /(?:\p{L}\s+){3,}\p{L}(?![\p{L}\p{M}\d])/u;
/** The "No." of "Yellow No. 5" is only a number sign. */
const NUMBERED = /[Nn][Oo]\.\s*(\d+)/;
const ANY_WORD = new RegExp(
  [NUMBERED, SPACED_LETTERS, PRINTED_WORD].map(({ source }) => source).join('|'),
  'gu',
);
/** A comma between words, or more words than a name has. */
const RUNNING_TEXT = /[,;] ?\p{L}|(?:\S+ ){6}/u;
const LONGEST_LINE = 200;

function lineBefore(masked: string, end: number): string {
  const before = masked.slice(Math.max(0, end - LONGEST_LINE), end);
  return before.slice(before.lastIndexOf('\n') + 1);
}

export function printedWords(text: string): Printed[] {
  const masked = maskBrackets(text);
  let previousEnd = 0;
  return [...text.matchAll(ANY_WORD)].map(({ 0: letters, 1: number, index: start }) => {
    const between = text.slice(previousEnd, start);
    const lineBreaks = between.length - between.replaceAll('\n', '').length;
    const isInBrackets = masked[start] === '_';
    const wraps =
      lineBreaks === 1 && (isInBrackets || RUNNING_TEXT.test(lineBefore(masked, previousEnd)));
    const isDecimalMark = /^\d[.,]\d$/.test(text.slice(Math.max(0, start - 2), start + 1));
    previousEnd = start + letters.length;

    const printed = {
      word: number ?? fold(letters).replace(/\s/g, ''),
      start,
      end: previousEnd,
      gap: isDecimalMark ? '' : between.replace(/\s/g, ''),
      lineBreaks,
      standsApart: /\s[-–*]\s/.test(between) || (lineBreaks > 0 && !wraps && between !== '-\n'),
      isInBrackets,
    };
    return isInternationalUnit(text, printed) ? { ...printed, word: 'iu' } : printed;
  });
}
