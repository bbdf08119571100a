import type { GapSign } from '../photo-print';
import { type Run, textOf, type Word } from '../runs';

/** A stretch of a row in which print seems to be missing. */
export interface Gap {
  sign: GapSign;
  row: Run;
  /** An index into the row's text. */
  at: number;
  /** How much of the text from there on was only partly seen. */
  length: number;
  left: number;
  right: number;
}

export function gapAtStart(sign: GapSign, row: Run, width: number): Gap {
  return { sign, row, at: 0, length: 0, left: row.left - width, right: row.left };
}

export function gapAtEnd(sign: GapSign, row: Run, width: number): Gap {
  return {
    sign,
    row,
    at: textOf(row).length,
    length: 0,
    left: row.right,
    right: row.right + width,
  };
}

export function indexAfter(row: Run, word: Word): number {
  return textOf({ words: row.words.slice(0, row.words.indexOf(word) + 1) }).length;
}

/** None for no words. */
export function gapOver(sign: GapSign, row: Run, words: Word[]): Gap[] {
  const [first, last] = [words[0], words[words.length - 1]];
  if (!first || !last) return [];
  const at = indexAfter(row, first) - first.text.length;
  return [
    { sign, row, at, length: indexAfter(row, last) - at, left: first.left, right: last.right },
  ];
}

export function listsSeveralItems(row: Run): boolean {
  return /[,;] ?(?:\d\S* )?\S*[a-z]{2}/i.test(textOf(row));
}
