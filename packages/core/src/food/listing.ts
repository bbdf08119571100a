import { z } from 'zod';
import { daySchema } from '../values/schemas';
import { productSchema } from './product';

/** Where a catalogue product came from, and what other entries for its barcode say. */
export const listingSchema = z.object({
  source: z.enum(['own-household', 'other-household', 'open-pet-food-facts']),
  enteredOn: daySchema.nullable(),
  /** How many independent sources give this ingredient list, itself included. */
  agreeingSources: z.int().min(1),
  disagreeing: z.array(productSchema),
});
export type Listing = z.infer<typeof listingSchema>;

export const listedProductSchema = z.object({ product: productSchema, listing: listingSchema });
export type ListedProduct = z.infer<typeof listedProductSchema>;

/** The source's licence, the ODbL, asks for this link wherever its data is shown. */
export function openPetFoodFactsUrl(barcode: string): string {
  return `https://world.openpetfoodfacts.org/product/${barcode}`;
}
