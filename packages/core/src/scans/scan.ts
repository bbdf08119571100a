import { z } from 'zod';
import { listingSchema } from '../catalogue/listing';
import { productSchema } from '../food/product';
import { idSchema, instantSchema } from '../values/schemas';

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
  /** The owner tapped "Matches the pack". */
  confirmed: z.boolean(),
  saved: z.boolean(),
});
export type Scan = z.infer<typeof scanSchema>;
