import { changedValues, indexOf, toValues } from '@pfs/core/sync/record-fields';
import { RECORD_TYPES, type RecordType } from '@pfs/core/sync/record-types';
import { stampEdit, stampNew } from '@pfs/core/sync/stamps';
import {
  keyOf,
  MAX_RECORD_CHARS,
  syncedRecordSchema,
  type RecordKey,
} from '@pfs/core/sync/synced-record';
import type { Rows } from '../database/household-copy';
import type { Change } from '../household-data';
import { queueUploads } from '../photos/upload-queue';
import { holdDeletes, isAnyDeleted } from './deletes';
import { findRecords, saveRecords, type LocalRecord } from './record-rows';

interface Edit extends RecordKey {
  type: RecordType;
  isNew: boolean;
  values: Record<string, unknown>;
}

export interface Write {
  edits: Edit[];
  deletes: RecordKey[];
}

function toEdit(change: Exclude<Change, { action: 'delete' }>): Edit {
  const key = { type: change.type, id: syncedRecordSchema.shape.id.parse(change.id) };
  return change.action === 'create'
    ? { ...key, isNew: true, values: toValues(change.type, change.fields) }
    : { ...key, isNew: false, values: changedValues(change.type, change.before, change.after) };
}

/** Throws on a change that breaks its type's schema. */
export function checkChanges(changes: Change[]): Write {
  return {
    edits: changes.filter((change) => change.action !== 'delete').map(toEdit),
    deletes: changes.filter((change) => change.action === 'delete'),
  };
}

/** A delete never needs Pro. */
export function needsPro({ edits }: Write): boolean {
  return edits.some(({ type }) => !RECORD_TYPES[type].free);
}

function petOf({ type, cells }: LocalRecord): RecordKey[] {
  const petId = indexOf(type, cells)?.petId;
  return petId ? [{ type: 'pet', id: petId }] : [];
}

function addedPhotos(record: LocalRecord, before: LocalRecord | undefined) {
  const { type, id } = record;
  const old = indexOf(type, before?.cells ?? null)?.photoIds ?? [];
  const named = indexOf(type, record.cells)?.photoIds ?? [];
  return named
    .filter((photoId) => !old.includes(photoId))
    .map((photoId) => ({ photoId, type, id }));
}

/** Decides everything before its first write, so that any other outcome leaves no trace. */
export async function applyWrite(
  rows: Rows,
  { edits, deletes }: Write,
  { userId, now }: { userId: string; now: number },
): Promise<'saved' | 'gone' | 'storage-failed'> {
  const stored = await findRecords(rows, edits);
  const edited = new Map<string, LocalRecord>();
  for (const { type, id, isNew, values } of edits) {
    const key = keyOf({ type, id });
    const known = edited.get(key) ?? stored.get(key);
    if (!isNew && !known?.cells) return 'gone';
    if (Object.keys(values).length === 0) continue;
    const cells = (isNew ? stampNew : stampEdit)(known?.cells ?? {}, values, now);
    if (JSON.stringify(cells).length > MAX_RECORD_CHARS) return 'storage-failed';
    edited.set(key, { type, id, authorId: userId, ...known, state: 'waiting', cells });
  }

  const records = [...edited.values()];
  if (await isAnyDeleted(rows, [...edits, ...records.flatMap(petOf)])) return 'gone';

  await saveRecords(rows, records);
  await queueUploads(
    rows,
    records.flatMap((record) => addedPhotos(record, stored.get(keyOf(record)))),
  );
  await holdDeletes(rows, deletes);
  return 'saved';
}
