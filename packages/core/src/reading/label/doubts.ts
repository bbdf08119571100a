import type { Doubt } from '../../food/product';
import { isUnknownFood, strangeWordsIn } from '../../vocabulary/mentions';
import { LIST_GOES_ON } from '../../vocabulary/pack/headings';
import { KNOWN_LETTERS } from '../../vocabulary/terms/grammar';
import { OFTEN_MISREAD } from '../../vocabulary/terms/often-printed';
import { maskBrackets } from '../../vocabulary/words/brackets';
import { fold } from '../../vocabulary/words/fold';
import { isCounted, languagesOf, wordsIn } from '../../vocabulary/words/language';
import { isPart, namesTerm } from '../../vocabulary/words/reading';
import { hasRole, isUnderstood, type Token } from '../../vocabulary/words/tokens';
import { isBrief, readsAsIngredient, type Item } from './items';
import { DOSE, hasHeading, type Passage } from './passages';
import { anyOf, wholeWords } from './patterns';
import { endsInMidair, textOf, wordsOf } from './pieces';
import { countFoods, FOOTNOTE } from './sentences';

/** In typed text an unknown word is mostly a rare herb. In a photo it may be a misread allergen. */
const MOST_UNKNOWN_SHARE = { typed: 0.25, photo: 0.08 };
const LEAST_FOREIGN_SHARE = 0.2;
const FOREIGN_LETTER = new RegExp(`(?![${KNOWN_LETTERS}])\\p{L}`, 'iu');
const GOES_ON = wholeWords(`(?:${anyOf(LIST_GOES_ON)}|\\d more)`);
/** Dots that lead to a figure leave nothing out. */
const ELLIPSIS = /…(?! ?\d)/;
const SHARE_WITHOUT_A_NAME = /\p{L}{5}[.,;]\s?\([\d.,]{1,5} ?%\)[.,;]/u;
const share = '(?:mind?\\.? ?)?[\\d.,]{1,5} ?%';
/** Where a row ends with a share and the next starts with one, a name between them is missing. */
const SHARES_THAT_MEET = new RegExp(`%\\n${share}|%[.,;]\\n${share}[.,;]`, 'i');
/** A bracket that never closes lost the rest of its row, if that ends soon or with a share. */
const ROW_LEFT_OPEN = /\((?:[^,;\n]|,\d){0,30}\n|\(.{0,80}%\n/;
const CLOSES_A_LIST: Passage['followedBy'][] = ['additives', 'analysis', 'ingredients'];

export function isForeign(items: { text: string; words: Token[] }[], strayLetters = 0): boolean {
  const words = items.flatMap((item) => item.words).filter(isCounted);
  const unread = words.filter((word) => !isUnderstood(word));
  const hasForeignWords = unread.some(({ match }) => match === 'exact');
  const hasForeignLetters =
    items.filter(({ text }) => FOREIGN_LETTER.test(text)).length > strayLetters;
  return (
    (hasForeignWords || hasForeignLetters) && unread.length >= words.length * LEAST_FOREIGN_SHARE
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

function isGarbled(items: string[], fromPhoto: boolean): boolean {
  if (items.some((item) => item.includes('\ufffd'))) return true;
  const words = items.flatMap(wordsIn);
  const unknownCount = words.filter(({ match }) => match === 'unknown').length;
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
  const read = items.map((text) => ({ text, words: wordsIn(text) }));
  if (isForeign(read, Number(fromPhoto))) return ['unsupported-language'];
  return isGarbled(items, fromPhoto) ? ['garbled'] : [];
}

/** "Among others lamb, rice" and "lamb, rice and others". */
function admitsToOthers({ pieces }: Passage): boolean {
  const telling = wordsOf(pieces).filter((word) => namesTerm(word) || hasRole(word, 'others'));
  const [first, last] = [telling[0], telling.at(-1)];
  return (
    (hasRole(first, 'others') && hasRole(first, 'including')) ||
    (hasRole(last, 'others') && !last?.isInBrackets)
  );
}

/** A web shop shows only "key ingredients", or folds the rest away behind "Read more". */
function isExcerpt({ section, pieces, sequel }: Passage): boolean {
  const saysListGoesOn = (text: string) =>
    ELLIPSIS.test(text) || GOES_ON.test(fold(maskBrackets(text)));
  return section === 'highlights' || [textOf(pieces), sequel].some(saysListGoesOn);
}

/** A list that stops in mid-phrase, or starts or ends inside brackets, has lost some of itself. */
function looksCutOff({ pieces, items, followedBy }: Passage, fromPhoto: boolean): boolean {
  const last = pieces.at(-1);
  const strays = maskBrackets(textOf(pieces));
  const opening = maskBrackets(items.map(({ text }) => text).join(', '));
  const startsInside =
    strays.startsWith(',') || (/^[^_(]{0,40}[)\]]/.test(opening) && !/^\d\)/.test(strays));
  if (!last || startsInside || countFoods(items) === 0) return true;
  if (last.mark === 'stop') return false;
  // Typed, a comma before the next heading is only untidy.
  const runsIntoAdditives = followedBy === 'additives' && !last.joint.includes('\n');
  const isUntidy =
    (!fromPhoto || runsIntoAdditives) && followedBy !== null && /[,;:-]$/.test(strays);
  return /[([]/.test(strays) || (endsInMidair(last) && !isUntidy);
}

/** A photo must show a list's heading, its end, and every line between. */
function showsWholeList(list: Passage): boolean {
  const { pieces, followedBy, sequel } = list;
  // More ingredients after a full stop suggest that it was a comma.
  const goesOn =
    followedBy === 'list' && ![FOOTNOTE, DOSE, /:/].some((other) => other.test(sequel));
  const endsWithStop = pieces.at(-1)?.mark === 'stop' && !goesOn;
  const hasOtherPrintBelow =
    pieces.at(-1)?.joint === '\n' && (followedBy === 'other' || followedBy === 'claim');
  // The photo's reader leaves an empty line where glare seems to have taken one.
  const lacksALine = textOf(pieces).includes('\n\n');
  return (
    hasHeading(list) &&
    !lacksALine &&
    !ROW_LEFT_OPEN.test(maskBrackets(textOf(pieces))) &&
    !SHARE_WITHOUT_A_NAME.test(textOf(pieces)) &&
    !(pieces.some(({ mark }) => mark === 'comma') && SHARES_THAT_MEET.test(textOf(pieces))) &&
    (endsWithStop || hasOtherPrintBelow || CLOSES_A_LIST.includes(followedBy))
  );
}

export function doubtsAboutList(list: Passage, fromPhoto: boolean): Doubt[] {
  const doubts = doubtsAboutWords(
    list.items.map(({ text }) => text),
    fromPhoto,
  );
  if (doubts.includes('unsupported-language')) return doubts;
  const isPartial =
    isExcerpt(list) ||
    admitsToOthers(list) ||
    looksCutOff(list, fromPhoto) ||
    (fromPhoto && !showsWholeList(list));
  return isPartial ? ['cut-off', ...doubts] : doubts;
}

/** Only the numbered list shows its unknown words, so one in a second recipe must raise a doubt. */
export function doubtsAboutOtherLists(passages: Passage[], main: Passage): Doubt[] {
  const languages = languagesOf(wordsOf(main.pieces));
  const isStrangeName = (item: Item) =>
    isBrief(item) && !/\d/.test(item.text) && strangeWordsIn(item.text).length > 0;
  const hidesAFood = ({ kind, section, items }: Passage) =>
    kind === 'list' &&
    section === main.section &&
    items.filter(readsAsIngredient).length * 2 >= items.length &&
    items.some(isStrangeName) &&
    !isForeign(items) &&
    languagesOf(wordsOf(items)).some((language) => languages.includes(language));
  return passages.slice(passages.indexOf(main) + 1).some(hidesAFood) ? ['garbled'] : [];
}

/** Where rows have lost their ends, "protein 21%" reads as an analysis, and more foods follow it. */
export function doubtsAboutEnd(passages: Passage[], main: Passage): Doubt[] {
  if (main.pieces.at(-1)?.mark === 'stop') return [];
  const later = passages.slice(passages.indexOf(main) + 1);
  const end = later.findIndex(({ section, kind }) => section !== 'analysis' || kind !== 'list');
  const figures = later.slice(0, end === -1 ? later.length : end).flatMap(({ items }) => items);
  return countFoods(figures.filter(readsAsIngredient)) > 1 ? ['cut-off'] : [];
}

/** Text in a language that the vocabulary lacks has no list, and the result should say why. */
export function doubtsWithoutList(passages: Passage[]): Doubt[] {
  return isForeign(passages.flatMap(({ items }) => items)) ? ['unsupported-language'] : [];
}
