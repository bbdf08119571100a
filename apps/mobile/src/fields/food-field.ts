import type { FoodEntry } from '@pfs/core/diary/feeding/entries';
import { energyDoubt, type EnergyDoubt } from '@pfs/core/diary/feeding/plausibility';
import { readEnergy, type TypedEnergy } from '@pfs/core/food/energy-units';
import type { Food } from '@pfs/core/food/food';
import { MAX_PRODUCT_NAME_LENGTH, type Product } from '@pfs/core/food/product';
import { foodNamed } from '@pfs/core/food/same-food';
import type { Pet } from '@pfs/core/pets/pet';
import { z } from 'zod';

export const ENTER_ENERGY = "Enter the food's kcal/kg";

const ENERGY_FAULTS: Record<Exclude<TypedEnergy['kind'], 'number' | 'empty'>, string> = {
  'not-a-number': 'Enter a number, and choose its unit',
  'out-of-range': 'No food has this much or this little. Check the number and its unit',
  'per-serving': 'Use the figure per kg or per 100 g here, or give the amount in cups or cans',
  ambiguous: 'This could be read two ways. Leave out the thousands separator',
};

/** Gives kcal/kg, or null if the field is left empty. */
export const energyField = z.custom<FoodEntry['energy']>().transform(({ typed, unit }, context) => {
  const read = readEnergy(typed, unit);
  if (read.kind === 'empty') return null;
  if (read.kind === 'number') return read.value;
  context.addIssue({ code: 'custom', path: ['typed'], message: ENERGY_FAULTS[read.kind] });
  return z.NEVER;
});

/** Null until the field holds a figure that can be read. */
export function typedEnergy({ energy }: FoodEntry): number | null {
  return energyField.safeParse(energy).data ?? null;
}

export const foodFields = z.object({
  chosen: z.custom<Food | null>(),
  name: z
    .string()
    .trim()
    .min(1, 'Choose a food, or type its name')
    .max(MAX_PRODUCT_NAME_LENGTH, `Use at most ${MAX_PRODUCT_NAME_LENGTH} characters`),
  energy: energyField,
});

/** `kcalPerKg` is what the owner typed, if anything. */
export function enteredFood(
  { chosen, name, energy }: z.output<typeof foodFields>,
  known: readonly Food[],
) {
  return { ...(chosen ?? foodNamed(name, known)), kcalPerKg: energy };
}

const ENERGY_DOUBTS: Record<EnergyDoubt, string> = {
  low: 'is very low. Is it the figure per cup, per can or per 100 g? Dry food has about 3500 kcal/kg, and wet food about 900.',
  high: 'is more than any usual pet food. Is the figure in kJ?',
  'unlike-analysis':
    'doesn’t fit this food’s protein, fat and moisture. Check its unit on the pack.',
};

export function energyDoubtText(
  { product, kcalPerKg }: { product: Product; kcalPerKg: number | null },
  pet: Pick<Pet, 'species'>,
): string | null {
  const doubt = kcalPerKg === null ? null : energyDoubt(kcalPerKg, product, pet);
  return doubt && `${kcalPerKg} kcal/kg ${ENERGY_DOUBTS[doubt]}`;
}
