import { useImperativeHandle, useMemo, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  type DeviceFilter,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { Camera, CameraAccess, ViewfinderProps } from '../../ports/imaging';
import { LONG_SIDE_PX } from './photo-sizes';
import { firstProductCode, SYMBOLOGIES } from './product-codes';
import { createRepeatCheck } from './repeated-reads';
import { toUprightJpeg } from './upright-jpeg';

/** A large phone's main lens can't focus on a tin held close; given both, it switches lens. */
const CLOSE_FOCUS: DeviceFilter = { physicalDevices: ['wide-angle', 'ultra-wide-angle'] };

function Viewfinder({ ref, active, torchOn, onReady, onError, onBarcode }: ViewfinderProps) {
  const device = useCameraDevice('back', CLOSE_FOCUS);
  const [running, setRunning] = useState(false);
  const [isRepeat] = useState(createRepeatCheck);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const barcodeOutput = useBarcodeScannerOutput({
    barcodeFormats: SYMBOLOGIES,
    onBarcodeScanned(barcodes) {
      const code = firstProductCode(barcodes);
      if (code && isRepeat(code)) onBarcode?.(code);
    },
    onError,
  });
  const scanning = onBarcode !== undefined;
  const outputs = useMemo(
    () => (scanning ? [photoOutput, barcodeOutput] : [photoOutput]),
    [scanning, photoOutput, barcodeOutput],
  );

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return toUprightJpeg(`file://${filePath}`, LONG_SIDE_PX.reading);
    },
  }));

  if (!device) return null;
  const torchMode = torchOn ? 'on' : 'off';
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={outputs}
      isActive={active}
      // Android refuses even "off" from a camera that is closed or has no torch.
      torchMode={active && running && device.hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setRunning(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setRunning(false)}
      onError={onError}
    />
  );
}

async function requestAccess(): Promise<CameraAccess> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  if (VisionCamera.cameraPermissionStatus !== 'authorized') return 'denied';
  const devices = await VisionCamera.createDeviceFactory();
  return devices.getDefaultCamera('back') ? 'granted' : 'no-camera';
}

export const camera: Camera = {
  requestAccess,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
