import { z } from 'zod';
import { barcodeSchema } from '../food/barcode';
import { foodKindSchema } from '../food/food-kind';
import { listedProductSchema, listingSchema } from '../food/listing';
import { productSchema } from '../food/product';
import { MAX_SENSITIVITIES, MAX_SENSITIVITY_LENGTH } from '../pets/pet';
import { speciesSchema } from '../values/species';
import { emptySchema, type Route } from './route';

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

const searchResultSchema = listedProductSchema.extend({ barcode: z.string() });
export type SearchResult = z.infer<typeof searchResultSchema>;

/** In a query, a list travels with commas between its items. */
function commaList(most: number, longest: number) {
  return z
    .union([z.string().transform((text) => text.split(',').filter(Boolean)), z.array(z.string())])
    .pipe(z.array(z.string().max(longest)).max(most));
}

/** A tag can hold commas of its own, so a pet's tags can arrive as more items than it has. */
const sensitivitiesSchema = commaList(MAX_SENSITIVITIES * 5, MAX_SENSITIVITY_LENGTH);

/**
 * Finds the product with this barcode, or those whose name or brand has words starting with the
 * words of `query`. `species` leaves out foods for the other one. With `fits`, a pet's
 * sensitivities, only foods that neither list nor may hide one, or a toxin, are found.
 */
export const searchProducts = {
  method: 'GET',
  path: '/api/catalogue/products',
  access: 'pro',
  input: z
    .object({
      query: z.string().trim().min(SEARCH_LENGTH.min).max(SEARCH_LENGTH.max),
      species: speciesSchema.optional(),
      fits: sensitivitiesSchema.optional(),
    })
    .refine(({ species, fits }) => !fits || species, 'Say which species the food must fit.'),
  output: z.object({ results: z.array(searchResultSchema), hasMore: z.boolean() }),
} satisfies Route;

export const MAX_ALTERNATIVES = 3;

/** Foods of one species and kind that fit a pet, those sold in `country` (such as "GB") first. */
export const findAlternatives = {
  method: 'GET',
  path: '/api/catalogue/alternatives',
  access: 'pro',
  input: z.object({
    species: speciesSchema,
    kind: foodKindSchema,
    fits: sensitivitiesSchema,
    country: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z\d]{0,3}$/)
      .default(''),
    /** Barcodes not to offer, such as those of the household's own foods. */
    except: commaList(50, 14).pipe(z.array(barcodeSchema)).default([]),
  }),
  output: z.object({ results: z.array(searchResultSchema) }),
} satisfies Route;

export const MAX_REPORT_NOTE_LENGTH = 500;
export const ENTRY_FAULTS = ['ingredients', 'species', 'figures', 'name', 'other'] as const;

/** Tells the operator that what a barcode gives is wrong. It replaces the user's earlier report. */
export const reportProduct = {
  method: 'POST',
  path: '/api/catalogue/products/:barcode/reports',
  access: 'user',
  input: z.object({
    barcode: barcodeSchema,
    wrong: z.enum(ENTRY_FAULTS),
    note: z
      .string()
      .max(MAX_REPORT_NOTE_LENGTH, `A note can have at most ${MAX_REPORT_NOTE_LENGTH} characters.`)
      .overwrite((note) => note.replace(/[\s\p{Cc}]+/gu, ' ').trim())
      .default(''),
  }),
  output: emptySchema,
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
