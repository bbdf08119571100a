import type { Scan } from '@pfs/core/reading/scan/scan';
import { scanUpdateChanges } from '../../data/scans/scan-records';
import { useData } from '../../hooks/use-data';
import { useScanQueue } from '../../hooks/use-scan-queue';
import { useWrite } from '../../hooks/use-write';

/** Acting on a provisional reading accepts it, so that nothing here waits for a connection. */
export function useScanEdits(scanId: string) {
  const { records } = useData();
  const queue = useScanQueue();
  const { write, wasSaved } = useWrite();

  async function accept() {
    if (!wasSaved(await queue.accept(scanId))) return null;
    const record = await records.get('scan', scanId);
    if (record === null) wasSaved('gone');
    return record;
  }

  /** `change` gets the scan as it is now, so that another member's newer edit isn't undone. */
  async function edit(change: (scan: Scan) => Scan): Promise<boolean> {
    const record = await accept();
    return record !== null && write(await scanUpdateChanges(records, record, change(record)));
  }

  return { accept, edit };
}
