import type { Food } from '@pfs/core/food/food';
import { liftedAvoids } from '@pfs/core/food/pet-verdicts';
import { reasonText } from '../text/verdicts';
import { useDialog } from '../ui/dialog';
import { useData } from './use-data';
import { useToday } from './use-formats';

/** Asks before a change that would lift an Avoid for any pet. Gives true if it may go ahead. */
export function useAgreesToLift(wording: { title: string; confirmLabel: string }) {
  const { records } = useData();
  const dialog = useDialog();
  const today = useToday();

  return async (foods: { before: Food; after: Food }): Promise<boolean> => {
    const lifted = liftedAvoids(foods, await records.list('pet'), today);
    const lines = lifted.map(({ pet, reason }) => `${pet.name} · ${reasonText(reason)}`);
    return (
      lines.length === 0 || dialog.confirm({ ...wording, message: lines.join('\n'), danger: true })
    );
  };
}
