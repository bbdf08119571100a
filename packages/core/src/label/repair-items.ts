import { FOODS, isWithin, termOf } from '../food/vocabulary/terms';
import { fold } from '../food/words/fold';
import { isEnglishWord } from '../food/words/language';
import { readWord } from '../food/words/read-word';
import { namesTerm, termsOf } from '../food/words/reading';
import { PRINTED_WORD, tokenize, type Token } from '../food/words/tokens';
import { maskBrackets } from './brackets';

function inCaseOf(printed: string, word: string): string {
  const capitals = printed.match(/\p{Lu}/gu)?.length ?? 0;
  if (capitals * 2 > printed.length) return word.toUpperCase();
  const hasCapital =
    /^[\p{Lu}\d]/u.test(printed) || (printed.startsWith('l') && word.startsWith('i'));
  return hasCapital ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

function repairWord(printed: string, isInEnglish: boolean): string {
  const readings = readWord(fold(printed));
  const isSure = readings.every(({ match }) => match === 'exact' || match === 'repaired');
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
export function respell(item: string, isInEnglish: boolean): string {
  return item.replace(PRINTED_WORD, (printed) => repairWord(printed, isInEnglish));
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
export function splitRunOn(item: string): string[] {
  const starts = tokenize(maskBrackets(item))
    .filter((token, index, tokens) => startsAnother(tokens[index - 1], token))
    .map(({ start }) => start);
  return [0, ...starts].map((start, index) => item.slice(start, starts[index]).trim());
}
