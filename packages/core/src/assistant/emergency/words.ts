import { fold } from '../../vocabulary/words/fold';
import { UNREAD, type Terms } from './terms';

export interface Word {
  text: string;
  typed: string;
  /** Whether it follows a word such as "a", "some" or "him". */
  isDetermined: boolean;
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

/** In order, these bring the many ways to say one thing down to the one that the lists use. */
const SHORTHAND: [RegExp, string][] = [
  [/\b(s?he)'?s\b|\b(it|that|what|there)'s\b/g, '$1$2 is'],
  [/'s\b|['\u200c\u200d]/g, ''],
  [/&/g, ' and '],
  [/([a-z])\1{2,}/g, '$1$1'],
  [/\b(is|are|was|were|has|have|had|do|does|dos|dose|did|ai)nt\b/g, 'not'],
  [/\b(can ?not|couldnt|could not|can (barely|barley|hardly|no longer))\b/g, 'cant'],
  [/\b(unable|inability|(not|no longer|barely|hardly)( been| being)? able) to\b/g, 'cant'],
  [/\b(will not|would ?no?t|refus(es?|ed|ing) to|not want(ing)? to|not wanna)\b/g, 'wont'],
  [/\b(not|cant|wont)( (even|really|been|currently|actually|seem to|appear to))+\b/g, '$1'],
  [/\b(not|cant|wont) (stop|stopped|quit)(?= [a-z]+ing\b)/g, 'keeps'],
  [/\bbit (him|her|them)(?= *($|[.,!?]| (on|in|and)\b))/g, 'got bitten'],
  [/\b((a|little|tiny|small) bit|bit(?= of\b))\b/g, 'little'],
  [
    /\b(1[0-6]|\d|two|three|four|five|six|seven|eight|nine|ten)[ -]?(day|week|wk)s?([ -]old\b|(?= (pup|kitten)))/g,
    'baby',
  ],
  [/\b(\d+(\.\d)?|[a-z]+(?=[ -]))[ -]?(week|month|mo|year|yr)s?[ -]old\b/g, 'old'],
  [/\b(\d+|one|two|three|four|once|twice|times) a (?=day|week|month)/g, '$1 per '],
  [/\b(yellow|gr[ae]y|green|black|pink|red)d?(ish|y)\b/g, '$1'],
  [/\b(whit|purpl|pal|blu)e?ish\b/g, '$1e'],
  [/\bin 20\d\d\b/g, 'long ago'],
  [/\b(\d+)[.,]\d+/g, '$1'],
];

// Owners often leave out punctuation, so these words begin a clause too.
const CONJUNCTIONS = new Set(['and', 'but', 'now', 'then', 'because', 'though', 'however']);

const DENIED_LIST =
  /\b(no|not|wont|cant)((?:,? (?!(?:and|but|if|is|he|she|know|sure|idea|just|only|now|keeps|no|not|wont|cant)\b)[a-z]+){1,7}),? n?or\b/g;

/** "Won't eat, drink or move" becomes "wont eat, wont drink, wont move". */
function withDenialsSpelledOut(text: string): string {
  return text.replace(DENIED_LIST, (_list, denial: string, items: string) =>
    [...items.split(/,| n?or\b/), ''].map((item) => denial + item).join(', '),
  );
}

/** Undoes the slips of hurried typing. */
export interface Corrector {
  part: (typed: string) => string[];
  respell: (typed: string) => string;
}

export function wordsOf(question: string, { part, respell }: Corrector): Word[] {
  const plain = SHORTHAND.reduce(
    (text, [typed, meant]) => text.replace(typed, meant),
    fold(question.replace(/[’‘`´]/g, "'")).replace(/\s+/g, ' '),
  );
  const tokens =
    withDenialsSpelledOut(plain)
      .match(/[a-z]+|\d+|[.!?,;:()]/g)
      ?.flatMap(part) ?? [];

  const words: Word[] = [];
  let clause = 0;
  let sentence = 0;
  for (const [at, typed] of tokens.entries()) {
    const isWord = /\w/.test(typed);
    if (!isWord || CONJUNCTIONS.has(typed)) clause += 1;
    if ('.!?'.includes(typed)) sentence += 1;
    if (!isWord || UNREAD.has(typed)) continue;
    const isDetermined = UNREAD.has(tokens[at - 1] ?? '');
    words.push({ text: respell(typed), typed, isDetermined, clause, sentence });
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

/** Negative where the two overlap. */
export function wordsBetween(one: Mention, other: Mention): number {
  return Math.max(one.start - other.end, other.start - one.end);
}

export function clearOf(mentions: Mention[], others: Mention[]): Mention[] {
  return mentions.filter((mention) => others.every((other) => wordsBetween(mention, other) >= 0));
}
