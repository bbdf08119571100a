import { allNames, type Names } from '../../vocabulary/terms/term';
import { foldInPlace } from '../../vocabulary/words/fold';

function patternOf(name: string): string {
  return foldInPlace(name)
    .split(/[ '-]/)
    .map((word) => (word === 'and' ? '(?:and|[&+/])' : word.replace(/[.+]/g, '\\$&')))
    .join("[\\s'-]{0,3}");
}

/** The source of a pattern for any of these names in folded text, the longest first. */
export function anyOf(...lists: Names[]): string {
  const names = lists.flatMap(allNames).sort((first, second) => second.length - first.length);
  return names.length > 0 ? `(?:${[...new Set(names.map(patternOf))].join('|')})` : '(?!)';
}

export function exactly(source: string): RegExp {
  return new RegExp(`^${source}$`);
}

/** Unlike `\b`, this lets a digit touch the word, as in "protein26%". */
export function wholeWords(source: string, flags = ''): RegExp {
  return new RegExp(`(?<![a-z])${source}(?![a-z])`, flags);
}

/** Looking only this far keeps the time to read a label linear in its length. */
const REACH = 80;

export function textBefore(text: string, index: number, reach = REACH): string {
  return text.slice(Math.max(0, index - reach), index);
}

export function textAfter(text: string, index: number, reach = REACH): string {
  return text.slice(index, index + reach);
}
