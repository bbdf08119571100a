import { ABBREVIATIONS } from '../../vocabulary/pack/headings';
import { maskBrackets } from '../../vocabulary/words/brackets';
import { isCounted } from '../../vocabulary/words/language';
import { namesTerm } from '../../vocabulary/words/reading';
import { readStances, type Word } from '../../vocabulary/words/stances';
import { isLink, readTokens } from '../../vocabulary/words/tokens';
import { anyOf } from './patterns';

const abbreviation = `(?:^|[^\\p{L}\\d'])(?:${anyOf(ABBREVIATIONS)}|(?<!vitamin[ae]? )\\p{L})`;
const listNumber = '(?:^|\\n)\\d{1,2}';

const MARKS = {
  /** A comma between digits is a decimal mark. */
  comma: '(?<!\\d),|,(?!\\d)|[;•·●▪、]| \\|(?= )',
  stop: `\\.(?<!(?:${abbreviation}|${listNumber})\\.)(?!\\d| ?[,;])|\\.(?=\\n|$)|[!?](?!\\S)`,
  /** These separate only in a list that has few commas. */
  dash: '(?<=\\S) (?:[-/*](?=\\s)|-(?=\\p{L}))',
  line: '(?=\\n)',
};
export type Mark = keyof typeof MARKS;

const MARK_NAMES = Object.keys(MARKS) as Mark[];
const JOINT = new RegExp(`(?:(${Object.values(MARKS).join(')|(')}))\\s*`, 'giu');
const OPEN_ENDING = /[:&(/…]$|\p{L}-$/u;

/**
 * The print between two marks outside brackets. Sentences, passages and ingredients are all runs
 * of pieces, so a label's words are read only once.
 */
export interface Piece {
  text: string;
  /** Where it starts, in the text that its words' positions refer to. */
  start: number;
  words: Word[];
  /** What ends it, or null at the end of a section. */
  mark: Mark | null;
  /** That mark as printed, with the space after it. */
  joint: string;
}

export function readPieces(text: string): Piece[] {
  const words = readStances(readTokens(text));
  const pieces: Piece[] = [];
  let [start, firstWord, nextWord] = [0, 0, 0];
  for (const match of maskBrackets(text).matchAll(JOINT)) {
    const { 0: joint, index: end } = match;
    while ((words[nextWord]?.start ?? end) < end) nextWord += 1;
    const isInsideAName = (words[nextWord - 1]?.end ?? 0) > end;
    if (isInsideAName) continue;
    const mark = MARK_NAMES.find((_, at) => match[at + 1] !== undefined) ?? null;
    pieces.push({
      text: text.slice(start, end),
      start,
      words: words.slice(firstWord, nextWord),
      mark,
      joint,
    });
    [start, firstWord] = [end + joint.length, nextWord];
  }
  const last = {
    text: text.slice(start).trimEnd(),
    start,
    words: words.slice(firstWord),
    mark: null,
    joint: '',
  };
  return last.text === '' ? pieces : [...pieces, last];
}

/** The part of a piece from one position to another. */
export function slicePiece(piece: Piece, start: number, end = Infinity): Piece {
  return {
    ...piece,
    text: piece.text.slice(start - piece.start, end - piece.start),
    start,
    words: piece.words.filter((word) => word.start >= start && word.start < end),
  };
}

/** Puts back a comma before each word that opens another ingredient. */
export function cutPiece(
  piece: Piece,
  opensAnother: (word: Word, at: number, words: Word[]) => boolean,
): Piece[] {
  const { words } = piece;
  const cuts = words.flatMap((word, at) => {
    const canOpen = at > 0 && word.start !== words[at - 1]?.start && !word.isInBrackets;
    return canOpen && opensAnother(word, at, words) ? [{ at, start: word.start }] : [];
  });
  return [{ at: 0, start: piece.start }, ...cuts].map(({ at, start }, index) => {
    const next = cuts[index];
    const part = slicePiece({ ...piece, words: words.slice(at, next?.at) }, start, next?.start);
    return next ? { ...part, mark: 'comma', joint: ', ' } : part;
  });
}

export function textOf(pieces: Piece[]): string {
  return pieces
    .map(({ text, joint }) => text + joint)
    .join('')
    .trim();
}

export function wordsOf(parts: { words: Word[] }[]): Word[] {
  const all: Word[] = [];
  for (const { words } of parts) all.push(...words);
  return all;
}

/** The words of a name, without its brackets, numbers and units. */
export function nameOf(words: Word[]): Word[] {
  return words.filter((word) => !word.isInBrackets && isCounted(word));
}

/** It surely names something of the vocabulary, and isn't denied. */
export function isNamed(word: Word): boolean {
  return word.stance === 'affirmed' && word.match !== 'unsure' && namesTerm(word);
}

/** At the start of a section, after a full stop, or under an empty line. */
export function opensSentence({ words: [first] }: { words: Word[] }): boolean {
  if (!first) return false;
  return first.start <= first.gap.length || first.gap.includes('.') || first.lineBreaks > 1;
}

/** Whether it stops where a sentence can't: at a comma, a hyphen or a word such as "and". */
export function endsInMidair({ text, start, words, mark }: Piece): boolean {
  if (mark === 'stop' || mark === 'comma') return mark === 'comma';
  const last = words.at(-1);
  const endsWithLink = isLink(last) && last?.end === start + text.length && last.word.length > 1;
  return endsWithLink || OPEN_ENDING.test(text.slice(-2));
}

/** The words before a colon. "With lamb:" is a caption, but "Lamb: 40%" is an ingredient. */
export function captionOf(piece: Piece): Piece | null {
  const length = /^[^:]{1,60}:(?! ?\d[\d.,]* ?%$)/.exec(maskBrackets(piece.text))?.[0].length;
  return length === undefined ? null : slicePiece(piece, piece.start, piece.start + length);
}
