import { isSameValue, mergeCells, type Cells } from '../cells';
import { readRecord } from '../newer-records';
import { isRecordType, type RecordType } from '../record-types';
import { latestStamp } from '../stamps';
import { MAX_RECORD_CHARS, type SyncedRecord } from '../synced-record';
import { UnreadableFile } from './export-file';

export type FileRecord = SyncedRecord & { type: RecordType; cells: Cells };

/** A record that the server would refuse must not get as far as the outbox. */
export function checkedRecord(
  record: SyncedRecord,
  { hasStamps }: { hasStamps: boolean },
): FileRecord {
  const { type, cells } = record;
  if (cells && JSON.stringify(cells).length > MAX_RECORD_CHARS)
    throw new UnreadableFile('too-large');
  if (cells && isRecordType(type) && readRecord(type, cells)?.needsUpdate === false)
    return { ...record, type, cells };
  // An archive has checksums, so what it holds is what some version of the app wrote.
  throw new UnreadableFile(hasStamps ? 'newer' : 'damaged');
}

/** The cells to store, or why there are none. An import is a merge, so running it again adds nothing. */
export function mergeImported(
  { type, cells }: FileRecord,
  held: Cells | null | undefined,
  { hasStamps }: { hasStamps: boolean },
): Cells | 'held' | 'deleted' {
  if (held === undefined) return cells;
  if (held === null) return 'deleted';
  if (!hasStamps && latestStamp(held) >= latestStamp(cells)) return 'held';

  const merged = mergeCells(held, cells) ?? held;
  return merged === held || isSameValue(readRecord(type, merged), readRecord(type, held))
    ? 'held'
    : merged;
}

/** Every field that names a photo is called `photoId`, or ends in `PhotoIds`. */
export function withPhotosRenamed<Value>(
  value: Value,
  newIds: ReadonlyMap<unknown, string>,
): Value {
  if (newIds.size === 0) return value;
  const renamed = (field: unknown): unknown =>
    Array.isArray(field) ? field.map(renamed) : (newIds.get(field) ?? field);
  const text = JSON.stringify(value);
  if (!/photoId/i.test(text)) return value;
  return JSON.parse(text, (key, field: unknown) =>
    /photoIds?$/i.test(key) ? renamed(field) : field,
  ) as Value;
}
