import { z } from 'zod';
import { listingSchema } from '../../food/listing';
import { BLANK_PRODUCT, MAX_LABEL_TEXT_LENGTH, productSchema } from '../../food/product';
import { idSchema, instantSchema } from '../../values/schemas';

export const MAX_PHOTOS_PER_SCAN = 6;

/** Holds no verdicts: they are computed from the pets as they are now. */
export const scanSchema = z.object({
  createdAt: instantSchema,
  petIds: z.array(idSchema).max(100),
  origin: z.enum(['catalogue', 'label-photo', 'label-text', 'food-photo']),
  barcode: z
    .string()
    .regex(/^\d{8,14}$/)
    .nullable(),
  product: productSchema,
  listing: listingSchema.nullable(),
  photoIds: z.array(idSchema).max(MAX_PHOTOS_PER_SCAN),
  /** What was typed, or read from each photo, so that a later photo can be merged with it. */
  labelTexts: z.array(z.string().max(MAX_LABEL_TEXT_LENGTH)),
  /** The product's fields that the owner set. No later reading overrules them. */
  corrected: z.array(productSchema.keyof()),
  /** The owner tapped "Matches the pack". */
  confirmed: z.boolean(),
  saved: z.boolean(),
});
export type Scan = z.infer<typeof scanSchema>;

export function newScan(fields: Pick<Scan, 'createdAt' | 'petIds'> & Partial<Scan>): Scan {
  return {
    origin: 'label-text',
    barcode: null,
    product: BLANK_PRODUCT,
    listing: null,
    photoIds: [],
    labelTexts: [],
    corrected: [],
    confirmed: false,
    saved: false,
    ...fields,
  };
}

export function hasIngredients({ product }: Pick<Scan, 'product'>): boolean {
  return product.ingredients.length > 0;
}
