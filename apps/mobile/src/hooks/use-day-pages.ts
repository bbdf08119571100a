import { useInfiniteQuery } from '@tanstack/react-query';
import { LAST_DAY, loadDayPage, type EntryType } from '../data/day-pages';
import { useData } from './use-data';
import { useFormats } from './use-formats';
import { liveData } from './use-live-query';
import { usePullToRefresh } from './use-pull-to-refresh';

/** A pet's entries of one or several types, newest first, read a page at a time. */
export function useDayPages<Type extends EntryType>(types: Type | Type[], petId: string) {
  const data = useData();
  const { timeZone } = useFormats();
  const query = useInfiniteQuery({
    queryKey: ['day-pages', types, petId, timeZone],
    queryFn: (context) =>
      loadDayPage(liveData(data, context).records, types, {
        petId,
        lastDay: context.pageParam,
        timeZone,
      }),
    staleTime: Infinity,
    initialPageParam: LAST_DAY,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

  function onEndReached() {
    // By default this would cancel a re-read that is under way, and leave the list out of date.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, paging: { onEndReached, refreshControl: usePullToRefresh() } };
}
