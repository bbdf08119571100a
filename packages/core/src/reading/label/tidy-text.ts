import { HEADINGS, MINOR_INGREDIENTS } from '../../vocabulary/pack/headings';
import { PACK_WORDS } from '../../vocabulary/pack/pack-words';
import { allNames } from '../../vocabulary/terms/term';
import { isFood } from '../../vocabulary/terms/terms';
import { isBrokenWord } from '../../vocabulary/words/broken-words';
import { fold } from '../../vocabulary/words/fold';
import { isKnownWord, sensesOf } from '../../vocabulary/words/lexicon';
import { PRINTED_WORD } from '../../vocabulary/words/printed-words';
import { readAsSpelt } from '../../vocabulary/words/read-word';
import { namesTerm, type Reading } from '../../vocabulary/words/reading';
import { once, remember } from '../../vocabulary/words/remember';
import { foodsWithALetterBetween } from '../../vocabulary/words/rivals';
import { countSlips, lookAlikesOf, nearestWords } from '../../vocabulary/words/slips';
import { restoreLineBreaks } from './lost-line-breaks';
import { anyOf } from './patterns';
import { plainText } from './plain-text';

const { contains, lessThan, orLess, of } = MINOR_INGREDIENTS;
const share = '[\\d.]{1,4}\\s?%';
const smallShare = `(?:${anyOf(lessThan)}\\s${share}|${share}\\s?${anyOf(orLess)})`;
const MINOR_LEAD_IN = new RegExp(
  `(?:${anyOf(contains)}\\s)?${smallShare}(?:\\s${anyOf(of)}\\b:?|:) ?`,
  'gi',
);
const HYPHEN_BREAK = /(?<!\p{L})(\p{L}{2,30}) ?-(\s{1,2})(?=(\p{L}{2,30}))/gu;
const TWO_WORDS_AND_A_VALUE = /(?<!\p{L})(\p{L}{2,10}) (\p{L}{2,10})(?=:? [\d.,]{1,5} ?%)/gu;
/** A percentage in which OCR has put a letter for a digit: "1O,2 %", "l5%". */
const MISREAD_SHARE = /(?<![\p{L}\d])(?=[oil.,]{0,3}\d)[\doil]{1,2}(?:[.,][\doil]{1,2})?(?= ?%)/giu;
/** The same in a dose or a dye's number: "15O mg", "Red 4O". */
const MISREAD_NUMBER = /(?<![\p{L}\d])\d[\do]{1,4}(?= ?mg|[\s,.;)]|$)/giu;
const ZERO_AMONG_INITIALS = /(?<=\b[A-Z]\.)0(?=\.[A-Za-z]\b)/g;
const DOUBLED_DECIMAL_MARK = /(?<=\d)(?:\.,|,\.)(?=\d{1,2} ?%)/g;
const MARK_IN_A_WORD = /(?<![^\s(,])(\p{L}{0,12})[.'](?!s\b)(\p{L}{1,12})(?![\p{L}'])/giu;
const DOMAIN = /(?<![\p{L}\d])([\p{L}\d]{3,40}) ?\.com\b(?:[./][^\s,;)]*)?/giu;
const LONGEST_ABBREVIATION = 4;
const SHORTEST_PACK_WORD = 5;
/** In letters. Its start and its end must be sound. */
const GARBLED_HEADING = { shortest: 10, start: 4, end: 2, slips: 3 };

const packWords = once(
  () => new Set(PACK_WORDS.flatMap(allNames).flatMap((name) => fold(name).split(' '))),
);

const LIST_HEADINGS = allNames(HEADINGS.ingredients).map(fold);

/** Thin strokes in bold type run together, which takes several letters at once: "COMPOSmON". */
function headingMeantBy(word: string): string | undefined {
  return LIST_HEADINGS.find(
    (heading) =>
      heading.startsWith(word.slice(0, GARBLED_HEADING.start)) &&
      heading.endsWith(word.slice(-GARBLED_HEADING.end)) &&
      heading.length >= GARBLED_HEADING.shortest &&
      countSlips(word, heading) <= GARBLED_HEADING.slips,
  );
}

/** A slip that could as well be a food is left for the matcher to weigh. */
const packWordMeantBy = remember((word): string | null => {
  if (/\d$|^\d\d/.test(word) || readAsSpelt(word)) return null;
  const lookAlikes = lookAlikesOf(word);
  const candidates = lookAlikes.length > 0 ? lookAlikes : nearestWords(word);
  if (candidates.length === 0) return headingMeantBy(word) ?? null;
  if (candidates.flatMap(sensesOf).some(({ term }) => term && isFood(term))) return null;
  return (
    candidates.find((known) => known.length >= SHORTEST_PACK_WORD && packWords().has(known)) ?? null
  );
});

/** A hyphen can also stand for a shared word, as in "kip- en rundervet", and then it stays. */
function mendHyphenBreak(whole: string, head: string, space: string, tail: string): string {
  const [first, second] = [fold(head), fold(tail)];
  if (packWords().has(first + second) || isBrokenWord(first, second, true)) return head;
  if (!space.includes('\n') || whole.includes(' -')) return whole;
  if (!isKnownWord(first) && !isKnownWord(second)) return head;
  return second.length > 3 ? `${head}-` : `${head}- `;
}

/** Glare takes a letter out of a nutrient's name and leaves a gap: "Moi ture 78%". */
function mendSplitName(whole: string, head: string, tail: string): string {
  const joined = fold(head + tail);
  if (isKnownWord(fold(head)) && isKnownWord(fold(tail))) return whole;
  return packWords().has(joined) ? joined : (packWordMeantBy(joined) ?? whole);
}

/** A faint letter reads as a speck, which would cut a food's name into harmless words: "sal.on". */
function markLostLetter(whole: string, head: string, tail: string): string {
  if (head !== '' && whole.length <= LONGEST_ABBREVIATION) return whole;
  const couldBeFood = foodsWithALetterBetween(fold(head), fold(tail)).length > 0;
  return couldBeFood ? `${head}\ufffd${tail}` : whole;
}

/** OCR's "com" is corn, so "example.com" loses its ending, while "rice.com" may be two foods. */
function dropDomain(whole: string, name: string): string {
  const isOfAList = (reading: Reading) =>
    namesTerm(reading) || reading.senses.some(({ role }) => role === 'treated');
  return readAsSpelt(fold(name))?.some(isOfAList) ? whole : `${name}.`;
}

/** Removes what web pages, line breaks and OCR add, and mends slips in headings and nutrients. */
export function tidyText(text: string): string {
  return restoreLineBreaks(plainText(text))
    .replace(DOMAIN, dropDomain)
    .replace(HYPHEN_BREAK, mendHyphenBreak)
    .replace(MARK_IN_A_WORD, markLostLetter)
    .replace(MISREAD_SHARE, (figure) => figure.replace(/o/gi, '0').replace(/[il]/gi, '1'))
    .replace(MISREAD_NUMBER, (figure) => figure.replace(/o/gi, '0'))
    .replace(ZERO_AMONG_INITIALS, 'O')
    .replace(DOUBLED_DECIMAL_MARK, '.')
    .replace(/\bU\.[1l]\./g, 'U.I.')
    .replace(MINOR_LEAD_IN, '')
    .replace(TWO_WORDS_AND_A_VALUE, mendSplitName)
    .replace(PRINTED_WORD, (word) => packWordMeantBy(fold(word)) ?? word)
    .trim();
}
