import type { Cells } from '@pfs/core/sync/cells';
import { upgradeCells, UPGRADED_TYPES } from '@pfs/core/sync/upgrade/format-1';
import { upgradeMealDraft, upgradeQueuedScan } from '@pfs/core/sync/upgrade/format-1-drafts';
import { countingTo, type OnProgress } from '../progress';
import type { Query } from './connection';

const BATCH_SIZE = 500;

/** Rewrites a column of JSON a batch at a time, so that years of records are never all in memory. */
async function rewrite(
  query: Query,
  [table, column]: [string, string],
  condition: string,
  upgrade: (old: never) => unknown,
  onBatch?: (count: number) => void,
): Promise<void> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: { row: number; json: string }[] = await query(
      `select rowid as row, ${column} as json from ${table}
       where rowid > ? and ${condition} and ${column} is not null order by rowid limit ?`,
      [after, BATCH_SIZE],
    );
    const upgraded = rows.map(({ row, json }) => [
      row,
      JSON.stringify(upgrade(JSON.parse(json) as never)),
    ]);
    await query(
      `update ${table} set ${column} = upgraded.value ->> 1
       from json_each(?) as upgraded where ${table}.rowid = upgraded.value ->> 0`,
      [JSON.stringify(upgraded)],
    );
    if (rows.length > 0) onBatch?.(rows.length);
    after = rows.at(-1)?.row;
  }
}

/** Leaves each row's state alone, so what was unsent still is, and nothing else. */
export async function upgradeFormat1(query: Query, onProgress?: OnProgress): Promise<void> {
  const [{ total = 0 } = {}] = await query<{ total: number }>(
    'select count(*) as total from records where deleted = 0 and type in (select value from json_each(?))',
    [JSON.stringify(UPGRADED_TYPES)],
  );
  const onBatch = countingTo(total, onProgress);
  for (const type of UPGRADED_TYPES) {
    await rewrite(
      query,
      ['records', 'cells'],
      `type = '${type}'`,
      (cells: Cells) => upgradeCells(type, cells),
      onBatch,
    );
  }
  await rewrite(query, ['local_values', 'value'], `collection = 'meal-drafts'`, upgradeMealDraft);
  await rewrite(query, ['local_values', 'value'], `collection = 'queued-scans'`, upgradeQueuedScan);
}
