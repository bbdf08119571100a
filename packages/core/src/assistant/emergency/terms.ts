/** For each position, the words that may stand there. */
type Phrase = string[][];
export type Terms = Phrase[];

/** Lists and questions are folded alike, so a list gives only the singular. */
export function withoutPlural(word: string): string {
  return word.length > 3 ? word.replace(/(..)ies?$/, '$1y').replace(/([^s])s$/, '$1') : word;
}

/** Reads a list of phrases between commas. A slash separates words that can replace each other. */
export function terms(list: string): Terms {
  return list.split(',').map((phrase) =>
    phrase
      .trim()
      .split(/\s+/)
      .map((choices) => choices.split('/').map(withoutPlural)),
  );
}
