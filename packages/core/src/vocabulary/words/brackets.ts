import { isClosingBracket, isOpeningBracket } from './clauses';

/** Beyond this, a pair is more likely two strays than one long aside. */
const LONGEST_ASIDE = 1000;

/**
 * Blanks out each pair of brackets with underscores, so that only top-level punctuation is left.
 * Any bracket closes any other, as OCR mixes them up. One without a partner stays as it is.
 */
export function maskBrackets(text: string): string {
  const open: number[] = [];
  const closesAt = new Map<number, number>();
  for (const { 0: bracket, index } of text.matchAll(/[()[\]{}]/g)) {
    if (isOpeningBracket(bracket)) open.push(index);
    const start = isClosingBracket(bracket) ? open.pop() : undefined;
    if (start !== undefined && index - start <= LONGEST_ASIDE) closesAt.set(start, index + 1);
  }

  let masked = '';
  for (const [start, end] of [...closesAt].sort(([first], [second]) => first - second)) {
    if (start >= masked.length)
      masked += text.slice(masked.length, start) + '_'.repeat(end - start);
  }
  return masked + text.slice(masked.length);
}

/** Cuts a text at each match of a global pattern that lies outside brackets. */
export function splitOutsideBrackets(text: string, separator: RegExp): string[] {
  const cuts = [...maskBrackets(text).matchAll(separator)];
  const starts = [0, ...cuts.map(({ 0: mark, index }) => index + mark.length)];
  return starts.map((start, at) => text.slice(start, cuts[at]?.index));
}
