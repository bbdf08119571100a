import { useState } from 'react';
import type { Photo, PickOutcome } from '../ports/imaging';
import { PICK_PROBLEMS } from '../text/photos';
import { useFormField } from '../ui/form/form';
import { usePhotoUri } from './use-photo';

/** Binds a form's one photo: `photoId` is the stored one, and `newPhoto` what is to replace it. */
export function usePhotoField() {
  const kept = useFormField<string | null>('photoId');
  const picked = useFormField<Photo | null>('newPhoto');
  const [fault, setFault] = useState<string | null>(null);
  const keptUri = usePhotoUri(kept.value);

  function accept(outcome: PickOutcome) {
    setFault(PICK_PROBLEMS[outcome.status]);
    if (outcome.status === 'picked') picked.change(outcome.photos[0] ?? null);
  }

  function remove() {
    picked.change(null);
    kept.change(null);
  }

  return {
    uri: picked.value?.uri ?? keptUri,
    hasPhoto: picked.value !== null || kept.value !== null,
    readOnly: kept.readOnly,
    fault,
    accept,
    remove,
  };
}
