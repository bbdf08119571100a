import { useInfiniteQuery } from '@tanstack/react-query';
import { loadDayPage } from '../data/day-pages';
import { useData } from './use-data';
import { useFormats } from './use-formats';
import { liveOn } from './use-live-query';
import { usePullToRefresh } from './use-pull-to-refresh';

/** A pet's meals or care records, newest first, read a page at a time. */
export function useDayPages<Type extends 'meal' | 'care'>(type: Type, petId: string) {
  const { records } = useData();
  const { timeZone } = useFormats();
  const query = useInfiniteQuery({
    ...liveOn([type]),
    queryKey: ['day-pages', type, petId, timeZone],
    queryFn: ({ pageParam: to }) => loadDayPage(records, type, { petId, to, timeZone }),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

  function onEndReached() {
    // By default this would cancel a re-read that is under way, and leave the list out of date.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, paging: { onEndReached, refreshControl: usePullToRefresh() } };
}
