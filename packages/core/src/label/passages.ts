import { foodsIn, isRecognised } from '../food/mentions';
import type { Role } from '../food/vocabulary/grammar';
import { ABBREVIATIONS } from '../food/vocabulary/pack/headings';
import { wordsIn } from '../food/words/language';
import { hasRole, isLink, tokenize } from '../food/words/tokens';
import { maskBrackets, splitOutsideBrackets } from './brackets';
import { anyOf } from './patterns';
import { splitItems } from './split-items';

/** A run of lines and sentences that belong together. */
export interface Passage {
  /** A `claim` says what is absent, and a `note` adds to the list: "May contain egg". */
  kind: 'list' | 'prose' | 'claim' | 'note' | 'noise';
  text: string;
  endsWithStop: boolean;
}

/** A sentence, or the part of one that is on one line. */
interface Fragment extends Passage {
  recognisedItems: number;
  endsParagraph: boolean;
  precedesEmptyLine: boolean;
}

const fullStop = `(?<!(?:^|[^\\p{L}\\d'])(?:${anyOf(ABBREVIATIONS)}|\\p{L})|(?:^|\\n)\\d{1,2})\\.(?![\\d,;]| ?[,;])`;
const FRAGMENT_END = new RegExp(`(?:\\.(?=\\n|$)|${fullStop}|[!?](?!\\S))\\s*|\\n+`, 'giu');
const FOOTNOTE = /^\(?[*†‡¹²]+ ?\p{L}/u;
const DOSED_ADDITIVE =
  /^(?:vit|taurin|\d[ab]\d{3})[^%]{0,60}?\d ?(?:mg|mcg|i\.?[ue]|u\.?i)(?![a-z])/i;
/** "With lamb:" opens another list, but "Lamb: 40%" is an ingredient. */
export const CAPTION = /^[^,;:]{1,60}:(?! ?\d[\d.,]* ?%(?: ?[,;]|$))/;
/** No pack is this wide, so a line this long was ended on purpose. */
const LONGEST_WRAPPED_LINE = 160;

function kindOf(text: string, items: string[]): Passage['kind'] {
  const [first = ''] = items;
  const opening = tokenize(first);
  const says = (role: Role) =>
    !isRecognised(first) && opening.some((token) => hasRole(token, role));
  if (
    says('without') ||
    (hasRole(tokenize(items.at(-1) ?? '').at(-1), 'free') && !text.endsWith(')'))
  )
    return 'claim';
  if (says('traces') || hasRole(opening[0], 'contains')) return 'note';

  const proseWords = items
    .flatMap((item) => tokenize(maskBrackets(item)))
    .filter((token) => token.match === 'exact' && hasRole(token, 'prose')).length;
  if (proseWords * 2 > items.length && proseWords * 2 >= items.flatMap(foodsIn).length)
    return FOOTNOTE.test(text) ? 'note' : 'prose';
  return items.some(isRecognised) ? 'list' : 'noise';
}

function splitFragments(section: string, opensWithList: boolean): Fragment[] {
  return splitOutsideBrackets(section, FRAGMENT_END)
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, endedBy }, index) => {
      const items = splitItems(text);
      const recognisedItems = items.filter(isRecognised).length;
      const precedesEmptyLine = endedBy.includes('\n\n');
      const kind = kindOf(text, items);
      const isPromised =
        opensWithList &&
        index === 0 &&
        (recognisedItems > 0 || (kind === 'noise' && wordsIn(text).length > 0));
      return {
        kind: isPromised ? 'list' : kind,
        text: text.trim(),
        recognisedItems,
        endsWithStop: /^[.!?]/.test(endedBy),
        precedesEmptyLine,
        endsParagraph:
          precedesEmptyLine || text.length - text.lastIndexOf('\n') > LONGEST_WRAPPED_LINE,
      };
    });
}

/** Whether a text stops where a sentence can't: at a comma, a hyphen or a word such as "and". */
export function endsInMidair(text: string): boolean {
  const tail = text.slice(-20);
  if (/[,:&(/…]$|\p{L}-$/u.test(tail)) return true;
  const last = / \p{L}{2,}$/u.test(tail)
    ? tokenize(tail.slice(tail.lastIndexOf(' ')))[0]
    : undefined;
  return isLink(last);
}

function isWellKnown(text: string): boolean {
  const words = wordsIn(text);
  return words.filter(({ match }) => match !== 'unknown').length >= words.length * 0.7;
}

function continuesList(last: Fragment, next: Fragment): boolean {
  const isFullOfFood = next.recognisedItems > 1;
  if (!last.endsWithStop && endsInMidair(last.text)) return next.kind !== 'prose' || isFullOfFood;

  const isWrapped = !last.endsWithStop && !last.endsParagraph;
  const isFootnote = FOOTNOTE.test(next.text) && !FOOTNOTE.test(last.text);
  if (isFootnote || DOSED_ADDITIVE.test(next.text) || CAPTION.test(maskBrackets(next.text)))
    return false;
  if (!isWrapped)
    return (
      next.kind === 'list' &&
      isWellKnown(next.text) &&
      (isFullOfFood || !last.endsWithStop || wordsIn(next.text).length <= 3)
    );
  if (next.kind === 'noise') return wordsIn(next.text).length > 0 || /^[\d(]/.test(next.text);
  return next.kind === 'list' || (next.kind === 'prose' && isFullOfFood);
}

function continues(passage: Passage, last: Fragment, next: Fragment): boolean {
  if (passage.kind === 'list') return continuesList(last, next);
  if (last.endsWithStop || last.endsParagraph) return false;
  if (passage.kind === 'noise')
    return (
      next.kind === 'list' &&
      (endsInMidair(last.text) || isWellKnown(last.text) || !next.text.includes(','))
    );
  if (passage.kind === 'prose') return next.kind === 'prose';
  return endsInMidair(last.text) || next.recognisedItems < 3;
}

/** A full stop inside a list is a misread comma, or this label's way of writing one. */
function jointAfter({ text, endsWithStop }: Fragment): string {
  if (endsWithStop) return ', ';
  return endsInMidair(text) && !text.endsWith(',') ? ' ' : '\n';
}

/** Under a heading that promises a list, the first words are one whatever they look like. */
export function splitPassages(section: string, opensWithList: boolean): Passage[] {
  const passages: Passage[] = [];
  splitFragments(section, opensWithList).forEach((next, index, fragments) => {
    const passage = passages.at(-1);
    const last = fragments[index - 1];
    if (!passage || !last || !continues(passage, last, next)) {
      passages.push({ kind: next.kind, text: next.text, endsWithStop: next.endsWithStop });
      return;
    }
    passage.text += jointAfter(last) + (last.precedesEmptyLine ? '\n\n' : '') + next.text;
    passage.endsWithStop = next.endsWithStop;
    if (passage.kind === 'noise') passage.kind = next.kind;
  });
  return passages;
}
