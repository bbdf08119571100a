import { isUnusualAdultWeight, isUnusualWeight, type Pet } from '@pfs/core/pets/pet';
import type { Stored } from '@pfs/core/sync/record-types';
import { momentAt } from '@pfs/core/values/moment';
import { useState } from 'react';
import { targetNoteChanges } from '../../data/feeding/plans';
import type { Change } from '../../data/household-data';
import { useData } from '../../hooks/use-data';
import { useFormats, useToday } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useWeightCheck } from '../../hooks/use-weight-check';
import { useWrite } from '../../hooks/use-write';
import type { Photo } from '../../ports/imaging';
import { DOUBT_PROMPT } from '../../text/prompts';
import { useDialog } from '../../ui/dialog';

/** `opened` is the pet as the form first showed it, so that only the user's own changes are saved. */
export function useSavePet(opened: Stored<'pet'> | null) {
  const { newId, clock } = usePlatform();
  const { photos, records } = useData();
  const { write, wasSaved } = useWrite();
  const dialog = useDialog();
  const formats = useFormats();
  const today = useToday();
  const { checkWeighing, confirmHeavy } = useWeightCheck();
  const [id] = useState(() => opened?.id ?? newId());

  async function checkWeight({ weightKg, ...typed }: Pet): Promise<Change[] | null> {
    const pet = { ...typed, id, weightKg: opened?.weightKg ?? weightKg };
    if (pet.species !== opened?.species && isUnusualWeight(pet.species, weightKg))
      return (await confirmHeavy(pet, weightKg)) ? [] : null;
    return weightKg === pet.weightKg ? [] : checkWeighing(pet, { at: clock.now(), weightKg });
  }

  const isAdultWeightMeant = async ({ name, weightKg, adultWeightKg }: Pet) =>
    adultWeightKg === null ||
    adultWeightKg === opened?.adultWeightKg ||
    !isUnusualAdultWeight(adultWeightKg, weightKg) ||
    dialog.confirm({
      ...DOUBT_PROMPT,
      title: `Will ${name} grow to ${formats.bodyWeight(adultWeightKg)}?`,
      message: `${name} weighs ${formats.bodyWeight(weightKg)} now, and portions are worked out from both.`,
    });

  function changesFor(pet: Pet): Change[] {
    const profile: Change = opened
      ? {
          action: 'update',
          type: 'pet',
          id,
          before: opened,
          after: { ...pet, weightKg: opened.weightKg },
        }
      : { action: 'create', type: 'pet', id, fields: pet };
    if (pet.weightKg === opened?.weightKg) return [profile];
    const detail = { kind: 'weight', weightKg: pet.weightKg } as const;
    const weighing = { petId: id, ...momentAt(clock.now(), formats.timeZone), detail };
    return [profile, { action: 'create', type: 'care', id: newId(), fields: weighing }];
  }

  return async function save(pet: Pet, newPhoto: Photo | null): Promise<boolean> {
    const mends = await checkWeight(pet);
    if (mends === null || !(await isAdultWeightMeant(pet))) return false;
    const others = [...mends, ...(opened ? await targetNoteChanges(records, opened, today) : [])];
    if (!newPhoto) return write([...changesFor(pet), ...others]);
    return photos.keep(newPhoto).then(
      (photoId) => write([...changesFor({ ...pet, photoId }), ...others]),
      () => wasSaved('storage-failed'),
    );
  };
}
