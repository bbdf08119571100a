import type { Plan } from '@pfs/core/diary/feeding/plan';
import { keepingTo, mainFoodFor } from '@pfs/core/diary/trial/planning';
import { startOf } from '@pfs/core/diary/trial/spans';
import { foodName } from '@pfs/core/food/food-name';
import { isAmong } from '@pfs/core/food/same-food';
import type { Stored } from '@pfs/core/sync/record-types';
import { loggedDay, momentAt } from '@pfs/core/values/moment';
import { useNavigation } from '@react-navigation/native';
import { loadPlan, planChanges } from '../../data/feeding/plans';
import { loadSlipFoods } from '../../data/trial/trials';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useWrite } from '../../hooks/use-write';
import { foodListText } from '../../text/trial';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { ChangePlanButton } from './change-plan-button';

interface PlanOfferProps {
  pet: Stored<'pet'>;
  trial: Stored<'trial'>;
}

/** The plan today or, for a trial that is still to come, on its first day. */
function usePlanInTrial({ pet, trial }: PlanOfferProps) {
  const { clock } = usePlatform();
  const { timeZone } = useFormats();
  const start = startOf(trial, timeZone);
  return useLiveQuery({
    key: ['plan-in-trial', pet, start, useToday(), timeZone],
    async load({ records }) {
      const moment = momentAt(Math.max(clock.now(), start), timeZone);
      const plan = await loadPlan(records, pet, loggedDay(moment, timeZone));
      const meal = { petId: pet.id, ...moment, foods: plan.portions };
      return { plan, outside: await loadSlipFoods(records, meal, timeZone) };
    },
  }).data;
}

/** One tap logs the plan's foods, so a plan from before the trial would offer a slip at every meal. */
export function PlanOffer({ pet, trial }: PlanOfferProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { gated } = useProGate();
  const { write } = useWrite();
  const { plan, outside = [] } = usePlanInTrial({ pet, trial }) ?? {};
  const food = plan && mainFoodFor(trial, plan.choices);
  if (!plan || !food || (plan.main && outside.length === 0)) return null;

  const { choices, main, switching, mainKcal } = plan;
  const name = foodName(food.product);
  const needsMainFood = main === null || isAmong(outside, main);
  const canSwitchFirst =
    needsMainFood && main && !switching && mainKcal !== null && trial.startDay >= today;

  async function planAtOnce() {
    const planned: Plan = { ...choices, ...keepingTo(trial, choices, outside) };
    const undo = { label: 'Undo', onPress: () => write(planChanges(planned, choices)) };
    if (await write(planChanges(choices, planned))) showToast(`Planned ${name}`, undo);
  }
  const switchFirst = () =>
    navigation.navigate('PetDetail', { petId: pet.id, segment: 'plan', editing: 'switch' });

  return (
    <Notice
      tone={outside.length > 0 ? 'warning' : 'neutral'}
      message={
        outside.length > 0
          ? `${pet.name}’s plan still has ${foodListText(outside)}, which the trial doesn’t allow.`
          : `Put the trial’s food in ${pet.name}’s plan, to get its portions.`
      }
    >
      {needsMainFood ? (
        <Button label={`Plan ${name}`} variant="plain" {...gated(planAtOnce)} />
      ) : (
        <ChangePlanButton petId={pet.id} />
      )}
      {canSwitchFirst && (
        <Button label="Switch gradually, then start" variant="plain" {...gated(switchFirst)} />
      )}
    </Notice>
  );
}
