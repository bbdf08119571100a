import { allListed, type Product } from '../../food/product';
import { unique } from '../../values/lists';
import { foodsIn } from '../../vocabulary/mentions';

const FEWEST_FOODS_TO_TELL = 3;
const LEAST_SHARED = 0.6;

function differIn(
  field: 'species' | 'proteinPct' | 'fatPct',
  first: Product,
  second: Product,
): boolean {
  const values = [first[field], second[field]];
  return values[0] !== values[1] && !values.includes(null) && !values.includes('both');
}

/** A whole list holds most of what any part of it names, in whichever language. */
function isNoPartOf(part: Product, whole: Product): boolean {
  const foods = unique(part.ingredients.flatMap(foodsIn));
  if (
    whole.ingredients.length === 0 ||
    whole.doubts.length > 0 ||
    foods.length < FEWEST_FOODS_TO_TELL
  )
    return false;
  const held = new Set(allListed(whole).flatMap(foodsIn));
  const startsOtherwise = part.doubts.length === 0 && !held.has(foods[0] ?? '');
  return (
    startsOtherwise || foods.filter((food) => held.has(food)).length < foods.length * LEAST_SHARED
  );
}

/** Whether a further photo seems to show a different pack, so that the owner should be asked. */
export function looksLikeAnotherFood(known: Product, photographed: Product): boolean {
  return (
    differIn('species', known, photographed) ||
    (differIn('proteinPct', known, photographed) && differIn('fatPct', known, photographed)) ||
    isNoPartOf(photographed, known) ||
    isNoPartOf(known, photographed)
  );
}
