import { FOODS, isWithin, termOf } from '../../vocabulary/terms/terms';
import {
  isEnglishWord,
  isPart,
  namesFood,
  namesTerm,
  termsOf,
} from '../../vocabulary/words/reading';
import { splitIntoRuns } from '../../vocabulary/words/runs';
import type { Word } from '../../vocabulary/words/stances';
import { hasRole, isAmount, isLink, isUnderstood } from '../../vocabulary/words/tokens';
import {
  cutPiece,
  endsInMidair,
  isNamed,
  nameOf,
  readPieces,
  textOf,
  wordsOf,
  type Mark,
  type Piece,
} from './pieces';

/** A top-level ingredient. `splitClauses` gives the tree of brackets under it. */
export interface Item {
  text: string;
  words: Word[];
}

const LEADING_CLUTTER = /^(?:[\s.:*"'•·+&-]|(?:and|und|et|en|y) |\d{1,2}[.)] (?=\p{L}))+/iu;
/** A vitamin's letter or a batch, but no E number. */
const CODE = /^(?!e\d{3})[a-z](?:\d\w*)?$/;
const SCRAP = /^(?:[a-z]\d{0,2}|\d{1,2}[^\dg])$/;
const LONGEST_SECOND_NAME = 6;
const LONGEST_BY_CHANCE = 5;
const TRAILING_CLUTTER = ' .,;:-"…•·●▪、|/!?';

export function trimItem(item: string): string {
  const text = item.replace(/\s+/g, ' ').replace(LEADING_CLUTTER, '').replace(/ \*$/, '');
  let end = text.length;
  while (end > 0 && TRAILING_CLUTTER.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/** Foods that only ever open a name. "Milk" doesn't, as in "goat milk", nor "syrup" or "grass". */
function opensName(id: string): boolean {
  const { kind, mayHide } = termOf(id);
  const isPlantOrAnimal = isWithin(id, 'animals') || (isWithin(id, 'plants') && id !== 'plants');
  return id in FOODS && !kind && !mayHide && isPlantOrAnimal;
}

/** Whether a comma is missing between two foods: "salmon oil rice". */
export function startsAnotherFood(previous: Word | undefined, word: Word | undefined): boolean {
  if (!previous || !word || word.gap !== '' || !namesTerm(previous)) return false;
  const isSameFood = (id: string) => termsOf(previous).some((other) => isWithin(id, other));
  return (
    isEnglishWord(word) &&
    isEnglishWord(previous) &&
    termsOf(word).some((id) => opensName(id) && !isSameFood(id))
  );
}

/** A share or a code in brackets ends an ingredient, even without a comma: "oats (4%) salt". */
export function followsAmount(previous: Word | undefined, word: Word | undefined): boolean {
  if (!previous || !word) return false;
  const opensAName = !isLink(word) && !hasRole(word, 'including') && !isAmount(word);
  return /\d/.test(previous.word) && /^%?[)\]]$/.test(word.gap) && opensAName;
}

function lacksComma(previous: Word | undefined, name: Word[]): boolean {
  return (
    startsAnotherFood(previous, name[0]) ||
    (followsAmount(previous, name[0]) && name.some(namesTerm))
  );
}

/** The marks that this list puts between its ingredients. */
function separatorsOf(pieces: Piece[]): (Mark | null)[] {
  const inner = pieces.slice(0, -1);
  const count = (mark: Mark) => inner.filter((piece) => piece.mark === mark).length;
  const lines = splitIntoRuns(pieces, ({ joint }) => !joint.includes('\n')).slice(0, -1);
  const bareLines = lines.filter((line) => line.every(({ mark }) => mark === 'line')).length;
  const commas = count('comma') + count('stop');
  const hasOneOnEachLine = bareLines * 2 > lines.length && (bareLines > 1 || commas === 0);
  const usesDashes = count('dash') > Math.max(commas, count('line')) + 1;
  const usesLines = !usesDashes && (hasOneOnEachLine || commas * 2 < count('line'));
  return ['comma', 'stop', usesDashes ? 'dash' : null, usesLines ? 'line' : null];
}

/** "Duck 60% rice 30%" and "60% duck 30% rice", or just "duck rice". */
function cutUnmarkedList(piece: Piece): Piece[] {
  const { words } = piece;
  const isShare = (word: Word | undefined) =>
    word !== undefined &&
    !word.isInBrackets &&
    /^[\d.,]{1,6} ?%/.test(piece.text.slice(word.start - piece.start));
  const opensShare = (word: Word, at: number) => isShare(word) && !isShare(words[at - 1]);
  if (words.filter(opensShare).length < 2)
    return cutPiece(piece, (_, at) => lacksComma(words[at - 1], words.slice(at, at + 2)));
  return cutPiece(
    piece,
    isShare(words[0]) ? opensShare : (word) => word.gap === '%' && !isAmount(word),
  );
}

/** "Tuna (28%) salmon (2%)". */
function cutAfterShares(piece: Piece): Piece[] {
  const firstTerm = piece.words.findIndex(namesTerm);
  return cutPiece(
    piece,
    (word, at, words) => at > firstTerm && followsAmount(words[at - 1], word) && namesFood(word),
  );
}

/** "Duck (60%) and rice (30%)" are two, unlike "fish (4%) and fish derivatives (cod)". */
function cutPair(piece: Piece, index: number, pieces: Piece[]): Piece[] {
  const nextLine = piece.mark === 'line' ? (pieces[index + 1]?.words ?? []) : [];
  return cutPiece(piece, (word, at, words) => {
    if (!hasRole(word, 'and') || !/[)\]]$/.test(word.gap)) return false;
    const second = [...words.slice(at + 1, at + 1 + LONGEST_SECOND_NAME), ...nextLine].slice(
      0,
      LONGEST_SECOND_NAME,
    );
    const isSequel = nameOf(second)
      .flatMap(termsOf)
      .some((id) => isWithin(id, 'by-products'));
    return !isSequel && second.some(({ isInBrackets }) => isInBrackets);
  });
}

