import { z } from 'zod';
import { forEachNutrient, NUTRIENT_FIELDS } from '../vocabulary/pack/nutrients';

export const MAX_LABEL_TEXT_LENGTH = 20_000;
export const MAX_PRODUCT_NAME_LENGTH = 200;
export const MAX_INGREDIENTS = 500;
export const MAX_INGREDIENT_LENGTH = 2000;

const percentSchema = z.number().min(0).max(100).nullable().default(null);
export const ingredientListSchema = z
  .array(z.string().min(1).max(MAX_INGREDIENT_LENGTH))
  .max(MAX_INGREDIENTS);

export const MAX_SERVING_SIZES = 8;

/** One size that the food is sold or measured in. */
export const servingSchema = z.object({
  unit: z.enum(['cup', 'can', 'pouch', 'tray', 'piece']),
  kcal: z.number().positive().nullable(),
  grams: z.number().positive().nullable(),
});
export type Serving = z.infer<typeof servingSchema>;

const DOUBTS = [
  'cut-off',
  'missing-print',
  'garbled',
  'unsupported-language',
  'model-only',
] as const;

/** What a pack says. A null is a value that the label doesn't give. */
export const productSchema = z.object({
  name: z.string().min(1).max(MAX_PRODUCT_NAME_LENGTH).nullable(),
  brand: z.string().min(1).max(MAX_PRODUCT_NAME_LENGTH).nullable(),
  species: z.enum(['dog', 'cat', 'both']).nullable(),
  /** The top-level list, in order and as printed. */
  ingredients: ingredientListSchema,
  /** Additives, other recipes and other languages: not numbered, but checked like the rest. */
  alsoListed: ingredientListSchema,
  /** Foods that the pack names outside its lists, as in its title, and that no list holds. */
  namedElsewhere: ingredientListSchema,
  ...forEachNutrient(() => percentSchema),
  /** The figures that are guaranteed as a least or a most. The others are typical. */
  bounds: z.partialRecord(z.enum(NUTRIENT_FIELDS), z.enum(['min', 'max'])).default({}),
  kcalPerKg: z.number().positive().max(10_000).nullable(),
  servings: z.array(servingSchema).max(MAX_SERVING_SIZES).default([]),
  taurine: z.boolean(),
  completeness: z.enum(['complete', 'complementary']).nullable(),
  lifeStage: z.enum(['growth', 'adult', 'senior', 'all']).nullable(),
  /** Why the list may be incomplete. Any doubt rules out "Suitable by data". */
  doubts: z.array(z.enum(DOUBTS)).max(DOUBTS.length),
});
export type Product = z.infer<typeof productSchema>;
export type Doubt = Product['doubts'][number];

export const BLANK_PRODUCT: Product = {
  name: null,
  brand: null,
  species: null,
  ingredients: [],
  alsoListed: [],
  namedElsewhere: [],
  ...forEachNutrient(() => null),
  bounds: {},
  kcalPerKg: null,
  servings: [],
  taurine: false,
  completeness: null,
  lifeStage: null,
  doubts: [],
};

export function allListed({
  ingredients,
  alsoListed,
}: Pick<Product, 'ingredients' | 'alsoListed'>): string[] {
  return [...ingredients, ...alsoListed];
}

export function hasIngredients({ product }: { product: Product }): boolean {
  return product.ingredients.length > 0;
}
