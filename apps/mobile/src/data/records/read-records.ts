import { toFields } from '@pfs/core/sync/record-fields';
import type { RecordType, Stored } from '@pfs/core/sync/record-types';
import { latestStamp } from '@pfs/core/sync/stamps';
import type { SqlValue } from '../../ports/storage';
import type { Rows } from '../database/household-copy';
import type { RecordQuery, Tally } from '../household-data';
import {
  fromRow,
  RECORD_COLUMNS,
  selectRecords,
  type LocalRecord,
  type RecordRow,
} from './record-rows';

/** A pet's records vanish with it at once, and return with it if the delete is undone. */
const IS_VISIBLE = `deleted = 0 and (pet_id is null or pet_id not in (
  select id from records where household = ?1 and type = 'pet' and deleted <> 0))`;

const SCAN_IS_FOR_PET = `? in (select value from json_each(cells, '$.petIds[1]'))`;

type Condition = [clause: string, ...parameters: SqlValue[]];

function filterOf(
  type: RecordType,
  query: RecordQuery,
): { filter: string; parameters: SqlValue[] } {
  const { petId, kind, barcode, from, to, after, oldestFirst } = query;
  const conditions: (Condition | false)[] = [
    ['type = ?', type],
    petId !== undefined && [type === 'scan' ? SCAN_IS_FOR_PET : 'pet_id = ?', petId],
    kind !== undefined && ['kind = ?', kind],
    barcode !== undefined && ['barcode = ?', barcode],
    from !== undefined && ['time >= ?', from],
    to !== undefined && ['time < ?', to],
    after !== undefined && [`(time, id) ${oldestFirst ? '>' : '<'} (?, ?)`, after.time, after.id],
  ];
  const present = conditions.filter((condition) => condition !== false);
  return {
    filter: [...present.map(([clause]) => clause), IS_VISIBLE].join(' and '),
    parameters: present.flatMap(([, ...parameters]) => parameters),
  };
}

function toStored<T extends RecordType>(type: T, record: LocalRecord): Stored<T> | null {
  const { id, authorId, state, cells } = record;
  const fields = cells && toFields(type, cells);
  const syncState = state === 'synced' || state === 'waiting' ? state : 'refused';
  return fields && { ...fields, id, authorId, updatedAt: latestStamp(cells), syncState };
}

export async function getRecord<T extends RecordType>(
  rows: Rows,
  type: T,
  id: string,
): Promise<Stored<T> | null> {
  const [record] = await selectRecords(rows, `type = ? and id = ? and ${IS_VISIBLE}`, [type, id]);
  return record ? toStored(type, record) : null;
}

export async function listRecords<T extends RecordType>(
  rows: Rows,
  type: T,
  query: RecordQuery = {},
): Promise<Stored<T>[]> {
  const { filter, parameters } = filterOf(type, query);
  const direction = query.oldestFirst ? 'asc' : 'desc';
  const records = await selectRecords(
    rows,
    `${filter} order by time ${direction}, id ${direction} limit ?`,
    [...parameters, query.limit ?? -1],
  );
  return records.map((record) => toStored(type, record)).filter((stored) => stored !== null);
}

export async function tallyRecords<T extends RecordType>(
  rows: Rows,
  type: T,
  field: string,
  query: RecordQuery = {},
): Promise<Tally<T>[]> {
  const { filter, parameters } = filterOf(type, query);
  const groups = await rows.query<RecordRow & Omit<Tally<T>, 'record'>>(
    `select ${RECORD_COLUMNS}, count, firstAt, lastAt from (
       select rowid as sample, count(*) as count, min(time) as firstAt, max(time) as lastAt
       from records where household = ? and ${filter} group by cells -> ?
     ) cross join records on records.rowid = sample`,
    [rows.household, ...parameters, `$.${field}[1]`],
  );
  return groups.flatMap(({ count, firstAt, lastAt, ...row }) => {
    const record = toStored(type, fromRow(row));
    return record ? [{ record, count, firstAt, lastAt }] : [];
  });
}
