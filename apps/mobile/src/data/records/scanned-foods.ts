import { RULES_EDITION } from '@pfs/core/reading/edition';
import { foodOfScan } from '@pfs/core/reading/scan/label';
import type { SqlValue } from '../../ports/storage';
import type { Rows } from '../database/household-copy';
import type { ScannedFood } from '../household-data';
import { syncStateOf, toStored } from './read-records';
import { fromRow, type RecordRow } from './record-rows';

/** Few enough that reading their labels doesn't hold up the screen. */
const DERIVED_AT_A_TIME = 10;

type Derived = Omit<ScannedFood, 'id' | 'syncState'>;
type FoodRow = RecordRow & { food: string | null };

function derive(row: RecordRow): Derived | null {
  const scan = toStored('scan', fromRow(row));
  if (scan === null) return null;
  const { createdAt, petIds, saved } = scan;
  return { ...foodOfScan(scan.id, scan), createdAt, petIds, saved };
}

async function deriveAndCache({ query, household }: Rows, rows: FoodRow[]): Promise<void> {
  for (const row of rows) row.food = JSON.stringify(derive(row));
  const cached = JSON.stringify(rows.map(({ id, cells, food }) => [id, cells, food]));
  // A scan edited meanwhile is left uncached. So is every one if the disk is full, and lists still open.
  await query(
    `update records set food = cached.value ->> 2, food_edition = ? from json_each(?) as cached
     where household = ? and records.type = 'scan' and records.id = cached.value ->> 0
       and cells = cached.value ->> 1 and readable = 'whole'`,
    [RULES_EDITION, cached, household],
  ).catch(() => undefined);
}

/** Each scan's own food. Reading a label takes milliseconds, so lists are served from a cache. */
export async function selectScannedFoods(
  rows: Rows,
  clauses: string,
  parameters: SqlValue[],
): Promise<ScannedFood[]> {
  const isCached = `food is not null and food_edition = '${RULES_EDITION}'`;
  const found = await rows.query<FoodRow>(
    `select type, id, author_id as authorId, state,
            iif(${isCached}, food, null) as food, iif(${isCached}, null, cells) as cells
     from records where household = ? and ${clauses}`,
    [rows.household, ...parameters],
  );
  const uncached = found.filter(({ food }) => food === null);
  while (uncached.length > 0) await deriveAndCache(rows, uncached.splice(0, DERIVED_AT_A_TIME));

  return found.flatMap(({ id, state, food }) => {
    const derived = JSON.parse(food ?? 'null') as Derived | null;
    return derived ? [{ ...derived, id, syncState: syncStateOf(state) }] : [];
  });
}
