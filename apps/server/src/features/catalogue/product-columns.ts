import { hash } from 'node:crypto';
import { foodName } from '@pfs/core/food/food-name';
import type { Product } from '@pfs/core/food/product';
import { wordsOf } from '@pfs/core/vocabulary/words/search-words';

const MAX_WORD_LENGTH = 40;
const DIGEST_LENGTH = 22;

/** Letters and digits only, so they need no quoting in a `tsvector` or `tsquery`. */
export function searchWords(text: string): string[] {
  return [...new Set(wordsOf(text).map((word) => word.slice(0, MAX_WORD_LENGTH)))];
}

export function productColumns(product: Product) {
  const { ingredients, alsoListed, doubts } = product;
  // A list that was cut off must not vouch for a copy that claims to be whole.
  const recipeWords = wordsOf([...ingredients, ...alsoListed, ...doubts].join(' '));
  return {
    product: JSON.stringify(product),
    recipe: hash('sha256', recipeWords.join(' '), 'base64url').slice(0, DIGEST_LENGTH),
    words: searchWords(foodName(product)).join(' '),
  };
}
