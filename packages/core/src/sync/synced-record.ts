import { z } from 'zod';
import { idSchema } from '../values/schemas';
import { cellsSchema } from './cells';

/** The shape of records' cells. Devices and server must agree on it before they sync. */
export const RECORD_FORMAT = 2;

/** Of a record's cells as JSON. A scan of six photos takes about a tenth of it. */
export const MAX_RECORD_CHARS = 500_000;

/** A record as it travels, in either direction. */
export const syncedRecordSchema = z.object({
  /** Any name, so that an old app keeps the records of a newer one. */
  type: z.string().regex(/^[A-Za-z]{1,40}$/),
  id: idSchema.lowercase(),
  authorId: idSchema.lowercase().nullable(),
  /** Null marks a deleted record. */
  cells: cellsSchema.nullable(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export type RecordKey = Pick<SyncedRecord, 'type' | 'id'>;

export function keyOf({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

export function byKey<Keyed extends RecordKey>(records: Keyed[]): Map<string, Keyed> {
  return new Map(records.map((record) => [keyOf(record), record]));
}
