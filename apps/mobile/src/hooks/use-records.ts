import type { RecordType } from '@pfs/core/sync/record-types';
import { useLiveQuery } from './use-live-query';

/** Null once the record is deleted, or when there is no id. */
export function useRecord<T extends RecordType>(type: T, id: string | undefined) {
  return useLiveQuery({
    key: ['record', type, id],
    topics: [type],
    load: async ({ records }) => (id === undefined ? null : records.get(type, id)),
  });
}

export function usePets() {
  return useLiveQuery({
    key: ['pets'],
    topics: ['pet'],
    load: async ({ records }) =>
      (await records.list('pet')).sort((one, other) => one.name.localeCompare(other.name)),
  });
}
