import { ADDITIVES } from '../../vocabulary/terms/additives';
import { NUTRIENTS } from '../../vocabulary/terms/nutrients';
import { isWithin, termOf } from '../../vocabulary/terms/terms';
import { maskBrackets } from '../../vocabulary/words/brackets';
import { areEnglish } from '../../vocabulary/words/language';
import { namesTerm, termsOf } from '../../vocabulary/words/reading';
import type { Word } from '../../vocabulary/words/stances';
import { hasRole, isLink } from '../../vocabulary/words/tokens';
import { withoutCaption } from './captions';
import { followsAmount, isBrief, readsAsIngredient, splitItems, startsAnotherFood } from './items';
import { restoreBrackets } from './lost-brackets';
import { DOSE, type Passage } from './passages';
import { captionOf, cutPiece, endsInMidair, textOf, wordsOf, type Piece } from './pieces';
import { respell } from './respell';
import { FOOTNOTE, isProseWord } from './sentences';

const NAME_REACH = 6;
/** In English these end a name, so that another term right after one opens the next. */
const LAST_WORDS =
  /(?:^| )(?:salt|vinegar|supplement|oil|meal|flour|gum|taurine|sul(?:f|ph)ate|chloride|carbonate)$/;

/** "Emulsifier:" gives an additive's class, and opens no other list. */
function opensAnotherList([first]: Piece[]): boolean {
  const caption = first && captionOf(first);
  if (!caption) return false;
  const ids = caption.words.flatMap(termsOf);
  return ids.length === 0 || ids.some((id) => !(id in NUTRIENTS || id in ADDITIVES));
}

/** OCR reads commas as full stops and loses lines, so a list goes on whatever its words. */
function couldContinueList({ kind, pieces, items, opensSection, followedBy }: Passage): boolean {
  const text = textOf(pieces);
  if (opensSection || FOOTNOTE.test(text) || DOSE.test(text) || opensAnotherList(pieces))
    return false;
  const names = splitItems(withoutCaption(pieces));
  const readsAsRecipe = names.filter(readsAsIngredient).length * 2 >= names.length;
  if (wordsOf(pieces).some(isProseWord) && !readsAsRecipe) return false;
  const runsOn = items.length > 1 || /^\p{Ll}{4}/u.test(text) || followedBy === 'list';
  return (
    (kind === 'list' || kind === 'prose' || (kind === 'noise' && runsOn)) && names.some(isBrief)
  );
}

function rejoinLists(passages: Passage[]): Passage[] {
  const joined: Passage[] = [];
  for (const next of passages) {
    const list = joined.at(-1);
    const isHeaded = list?.kind === 'list' && ['ingredients', 'highlights'].includes(list.section);
    if (isHeaded && couldContinueList(next)) {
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

function followsWholeName(previous: Word | undefined, name: Word[]): boolean {
  const at = name.findIndex(namesTerm);
  const opensAName = (id: string) => !termOf(id).kind && !isWithin(id, 'fibre');
  return (
    LAST_WORDS.test(previous?.word ?? '') &&
    name[0]?.gap === '' &&
    !name
      .slice(0, at + 1)
      .some(
        (word) =>
          word.isInBrackets || (isLink(word) && word.word.length > 1) || hasRole(word, 'and'),
      ) &&
    name
      .slice(at, at + 1)
      .flatMap(termsOf)
      .some(opensAName)
  );
}

function lostItsComma(word: Word, at: number, words: Word[]): boolean {
  const next = words[at + 1];
  const opening = hasRole(word, 'and') && next ? { ...next, gap: word.gap } : word;
  const name = words.slice(at, at + NAME_REACH);
  return (
    startsAnotherFood(words[at - 1], word) ||
    followsWholeName(words[at - 1], name) ||
    (followsAmount(words[at - 1], opening) &&
      name.some((part) => namesTerm(part) || part.isInBrackets))
  );
}

function restoreCommaAtLineEnd(piece: Piece, at: number, pieces: Piece[]): Piece {
  const name = pieces[at + 1]?.words.slice(0, NAME_REACH) ?? [];
  const isLost = piece.mark === 'line' && followsWholeName(piece.words.at(-1), name);
  return isLost ? { ...piece, mark: 'comma' } : piece;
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
  const pieces = restoreBrackets(passage.pieces)
    .map(restoreCommaAtLineEnd)
    .flatMap((piece) => (/: ?\p{L}/u.test(piece.text) ? withoutCaption([piece]) : [piece]))
    .flatMap((piece) => cutPiece(piece, lostItsComma));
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
