import { ADDITIVES } from './additives';
import { CROPS } from './crops';
import { MEATS } from './meats';
import { NUTRIENTS } from './nutrients';
import { PRODUCE } from './produce';
import { SEAFOOD } from './seafood';
import type { Term, Terms } from './term';
import { TOXINS } from './toxins';
import { VAGUE_TERMS } from './vague-terms';

/** What a pet can be sensitive to. */
export const FOODS: Terms = { ...MEATS, ...SEAFOOD, ...CROPS, ...PRODUCE, ...ADDITIVES };

export const TERMS: Terms = { ...FOODS, ...TOXINS, ...VAGUE_TERMS, ...NUTRIENTS };

export function termOf(id: string): Term {
  const term = TERMS[id];
  if (!term) throw new RangeError(`The vocabulary has no term "${id}".`);
  return term;
}

/** The term, then its groups, the nearest first. */
export function lineageOf(id: string): string[] {
  return [id, ...(termOf(id).parents ?? []).flatMap(lineageOf)];
}

const LINEAGES = new Map(Object.keys(TERMS).map((id) => [id, new Set(lineageOf(id))]));

/** Whether a term is the group itself or one of its members, at any depth. */
export function isWithin(id: string, group: string): boolean {
  return LINEAGES.get(id)?.has(group) ?? false;
}

export function couldHide(vagueId: string, id: string): boolean {
  const { mayHide = [] } = termOf(vagueId);
  return mayHide.some((hidden) => isWithin(id, hidden) || isWithin(hidden, id));
}

const FOOD_GROUPS = ['animals', 'plants', 'egg', 'dairy'];

/** Something that a recipe is made of, as opposed to a nutrient or a part such as "fat". */
export function isFood(id: string): boolean {
  if (id === 'plants' || id === 'animal' || id === 'starch') return false;
  return id in TOXINS || FOOD_GROUPS.some((group) => isWithin(id, group));
}
