import { isWithin, termOf } from '../../vocabulary/terms/terms';
import { termsOf } from '../../vocabulary/words/reading';
import { isAmount } from '../../vocabulary/words/tokens';
import { captionOf, slicePiece, wordsOf, type Piece } from './pieces';

const NEVER_A_TAG = ['antioxidants', 'thickeners', 'jelly'];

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
