import type { Symptom } from '@pfs/core/diary/symptoms/symptom';
import type { Change } from '../../data/household-data';
import { useData } from '../../hooks/use-data';
import { usePlatform } from '../../hooks/use-platform';
import { useWrite } from '../../hooks/use-write';
import type { Photo } from '../../ports/imaging';
import { showToast } from '../../ui/toast';

/** The function gives true if the symptom was saved. */
export function useSaveSymptom(id: string, opened: Symptom | null) {
  const { photos } = useData();
  const { haptics } = usePlatform();
  const { write, wasSaved } = useWrite();

  async function save(fields: Symptom): Promise<boolean> {
    const change: Change = opened
      ? { action: 'update', type: 'symptom', id, before: opened, after: fields }
      : { action: 'create', type: 'symptom', id, fields };
    if (!(await write([change]))) return false;
    haptics.success();
    showToast('Symptom saved');
    return true;
  }

  return (symptom: Symptom, newPhoto: Photo | null): Promise<boolean> =>
    newPhoto
      ? photos.keep(newPhoto).then(
          (photoId) => save({ ...symptom, photoId }),
          () => wasSaved('storage-failed'),
        )
      : save(symptom);
}
