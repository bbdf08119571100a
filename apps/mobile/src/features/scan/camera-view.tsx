import type { ScanMode } from '@pfs/core/reading/scan/queued-scan';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks/use-platform';
import type { ViewfinderHandle } from '../../ports/imaging';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { BAR_TEXT_GROWTH, radius, space, useColors } from '../../ui/theme';
import { useNewBarcodes } from './use-new-barcodes';

const HINTS: Record<ScanMode, string> = {
  barcode: 'Aim at the barcode',
  label: 'Fit the whole ingredient list in the frame',
  food: 'Fill the frame with the food',
};

interface CameraViewProps {
  ref: Ref<ViewfinderHandle>;
  mode: ScanMode;
  active: boolean;
  onBarcode: (barcode: string) => void;
  onError: () => void;
}

export function CameraView({ ref, mode, active, onBarcode, onError }: CameraViewProps) {
  const { Viewfinder } = usePlatform().camera;
  const colors = useColors();
  const barcodes = useNewBarcodes(onBarcode);
  const [hasTorch, setHasTorch] = useState(false);
  const [torchOn, setTorchOn] = useState(false);

  return (
    <View role="group" aria-label="Viewfinder" style={styles.view}>
      <View style={StyleSheet.absoluteFill}>
        <Viewfinder
          ref={ref}
          active={active}
          torchOn={torchOn}
          onReady={(abilities) => {
            setHasTorch(abilities.hasTorch);
            barcodes.resume();
          }}
          onError={onError}
          onBarcode={mode === 'barcode' && active ? barcodes.see : undefined}
        />
      </View>
      <View style={styles.target}>
        <View
          style={[
            styles.frame,
            mode === 'barcode' && styles.barcodeFrame,
            { borderColor: colors.onScrim, outlineColor: colors.scrim },
          ]}
        />
      </View>
      <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
        <Text
          variant="secondaryStrong"
          color="onScrim"
          centered
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        >
          {HINTS[mode]}
        </Text>
      </View>
      {hasTorch && (
        <View style={styles.torch}>
          <IconButton
            label={torchOn ? 'Turn the torch off' : 'Turn the torch on'}
            icon={torchOn ? FlashlightOff : Flashlight}
            color="onScrim"
            fill="scrim"
            onPress={() => setTorchOn(!torchOn)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, gap: space.md, padding: space.lg, backgroundColor: 'black' },
  // The frame and the hint let touches through, for the camera's tap to focus and pinch to zoom.
  target: { flexGrow: 1, minHeight: 112, justifyContent: 'center', pointerEvents: 'none' },
  frame: {
    flex: 1,
    borderRadius: radius.card,
    borderWidth: 3,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  barcodeFrame: { maxHeight: 160, marginHorizontal: space.lg },
  hint: {
    pointerEvents: 'none',
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  torch: { position: 'absolute', top: space.xl, right: space.xl },
});
