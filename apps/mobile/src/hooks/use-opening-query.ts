import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useId } from 'react';
import type { HouseholdData } from '../data/household-data';
import { useData } from './use-data';

/** Reads what a form opens with, once: a sync must not pull a record from under someone's typing. */
export function useOpeningQuery<Data>(key: QueryKey, load: (data: HouseholdData) => Promise<Data>) {
  const data = useData();
  return useQuery({
    queryKey: [...key, useId()],
    queryFn: () => load(data),
    staleTime: Infinity,
    gcTime: 0,
  });
}
