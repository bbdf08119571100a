import { z } from 'zod';
import { idSchema, instantSchema } from '../../values/schemas';
import type { Values } from '../cell-layouts';
import type { Cells } from '../cells';
import { toValues } from '../record-fields';
import { isRecordType, RECORD_TYPES } from '../record-types';
import { stampNew } from '../stamps';
import { RECORD_FORMAT, type SyncedRecord } from '../synced-record';
import { upgradeCells, UPGRADED_TYPES } from '../upgrade/format-1';
import { upgradeMealDraft, upgradeQueuedScan } from '../upgrade/format-1-drafts';
import {
  exportHeadSchema,
  orDamaged,
  RECORDS_PER_BATCH,
  UnreadableFile,
  type ExportFile,
  type ExportHead,
} from './export-file';

const listsSchema = z.object({ records: z.record(z.string(), z.array(z.unknown())) });
const recordSchema = z.looseObject({
  id: idSchema.lowercase(),
  authorId: idSchema.lowercase().nullable(),
  updatedAt: instantSchema,
});

function cellsOf(
  type: string,
  fields: Values,
  { version, stamp }: { version: number; stamp: number },
): Cells {
  if (version === 1 && UPGRADED_TYPES.includes(type))
    return upgradeCells(type, stampNew({}, fields, stamp));
  if (!isRecordType(type)) throw new UnreadableFile('newer');
  return stampNew({}, toValues(type, RECORD_TYPES[type].schema.parse(fields)), stamp);
}

function upgradeDrafts(old: ExportHead['thisDevice']): ExportHead['thisDevice'] {
  return {
    ...old,
    mealDrafts: (old.mealDrafts as never[]).map(upgradeMealDraft),
    queuedScans: (old.queuedScans as never[]).map(upgradeQueuedScan),
  };
}

export function readHead(json: unknown): ExportHead {
  const { version } = exportHeadSchema.pick({ version: true }).parse(json);
  if (version > RECORD_FORMAT) throw new UnreadableFile('newer');
  return exportHeadSchema.parse(json);
}

export function openJsonExport(text: string): ExportFile {
  const json: unknown = JSON.parse(text);
  const head = readHead(json);
  const { version } = head;

  function read(type: string, exported: unknown): SyncedRecord {
    const { id, authorId, updatedAt: stamp, syncState, ...fields } = recordSchema.parse(exported);
    return { type, id, authorId, cells: cellsOf(type, fields, { version, stamp }) };
  }

  const batches = Object.entries(listsSchema.parse(json).records).flatMap(([type, list]) =>
    Array.from(
      { length: Math.ceil(list.length / RECORDS_PER_BATCH) },
      (_, batch) => () =>
        orDamaged(() =>
          list
            .slice(batch * RECORDS_PER_BATCH, (batch + 1) * RECORDS_PER_BATCH)
            .map((exported) => read(type, exported)),
        ),
    ),
  );
  const thisDevice = version === 1 ? upgradeDrafts(head.thisDevice) : head.thisDevice;
  return { ...head, thisDevice, hasStamps: false, batches, photos: new Map() };
}
