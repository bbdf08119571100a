import { isFood, isWithin } from '../../vocabulary/terms/terms';
import { maskBrackets } from '../../vocabulary/words/brackets';
import { termsOf } from '../../vocabulary/words/reading';
import { hasRole } from '../../vocabulary/words/tokens';
import { slicePiece, textOf, wordsOf, type Piece } from './pieces';

const GROUPS = ['vitamins', 'minerals', 'amino acids'];
const MOST_MEMBERS = 30;
/** Any more, and a liver further on could be taken for this animal's. */
const MOST_IN_AN_ASIDE = 2;

/** Where the name before the brackets ends, and how many pieces they reach over. */
interface Bracketed {
  nameEnd: number;
  count: number;
}

/** The group that a piece names first, in the plural, and where that name ends. */
function groupOpenedBy({ words }: Piece): { id: string; end: number } | null {
  const name = words.slice(0, 2).find(({ word }) => word.endsWith('s'));
  const id = name && termsOf(name).find((term) => GROUPS.includes(term));
  return name && id && name !== words.at(-1) ? { id, end: name.end } : null;
}

function hasStray(piece: Piece, bracket: RegExp): boolean {
  return bracket.test(maskBrackets(piece.text));
}

/** How many of these pieces, from the first on, stood in the group's brackets. */
function countMembers(id: string, [first, ...others]: Piece[]): number {
  if (!first) return 0;
  const termsIn = ({ words }: Piece) => words.flatMap(termsOf);
  if (hasStray(first, /[([]/)) {
    const isMember = (piece: Piece, at: number) => {
      const endsWrappedName = (others[at - 1] ?? first).mark === 'line';
      return endsWrappedName || termsIn(piece).some((term) => isWithin(term, id));
    };
    return others.findIndex((piece, at) => !isMember(piece, at)) + 1;
  }
  const closing = others.findIndex((piece) => hasStray(piece, /[)\]]/));
  const holdsFood = others
    .slice(0, closing + 1)
    .flatMap(termsIn)
    .some(isFood);
  return closing === -1 || holdsFood || first.words.some(({ isInBrackets }) => isInBrackets)
    ? 0
    : closing + 2;
}

/** "Duck 60% including 5% broth)". */
function asideOpenedBy(pieces: Piece[]): Bracketed | null {
  const words = pieces[0]?.words ?? [];
  const opening = words.slice(1).find((word) => hasRole(word, 'including'));
  if (!opening || words.some(({ isInBrackets }) => isInBrackets)) return null;
  const count =
    pieces.slice(0, MOST_IN_AN_ASIDE).findIndex((piece) => hasStray(piece, /[)\]]/)) + 1;
  return count > 0 ? { nameEnd: opening.start, count } : null;
}

function groupIn(pieces: Piece[]): Bracketed | null {
  const group = pieces[0] && groupOpenedBy(pieces[0]);
  const count = group ? countMembers(group.id, pieces) : 0;
  return group && count > 1 ? { nameEnd: group.end, count } : null;
}

function bracketed([first, ...others]: [Piece, ...Piece[]], nameEnd: number): Piece {
  const last = others.at(-1) ?? first;
  const members = [slicePiece(first, nameEnd), ...others];
  const printed = textOf(members).replace(/[,;.]$/, '');
  const inside = hasStray(first, /[([]/)
    ? printed.replace(/^[([]/, '')
    : printed.replace(/[)\]]$/, '');
  const name = slicePiece(first, first.start, nameEnd);
  return {
    ...last,
    start: first.start,
    text: `${name.text.trimEnd()} (${inside})`,
    words: [...name.words, ...wordsOf(members).map((word) => ({ ...word, isInBrackets: true }))],
  };
}

/** OCR often loses one of the thin brackets round a group: "vitamins biotin, niacin), salt". */
export function restoreBrackets(pieces: Piece[]): Piece[] {
  let next = 0;
  return pieces.flatMap((piece, at) => {
    if (at < next) return [];
    const ahead = pieces.slice(at, at + MOST_MEMBERS);
    const found = groupIn(ahead) ?? asideOpenedBy(ahead);
    if (!found) return [piece];
    next = at + found.count;
    return [bracketed([piece, ...pieces.slice(at + 1, next)], found.nameEnd)];
  });
}
