import { z } from 'zod';
import { idSchema, instantSchema } from '../../values/schemas';
import type { SyncedRecord } from '../synced-record';

export const MAX_EXPORT_BYTES = 1_000_000_000;
/** Unpacked. A household's records are limited to as much on the server. */
export const MAX_JSON_BYTES = 500_000_000;

export type FileFault = 'foreign' | 'damaged' | 'too-large' | 'newer';

export class UnreadableFile extends Error {
  constructor(readonly fault: FileFault) {
    super(`The file is ${fault}.`);
  }
}

/** What the JSON export and the archive both say of themselves. */
export const exportHeadSchema = z.object({
  version: z.int().min(1),
  exportedAt: instantSchema,
  /** False if the device hadn't finished its first sync. */
  complete: z.boolean().default(true),
  user: z.object({ id: idSchema }),
  household: z.object({ id: idSchema, name: z.string().max(200) }).nullable(),
  thisDevice: z.object({
    trainingSessions: z.array(z.unknown()),
    mealDrafts: z.array(z.unknown()),
    queuedScans: z.array(z.unknown()),
    sitterNotes: z.array(z.unknown()).default([]),
  }),
});
export type ExportHead = z.infer<typeof exportHeadSchema>;

/** Any of its parts may throw `UnreadableFile` as it is read. */
export interface ExportFile extends ExportHead {
  /** A JSON export has one date for each record, in place of a stamp for each field. */
  hasStamps: boolean;
  /** Read one at a time, so that years of records needn't be in memory or hold up the screen. */
  batches: (() => SyncedRecord[])[];
  photos: Map<string, () => Uint8Array<ArrayBuffer>>;
}

export const RECORDS_PER_BATCH = 250;

/** Whatever goes wrong in reading a file that is ours is damage to it. */
export function orDamaged<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile('damaged');
  }
}
