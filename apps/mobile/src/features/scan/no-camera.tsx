import { useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../hooks/use-platform';
import { SEE_EXAMPLE } from '../../text/app';
import { Button } from '../../ui/button';
import { Icon, type Glyph } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Heading, Note } from '../../ui/text';
import { space } from '../../ui/theme';
import type { CameraState } from './use-camera';

interface ExplanationProps {
  icon: Glyph;
  title: string;
  detail: string;
  children: ReactNode;
}

function Explanation({ icon, title, detail, children }: ExplanationProps) {
  return (
    <Column align="center" style={styles.panel}>
      <Icon glyph={icon} color="textMuted" size={32} />
      <Column gap="xs" style={styles.words}>
        <Heading centered>{title}</Heading>
        <Note centered>{detail}</Note>
      </Column>
      <Column gap="xs">{children}</Column>
    </Column>
  );
}

const REASONS = {
  denied: {
    title: 'Camera access is off',
    detail: 'The camera is needed to read barcodes and photograph labels.',
  },
  'no-camera': {
    title: 'No camera found',
    detail: 'Choose a photo of the label or the barcode, or type it in.',
  },
  broken: {
    title: 'The camera stopped',
    detail: 'Another app may be using it, or the barcode reader couldn’t load.',
  },
};

interface NoCameraProps {
  reason: Exclude<CameraState, 'granted' | 'asking'>;
  onPick: () => unknown;
  onAskAgain: () => unknown;
}

export function NoCamera({ reason, onPick, onAskAgain }: NoCameraProps) {
  const { openSettings } = usePlatform().camera;
  const { title, detail } = REASONS[reason];
  const browserAdvice =
    reason === 'denied' && !openSettings ? ' Allow it in your browser’s site settings.' : '';
  return (
    <Explanation icon={CameraOff} title={title} detail={detail + browserAdvice}>
      <Button label="Choose from gallery" icon={Images} onPress={onPick} />
      {reason === 'denied' && openSettings ? (
        <Button label="Open settings" variant="plain" onPress={openSettings} />
      ) : (
        <Button label="Try the camera again" variant="plain" onPress={onAskAgain} />
      )}
    </Explanation>
  );
}

export function ScanningLocked({ onUnlock }: { onUnlock: () => unknown }) {
  const navigation = useNavigation();
  return (
    <Explanation
      icon={ScanBarcode}
      title="New scans need Pro"
      detail="You can still open, compare and delete your saved scans."
    >
      <Button label="Scan a food" locked onPress={onUnlock} />
      <Button
        label={SEE_EXAMPLE}
        variant="plain"
        onPress={() => navigation.navigate('ExampleResult')}
      />
    </Explanation>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  words: { alignSelf: 'stretch' },
});
