import { weightDoubt } from '@pfs/core/diary/care/weight-slips';
import type { KnownPet } from '@pfs/core/food/pet-verdicts';
import { DAY_MS } from '@pfs/core/values/days';
import { findNeighbour, type TypedWeighing } from '../data/care/weighings';
import type { Change } from '../data/household-data';
import { DOUBT_PROMPT } from '../text/prompts';
import { useDialog } from '../ui/dialog';
import { useData } from './use-data';
import { useFormats, useToday } from './use-formats';

/** A weight that has stood for longer is unlikely to be the slip. */
const MENDABLE_FOR_MS = 14 * DAY_MS;

/**
 * Asks about a weight that looks like a slip. Gives null if the owner wants to change it, and
 * otherwise what to save with it: the removal of the other weight, if that one was the slip.
 */
export function useWeightCheck() {
  const { records } = useData();
  const dialog = useDialog();
  const formats = useFormats();
  const today = useToday();
  const titleFor = (weightKg: number) => `Is ${formats.bodyWeight(weightKg)} right?`;

  const confirmHeavy = ({ species }: KnownPet, weightKg: number) =>
    dialog.confirm({
      ...DOUBT_PROMPT,
      title: titleFor(weightKg),
      message: `That is very heavy for a ${species}, and portions are worked out from it.`,
    });

  async function checkWeighing(pet: KnownPet, typed: TypedWeighing): Promise<Change[] | null> {
    const other = await findNeighbour(records, pet.id, typed);
    const doubt = weightDoubt(typed, other ?? unloggedWeight(pet, typed), pet, today);
    if (doubt === null) return [];
    if (doubt === 'heavy') return (await confirmHeavy(pet, typed.weightKg)) ? [] : null;

    const otherWeight = formats.bodyWeight((other ?? pet).weightKg);
    const removal: Change[] =
      other && Math.abs(typed.at - other.at) < MENDABLE_FOR_MS
        ? [{ action: 'delete', type: 'care', id: other.id }]
        : [];
    const choices = [
      { value: 'keep', label: DOUBT_PROMPT.confirmLabel },
      { value: 'replace', label: `Yes, and delete the ${otherWeight}`, variant: 'secondary' },
    ] as const;
    const answer = await dialog.choose<'keep' | 'replace'>({
      title: titleFor(typed.weightKg),
      message: `${pet.name} weighed ${otherWeight} ${other ? `on ${formats.loggedDate(other)}` : 'before'}, and portions are worked out from the newest weight.`,
      cancelLabel: DOUBT_PROMPT.cancelLabel,
      choices: choices.filter(({ value }) => value === 'keep' || removal.length > 0),
    });
    return answer && (answer === 'replace' ? removal : []);
  }

  return { checkWeighing, confirmHeavy };
}

/** A pet whose weighings were all deleted still has the weight in its profile, of unknown date. */
function unloggedWeight(pet: KnownPet, { id, weightKg }: TypedWeighing) {
  return id === undefined && pet.weightKg !== weightKg ? { at: 0, weightKg: pet.weightKg } : null;
}
