import { SHORT_COMPOUND_PARTS } from '../vocabulary/endings';
import { sensesOf } from './lexicon';

export interface Piece {
  letters: string;
  /** The known word that the letters spell, or null. */
  word: string | null;
}

interface Split {
  cost: number;
  piece: Piece;
  earlier: Split | null;
}

const LONGEST_PIECE = 24;
const SHORTEST_PIECE = 3;
const COST = { piece: 10, unknownRun: 14, unknownLetter: 6 };

/** Small words count only between others, or "carpet" would be a carp and the French "et". */
function canStandIn(word: string, isInMiddle: boolean): boolean {
  return sensesOf(word).some(({ role }) => {
    if (role === 'prose' || role === 'foreign' || role === 'without') return false;
    if (role && role !== 'free' && role !== 'hydrolysed') return isInMiddle && word.length > 1;
    return word.length >= SHORTEST_PIECE || SHORT_COMPOUND_PARTS.includes(word);
  });
}

function withUnknownLetter(split: Split | null, letter: string): Split {
  const cost = (split?.cost ?? 0) + COST.unknownLetter;
  return split?.piece.word === null
    ? { cost, piece: { letters: split.piece.letters + letter, word: null }, earlier: split.earlier }
    : { cost: cost + COST.unknownRun, piece: { letters: letter, word: null }, earlier: split };
}

/**
 * Splits a compound, or words whose spaces were lost, into the fewest known words. The fewest,
 * so that a look-alike stays whole: "Buchweizenmehl" is buckwheat and flour, and holds no wheat.
 */
export function splitCompound(text: string, wordOf: (letters: string) => string | null): Piece[] {
  const best: (Split | null)[] = [null];
  for (let end = 1; end <= text.length; end += 1) {
    let cheapest = withUnknownLetter(best[end - 1] ?? null, text.charAt(end - 1));
    for (let start = Math.max(0, end - LONGEST_PIECE); start < end - 1; start += 1) {
      const earlier = best[start] ?? null;
      const cost = (earlier?.cost ?? 0) + COST.piece;
      if (cost >= cheapest.cost) continue;
      const letters = text.slice(start, end);
      const word = wordOf(letters);
      if (word !== null && canStandIn(word, start > 0 && end < text.length)) {
        cheapest = { cost, piece: { letters, word }, earlier };
      }
    }
    best.push(cheapest);
  }

  const pieces: Piece[] = [];
  for (let split = best.at(-1); split; split = split.earlier) pieces.push(split.piece);
  return pieces.reverse();
}
