import { isOwnKnowledge } from '@pfs/core/reading/scan/corrections';
import {
  isProvisional,
  queuedScanSchema,
  type QueuedScan,
} from '@pfs/core/reading/scan/queued-scan';
import { hasIngredients, type Scan } from '@pfs/core/reading/scan/scan';
import type { Stored } from '@pfs/core/sync/record-types';
import { planCorrectionChanges } from '../feeding/plans';
import type {
  Change,
  HouseholdData,
  LocalCollection,
  Records,
  WriteOutcome,
} from '../household-data';

export const QUEUED_SCANS: LocalCollection<QueuedScan> = {
  name: 'queued-scans',
  schema: queuedScanSchema,
};

/** A scan is a record once it is done. It is also queued while an added photo is being read. */
export interface ScanState {
  queued: QueuedScan | null;
  record: Stored<'scan'> | null;
  /** The best reading so far, if there is one. */
  scan: Scan | null;
}

export async function loadScan({ local, records }: HouseholdData, id: string): Promise<ScanState> {
  // In this order a scan that finishes between the two reads is found by the second.
  const queued = await local.get(QUEUED_SCANS, id);
  const record = await records.get('scan', id);
  return { queued, record, scan: queued && isProvisional(queued) ? queued.scan : record };
}

/** The newest scan that the household made its own, or else its newest copy from the catalogue. */
export async function findByBarcode(
  records: Records,
  barcode: string | null,
): Promise<Stored<'scan'> | null> {
  if (barcode === null) return null;
  const scans = await records.list('scan', { barcode });
  const copies = scans.filter((scan) => scan.origin === 'catalogue' && hasIngredients(scan));
  return scans.find(isOwnKnowledge) ?? copies[0] ?? null;
}

export async function scanUpdateChanges(
  records: Records,
  before: Stored<'scan'>,
  after: Scan,
): Promise<Change[]> {
  const update: Change = { action: 'update', type: 'scan', id: before.id, before, after };
  if (after.product === before.product) return [update];
  return [update, ...(await planCorrectionChanges(records, before.id, after.product))];
}

export async function writeScan(records: Records, id: string, scan: Scan): Promise<WriteOutcome> {
  const record = await records.get('scan', id);
  if (record === null) return records.write([{ action: 'create', type: 'scan', id, fields: scan }]);
  const after = { ...scan, saved: record.saved, petIds: record.petIds };
  return records.write(await scanUpdateChanges(records, record, after));
}
