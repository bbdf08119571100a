import { z } from 'zod';
import { MAX_LABEL_TEXT_LENGTH, productSchema } from '../food/product';
import type { Route } from './route';

/** Core's reading of the text. With consent, a configured model fills gaps. Stores nothing. */
export const parseLabel = {
  method: 'POST',
  path: '/api/labels/readings',
  access: 'pro',
  maxBodyBytes: 131_072,
  input: z.object({
    text: z.string().max(MAX_LABEL_TEXT_LENGTH),
    fromPhoto: z.boolean(),
    modelConsent: z.boolean(),
  }),
  output: productSchema,
} satisfies Route;

/**
 * The foods that a vision model plainly sees, as ingredients with the doubt `model-only`.
 * There are none when no model is configured. Stores nothing.
 */
export const recogniseFoodPhoto = {
  method: 'POST',
  path: '/api/labels/food-photos',
  access: 'pro',
  maxBodyBytes: 12_582_912,
  input: z.object({ jpegBase64: z.string().min(1), modelConsent: z.literal(true) }),
  output: productSchema,
} satisfies Route;
