import type { Cells } from '@pfs/core/sync/cells';
import { indexOf } from '@pfs/core/sync/record-fields';
import { isRecordType, RECORD_TYPES } from '@pfs/core/sync/record-types';
import type { RecordKey, SyncedRecord } from '@pfs/core/sync/synced-record';

export interface RecordRow extends Omit<SyncedRecord, 'cells'> {
  cells: string | null;
}

export const RECORD_COLUMNS = 'type, id, author_id as "authorId", cells';

/** What a row and its index entries take besides its cells. It makes tombstones count too. */
export const ROW_OVERHEAD_BYTES = 300;

export function bytesOf(cells: string | null): number {
  return ROW_OVERHEAD_BYTES + Buffer.byteLength(cells ?? '');
}

export function isPrivate(type: string): boolean {
  return isRecordType(type) && RECORD_TYPES[type].belongsTo === 'private';
}

export function fromRow({ type, id, authorId, cells }: RecordRow): SyncedRecord {
  // Cells were validated on their way in.
  return { type, id, authorId, cells: cells === null ? null : (JSON.parse(cells) as Cells) };
}

export function toColumns(
  { type, id, authorId, cells }: SyncedRecord,
  index = indexOf(type, cells),
) {
  const { petId, photoIds } = index ?? {};
  return {
    type,
    id,
    author_id: authorId,
    private: isPrivate(type),
    pet_id: petId,
    photo_ids: photoIds?.length ? photoIds : null,
    cells: cells && JSON.stringify(cells),
  };
}

/** It names no author, unless only the author may hear of it. */
export function tombstoneOf(record: RecordKey & Pick<SyncedRecord, 'authorId'>): SyncedRecord {
  const { type, id, authorId } = record;
  return { type, id, authorId: isPrivate(type) ? authorId : null, cells: null };
}
