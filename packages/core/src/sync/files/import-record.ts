import { isSameValue, mergeCells, type Cells } from '../cells';
import { readRecord } from '../newer-records';
import { changedValues, toFields } from '../record-fields';
import { isRecordType, type RecordType } from '../record-types';
import { isBlank, latestStamp, stampEdit } from '../stamps';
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

/** A JSON export has no cell for a food's amount, so an older cell here would outrank its own. */
function withEditedParts({ type, cells }: FileRecord, held: Cells): Cells {
  const [before, after] = [toFields(type, held), toFields(type, cells)];
  const changes = Object.entries(before && after ? changedValues(type, before, after) : {});
  const chosen = Object.fromEntries(changes.filter(([, value]) => !isBlank(value)));
  return { ...cells, ...stampEdit({}, chosen, latestStamp(cells)) };
}

/** The cells to store, or why there are none. An import is a merge, so running it again adds nothing. */
export function mergeImported(
  record: FileRecord,
  held: Cells | null | undefined,
  { hasStamps }: { hasStamps: boolean },
): Cells | 'held' | 'deleted' {
  const { type, cells } = record;
  if (held === undefined) return cells;
  if (held === null) return 'deleted';
  if (!hasStamps && latestStamp(held) >= latestStamp(cells)) return 'held';

  const merged = mergeCells(held, hasStamps ? cells : withEditedParts(record, held)) ?? held;
  return merged === held || isSameValue(readRecord(type, merged), readRecord(type, held))
    ? 'held'
    : merged;
}

/** A scan outlives its pet, and is that pet's again when it comes back, even from an older file. */
export function withPetsOf(
  { type, cells }: FileRecord,
  held: Cells,
  isBack: (petId: string) => boolean,
): Cells {
  if (type !== 'scan') return held;
  const links = Object.entries(cells).filter(
    ([name, [, id]]) => typeof id === 'string' && name === `pet:${id}` && isBack(id),
  );
  return mergeCells(held, Object.fromEntries(links)) ?? held;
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
