import { useState } from 'react';
import { usePhotoUri } from '../../hooks/use-photo';
import { usePlatform } from '../../hooks/use-platform';
import type { Photo, PickOutcome } from '../../ports/imaging';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { useFormField } from '../../ui/form/form';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';

const PICK_FAULTS: Partial<Record<PickOutcome['status'], string>> = {
  'not-an-image': 'That file isn’t a picture that can be opened. Choose a JPEG or PNG.',
  'too-large': 'That picture is too large. Choose a smaller one.',
};

export function PhotoField({ name }: { name: string }) {
  const { gallery } = usePlatform();
  const kept = useFormField<string | null>('photoId');
  const picked = useFormField<Photo | null>('newPhoto');
  const [fault, setFault] = useState<string>();
  const keptUri = usePhotoUri(kept.value);
  const hasPhoto = picked.value !== null || kept.value !== null;

  async function pick() {
    const outcome = await gallery.pick({ limit: 1, purpose: 'portrait' });
    setFault(PICK_FAULTS[outcome.status]);
    if (outcome.status === 'picked') picked.change(outcome.photos[0] ?? null);
  }

  function remove() {
    picked.change(null);
    kept.change(null);
  }

  return (
    <Column>
      <Row wrap>
        <Avatar name={name} uri={picked.value?.uri ?? keptUri} size={72} />
        <Button
          label={hasPhoto ? 'Change photo' : 'Add photo'}
          variant="secondary"
          onPress={pick}
        />
        {hasPhoto && (
          <Button label="Remove" spokenLabel="Remove photo" variant="plain" onPress={remove} />
        )}
      </Row>
      {fault ? <Notice tone="danger" message={fault} /> : null}
    </Column>
  );
}
