import { useState } from 'react';
import { usePhotoUri } from '../../hooks/use-photo';
import { usePlatform } from '../../hooks/use-platform';
import type { Photo } from '../../ports/imaging';
import { PICK_PROBLEMS } from '../../text/photos';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { useFormField } from '../../ui/form/form';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';

export function PhotoField({ name }: { name: string }) {
  const { gallery } = usePlatform();
  const kept = useFormField<string | null>('photoId');
  const picked = useFormField<Photo | null>('newPhoto');
  const [fault, setFault] = useState<string | null>(null);
  const keptUri = usePhotoUri(kept.value);
  const hasPhoto = picked.value !== null || kept.value !== null;

  async function pick() {
    const outcome = await gallery.pick({ limit: 1, purpose: 'portrait' });
    setFault(PICK_PROBLEMS[outcome.status]);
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
