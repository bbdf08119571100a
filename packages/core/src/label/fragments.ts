import { foodsIn, isRecognised } from '../food/mentions';
import type { Role } from '../food/vocabulary/grammar';
import { ABBREVIATIONS } from '../food/vocabulary/pack/headings';
import { hasRole, tokenize } from '../food/words/tokens';
import { maskBrackets, splitOutsideBrackets } from './brackets';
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

function says(item: string, role: Role): boolean {
  return tokenize(item).some((token) => hasRole(token, role));
}

/** "No wheat, soy or corn" and "Wheat, soy and corn free". */
function isClaim(items: string[]): boolean {
  const [first = ''] = items;
  const last = maskBrackets(items.at(-1) ?? '');
  const endsWithFree = says(last, 'and') && hasRole(tokenize(last).at(-1), 'free');
  return endsWithFree || (says(first, 'without') && !isRecognised(first));
}

function isNote([first = '']: string[]): boolean {
  return hasRole(tokenize(first)[0], 'contains') || (says(first, 'traces') && !isRecognised(first));
}

function isProse(items: string[]): boolean {
  const proseWords = items
    .flatMap((item) => tokenize(maskBrackets(item)))
    .filter((token) => token.match === 'exact' && hasRole(token, 'prose'));
  const weight = proseWords.length * 2;
  return weight > items.length && weight >= items.flatMap(foodsIn).length;
}

function kindOf(items: string[], isFootnote: boolean): Fragment['kind'] {
  if (isClaim(items)) return 'claim';
  if (isNote(items)) return 'note';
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
