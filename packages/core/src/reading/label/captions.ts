import { isWithin, termOf } from '../../vocabulary/terms/terms';
import { termsOf } from '../../vocabulary/words/reading';
import { hasRole, isAmount } from '../../vocabulary/words/tokens';
import { captionOf, opensSentence, slicePiece, wordsOf, type Piece } from './pieces';

const NEVER_A_TAG = ['antioxidants', 'thickeners', 'jelly'];

function opensFlavourName(piece: Piece): boolean {
  const { mark, text, words } = piece;
  return (
    mark === 'comma' &&
    opensSentence(piece) &&
    words.some((word) => hasRole(word, 'with')) &&
    !/[:(%]/.test(text)
  );
}

/** A comma in a flavour's name ends no ingredient: "With lamb, peas and rice: meat, minerals". */
export function joinCaptions(pieces: Piece[]): Piece[] {
  const joined: Piece[] = [];
  for (const piece of pieces) {
    const last = joined.at(-1);
    if (
      last &&
      opensFlavourName(last) &&
      captionOf(piece)?.words.some((word) => hasRole(word, 'and'))
    ) {
      const text = last.text + last.joint + piece.text;
      joined[joined.length - 1] = {
        ...piece,
        text,
        start: last.start,
        words: wordsOf([last, piece]),
      };
    } else {
      joined.push(piece);
    }
  }
  return joined;
}

/**
 * Drops a flavour's name or an additive's class, as in "With lamb: meat (4% lamb)" and
 * "Preservative: sorbic acid", unless a sensitivity could match it and not what follows.
 */
export function withoutCaption(list: Piece[]): Piece[] {
  const [first, ...others] = list;
  const caption = first && captionOf(first);
  if (!caption) return list;
  const opening = slicePiece(first, caption.start + caption.text.length);
  const rest = opening.text.trim() === '' ? others : [opening, ...others];
  // "Taurine: 500 mg" is a name and its dose.
  if (wordsOf(rest.slice(0, 1)).every(isAmount)) return list;

  const termsIn = (pieces: Piece[]) =>
    wordsOf(pieces)
      .filter(({ stance }) => stance !== 'denied')
      .flatMap(termsOf);
  const listed = termsIn(rest);
  const isCovered = (id: string) =>
    id === 'additive classes' ||
    (NEVER_A_TAG.includes(id) && listed.length > 0) ||
    listed.some((other) => (termOf(id).kind === 'class' ? isWithin(other, id) : other === id));
  return termsIn([caption]).every(isCovered) ? rest : list;
}
