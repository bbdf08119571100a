import { isRecognised, mentionsIn } from '../../vocabulary/mentions';
import { GRAMMAR } from '../../vocabulary/terms/grammar';
import { NUTRIENTS } from '../../vocabulary/terms/nutrients';
import { FOODS, isWithin, termOf } from '../../vocabulary/terms/terms';
import { fold } from '../../vocabulary/words/fold';
import { isEnglish, isEnglishWord } from '../../vocabulary/words/language';
import { readWord } from '../../vocabulary/words/read-word';
import { namesTerm, termsOf, type Reading } from '../../vocabulary/words/reading';
import { isOftenPrinted } from '../../vocabulary/words/repairs';
import { rivalsOf } from '../../vocabulary/words/rivals';
import { shapeOf } from '../../vocabulary/words/slips';
import { isLink, PRINTED_WORD, tokenize, type Token } from '../../vocabulary/words/tokens';
import { maskBrackets } from './brackets';
import { anyOf, textAfter, textBefore } from './patterns';

const AFTER_BRACKETS = new RegExp(`(?<=_) (?:${anyOf(GRAMMAR.and)} )?(?=[a-z]{3})`, 'gi');
const MISREAD_LIGATURE = /(?<=\b[bc]?)ce(?=ufs?\b|urs?\b)/gi;
const ENDS_WITH_AMOUNT = /\d[^()[\]]{0,8}[)\]]$/;
const CLASS_AND_NAME = /^([^:([]{3,30}): ?((?:\p{L}{4}|E-?\d{3}).*)$/u;

function inCaseOf(printed: string, word: string): string {
  const capitals = printed.match(/\p{Lu}/gu)?.length ?? 0;
  if (capitals * 2 > printed.length) return word.toUpperCase();
  const hasCapital =
    /^[\p{Lu}\d]/u.test(printed) || (printed.startsWith('l') && word.startsWith('i'));
  return hasCapital ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

/** An unknown word near a plain one is often just spelt another way, as "pasteurized" is. */
function isSurelyMeant(reading: Reading, printed: string): boolean {
  if (reading.match !== 'repaired') return reading.match === 'exact';
  if (rivalsOf(reading, printed).length > 0) return false;
  return (
    namesTerm(reading) ||
    isOftenPrinted(reading.word) ||
    shapeOf(fold(printed)).includes(shapeOf(reading.word))
  );
}

function repairWord(printed: string, isInEnglish: boolean): string {
  const readings = readWord(fold(printed));
  const isSure = readings.every((reading) => isSurelyMeant(reading, printed));
  const isAsPrinted = readings.length === 1 && readings[0]?.match === 'exact';
  // The lexicon holds words without their accents, so only English ones can be written back.
  if (
    isAsPrinted ||
    !isSure ||
    !isInEnglish ||
    !readings.every(isEnglishWord) ||
    /\d\d|\d$/.test(printed)
  )
    return printed;
  return readings.map(({ word }) => inCaseOf(printed, word)).join(' ');
}

/** Respells what OCR surely misread or ran together: "Ch1cken", "BrownRice". */
function respell(item: string, isInEnglish: boolean): string {
  return item
    .replace(MISREAD_LIGATURE, (letters) => inCaseOf(letters, 'œ'))
    .replace(PRINTED_WORD, (printed) => repairWord(printed, isInEnglish));
}

/** Foods that only ever open a name. "Milk" doesn't, as in "goat milk", nor "syrup" or "grass". */
function opensIngredient(id: string): boolean {
  const { kind, mayHide } = termOf(id);
  return (
    id in FOODS &&
    !kind &&
    !mayHide &&
    id !== 'plants' &&
    (isWithin(id, 'animals') || isWithin(id, 'plants'))
  );
}

function startsAnother(previous: Token | undefined, token: Token): boolean {
  if (!previous || token.gap !== '' || token.start === previous.start || !namesTerm(previous))
    return false;
  const isSameFood = (id: string) => termsOf(previous).some((other) => isWithin(id, other));
  return (
    isEnglishWord(token) &&
    isEnglishWord(previous) &&
    termsOf(token).some((id) => opensIngredient(id) && !isSameFood(id))
  );
}

/** Splits where a comma was lost between two foods: "salmon oil rice". */
function splitRunOn(item: string): string[] {
  const starts = tokenize(maskBrackets(item))
    .filter((token, index, tokens) => startsAnother(tokens[index - 1], token))
    .map(({ start }) => start);
  return [0, ...starts].map((start, index) => item.slice(start, starts[index]).trim());
}

/** A share or a code in brackets ends an ingredient, even if its comma was lost: "oats (4%) salt". */
function splitAfterAmounts(item: string): string[] {
  const cuts = [...maskBrackets(item).matchAll(AFTER_BRACKETS)].filter(({ 0: joint, index }) => {
    const rest = textAfter(item, index + joint.length);
    return (
      ENDS_WITH_AMOUNT.test(textBefore(item, index)) &&
      !isLink(tokenize(rest)[0]) &&
      (isRecognised(rest) || /[([]/.test(rest))
    );
  });
  const starts = [0, ...cuts.map(({ 0: joint, index }) => index + joint.length)];
  return starts.map((start, at) => item.slice(start, cuts[at]?.index));
}

/** What comes before a colon is an additive's class, or what is left of a heading. */
function withoutClass(item: string): string {
  const [caption = '', name = ''] = CLASS_AND_NAME.exec(item)?.slice(1) ?? [];
  return name !== '' && mentionsIn(caption).every(({ id }) => id in NUTRIENTS) ? name : item;
}

/** The edge of a printed frame reads as a bracket that never closes. */
function withoutFrameLines(item: string): string {
  const strays = maskBrackets(item);
  return item.replace(/\[/g, (bracket, index: number) =>
    strays[index] === bracket ? '' : bracket,
  );
}

export function repairItems(items: string[], fromPhoto: boolean): string[] {
  if (!fromPhoto) return items.length === 1 ? items.flatMap(splitRunOn) : items;
  const isInEnglish = isEnglish(items);
  return items
    .map((item) => respell(withoutClass(withoutFrameLines(item)), isInEnglish))
    .flatMap(splitAfterAmounts)
    .flatMap(splitRunOn);
}
