import { act, render } from '@testing-library/react-native';
import { Camera as CameraView, VisionCamera } from 'react-native-vision-camera';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {},
  useCameraDevice: () => ({ hasTorch: true }),
  usePhotoOutput: () => 'photos',
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options) => options,
}));
jest.mock('./upright-jpeg', () => ({}));

const viewProps = () => CameraView.mock.lastCall[0];
const usualProps = { active: true, torchOn: true, onReady: jest.fn(), onError: jest.fn() };

test.each([
  ['not-determined', {}, 'granted'],
  ['denied', {}, 'denied'],
  ['restricted', {}, 'denied'],
  ['authorized', undefined, 'no-camera'],
])('permission %s with back camera %p is %s', async (status, device, access) => {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    requestCameraPermission: async () => (VisionCamera.cameraPermissionStatus = 'authorized'),
    createDeviceFactory: async () => ({ getDefaultCamera: () => device }),
  });
  expect(await camera.requestAccess()).toBe(access);
});

test('the torch is switched only while the camera runs', () => {
  const { rerender } = render(<camera.Viewfinder {...usualProps} />);
  expect(viewProps().torchMode).toBeUndefined();

  act(() => viewProps().onStarted());
  expect(viewProps().torchMode).toBe('on');
  expect(usualProps.onReady).toHaveBeenCalledWith({ hasTorch: true });

  rerender(<camera.Viewfinder {...usualProps} active={false} />);
  expect(viewProps()).toMatchObject({ isActive: false, torchMode: undefined });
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
