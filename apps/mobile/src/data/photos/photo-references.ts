import type { SqlValue } from '../../ports/storage';
import type { Rows } from '../database/household-copy';

const NAMED_BY_RECORDS = `select photo.value from records, json_each(photo_ids) as photo
  where photo_ids is not null`;

async function selectIds({ query }: Rows, statement: string, parameters: SqlValue[]) {
  const rows = await query<{ value: string }>(statement, parameters);
  return rows.map(({ value }) => value);
}

export function photosOfHousehold(rows: Rows): Promise<string[]> {
  return selectIds(rows, `${NAMED_BY_RECORDS} and household = ?`, [rows.household]);
}

export function photosOfEveryCopy(rows: Rows): Promise<string[]> {
  return selectIds(rows, NAMED_BY_RECORDS, []);
}

/** Drops the photos that any device-only value mentions, such as a queued scan. */
export function withoutDrafts(rows: Rows, photoIds: string[]): Promise<string[]> {
  return selectIds(
    rows,
    `select photo.value from json_each(?) as photo
     where not exists (select 1 from local_values where instr(local_values.value, photo.value))`,
    [JSON.stringify(photoIds)],
  );
}
