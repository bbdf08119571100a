import { sourcesOf } from '../vocabulary/made-from';
import { MAX_PRODUCT_NAME_LENGTH, type Product } from './product';

const MAX_STAND_IN_NAME_LENGTH = 40;
const LEADING_INGREDIENT_COUNT = 3;
const MOST_PROTEINS_IN_A_NAME = 2;

/** The first proteins, in English, or failing that the first ingredient as printed. */
function leadingFoodsOf(ingredients: string[]): string | null {
  const { proteins } = sourcesOf(ingredients.slice(0, LEADING_INGREDIENT_COUNT));
  if (proteins.length > 0) return proteins.slice(0, MOST_PROTEINS_IN_A_NAME).join(' and ');

  const firstWords = /\p{L}[^([:\d]*/u.exec(ingredients[0] ?? '')?.[0].trim();
  return firstWords && firstWords.length <= MAX_STAND_IN_NAME_LENGTH ? firstWords : null;
}

/** The back of a pack seldom prints the food's name, so its first ingredients stand in. */
export function foodName({ name, brand, ingredients }: Product): string {
  if (name && brand && !name.toLowerCase().includes(brand.toLowerCase())) {
    return `${brand} ${name}`.slice(0, MAX_PRODUCT_NAME_LENGTH);
  }
  const printedName = name ?? brand;
  if (printedName) return printedName;

  const foods = leadingFoodsOf(ingredients);
  return foods ? `Food with ${foods}` : 'Unnamed food';
}
