import { z } from 'zod';
import { hasIngredients } from '../../food/product';
import { idSchema } from '../../values/schemas';
import { labelOf } from './label';
import { photoIdsIn, scanSchema } from './scan';

const failureSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.enum([
      'not-found',
      'no-text',
      'another-food',
      'unreadable',
      'no-engine',
      'server-timeout',
      'cancelled',
      'pro-needed',
      'storage-failed',
    ]),
  }),
  z.object({ code: z.literal('refused'), message: z.string() }),
]);
export type ScanFailure = z.infer<typeof failureSchema>;

/** A scan that isn't done yet. It stays on its device, and becomes the record of the same id. */
export const queuedScanSchema = z.object({
  id: idSchema,
  mode: z.enum(['barcode', 'label', 'food']),
  status: z.enum(['draft', 'processing', 'failed']),
  failure: failureSchema.nullable(),
  /** What comes next, so that a retry or a restart repeats no finished work. */
  step: z.enum(['read-photos', 'recall-barcode', 'look-up', 'parse-label', 'recognise-food']),
  unreadPhotoIds: z.array(idSchema),
  /** What it has gathered so far. Its record, if it has one, gains that when it is done. */
  scan: scanSchema,
  /** The owner has said that its photos are all of one food, however unlike they look. */
  isOneFood: z.boolean().default(false),
});
export type QueuedScan = z.infer<typeof queuedScanSchema>;
export type ScanMode = QueuedScan['mode'];
export type ScanStep = QueuedScan['step'];

/** The device knows enough to give verdicts, and only the server's part is left. */
export function isProvisional({ step, scan }: QueuedScan): boolean {
  if (step === 'look-up') return hasIngredients(labelOf(scan));
  return step === 'parse-label' || step === 'recognise-food';
}

export function photoIdsOf({
  scan,
  unreadPhotoIds,
}: Pick<QueuedScan, 'scan' | 'unreadPhotoIds'>): string[] {
  return [...photoIdsIn(scan), ...unreadPhotoIds];
}
