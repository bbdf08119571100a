import { alsoChecking, mergeVersions, withVersion } from '@pfs/core/food/current-food';
import type { Food } from '@pfs/core/food/food';
import { withGathered } from '@pfs/core/reading/scan/add-source';
import { foodOfScan } from '@pfs/core/reading/scan/label';
import { foodOfListed } from '@pfs/core/reading/scan/listed-food';
import {
  isProvisional,
  queuedScanSchema,
  type QueuedScan,
} from '@pfs/core/reading/scan/queued-scan';
import { evidenceOf, sourcesOfKind, type Scan } from '@pfs/core/reading/scan/scan';
import { isSameValue } from '@pfs/core/sync/cells';
import { withChange } from '@pfs/core/sync/record-fields';
import { RECORD_TYPES, type RecordType, type Stored } from '@pfs/core/sync/record-types';
import type { Change, HouseholdData, LocalCollection, Records } from '../household-data';
import { EVERY_RECORD_TYPE } from '../records/topics';

export const QUEUED_SCANS: LocalCollection<QueuedScan> = {
  name: 'queued-scans',
  schema: queuedScanSchema,
};

/** A scan on the screen: its record, or its provisional reading. */
export interface ShownScan {
  scanId: string;
  scan: Scan;
  food: Food;
}

/** A scan is a record once it is done. It is also queued while something is being added to it. */
export interface ScanState {
  queued: QueuedScan | null;
  record: Stored<'scan'> | null;
  /** The best reading so far, if there is one. */
  shown: ShownScan | null;
}

/** Each as it is by itself. As lists show them, they also hold what this scan says. */
async function otherScansOf(records: Records, scanId: string, { barcode }: Scan): Promise<Food[]> {
  const scans = barcode === null ? [] : await records.list('scan', { barcode, oldestFirst: true });
  return scans.filter(({ id }) => id !== scanId).map((scan) => foodOfScan(scan.id, scan));
}

/** The food that a scan would give if it were saved like this. */
export async function foodIfSaved(records: Records, scanId: string, scan: Scan): Promise<Food> {
  return alsoChecking(foodOfScan(scanId, scan), await otherScansOf(records, scanId, scan));
}

/** Deleted scans of the barcode that a plan, meal or trial still holds, each as it is by itself. */
async function deletedScansOf(records: Records, barcode: string): Promise<Food[]> {
  const foods: Food[] = [];
  for (const { id, versions } of await records.list('keptFood')) {
    const food = mergeVersions(versions);
    if (food?.barcode !== barcode || (await records.get('scan', id))) continue;
    if (await isInUse(records, id)) foods.push(food);
  }
  return foods;
}

/**
 * What the other foods of a scan's barcode would become if it were deleted or lost that barcode.
 * A live twin stands for them all. With none, they are the copies in use and the next scan.
 */
export async function twinsWithout(records: Records, scanId: string) {
  const scan = await records.get('scan', scanId);
  if (!scan?.barcode) return [];
  const [twin, ...others] = await otherScansOf(records, scanId, scan);
  const food = foodOfScan(scanId, scan);
  const without = (after: Food) => ({ before: alsoChecking(after, [food]), after });
  if (twin) return [without(alsoChecking(twin, others))];

  const entry = sourcesOfKind(scan, 'catalogue').at(-1);
  const nextScan = entry && foodOfListed({ ...entry, barcode: scan.barcode });
  const copies = (await deletedScansOf(records, scan.barcode)).map(without);
  return nextScan ? [{ before: food, after: nextScan }, ...copies] : copies;
}

export async function loadScan(
  { local, records }: HouseholdData,
  scanId: string,
): Promise<ScanState> {
  // In this order a scan that finishes between the two reads is found by the second.
  const queued = await local.get(QUEUED_SCANS, scanId);
  const record = await records.get('scan', scanId);
  const gathered = queued && isProvisional(queued) ? queued.scan : null;
  const scan = record && gathered ? withGathered(record, gathered) : (record ?? gathered);
  return {
    queued,
    record,
    shown: scan && { scanId, scan, food: await foodIfSaved(records, scanId, scan) },
  };
}

async function keepChanges(
  records: Records,
  id: string,
  states: Scan[],
  now: number,
): Promise<Change[]> {
  const before = (await records.get('keptFood', id)) ?? { versions: [] };
  const versions = states
    .map((scan) => ({ at: now, evidence: evidenceOf(scan), food: foodOfScan(id, scan) }))
    .reduce(withVersion, before.versions);
  return [
    { action: 'create', type: 'keptFood', id, fields: { versions } },
    { action: 'update', type: 'keptFood', id, before, after: { versions } },
  ];
}

/**
 * `before` is the scan as its editor saw it. A changed food is also kept apart, since another
 * member, out of reach, may be deleting the scan or putting its old label in a plan.
 */
export async function scanChanges(
  records: Records,
  { id, before, after }: { id: string; before: Scan; after: Scan },
  now: number,
): Promise<Change[]> {
  const update: Change = { action: 'update', type: 'scan', id, before, after };
  const current = (await records.get('scan', id)) ?? before;
  const edited = withChange('scan', current, { before, after });
  const isSameEvidence = evidenceOf(current).length === evidenceOf(edited).length;
  if (isSameEvidence && isSameValue(foodOfScan(id, current), foodOfScan(id, edited)))
    return [update];

  const states = edited.recipe === current.recipe ? [edited] : [current, edited];
  return [update, ...(await keepChanges(records, id, states, now))];
}

export async function isHeldBy(
  records: Records,
  type: RecordType,
  scanId: string,
): Promise<boolean> {
  return (await records.list(type, { scanId, limit: 1 })).length > 0;
}

async function isInUse(records: Records, scanId: string): Promise<boolean> {
  const holders = EVERY_RECORD_TYPE.filter((type) => RECORD_TYPES[type].foods);
  return (await Promise.all(holders.map((type) => isHeldBy(records, type, scanId)))).includes(true);
}

/** Plans, meals and trials that hold the food go on with its label as it last was. */
export async function changesBeforeDeleting(
  records: Records,
  id: string,
  now: number,
): Promise<Change[]> {
  const scan = await records.get('scan', id);
  return scan && (await isInUse(records, id)) ? keepChanges(records, id, [scan], now) : [];
}

export async function gatheredChanges(
  records: Records,
  id: string,
  gathered: Scan,
  now: number,
): Promise<Change[]> {
  const before = await records.get('scan', id);
  return before
    ? scanChanges(records, { id, before, after: withGathered(before, gathered) }, now)
    : [{ action: 'create', type: 'scan', id, fields: gathered }];
}

/** A finished scan may be in a plan, so what is read for it doesn't wait for the server's answer. */
export async function saveReadSoFar(records: Records, queued: QueuedScan, now: number) {
  const { id, scan } = queued;
  const before = isProvisional(queued) ? await records.get('scan', id) : null;
  if (!before) return;
  const after = withGathered(before, scan);
  if (!isSameValue(before, after))
    await records.write(await scanChanges(records, { id, before, after }, now));
}
