import { usePhotoField } from '../../hooks/use-photo-field';
import { usePlatform } from '../../hooks/use-platform';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';

export function PhotoField({ name }: { name: string }) {
  const { gallery } = usePlatform();
  const { uri, hasPhoto, fault, accept, remove } = usePhotoField();
  const pick = () => gallery.pick({ limit: 1, purpose: 'portrait' }).then(accept);

  return (
    <Column>
      <Row wrap>
        <Avatar name={name} uri={uri} size={72} />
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
