import { useState } from 'react';
import { useLiveQuery } from '../../hooks/use-live-query';

const PAGE_SIZE = 40;

/** Saved or not, the newest first, and a page longer each time that `showMore` is called. */
export function useLatestScans({ petId, unpaged = false }: { petId?: string; unpaged?: boolean }) {
  const [count, setCount] = useState(PAGE_SIZE);
  const limit = unpaged ? undefined : count;
  const query = useLiveQuery({
    key: ['latest-scans', petId, limit],
    load: ({ records }) => records.foods({ petId, limit }),
    keepPrevious: true,
  });

  function showMore() {
    if (query.data?.length === count) setCount(count + PAGE_SIZE);
  }

  return { query, showMore };
}
