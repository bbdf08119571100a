import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTransition } from 'react';
import { useStore } from 'zustand';
import { loadOpenTrial } from '../data/trial/trials';
import { STORAGE_FAILED } from '../text/saving';
import { showToast } from '../ui/toast';
import { useData } from './use-data';
import { useToday } from './use-formats';
import { useLiveQuery } from './use-live-query';
import { useScanQueue } from './use-scan-queue';

/** Every food that the household has scanned: the saved ones first, then the newest. */
export function useOwnFoods() {
  return useLiveQuery({
    key: ['own-foods'],
    load: async ({ records }) =>
      (await records.foods()).sort((one, other) => Number(other.saved) - Number(one.saved)),
  });
}

/** Undefined until the trials are read. */
export function usePetsOnTrial(pets: readonly KnownPet[]): KnownPet[] | undefined {
  const today = useToday();
  const petIds = pets.map(({ id }) => id);
  const { data: trials } = useLiveQuery({
    key: ['open-trials', petIds],
    load: ({ records }) => Promise.all(petIds.map((id) => loadOpenTrial(records, id))),
  });
  return (
    trials &&
    pets.filter(({ id }) => trials.some((trial) => trial?.petId === id && trial.startDay <= today))
  );
}

/** With backup off, sensitivities leave the device only after a tap that says so. */
export function useIsBackedUp(): boolean {
  return useStore(useData().sync.status, ({ backupOn }) => backupOn);
}

/** Opens a result on top of this screen, even if that is a result too. */
export function useOpenFood() {
  const navigation = useNavigation();
  const queue = useScanQueue();
  const [isOpening, startOpening] = useTransition();

  function openScan(scanId: string) {
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('ScanResult', { scanId }));
  }

  function openBarcode(barcode: string, pets: readonly KnownPet[]) {
    if (isOpening) return;
    startOpening(async () => {
      const added = await queue.add({ input: { barcode }, petIds: pets.map(({ id }) => id) });
      if ('id' in added) openScan(added.id);
      else showToast(STORAGE_FAILED);
    });
  }

  return { openScan, openBarcode };
}
