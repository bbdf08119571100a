import type { Doubt } from '../food/product';
import { wordsIn } from '../food/words/language';
import { hasRole, type Token } from '../food/words/tokens';
import { maskBrackets } from './brackets';
import { endsInMidair } from './passages';

/** In typed text an unknown word is mostly a rare herb. In a photo it may be a misread allergen. */
const MOST_UNKNOWN_SHARE = { typed: 0.25, photo: 0.08 };
const MOST_UNKNOWN_IN_OWN_LANGUAGE = 0.6;
const NOT_LATIN = /[^\p{Script=Latin}\P{L}μ]/u;

function isUnknown({ match }: Token): boolean {
  return match === 'unknown';
}

function isForeign(words: Token[]): boolean {
  const unread = words.filter(({ match }) => match !== 'exact');
  const foreign = words.filter((token) => hasRole(token, 'foreign') || NOT_LATIN.test(token.word));
  return foreign.length > 0 && foreign.length + unread.length >= words.length * 0.2;
}

function isUnreadable(item: string): boolean {
  const words = wordsIn(item);
  return words.length > 0 && words.every(isUnknown);
}

/** Whether the vocabulary knows enough of these words for "not listed" to mean anything. */
export function doubtsAboutWords(items: string[], fromPhoto: boolean): Doubt[] {
  const words = items.flatMap(wordsIn);
  if (isForeign(words)) return ['unsupported-language'];

  const unknownShare = words.filter(isUnknown).length / words.length;
  const inexactShare = words.filter(({ match }) => match !== 'exact').length / words.length;
  const isGarbled =
    unknownShare > MOST_UNKNOWN_SHARE[fromPhoto ? 'photo' : 'typed'] ||
    inexactShare > MOST_UNKNOWN_IN_OWN_LANGUAGE ||
    items.some((item) => item.includes('\ufffd') || (fromPhoto && isUnreadable(item)));
  return isGarbled ? ['garbled'] : [];
}

/** A list that stops in mid-phrase, or starts or ends inside brackets, has lost some of itself. */
export function looksCutOff(list: string, endsWithStop: boolean): boolean {
  const strays = maskBrackets(list);
  const startsInside = /^[,…]|^[^_(]{0,40}[)\]]/.test(strays) && !/^\d\)/.test(strays);
  return (
    startsInside ||
    list.endsWith('…') ||
    (!endsWithStop && (endsInMidair(list) || /[([]/.test(strays)))
  );
}
