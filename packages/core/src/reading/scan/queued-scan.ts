import { z } from 'zod';
import { idSchema } from '../../values/schemas';
import { hasIngredients, scanSchema } from './scan';

const failureSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.enum([
      'not-found',
      'no-text',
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
  scan: scanSchema,
});
export type QueuedScan = z.infer<typeof queuedScanSchema>;
export type ScanMode = QueuedScan['mode'];
export type ScanStep = QueuedScan['step'];

/** The device knows enough to give verdicts, and only the server's part is left. */
export function isProvisional({ step, scan }: QueuedScan): boolean {
  if (step === 'look-up') return hasIngredients(scan);
  return step === 'parse-label' || step === 'recognise-food';
}

export function photoIdsOf({
  scan,
  unreadPhotoIds,
}: Pick<QueuedScan, 'scan' | 'unreadPhotoIds'>): string[] {
  return [...scan.photoIds, ...unreadPhotoIds];
}
