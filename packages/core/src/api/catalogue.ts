import { z } from 'zod';
import { barcodeSchema } from '../food/barcode';
import { listedProductSchema, listingSchema } from '../food/listing';
import { productSchema } from '../food/product';
import type { Route } from './route';

export const SEARCH_LENGTH = { min: 2, max: 100 };

/** Entries travel with other people's scans. The longest real labels are half this size. */
const MAX_SHARED_LENGTH = 12_000;

/** An unknown barcode is an everyday answer, not a refusal: `found` is null. */
export const lookUpProduct = {
  method: 'GET',
  path: '/api/catalogue/products/:barcode',
  access: 'pro',
  input: z.object({ barcode: barcodeSchema }),
  output: z.object({ found: listedProductSchema.nullable() }),
} satisfies Route;

const searchResultSchema = productSchema
  .pick({ name: true, brand: true, species: true })
  .extend({ barcode: z.string(), source: listingSchema.shape.source });
export type SearchResult = z.infer<typeof searchResultSchema>;

/** Finds products whose name or brand has words starting with each word of `query`. */
export const searchProducts = {
  method: 'GET',
  path: '/api/catalogue/products',
  access: 'pro',
  input: z.object({ query: z.string().trim().min(SEARCH_LENGTH.min).max(SEARCH_LENGTH.max) }),
  output: z.object({ results: z.array(searchResultSchema), hasMore: z.boolean() }),
} satisfies Route;

/** "Matches the pack": shares the label's fields, and nothing else, with everyone. */
export const confirmProduct = {
  method: 'POST',
  path: '/api/catalogue/products/:barcode/entries',
  access: 'pro',
  input: z.object({
    barcode: barcodeSchema,
    product: productSchema
      .refine(
        ({ ingredients }) => ingredients.length > 0,
        'Add the ingredients before sharing this food.',
      )
      .refine(
        (product) => JSON.stringify(product).length <= MAX_SHARED_LENGTH,
        'This ingredient list is too long to share.',
      ),
  }),
  output: z.object({ listing: listingSchema }),
  maxBodyBytes: 65_536,
} satisfies Route;
