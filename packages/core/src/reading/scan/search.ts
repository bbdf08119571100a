import { readBarcode } from '../../food/barcode';
import type { Food } from '../../food/food';
import { foodName } from '../../food/food-name';
import { wordsOf } from '../../vocabulary/words/search-words';

/** Each searched word must begin a word of the food's name, ingredients or barcode. */
export function scanMatcher(search: string): (food: Pick<Food, 'product' | 'barcode'>) => boolean {
  const searched = wordsOf(search);
  if (searched.length === 0) return () => true;

  const typedCode = readBarcode(search);
  return ({ product, barcode }) => {
    if (typedCode.ok && typedCode.barcode === barcode) return true;
    const words = wordsOf([foodName(product), ...product.ingredients, barcode].join(' '));
    return searched.every((start) => words.some((word) => word.startsWith(start)));
  };
}
