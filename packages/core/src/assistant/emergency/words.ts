import type { Terms } from './terms';

export interface Word {
  text: string;
  clause: number;
  sentence: number;
}

/** Where a phrase occurs. `end` is the index after its last word. */
export interface Mention {
  start: number;
  end: number;
  clause: number;
  sentence: number;
}

const SHORTHAND: [RegExp, string][] = [
  [/['’‘`\u0300-\u036f\u00ad\u200b-\u200d]/g, ''],
  [/&/g, ' and '],
  [/\b(can ?not|couldnt|could not|unable to|(not|isnt) able to|can (barely|hardly))\b/g, 'cant'],
  [/\b(will not|wouldnt|refuses to|refusing to)\b/g, 'wont'],
  [/\b(is|are|was|has|have|had|do|does|did|ai)nt\b/g, 'not'],
  [/\b(s?he)s\b/g, '$1 is'],
];

// Owners often leave out punctuation, so these words begin a clause too.
const CONJUNCTIONS = new Set(['and', 'but', 'now', 'then', 'because', 'though', 'however']);

export function wordsOf(question: string, respell: (typed: string) => string): Word[] {
  const plain = SHORTHAND.reduce(
    (text, [typed, meant]) => text.replace(typed, meant),
    question.replace(/´/g, '').normalize('NFKD').toLowerCase().replace(/\s+/g, ' '),
  );

  const words: Word[] = [];
  let clause = 0;
  let sentence = 0;
  for (const token of plain.match(/[a-z]+|\d+(?:[.,]\d+)?|[.!?,;:]/g) ?? []) {
    const isWord = /\w/.test(token);
    if (!isWord || CONJUNCTIONS.has(token)) clause += 1;
    if ('.!?'.includes(token)) sentence += 1;
    if (isWord) words.push({ text: respell(token), clause, sentence });
  }
  return words;
}

export function mentionsOf(phrases: Terms, words: Word[]): Mention[] {
  const used = new Set(words.map(({ text }) => text));
  const possible = phrases.filter(([first]) => first?.some((choice) => used.has(choice)));
  return words.flatMap(({ clause, sentence }, start) =>
    possible
      .filter((phrase) =>
        phrase.every((choices, offset) => {
          const word = words[start + offset];
          return word?.sentence === sentence && choices.includes(word.text);
        }),
      )
      .map(({ length }) => ({ start, end: start + length, clause, sentence })),
  );
}
