import { distance } from 'fastest-levenshtein';
import { keyOfItem } from '../../food/coverage';
import type { Product } from '../../food/product';
import { fingerprint } from '../../values/fingerprint';

const LETTERS_PER_SLIP = 7;
const MOST_SLIPS = 2;

export function holding(items: readonly string[]): (item: string) => boolean {
  const keys = new Set(items.map(keyOfItem));
  return (item) => keys.has(keyOfItem(item));
}

export function without(items: readonly string[], others: readonly string[]): string[] {
  const isHeld = holding(others);
  return items.filter((item) => !isHeld(item));
}

export function listFingerprint({ ingredients }: Pick<Product, 'ingredients'>): string {
  return fingerprint(ingredients.map(keyOfItem));
}

/** Two readings of the same print. Short words must be equal: vitamin B1 is not vitamin B2. */
export function isMisreadingOf(first: string, second: string): boolean {
  const [one, other] = [keyOfItem(first), keyOfItem(second)];
  const shortWordsOf = (key: string) => key.replace(/\S{4,}|\s/g, '');
  const mostSlips = Math.min(MOST_SLIPS, Math.floor(other.length / LETTERS_PER_SLIP));
  return distance(one, other) <= mostSlips && shortWordsOf(one) === shortWordsOf(other);
}

/** Adds what only `further` has, beside the items that both share, or else at the end. */
export function weave(list: readonly string[], further: readonly string[]): string[] {
  const keys = list.map(keyOfItem);
  const placesAfter = new Map<number, string[]>();
  const firstShared = further
    .map((item) => keys.indexOf(keyOfItem(item)))
    .find((place) => place >= 0);
  let anchor = (firstShared ?? list.length) - 1;
  for (const item of further) {
    const place = keys.indexOf(keyOfItem(item));
    if (place >= 0) anchor = place;
    else placesAfter.set(anchor, [...(placesAfter.get(anchor) ?? []), item]);
  }
  return [
    ...(placesAfter.get(-1) ?? []),
    ...list.flatMap((item, place) => [item, ...(placesAfter.get(place) ?? [])]),
  ];
}
