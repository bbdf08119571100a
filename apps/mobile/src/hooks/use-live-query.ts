import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { HouseholdData, Topic } from '../data/household-data';
import type { Unsubscribe } from '../ports/device';
import { useData } from './use-data';

interface LiveQuery<Data> {
  /** A unique name, then every value that `load` depends on. */
  key: QueryKey;
  topics: Topic[];
  load: (data: HouseholdData) => Promise<Data>;
  /** Shows the previous key's result until the new one is read, for a list that grows. */
  keepPrevious?: boolean;
}

/** Makes any TanStack query, an infinite one too, read again whenever one of `topics` changes. */
export function liveOn(topics: Topic[]) {
  const topicNames = topics.map((topic) => (typeof topic === 'string' ? topic : topic.name));
  return { staleTime: Infinity, meta: { topicNames } };
}

export function useLiveQuery<Data>({ key, topics, load, keepPrevious }: LiveQuery<Data>) {
  const data = useData();
  return useQuery({
    ...liveOn(topics),
    queryKey: key,
    queryFn: () => load(data),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

export function keepQueriesLive(client: QueryClient, data: HouseholdData): Unsubscribe {
  return data.onChange((changed) => {
    const predicate = ({ meta }: Query) =>
      Array.isArray(meta?.topicNames) && meta.topicNames.some((name: string) => changed.has(name));

    // A screen opened later must never show an outdated record, not even for a frame.
    client.removeQueries({ predicate, type: 'inactive' });
    // A first read that is still under way may have missed the change.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
  });
}
