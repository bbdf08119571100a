import { SHORT_COMPOUND_PARTS } from '../terms/endings';
import { LINKS, type Role } from '../terms/grammar';
import { sensesOf } from './lexicon';

export interface Piece {
  letters: string;
  /** The known word that the letters spell, or null. */
  word: string | null;
}

interface Split {
  cost: number;
  piece: Piece;
  rest: Split | null;
}

const SHORTEST_PIECE = 3;
const COST = { piece: 10, unknownRun: 14, unknownLetter: 6 };
const NEVER_IN_COMPOUNDS: Role[] = ['prose', 'foreign', 'without', 'including', 'hedge', 'suchAs'];

/** A link counts only between other words, or "carpet" would be a carp and the French "et". */
function canStandIn(word: string, isInMiddle: boolean): boolean {
  return sensesOf(word).some(({ role }) => {
    if (role && NEVER_IN_COMPOUNDS.includes(role)) return false;
    if (role && LINKS.includes(role)) return isInMiddle;
    return word.length >= SHORTEST_PIECE || SHORT_COMPOUND_PARTS.includes(word);
  });
}

function withUnknownLetter(letter: string, rest: Split | null): Split {
  const cost = (rest?.cost ?? 0) + COST.unknownLetter;
  return rest?.piece.word === null
    ? { cost, piece: { letters: letter + rest.piece.letters, word: null }, rest: rest.rest }
    : { cost: cost + COST.unknownRun, piece: { letters: letter, word: null }, rest };
}

/**
 * Makes a function that splits a compound, or words whose spaces were lost, into the fewest known
 * words. The fewest, so that a look-alike stays whole: "Buchweizenmehl" holds no "Weizen".
 */
export function createSplitter(
  spellings: Iterable<string>,
  wordOf: (spelling: string) => string | null,
): (text: string) => Piece[] {
  const longestByOpening = new Map<string, number>();
  for (const spelling of spellings) {
    const opening = spelling.slice(0, SHORTEST_PIECE);
    longestByOpening.set(opening, Math.max(spelling.length, longestByOpening.get(opening) ?? 0));
  }

  function cheapestFrom(text: string, start: number, best: Map<number, Split>): Split {
    const longest = longestByOpening.get(text.slice(start, start + SHORTEST_PIECE)) ?? 2;
    let cheapest = withUnknownLetter(text.charAt(start), best.get(start + 1) ?? null);
    for (let end = Math.min(text.length, start + longest); end > start + 1; end -= 1) {
      const rest = best.get(end) ?? null;
      const cost = (rest?.cost ?? 0) + COST.piece;
      const word = cost < cheapest.cost ? wordOf(text.slice(start, end)) : null;
      if (word !== null && canStandIn(word, start > 0 && end < text.length)) {
        cheapest = { cost, piece: { letters: text.slice(start, end), word }, rest };
      }
    }
    return cheapest;
  }

  return (text) => {
    const best = new Map<number, Split>();
    for (let start = text.length - 1; start >= 0; start -= 1)
      best.set(start, cheapestFrom(text, start, best));
    const pieces: Piece[] = [];
    for (let split = best.get(0) ?? null; split; split = split.rest) pieces.push(split.piece);
    return pieces;
  };
}
