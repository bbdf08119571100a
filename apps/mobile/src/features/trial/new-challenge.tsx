import { CHALLENGE_DAYS } from '@pfs/core/diary/trial/records';
import { firstFreeDay, type TrialTimeline } from '@pfs/core/diary/trial/timeline';
import type { Stored } from '@pfs/core/sync/record-types';
import { useState } from 'react';
import { useFormats, useToday } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useProGate } from '../../hooks/use-pro-gate';
import { useSavedFoods } from '../../hooks/use-records';
import { useWrite } from '../../hooks/use-write';
import { Button } from '../../ui/button';
import { Form, FormMoment } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/sheet';
import { Note } from '../../ui/text';
import { FoodChoice } from './food-choice';
import { challengeFormSchema } from './forms';

/** The form outlives its sheet, so a stray tap outside loses nothing that was typed. */
export function NewChallenge({ pet, timeline }: { pet: Stored<'pet'>; timeline: TrialTimeline }) {
  const { newId } = usePlatform();
  const today = useToday();
  const { write } = useWrite();
  const { gated } = useProGate();
  const [open, setOpen] = useState(false);
  const form = useForm({
    initialValues: { foods: [], typedFood: '', startDay: today },
    schema: challengeFormSchema(
      [firstFreeDay(timeline), today],
      useFormats(),
      useSavedFoods().data ?? [],
    ),
    async onSubmit(choices) {
      setOpen(false);
      const fields = { ...choices, petId: pet.id, stoppedAt: null, kept: false };
      await write([{ action: 'create', type: 'challenge', id: newId(), fields }]);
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
            <FormMoment name="startDay" label="First day" mode="date" max={today} />
          </Form>
          <Button label="Start watching" onPress={form.submit} />
          <Button label="Cancel" variant="plain" onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
