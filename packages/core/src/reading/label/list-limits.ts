import { MAX_INGREDIENT_LENGTH, MAX_INGREDIENTS } from '../../food/product';

const MOST_KEPT_APART = MAX_INGREDIENTS / 2;
const LONGEST_ITEM = new RegExp(
  `\\S.{0,${MAX_INGREDIENT_LENGTH - 1}}(?!\\S)|\\S{${MAX_INGREDIENT_LENGTH}}`,
  'g',
);

/** Fits a list into a product without losing a word of it: the overflow shares the last places. */
export function withinLimits(items: string[]): string[] {
  const overflow = items.slice(MOST_KEPT_APART).join(', ');
  return [...items.slice(0, MOST_KEPT_APART), overflow]
    .flatMap((item) => item.match(LONGEST_ITEM) ?? [])
    .slice(0, MAX_INGREDIENTS);
}
