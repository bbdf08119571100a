import { fold } from '../../vocabulary/words/fold';
import { PRINTED_WORD } from '../../vocabulary/words/printed-words';
import { readWord } from '../../vocabulary/words/read-word';
import { isEnglishWord, namesTerm, type Reading } from '../../vocabulary/words/reading';
import { isOftenPrinted } from '../../vocabulary/words/repairs';
import { rivalsOf } from '../../vocabulary/words/rivals';
import { shapeOf } from '../../vocabulary/words/slips';
import { tokenize } from '../../vocabulary/words/tokens';

const MISREAD_LIGATURE = /(?<=\b[bc]?)ce(?=ufs?\b|urs?\b)/gi;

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
export function respell(item: string, isInEnglish: boolean): string {
  // The "ment" of "supple-ment" is no misread "meat".
  const isInSoundWord = (at: number) =>
    tokenize(item).some(
      ({ match, start, end }) =>
        match === 'exact' && start <= at && at < end && item.slice(start, end).includes('-'),
    );
  return item
    .replace(PRINTED_WORD, (printed, at: number) =>
      isInSoundWord(at) ? printed : repairWord(printed, isInEnglish),
    )
    .replace(MISREAD_LIGATURE, (letters) => inCaseOf(letters, 'œ'));
}
