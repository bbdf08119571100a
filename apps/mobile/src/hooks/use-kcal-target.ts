import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import { loadPlan } from '../data/feeding/plans';
import { useToday } from './use-formats';
import { useLiveQuery } from './use-live-query';

/** The pet's calories for a day, as its plan has them. Null while loading, or when it has none. */
export function useKcalTarget(pet: KnownPet): number | null {
  const today = useToday();
  const { data } = useLiveQuery({
    key: ['kcal-target', pet, today],
    load: async ({ records }) => (await loadPlan(records, pet, today)).kcalTarget,
    keepPrevious: true,
  });
  return data ?? null;
}
