import { File } from 'expo-file-system';
import { type RefObject, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  type CameraDevice,
  type CameraPhotoOutput,
  type CameraRef,
  type DeviceFilter,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { Camera, CameraAccess, Photo, ViewfinderProps } from '../../ports/imaging';
import { LONG_SIDE_PX } from './photo-sizes';
import { BARCODE_FORMATS, productCodeOf } from './product-codes';
import { createRepeatCheck } from './repeated-reads';
import { toUprightJpeg } from './upright-jpeg';

/**
 * A large iPhone's main lens can't focus on a tin held close; given both, it switches lens. Android
 * calls its main camera's lenses "unknown", so there any filter ranks that camera last.
 */
const CLOSE_FOCUS = Platform.select<DeviceFilter>({
  ios: { physicalDevices: ['wide-angle', 'ultra-wide-angle'] },
});

const ignore = () => undefined;

/** An iPhone opens such a pair at its widest, where print is half the size. Android doesn't. */
function mainLensZoom({ physicalDevices, zoomLensSwitchFactors }: CameraDevice) {
  const hasUltraWide = physicalDevices.some(({ type }) => type === 'ultra-wide-angle');
  return hasUltraWide ? zoomLensSwitchFactors[0] : undefined;
}

/** Android turns down a torch request that another overtakes, and the camera is none the worse. */
function useTorch(view: RefObject<CameraRef | null>, usable: boolean, on: boolean) {
  useEffect(() => {
    if (usable) view.current?.controller?.setTorchMode(on ? 'on' : 'off').catch(ignore);
  }, [view, usable, on]);
}

async function takePhoto(output: CameraPhotoOutput): Promise<Photo> {
  const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
  const original = new File(`file://${filePath}`);
  return toUprightJpeg(original.uri, LONG_SIDE_PX.reading).finally(() => original.delete());
}

function Viewfinder({ ref, active, torchOn, onReady, onError, onBarcode }: ViewfinderProps) {
  const device = useCameraDevice('back', CLOSE_FOCUS);
  const view = useRef<CameraRef>(null);
  const [running, setRunning] = useState(false);
  const [isRepeat] = useState(createRepeatCheck);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const barcodeOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const code = productCodeOf(barcodes);
      if (code && isRepeat(code)) onBarcode?.(code);
    },
    // This is about one frame, and the next is on its way.
    onError: ignore,
  });

  useTorch(view, active && running && device?.hasTorch === true, torchOn);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(photoOutput) }));

  if (!device) return null;
  const zoom = mainLensZoom(device);
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      device={device}
      // Always both, since a change of outputs restarts the camera and puts the torch out.
      outputs={[photoOutput, barcodeOutput]}
      isActive={active}
      zoom={zoom}
      // VisionCamera throws if it is given a zoom and this gesture together.
      enableNativeZoomGesture={zoom === undefined}
      enableNativeTapToFocusGesture
      onStarted={() => {
        setRunning(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setRunning(false)}
      onError={onError}
    />
  );
}

/**
 * Android still says "not-determined" after a first refusal, and closing its prompt counts as a
 * return to the app. Asking again then would spend the second and last prompt at once.
 */
let prompt: Promise<boolean> | undefined;

async function requestAccess(): Promise<CameraAccess> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    prompt ??= VisionCamera.requestCameraPermission().catch(() => false);
  }
  await prompt;
  if (VisionCamera.cameraPermissionStatus !== 'authorized') return 'denied';
  const devices = await VisionCamera.createDeviceFactory();
  return devices.getDefaultCamera('back') ? 'granted' : 'no-camera';
}

export const camera: Camera = {
  requestAccess,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
