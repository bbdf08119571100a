import { lookUpProduct } from '@pfs/core/api/catalogue';
import { addCatalogueEntry } from '@pfs/core/reading/scan/add-source';
import type { QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import { idSchema } from '@pfs/core/values/schemas';
import type { LocalCollection } from '../household-data';
import { loadScan, scanChanges } from './scan-records';
import { createScanTurns } from './scan-turns';
import { SCAN_TIMEOUT_MS, type ScanServices } from './step';

const OWED_LOOK_UPS: LocalCollection<string> = { name: 'owed-look-ups', schema: idSchema };

export function awaitsCatalogue({ step, failure }: QueuedScan): boolean {
  return (step === 'recall-barcode' || step === 'look-up') && failure?.code !== 'not-found';
}

/**
 * The owner can save a scan, or add to it, before the catalogue has answered. The catalogue may
 * know of an allergen, so it is still asked, without holding the scan up.
 */
export function createOwedLookUps({ api, data, online, clock }: ScanServices) {
  const { local, records } = data;
  const turns = createScanTurns();

  /** False if it is worth trying again. */
  async function lookUp(id: string, signal: AbortSignal): Promise<boolean> {
    const { queued, record } = await loadScan(data, id);
    if (record === null) return queued === null;
    const { barcode } = record;
    if (barcode === null) return true;

    const options = { signal, timeoutMs: SCAN_TIMEOUT_MS };
    const answer = await api.call(lookUpProduct, { barcode }, options);
    if (!answer.ok) return answer.code === 'pro-needed';
    const before = await records.get('scan', id);
    if (!answer.value.found || before?.barcode !== barcode) return true;

    const after = addCatalogueEntry(before, answer.value.found, clock.now());
    const changes = await scanChanges(records, { id, before, after }, clock.now());
    return (await records.write(changes)) !== 'storage-failed';
  }

  function run(id: string): void {
    if (!online.get()) return;
    void turns.unlessBusy(id, async (signal) => {
      if (await lookUp(id, signal)) await local.remove(OWED_LOOK_UPS, id);
    });
  }

  return {
    async add(id: string): Promise<void> {
      await local.put(OWED_LOOK_UPS, id, id);
      run(id);
    },
    async runAll(): Promise<void> {
      (await local.list(OWED_LOOK_UPS).catch(() => [])).forEach(run);
    },
    haltAll: turns.abortAll,
  };
}
