import { allNames } from '../food/vocabulary/term';
import { isBrokenWord } from '../food/words/broken-words';
import { fold } from '../food/words/fold';
import { isKnownWord } from '../food/words/lexicon';
import { readWord } from '../food/words/read-word';
import { once, remember } from '../food/words/remember';
import { allowedSlips, countSlips, shapeOf } from '../food/words/slips';
import { PRINTED_WORD } from '../food/words/tokens';
import { HEADINGS } from './wording/headings';
import { CRUDE, NUTRIENT_NAMES } from './wording/nutrients';

const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  nbsp: ' ',
  '#39': "'",
};
const HYPHEN_BREAK = /(?<!\p{L})(\p{L}{2,30}) ?-(\s{1,2})(?=(\p{L}{2,30}))/gu;
const SHORTEST_KEYWORD = 5;

const keywords = once(() => {
  const { ingredients, additives, analysis } = HEADINGS;
  const names = [ingredients, additives, analysis, CRUDE, ...Object.values(NUTRIENT_NAMES)].flatMap(
    allNames,
  );
  const german = Object.values(NUTRIENT_NAMES).flatMap(({ de }) => allNames({ de }));
  const compounds = [...german, 'Protein'].flatMap((name) => [`roh${name}`, `${name}gehalt`]);
  const words = [...names, ...compounds].flatMap((name) => fold(name).split(' '));
  return new Set(words.filter((word) => word.length >= SHORTEST_KEYWORD));
});

const keywordMeantBy = remember((word): string | null => {
  if (word.length < SHORTEST_KEYWORD - 1 || /\d$|^\d\d/.test(word) || keywords().has(word))
    return null;
  if (readWord(word).every(({ match }) => match === 'exact')) return null;
  const shape = shapeOf(word);
  const isWithin = (slips: number) => (keyword: string) =>
    Math.abs(keyword.length - word.length) <= 2 &&
    Math.min(countSlips(word, keyword), countSlips(shape, shapeOf(keyword))) <= slips;
  return (
    [...keywords()].find(isWithin(1)) ?? [...keywords()].find(isWithin(allowedSlips(word))) ?? null
  );
});

/** A hyphen can also stand for a shared word, as in "kip- en rundervet", and then it stays. */
function mendHyphenBreak(whole: string, head: string, space: string, tail: string): string {
  const [first, second] = [fold(head), fold(tail)];
  if (keywords().has(first + second) || isBrokenWord(first, second, true)) return head;
  if (!space.includes('\n') || whole.includes(' -')) return whole;
  if (!isKnownWord(first) && !isKnownWord(second)) return head;
  return second.length > 3 ? `${head}-` : `${head}- `;
}

/** Removes what web pages, line breaks and OCR add, and mends slips in headings and nutrients. */
export function tidyText(text: string): string {
  return text
    .replace(/[®™©]/g, ' ')
    .normalize('NFKC')
    .replace(/&(amp|lt|gt|quot|nbsp|#39);/g, (entity, name: string) => ENTITIES[name] ?? entity)
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]|<br ?\/?>/g, '\n')
    .replace(/\u00ad\n?|[\u200b-\u200f\ufeff]|<\/?[a-z]{1,6}>/g, '')
    .replace(/\b(?:https?:\/\/|www\.)[^\s,;)]+/gi, ' ')
    .replace(/[‐‑‒–—−]/g, '-')
    .replace(/[‘’`´]/g, "'")
    .replace(/(?:[^\S\n]|[_\p{Cc}](?<!\n))+/gu, ' ')
    .replace(/\.(?: ?\.){2,}/g, '…')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(HYPHEN_BREAK, mendHyphenBreak)
    .replace(PRINTED_WORD, (word) => keywordMeantBy(fold(word)) ?? word)
    .trim();
}
