import { chosenPets } from '@pfs/core/food/pet-verdicts';
import { z } from 'zod';
import type { LocalCollection } from '../data/household-data';
import { STORAGE_FAILED } from '../text/saving';
import { showToast } from '../ui/toast';
import { useData } from './use-data';
import { useLiveQuery } from './use-live-query';
import { usePets } from './use-records';

/** Holds the pets that are left out, so that a pet added later starts ticked. */
const UNTICKED_PETS: LocalCollection<string[]> = {
  name: 'unticked-pets',
  schema: z.array(z.string()),
};
const KEY = 'scan';

export function useChosenPets() {
  const { local } = useData();
  const { data: pets = [] } = usePets();
  const { data: untickedIds = [] } = useLiveQuery({
    key: ['unticked-pets'],
    load: async (data) => (await data.local.get(UNTICKED_PETS, KEY)) ?? [],
  });
  const allExcept = (ids: readonly string[]) =>
    pets.map(({ id }) => id).filter((id) => !ids.includes(id));

  return {
    pets,
    petIds: chosenPets(allExcept(untickedIds), pets).map(({ id }) => id),
    choose: (petIds: readonly string[]) =>
      local.put(UNTICKED_PETS, KEY, allExcept(petIds)).catch(() => showToast(STORAGE_FAILED)),
  };
}
