import { resolvePlan } from '@pfs/core/diary/feeding/portions';
import { startAfterEdit } from '@pfs/core/diary/trial/planning';
import type { Stored } from '@pfs/core/sync/record-types';
import type { Day } from '@pfs/core/values/schemas';
import { planChanges } from '../../data/feeding/plans';
import type { Change } from '../../data/household-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useWrite } from '../../hooks/use-write';
import { showToast } from '../../ui/toast';
import type { PlanProps } from './plan-props';

export function trialMove(trial: Stored<'trial'>, startDay: Day): Change {
  return {
    action: 'update',
    type: 'trial',
    id: trial.id,
    before: trial,
    after: { startDay, startedAt: null },
  };
}

/** A trial that is waiting for a switch moves with it, in the same write. */
export function useSavePlan({ pet, plan, trial }: Omit<PlanProps, 'save'>): PlanProps['save'] {
  const { write } = useWrite();
  const formats = useFormats();
  const today = useToday();

  return async (edit, alongWith = []) => {
    const changes = [...planChanges(plan.choices, edit), ...alongWith];
    const edited = resolvePlan({ plan: { ...plan.choices, ...edit }, pet, today });
    const startDay = trial && startAfterEdit(trial, plan, edited, today);
    if (!trial || !startDay || startDay === trial.startDay) return write(changes);

    const saved = await write([...changes, trialMove(trial, startDay)]);
    if (saved) showToast(`The food trial now starts on ${formats.shortDate(startDay)}`);
    return saved;
  };
}
