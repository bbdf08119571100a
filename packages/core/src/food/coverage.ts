import { mentionsIn } from '../vocabulary/mentions';
import { termOf } from '../vocabulary/terms/terms';
import { wordsIn } from '../vocabulary/words/language';
import { termsOf } from '../vocabulary/words/reading';
import { remember } from '../vocabulary/words/remember';
import { wordsOf } from '../vocabulary/words/search-words';

/** The same for an ingredient however it is capitalised, accented or punctuated. */
export const keyOfItem = remember((item) => wordsOf(item).join(' ') || item);

/** All that a verdict could find in an ingredient. A vague "liver" says all that "pork liver" says of liver. */
const meaningsOf = remember((item): string[] =>
  mentionsIn(item).flatMap(({ id, status, hydrolysed }) =>
    (status === 'vague' ? [status, 'sourced'] : [status]).map(
      (each) => `${each} ${id} ${hydrolysed}`,
    ),
  ),
);

/** Rare foods are matched by their word alone, so each such word is evidence of its own. */
const rareWordsOf = remember((item): string[] =>
  wordsIn(item)
    .filter(
      (token) =>
        token.match === 'unknown' || termsOf(token).some((id) => termOf(id).kind === 'assorted'),
    )
    .map(({ word }) => word),
);

/** The candidates that say something which `known` and the candidates before them don't. */
export function addingTo(known: readonly string[], candidates: readonly string[]): string[] {
  const printed = new Set(known);
  const others = candidates.filter((item) => !printed.has(item));
  if (others.length === 0) return [];

  const meanings = new Set(known.flatMap(meaningsOf));
  let words = known.map(keyOfItem).join(' ');
  return others.filter((item) => {
    // A word cut by a photo's edge is part of one that is known.
    const isNew =
      meaningsOf(item).some((meaning) => !meanings.has(meaning)) ||
      rareWordsOf(item).some((word) => !words.includes(word));
    if (isNew) {
      meaningsOf(item).forEach((meaning) => meanings.add(meaning));
      words += ` ${rareWordsOf(item).join(' ')}`;
    }
    return isNew;
  });
}
