import {
  hashKey,
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { HouseholdData } from '../data/household-data';
import { watchReads } from '../data/watch-reads';
import type { Unsubscribe } from '../ports/device';
import { useData } from './use-data';

interface LiveQuery<Data> {
  /** A unique name, then every value that `load` depends on. */
  key: QueryKey;
  load: (data: HouseholdData) => Promise<Data>;
  /** Shows the previous key's result until the new one is read, for a list that grows. */
  keepPrevious?: boolean;
}

const topicsByQuery = new WeakMap<object, Set<string>>();

/** The data for any TanStack query's function. The query runs again when what it read changes. */
export function liveData(
  data: HouseholdData,
  { client, queryKey }: { client: QueryClient; queryKey: QueryKey },
): HouseholdData {
  const query = client.getQueryCache().get(hashKey(queryKey));
  if (!query) return data;
  const topics = topicsByQuery.get(query) ?? new Set();
  topicsByQuery.set(query, topics);
  return watchReads(data, topics);
}

export function useLiveQuery<Data>({ key, load, keepPrevious }: LiveQuery<Data>) {
  const data = useData();
  return useQuery({
    queryKey: key,
    queryFn: (context) => load(liveData(data, context)),
    staleTime: Infinity,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

export function keepQueriesLive(client: QueryClient, data: HouseholdData): Unsubscribe {
  return data.onChange((changed) => {
    const predicate = (query: object) =>
      [...changed].some((topic) => topicsByQuery.get(query)?.has(topic));
    // A screen opened later must never show an outdated record, not even for a frame.
    client.removeQueries({ predicate, type: 'inactive' });
    // A first read that is still under way may have missed the change.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
  });
}
