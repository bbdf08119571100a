import { z } from 'zod';
import { byKey, RECORD_FORMAT, syncedRecordSchema } from '../sync/synced-record';
import { idSchema, instantSchema } from '../values/schemas';
import { emptySchema, type Route } from './route';

export const MAX_EDITS_PER_SYNC = 500;
export const MAX_RECEIPTS_PER_CALL = 100;
export const MAX_PHOTO_BYTES = 8_000_000;

export const cursorSchema = z.object({
  /** The device holds every change up to this version. */
  version: z.int().min(0),
  /** The newest commit that the device has heard of, and its random tag. */
  commit: z.int().min(1),
  tag: idSchema,
  /** Goes up when the cloud copy is deleted, which a restored server can then still tell. */
  copy: z.int().default(0),
});
export type Cursor = z.infer<typeof cursorSchema>;

const refusedEditSchema = syncedRecordSchema
  .pick({ type: true, id: true })
  .extend({ reason: z.enum(['pro-needed', 'rejected']) });
export type RefusedEdit = z.infer<typeof refusedEditSchema>;

const receiptSchema = z.string().max(150);

const pageSchema = z.object({
  status: z.literal('page'),
  format: z.literal(RECORD_FORMAT),
  serverTime: instantSchema,
  pro: z.boolean(),
  /** What changed after the cursor, and the server's copy of each accepted edit. */
  records: z.array(syncedRecordSchema),
  refused: z.array(refusedEditSchema),
  cursor: cursorSchema.nullable(),
  more: z.boolean(),
  /** Proof of each sign-out, departure and deletion in the household, for the device to keep. */
  receipts: z.array(receiptSchema),
  /** Photos that the server has lost. A device that has one sends it again. */
  wantedPhotoIds: z.array(idSchema),
});
export type SyncPage = z.infer<typeof pageSchema>;

/** Pushes edits, then pulls one page. Any reply but a page means that no edit was taken. */
export const syncRecords = {
  method: 'POST',
  path: '/api/sync',
  access: 'member',
  input: z.object({
    format: z.literal(
      RECORD_FORMAT,
      'Update the app to keep syncing. Your changes wait on this device.',
    ),
    /** Checked against the session, so that one household's edits never land in the next. */
    householdId: idSchema,
    cursor: cursorSchema.nullable(),
    edits: z
      .array(syncedRecordSchema)
      .max(MAX_EDITS_PER_SYNC)
      .refine(
        (edits) => byKey(edits).size === edits.length,
        'A record can be sent only once in a sync.',
      ),
  }),
  output: z.discriminatedUnion('status', [
    pageSchema,
    z.object({ status: z.literal('clock-ahead'), serverTime: instantSchema }),
    z.object({ status: z.enum(['restored', 'erased']) }),
  ]),
  maxBodyBytes: 4_000_000,
} satisfies Route;
export type SyncRequest = z.infer<typeof syncRecords.input>;
export type SyncReply = z.infer<typeof syncRecords.output>;

/** Has a restored server end again whatever access it has forgotten was ended. */
export const handInReceipts = {
  method: 'POST',
  path: '/api/sync/receipts',
  access: 'user',
  input: z.object({ receipts: z.array(receiptSchema).max(MAX_RECEIPTS_PER_CALL) }),
  output: emptySchema,
} satisfies Route;

export const deleteCloudCopy = {
  method: 'DELETE',
  path: '/api/sync',
  access: 'member',
  input: z.object({ householdId: idSchema }),
  output: emptySchema,
} satisfies Route;

/** PUT stores a JPEG here and GET returns it. */
export function photoPath(householdId: string, photoId: string): Route['path'] {
  return `/api/media/households/${householdId}/${photoId}.jpg`;
}