/** As at the start of "Boneless, skinless turkey". */
function isOnlyAnAdjective([word, more]: Word[]): boolean {
  return (
    !more && word !== undefined && isUnderstood(word) && !namesTerm(word) && !hasRole(word, 'prose')
  );
}

/** Joins the pieces of each name that wraps to the next line or holds a dash. */
function splitNames(list: Piece[]): Piece[][] {
  const pieces = list
    .flatMap(list.length === 1 ? cutUnmarkedList : cutAfterShares)
    .flatMap(cutPair);
  const separators = separatorsOf(pieces);
  return splitIntoRuns(pieces, (last, next) => {
    if (last.mark !== 'line') return !separators.includes(last.mark);
    if (endsInMidair(last)) return true;
    const lostItsComma = lacksComma(last.words.at(-1), next.words);
    return !separators.includes('line') && !lostItsComma && last.joint === '\n';
  });
}

function isTreatment(word: Word | undefined): boolean {
  return hasRole(word, 'treated') || hasRole(word, 'hydrolysed');
}

/** After a food, a scrap such as "e99" or "50y" is no vitamin or amount, but a short name misread. */
function isScrapAfterFood([word, ...rest]: Word[], previous: Word[]): boolean {
  if (!word || !rest.every(isAmount) || !SCRAP.test(word.word)) return false;
  return (
    previous.some(namesFood) && !previous.flatMap(termsOf).some((id) => isWithin(id, 'vitamins'))
  );
}

/** A short word must be spelt right, since "Weich" is no "which". */
function opensAside(words: Word[]): boolean {
  const opening = words.find((word) => !hasRole(word, 'of'));
  if (!opening || !hasRole(opening, 'including')) return false;
  return opening.match === 'exact' || opening.word.length > LONGEST_BY_CHANCE;
}

