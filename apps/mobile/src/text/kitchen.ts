import type { Concern, KitchenAnswer } from '@pfs/core/food/kitchen/answer';
import type { KitchenLevel } from '@pfs/core/food/kitchen/kitchen-food';
import type { Species } from '@pfs/core/values/species';
import { listOf } from './grammar';

export const KITCHEN_TITLE = 'Can they eat this?';

export const KITCHEN_LEVEL_NAMES: Record<KitchenLevel, string> = {
  never: 'Never',
  care: 'With care',
  little: 'A little',
};

export const WHOLE_SPECIES: Record<Species, string> = { dog: 'Dogs', cat: 'Cats' };

const CONCERNS: [Concern['code'], (tags: string) => string][] = [
  ['holds', (tags) => `Sensitive to ${tags}.`],
  ['may-hold', (tags) => `Sensitive to ${tags}, which this may hold. Check the pack.`],
  ['unchecked', (tags) => `Not checked for ${tags}, whose other names the app doesn’t know.`],
  ['trial', () => 'On a food trial, so give none unless your vet allows it.'],
  ['limit', (tags) => `Not checked against the vet’s limit for ${tags}.`],
];

/** What bears on this pet alone, then the advice for its species. */
export function linesOf({ concerns, advice }: KitchenAnswer): string[] {
  const personal = CONCERNS.flatMap(([code, sentence]) => {
    const found = concerns.filter((concern) => concern.code === code);
    return found.length > 0 ? [sentence(listOf(found.flatMap(({ tag }) => tag ?? [])))] : [];
  });
  return advice === null ? personal : [...personal, advice];
}

export function quotedList(words: readonly string[]): string {
  return listOf(words.map((word) => `“${word}”`));
}
