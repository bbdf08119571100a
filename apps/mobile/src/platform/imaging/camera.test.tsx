import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera as CameraView, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => 'photos',
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options) => options,
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({ createDeviceFactory: () => new Promise(jest.fn()) }),
  },
  getHostComponent: jest.fn(),
}));
jest.mock('./upright-jpeg', () => ({}));

const viewProps = () => CameraView.mock.lastCall[0];
const usualProps = { active: true, torchOn: true, onReady: jest.fn(), onError: jest.fn() };

function deviceWith(lenses, zoomLensSwitchFactors) {
  const physicalDevices = lenses.map((type) => ({ type }));
  return { hasTorch: true, physicalDevices, zoomLensSwitchFactors };
}

beforeEach(() => useCameraDevice.mockReturnValue(deviceWith([], [])));

test.each([
  ['authorized', {}, 'granted'],
  ['denied', {}, 'denied'],
  ['restricted', {}, 'denied'],
  ['authorized', undefined, 'no-camera'],
])('permission %s with back camera %p is %s', async (status, device, access) => {
  VisionCamera.cameraPermissionStatus = status;
  VisionCamera.createDeviceFactory = async () => ({ getDefaultCamera: () => device });
  expect(await camera.requestAccess()).toBe(access);
});

test('a refusal that leaves the status undetermined brings no second prompt', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission = jest.fn(async () => false);
  VisionCamera.createDeviceFactory = async () => ({ getDefaultCamera: () => ({}) });

  await Promise.all([camera.requestAccess(), camera.requestAccess()]);
  expect(await camera.requestAccess()).toBe('denied');
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);

  VisionCamera.cameraPermissionStatus = 'authorized';
  expect(await camera.requestAccess()).toBe('granted');
});

test('the torch is switched only while the camera runs, and its refusal stops nothing', async () => {
  const setTorchMode = jest.fn(() => Promise.reject(new Error('Overtaken')));
  const { rerender } = render(<camera.Viewfinder {...usualProps} />);
  viewProps().ref.current = { controller: { setTorchMode } };

  await act(async () => viewProps().onStarted());
  expect(usualProps.onReady).toHaveBeenCalledWith({ hasTorch: true });

  rerender(<camera.Viewfinder {...usualProps} active={false} torchOn={false} />);
  expect(viewProps().isActive).toBe(false);
  expect(setTorchMode.mock.calls).toEqual([['on']]);
  expect(usualProps.onError).not.toHaveBeenCalled();
});

test.each([
  [['ultra-wide-angle', 'wide-angle'], [2], 2],
  [['wide-angle', 'telephoto'], [2], undefined],
  [['ultra-wide-angle', 'wide-angle'], [], undefined],
])('lenses %j that switch at %j open on the main one, at zoom %s', (lenses, switches, zoom) => {
  useCameraDevice.mockReturnValue(deviceWith(lenses, switches));
  render(<camera.Viewfinder {...usualProps} />);
  expect(viewProps()).toMatchObject({ zoom, enableNativeZoomGesture: zoom === undefined });
});

test('the library picks the main camera, among those that such a phone reports', () => {
  const { getCameraDevice } = jest.requireActual('react-native-vision-camera');
  const lensesByCamera = Platform.select({
    ios: {
      wide: [],
      ultraWide: [],
      main: ['ultra-wide-angle', 'wide-angle'],
      triple: ['ultra-wide-angle', 'wide-angle', 'telephoto'],
    },
    android: { main: ['unknown', 'unknown', 'unknown'], ultraWide: [] },
  });
  const cameraDevices = Object.entries(lensesByCamera).map(([id, lenses]) => ({
    ...deviceWith(lenses, []),
    id,
    position: 'back',
  }));
  const factory = { cameraDevices, getDefaultCamera: () => cameraDevices[0] };
  useCameraDevice.mockImplementation((...wish) => getCameraDevice(factory, ...wish));

  render(<camera.Viewfinder {...usualProps} />);
  expect(viewProps().device.id).toBe('main');
});

test('a barcode is reported on its second read', () => {
  const onBarcode = jest.fn();
  render(<camera.Viewfinder {...usualProps} onBarcode={onBarcode} />);
  const { onBarcodeScanned } = viewProps().outputs[1];

  onBarcodeScanned([{ format: 'upc-e', rawValue: '04252614' }]);
  onBarcodeScanned([]);
  expect(onBarcode).not.toHaveBeenCalled();

  onBarcodeScanned([{ format: 'upc-e', rawValue: '04252614' }]);
  expect(onBarcode).toHaveBeenCalledWith({ digits: '04252614', symbology: 'upc-e' });
});