/** "Dried", "of which 4% duck", "to keep fresh" and "12%" describe the ingredient before the comma. */
function describesPrevious(words: Word[], previous: Word[]): boolean {
  const outside = words.filter(({ isInBrackets }) => !isInBrackets);
  if (isScrapAfterFood(words, previous)) return false;
  if (opensAside(outside)) return true;
  const isCode = (word: Word) => isAmount(word) || (CODE.test(word.word) && !namesTerm(word));
  if (outside.every((word, at) => isCode(word) || (at > 0 && hasRole(word, 'and')))) return true;

  // "No colours, flavours or preservatives" stays whole, but a food is never talked out of a list.
  const terms = outside.filter(namesTerm);
  if (terms.length > 0) {
    const isDenied = (word: Word) => word.stance === 'denied' && !namesFood(word);
    return (
      outside[0]?.stance === 'denied' &&
      terms.every(isDenied) &&
      outside.some(isLink) &&
      !outside.some((word) => hasRole(word, 'free'))
    );
  }
  const name = outside.filter((word) => !isAmount(word));
  const saysWhatFor =
    hasRole(name[0], 'of') && name.length > 2 && !name.some((word) => hasRole(word, 'prose'));
  // Among more words there may be a misread food, which must stay in sight as an ingredient.
  const saysHowTreated =
    isTreatment(name.at(-1)) &&
    !hasRole(name[0], 'of') &&
    name.filter(isTreatment).length * 2 >= name.length;
  return name.every(isUnderstood) && (saysWhatFor || saysHowTreated);
}

/** "50% duck consisting of duck hearts, duck necks" goes on while parts of that animal follow. */
function isMemberOf(group: Word[], words: Word[]): boolean {
  const opening = group.slice(0, LONGEST_SECOND_NAME);
  const leadIn = opening.findIndex((word) => !word.isInBrackets && hasRole(word, 'consisting'));
  if (leadIn === -1 || words.some(isAmount) || !words.some(namesTerm)) return false;
  const wholes = opening.slice(0, leadIn).flatMap(termsOf);
  return words
    .filter((word) => namesTerm(word) && !isPart(word))
    .every((word) => termsOf(word).some((id) => wholes.some((whole) => isWithin(id, whole))));
}

function isFootnote(pieces: Piece[]): boolean {
  const isPlain = (word: Word) => word.match === 'exact' && !namesTerm(word);
  return textOf(pieces).startsWith('*') && wordsOf(pieces).every(isPlain);
}

/** Makes ingredients of names. What only describes a neighbour becomes a part of it. */
function itemsOf(names: Piece[][]): Item[] {
  const items: Item[] = [];
  for (const pieces of names) {
    const words = wordsOf(pieces);
    const text = trimItem(textOf(pieces));
    if (!/[\p{L}\d\ufffd]/u.test(text) || isFootnote(pieces)) continue;
    // "Lammherz, -leber" shares the first half of a compound.
    const hyphen = words[0]?.gap.endsWith(',-') && !words[0].standsApart ? '-' : '';
    const previous = items.at(-1);
    const opensWithAdjective = items.length === 1 && isOnlyAnAdjective(previous?.words ?? []);
    const belongsTo = (item: Item) =>
      describesPrevious(words, item.words) || isMemberOf(item.words, words);
    if (previous && (hyphen || opensWithAdjective || belongsTo(previous))) {
      previous.text += `, ${hyphen}${text}`;
      previous.words.push(...words);
    } else {
      items.push({ text, words });
    }
  }
  return items;
}

/** Splits a list into its ingredients, by whatever this list uses to separate them. */
export function splitItems(list: Piece[]): Item[] {
  return itemsOf(splitNames(list));
}

/** Splits a line only where it plainly says so. */
export function splitAtCommas(line: string): Item[] {
  return itemsOf(splitIntoRuns(readPieces(line), ({ mark }) => mark === 'dash'));
}

const MOST_WORDS_IN_A_BRIEF_NAME = 3;

export function isBrief({ words }: { words: Word[] }): boolean {
  return nameOf(words).length <= MOST_WORDS_IN_A_BRIEF_NAME;
}

/** Sales copy has words that no list has: "for strong bones". A lone repair is only a guess. */
export function readsAsIngredient({ words }: Item): boolean {
  const name = nameOf(words);
  const isOutOfPlace = (word: Word) => word.match === 'unknown' || hasRole(word, 'prose');
  if (name.some(isOutOfPlace) || !name.some(isUnderstood)) return false;
  const named = words.filter(isNamed);
  return named.some((word) => !isPart(word)) || (named.length > 0 && name.every(isUnderstood));
}
