import { cursorSchema, type Cursor } from '@pfs/core/api/sync';
import type { SqlValue } from '../../ports/storage';
import type { Rows } from '../database/household-copy';

interface Progress {
  cursor: Cursor | null;
  /** The server's time less this device's, when they last spoke. */
  clockOffsetMs: number;
  lastSyncedAt: number | null;
}

export async function readProgress({ query, household }: Rows): Promise<Progress> {
  const [row] = await query<Omit<Progress, 'cursor'> & { cursor: string | null }>(
    `select cursor, clock_offset_ms as clockOffsetMs, synced_at as lastSyncedAt
     from households where key = ?`,
    [household],
  );
  if (!row) throw new Error('This household has no copy on the device.');
  return {
    ...row,
    cursor: row.cursor === null ? null : cursorSchema.parse(JSON.parse(row.cursor)),
  };
}

async function save({ query, household }: Rows, column: string, value: SqlValue): Promise<void> {
  await query(`update households set ${column} = ? where key = ?`, [value, household]);
}

export function saveCursor(rows: Rows, cursor: Cursor | null): Promise<void> {
  return save(rows, 'cursor', cursor && JSON.stringify(cursor));
}

export function saveClockOffset(rows: Rows, clockOffsetMs: number): Promise<void> {
  return save(rows, 'clock_offset_ms', clockOffsetMs);
}

export function saveLastSynced(rows: Rows, time: number | null): Promise<void> {
  return save(rows, 'synced_at', time);
}
