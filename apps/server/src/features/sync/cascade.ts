import { keyOf } from '@pfs/core/sync/synced-record';
import type { Revision } from './commit';
import { deletedPetsIn } from './judge-edits';
import { ROW_OVERHEAD_BYTES, tombstoneOf, type RecordRow } from './record-rows';
import type { Run } from './statements';

/** The deletes of a household's live records that meet `condition`, whose values start at $2. */
export async function deletesWhere(
  run: Run,
  { name, condition }: { name: string; condition: string },
  values: [householdId: string, ...unknown[]],
): Promise<Revision[]> {
  const text = `
    select type, id, author_id as "authorId", octet_length(cells) + ${ROW_OVERHEAD_BYTES} as bytes
    from records where household_id = $1 and cells is not null and ${condition}`;
  const rows = await run<Omit<RecordRow, 'cells'> & { bytes: number }>({ name, text }, values);
  return rows.map((row) => ({ record: tombstoneOf(row), replacedBytes: row.bytes }));
}

const OF_PETS = { name: 'read-records-of-pets', condition: 'pet_id = any($2)' };

/** A deleted pet takes its records with it, also those that the sender hasn't seen. */
export async function cascadeOf(
  run: Run,
  householdId: string,
  revisions: Revision[],
): Promise<Revision[]> {
  const records = revisions.map(({ record }) => record);
  const petIds = deletedPetsIn(records);
  if (petIds.length === 0) return [];
  const revised = new Set(records.map(keyOf));
  const deletes = await deletesWhere(run, OF_PETS, [householdId, petIds]);
  return deletes.filter(({ record }) => !revised.has(keyOf(record)));
}
