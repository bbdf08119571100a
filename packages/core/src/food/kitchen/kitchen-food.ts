import type { Species } from '../../values/species';
import { splitNames } from '../../vocabulary/terms/term';

/** The gravest first. */
export const KITCHEN_LEVELS = ['never', 'care', 'little'] as const;
export type KitchenLevel = (typeof KITCHEN_LEVELS)[number];

export interface Guidance {
  level: KitchenLevel;
  /** Why not, or how to serve it. */
  advice: string;
}

/** Guidance for a healthy pet. A species has its own only where it differs. */
export interface KitchenFood extends Guidance, Partial<Record<Species, Guidance>> {
  name: string;
  /** What else people type for it, with commas between. */
  also?: string;
  /** What it is made of, as a label would list it. Left out where the name says so. */
  holds?: string;
  /** What only some kinds or recipes hold. */
  mayHold?: string;
}

export function allAt(level: KitchenLevel, foods: Omit<KitchenFood, 'level'>[]): KitchenFood[] {
  return foods.map((food) => ({ ...food, level }));
}

export function namesOf({ name, also }: KitchenFood): string[] {
  return [name.toLowerCase(), ...splitNames(also)];
}
