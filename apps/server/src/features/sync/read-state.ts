import type { SyncRequest } from '@pfs/core/api/sync';
import { idSchema } from '@pfs/core/values/schemas';
import { CALLER_COLUMNS, type CallerRow } from '../../http/access';
import type { Lane } from '../../http/api';
import { selectErasure, type Erasure } from '../revocations/subjects';
import { HEAD_JSON, joinHead, type Head } from './commit';
import type { RecordRow } from './record-rows';
import type { Run } from './statements';

/** Small edits can name large rows. Those past this are left unanswered, and so are sent again. */
export const TARGET_BYTES: Record<Lane, number> = { light: 32_000, heavy: 4_000_000 };

/** What the server knows of one edit's record. */
export interface Target extends Pick<RecordRow, 'authorId' | 'cells'> {
  isStored: boolean;
  /** Null for an author who is merely unknown, as after a restore from before they signed up. */
  claimedAuthor: 'exists' | Erasure | null;
  /** Among the pets that the edit and the stored record name. */
  deletedPetIds: string[];
}

/** All that a sync is decided on, from one snapshot. */
export interface SyncState extends CallerRow {
  head: Head | null;
  /** Null when the server doesn't know the cursor's commit. */
  cursorCopy: number | null;
  /** In the order of the edits. */
  targets?: Target[];
}

const STATE_COLUMNS = `
  ${CALLER_COLUMNS},
  ${HEAD_JSON} as head,
  case when (head.number, head.tag) = ($2, $3) then head.copy else (
    select copy from sync_commits
    where household_id = callers.household_id and number = $2 and tag = $3
  ) end as "cursorCopy"`;

const OF_SESSION = `from callers ${joinHead('callers.household_id')} where session_id = $1`;

const READ_FOR_PULL = {
  name: 'read-for-pull',
  text: `select ${STATE_COLUMNS} ${OF_SESSION}`,
};

const READ_FOR_PUSH = {
  name: 'read-for-push',
  text: `
    select ${STATE_COLUMNS},
      (select json_agg(target order by place) from (
         select place, stored.id is not null as "isStored", stored.author_id as "authorId", cells,
           coalesce((select 'exists' from users where id = edit."authorId"),
                    ${selectErasure('edit."authorId"')}) as "claimedAuthor",
           array(select id from records as pet
                 where pet.household_id = callers.household_id and pet.type = 'pet' and pet.cells is null
                   and pet.id in (edit."petId", stored.pet_id)) as "deletedPetIds",
           sum(coalesce(octet_length(cells), 0)) over (order by place) as "bytesSoFar"
         from rows from (json_to_recordset($4) as (type text, id uuid, "authorId" uuid, "petId" uuid))
           with ordinality as edit (type, id, "authorId", "petId", place)
         left join lateral (
           select id, author_id, pet_id, cells from records
           where (household_id, type, id) = (callers.household_id, edit.type, edit.id) limit 1
         ) as stored on true
       ) as target where "bytesSoFar" <= $5) as targets
    ${OF_SESSION}`,
};

export async function readState(
  run: Run,
  sessionId: string,
  { cursor, edits }: SyncRequest,
  lane: Lane = 'heavy',
): Promise<SyncState | undefined> {
  const values = [sessionId, cursor?.commit, cursor?.tag];
  if (edits.length === 0) return (await run<SyncState>(READ_FOR_PULL, values))[0];
  const keys = JSON.stringify(
    edits.map(({ cells, ...key }) => ({
      ...key,
      petId: idSchema.safeParse(cells?.petId?.[1]).data,
    })),
  );
  return (await run<SyncState>(READ_FOR_PUSH, [...values, keys, TARGET_BYTES[lane]]))[0];
}
