import { z } from 'zod';

export const MAX_LABEL_TEXT_LENGTH = 20_000;
export const MAX_PRODUCT_NAME_LENGTH = 200;
export const MAX_INGREDIENTS = 500;
export const MAX_INGREDIENT_LENGTH = 2000;

const percentSchema = z.number().min(0).max(100).nullable();
export const ingredientListSchema = z
  .array(z.string().min(1).max(MAX_INGREDIENT_LENGTH))
  .max(MAX_INGREDIENTS);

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
  proteinPct: percentSchema,
  fatPct: percentSchema,
  fibrePct: percentSchema,
  moisturePct: percentSchema,
  ashPct: percentSchema,
  kcalPerKg: z.number().positive().max(10_000).nullable(),
  serving: z
    .object({ unit: z.enum(['cup', 'can', 'pouch']), kcal: z.number().positive() })
    .nullable(),
  taurine: z.boolean(),
  completeness: z.enum(['complete', 'complementary']).nullable(),
  lifeStage: z.enum(['growth', 'adult', 'senior', 'all']).nullable(),
  /** Why the list may be incomplete. Any doubt rules out "Suitable by data". */
  doubts: z.array(z.enum(['cut-off', 'garbled', 'unsupported-language', 'model-only'])).max(4),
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
  proteinPct: null,
  fatPct: null,
  fibrePct: null,
  moisturePct: null,
  ashPct: null,
  kcalPerKg: null,
  serving: null,
  taurine: false,
  completeness: null,
  lifeStage: null,
  doubts: [],
};
