import { randomUUID } from 'node:crypto';
import type { SyncPage, SyncRequest } from '@pfs/core/api/sync';
import { isAhead, latestStamp } from '@pfs/core/sync/stamps';
import { RECORD_FORMAT, type SyncedRecord } from '@pfs/core/sync/synced-record';
import { judgeEdits, MAX_HOUSEHOLD_BYTES } from './judge-edits';
import type { Target } from './read-state';
import { bytesOf, toColumns } from './record-rows';
import type { Run } from './statements';

const NEW_TARGET: Target = {
  isStored: false,
  authorId: null,
  cells: null,
  claimedAuthor: 'exists',
  deletedPetIds: [],
};

/** Writes only if all that was presumed is so. The cursor's commit is the head if its next number is free. */
const APPEND = {
  name: 'append-records',
  text: `
    with added as (select * from json_populate_recordset(null::records, $11)),
    household as (
      select id from households where id = $3 and id = (
        select household_id from callers
        where session_id = $1 and user_id = $2 and session_expires_at > $4 and pro_until > $4)
      for no key update
    ),
    head as (
      insert into sync_commits
        (household_id, number, tag, last_version, highest_stamp, stored_bytes, copy)
      select $3, number + 1, $8, (select max(version) from added), greatest(highest_stamp, $9),
        stored_bytes + $10, copy
      from household, sync_commits
      where (household_id, number, tag, last_version) = ($3, $5, $6, $7)
        and highest_stamp <= $4 and stored_bytes + $10 <= ${MAX_HOUSEHOLD_BYTES}
        and not exists (select from added where
          (select true from records where (household_id, type, id) = ($3, added.type, added.id))
          or (select cells is null from records where (household_id, type, id) = ($3, 'pet', added.pet_id)))
      on conflict do nothing
      returning household_id, copy
    )
    insert into records (household_id, type, id, version, author_id, private, pet_id, photo_ids, cells)
    select head.household_id, type, id, version, author_id, private, pet_id, photo_ids, cells
    from head, added returning (select copy from head)`,
};

function wasNeverEdited({ cells }: SyncedRecord): boolean {
  const latest = latestStamp(cells);
  return cells !== null && Object.values(cells).every(([stamp]) => stamp === 0 || stamp === latest);
}

/**
 * The usual push, in one round trip: a member with Pro, who has heard everything, adds records of
 * their own. They are judged as if that were so. If it isn't, nothing is written and this gives null.
 */
export async function appendNewRecords(
  run: Run,
  { sessionId, now }: { sessionId: string; now: number },
  { householdId, cursor, edits }: SyncRequest,
): Promise<SyncPage | null> {
  const userId = edits[0]?.authorId;
  if (!cursor || !userId) return null;
  const highestStamp = Math.max(...edits.map(({ cells }) => latestStamp(cells)));
  const areOwnAndNew = edits.every((edit) => edit.authorId === userId && wasNeverEdited(edit));
  if (!areOwnAndNew || isAhead(highestStamp, now)) return null;

  const presumed = { head: null, targets: edits.map(() => NEW_TARGET) };
  const member = { sessionId, userId, householdId, entitled: true };
  const { accepted, revisions, refused } = judgeEdits(edits, presumed, member);
  if (refused.length > 0) return null;

  const rows = revisions.map(({ record, columns = toColumns(record) }, place) => ({
    ...columns,
    version: cursor.version + place + 1,
  }));
  const bytes = rows.reduce((sum, { cells }) => sum + bytesOf(cells), 0);
  const tag = randomUUID();
  const [written] = await run<{ copy: number }>(APPEND, [
    sessionId,
    userId,
    householdId,
    now,
    cursor.commit,
    cursor.tag,
    cursor.version,
    tag,
    highestStamp,
    bytes,
    JSON.stringify(rows),
  ]);
  if (!written) return null;

  return {
    status: 'page',
    format: RECORD_FORMAT,
    serverTime: now,
    pro: true,
    records: accepted,
    refused,
    cursor: {
      version: cursor.version + rows.length,
      commit: cursor.commit + 1,
      tag,
      copy: written.copy,
    },
    more: false,
    receipts: [],
    wantedPhotoIds: [],
  };
}
