import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { Image, StyleSheet } from 'react-native';
import { usePhotoField } from '../../hooks/use-photo-field';
import { usePlatform } from '../../hooks/use-platform';
import { Button } from '../../ui/button';
import { Field } from '../../ui/form/field';
import { Row } from '../../ui/layout';
import { Note } from '../../ui/text';
import { radius, useColors } from '../../ui/theme';

export function SymptomPhoto() {
  const { gallery } = usePlatform();
  const colors = useColors();
  const { uri, hasPhoto, readOnly, fault, accept, remove } = usePhotoField();
  if (readOnly && !hasPhoto) return null;

  const take = () => gallery.take({ purpose: 'record' }).then(accept);
  const pick = () => gallery.pick({ limit: 1, purpose: 'record' }).then(accept);
  return (
    <Field label="Photo" error={fault ?? undefined}>
      {uri ? (
        <Image
          accessible
          aria-label="Photo of the symptom"
          source={{ uri }}
          resizeMode="contain"
          style={[styles.photo, { backgroundColor: colors.inset }]}
        />
      ) : (
        hasPhoto && <Note>This photo isn’t on this device yet.</Note>
      )}
      {hasPhoto && !readOnly && <Button label="Remove photo" variant="plain" onPress={remove} />}
      {!hasPhoto && (
        <Row gap="sm" wrap>
          <Button grow label="Take photo" icon={Camera} variant="secondary" onPress={take} />
          <Button grow label="Gallery" icon={Images} variant="secondary" onPress={pick} />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: radius.card },
});
