import Images from 'lucide-react-native/icons/images';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/use-photo';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Note } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { useKeptCentre } from './use-kept-centre';
import { usePhotoSize } from './use-photo-size';

const MAX_ZOOM = 4;
const ON_PHOTO = { color: 'onScrim', fill: 'scrim' } as const;

function PannedPhoto({ uri, name, zoom }: { uri: string; name: string; zoom: number }) {
  const [paneWidth, setPaneWidth] = useState(0);
  const down = useKeptCentre('y');
  const across = useKeptCentre('x');
  const pixels = usePhotoSize(uri);
  const width = paneWidth * zoom;
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
    >
      <ScrollView tabIndex={0} nestedScrollEnabled contentContainerStyle={styles.centred} {...down}>
        <ScrollView tabIndex={0} horizontal style={styles.strip} {...across}>
          {pixels && (
            <Image
              accessible
              aria-label={name}
              source={{ uri }}
              style={{ width, height: (width * pixels.height) / pixels.width }}
            />
          )}
        </ScrollView>
      </ScrollView>
    </View>
  );
}

export function PhotoViewer({ photoIds }: { photoIds: string[] }) {
  const [index, setIndex] = useState(0);
  const [zoom, setZoom] = useState(1);
  const uri = usePhotoUri(photoIds[index] ?? null);
  const colors = useColors();
  if (photoIds.length === 0) return null;

  const name = `Photo ${index + 1} of ${photoIds.length}`;
  return (
    <View style={[styles.pane, { backgroundColor: colors.inset }]}>
      {uri ? (
        <PannedPhoto key={uri} uri={uri} name={name} zoom={zoom} />
      ) : (
        <Note centered>This photo isn’t on this device yet.</Note>
      )}
      <Row gap="sm" style={styles.controls}>
        {photoIds.length > 1 && (
          <IconButton
            label="Next photo"
            icon={Images}
            {...ON_PHOTO}
            onPress={() => setIndex((index + 1) % photoIds.length)}
          />
        )}
        <IconButton
          label="Zoom out"
          icon={ZoomOut}
          {...ON_PHOTO}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          label="Zoom in"
          icon={ZoomIn}
          {...ON_PHOTO}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    minHeight: 96,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  centred: { flexGrow: 1, justifyContent: 'center' },
  strip: { flexGrow: 0 },
  controls: { position: 'absolute', right: space.sm, bottom: space.sm },
});
