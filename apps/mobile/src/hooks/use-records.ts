import type { RecordType } from '@pfs/core/sync/record-types';
import { useLiveQuery } from './use-live-query';

/** Null once the record is deleted, or when there is no id. */
export function useRecord<T extends RecordType>(type: T, id: string | undefined) {
  return useLiveQuery({
    key: ['record', type, id],
    load: async ({ records }) => (id === undefined ? null : records.get(type, id)),
  });
}

export function usePets() {
  return useLiveQuery({
    key: ['pets'],
    load: async ({ records }) =>
      (await records.list('pet')).sort((one, other) => one.name.localeCompare(other.name)),
  });
}

export function useSavedFoods() {
  return useLiveQuery({
    key: ['saved-foods'],
    load: ({ records }) => records.foods({ kind: 'saved' }),
  });
}

export function useNewerRecords() {
  return useLiveQuery({ key: ['newer-records'], load: ({ records }) => records.newer() }).data;
}

/** Null once the scan is deleted, or when there is no id. */
export function useScannedFood(id: string | undefined) {
  return useLiveQuery({
    key: ['scanned-food', id],
    load: async ({ records }) =>
      id === undefined ? null : ((await records.foods({ id }))[0] ?? null),
  });
}

/** For keeping a feature out of the way of those who don't use it. */
export function useHasAny(type: RecordType, petId?: string): boolean {
  const { data = false } = useLiveQuery({
    key: ['has-any', type, petId],
    load: async ({ records }) => (await records.list(type, { petId, limit: 1 })).length > 0,
  });
  return data;
}
