import { isWithin, termOf } from '../../vocabulary/terms/terms';
import { namesTerm, termsOf } from '../../vocabulary/words/reading';
import type { Word } from '../../vocabulary/words/stances';
import { hasRole, isLink } from '../../vocabulary/words/tokens';
import { followsAmount, startsAnotherFood } from './items';
import { cutPiece, type Piece } from './pieces';

const NAME_REACH = 6;
/** In English these end a name, so that another term right after one opens the next. */
const LAST_WORDS =
  /(?:^| )(?:salt|vinegar|supplement|oil|meal|flour|gum|taurine|sul(?:f|ph)ate|chloride|carbonate)$/;

/** The "L" of "L-lysine" is no French article. */
function joinsNames(word: Word): boolean {
  return word.isInBrackets || (isLink(word) && !/^[dl]$/.test(word.word));
}

function followsWholeName(previous: Word | undefined, name: Word[]): boolean {
  const term = name.find(namesTerm);
  if (!term || name[0]?.gap !== '' || !LAST_WORDS.test(previous?.word ?? '')) return false;
  const isItsOwn = termsOf(term).some((id) => !termOf(id).kind && !isWithin(id, 'fibre'));
  return isItsOwn && !name.slice(0, name.indexOf(term) + 1).some(joinsNames);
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

/** Cuts wherever OCR seems to have missed a comma: "sea salt taurine". */
export function restoreCommas(pieces: Piece[]): Piece[] {
  return pieces.map(restoreCommaAtLineEnd).flatMap((piece) => cutPiece(piece, lostItsComma));
}
