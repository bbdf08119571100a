import { withVersion } from '@pfs/core/food/current-food';
import { menuKey, type Food } from '@pfs/core/food/food';
import { foodOfScan } from '@pfs/core/reading/scan/label';
import { evidenceOf } from '@pfs/core/reading/scan/scan';
import { toValues } from '@pfs/core/sync/record-fields';
import { stampNew } from '@pfs/core/sync/stamps';
import type { Rows } from '../database/household-copy';
import { getRecord, toStored } from '../records/read-records';
import { saveRecords, type LocalRecord } from '../records/record-rows';

async function hasOlderCopy({ query, household }: Rows, food: Food): Promise<boolean> {
  const holders = await query(
    `select 1 from records where household = ? and deleted = 0 and menu is not null
       and instr(menu, ?) and not instr(menu, ?) limit 1`,
    [household, food.scanId, menuKey([food])],
  );
  return holders.length > 0;
}

/**
 * A scan that was corrected in format 1 has no kept food. If it goes with its author's account, a
 * trial or a meal would fall back on the list from before the correction.
 */
export async function keepLastLabels(rows: Rows, deleted: LocalRecord[], now: number) {
  for (const record of deleted.filter(({ type }) => type === 'scan')) {
    const scan = toStored('scan', record);
    if (!scan?.recipe || (await getRecord(rows, 'keptFood', scan.id))) continue;
    const food = foodOfScan(scan.id, scan);
    if (!(await hasOlderCopy(rows, food))) continue;

    const versions = withVersion([], { at: now, evidence: evidenceOf(scan), food });
    const cells = stampNew({}, toValues('keptFood', { versions }), now);
    await saveRecords(rows, [
      { type: 'keptFood', id: scan.id, authorId: null, state: 'waiting', cells },
    ]);
  }
}
