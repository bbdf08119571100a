import { mentionsIn } from '../../vocabulary/mentions';
import { NUTRIENTS } from '../../vocabulary/terms/nutrients';
import { wordsIn } from '../../vocabulary/words/language';
import { isLink, says, tokenize } from '../../vocabulary/words/tokens';
import { maskBrackets } from './brackets';
import { leadsToDenied } from './claims';
import { splitFragments, type Fragment } from './fragments';
import { textBefore } from './patterns';
import type { Section } from './sections';
import { splitItems } from './split-items';

/** A run of lines and sentences that belong together. */
export type Passage = Pick<Fragment, 'kind' | 'text' | 'endsWithStop'>;

/** "With lamb:" opens another list, but "Lamb: 40%" is an ingredient. */
export const CAPTION = /^[^,;:]{1,60}:(?! ?\d[\d.,]* ?%(?: ?[,;]|$))/;
const DOSE = /\d ?(?:mg|mcg|i\.?[ue]|u\.?i)(?![a-z])/i;
const DOSED_ADDITIVE = new RegExp(`^(?:vit|taurin|\\d[ab]\\d{3})[^%]{0,60}?${DOSE.source}`, 'i');
const OPEN_ENDING = /[,;:·•&(/…]$|\p{L}-$/u;
/** No pack is this wide, so a line this long was ended on purpose. */
const LONGEST_WRAPPED_LINE = 160;
const MOST_WORDS_IN_AN_ITEM = 3;
const LEAST_KNOWN_SHARE = 0.7;

/** Whether a text stops where a sentence can't: at a comma, a hyphen or a word such as "and". */
export function endsInMidair(text: string): boolean {
  const tail = textBefore(text, text.length);
  const lastWord = / (\p{L}{2,})$/u.exec(tail)?.[1] ?? '';
  return OPEN_ENDING.test(tail) || isLink(tokenize(lastWord)[0]);
}

function wrapsToNextLine({ text, endsWithStop, precedesEmptyLine }: Fragment): boolean {
  const lineLength = text.length - text.lastIndexOf('\n');
  return !endsWithStop && !precedesEmptyLine && lineLength <= LONGEST_WRAPPED_LINE;
}

function isWellKnown({ text }: Fragment): boolean {
  const words = wordsIn(text);
  return (
    words.filter(({ match }) => match !== 'unknown').length >= words.length * LEAST_KNOWN_SHARE
  );
}

function startsSomethingElse(last: Fragment, { text, isFootnote }: Fragment): boolean {
  return (
    (isFootnote && !last.isFootnote) ||
    DOSED_ADDITIVE.test(text) ||
    CAPTION.test(maskBrackets(text))
  );
}

function continuesList(last: Fragment, next: Fragment): boolean {
  const hasSeveralFoods = next.recognisedItems > 1;
  const wordCount = wordsIn(next.text).length;
  if (!last.endsWithStop && endsInMidair(last.text))
    return next.kind !== 'prose' || hasSeveralFoods;
  if (startsSomethingElse(last, next)) return false;

  if (wrapsToNextLine(last)) {
    if (next.kind === 'noise') return wordCount > 0 || /^[\d(]/.test(next.text);
    return next.kind === 'list' || (next.kind === 'prose' && hasSeveralFoods);
  }
  const isASentence = last.endsWithStop && !hasSeveralFoods && wordCount > MOST_WORDS_IN_AN_ITEM;
  return next.kind === 'list' && isWellKnown(next) && !isASentence;
}

/** An unknown word above a list is a title, unless the list too has one item on each line. */
function leadsIntoList(last: Fragment, next: Fragment): boolean {
  return (
    next.kind === 'list' &&
    (endsInMidair(last.text) || isWellKnown(last) || !next.text.includes(','))
  );
}

/** A line under "No added sugar" is denied with it only if the sentence plainly runs on. */
function continuesClaim(claim: string, { text }: Fragment): boolean {
  const tail = textBefore(claim, claim.length);
  const hasOneOnEachLine = tail.includes(':') && !tail.includes(',');
  return (
    hasOneOnEachLine ||
    leadsToDenied(tokenize(tail).at(-1)) ||
    isLink(tokenize(text)[0]) ||
    says(text, 'or')
  );
}

function continues({ kind, text }: Passage, last: Fragment, next: Fragment): boolean {
  if (kind === 'list') return continuesList(last, next);
  if (!wrapsToNextLine(last)) return false;
  if (kind === 'noise') return leadsIntoList(last, next);
  if (kind === 'prose') return next.kind === 'prose';
  if (endsInMidair(last.text)) return true;
  return next.recognisedItems < 3 && (kind === 'note' || continuesClaim(text, next));
}

/** "Emulsifier:" gives an additive's class, and opens no other list. */
function opensAnotherList({ text }: Fragment): boolean {
  const caption = CAPTION.exec(maskBrackets(text))?.[0];
  return caption !== undefined && mentionsIn(caption).some(({ id }) => !(id in NUTRIENTS));
}

/** OCR reads commas as full stops and loses lines, so a list goes on whatever its words. */
function continuesInPhoto(next: Fragment): boolean {
  const items = splitItems(next.text);
  const runsOn = items.length > 1 || /^\p{Ll}{4}/u.test(next.text);
  const isListLike = next.kind === 'list' || (next.kind === 'noise' && runsOn);
  const isBrief = (item: string) =>
    wordsIn(maskBrackets(item).replace(CAPTION, '')).length <= MOST_WORDS_IN_AN_ITEM;
  return (
    isListLike &&
    items.some(isBrief) &&
    !next.isFootnote &&
    !DOSE.test(next.text) &&
    !opensAnotherList(next)
  );
}

/** A line that had room for the next word was ended on purpose, as a title is. */
function isTitleAbove({ text }: Passage, next: Fragment): boolean {
  const [nextLine = ''] = next.text.split('\n');
  const hadRoom = text.length + nextLine.indexOf(' ') < nextLine.length;
  return hadRoom && !/[,;\n]/.test(text) && !endsInMidair(text) && next.text.includes(',');
}

/** A full stop inside a list is a misread comma, or this label's way of writing one. */
function jointAfter({ text, endsWithStop }: Fragment): string {
  if (endsWithStop) return ', ';
  return endsInMidair(text) && !text.endsWith(',') ? ' ' : '\n';
}

function canOpenList({ kind, text, recognisedItems }: Fragment): boolean {
  return recognisedItems > 0 || (kind === 'noise' && wordsIn(text).length > 0);
}

/** `photographed` is the kind of section, or null for typed text. */
function joins(
  passage: Passage,
  last: Fragment,
  next: Fragment,
  photographed: Section['kind'] | null,
): boolean {
  if (
    photographed === 'opening' &&
    ['list', 'noise'].includes(passage.kind) &&
    isTitleAbove(passage, next)
  )
    return false;
  const isHeadedList =
    (photographed === 'ingredients' || photographed === 'highlights') && passage.kind === 'list';
  return continues(passage, last, next) || (isHeadedList && continuesInPhoto(next));
}

/** Under a heading that promises a list, the first words are one whatever they look like. */
export function splitPassages(section: Section, fromPhoto: boolean): Passage[] {
  const promisesList = section.kind !== 'opening' && section.kind !== 'other';
  const passages: Passage[] = [];
  splitFragments(section.text).forEach((next, index, fragments) => {
    const passage = passages.at(-1);
    const last = fragments[index - 1];
    if (passage && last && joins(passage, last, next, fromPhoto ? section.kind : null)) {
      passage.text += jointAfter(last) + (last.precedesEmptyLine ? '\n\n' : '') + next.text;
      passage.endsWithStop = next.endsWithStop;
      if (passage.kind === 'noise') passage.kind = next.kind;
    } else {
      const kind = promisesList && !last && canOpenList(next) ? 'list' : next.kind;
      passages.push({ kind, text: next.text, endsWithStop: next.endsWithStop });
    }
  });
  return passages;
}
