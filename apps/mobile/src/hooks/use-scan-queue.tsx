import { useEffect, useMemo, type ReactNode } from 'react';
import { createScanQueue, type ScanQueue } from '../data/scans/scan-queue';
import { loadScan, QUEUED_SCANS } from '../data/scans/scan-records';
import { createRequiredContext } from '../ui/required-context';
import { useData } from './use-data';
import { useLiveQuery } from './use-live-query';
import { usePlatform } from './use-platform';
import { useApi, useSession } from './use-session';

const [ScanQueueContext, useScanQueue] = createRequiredContext<ScanQueue>('ScanQueue');
export { useScanQueue };

/** Runs waiting scans whichever screen is open. */
export function ScanQueueProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const data = useData();
  const api = useApi();
  const { report } = useSession();
  const queue = useMemo(
    () =>
      createScanQueue({ ...platform, data, api }, (mode) => report({ event: 'scan_done', mode })),
    [platform, data, api, report],
  );
  useEffect(() => queue.start(), [queue]);
  return <ScanQueueContext value={queue}>{children}</ScanQueueContext>;
}

export function useScanState(id: string) {
  return useLiveQuery({
    key: ['scan-state', id],
    load: (data) => loadScan(data, id),
  });
}

export function useQueuedScans() {
  return useLiveQuery({
    key: ['queued-scans'],
    load: async ({ local }) =>
      (await local.list(QUEUED_SCANS)).sort(
        (one, other) => other.scan.createdAt - one.scan.createdAt,
      ),
  });
}
