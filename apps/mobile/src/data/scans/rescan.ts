import { allListed } from '@pfs/core/food/product';
import { withGathered } from '@pfs/core/reading/scan/add-source';
import { labelOf } from '@pfs/core/reading/scan/label';
import type { QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import { MAX_PHOTOS_PER_SCAN, photoIdsIn, type Scan } from '@pfs/core/reading/scan/scan';
import type { LocalStore, Records } from '../household-data';
import { QUEUED_SCANS, type ScanState } from './scan-records';
import type { StepOutcome } from './step';

/** A barcode has one scan, which each rescan adds to. Of several, the newest saved one is it. */
export async function findScanId(records: Records, barcode: string): Promise<string | undefined> {
  const scans = await records.foods({ barcode });
  return (scans.find(({ saved }) => saved) ?? scans[0])?.id;
}

/** A barcode that is waiting, or wasn't found, is tried again in the same entry. */
export async function findQueuedId(
  local: LocalStore,
  barcode: string,
): Promise<string | undefined> {
  const isBare = (queued: QueuedScan) =>
    queued.scan.sources.length + queued.unreadPhotoIds.length === 0;
  return (await local.list(QUEUED_SCANS))
    .filter(isBare)
    .find(({ scan }) => scan.barcode === barcode)?.id;
}

/** A picture of a known barcode opens its scan. A whole list beside it may be a new recipe, and stays apart. */
export async function recallBarcode(
  records: Records,
  { id, scan }: QueuedScan,
): Promise<StepOutcome> {
  const lookUp = { status: 'next', step: 'look-up', scan } as const;
  const { product } = labelOf(scan);
  const showsWholeList = product.ingredients.length > 0 && product.doubts.length === 0;
  if (scan.barcode === null || showsWholeList || (await records.get('scan', id))) return lookUp;

  const scanId = await findScanId(records, scan.barcode);
  const known = scanId === undefined ? null : await records.get('scan', scanId);
  if (known === null) return lookUp;
  if (allListed(product).length + product.namedElsewhere.length === 0) {
    return { status: 'belongs-to', scanId: known.id, scan: { ...scan, sources: [] } };
  }
  const hasRoom = [known, scan].flatMap(photoIdsIn).length <= MAX_PHOTOS_PER_SCAN;
  return hasRoom ? { status: 'belongs-to', scanId: known.id, scan } : lookUp;
}

/** Photos that are still waiting to be read keep their turn. */
export function rescanEntry({ queued, record }: ScanState, id: string, gathered: Scan): QueuedScan {
  const scan = [record, queued?.scan, gathered]
    .filter((part) => part !== null && part !== undefined)
    .reduce(withGathered);
  if (queued?.step === 'read-photos') return { ...queued, scan };
  return {
    id,
    scan,
    mode: 'barcode',
    step: 'look-up',
    status: 'processing',
    failure: null,
    unreadPhotoIds: [],
    isOneFood: false,
  };
}
