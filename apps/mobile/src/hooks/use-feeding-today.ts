import type { Stored } from '@pfs/core/sync/record-types';
import { loadFeedingToday } from '../data/feeding/meals';
import { useFormats, useToday } from './use-formats';
import { useLiveQuery } from './use-live-query';

/** One query for the parts of a pet's card, so that they appear together. */
export function useFeedingToday(pet: Stored<'pet'>) {
  const today = useToday();
  const { timeZone } = useFormats();
  return useLiveQuery({
    key: ['feeding-today', pet, today, timeZone],
    load: ({ records }) => loadFeedingToday(records, pet, today, timeZone),
    keepPrevious: true,
  });
}
