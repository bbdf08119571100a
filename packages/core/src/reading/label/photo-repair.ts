import { ADDITIVES } from '../../vocabulary/terms/additives';
import { NUTRIENTS } from '../../vocabulary/terms/nutrients';
import { termOf } from '../../vocabulary/terms/terms';
import { maskBrackets } from '../../vocabulary/words/brackets';
import { areEnglish } from '../../vocabulary/words/language';
import { namesFood, namesTerm, termsOf } from '../../vocabulary/words/reading';
import type { Word } from '../../vocabulary/words/stances';
import { withoutCaption } from './captions';
import { isBrief, readsAsIngredient, splitItems, type Item } from './items';
import { restoreBrackets } from './lost-brackets';
import { restoreCommas } from './lost-commas';
import { DOSE, type Passage } from './passages';
import { captionOf, cutPiece, endsInMidair, isNamed, textOf, wordsOf, type Piece } from './pieces';
import { respell } from './respell';
import { FOOTNOTE, isProseWord } from './sentences';

const LAST_PIECES = 4;

/** "Emulsifier:" gives an additive's class, and opens no other list. */
function opensAnotherList([first]: Piece[]): boolean {
  const caption = first && captionOf(first);
  if (!caption) return false;
  const ids = caption.words.flatMap(termsOf);
  return ids.length === 0 || ids.some((id) => !(id in NUTRIENTS || id in ADDITIVES));
}

/** A dose opens the additives, unless it goes on in lower case from a list that gives doses too. */
function opensAdditives({ pieces }: Passage, text: string): boolean {
  return (
    DOSE.test(text) && !(/^\p{Ll}/u.test(text) && DOSE.test(textOf(pieces.slice(-LAST_PIECES))))
  );
}

/** A logo or a stamp, read as a word, well below a list that has ended. */
function isScrapBelow(list: Passage, { pieces }: Passage): boolean {
  const words = wordsOf(pieces);
  return (
    list.pieces.at(-1)?.joint === '.\n\n' &&
    words.length <= pieces.length &&
    pieces.every(({ mark }) => mark === 'line') &&
    !words.some(isNamed)
  );
}

/** OCR reads commas as full stops and loses lines, so a list goes on whatever its words. */
function couldContinueList(list: Passage, next: Passage): boolean {
  const { kind, pieces, items, opensSection, followedBy } = next;
  const text = textOf(pieces);
  if (opensSection || FOOTNOTE.test(text) || opensAnotherList(pieces)) return false;
  if (opensAdditives(list, text) || isScrapBelow(list, next)) return false;
  const names = splitItems(withoutCaption(pieces));
  const readsAsRecipe = names.filter(readsAsIngredient).length * 2 >= names.length;
  if (wordsOf(pieces).some(isProseWord) && !readsAsRecipe) return false;
  const isAName = (name: Item) =>
    isBrief(name) || (/^\p{Ll}/u.test(text) && readsAsIngredient(name));
  const runsOn = items.length > 1 || /^\p{Ll}{4}/u.test(text) || followedBy === 'list';
  return (
    (kind === 'list' || kind === 'prose' || (kind === 'noise' && runsOn)) && names.some(isAName)
  );
}

function rejoinLists(passages: Passage[]): Passage[] {
  const joined: Passage[] = [];
  for (const next of passages) {
    const list = joined.at(-1);
    const isHeaded = list?.kind === 'list' && ['ingredients', 'highlights'].includes(list.section);
    if (isHeaded && couldContinueList(list, next)) {
      list.pieces.push(...next.pieces);
      Object.assign(list, { followedBy: next.followedBy, sequel: next.sequel });
    } else {
      joined.push({ ...next, pieces: [...next.pieces] });
    }
  }
  return joined;
}

/** Above a list without a heading, a line that had room for the next word is a title. */
function setTitleApart(passage: Passage): Passage[] {
  const [title, ...list] = passage.pieces;
  if (passage.section !== 'opening' || title?.mark !== 'line' || endsInMidair(title))
    return [passage];
  const [nextLine = ''] = textOf(list).split('\n');
  const hadRoom = title.text.length + nextLine.indexOf(' ') < nextLine.length;
  if (!hadRoom || !nextLine.includes(',')) return [passage];
  return [
    { ...passage, pieces: [title], items: splitItems([title]), followedBy: passage.kind },
    { ...passage, pieces: list, items: splitItems(list), opensSection: false },
  ];
}

/** An unknown word before a colon stays, since the colon may be a misread semicolon. */
function withoutClass(piece: Piece): Piece[] {
  return captionOf(piece)?.words.some(namesTerm) ? withoutCaption([piece]) : [piece];
}

/** Between two foods in mid-list, a colon is a misread semicolon, or leads from a dish to its recipe. */
function cutAtColon(piece: Piece, index: number): Piece[] {
  const caption = index > 0 ? captionOf(piece) : null;
  const isOneFood = (word: Word) =>
    namesFood(word) && termsOf(word).every((id) => !termOf(id).kind && !termOf(id).mayHide);
  if (!caption?.words.some(isOneFood)) return [piece];
  return cutPiece(piece, (word, at) => at === caption.words.length && namesFood(word));
}

/** The edge of a printed frame reads as a bracket that never closes. */
function withoutFrameLines(text: string): string {
  const strays = maskBrackets(text);
  return text.replace(/\[/g, (bracket, index: number) =>
    strays[index] === bracket ? '' : bracket,
  );
}

function repairList(passage: Passage): Passage {
  if (passage.kind !== 'list' || passage.section === 'analysis') return passage;
  const isInEnglish = areEnglish(wordsOf(passage.pieces));
  const pieces = restoreCommas(
    restoreBrackets(passage.pieces).flatMap(cutAtColon).flatMap(withoutClass),
  );
  const items = splitItems(withoutCaption(pieces)).map((item) => ({
    ...item,
    text: respell(withoutFrameLines(item.text), isInEnglish),
  }));
  return { ...passage, items };
}

/**
 * Undoes what a camera and OCR do to a list: commas lost or read as stops, and misread words.
 * A photo catches a pack's languages by chance, so English goes first.
 */
export function repairPhotographed(passages: Passage[]): Passage[] {
  const repaired = rejoinLists(passages).flatMap(setTitleApart).map(repairList);
  const isInEnglish = ({ pieces }: Passage) => areEnglish(wordsOf(pieces));
  return [...repaired.filter(isInEnglish), ...repaired.filter((passage) => !isInEnglish(passage))];
}
