import { useState } from 'react';
import { useLiveQuery } from '../../hooks/use-live-query';

const PAGE_SIZE = 40;

export function useSavedScans() {
  return useLiveQuery({
    key: ['all-saved-scans'],
    topics: ['scan'],
    load: ({ records }) => records.list('scan', { kind: 'saved' }),
  });
}

/** Saved or not, the newest first, and a page longer each time that `showMore` is called. */
export function useLatestScans({ petId, unpaged = false }: { petId?: string; unpaged?: boolean }) {
  const [count, setCount] = useState(PAGE_SIZE);
  const limit = unpaged ? undefined : count;
  const query = useLiveQuery({
    key: ['latest-scans', petId, limit],
    topics: ['scan'],
    load: ({ records }) => records.list('scan', { petId, limit }),
    keepPrevious: true,
  });

  function showMore() {
    if (query.data?.length === count) setCount(count + PAGE_SIZE);
  }

  return { query, showMore };
}
