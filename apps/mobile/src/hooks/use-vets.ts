import { useLiveQuery } from './use-live-query';

export function useVets() {
  return useLiveQuery({
    key: ['vets'],
    load: async ({ records }) =>
      (await records.list('vet')).sort((one, other) => one.name.localeCompare(other.name)),
  });
}
