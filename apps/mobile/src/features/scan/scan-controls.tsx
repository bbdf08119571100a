import type { ScanMode } from '@pfs/core/reading/scan/queued-scan';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Lock from 'lucide-react-native/icons/lock';
import { useTransition } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProGate } from '../../hooks/use-pro-gate';
import { Icon, type Glyph } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Segmented, type Option } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { BAR_TEXT_GROWTH, radius, space, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const MODES: Option<ScanMode>[] = [
  { value: 'barcode', label: 'Barcode' },
  { value: 'label', label: 'Label' },
  { value: 'food', label: 'Food' },
];
const SHUTTER_SIZE = 64;

function Tool({ label, icon, onPress }: { label: string; icon: Glyph; onPress: () => unknown }) {
  const { isPro, withPro } = useProGate();
  return (
    <Touchable label={label} onPress={() => withPro(onPress)} style={styles.tool}>
      <Icon glyph={isPro ? icon : Lock} color="accent" />
      <Text variant="caption" color="accent" centered maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {label}
      </Text>
    </Touchable>
  );
}

function Shutter({ onPress, reading }: { onPress: () => Promise<void>; reading: boolean }) {
  const colors = useColors();
  const [taking, startTaking] = useTransition();
  const busy = taking || reading;
  return (
    <Touchable
      label="Take photo"
      disabled={busy}
      onPress={() => startTaking(onPress)}
      pressedFill="accent"
      style={[styles.shutter, { borderColor: colors.accent }]}
    >
      <View
        style={[styles.shutterFace, { backgroundColor: busy ? colors.outline : colors.accent }]}
      />
    </Touchable>
  );
}

interface ScanControlsProps {
  mode: ScanMode;
  onChangeMode: (mode: ScanMode) => void;
  onPick: () => unknown;
  /** Null where there is nothing to take a photo with. */
  onShutter: (() => Promise<void>) | null;
  reading: boolean;
  onType: () => void;
}

export function ScanControls({
  mode,
  onChangeMode,
  onPick,
  onShutter,
  reading,
  onType,
}: ScanControlsProps) {
  return (
    <>
      <Segmented
        as="tab"
        label="What to scan"
        options={MODES}
        value={mode}
        onChange={onChangeMode}
        maxTextGrowth={BAR_TEXT_GROWTH}
      />
      <Row gap="xs">
        <Tool label="Gallery" icon={Images} onPress={onPick} />
        {mode !== 'barcode' && onShutter && <Shutter onPress={onShutter} reading={reading} />}
        <Tool
          label={mode === 'barcode' ? 'Type barcode' : 'Type label'}
          icon={Keyboard}
          onPress={onType}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    minHeight: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
  },
  shutterFace: { flex: 1, borderRadius: radius.pill },
});
