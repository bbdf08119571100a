import type { RefusedEdit } from '@pfs/core/api/sync';
import { wasRefused } from '@pfs/core/diary/feeding/meal';
import { menuKey } from '@pfs/core/food/food';
import type { Cells } from '@pfs/core/sync/cells';
import { readRecord } from '@pfs/core/sync/newer-records';
import {
  foodsHeldBy,
  isRecordType,
  RECORD_TYPES,
  type RecordIndex,
  type RecordType,
} from '@pfs/core/sync/record-types';
import { latestStamp } from '@pfs/core/sync/stamps';
import { byKey, type RecordKey, type SyncedRecord } from '@pfs/core/sync/synced-record';
import type { SqlValue } from '../../ports/storage';
import type { Rows } from '../database/household-copy';

/** The outbox is every record whose state isn't `synced`. */
export interface LocalRecord extends SyncedRecord {
  state: 'synced' | 'waiting' | RefusedEdit['reason'];
}

/** Matches the records that `keysParameter` lists. */
export const HAS_LISTED_KEY = '(type, id) in (select value ->> 0, value ->> 1 from json_each(?))';

export function keysParameter(keys: RecordKey[]): string {
  return JSON.stringify(keys.map(({ type, id }) => [type, id]));
}

export type RecordRow = Omit<LocalRecord, 'cells'> & { cells: string | null };

export const RECORD_COLUMNS = 'type, id, author_id as authorId, state, cells';

export function fromRow({ type, id, authorId, state, cells }: RecordRow): LocalRecord {
  // Not validated here: whoever reads the fields checks them against the type's schema.
  return { type, id, authorId, state, cells: cells === null ? null : (JSON.parse(cells) as Cells) };
}

export async function selectRecords(
  { query, household }: Rows,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<LocalRecord[]> {
  const statement = `select ${RECORD_COLUMNS} from records where household = ? and ${clauses}`;
  return (await query<RecordRow>(statement, [household, ...parameters])).map(fromRow);
}

export async function findRecords(
  rows: Rows,
  keys: RecordKey[],
): Promise<Map<string, LocalRecord>> {
  return byKey(await selectRecords(rows, HAS_LISTED_KEY, [keysParameter(keys)]));
}

type Description = RecordIndex & { menu: string | undefined; readable: 'whole' | 'part' };

function describe<T extends RecordType>(type: T, cells: Cells): Description | null {
  const read = readRecord(type, cells);
  if (read === null) return null;
  const { index, foods } = RECORD_TYPES[type];
  // Refused meals are tallied apart from those at which the same foods were eaten.
  const mark = 'reaction' in read.fields && wasRefused(read.fields) ? 'refused ' : '';
  return {
    ...index(read.fields),
    menu: foods && mark + menuKey(foodsHeldBy(type, read.fields)),
    readable: read.needsUpdate ? 'part' : 'whole',
  };
}

function toColumns({ type, id, authorId, state, cells }: LocalRecord): SqlValue[] {
  const { petId, kind, time, barcode, photoIds, menu, readable } =
    (cells && isRecordType(type) ? describe(type, cells) : null) ?? {};
  return [
    type,
    id,
    authorId,
    state,
    cells ? 0 : 1,
    latestStamp(cells),
    petId ?? null,
    kind ?? null,
    time ?? 0,
    barcode ?? null,
    photoIds?.length ? JSON.stringify(photoIds) : null,
    cells && JSON.stringify(cells),
    menu ?? null,
    readable ?? 'none',
  ];
}

/** One statement for any number of records: in a browser each is a round trip to a worker. */
export async function saveRecords(
  { query, household }: Rows,
  records: LocalRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await query(
    `insert into records (household, type, id, author_id, state, deleted, updated_at,
                          pet_id, kind, time, barcode, photo_ids, cells, menu, readable)
     select ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
            value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11,
            value ->> 12, value ->> 13
     from json_each(?) where true
     on conflict do update set
       author_id = excluded.author_id, state = excluded.state,
       deleted = max(deleted, excluded.deleted), updated_at = excluded.updated_at,
       pet_id = excluded.pet_id, kind = excluded.kind, time = excluded.time,
       barcode = excluded.barcode, photo_ids = excluded.photo_ids, cells = excluded.cells,
       menu = excluded.menu, readable = excluded.readable,
       food = iif(cells = excluded.cells, food, null)`,
    [household, JSON.stringify(records.map(toColumns))],
  );
}

/** For work on more records than should be in memory at once. */
export async function recordsInBatches(
  rows: Rows,
  { where, size = 500 }: { where: string; size?: number },
  work: (batch: LocalRecord[]) => unknown,
): Promise<void> {
  let last: RecordKey | undefined = { type: '', id: '' };
  while (last) {
    const batch = await selectRecords(
      rows,
      `${where} and (type, id) > (?, ?) order by type, id limit ?`,
      [last.type, last.id, size],
    );
    if (batch.length > 0) await work(batch);
    last = batch.at(-1);
  }
}
