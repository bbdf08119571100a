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

/** Where print seems covered or out of sight. */
const gapSchema = z.object({
  sign: z.enum(['hole', 'edge', 'short-row']),
  /** An index into the photo's text. */
  at: z.int().min(0).max(MAX_LABEL_TEXT_LENGTH),
  /** How much of the text from there on was only partly seen. */
  length: z.int().min(0).max(MAX_LABEL_TEXT_LENGTH),
  place: placeSchema,
});
export type GapSign = z.infer<typeof gapSchema>['sign'];

/** All that a scan keeps of what one photo shows. A new field needs a default. */
export const photoPrintSchema = z.object({
  /** In reading order, with an empty line between paragraphs. */
  text: z.string().max(MAX_LABEL_TEXT_LENGTH),
  gaps: z.array(gapSchema).max(MAX_GAPS).default([]),
  /** The largest print, in reading order. `size` is a fraction of the very largest. */
  headlines: z
    .array(z.object({ text: z.string().max(MAX_PRODUCT_NAME_LENGTH), size: fractionSchema }))
    .max(MAX_HEADLINES)
    .default([]),
});
export type PhotoPrint = z.infer<typeof photoPrintSchema>;
