import { labelOf } from '@pfs/core/reading/scan/label';
import type { QueuedScan } from '@pfs/core/reading/scan/queued-scan';
import { scanMatcher } from '@pfs/core/reading/scan/search';
import { useMemo, useState } from 'react';
import type { ScannedFood } from '../../data/household-data';
import { useSavedFoods } from '../../hooks/use-records';
import { useQueuedScans } from '../../hooks/use-scan-queue';
import { useLatestScans } from './use-scans';

interface ScanSection {
  key: string;
  data: (QueuedScan | ScannedFood)[];
}

/** Every scan on this device is in one of the sections, so that none is out of reach. */
export function useScanSections(search: string) {
  const queued = useQueuedScans();
  const saved = useSavedFoods();
  // A further page might hold only saved scans and add no row, so the list's end loads them all.
  const [reachedEnd, setReachedEnd] = useState(false);
  const { query: latest } = useLatestScans({ unpaged: reachedEnd || search !== '' });
  const parts = [queued, saved, latest];

  const sections = useMemo(() => {
    if (!queued.data || !saved.data || !latest.data) return undefined;
    const matches = scanMatcher(search);
    const all: ScanSection[] = [
      { key: 'Not finished', data: queued.data.filter(({ scan }) => matches(labelOf(scan))) },
      { key: 'Saved', data: saved.data.filter(matches) },
      {
        key: 'Recent, not saved',
        data: latest.data.filter((scan) => !scan.saved && matches(scan)),
      },
    ];
    return all.filter(({ data }) => data.length > 0);
  }, [queued.data, saved.data, latest.data, search]);

  return {
    query: {
      data: sections,
      isError: parts.some(({ isError }) => isError),
      refetch: () => Promise.all(parts.map(({ refetch }) => refetch())),
    },
    isEmpty: parts.every(({ data = [] }) => data.length === 0),
    showMore: () => setReachedEnd(true),
  };
}
