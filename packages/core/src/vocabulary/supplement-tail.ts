import { holdsUnknownFood, mentionsIn } from './mentions';
import { isWithin } from './terms/terms';

/** The first few say what the food is, even if it is a mineral supplement. */
const LEADING = 3;
const SHORTEST_TAIL = 3;
const CARRIERS = ['compounds', 'supplements', 'amino acids', 'methionine', 'lysine'];
/** Owners look for salt, and the others are there to preserve or bind. */
const OUTSIDE_THE_MIX = ['salt', 'tocopherols', 'clays'];

function isInTheMix(id: string): boolean {
  return (isWithin(id, 'vitamins') || isWithin(id, 'minerals')) && !OUTSIDE_THE_MIX.includes(id);
}

function isVitaminOrMineral(ingredient: string): boolean {
  const ids = mentionsIn(ingredient).map(({ id }) => id);
  return (
    ids.some(isInTheMix) &&
    ids.every((id) => isInTheMix(id) || [...CARRIERS, ...OUTSIDE_THE_MIX].includes(id)) &&
    !holdsUnknownFood(ingredient)
  );
}

/** The positions of a list's added vitamins and minerals, between which herbs often stand. */
export function supplementTailOf(ingredients: readonly string[]): number[] {
  const positions = ingredients.flatMap((ingredient, position) =>
    position >= LEADING && isVitaminOrMineral(ingredient) ? position : [],
  );
  return positions.length >= SHORTEST_TAIL ? positions : [];
}
