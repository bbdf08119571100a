import type { SyncRequest } from '@pfs/core/api/sync';
import { deletedPetsIn } from './judge-edits';
import { TARGET_BYTES, type SyncState } from './read-state';
import { ROW_OVERHEAD_BYTES } from './record-rows';
import type { Run } from './statements';

const READ_BACKLOG = {
  name: 'read-backlog',
  text: `
    select sum(coalesce(octet_length(cells), 0) + ${ROW_OVERHEAD_BYTES}) > ${TARGET_BYTES.light} as "isLarge"
    from (
      select cells from records where household_id = $1 and version > $2
      limit ${Math.ceil(TARGET_BYTES.light / ROW_OVERHEAD_BYTES)}
    ) as backlog`,
};

/** A small request can still name large records, delete a pet's whole history or pull a full page. */
export async function isHeavySync(
  run: Run,
  { cursor, edits }: SyncRequest,
  { householdId, head, targets }: SyncState,
): Promise<boolean> {
  if ((targets?.length ?? 0) < edits.length || deletedPetsIn(edits).length > 0) return true;
  const after = cursor?.version ?? 0;
  if (after >= (head?.lastVersion ?? 0)) return false;
  const [backlog] = await run<{ isLarge: boolean | null }>(READ_BACKLOG, [householdId, after]);
  return backlog?.isLarge ?? false;
}
