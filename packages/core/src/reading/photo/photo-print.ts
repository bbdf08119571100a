import { z } from 'zod';
import { MAX_LABEL_TEXT_LENGTH } from '../../food/product';

/** All that a scan keeps of what one photo shows. A new field needs a default. */
export const photoPrintSchema = z.object({
  /** In reading order, with an empty line between paragraphs. */
  text: z.string().max(MAX_LABEL_TEXT_LENGTH),
});
export type PhotoPrint = z.infer<typeof photoPrintSchema>;
