import { foodWordsIn } from '../vocabulary/food-words';
import { holdsUnknownFood, isRecognised } from '../vocabulary/mentions';
import { meaningOfTag } from '../vocabulary/sensitivity-tags';
import { isNotFood } from '../vocabulary/tag-kinds';
import { keyOfItem } from './coverage';
import { findInIngredients, subjectOf, type Eater, type Finding } from './findings';
import type { Food } from './food';
import { allListed, hasIngredients, type Product } from './product';
import { cautionFor, type Reason } from './reasons';

function findOutsideList(items: readonly string[], pet: Eater): Finding[] {
  return findInIngredients(items, pet).map((finding) => ({ ...finding, position: null }));
}

function findInName({ name, brand }: Product, pet: Eater): Finding[] {
  if (name === null) return [];
  const rareFoods = pet.sensitivities
    .flatMap((tag) => meaningOfTag(tag).words)
    .filter((word) => ` ${keyOfItem(name)} `.includes(` ${keyOfItem(word)} `));
  return findOutsideList([...foodWordsIn(name, brand), ...rareFoods], pet);
}

/** What a food is known to hold. Without a list, a name such as "boiled chicken" still tells. */
export function knownContents(food: Food): string[] {
  const { name, brand } = food.product;
  const named = hasIngredients(food) || name === null ? [] : foodWordsIn(name, brand);
  return [...allListed(food.product), ...named];
}

export function findInFood(food: Food, pet: Eater): Finding[] {
  const { product } = food;
  return [
    ...findInIngredients(product.ingredients, pet),
    ...findOutsideList(product.alsoListed, pet),
    ...(hasIngredients(food) ? [] : findInName(product, pet)),
  ];
}

function inOtherSources({ otherLists, disputed }: Food, pet: Eater): Reason[] {
  return [
    ...findOutsideList(otherLists, pet).map((finding): Reason => ({
      ...finding,
      from: 'other-source',
    })),
    ...findOutsideList(disputed, pet)
      .filter(({ level }) => level === 'avoid')
      .map((finding): Reason => ({ ...finding, from: 'other-entry' })),
  ];
}

/** Chicken in the title but not in the list suggests a line that the camera missed. */
function namedElsewhere(product: Product, pet: Eater): Reason[] {
  return [...findInIngredients(product.namedElsewhere, pet), ...findInName(product, pet)]
    .filter(({ code }) => code !== 'may-hide')
    .map((finding) => ({
      code: 'named-elsewhere',
      level: 'caution',
      food: subjectOf(finding),
      quote: finding.quote,
    }));
}

/** The app can't know the other names of a food that its vocabulary lacks. */
function unknownTags({ sensitivities }: Eater): Reason[] {
  return sensitivities
    .filter((tag) => meaningOfTag(tag).words.length > 0)
    .map((tag) => ({ code: 'unknown-tag', level: 'caution', tag }));
}

/** An ingredient that the vocabulary lacks could be another name for a sensitivity. */
function unknownItemsIn({ ingredients }: Product): string[] {
  return ingredients.filter(holdsUnknownFood);
}

export function hasReadableList({ product }: Food): boolean {
  return product.ingredients.some(isRecognised);
}

/** Whether nothing could be in it that its list doesn't at least hint at. */
export function isWhollyKnown(food: Food): boolean {
  const { product, origin, distrust } = food;
  const isDoubted = product.doubts.length > 0 || distrust.length > 0 || origin === 'food-photo';
  return hasReadableList(food) && !isDoubted && unknownItemsIn(product).length === 0;
}

function whatWasNotChecked(food: Food, pet: Eater): Reason[] {
  const { product, origin, distrust } = food;
  if (!hasReadableList(food)) {
    const causes = [...product.doubts, ...distrust].filter(
      (gap) => gap === 'unsupported-language' || gap === 'needs-update',
    );
    return [{ code: 'no-ingredients', level: 'unknown' }, ...causes.map(cautionFor)];
  }
  const isSensitive = !pet.sensitivities.every(isNotFood);
  return [
    ...(isSensitive && product.doubts.length === 0 ? unknownItemsIn(product) : []).map(
      (quote): Reason => ({ code: 'unknown-ingredient', level: 'caution', quote }),
    ),
    ...unknownTags(pet),
    ...product.doubts.map(cautionFor),
    ...(origin === 'food-photo' ? [cautionFor('food-photo')] : []),
    ...distrust.filter((gap) => isSensitive || gap !== 'unconfirmed-source').map(cautionFor),
  ];
}

/** Besides `findInFood`, every reason why a sensitivity or a toxin can't be called "not listed". */
export function reasonsBeyondList(food: Food, pet: Eater): Reason[] {
  return [
    ...inOtherSources(food, pet),
    ...namedElsewhere(food.product, pet),
    ...whatWasNotChecked(food, pet),
  ];
}
