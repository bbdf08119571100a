import { z } from 'zod';
import { MAX_LABEL_TEXT_LENGTH, MAX_PRODUCT_NAME_LENGTH } from '../../food/product';

export const MAX_GAPS = 200;
export const MAX_HEADLINES = 12;

const fractionSchema = z.number().min(0).max(1);

/** A box on a photo, in fractions of the photo's width and height. */
const placeSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});

/** All that a scan keeps of what one photo shows. A new field needs a default. */
export const photoPrintSchema = z.object({
  /** In reading order, with an empty line between paragraphs. */
  text: z.string().max(MAX_LABEL_TEXT_LENGTH),
  /** Where print seems covered or out of sight. `at` is an index into `text`. */
  gaps: z
    .array(z.object({ at: z.int().min(0).max(MAX_LABEL_TEXT_LENGTH), place: placeSchema }))
    .max(MAX_GAPS)
    .default([]),
  /** The largest print, in reading order. `size` is a fraction of the very largest. */
  headlines: z
    .array(z.object({ text: z.string().max(MAX_PRODUCT_NAME_LENGTH), size: fractionSchema }))
    .max(MAX_HEADLINES)
    .default([]),
});
export type PhotoPrint = z.infer<typeof photoPrintSchema>;
