import { isUnusualWeight, type Pet } from '@pfs/core/pets/pet';
import type { Stored } from '@pfs/core/sync/record-types';
import { momentAt } from '@pfs/core/values/moment';
import type { Change } from '../../data/household-data';
import { useData } from '../../hooks/use-data';
import { useFormats } from '../../hooks/use-formats';
import { usePlatform } from '../../hooks/use-platform';
import { useWrite } from '../../hooks/use-write';
import type { Photo } from '../../ports/imaging';
import { DOUBT_PROMPT } from '../../text/prompts';
import { useDialog } from '../../ui/dialog';

/** `opened` is the pet as the form first showed it, so that only the user's own changes are saved. */
export function useSavePet(opened: Stored<'pet'> | null) {
  const { newId, clock } = usePlatform();
  const { photos } = useData();
  const { write, wasSaved } = useWrite();
  const dialog = useDialog();
  const formats = useFormats();

  const isWeightMeant = async ({ species, weightKg }: Pet) =>
    !isUnusualWeight(species, weightKg) ||
    dialog.confirm({
      ...DOUBT_PROMPT,
      title: `Is ${formats.bodyWeight(weightKg)} right?`,
      message: `That is very heavy for a ${species}, and portions are worked out from it.`,
    });

  function changesFor(pet: Pet): Change[] {
    const id = opened?.id ?? newId();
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
    if (pet.weightKg !== opened?.weightKg && !(await isWeightMeant(pet))) return false;
    if (!newPhoto) return write(changesFor(pet));
    return photos.keep(newPhoto).then(
      (photoId) => write(changesFor({ ...pet, photoId })),
      () => wasSaved('storage-failed'),
    );
  };
}
