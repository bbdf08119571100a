import { HEADINGS } from '../../vocabulary/pack/headings';
import { GRAMMAR } from '../../vocabulary/terms/grammar';
import { allNames, type Names } from '../../vocabulary/terms/term';
import { fold } from '../../vocabulary/words/fold';
import { isKnownWord, sensesOf } from '../../vocabulary/words/lexicon';

function opensWithCapital(names: Names): string {
  const capitalised = allNames(names).map((name) => name.charAt(0).toUpperCase() + name.slice(1));
  return `(?=(?:${capitalised.join('|')})[: ])`;
}

const endOfALine = '(?<=[\\p{Ll})%])';
const CLAIM_RUN_IN = new RegExp(opensWithCapital(GRAMMAR.without) + endOfALine, 'gu');
const CLAIM_AFTER_A_SPACE = new RegExp(
  `${endOfALine} ${opensWithCapital(GRAMMAR.withoutAny)}`,
  'gu',
);
const WORDS_RUN_TOGETHER = /(?:\p{Lu}|(?<!\p{L})\p{Ll})\p{Ll}{2,30}(?=(\p{Lu}\p{Ll}{2,30}))/gu;
const LIST_HEADINGS = new Set(allNames(HEADINGS.ingredients).map(fold));

function isOfASentence(word: string): boolean {
  return sensesOf(word).some(({ role }) => role === 'prose');
}

/** Two words of a list stay together, since OCR loses spaces too: "BrownRice". */
function breakAfter(head: string, tail: string): string {
  const [first, second] = [fold(head), fold(tail)];
  if (isKnownWord(first + second)) return head;
  if (LIST_HEADINGS.has(first)) return `\n${head}: `;
  const opensOtherPrint = isKnownWord(first) !== isKnownWord(second);
  return opensOtherPrint || [first, second].some(isOfASentence) ? `${head}\n` : head;
}

/** Capitals show where a shop's lines began: "Loved by dogsFree from soyaIngredientsLamb". */
export function restoreLineBreaks(text: string): string {
  return text
    .replace(CLAIM_RUN_IN, '\n\n')
    .replace(CLAIM_AFTER_A_SPACE, '\n')
    .replace(WORDS_RUN_TOGETHER, breakAfter);
}
