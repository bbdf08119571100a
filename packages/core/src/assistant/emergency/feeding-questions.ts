import { FEEDING } from './harmless';
import { PET } from './signs/wording';
import { commonForm, terms, wordSet } from './terms';

const AUXILIARY = 'is|are|do|does|did|can|could|should|shall|may|will|would|must|am';
const SUBJECT = 'i|we|you|u|he|she|they|it|there|this|that|the|a|my|his|her|dogs?|cats?';

/** The ways to begin a question are few, unlike the ways to go on. */
const OPENERS = [
  `(?:what|wat|which|how)(?:['’]?s)?(?: much| many| often| soon| long)?(?: (?:${AUXILIARY}))?`,
  `(?:when|where|why) (?:${AUXILIARY}|to)`,
  `(?:${AUXILIARY})(?= (?:${SUBJECT})\\b)`,
  '(?:ok|okay|safe|alright) to',
  'any|best|recommend|suggest|tips|advice|ideas|thoughts',
];
const OPENER = new RegExp(`\\b(?:${OPENERS.join('|')})\\b`, 'g');

const AUXILIARIES = new Set(AUXILIARY.split('|').map(commonForm));
const FOODS = new Set(
  terms(`${FEEDING}, eat, give, offer`)
    .filter((phrase) => phrase.length === 1)
    .flat(2),
);
/** After one of these a question can end on its food, which "what food settles…" can't. */
const BEFORE_A_LAST_FOOD = wordSet('i, you, he, to, best, any, tips, advice, ideas, thoughts');
/** Besides a food, the words on which a question about one can end. */
const LAST_WORDS = wordSet(`
  him/her/them, now, today, tonight, tomorrow, later, day, instead, best, better, good, ok, okay,
  safe, fine, recommend, try, buy, less, more`);
const BEGINNING_A_REPORT = wordSet(`${PET}/hes/shes/my/our`);
/** These carry a question on, as in "can I feed chicken hearts", so no report begins with one. */
const CARRYING_ON = wordSet(`
  for, with, to, of, in, from, or, if, when, while, after, before, so, until, that/who, cause,
  him/her/them/it, something, anything, head, heart, neck, rib, tongue, lung`);

const MOST_WORDS_TO_THE_FOOD = 8;
const MOST_WORDS_AFTER_THE_FOOD = 6;
/** Each cut costs one more reading of the message. */
const MOST_CUTS = 6;

interface Token {
  text: string;
  start: number;
  end: number;
  isPunctuation: boolean;
}

/** Offsets in the message. Without punctuation, a question has several places where it may end. */
interface Question {
  start: number;
  ends: number[];
}

function tokensOf(message: string): Token[] {
  return Array.from(message.matchAll(/[\p{L}\d]+|[.!?,;:]/gu), ({ 0: typed, index }) => ({
    text: commonForm(typed),
    start: index,
    end: index + typed.length,
    isPunctuation: '.!?,;:'.includes(typed),
  }));
}

function startsOfQuestions(message: string, tokens: Token[]): number[] {
  const beforeAFood = tokens.filter(
    ({ text }, at) => AUXILIARIES.has(text) && FOODS.has(tokens[at + 1]?.text ?? ''),
  );
  return [
    ...Array.from(message.matchAll(OPENER), ({ index }) => index),
    ...beforeAFood.map(({ start }) => start),
  ].sort((one, other) => one - other);
}

function mayEndBefore(next: string, asked: string[]): boolean {
  const last = asked.at(-1) ?? '';
  if (CARRYING_ON.has(next)) return false;
  if (!FOODS.has(last)) return LAST_WORDS.has(last) || (next === 'he' && !CARRYING_ON.has(last));
  return BEGINNING_A_REPORT.has(next) || asked.some((word) => BEFORE_A_LAST_FOOD.has(word));
}

function feedingQuestionAt(start: number, tokens: Token[]): Question[] {
  const rest = tokens.filter((token) => token.start >= start);
  const length = rest.findIndex(({ isPunctuation }) => isPunctuation);
  const clause = length < 0 ? rest : rest.slice(0, length);
  const words = clause.map(({ text }) => text);
  const food = words.slice(0, MOST_WORDS_TO_THE_FOOD).findIndex((word) => FOODS.has(word));
  if (food < 0) return [];

  const latestEnd = food + MOST_WORDS_AFTER_THE_FOOD;
  const lastWords = clause.filter((_, at) => {
    const next = words[at + 1];
    return !next || (at >= food && at <= latestEnd && mayEndBefore(next, words.slice(0, at + 1)));
  });
  return [{ start, ends: lastWords.map(({ end }) => end) }];
}

/**
 * What an owner may have reported, apart from asking about food: the text before each such
 * question, the text after it, and the text round them all. The text is cut, and not its words, so
 * that a report is read exactly as if it had been sent alone.
 */
export function reportsBesideFeedingQuestions(typed: string): string[] {
  const message = typed.toLowerCase().replace(/\s+/g, ' ');
  const tokens = tokensOf(message);
  const questions = startsOfQuestions(message, tokens).flatMap((start) =>
    feedingQuestionAt(start, tokens),
  );

  const before = questions.slice(-MOST_CUTS).map(({ start }) => message.slice(0, start));
  const after = [...new Set(questions.flatMap(({ ends }) => ends))]
    .slice(0, MOST_CUTS)
    .map((end) => message.slice(end));
  const around = questions.reduce((text, { start, ends }) => {
    const end = Math.max(...ends);
    return text.slice(0, start).padEnd(end, '.') + text.slice(end);
  }, message);
  return [...new Set([...before, ...after, around])].filter(
    (report) => report !== message && /\w/.test(report),
  );
}
