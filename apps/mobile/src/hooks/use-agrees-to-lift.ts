import type { Food } from '@pfs/core/food/food';
import { liftedAvoids } from '@pfs/core/food/pet-verdicts';
import { unique } from '@pfs/core/values/lists';
import { twinsWithout } from '../data/scans/scan-records';
import { reasonText } from '../text/verdicts';
import { useDialog } from '../ui/dialog';
import { useData } from './use-data';
import { useToday } from './use-formats';

/** Asks before a change that would lift an Avoid for any pet. Gives true if it may go ahead. */
export function useAgreesToLift(wording: { title: string; confirmLabel: string }) {
  const { records } = useData();
  const dialog = useDialog();
  const today = useToday();

  return async (...changes: { before: Food; after: Food }[]): Promise<boolean> => {
    const pets = await records.list('pet');
    const lifted = changes.flatMap((foods) => liftedAvoids(foods, pets, today));
    const lines = unique(lifted.map(({ pet, reason }) => `${pet.name} · ${reasonText(reason)}`));
    return (
      lines.length === 0 || dialog.confirm({ ...wording, message: lines.join('\n'), danger: true })
    );
  };
}

/** Asks before a scan stops counting against the other foods of its barcode, if that lifts an Avoid. */
export function useAgreesToLeaveTwins(confirmLabel: string) {
  const { records } = useData();
  const agreesToLift = useAgreesToLift({
    title: 'Other and future scans of this food will lose a reason to avoid it',
    confirmLabel,
  });
  return async (scanId: string) => agreesToLift(...(await twinsWithout(records, scanId)));
}
