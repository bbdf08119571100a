import { StatusBar } from 'expo-status-bar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useOnline, usePlatform } from '../hooks/use-platform';
import { DialogProvider } from '../ui/dialog';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { PALETTES } from '../ui/palette';
import { Text } from '../ui/text';
import { ColorsContext, size, space, useColors } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { UpdateStrip } from './update-strip';
import './browser-page.css';

/** What surrounds every screen: theme, safe areas, room for the keyboard, dialogs and toasts. */
export function AppFrame({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  const { appUpdate } = usePlatform();
  return (
    <ColorsContext value={colors}>
      <SafeAreaProvider style={{ backgroundColor: colors.canvas }}>
        <StatusBar style="auto" />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.column}>
            <OfflineStrip />
            {appUpdate && <UpdateStrip {...appUpdate} />}
            <DialogProvider>{children}</DialogProvider>
            <ToastHost />
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </ColorsContext>
  );
}

function OfflineStrip() {
  const colors = useColors();
  if (useOnline()) return null;
  return (
    <Row role="status" gap="sm" style={[styles.strip, { backgroundColor: colors.inset }]}>
      <Icon glyph={WifiOff} color="textMuted" size={14} />
      <Text variant="caption" color="textMuted">
        You’re offline
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  strip: { justifyContent: 'center', padding: space.xs },
});
