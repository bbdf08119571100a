import { z } from 'zod';
import { fingerprint } from '../values/fingerprint';
import { idSchema } from '../values/schemas';
import { speciesSchema } from '../values/species';
import { givenFiguresSchema } from './other-figures';
import { BLANK_PRODUCT, ingredientListSchema, productSchema, type Product } from './product';

/** With no cap, since a cap on what several sources add up to would drop an ingredient. */
const itemsSchema = z.array(ingredientListSchema.element).default([]);

export const storedBarcodeSchema = z
  .string()
  .regex(/^\d{8,14}$/)
  .nullable();

/** All that a verdict reads. A scan gives one, and plans, meals and trials hold copies of it. */
export const foodSchema = z.object({
  scanId: idSchema.nullable().default(null),
  /** Changes when the owner says that the maker has changed what is in it. */
  recipe: z.string().max(40).default(''),
  barcode: storedBarcodeSchema.default(null),
  /** Where its list comes from. A food that was only given a name has none. */
  origin: z.enum(['catalogue', 'label-photo', 'label-text', 'food-photo', 'name']),
  product: productSchema.extend({
    ingredients: itemsSchema.unwrap(),
    alsoListed: itemsSchema,
    namedElsewhere: itemsSchema,
  }),
  /** `product.kcalPerKg` is an estimate from the analysis, which the owner accepted. */
  isEnergyEstimated: z.boolean().default(false),
  distrust: z.array(z.enum(['unconfirmed-source', 'in-store-barcode', 'needs-update'])).default([]),
  /** What only another source lists, such as a catalogue entry that a photo replaced. */
  otherLists: itemsSchema,
  /** What only outvoted catalogue entries list. It counts where it gives an Avoid. */
  disputed: itemsSchema,
  /** What another source says that it is made for. */
  otherSpecies: z.array(speciesSchema).default([]),
  /** The figures of each source that disagrees with those shown. They count where past a limit. */
  otherFigures: z.array(givenFiguresSchema).default([]),
});
export type Food = z.infer<typeof foodSchema>;

export const BLANK_FOOD: Food = foodSchema.parse({ origin: 'name', product: BLANK_PRODUCT });

export function namedFood(name: string): Food {
  return { ...BLANK_FOOD, product: { ...BLANK_PRODUCT, name } };
}

/** For a food in a record that this version of the app can't read in full. */
export function partlyRead(food: Food): Food {
  return { ...food, distrust: [...food.distrust, 'needs-update'] };
}

/** Tells a record's foods apart. It stays the same when the food's scan is corrected. */
export function keyOfFood({
  scanId,
  product,
}: Pick<Food, 'scanId'> & { product: Pick<Product, 'name' | 'ingredients'> }): string {
  return scanId ?? fingerprint([product.name, ...product.ingredients]);
}

/** Equal for records whose foods come to the same. It holds their scans' ids, to be found by. */
export function menuKey(foods: readonly Food[]): string {
  return foods.map((food) => keyOfFood(food) + food.recipe).join(' ');
}

function withoutDefaults(fields: object, { shape }: z.ZodObject): Record<string, unknown> {
  const isDefault = ([name, value]: [string, unknown]) => {
    const field: unknown = shape[name];
    return (
      field instanceof z.ZodDefault &&
      JSON.stringify(value) === JSON.stringify(field.def.defaultValue)
    );
  };
  return Object.fromEntries(Object.entries(fields).filter((entry) => !isDefault(entry)));
}

/** Every meal holds a copy, so one is stored without the fields that its schema fills in again. */
export function packFood(food: Food): object {
  return {
    ...withoutDefaults(food, foodSchema),
    product: withoutDefaults(food.product, foodSchema.shape.product),
  };
}
