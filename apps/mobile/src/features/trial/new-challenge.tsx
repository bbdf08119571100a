import { CHALLENGE_DAYS } from '@pfs/core/diary/trial/records';
import { possibleChallengeStarts } from '@pfs/core/diary/trial/spans';
import type { TrialTimeline } from '@pfs/core/diary/trial/timeline';
import type { Stored } from '@pfs/core/sync/record-types';
import { useState } from 'react';
import { useFormats, useToday } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useSavedFoods } from '../../hooks/use-records';
import { useWrite } from '../../hooks/use-write';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/sheet';
import { Note } from '../../ui/text';
import { FoodChoice } from './food-choice';
import { FormStart } from './form-start';
import { challengeFormSchema } from './forms';

/** The form outlives its sheet, so a stray tap outside loses nothing that was typed. */
export function NewChallenge({ pet, timeline }: { pet: Stored<'pet'>; timeline: TrialTimeline }) {
  const { newId, clock } = usePlatform();
  const formats = useFormats();
  const today = useToday();
  const { write } = useWrite();
  const { gated } = useProGate();
  const [open, setOpen] = useState(false);
  const challenges = timeline.challenges.map(({ challenge }) => challenge);
  const startRules = {
    ...possibleChallengeStarts(timeline.trial, challenges, today, formats.timeZone),
    saved: null,
    now: clock.now,
    formats,
  };
  const form = useForm({
    initialValues: { foods: [], typedFood: '', startDay: today, startTime: null },
    schema: challengeFormSchema(startRules, useSavedFoods().data ?? []),
    async onSubmit(choices, { resetForm }) {
      const fields = { ...choices, petId: pet.id, stoppedAt: null, kept: false };
      if (!(await write([{ action: 'create', type: 'challenge', id: newId(), fields }]))) return;
      setOpen(false);
      resetForm();
    },
  });

  return (
    <>
      <Button label="Bring a food back" {...gated(() => setOpen(true))} />
      {open && (
        <Sheet title="Bring a food back" onClose={() => setOpen(false)}>
          <Note>
            Feed it beside the trial diet for {CHALLENGE_DAYS} days, and keep scoring. If signs come
            back, stop it and tell your vet.
          </Note>
          <Form form={form}>
            <FoodChoice pet={pet} label="Food" />
            <FormStart rules={startRules} hint="If it has been fed already, enter when." />
          </Form>
          <Button label="Start watching" {...gated(form.submit)} />
          <Button label="Cancel" variant="plain" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
