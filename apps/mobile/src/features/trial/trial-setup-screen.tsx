import type { Switching } from '@pfs/core/diary/feeding/portions';
import { DEFAULT_TRIAL_DAYS } from '@pfs/core/diary/trial/records';
import { nextTrialAt, possibleTrialStarts } from '@pfs/core/diary/trial/spans';
import { foodSchema } from '@pfs/core/food/food';
import type { Stored } from '@pfs/core/sync/record-types';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { loadPlan } from '../../data/feeding/plans';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useSavedFoods } from '../../hooks/use-records';
import { useWrite } from '../../hooks/use-write';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Form, FormNumber } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Note } from '../../ui/text';
import { FoodChoice } from './food-choice';
import { FormStart } from './form-start';
import { trialFormSchema } from './forms';
import { PetScreen } from './pet-screen';

export function TrialSetupScreen({ route: { params } }: ScreenProps<'TrialSetup'>) {
  const today = useToday();
  return (
    <PetScreen
      petId={params.petId}
      title="Food trial"
      query={{
        key: ['trial-setup', today],
        load: (records, pet) =>
          Promise.all([records.list('trial', { petId: pet.id }), loadPlan(records, pet, today)]),
      }}
    >
      {(pet, [trials, { switching }]) => (
        <TrialForm pet={pet} trials={trials} switching={switching} />
      )}
    </PetScreen>
  );
}

interface TrialFormProps {
  pet: Stored<'pet'>;
  trials: Stored<'trial'>[];
  /** A new trial opens with its food, from the day that it ends. */
  switching: Switching | null;
}

function TrialForm({ pet, trials, switching }: TrialFormProps) {
  const navigation = useNavigation();
  const { newId, clock } = usePlatform();
  const formats = useFormats();
  const today = useToday();
  const { write } = useWrite();
  const { gated } = useProGate();
  const [edited] = useState(() => trials.find(({ endedAt }) => endedAt === null));
  const {
    foods = switching ? [foodSchema.parse(switching.next)] : [],
    startDay = switching?.endDay ?? today,
    lengthDays = DEFAULT_TRIAL_DAYS,
  } = edited ?? {};
  const startRules = {
    ...possibleTrialStarts(startDay, trials, formats.timeZone),
    saved: edited ?? null,
    now: clock.now,
    formats,
  };

  const form = useForm({
    initialValues: {
      foods,
      typedFood: '',
      startDay,
      startTime: null,
      lengthDays: String(lengthDays),
    },
    schema: trialFormSchema(startRules, useSavedFoods().data ?? []),
    async onSubmit(choices) {
      const fields = {
        ...choices,
        petId: pet.id,
        createdAt: nextTrialAt(trials, clock.now()),
        endedAt: null,
      };
      const saved = await write([
        edited
          ? { action: 'update', type: 'trial', id: edited.id, before: edited, after: choices }
          : { action: 'create', type: 'trial', id: newId(), fields },
      ]);
      if (!saved) return;
      releaseGuard();
      navigation.dispatch(StackActions.popTo('Trial', { petId: pet.id }));
    },
  });
  const releaseGuard = useLeaveGuard(form.dirty);

  return (
    <Screen
      title={edited ? 'Edit food trial' : 'Start a food trial'}
      footer={<Button label={edited ? 'Save' : 'Start trial'} {...gated(form.submit)} />}
    >
      <Note>
        {pet.name} eats only these foods for the whole trial. Everyone in the household is told
        before they log anything else.
      </Note>
      {edited && (
        <Notice message="A change applies to past meals too. For a new diet, end this trial and start another." />
      )}
      {!edited && switching && (
        <Notice
          message={`The switch to ${switching.next.name} ends on ${formats.shortDate(switching.endDay)}. A trial that starts then moves with it if a step is held.`}
        />
      )}
      <Form form={form}>
        <FoodChoice pet={pet} label="Allowed food" several />
        <FormStart rules={startRules} hint="Every meal counts from then on." />
        <FormNumber
          name="lengthDays"
          label="Length"
          unit="days"
          inputMode="numeric"
          hint={`Vets usually ask for ${DEFAULT_TRIAL_DAYS} days.`}
        />
      </Form>
      <Notice message="Choose the diet with your vet. Treats, chews, flavoured medicines and toothpaste can all spoil a trial." />
    </Screen>
  );
}
