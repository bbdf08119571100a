import { isUnknownFood, strangeWordsIn } from '../../vocabulary/mentions';
import { ADDITIVES } from '../../vocabulary/terms/additives';
import { isFood, isWithin, termOf } from '../../vocabulary/terms/terms';
import { namesFood, termsOf } from '../../vocabulary/words/reading';
import { hasRole, isAmount } from '../../vocabulary/words/tokens';
import type { Item } from './items';
import { DOSE } from './passages';
import { nameOf, opensSentence, wordsOf } from './pieces';

type Opening = (first: Item, earlier: Item[], tail: Item[]) => boolean;

function isAdditiveClass(id: string): boolean {
  return id === 'additive classes' || (id in ADDITIVES && termOf(id).kind === 'class');
}

/** A star before a remark with a figure, which an earlier name points to. */
const opensFootnote: Opening = ({ words: [first, ...rest] }, earlier) =>
  first !== undefined &&
  /[,.;]\*+$/.test(first.gap) &&
  !namesFood(first) &&
  [first, ...rest].some(isAmount) &&
  earlier.some(({ text }) => /\S\*/.test(text));

/** Without their heading: "vitamin A 900 IU, zinc 20 mg", or "Colourants" as a new sentence. */
const opensAdditives: Opening = (first, _, tail) => {
  const isVitamin = first.words.flatMap(termsOf).some((id) => isWithin(id, 'vitamins'));
  const givesDoses = isVitamin && tail.filter(({ text }) => DOSE.test(text)).length > 1;
  const opens =
    (givesDoses && DOSE.test(first.text)) ||
    (opensSentence(first) && first.words.slice(0, 1).flatMap(termsOf).some(isAdditiveClass));
  return opens && !nameOf(wordsOf(tail)).some(namesFood);
};

/** "60% kibbles with duck" tells how the foods above are shared out. */
const opensSummary: Opening = (first, earlier, tail) => {
  const [share] = first.words;
  if (!share || !isAmount(share) || !opensSentence(first)) return false;
  const listed = new Set(wordsOf(earlier).flatMap(termsOf));
  return (
    first.words.some((word) => hasRole(word, 'with')) &&
    wordsOf(tail)
      .flatMap(termsOf)
      .every((id) => !isFood(id) || listed.has(id))
  );
};

const LONGEST_TAIL = 30;

/**
 * Sets apart what runs on from a list and is no ingredient. That is still checked, but only the
 * numbered list shows its unknown words, so a tail can hold none.
 */
export function splitOffTail(items: Item[]): { numbered: Item[]; tail: Item[] } {
  const start = items.findIndex((first, at) => {
    if (at === 0 || items.length - at > LONGEST_TAIL) return false;
    const [earlier, tail] = [items.slice(0, at), items.slice(at)];
    return (
      [opensFootnote, opensAdditives, opensSummary].some((opens) => opens(first, earlier, tail)) &&
      tail.every(({ text }) => strangeWordsIn(text).length === 0) &&
      !tail.slice(1).some(({ text }) => isUnknownFood(text))
    );
  });
  const end = start === -1 ? items.length : start;
  return { numbered: items.slice(0, end), tail: items.slice(end) };
}
