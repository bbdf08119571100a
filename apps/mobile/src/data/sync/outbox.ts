import { MAX_EDITS_PER_SYNC, type RefusedEdit } from '@pfs/core/api/sync';
import { CLOCK_TOLERANCE_MS, lowerStamps } from '@pfs/core/sync/stamps';
import { MAX_RECORD_CHARS, type SyncedRecord } from '@pfs/core/sync/synced-record';
import type { Rows } from '../database/household-copy';
import { MAX_COUNTED, type SyncStatus } from '../household-data';
import { queueEveryPhoto } from '../photos/upload-queue';
import { saveRecords, selectRecords, type LocalRecord } from '../records/record-rows';
import { saveCursor, saveLastSynced } from './progress';

/** SQLite uses the outbox's partial index only for a query that repeats its condition. */
const IS_UNSENT = `state <> 'synced'`;

function hasState(state: LocalRecord['state']): string {
  return `${IS_UNSENT} and state = '${state}'`;
}

export async function nextEdits(rows: Rows): Promise<SyncedRecord[]> {
  const waiting = await selectRecords(rows, `${hasState('waiting')} order by rowid limit ?`, [
    MAX_EDITS_PER_SYNC,
  ]);
  const edits: SyncedRecord[] = [];
  let chars = 0;
  for (const { state, ...edit } of waiting) {
    chars += JSON.stringify(edit.cells).length;
    if (chars > MAX_RECORD_CHARS && edits.length > 0) break;
    edits.push(edit);
  }
  return edits;
}

export async function resendRefused(rows: Rows, reason: RefusedEdit['reason']): Promise<void> {
  await rows.query(
    `update records set state = 'waiting' where household = ? and ${hasState(reason)}`,
    [rows.household],
  );
}

/** For a server that has lost what it once had. Old stamps and authors go back unchanged. */
export async function offerEverythingAgain(rows: Rows): Promise<void> {
  await rows.query(`update records set state = 'waiting' where household = ?`, [rows.household]);
  await queueEveryPhoto(rows);
  await saveCursor(rows, null);
  await saveLastSynced(rows, null);
}

export async function lowerFutureStamps(rows: Rows, serverTime: number): Promise<void> {
  const ahead = await selectRecords(rows, `${IS_UNSENT} and updated_at > ?`, [
    serverTime + CLOCK_TOLERANCE_MS,
  ]);
  await saveRecords(
    rows,
    ahead.map(({ cells, ...rest }) => ({
      ...rest,
      cells: cells && lowerStamps(cells, serverTime),
    })),
  );
}

type UnsentCounts = Pick<SyncStatus, 'waiting' | 'refused' | 'rejected'>;

/** Counting stops early, since with backup off the outbox holds the household's whole history. */
export async function countUnsent({ query, household }: Rows): Promise<UnsentCounts> {
  const count = (table: string, condition: string) =>
    `(select count(*) from (select 1 from ${table} where household = ?1 and ${condition} limit ?2))`;
  // A kept food is the app's own bookkeeping for a deleted scan, which is counted.
  const records = (state: LocalRecord['state']) =>
    count('records', `${hasState(state)} and type <> 'keptFood'`);
  const [counts] = await query<UnsentCounts>(
    `select min(?2, ${records('waiting')} + ${count('uploads', 'true')}) as waiting,
            ${records('pro-needed')} as refused,
            ${records('rejected')} as rejected`,
    [household, MAX_COUNTED],
  );
  if (!counts) throw new Error('The outbox could not be counted.');
  return counts;
}
