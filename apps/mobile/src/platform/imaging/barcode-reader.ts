import { loadImage } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeReader } from '../../ports/imaging';
import { firstProductCode, SYMBOLOGIES } from './product-codes';

export const barcodeReader: BarcodeReader = {
  async read({ uri }) {
    const image = await loadImage({ filePath: uri });
    const scanner = createBarcodeScanner({ barcodeFormats: SYMBOLOGIES });
    try {
      return firstProductCode(await scanner.scanCodesInImageAsync(image));
    } finally {
      image.dispose();
      scanner.dispose();
    }
  },
};
