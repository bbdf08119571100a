import { orDamaged, type ExportFile } from '@pfs/core/sync/files/export-file';
import {
  checkedRecord,
  mergeImported,
  withPetsOf,
  withPhotosRenamed,
  type FileRecord,
} from '@pfs/core/sync/files/import-record';
import { openExport } from '@pfs/core/sync/files/open-export';
import { toFields } from '@pfs/core/sync/record-fields';
import { RECORD_TYPES, type RecordType } from '@pfs/core/sync/record-types';
import { keyOf } from '@pfs/core/sync/synced-record';
import { photoIdBy } from '@pfs/core/values/photo-id';
import type { Rows } from '../database/household-copy';
import { photosOfHousehold } from '../photos/photo-references';
import { queueEveryPhoto } from '../photos/upload-queue';
import type { OnProgress } from '../progress';
import { listHeldDeletes, loadReturningPets, makeDeletesFinal } from '../records/deletes';
import { findRecords, saveRecords, type LocalRecord } from '../records/record-rows';
import { localRowsOf } from './device-values';
import type { FileServices } from './file-services';

export interface ImportCounts {
  newPetNames: string[];
  /** Those of the new pets that this household had deleted. */
  returningPetNames: string[];
  added: Partial<Record<RecordType, number>>;
  updated: number;
  held: number;
  /** In this household since the file was made. Only a whole pet comes back. */
  deleted: number;
}

interface Source {
  file: ExportFile;
  /** Null for a record that isn't the importer's to have. */
  adopt: (record: FileRecord) => FileRecord | null;
}

async function mergeFile(
  rows: Rows,
  { file, adopt }: Source,
  onBatch: (merged: LocalRecord[], fraction: number) => unknown,
): Promise<ImportCounts> {
  const counts: ImportCounts = {
    newPetNames: [],
    returningPetNames: [],
    added: {},
    updated: 0,
    held: 0,
    deleted: 0,
  };
  const { movedRecord, isGone } = await loadReturningPets(rows);

  function countNewPet({ id, cells }: FileRecord): void {
    const name = toFields('pet', cells)?.name ?? '';
    counts.newPetNames.push(name);
    if (isGone(id)) counts.returningPetNames.push(name);
  }

  for (const [index, readBatch] of file.batches.entries()) {
    const records = readBatch()
      .flatMap((record) => adopt(checkedRecord(record, file)) ?? [])
      .map(movedRecord);
    const stored = await findRecords(rows, records);
    const merged = records.flatMap((record): LocalRecord[] => {
      const { type } = record;
      const known = stored.get(keyOf(record));
      const held = known?.cells && withPetsOf(record, known.cells, isGone);
      const cells = mergeImported(record, held, file);
      const isShown = Number(type !== 'keptFood');
      if (typeof cells === 'string') counts[cells] += isShown;
      else if (known) counts.updated += isShown;
      else if (type === 'pet') countNewPet(record);
      else counts.added[type] = (counts.added[type] ?? 0) + isShown;
      const kept = typeof cells === 'string' ? held : cells;
      return kept && kept !== known?.cells
        ? [{ ...(known ?? record), cells: kept, state: 'waiting' }]
        : [];
    });
    await onBatch(merged, (index + 1) / file.batches.length);
  }
  return counts;
}

/**
 * From another household, a record or photo by someone who isn't a member here loses their name.
 * Otherwise the server would erase it, if that account has been deleted or once it is.
 */
async function adoptionOf(
  file: ExportFile,
  { copy, userId, householdId }: FileServices,
  memberIds: string[],
) {
  const isFromHere = file.household?.id === householdId;
  const heldPhotos = new Set(await photosOfHousehold(copy));
  const keepsId = (photoId: string) =>
    isFromHere ||
    heldPhotos.has(photoId) ||
    memberIds.some((id) => photoIdBy(id, photoId) === photoId);
  const newPhotoIds = new Map(
    [...file.photos.keys()].filter((id) => !keepsId(id)).map((id) => [id, photoIdBy(userId, id)]),
  );

  // The server holds a housemate's chat as theirs, and would refuse it for good.
  const isHousemates = file.user.id !== userId && (isFromHere || memberIds.includes(file.user.id));

  function authorOf({ authorId }: FileRecord): string | null {
    if (authorId === null || memberIds.includes(authorId)) return authorId;
    return authorId === file.user.id ? userId : null;
  }
  function adopt(record: FileRecord): FileRecord | null {
    const isPrivate = RECORD_TYPES[record.type].belongsTo === 'private';
    if (isPrivate && isHousemates) return null;
    return {
      ...record,
      authorId: isPrivate ? userId : authorOf(record),
      cells: withPhotosRenamed(record.cells, newPhotoIds),
    };
  }
  return { adopt, newPhotoIds };
}

/** Reads all of the file and changes nothing. Rejects with `UnreadableFile` if any part can't be read. */
export async function previewImport(
  services: FileServices,
  bytes: Uint8Array,
  memberIds: string[],
  onRead: OnProgress,
) {
  const { copy, photos, onChange } = services;
  const file = openExport(bytes);
  const { adopt, newPhotoIds } = await adoptionOf(file, services, memberIds);
  const pets = await loadReturningPets(copy);
  const localRows = orDamaged(() =>
    localRowsOf(withPhotosRenamed(file.thisDevice, newPhotoIds), pets),
  );
  const counts = await mergeFile(copy, { file, adopt }, (_merged, fraction) => onRead(fraction));

  const newPhotos = new Map<string, () => Uint8Array<ArrayBuffer>>();
  for (const [id, read] of file.photos) {
    read();
    const photoId = newPhotoIds.get(id) ?? id;
    if (!(await photos.isHeld(photoId))) newPhotos.set(photoId, read);
  }
  const heldValues = await copy.query<{ collection: string; key: string }>(
    'select collection, key from local_values',
    [],
  );
  const newValues = localRows.filter(
    (row) =>
      !heldValues.some(({ collection, key }) => collection === row.collection && key === row.key),
  );

  async function apply(onProgress: OnProgress): Promise<void> {
    // Photos go first. If the records then fail, nothing names them and they are swept away.
    for (const [photoId, read] of newPhotos) await photos.put(photoId, read());
    await copy.transaction(async (rows) => {
      // An Undo afterwards would leave the pet here twice.
      await makeDeletesFinal(
        rows,
        (await listHeldDeletes(rows)).filter(({ type }) => type === 'pet'),
      );
      await mergeFile(rows, { file, adopt }, (merged, fraction) =>
        saveRecords(rows, merged).then(() => onProgress(fraction)),
      );
      await queueEveryPhoto(rows);
      await rows.query(
        `insert or ignore into local_values select value ->> 'collection', value ->> 'key', value -> 'value' from json_each(?)`,
        [JSON.stringify(newValues)],
      );
    });
    await onChange(['photo', ...newValues.map(({ collection }) => collection)]);
  }

  const { exportedAt, complete, household, hasStamps: hasPhotos } = file;
  return {
    ...counts,
    newPhotos: newPhotos.size,
    newDeviceValues: newValues.length,
    exportedAt,
    complete,
    householdName: household?.name ?? null,
    hasPhotos,
    apply,
  };
}

export type ImportPreview = Awaited<ReturnType<typeof previewImport>>;
