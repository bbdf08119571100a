import { expect, test, vi } from 'vitest';
import { barcodeReader } from './barcode-reader';

const scan = vi.hoisted(() => vi.fn());

vi.mock('react-native-nitro-image', () => {
  const image = (part) => ({
    part,
    width: 800,
    height: 600,
    cropAsync: async (...corners) => image(corners.join()),
    dispose: vi.fn(),
  });
  return { loadImage: async () => image('whole') };
});
vi.mock('react-native-vision-camera-barcode-scanner', () => ({
  createBarcodeScanner: () => ({ scanCodesInImageAsync: scan, dispose: vi.fn() }),
}));

const [ABOVE, BELOW] = ['0,0,800,150', '0,150,800,600'];
const [LEFT, RIGHT] = ['0,0,200,600', '200,0,800,600'];
const boundingBox = { left: 100, right: 300, top: 100, bottom: 200 };
const ean = { format: 'ean-8', rawValue: '40123455', boundingBox };
const other = { ...ean, rawValue: '12345670' };
const link = { format: 'qr-code', rawValue: 'https://example.com/01/40123455', boundingBox };

test.each([
  ['upright bars', { whole: ean, [ABOVE]: ean, [BELOW]: ean }, '40123455'],
  ['sideways bars', { whole: ean, [LEFT]: ean, [RIGHT]: ean }, '40123455'],
  ['bars of which one half reads', { whole: ean, [ABOVE]: ean }, undefined],
  ['bars whose halves differ', { whole: ean, [ABOVE]: ean, [BELOW]: other }, undefined],
  ['a GS1 link', { whole: link }, '40123455'],
])('a still of %s', async (_, barcodeByPart, digits) => {
  scan.mockImplementation(async ({ part }) => [barcodeByPart[part] ?? []].flat());
  expect((await barcodeReader.read({ uri: 'file:///photo.jpg' }))?.digits).toBe(digits);
});
