import type { Limit } from '../../pets/vet-orders';
import { unique } from '../../values/lists';
import { isKnownTag } from '../../vocabulary/sensitivity-tags';
import { splitNames } from '../../vocabulary/terms/term';
import { findInIngredients, type Eater } from '../findings';
import type { Guidance, KitchenFood, KitchenLevel } from './kitchen-food';

export interface Concern {
  /** `unchecked` is a sensitivity outside the vocabulary, whose other names are unknown. */
  code: 'holds' | 'may-hold' | 'unchecked' | 'limit' | 'trial';
  /** The sensitivity, or the nutrient that a vet has limited. */
  tag?: string;
}

export type KitchenEater = Eater & { limits?: readonly Limit[]; isOnTrial?: boolean };

export interface KitchenAnswer {
  level: KitchenLevel;
  /** Null where it would say how to serve a food that this pet can't have. */
  advice: string | null;
  concerns: Concern[];
}

function concernsAbout(food: KitchenFood, { species, sensitivities }: Eater): Concern[] {
  return sensitivities.flatMap((tag): Concern[] => {
    const findingsIn = (ingredients?: string) =>
      findInIngredients(splitNames(ingredients), { species, sensitivities: [tag] }).filter(
        ({ code }) => code !== 'toxic',
      );
    const held = findingsIn(food.holds ?? food.name);
    if (held.some(({ code }) => code === 'lists')) return [{ code: 'holds', tag }];
    const possible = [...held, ...findingsIn(food.mayHold), ...findingsIn(food.also)];
    if (possible.length > 0) return [{ code: 'may-hold', tag }];
    return isKnownTag(tag) ? [] : [{ code: 'unchecked', tag }];
  });
}

/** The table has no nutrient figures, and any extra can spoil a trial. */
function vetsConcerns({ limits = [], isOnTrial }: KitchenEater): Concern[] {
  const nutrients = unique(limits.map(({ nutrient }) => nutrient));
  const unchecked = nutrients.map((tag): Concern => ({ code: 'limit', tag }));
  return isOnTrial ? [{ code: 'trial' }, ...unchecked] : unchecked;
}

/** The table's guidance for the pet's species, made stricter by all that is known of the pet. */
export function answerFor(food: KitchenFood, pet: KitchenEater): KitchenAnswer {
  const { level, advice }: Guidance = food[pet.species] ?? food;
  if (level === 'never') return { level, advice, concerns: [] };

  const concerns = [...concernsAbout(food, pet), ...vetsConcerns(pet)];
  const certain = concerns.filter(({ code }) => code === 'holds');
  if (certain.length > 0) return { level: 'never', advice: null, concerns: certain };
  return { level: concerns.length > 0 ? 'care' : level, advice, concerns };
}
