import { foodsIn, isRecognised, mentionsIn } from '../../vocabulary/mentions';
import { ABBREVIATIONS } from '../../vocabulary/pack/headings';
import { findWarnings } from '../../vocabulary/words/hedges';
import { hasRole, says, tokenize } from '../../vocabulary/words/tokens';
import { maskBrackets, splitOutsideBrackets } from './brackets';
import { isClaim } from './claims';
import { anyOf } from './patterns';
import { splitItems } from './split-items';

/** A sentence, or the part of one that is on one line. */
export interface Fragment {
  /** A `claim` says what is absent, and a `note` adds to the list: "May contain egg". */
  kind: 'list' | 'prose' | 'claim' | 'note' | 'noise';
  text: string;
  recognisedItems: number;
  isFootnote: boolean;
  endsWithStop: boolean;
  precedesEmptyLine: boolean;
}

const abbreviation = `(?:^|[^\\p{L}\\d'])(?:${anyOf(ABBREVIATIONS)}|\\p{L})`;
const listNumber = '(?:^|\\n)\\d{1,2}';
const fullStop = `(?<!${abbreviation}|${listNumber})\\.(?!\\d| ?[,;])|\\.(?=\\n|$)`;
const FRAGMENT_END = new RegExp(`(?:${fullStop}|[!?](?!\\S))\\s*|\\n+`, 'giu');
const FOOTNOTE = /^\(?[*†‡]+ ?\p{L}/u;

/** "Contains" or a warning comes before any food, as in "Allergy advice: contains milk". */
function isNote(items: string[]): boolean {
  const text = items.join(', ');
  const end = mentionsIn(text)[0]?.token.start ?? text.length;
  const leadIn = text.slice(0, end);
  const warns = findWarnings(tokenize(text)).some(([first]) => first && first.start < end);
  return warns || (says(leadIn, 'contains') && !says(leadIn, 'without'));
}

function isProse(items: string[]): boolean {
  const proseWords = items
    .flatMap((item) => tokenize(maskBrackets(item)))
    .filter((token) => token.match === 'exact' && hasRole(token, 'prose'));
  const weight = proseWords.length * 2;
  return weight > items.length && weight >= items.flatMap(foodsIn).length;
}

function kindOf(items: string[], isFootnote: boolean): Fragment['kind'] {
  if (isNote(items)) return 'note';
  if (isClaim(items)) return 'claim';
  if (isProse(items)) return isFootnote ? 'note' : 'prose';
  return items.some(isRecognised) ? 'list' : 'noise';
}

export function splitFragments(section: string): Fragment[] {
  return splitOutsideBrackets(section, FRAGMENT_END)
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, endedBy }) => {
      const items = splitItems(text);
      const isFootnote = FOOTNOTE.test(text);
      return {
        kind: kindOf(items, isFootnote),
        text: text.trim(),
        recognisedItems: items.filter(isRecognised).length,
        isFootnote,
        endsWithStop: /^[.!?]/.test(endedBy),
        precedesEmptyLine: endedBy.includes('\n\n'),
      };
    });
}
