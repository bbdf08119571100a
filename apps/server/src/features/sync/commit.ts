import { randomUUID } from 'node:crypto';
import { latestStamp } from '@pfs/core/sync/stamps';
import type { SyncedRecord } from '@pfs/core/sync/synced-record';
import type { Db } from '../../db/database';
import { bytesOf, toColumns } from './record-rows';
import { within, type Run } from './statements';

/** A household's newest commit. */
export interface Head {
  number: number;
  tag: string;
  lastVersion: number;
  highestStamp: number;
  storedBytes: number;
  copy: number;
}

/** A record's next state, and the size of the row that it replaces. */
export interface Revision {
  record: SyncedRecord;
  replacedBytes: number;
  /** If they have been worked out already. */
  columns?: ReturnType<typeof toColumns>;
}

interface Commit {
  householdId: string;
  /** The head at which the revisions were decided. */
  head: Head | null;
  revisions: Revision[];
  /** Null when the server itself makes the change. */
  memberId: string | null;
}

export function joinHead(householdId: string): string {
  return `left join lateral (
    select * from sync_commits where household_id = ${householdId} order by number desc limit 1
  ) as head on true`;
}

export const HEAD_JSON = `case when head.number is not null then json_build_object(
  'number', head.number, 'tag', head.tag, 'lastVersion', head.last_version,
  'highestStamp', head.highest_stamp, 'storedBytes', head.stored_bytes, 'copy', head.copy) end`;

const READ_HEAD = {
  name: 'read-head',
  text: `select ${HEAD_JSON} as head from households ${joinHead('id')} where id = $1`,
};

const COMMIT = {
  name: 'commit-records',
  text: `
    with household as (select id from households where id = $1 for no key update),
    head as (
      insert into sync_commits
        (household_id, number, tag, last_version, highest_stamp, stored_bytes, copy)
      select id, $3, $4, $5, $6, $7, $8 from household
      where $2::uuid is null or (
        select true from memberships where user_id = $2 and household_id = household.id for key share)
      on conflict do nothing
      returning household_id
    ),
    written as (
      insert into records
        (household_id, type, id, version, author_id, private, pet_id, photo_ids, cells)
      select head.household_id, type, id, version, author_id, private, pet_id, photo_ids, cells
      from head, json_populate_recordset(null::records, $9)
      on conflict (household_id, type, id) do update set
        version = excluded.version, author_id = excluded.author_id, pet_id = excluded.pet_id,
        photo_ids = excluded.photo_ids, cells = excluded.cells
    )
    select household_id from head`,
};

/** A device that is further behind is treated as after a restore, which loses nothing. */
export const KEPT_COMMITS = 1000;
const PRUNE_EVERY = 100;

const PRUNE = {
  name: 'prune-commits',
  text: 'delete from sync_commits where household_id = $1 and number <= $2',
};

/**
 * One statement locks the household, checks the membership and claims the next commit number. It
 * writes nothing, and this gives null, if the member has gone or another writer got there first.
 * A number can be claimed only by one who has seen its predecessor, so versions become visible in
 * order and no cursor can pass a row that commits late.
 */
export async function tryCommit(run: Run, commit: Commit): Promise<Head | null> {
  const { householdId, head, revisions, memberId } = commit;
  const next = { lastVersion: 0, highestStamp: 0, storedBytes: 0, copy: 0, ...head };
  const rows = [];
  for (const { record, replacedBytes, columns = toColumns(record) } of revisions) {
    next.lastVersion += 1;
    next.highestStamp = Math.max(next.highestStamp, latestStamp(record.cells));
    next.storedBytes += bytesOf(columns.cells) - replacedBytes;
    rows.push({ ...columns, version: next.lastVersion });
  }

  const number = (head?.number ?? 0) + 1;
  const tag = randomUUID();
  const claimed = await run(COMMIT, [
    householdId,
    memberId,
    number,
    tag,
    next.lastVersion,
    next.highestStamp,
    next.storedBytes,
    next.copy,
    JSON.stringify(rows),
  ]);
  if (claimed.length === 0) return null;
  if (number % PRUNE_EVERY === 0) await run(PRUNE, [householdId, number - KEPT_COMMITS]);
  return { ...next, number, tag };
}

/** For a change of the server's own, in a transaction that holds the household's lock. */
export async function commitUnderLock(
  transaction: Db,
  householdId: string,
  revisions: Revision[],
): Promise<Head> {
  const run = within(transaction);
  const [row] = await run<{ head: Head | null }>(READ_HEAD, [householdId]);
  const head = await tryCommit(run, {
    householdId,
    head: row?.head ?? null,
    revisions,
    memberId: null,
  });
  if (!head) throw new Error('The household is gone, or its lock was not held.');
  return head;
}

/** For a household whose records have all been removed. A sync under way has to start again. */
export async function startNextCopy(transaction: Db, householdId: string): Promise<void> {
  const { number, copy } = await commitUnderLock(transaction, householdId, []);
  await transaction
    .updateTable('syncCommits')
    .set({ copy: copy + 1, storedBytes: 0 })
    .where((where) => where.and({ householdId, number }))
    .execute();
}
