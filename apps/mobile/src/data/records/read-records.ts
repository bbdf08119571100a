import { wasRefused } from '@pfs/core/diary/feeding/meal';
import { readRecord } from '@pfs/core/sync/newer-records';
import type { RecordType, Stored } from '@pfs/core/sync/record-types';
import { latestStamp } from '@pfs/core/sync/stamps';
import type { SyncState } from '@pfs/core/values/kept';
import type { SqlValue } from '../../ports/storage';
import type { Rows } from '../database/household-copy';
import type { RecordQuery } from '../household-data';
import { fromRow, RECORD_COLUMNS, type LocalRecord, type RecordRow } from './record-rows';
import { selectTogether } from './select-together';

/** A pet's records vanish with it at once, and return with it if the delete is undone. */
export const IS_VISIBLE = `deleted = 0 and (pet_id is null or pet_id not in (
  select id from records where household = ?1 and type = 'pet' and deleted <> 0))`;

const SCAN_IS_FOR_PET = `cells ->> ('$."pet:' || ? || '"[1]') is not null`;

type Condition = [clause: string, ...parameters: SqlValue[]];

export function filterOf(
  type: RecordType,
  query: RecordQuery,
): { filter: string; parameters: SqlValue[] } {
  const { id, petId, kind, barcode, scanId, from, to, after, oldestFirst } = query;
  const conditions: (Condition | false)[] = [
    ['type = ?', type],
    id !== undefined && ['id = ?', id],
    petId !== undefined && [type === 'scan' ? SCAN_IS_FOR_PET : 'pet_id = ?', petId],
    kind !== undefined && ['kind = ?', kind],
    barcode !== undefined && ['barcode = ?', barcode],
    scanId !== undefined && ['menu is not null and instr(menu, ?)', scanId],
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

export function syncStateOf(state: LocalRecord['state']): SyncState {
  return state === 'synced' || state === 'waiting' ? state : 'refused';
}

export function toStored<T extends RecordType>(type: T, record: LocalRecord): Stored<T> | null {
  const { id, authorId, state, cells } = record;
  const read = cells && readRecord(type, cells);
  if (read === null) return null;
  const marks = { id, authorId, updatedAt: latestStamp(cells), syncState: syncStateOf(state) };
  return { ...read.fields, ...marks, needsUpdate: read.needsUpdate };
}

export function orderOf({ oldestFirst, limit = -1 }: RecordQuery): string {
  const direction = oldestFirst ? 'asc' : 'desc';
  return `order by time ${direction}, id ${direction} limit ${limit}`;
}

export async function getRecord<T extends RecordType>(
  rows: Rows,
  type: T,
  id: string,
): Promise<Stored<T> | null> {
  const [record] = await selectTogether(rows, `type = ? and id = ? and ${IS_VISIBLE}`, [type, id]);
  return record ? toStored(type, record) : null;
}

export async function listRecords<T extends RecordType>(
  rows: Rows,
  type: T,
  query: RecordQuery = {},
): Promise<Stored<T>[]> {
  const { filter, parameters } = filterOf(type, query);
  const records = await selectTogether(rows, `${filter} ${orderOf(query)}`, parameters);
  return records.map((record) => toStored(type, record)).filter((stored) => stored !== null);
}

interface MealTally {
  first: Stored<'meal'>;
  last: Stored<'meal'>;
  count: number;
}

export async function tallyMeals(rows: Rows, query: RecordQuery): Promise<MealTally[]> {
  const { filter, parameters } = filterOf('meal', query);
  // Beside a lone min or max, SQLite takes the other columns from the row that has it.
  const ends = (end: 'min' | 'max') =>
    rows.query<RecordRow & { count: number; menu: string }>(
      `select ${RECORD_COLUMNS}, menu, count from (
         select rowid as sample, count(*) as count, ${end}(time) from records indexed by records_by_menu
         where household = ? and menu is not null and ${filter} group by menu
       ) cross join records on records.rowid = sample`,
      [rows.household, ...parameters],
    );
  const [firsts, lasts] = await Promise.all([ends('min'), ends('max')]);
  const lastByMenu = new Map(lasts.map((row) => [row.menu, toStored('meal', fromRow(row))]));
  return firsts.flatMap((row) => {
    const [first, last] = [toStored('meal', fromRow(row)), lastByMenu.get(row.menu)];
    return first && last && !wasRefused(first) ? [{ first, last, count: row.count }] : [];
  });
}
