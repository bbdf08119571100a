/** For each position, the words that may stand there. */
type Phrase = string[][];
export type Terms = Phrase[];

/** Lists and questions both leave these out, so which of them was typed can make no difference. */
export const UNREAD = new Set(
  'a an the some this that these those my our your his her its their him them'.split(' '),
);

const READ_AS = new Map([
  ['she', 'he'],
  ['they', 'he'],
  ['herself', 'himself'],
  ['itself', 'himself'],
  ['themselves', 'himself'],
  ['we', 'i'],
  ['are', 'is'],
  ['were', 'was'],
  ['have', 'has'],
  ...'one two three four five six seven eight nine ten'
    .split(' ')
    .map((number, at) => [number, String(at + 1)] as const),
]);

/** The form in which lists and questions are compared. A list need give only the singular. */
export function commonForm(word: string): string {
  const singular = word.replace(/(..)ies?$/, '$1y').replace(/([^s])s$/, '$1');
  return READ_AS.get(word) ?? (word.length > 3 ? singular : word);
}

function formsOf(choice: string): string[] {
  if (choice === 'in') return ['in', 'into', 'inside', 'on', 'onto', 'at'];
  if (!choice.endsWith('+')) return [choice];
  const verb = choice.slice(0, -1);
  const stem = verb.replace(/^[^aeiou]*u?[aeiou]([bdgmnpt])$/, '$&$1').replace(/([^e])e$/, '$1');
  const past = stem.replace(/e$/, '').replace(/([^aeiou])y$/, '$1i');
  return [verb, `${past}ed`, `${stem}ing`, ...(/[cs]h$/.test(verb) ? [`${verb}es`] : [])];
}

/**
 * Reads a list of phrases between commas. A slash separates words that can replace each other,
 * "choke+" stands for choke, choked and choking, and "in" for any preposition of place.
 */
export function terms(list: string): Terms {
  return list.split(',').map((phrase) =>
    phrase
      .trim()
      .split(/\s+/)
      .filter((choices) => !UNREAD.has(choices))
      .map((choices) => choices.split('/').flatMap(formsOf).map(commonForm)),
  );
}

export function wordSet(list: string): Set<string> {
  return new Set(terms(list).flat(2));
}

/** Any one of the words, which may be set on several lines. */
export function anyOf(words: string): string {
  return words.trim().replace(/\s+/g, '/');
}

/** Any whole number from `least` to `most`. */
export function between(least: number, most: number): string {
  return Array.from({ length: most - least + 1 }, (_, at) => least + at).join('/');
}
