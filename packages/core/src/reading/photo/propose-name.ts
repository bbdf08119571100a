import type { Product } from '../../food/product';
import { foodsIn } from '../../vocabulary/mentions';
import { HEADINGS } from '../../vocabulary/pack/headings';
import { SALES_TALK } from '../../vocabulary/pack/sales-talk';
import { ANIMALS, LIFE_STAGES } from '../../vocabulary/pack/statements';
import { foldInPlace } from '../../vocabulary/words/fold';
import { anyOf, wholeWords } from '../label/patterns';
import { isFront, opensList } from './pack-side';
import type { PhotoPrint } from './photo-print';

type Headline = PhotoPrint['headlines'][number];

const LONGEST_NAME = 70;
const ROWS_OVER_LIST = 2;
const MOST_LINES = 4;
const MOST_WORDS = { line: 7, brand: 3 };
/** Lines whose sizes differ by less are one phrase. */
const SAME_SIZE_WITHIN = 0.15;

const NOT_A_NAME = wholeWords(anyOf(...Object.values(HEADINGS), SALES_TALK));
const SAYS_WHOM_FOR = wholeWords(anyOf(...Object.values(ANIMALS), ...Object.values(LIFE_STAGES)));
/** The marks of a sentence, a field, a figure or an address. */
const SMALL_PRINT = /[.!?]$|[:%@/]|\.\w\w|\d{4}/;
const AMOUNT = /(?:\d+ ?x ?)?\d[\d.,]* ?(?:k?g|lbs?|oz|ml|count|pcs)\b/gi;
const ORNAMENT = /[®™*]|^[^\p{L}\d]+|[\s-]+$/gu;

function describesFood(text: string): boolean {
  return foodsIn(text).length > 0 || SAYS_WHOM_FOR.test(foldInPlace(text));
}

function namelike(lines: Headline[]): Headline[] {
  return lines
    .map(({ text, size }) => ({ text: text.replace(AMOUNT, '').replace(ORNAMENT, ''), size }))
    .filter(({ text }) => /\p{L}{3}/u.test(text) && text.split(' ').length <= MOST_WORDS.line)
    .filter(({ text }) => !SMALL_PRINT.test(text) && !NOT_A_NAME.test(foldInPlace(text)));
}

/** On the back, large print is mostly captions, so a name must speak of food or head the list. */
function titleOnBack({ text, headlines }: PhotoPrint): Headline[] {
  const rows = text.split(/\n+/);
  const overList = rows.slice(0, Math.max(0, rows.findIndex(opensList))).slice(-ROWS_OVER_LIST);
  const large = namelike(headlines);
  if (large.some((line) => overList.includes(line.text) || describesFood(line.text))) return large;
  // A sticker has its title in the same type as the rest.
  return namelike(overList.map((row) => ({ text: row, size: 1 })))
    .filter((line) => /^\p{Lu}{3}/u.test(line.text) && describesFood(line.text))
    .slice(0, 1);
}

function nameLinesOf(print: PhotoPrint): Headline[] {
  const lines = isFront(print) ? namelike(print.headlines) : titleOnBack(print);
  const chosen: Headline[] = [];
  for (const line of [...lines]
    .sort((first, second) => second.size - first.size)
    .slice(0, MOST_LINES)) {
    const isNew = chosen.every(({ text }) => text !== line.text);
    if (isNew && phraseOf([...chosen, line]).length <= LONGEST_NAME) chosen.push(line);
  }
  return lines.filter((line) => chosen.includes(line));
}

/** Packs shout, and a list of names shouldn't. */
function phraseOf(lines: Headline[]): string {
  const quieten = (text: string) =>
    text.toLowerCase().replace(/(?:^|[ &-])\p{L}/gu, (initial) => initial.toUpperCase());
  return lines.map(({ text }) => (/\p{Ll}{2}/u.test(text) ? text : quieten(text))).join(' ');
}

/** The brand is the opening phrase, if it is short and says nothing of what the food is. */
function brandAmong(lines: Headline[]): Headline[] {
  const firstSize = lines[0]?.size ?? 0;
  const end = lines.findIndex(({ size }) => Math.abs(size / firstSize - 1) > SAME_SIZE_WITHIN);
  const opening = lines.slice(0, Math.max(0, end));
  const phrase = phraseOf(opening);
  return describesFood(phrase) || phrase.split(' ').length > MOST_WORDS.brand ? [] : opening;
}

export function proposeName(prints: readonly PhotoPrint[]): Pick<Product, 'name' | 'brand'> {
  const frontsFirst = [...prints.filter(isFront), ...prints];
  const lines = frontsFirst.map(nameLinesOf).find(({ length }) => length > 0) ?? [];
  const brand = brandAmong(lines);
  return { name: phraseOf(lines.slice(brand.length)) || null, brand: phraseOf(brand) || null };
}
