import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import type { AppUpdate } from '../ports/device';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/theme';

export function UpdateStrip({ ready, install }: AppUpdate) {
  const colors = useColors();
  if (!useSyncExternalStore(ready.subscribe, ready.get)) return null;
  return (
    <Row role="status" gap="sm" style={[styles.strip, { backgroundColor: colors.inset }]}>
      <Text variant="secondary" style={styles.message}>
        A new version is ready.
      </Text>
      <Button label="Update" spokenLabel="Update the app" variant="plain" onPress={install} />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.lg },
  message: { flex: 1 },
});
