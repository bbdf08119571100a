import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/use-photo';
import { radius, useColors } from '../../ui/theme';

/** The viewfinder's place. A photo takes it while it is being read. */
export function Stage({ photoId, children }: { photoId: string | null; children: ReactNode }) {
  const colors = useColors();
  const uri = usePhotoUri(photoId);
  return (
    <View style={[styles.stage, { backgroundColor: colors.inset }]}>
      <View style={uri ? styles.hidden : styles.content}>{children}</View>
      {uri ? (
        <Image
          accessible
          aria-label="The photo being read"
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 180, overflow: 'hidden', borderRadius: radius.card },
  content: { flexGrow: 1 },
  hidden: { display: 'none' },
});
