import { sourcesOf } from '../vocabulary/made-from';
import { keyOfItem } from './coverage';
import { alsoChecking } from './current-food';
import { keyOfFood, namedFood, type Food } from './food';
import { foodName } from './food-name';
import { allListed, hasIngredients, type Product } from './product';

/** Nothing is matched loosely: "beet" is one letter from "beef". */
function readsAlike(first: string, second: string): boolean {
  const lettersOf = (text: string) => keyOfItem(text).replaceAll(' ', '');
  return first === second || lettersOf(first) === lettersOf(second);
}

function listsAgree(first: Product, second: Product): boolean {
  const [one, other] = [allListed(first), allListed(second)];
  return (
    one.length === other.length && one.every((item, index) => readsAlike(item, other[index] ?? ''))
  );
}

/** One name may be longer, as when it has the brand, but neither may have a word in place of the other's. */
function namesDisagree(first: Product, second: Product): boolean {
  if (first.name === null || second.name === null) return false;
  const wordsOf = (product: Product) => keyOfItem(foodName(product)).split(' ');
  const hasOwnWord = (one: Product, other: Product) =>
    wordsOf(one).some((word) => !wordsOf(other).includes(word));
  return hasOwnWord(first, second) && hasOwnWord(second, first);
}

function goesBy({ product }: Food, name: string): boolean {
  return (
    readsAlike(foodName(product), name) || (product.name !== null && readsAlike(product.name, name))
  );
}

/** A range of flavours can share one vague list, and a range of recipes one name. */
export function isSameFood(first: Food, second: Food): boolean {
  if (keyOfFood(first) === keyOfFood(second)) return true;
  if (first.barcode !== null && first.barcode === second.barcode) return true;
  if (first.origin === 'name') return goesBy(second, foodName(first.product));
  if (second.origin === 'name') return goesBy(first, foodName(second.product));
  return (
    hasIngredients(first) &&
    listsAgree(first.product, second.product) &&
    !namesDisagree(first.product, second.product) &&
    sourcesOf(allListed(first.product)).vague.length === 0
  );
}

export function isAmong(foods: readonly Food[], food: Food): boolean {
  return foods.some((other) => isSameFood(food, other));
}

export function areSameFoods(first: readonly Food[], second: readonly Food[]): boolean {
  return (
    first.every((food) => isAmong(second, food)) && second.every((food) => isAmong(first, food))
  );
}

function countFindable({ product, otherLists, disputed, otherSpecies }: Food): number {
  return [product.namedElsewhere, otherLists, disputed, otherSpecies].flat().length;
}

/**
 * A typed name that is a known food's is that food. If different foods go by it, it is none of
 * them, since a copy follows only its own scan, and all of them are checked.
 */
export function foodNamed(name: string, known: readonly Food[]): Food {
  const namesakes = known.filter((food) => goesBy(food, name));
  const [listed, ...others] = namesakes.filter(hasIngredients);
  if (!listed) return namesakes[0] ?? namedFood(name);
  const saysItAll = countFindable(alsoChecking(listed, others)) === countFindable(listed);
  return saysItAll ? listed : alsoChecking(namedFood(name), [listed, ...others]);
}
