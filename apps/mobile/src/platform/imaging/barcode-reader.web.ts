import type { BarcodeReader } from '../../ports/imaging';
import { pixelsOfPhoto } from './browser/canvas';

export const barcodeReader: BarcodeReader = {
  async read(photo) {
    const { readCode } = await import('./browser/zxing');
    return readCode(await pixelsOfPhoto(photo));
  },
};
