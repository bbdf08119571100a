import type { Stored } from '@pfs/core/sync/record-types';
import { momentAt } from '@pfs/core/values/moment';
import { loadPlan } from '../../data/feeding/plans';
import { loadSlipFoods } from '../../data/trial/trials';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { usePlatform } from '../../hooks/use-platform';
import { foodListText } from '../../text/trial';
import { Notice } from '../../ui/notice';
import { ChangePlanButton } from './change-plan-button';

/** One tap logs the plan's foods, so a plan from before the trial would offer a slip at every meal. */
export function PlanWarning({ pet }: { pet: Stored<'pet'> }) {
  const { clock } = usePlatform();
  const { timeZone } = useFormats();
  const today = useToday();
  const { data: outside = [] } = useLiveQuery({
    key: ['plan-outside-trial', pet.id, today, timeZone],
    async load({ records }) {
      const { portions } = await loadPlan(records, pet, today);
      return loadSlipFoods(
        records,
        { petId: pet.id, ...momentAt(clock.now(), timeZone), foods: portions },
        timeZone,
      );
    },
  });
  if (outside.length === 0) return null;

  const names = foodListText(outside);
  return (
    <Notice
      tone="warning"
      message={`${pet.name}’s plan still has ${names}, which the trial doesn’t allow.`}
    >
      <ChangePlanButton petId={pet.id} />
    </Notice>
  );
}
