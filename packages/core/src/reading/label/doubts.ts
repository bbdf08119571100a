import type { Doubt } from '../../food/product';
import { isUnknownFood } from '../../vocabulary/mentions';
import { LIST_GOES_ON } from '../../vocabulary/pack/headings';
import { KNOWN_LETTERS } from '../../vocabulary/terms/grammar';
import { OFTEN_MISREAD } from '../../vocabulary/terms/often-printed';
import { fold } from '../../vocabulary/words/fold';
import { wordsIn } from '../../vocabulary/words/language';
import { isPart } from '../../vocabulary/words/reading';
import { hasRole, type Token } from '../../vocabulary/words/tokens';
import { maskBrackets } from './brackets';
import { endsInMidair } from './passages';
import { anyOf, wholeWords } from './patterns';

/** In typed text an unknown word is mostly a rare herb. In a photo it may be a misread allergen. */
const MOST_UNKNOWN_SHARE = { typed: 0.25, photo: 0.08 };
const LEAST_FOREIGN_SHARE = 0.2;
const FOREIGN_LETTER = new RegExp(`(?![${KNOWN_LETTERS}])\\p{L}`, 'iu');
const GOES_ON = wholeWords(anyOf(LIST_GOES_ON));
/** Dots that lead to a figure leave nothing out. */
const ELLIPSIS = /…(?! ?\d)/;

function isUnknown({ match }: Token): boolean {
  return match === 'unknown';
}

function isForeign(items: string[], words: Token[], fromPhoto: boolean): boolean {
  const foreignWords = words.filter((word) => word.match === 'exact' && hasRole(word, 'foreign'));
  const hasForeignLetters =
    items.filter((item) => FOREIGN_LETTER.test(item)).length > Number(fromPhoto);
  const unread = foreignWords.length + words.filter(({ match }) => match !== 'exact').length;
  return (
    (foreignWords.length > 0 || hasForeignLetters) && unread >= words.length * LEAST_FOREIGN_SHARE
  );
}

/** "Beet" and "beet meal" are likely beef, misread. "Beet pulp" is not. */
function mayBeMisread(item: string): boolean {
  const others = wordsIn(item).filter(({ word }) => !OFTEN_MISREAD.includes(word));
  return (
    others.length < wordsIn(item).length &&
    others.every((word) => isPart(word) || hasRole(word, 'treated'))
  );
}

function isGarbled(items: string[], words: Token[], fromPhoto: boolean): boolean {
  if (items.some((item) => item.includes('\ufffd'))) return true;
  const unknownCount = words.filter(isUnknown).length;
  if (fromPhoto)
    return (
      unknownCount > words.length * MOST_UNKNOWN_SHARE.photo ||
      items.some(isUnknownFood) ||
      items.some(mayBeMisread)
    );
  return (
    unknownCount > words.length * MOST_UNKNOWN_SHARE.typed &&
    (unknownCount > 1 || items.some(isUnknownFood))
  );
}

/** Whether the vocabulary knows enough of these words for "not listed" to mean anything. */
export function doubtsAboutWords(items: string[], fromPhoto: boolean): Doubt[] {
  const words = items.flatMap(wordsIn);
  if (isForeign(items, words, fromPhoto)) return ['unsupported-language'];
  return isGarbled(items, words, fromPhoto) ? ['garbled'] : [];
}

export function saysListGoesOn(text: string): boolean {
  return ELLIPSIS.test(text) || GOES_ON.test(fold(maskBrackets(text)));
}

/** A list that stops in mid-phrase, or starts or ends inside brackets, has lost some of itself. */
export function looksCutOff(list: string, endsWithStop: boolean): boolean {
  const strays = maskBrackets(list);
  const startsInside = /^,|^[^_(]{0,40}[)\]]/.test(strays) && !/^\d\)/.test(strays);
  return startsInside || (!endsWithStop && (endsInMidair(list) || /[([]/.test(strays)));
}
