import type { Role } from '../../vocabulary/terms/grammar';
import { isFood } from '../../vocabulary/terms/terms';
import { isZeroShare } from '../../vocabulary/words/denials';
import { isPart, namesFood, namesTerm, termsOf } from '../../vocabulary/words/reading';
import { splitIntoRuns } from '../../vocabulary/words/runs';
import type { Word } from '../../vocabulary/words/stances';
import { hasRole, isAmount } from '../../vocabulary/words/tokens';
import { isBrief, splitItems, type Item } from './items';
import { isNamed, textOf, wordsOf, type Piece } from './pieces';

/** A sentence, or the part of one that is on one line. */
export interface Sentence {
  /** A `claim` says what is absent, and a `note` adds to the list: "May contain egg". */
  kind: 'list' | 'prose' | 'claim' | 'note' | 'noise';
  pieces: Piece[];
  first: Piece;
  last: Piece;
  text: string;
  words: Word[];
  items: Item[];
  isFootnote: boolean;
}

export const FOOTNOTE = /^\(?[*†‡]+ ?\p{L}/u;

const MOST_ITEMS_IN_PROSE = 4;
const SHORTEST_SURE_REPAIR = 8;

export function says(words: Word[], role: Role): boolean {
  return words.some((word) => hasRole(word, role));
}

export function countRecognised(items: Item[]): number {
  return items.filter(({ words }) => words.some(isNamed)).length;
}

export function countFoods(items: Item[]): number {
  const isNamedFood = (word: Word) => isNamed(word) && termsOf(word).some(isFood);
  return items.filter(({ words }) => words.some(isNamedFood)).length;
}

/** "Contains" or a warning comes before any food, as in "Allergy advice: contains milk". */
function isNote(words: Word[]): boolean {
  const firstTerm = words.findIndex((word) => namesTerm(word) && word.stance !== 'denied');
  const leadIn = firstTerm === -1 ? words : words.slice(0, firstTerm);
  const warns = leadIn.some(({ stance }) => stance === 'warned');
  return warns || (says(leadIn, 'contains') && !says(leadIn, 'without'));
}

/** After "no added sugar", words such as "chicken fat" and "rice 4%" show that a recipe goes on. */
function readsAsRecipe(pieces: Piece[]): boolean {
  return pieces.some(({ text, words }) => {
    const named = words.filter(isNamed);
    return named.some(namesFood) && (text.includes('%') || named.some(isPart));
  });
}

/** "No wheat, soy or corn" and "A lamb recipe without wheat, soy or corn". */
function opensWithDenial(pieces: Piece[]): boolean {
  const denies = (word: Word) => !word.isInBrackets && hasRole(word, 'without');
  const at = pieces.findIndex(({ words }) => words.some(denies));
  const opening = pieces[at]?.words;
  if (!opening || wordsOf(pieces.slice(0, at)).some(isNamed)) return false;

  const denial = opening.slice(opening.findIndex(denies));
  const isLeft = (word: Word) => namesTerm(word) && word.stance !== 'denied';
  if ((says(opening, 'prose') ? denial : opening).some(isLeft)) return false;
  return denial.some(namesFood) || !readsAsRecipe(pieces.slice(at + 1));
}

/** "Wheat, soy and corn free". */
function endsWithFree(pieces: Piece[]): boolean {
  const last = pieces.at(-1)?.words.filter(({ isInBrackets }) => !isInBrackets) ?? [];
  return says(last, 'and') && hasRole(last.at(-1), 'free') && !readsAsRecipe(pieces);
}

/** "0% wheat, 0% soy" and "0% wheat, soy or corn". */
function givesZeroShares(words: Word[]): boolean {
  return isZeroShare(words, 0) && !words.some(isNamed);
}

export function isProseWord(word: Word): boolean {
  const isSure =
    word.match === 'exact' ||
    (word.match === 'repaired' && word.word.length >= SHORTEST_SURE_REPAIR && !namesTerm(word));
  return !word.isInBrackets && isSure && hasRole(word, 'prose');
}

function isProse(words: Word[], items: Item[]): boolean {
  const weight = words.filter(isProseWord).length * 2;
  // One such word is enough to show that a sentence opens a short list of foods.
  const [opening] = items;
  const opensAsSentence = opening && !isBrief(opening) && opening.words.some(isProseWord);
  if (opensAsSentence && items.length <= MOST_ITEMS_IN_PROSE && !words.some(isAmount)) return true;
  return weight > items.length && weight >= words.filter(isNamed).filter(namesFood).length;
}

function kindOf({ pieces, words, items, isFootnote }: Omit<Sentence, 'kind'>): Sentence['kind'] {
  if (isNote(words)) return 'note';
  if (opensWithDenial(pieces) || endsWithFree(pieces) || givesZeroShares(words)) return 'claim';
  if (isProse(words, items)) return isFootnote ? 'note' : 'prose';
  return words.some(isNamed) ? 'list' : 'noise';
}

export function splitSentences(section: Piece[]): Sentence[] {
  const runs = splitIntoRuns(
    section,
    ({ mark, joint }) => mark !== 'stop' && !joint.includes('\n'),
  );
  // Stars down the margin are bullets.
  const hasStarBullets =
    runs.length > 1 && runs.slice(0, 2).every((run) => textOf(run).startsWith('* '));
  return runs.flatMap((pieces) => {
    const [first, last, text] = [pieces[0], pieces.at(-1), textOf(pieces)];
    if (!first || !last || (last.mark === 'stop' && text.length === 1)) return [];
    const isFootnote = !hasStarBullets && FOOTNOTE.test(text);
    const sentence = {
      pieces,
      first,
      last,
      text,
      words: wordsOf(pieces),
      items: splitItems(pieces),
      isFootnote,
    };
    return [{ ...sentence, kind: kindOf(sentence) }];
  });
}
